import { Screen } from '@/components/layout/screen';
import { Button } from '@/components/ui/button';
import { TrueColors } from '@/components/ui/true-colors';
import { CastButton } from '@/features/cast/components/cast-button';
import { CastSheet } from '@/features/cast/components/cast-sheet';
import { useCastSheet } from '@/features/cast/hooks/use-cast-sheet';
import { caster } from '@/features/cast/stores/cast-store';
import { ROWS } from '@/features/devices/geometry';
import { targetModel, useDeviceStore } from '@/features/devices/stores/device-store';
import type { Layout, WantedDevice } from '@/features/devices/types';
import { notify } from '@/services/notify';
import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import {
  afterInks,
  afterMiss,
  cardJob,
  firstStep,
  inkChoices,
  keepOrientation,
  type AnswerStep,
  type CardStep,
  type Step,
} from '../set-up-flow';
import { CardPicture } from './card-picture';
import { InksQuestion, Prompt, OrientationQuestion } from './questions';

interface SetUpStepsProps {
  /** With none, it is for whichever answers. */
  device: WantedDevice | undefined;
  /** Asks to leave the screen, as the phone's own Back does. */
  onBack(): void;
}

export function SetUpSteps({ device, onBack }: SetUpStepsProps): ReactElement {
  const [[step, ...earlier], setSteps] = useState<Step[]>(() => [firstStep(device)]);
  const [isFinished, setIsFinished] = useState(false);
  const isCasting = useCastSheet();

  const finish = (): void => setIsFinished(true);
  const goTo = (next: Step): void => setSteps([next, step, ...earlier]);
  // An answer is about the card on the device, so Back must not lead to an earlier card's.
  const onCard = (answer: AnswerStep | null): void =>
    setSteps((steps) => (answer ? [answer, ...steps] : steps.filter(({ name }) => name !== 'answer')));

  usePreventRemove(earlier.length > 0 && !isFinished, () => {
    if (!isCasting) setSteps(earlier);
  });
  useEffect(() => {
    if (isFinished) onBack();
  }, [isFinished, onBack]);

  const sheet = (
    <CastSheet
      nextStep={{ label: 'Choose what it shows', onPress: () => caster.dismiss() }}
      approveLabel="It has finished"
      onSetUp={(found) => goTo(firstStep(found))}
    />
  );
  return (
    <Screen
      title={device?.unlisted ? 'Set up' : 'Test card'}
      hasFooter
      onBack={onBack}
      action={earlier.length > 0 && <Button kind="plain" label="Leave" onPress={finish} className="-mr-3" />}
      sheet={isCasting && sheet}
    >
      <ScrollView
        key={step.name}
        alwaysBounceVertical={false}
        contentContainerClassName="w-full max-w-column grow gap-4 self-center px-5 pb-4"
      >
        <StepContent step={step} onStep={goTo} onFinished={finish} />
      </ScrollView>
      {step.name === 'card' && (
        <View className="w-full max-w-column self-center px-5 py-2.5">
          <CastButton label="Cast test card" onPress={() => caster.start(cardJob(step, onCard))} />
        </View>
      )}
    </Screen>
  );
}

interface StepProps<Kind extends Step> {
  step: Kind;
  onStep(step: Step): void;
  onFinished(): void;
}

function StepContent({ step, onStep, onFinished }: StepProps<Step>): ReactElement {
  switch (step.name) {
    case 'inks':
      return (
        <InksQuestion
          choices={step.choices}
          isAskedAgain={step.failed.length > 0}
          onChoose={(model) => onStep(afterInks(step, model))}
        />
      );
    case 'card':
      return <Card step={step} />;
    case 'answer':
      return <Answer step={step} onStep={onStep} onFinished={onFinished} />;
    case 'nothing-left':
      return (
        <>
          <Prompt title="The app has no other way to draw on it" detail="Your settings are as they were." />
          <Button kind="primary" label="Start again" onPress={() => onStep(firstStep(step.wanted))} />
        </>
      );
  }
}

function Card({ step }: { step: CardStep }): ReactElement {
  const target = useDeviceStore(targetModel);
  const name = (step.model ?? step.wanted)?.name ?? 'device';
  return (
    <>
      {step.failed.length > 0 ? (
        <Prompt title={`Cast it to your ${name} once more`} detail="This time the app sends it another way." />
      ) : (
        <Prompt
          title={`Cast this card to your ${name}`}
          detail="It replaces the picture there. Then say what you see."
        />
      )}
      <View aria-hidden className="grow items-center justify-center">
        <TrueColors className="rounded-xl border border-line bg-white p-6">
          <CardPicture palette={(step.model ?? target).palette} seen={ROWS} cell={18} />
        </TrueColors>
      </View>
    </>
  );
}

function Answer({ step, onStep, onFinished }: StepProps<AnswerStep>): ReactElement {
  const { model } = step.device;

  async function keep(seen: Layout): Promise<void> {
    onFinished();
    if (await keepOrientation(step, seen)) notify.success(`Saved for ${model.name}. Now cast your picture again.`);
  }

  return (
    <OrientationQuestion
      model={model}
      onSeen={keep}
      onStripes={() => onStep(afterMiss(step, 'stripes'))}
      onWrongInks={inkChoices(model).length > 1 ? () => onStep(afterMiss(step, 'inks')) : undefined}
    />
  );
}
