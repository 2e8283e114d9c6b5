import type { WayOn } from '@/features/cast/components/cast-actions';
import { CastSheet } from '@/features/cast/components/cast-sheet';
import { useCastSheet } from '@/features/cast/hooks/use-cast-sheet';
import { caster } from '@/features/cast/stores/cast-store';
import type { CastJob } from '@/features/cast/types';
import { noteConnected, ownersModels, takeLayoutQuestion, targetModel } from '@/features/devices/stores/device-store';
import type { PanelReport } from '@/features/devices/types';
import type { Frame } from '@/features/imaging/types';
import { useState, type ReactElement } from 'react';
import { LayoutQuestion } from '../components/layout-question';

interface Ways {
  afterCast: WayOn[];
  onSetUp(report?: PanelReport): void;
}

interface PictureCast {
  start(picture: { frameFor: CastJob['frameFor']; onDone(sent: Frame): void }): void;
  /** Null while it is closed. */
  sheet: ReactElement | null;
}

/** Casts a picture to whichever of the owner's devices answers. */
export function usePictureCast({ afterCast, onSetUp }: Ways): PictureCast {
  const isOpen = useCastSheet();
  const [asksOfLayout, setAsksOfLayout] = useState(false);
  const question = asksOfLayout && <LayoutQuestion onYes={() => setAsksOfLayout(false)} onNo={() => onSetUp()} />;
  return {
    start: ({ frameFor, onDone }) =>
      caster.start({
        previewedModel: targetModel,
        models: () => ownersModels(),
        frameFor,
        onIdentified: ({ model }) => noteConnected(model),
        onDone({ frame: sent, isVouched }) {
          // An owner who has just said "It looks right" has answered.
          setAsksOfLayout(takeLayoutQuestion(sent.model) && !isVouched);
          onDone(sent);
        },
      }),
    sheet: isOpen ? <CastSheet question={question} next={afterCast} onSetUp={onSetUp} /> : null,
  };
}
