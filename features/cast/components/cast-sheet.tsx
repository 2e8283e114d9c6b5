import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { InkImage } from '@/features/imaging/components/ink-image';
import { fitInside } from '@/features/imaging/crop';
import { radio } from '@/features/nfc/radio';
import { useState, type ReactElement } from 'react';
import { Platform, View } from 'react-native';
import { DETECT_MS, isActive } from '../cast-run';
import { useCastFeedback } from '../hooks/use-cast-feedback';
import { caster, useCastStore } from '../stores/cast-store';
import type { CastSession } from '../types';
import { adjustmentNote, describeSession } from '../utils/wording';
import { CastActions, type CastSheetOptions } from './cast-actions';
import { CastGauge } from './cast-gauge';

const HINT_AFTER_SECONDS = 8;

export function CastSheet(options: CastSheetOptions): ReactElement | null {
  const session = useCastStore((store) => store.session);
  return session && <OpenCastSheet session={session} {...options} />;
}

function OpenCastSheet({ session, ...options }: CastSheetOptions & { session: CastSession }): ReactElement {
  const { state, adjusted, secondsLeft } = session;
  const { title, advice } = describeSession(session);
  const isSlowToFind = state === 'waiting' && secondsLeft <= DETECT_MS / 1000 - HINT_AFTER_SECONDS;
  const hint = isSlowToFind || session.failure?.code === 'no-device' ? radio.searchHint : undefined;
  const [dismissals, setDismissals] = useState(0);
  useCastFeedback(session, hint);

  // A sheet that was swiped away during a redraw has to come back, to say what that did.
  function dismiss(): void {
    caster.cancel();
    setDismissals(dismissals + 1);
  }

  return (
    <Sheet key={dismissals} label="Cast" page={title} onDismiss={dismiss} ignoresBackdrop={isActive(session)}>
      {/* Cancel stands well away from Cast Now and Retry, so that a double tap cannot land on it. */}
      <View className="-mr-3 flex-row items-center justify-between">
        <Text kind="label" tone="muted" className="shrink">
          {radio.isDemo ? 'Casting to the Demo case' : 'Casting'}
        </Text>
        <Button kind="plain" label={isActive(session) ? 'Cancel' : 'Close'} onPress={() => caster.cancel()} />
      </View>

      <View className="min-h-32 items-center justify-center">
        <CastGauge session={session} />
      </View>
      <View aria-live={Platform.OS === 'web' ? 'polite' : undefined} className="min-h-20 gap-1 pt-1">
        <Text kind="heading" className="text-center">
          {title}
        </Text>
        <Text kind="note" tone="muted" className="text-center">
          {state === 'waiting' && hint ? hint : [advice, hint].filter(Boolean).join(' ')}
        </Text>
      </View>

      {adjusted && (
        <View className="mt-2 flex-row items-center justify-center gap-3">
          <InkImage
            picture={adjusted.shown}
            size={fitInside(adjusted.shown, { width: 96, height: 72 })}
            label="The adjusted picture"
            testID="adjusted-thumbnail"
            isThumbnail
          />
          <Text kind="label" className="shrink">
            {adjustmentNote(session)}
          </Text>
        </View>
      )}

      {!isActive(session) && <CastActions session={session} {...options} />}
    </Sheet>
  );
}
