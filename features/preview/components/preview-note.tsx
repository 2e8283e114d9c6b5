import { Text } from '@/components/ui/text';
import { unitOf } from '@/features/devices/settings';
import { lastModel, targetModel, useDeviceStore } from '@/features/devices/stores/device-store';
import { useCanCast } from '@/features/nfc/stores/nfc-status-store';
import type { ReactElement } from 'react';

export function PreviewNote(): ReactElement | null {
  const model = useDeviceStore(targetModel);
  const last = useDeviceStore(lastModel);
  const showsCard = useDeviceStore((settings) => unitOf(settings, model.modelId).showsTestCard);
  const isCaseInTheWay = useCanCast() && last?.isCase && last.modelId !== model.modelId;
  if (!showsCard && !isCaseInTheWay) return null;
  return (
    <Text kind="caption" tone="muted" className="pb-1 text-center">
      {showsCard
        ? `Your ${model.name} still shows the test card. Tap Cast Now to send this picture.`
        : `If your ${last?.name} is fitted, it would answer first. Take it off to cast to another device.`}
    </Text>
  );
}
