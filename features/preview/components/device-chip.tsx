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
      // It reaches up over the title, to be large enough for a thumb.
      className="-mt-7 flex-row items-end gap-1 pt-7"
    >
      <Text kind="caption" tone="muted" className="shrink">
        {label}
      </Text>
      <Icon name="chevron-down" size={16} tone="muted" />
    </Pressable>
  );
}
