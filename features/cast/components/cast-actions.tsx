import { Button } from '@/components/ui/button';
import { isUnconfirmed } from '@/features/nfc/failure';
import { radio } from '@/features/nfc/radio';
import { openNfcSettings } from '@/features/nfc/stores/nfc-status-store';
import { announce } from '@/services/announce';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { caster } from '../stores/cast-store';
import type { Failure } from '../types';
import { copyDetails } from '../utils/copy-details';

export interface WayOn {
  label: string;
  onPress(): void;
}

/** The buttons of a session that has ended. */
export function CastActions({ failure, next }: { failure: Failure | null; next: WayOn[] }): ReactElement {
  const [copied, setCopied] = useState<Failure | null>(null);

  async function copy(): Promise<void> {
    if (!failure || !(await copyDetails(failure))) return;
    // A toast would cover the sheet's own buttons.
    setCopied(failure);
    announce('Details copied');
  }

  const ways = failure
    ? [
        isUnconfirmed(failure.code) && { label: 'It looks right', onPress: () => caster.vouch() },
        failure.code === 'nfc-off' && radio.openSettings && { label: 'Open NFC settings', onPress: openNfcSettings },
        { label: copied === failure ? 'Details copied' : 'Copy details', onPress: copy },
      ]
    : next;
  const isRetry = failure && failure.code !== 'cancelled';
  return (
    <View className="gap-1 pt-4">
      <Button kind="primary" label={isRetry ? 'Retry' : 'Cast again'} onPress={() => caster.repeat()} />
      <View className="flex-row flex-wrap">
        {ways.map((way, place) => way && <Button key={place} kind="plain" className="grow" {...way} />)}
      </View>
    </View>
  );
}
