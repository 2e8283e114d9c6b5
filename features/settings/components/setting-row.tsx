import { Icon, type IconName } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import type { ReactElement } from 'react';
import { View } from 'react-native';

interface SettingRowProps {
  icon: IconName;
  label: string;
  value?: string;
  onPress?(): void;
}

export function SettingRow({ icon, label, value, onPress }: SettingRowProps): ReactElement {
  const content = (
    <View className="min-h-14 flex-row items-center gap-3 py-2">
      <Icon name={icon} />
      <Text className="shrink grow font-medium">{label}</Text>
      {value ? (
        <Text kind="note" tone="muted" className="shrink text-right">
          {value}
        </Text>
      ) : null}
      {onPress && <Icon name="chevron-right" size={16} tone="muted" />}
    </View>
  );
  if (!onPress) return <View accessible>{content}</View>;
  return (
    <Pressable aria-label={value ? `${label}, ${value}` : label} onPress={() => onPress()}>
      {content}
    </Pressable>
  );
}
