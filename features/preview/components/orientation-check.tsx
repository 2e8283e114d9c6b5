import { Screen } from '@/components/layout/screen';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { CastButton } from '@/features/cast/components/cast-button';
import { CastSheet } from '@/features/cast/components/cast-sheet';
import { useCastSheet } from '@/features/cast/hooks/use-cast-sheet';
import { caster } from '@/features/cast/stores/cast-store';
import { noteConnected, setCorrection, targetModel, useDeviceStore } from '@/features/devices/stores/device-store';
import type { Flips } from '@/features/devices/types';
import { LETTER_ROWS, testCardFrame } from '@/features/imaging/test-card';
import { notify } from '@/services/notify';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

const SIGHTINGS: (Flips & { label: string })[] = [
  { label: 'Upright', flipX: false, flipY: false },
  { label: 'Mirrored', flipX: true, flipY: false },
  { label: 'Upside down', flipX: true, flipY: true },
  { label: 'Flipped top to bottom', flipX: false, flipY: true },
];
const CELL = 7;

/** The card is cast with no correction, so what the owner sees is the correction. */
export function OrientationCheck({ onBack }: { onBack(): void }): ReactElement {
  const model = useDeviceStore(targetModel);
  const correction = useDeviceStore((settings) => settings.corrections[model.modelId]) ?? SIGHTINGS[0];
  const isCasting = useCastSheet();
  const castCard = () =>
    caster.start({ previewedModel: targetModel, frameFor: testCardFrame, onIdentified: noteConnected });

  return (
    <Screen
      title="Test card"
      onBack={onBack}
      sheet={isCasting && <CastSheet next={[{ label: 'Choose what it shows', onPress: () => caster.dismiss() }]} />}
    >
      <ScrollView contentContainerClassName="w-full max-w-column gap-4 self-center px-5 pb-6">
        <Text tone="muted">
          Some units show pictures mirrored or upside down. Cast the test card, then choose what the device shows.
        </Text>
        <CastButton label="Cast test card" onPress={castCard} />
        <Text kind="heading" className="mt-2">
          What does your {model.name} show?
        </Text>
        <View role="radiogroup" aria-label="What the device shows" className="flex-row flex-wrap gap-3">
          {SIGHTINGS.map(({ label, flipX, flipY }) => {
            const isChosen = correction.flipX === flipX && correction.flipY === flipY;
            return (
              <Pressable
                key={label}
                role="radio"
                aria-label={label}
                aria-checked={isChosen}
                onPress={() => {
                  setCorrection(model, { flipX, flipY });
                  notify.success(`Pictures will now come out upright on ${model.name}`);
                }}
                className={`grow basis-2/5 items-center gap-3 rounded-xl p-4 ${isChosen ? 'bg-primary' : 'bg-card'}`}
              >
                <View
                  className="rounded-lg bg-white px-5 py-3"
                  style={{ transform: [{ scaleX: flipX ? -1 : 1 }, { scaleY: flipY ? -1 : 1 }] }}
                >
                  {LETTER_ROWS.map((cells, row) => (
                    <View key={row} className="bg-black" style={{ width: cells * CELL, height: CELL }} />
                  ))}
                </View>
                <Text kind="label" tone={isChosen ? 'inverse' : 'body'} className="text-center">
                  {label}
                </Text>
              </Pressable>
            );
          })}
        </View>
      </ScrollView>
    </Screen>
  );
}
