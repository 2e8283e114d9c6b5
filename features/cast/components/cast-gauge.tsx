import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { findModel } from '@/features/devices/models';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { DETECT_MS } from '../cast-run';
import type { CastSession } from '../types';
import { percentSent } from '../utils/wording';
import { CountdownRing } from './countdown-ring';

export function CastGauge({ session }: { session: CastSession }): ReactElement {
  const { state, secondsLeft } = session;
  if (state === 'waiting' || session.failure?.code === 'no-device') {
    return <CountdownRing seconds={secondsLeft} totalSeconds={DETECT_MS / 1000} />;
  }
  if (state === 'refreshing') {
    return <CountdownRing seconds={secondsLeft} totalSeconds={findModel(session.deviceModelId)!.refreshSeconds} />;
  }
  if (state === 'done') return <Icon name="check-circle" size={88} tone="success" />;
  if (state === 'failed') return <Icon name="alert-circle" size={88} tone="danger" />;

  const percent = percentSent(session);
  return (
    <View className="w-full items-center gap-3">
      <Text className="font-digits text-3xl">{state === 'connected' ? '…' : `${secondsLeft} s`}</Text>
      <View
        accessible
        role="progressbar"
        aria-label="Picture sent"
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        className="h-2 w-full overflow-hidden rounded-full bg-line"
      >
        <View className="h-full bg-primary" style={{ width: `${percent}%` }} />
      </View>
    </View>
  );
}
