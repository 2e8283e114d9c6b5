import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { isRedrawFailure } from '@/features/nfc/failure';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { DETECT_MS } from '../cast-run';
import type { CastSession } from '../types';
import { percentSent, spokenSeconds } from '../utils/wording';
import { AntennaDrawing, WHERE_TO_TOUCH } from './antenna-drawing';
import { CountdownRing } from './countdown-ring';

export function CastGauge({ session }: { session: CastSession }): ReactElement {
  const { state, secondsLeft, failure } = session;
  if (state === 'waiting' || failure?.code === 'no-device') return <SearchGauge seconds={secondsLeft} />;
  if (state === 'done') return <Icon name="check-circle" size={88} tone="success" />;
  if (isRedrawFailure(failure?.code)) return <Icon name="help-circle" size={88} tone="muted" />;
  if (state === 'failed') return <Icon name="alert-circle" size={88} tone="danger" />;
  return <HoldGauge session={session} />;
}

/** Its count is small and named, since a bare "30" reads as the time to hold. */
function SearchGauge({ seconds }: { seconds: number }): ReactElement {
  return (
    <View accessible role="timer" aria-label={`${spokenSeconds(seconds)} left`} className="items-center gap-1 pb-2">
      <CountdownRing shareLeft={(seconds * 1000) / DETECT_MS}>
        <AntennaDrawing />
      </CountdownRing>
      <Text kind="caption" tone="muted" className="text-center">
        {`${WHERE_TO_TOUCH}\nSearching: ${seconds} s left`}
      </Text>
    </View>
  );
}

/** The one large number never starts again. The bar names its step, so that a full one is not taken for the end. */
function HoldGauge({ session }: { session: CastSession }): ReactElement {
  const { state, secondsLeft, hold } = session;
  const isRefreshing = state === 'refreshing';
  const percent =
    hold && isRefreshing ? Math.round(100 - (100 * secondsLeft) / hold.redrawSeconds) : percentSent(session);
  const spoken = hold ? `${spokenSeconds(hold.secondsLeft)} left to hold` : 'Working out the time';
  return (
    <View className="w-full max-w-64 items-center gap-1.5 pb-2">
      <View accessible role="timer" aria-label={spoken} className="pb-1">
        <CountdownRing shareLeft={hold ? hold.secondsLeft / hold.totalSeconds : 1}>
          <Text maxFontSizeMultiplier={1.2} kind="caption" tone="muted">
            Keep still
          </Text>
          <Text maxFontSizeMultiplier={1.2} className="font-digits text-3xl">
            {hold ? `${hold.secondsLeft}s` : '…'}
          </Text>
        </CountdownRing>
      </View>
      <View
        accessible
        role="progressbar"
        aria-label={isRefreshing ? 'Picture drawn' : 'Picture sent'}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        className="h-1.5 w-full overflow-hidden rounded-full bg-line"
      >
        <View className="h-full bg-primary" style={{ width: `${percent}%` }} />
      </View>
      <Text kind="caption" tone="muted" className="text-center">
        {isRefreshing ? 'Step 2 of 2' : `Step 1 of 2${state === 'transferring' ? ` · ${secondsLeft} s to send` : ''}`}
      </Text>
    </View>
  );
}
