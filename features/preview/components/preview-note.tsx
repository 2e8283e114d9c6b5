import { Text } from '@/components/ui/text';
import { unitOf } from '@/features/devices/settings';
import { lastModel, targetModel, useDeviceStore } from '@/features/devices/stores/device-store';
import type { Look } from '@/features/imaging/recipe';
import { useCanCast } from '@/features/nfc/stores/nfc-status-store';
import type { ReactElement } from 'react';

/** The line under the picture is a warning if one is due, and otherwise a hint. */
export function PreviewNote({ look }: { look: Look }): ReactElement {
  const model = useDeviceStore(targetModel);
  const last = useDeviceStore(lastModel);
  const showsCard = useDeviceStore((settings) => unitOf(settings, model.modelId).showsTestCard);
  const isCaseInTheWay = useCanCast() && last?.isCase && last.modelId !== model.modelId;
  const notes = [
    showsCard && `Your ${model.name} still shows the test card. Tap Cast Now to send this picture.`,
    isCaseInTheWay && `If your ${last.name} is fitted, it would answer first. Take it off to cast to another device.`,
    look === 'text' ? 'Small print? Pinch or double tap to zoom in' : 'Drag to move, pinch to zoom',
  ];
  return (
    <Text kind="caption" tone="muted" className="pt-0.5 text-center">
      {notes.find(Boolean)}
    </Text>
  );
}
