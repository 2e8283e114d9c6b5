import { Button } from '@/components/ui/button';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { TrueColors } from '@/components/ui/true-colors';
import { InkDots } from '@/features/devices/components/ink-dots';
import { describeInks } from '@/features/devices/inks';
import type { DeviceModel, Layout } from '@/features/devices/types';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ORIENTATIONS } from '../orientations';
import { CardPicture } from './card-picture';

export function Prompt({ title, detail }: { title: string; detail: string }): ReactElement {
  return (
    <View className="gap-1">
      <Text kind="heading">{title}</Text>
      <Text kind="note" tone="muted">
        {detail}
      </Text>
    </View>
  );
}

interface InksQuestionProps {
  choices: DeviceModel[];
  /** Other inks have been tried, and showed no card. */
  isAskedAgain: boolean;
  onChoose(model: DeviceModel): void;
}

export function InksQuestion({ choices, isAskedAgain, onChoose }: InksQuestionProps): ReactElement {
  return (
    <>
      {isAskedAgain ? (
        <Prompt
          title="Check its inks"
          detail="The wrong inks can give stripes too. If you are sure of them, choose them again."
        />
      ) : (
        <Prompt title="Which inks does it have?" detail="Its box or its last picture will tell you." />
      )}
      <View className="gap-2">
        {choices.map((model) => (
          <Pressable
            key={model.modelId}
            aria-label={describeInks(model)}
            onPress={() => onChoose(model)}
            className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1 rounded-xl bg-card p-4"
          >
            <Text className="shrink font-medium">{describeInks(model)}</Text>
            <InkDots palette={model.palette} />
          </Pressable>
        ))}
      </View>
    </>
  );
}

interface OrientationQuestionProps {
  model: DeviceModel;
  onSeen(seen: Layout): void;
  onStripes(): void;
  onWrongInks?(): void;
}

export function OrientationQuestion({ model, onSeen, onStripes, onWrongInks }: OrientationQuestionProps): ReactElement {
  return (
    <>
      <Prompt title={`What does your ${model.name} show?`} detail="Hold it as you will use it, and tap the match." />
      <View className="flex-row flex-wrap gap-2">
        {ORIENTATIONS.map(({ label, seen }) => (
          <Pressable key={label} aria-label={label} onPress={() => onSeen(seen)} className="grow basis-1/5">
            <TrueColors className="aspect-square items-center justify-center rounded-xl border border-line bg-white">
              <CardPicture palette={model.palette} seen={seen} cell={6} />
            </TrueColors>
          </Pressable>
        ))}
      </View>
      <View className="gap-2">
        <Button label="Stripes or noise" onPress={onStripes} />
        {onWrongInks && <Button label="Wrong colors" onPress={onWrongInks} />}
      </View>
    </>
  );
}
