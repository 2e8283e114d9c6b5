import { Text } from '@/components/ui/text';
import { lastModel, targetModel, useDeviceStore } from '@/features/devices/stores/device-store';
import { useCanCast } from '@/features/nfc/stores/nfc-status-store';
import type { ReactElement } from 'react';

/** A case on the phone answers before any other device can. */
export function PreviewNote(): ReactElement | null {
  const model = useDeviceStore(targetModel);
  const last = useDeviceStore(lastModel);
  if (!useCanCast() || !last?.isCase || last.modelId === model.modelId) return null;
  return (
    <Text kind="caption" tone="muted" className="pb-1 text-center">
      If your {last.name} is fitted, it would answer first. Take it off to cast to another device.
    </Text>
  );
}
