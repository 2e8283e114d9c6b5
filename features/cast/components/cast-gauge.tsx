import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { DETECT_MS } from '../cast-run';
import type { CastSession } from '../types';
import { percentSent } from '../utils/wording';
import { CountdownRing } from './countdown-ring';

export function CastGauge({ session }: { session: CastSession }): ReactElement {
  const { state, secondsLeft, failure } = session;
  if (state === 'waiting' || failure?.code === 'no-device') {
    return <CountdownRing seconds={secondsLeft} totalSeconds={DETECT_MS / 1000} />;
  }
  if (state === 'done') return <Icon name="check-circle" size={88} tone="success" />;
  if (failure?.code === 'unconfirmed') return <Icon name="help-circle" size={88} tone="muted" />;
  if (state === 'failed') return <Icon name="alert-circle" size={88} tone="danger" />;
  return <HoldGauge session={session} />;
}

/** One count that never starts again, and both steps from the start, so that a full first bar is not taken for the end. */
function HoldGauge({ session }: { session: CastSession }): ReactElement {
  const { state, secondsLeft, hold } = session;
  const isRefreshing = state === 'refreshing';
  const drawn = hold && isRefreshing ? 1 - secondsLeft / hold.redrawSeconds : 0;
  return (
    <View className="w-full flex-row items-center gap-5">
      <CountdownRing seconds={hold?.secondsLeft ?? null} totalSeconds={hold?.totalSeconds ?? 1} purpose="to hold" />
      <View className="flex-1 gap-4">
        <Step
          name="Send"
          label="Picture sent"
          percent={percentSent(session)}
          seconds={state === 'transferring' ? secondsLeft : undefined}
        />
        <Step
          name="Redraw"
          label="Screen redrawn"
          percent={Math.round(100 * drawn)}
          seconds={isRefreshing ? secondsLeft : hold?.redrawSeconds}
        />
      </View>
    </View>
  );
}

interface StepProps {
  name: string;
  label: string;
  percent: number;
  seconds: number | undefined;
}

function Step({ name, label, percent, seconds }: StepProps): ReactElement {
  return (
    <View className="gap-1.5">
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <Text kind="label">{name}</Text>
        {seconds !== undefined && (
          <Text kind="note" tone="muted" className="font-digits">
            {`${seconds} s`}
          </Text>
        )}
      </View>
      <View
        accessible
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        className="h-2 overflow-hidden rounded-full bg-line"
      >
        <View className="h-full bg-primary" style={{ width: `${percent}%` }} />
      </View>
    </View>
  );
}
