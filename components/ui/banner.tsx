import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from './icon';
import { Text } from './text';

export function Banner({ icon, text, children }: { icon: IconName; text: string; children?: ReactNode }): ReactElement {
  return (
    <View
      role="status"
      className="min-h-11 flex-row flex-wrap content-center items-center justify-end rounded-xl bg-card px-3"
    >
      <View className="grow basis-40 flex-row items-center gap-3">
        <Icon name={icon} size={18} tone="muted" />
        <Text kind="note" className="flex-1 py-2">
          {text}
        </Text>
      </View>
      {children}
    </View>
  );
}
