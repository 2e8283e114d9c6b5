import { useMeasuredSize } from '@/hooks/use-measured-size';
import { hostMessages } from '@/services/notify';
import { createContext, use, useEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { Icon, type IconName } from './icon';
import { Text } from './text';

interface MessageProps {
  icon: IconName;
  text?: string;
  isHidden?: boolean;
  children?: ReactNode;
}

export function Message({ icon, text, isHidden, children }: MessageProps): ReactElement {
  return (
    <View
      collapsable={false}
      aria-hidden={isHidden}
      role="alert"
      className="mx-5 min-h-11 max-w-column flex-row items-center gap-3 rounded-xl bg-primary px-4"
    >
      <Icon name={icon} tone="inverse" />
      <Text kind="label" tone="inverse" className="shrink py-3">
        {text}
      </Text>
      {children}
    </View>
  );
}

const config: ToastConfig = {
  success: ({ text1, isVisible }) => <Message icon="check-circle" text={text1} isHidden={!isVisible} />,
  error: ({ text1, isVisible }) => <Message icon="alert-circle" text={text1} isHidden={!isVisible} />,
};

/** This message follows the owner from screen to screen. Toasts stack beyond it. */
export const PersistentMessage = createContext<ReactNode>(null);

export function Toasts({ edge, offset }: { edge: 'top' | 'bottom'; offset: number }): ReactElement {
  const [persistent, onLayout] = useMeasuredSize();
  const beyond = offset + (persistent?.height ? persistent.height + 8 : 0);
  useEffect(hostMessages, []);
  return (
    <>
      <View className="absolute w-full items-center" style={[styles.passing, { [edge]: offset }]} onLayout={onLayout}>
        {use(PersistentMessage)}
      </View>
      <Toast config={config} position={edge} topOffset={beyond} bottomOffset={beyond} />
    </>
  );
}

const styles = StyleSheet.create({ passing: { pointerEvents: 'box-none' } });
