import { Button } from '@/components/ui/button';
import type { WantedDevice } from '@/features/devices/types';
import { radio } from '@/features/nfc/radio';
import { openNfcSettings } from '@/features/nfc/stores/nfc-status-store';
import { announce } from '@/services/announce';
import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { caster } from '../stores/cast-store';
import type { Failure } from '../types';
import { copyDetails } from '../utils/copy-details';

export interface WayOn {
  label: string;
  onPress(): void;
}

/** What a screen adds to the buttons of its casts. */
export interface CastWays {
  /** For a cast that is done but is only a step: it takes the lead from "Cast again". */
  onward?: WayOn;
  /** Asked of a cast that is done, beneath "Cast again". */
  question?: ReactNode;
  /** The lesser ways on from a cast that is done. */
  next?: WayOn[];
  /** How the owner says that an unconfirmed cast was drawn. */
  vouchLabel?: string;
  onSetUp(device: WantedDevice): void;
}

/** The buttons of a session that has ended. */
export function CastActions({ failure, ...ways }: CastWays & { failure: Failure | null }): ReactElement {
  const { onward, question, next = [], vouchLabel = 'It looks right', onSetUp } = ways;
  const [copied, setCopied] = useState<Failure | null>(null);

  async function copy(): Promise<void> {
    if (!failure || !(await copyDetails(failure))) return;
    // A toast would cover the sheet's own buttons.
    setCopied(failure);
    announce('Details copied');
  }

  function setUp(device: WantedDevice): void {
    caster.dismiss();
    onSetUp(device);
  }

  const unlisted = failure?.refused?.device;
  const isRetry = failure && failure.code !== 'cancelled';
  const repeat = { label: isRetry ? 'Retry' : 'Cast again', onPress: () => caster.repeat() };
  const offered = failure
    ? [
        unlisted && { label: 'Set it up', onPress: () => setUp(unlisted) },
        repeat,
        failure.doubts && { label: vouchLabel, onPress: () => caster.vouch() },
        failure.code === 'nfc-off' && radio.openSettings && { label: 'Open NFC settings', onPress: openNfcSettings },
        { label: copied === failure ? 'Details copied' : 'Copy details', onPress: copy },
      ]
    : [onward, repeat, ...next];
  const [main, ...others] = offered.filter((way) => !!way);
  return (
    <View className="gap-1 pt-4">
      <Button kind="primary" {...main} />
      {!failure && question}
      <View className="flex-row flex-wrap">
        {others.map((way, place) => (
          <Button key={place} kind="plain" className="grow" {...way} />
        ))}
      </View>
    </View>
  );
}
