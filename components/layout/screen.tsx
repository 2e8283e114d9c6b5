import { useMeasuredSize } from '@/hooks/use-measured-size';
import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../ui/button';
import { Text } from '../ui/text';
import { Toasts } from '../ui/toasts';

interface ScreenProps {
  title: string;
  subtitle?: ReactNode;
  /** It is given on a pushed screen, which has no tabs beneath it. */
  onBack?(): void;
  action?: ReactNode;
  /** It covers the screen, and hides it from screen readers. */
  sheet?: ReactNode;
  /** Messages then go to the top, to keep clear of the controls along the bottom. */
  hasFooter?: boolean;
  children: ReactNode;
}

export function Screen({ title, subtitle, onBack, action, sheet, hasFooter, children }: ScreenProps): ReactElement {
  const { top, bottom, left, right } = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const [header, onHeaderLayout] = useMeasuredSize();
  const bottomInset = onBack ? bottom : 0;
  return (
    <View className="flex-1 bg-page web:overflow-clip">
      <View
        // Hiding it from screen readers would unflatten it, which can crash Android.
        collapsable={false}
        className="flex-1"
        style={{ paddingTop: top, paddingBottom: bottomInset, paddingLeft: left, paddingRight: right }}
        accessibilityElementsHidden={Boolean(sheet)}
        importantForAccessibility={sheet ? 'no-hide-descendants' : 'auto'}
      >
        <View
          onLayout={onHeaderLayout}
          className="min-h-14 flex-row flex-wrap content-center items-center justify-end gap-x-2 px-5 py-1"
        >
          <View className="max-w-full grow basis-40 flex-row items-center">
            {onBack && (
              <Button kind="plain" icon="chevron-left" iconOnly label="Back" onPress={onBack} className="-ml-4" />
            )}
            <View className="shrink">
              <Text kind={onBack ? 'heading' : 'title'}>{title}</Text>
              {subtitle}
            </View>
          </View>
          {action}
        </View>
        {children}
      </View>
      {sheet}
      {isFocused &&
        (hasFooter || sheet ? (
          <Toasts edge="top" offset={top + (header?.height ?? 0)} />
        ) : (
          <Toasts edge="bottom" offset={bottomInset + 12} />
        ))}
    </View>
  );
}
