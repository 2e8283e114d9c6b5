import { Button } from '@/components/ui/button';
import type { WantedDevice } from '@/features/devices/types';
import { isRedrawFailure } from '@/features/nfc/failure';
import { radio } from '@/features/nfc/radio';
import { openNfcSettings } from '@/features/nfc/stores/nfc-status-store';
import { announce } from '@/services/announce';
import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { caster } from '../stores/cast-store';
import type { CastSession } from '../types';
import { copyDetails } from '../utils/copy-details';

export interface SheetButton {
  label: string;
  onPress(): void;
}

/** A screen adds these to the buttons of its casts. */
export interface CastSheetOptions {
  /** If a cast is only one step of a task, this becomes the main button in place of "Cast again". */
  nextStep?: SheetButton;
  /** It is asked when a cast is done, above "Cast again". */
  question?: ReactNode;
  /** It is offered beneath "Cast again". */
  next?: SheetButton;
  /** The owner taps this to say that an unconfirmed cast was drawn. */
  approveLabel?: string;
  onSetUp(device: WantedDevice): void;
}

export function CastActions({ session, ...options }: CastSheetOptions & { session: CastSession }): ReactElement {
  const { failure } = session;
  const { nextStep, question, next, approveLabel = 'It looks right', onSetUp } = options;
  const [copied, setCopied] = useState<CastSession | null>(null);

  async function copy(): Promise<void> {
    if (!(await copyDetails(session))) return;
    // A toast would cover the sheet's own buttons.
    setCopied(session);
    announce('Details copied');
  }

  function setUp(device: WantedDevice): void {
    caster.dismiss();
    onSetUp(device);
  }

  const other = failure?.tag?.device;
  const isRetry = failure && failure.code !== 'redraw-cancelled';
  const repeat = { label: isRetry ? 'Retry' : 'Cast again', onPress: () => caster.repeat() };
  const offered = failure
    ? [
        other && { label: 'Set it up', onPress: () => setUp(other) },
        repeat,
        isRedrawFailure(failure.code) && { label: approveLabel, onPress: () => caster.approveRedraw() },
        failure.code === 'nfc-off' && radio.openSettings && { label: 'Open NFC settings', onPress: openNfcSettings },
        { label: copied === session ? 'Details copied' : 'Copy details', onPress: copy },
      ]
    : [nextStep, repeat, next];
  const [main, ...others] = offered.filter((button) => !!button);
  return (
    <View className="gap-1 pt-4">
      {!failure && question}
      <Button kind="primary" {...main} />
      <View className="flex-row flex-wrap">
        {others.map((button, place) => (
          <Button key={place} kind="plain" className="grow" {...button} />
        ))}
      </View>
    </View>
  );
}
