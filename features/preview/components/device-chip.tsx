import { Icon } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { describeInks } from '@/features/devices/inks';
import type { ReactElement } from 'react';
import { useNamedModel } from '../hooks/use-named-model';

export function DeviceChip({ onPress }: { onPress(): void }): ReactElement {
  const model = useNamedModel();
  const label = model ? `${model.name} · ${describeInks(model)}` : 'Any device – detect on cast';
  return (
    <Pressable
      aria-label={label}
      accessibilityHint="Choose the model to preview"
      onPress={onPress}
      className="flex-1 flex-row items-center gap-2 rounded-xl bg-card px-3 py-1"
    >
      <Icon name="smartphone" size={16} tone="muted" />
      <Text kind="label" className="flex-1">
        {label}
      </Text>
      <Icon name="chevron-down" size={16} tone="muted" />
    </Pressable>
  );
}
