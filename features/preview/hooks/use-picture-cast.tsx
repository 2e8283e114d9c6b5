import type { SheetButton } from '@/features/cast/components/cast-actions';
import { CastSheet } from '@/features/cast/components/cast-sheet';
import { useCastSheet } from '@/features/cast/hooks/use-cast-sheet';
import { caster } from '@/features/cast/stores/cast-store';
import type { CastJob } from '@/features/cast/types';
import {
  confirmDevice,
  noteConnected,
  noteShown,
  recogniseUnit,
  targetModel,
} from '@/features/devices/stores/device-store';
import type { Device, WantedDevice } from '@/features/devices/types';
import type { Frame } from '@/features/imaging/types';
import { useState, type ReactElement } from 'react';
import { LayoutQuestion } from '../components/layout-question';

interface PictureCastOptions {
  afterCast: SheetButton;
  onSetUp(device: WantedDevice): void;
}

interface PictureCast {
  start(picture: { frameFor: CastJob['frameFor']; onDone(sent: Frame): void }): void;
  /** It is null while it is closed. */
  sheet: ReactElement | null;
}

/** Casts a picture to whichever of the owner's devices answers. */
export function usePictureCast({ afterCast, onSetUp }: PictureCastOptions): PictureCast {
  const isOpen = useCastSheet();
  const [drawn, setDrawn] = useState<Device | null>(null);
  const question = drawn && <LayoutQuestion device={drawn} onNo={onSetUp} />;
  return {
    start: ({ frameFor, onDone }) =>
      caster.start({
        previewedModel: targetModel,
        recognise: recogniseUnit,
        frameFor,
        onIdentified: noteConnected,
        onDone({ frame, device, isApproved }) {
          // An owner who has just said "It looks right" has answered.
          if (isApproved) confirmDevice(device);
          noteShown(device, 'picture');
          setDrawn(device);
          onDone(frame);
        },
      }),
    sheet: isOpen ? <CastSheet question={question} next={afterCast} onSetUp={onSetUp} /> : null,
  };
}
