import { Text } from '@/components/ui/text';
import { findModel } from '@/features/devices/models';
import { targetModel, useDeviceStore } from '@/features/devices/stores/device-store';
import type { ReactElement } from 'react';

/** A case on the phone answers before any other device can. */
export function PreviewNote(): ReactElement | null {
  const model = useDeviceStore(targetModel);
  const fitted = findModel(useDeviceStore((settings) => settings.lastModelId));
  if (!fitted || fitted.modelId === model.modelId) return null;
  return (
    <Text kind="caption" tone="muted" className="pb-1 text-center">
      If your {fitted.name} is fitted, it would answer first. Take it off to cast to another device.
    </Text>
  );
}
