import { hostMessages } from '@/services/notify';
import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { Icon } from './icon';
import { Pressable } from './pressable';
import { Text } from './text';

function renderToast({ type, text1, isVisible, props }: ToastConfigParams<{ undo?(): void }>): ReactElement {
  return (
    <View
      aria-hidden={!isVisible}
      role="alert"
      className="mx-5 min-h-11 max-w-column flex-row items-center gap-3 rounded-xl bg-primary px-4"
    >
      <Icon name={type === 'success' ? 'check-circle' : 'alert-circle'} tone="inverse" />
      <Text kind="label" tone="inverse" className="shrink py-3">
        {text1}
      </Text>
      {isVisible && props.undo && (
        <Pressable aria-label="Undo" onPress={props.undo} className="-mr-2 justify-center px-2">
          <Text kind="label" tone="inverse" className="font-bold underline">
            Undo
          </Text>
        </Pressable>
      )}
    </View>
  );
}

const config: ToastConfig = { success: renderToast, error: renderToast };

/** Shows messages at `offset` from one edge of its parent. */
export function Toasts({ edge, offset }: { edge: 'top' | 'bottom'; offset: number }): ReactElement {
  useEffect(hostMessages, []);
  return <Toast config={config} position={edge} topOffset={offset} bottomOffset={offset} />;
}
