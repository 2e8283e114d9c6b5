import { Screen } from '@/components/layout/screen';
import { Button } from '@/components/ui/button';
import { CastButton } from '@/features/cast/components/cast-button';
import { CastSheet } from '@/features/cast/components/cast-sheet';
import { useCastSheet } from '@/features/cast/hooks/use-cast-sheet';
import { caster } from '@/features/cast/stores/cast-store';
import { ROWS } from '@/features/devices/geometry';
import { targetModel, useDeviceStore } from '@/features/devices/stores/device-store';
import type { Layout, PanelReport } from '@/features/devices/types';
import { notify } from '@/services/notify';
import { useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import {
  afterStripes,
  afterWrongInks,
  cardJob,
  firstStep,
  keepSighting,
  type AnswerStep,
  type CardStep,
  type Step,
} from '../set-up-flow';
import { CardPicture } from './card-picture';
import { InksQuestion, Prompt, SightingQuestion } from './questions';

const FIRST_CARD = { title: 'Cast this card', detail: 'It replaces the picture on the device. Then say what you see.' };
const SECOND_CARD = { title: 'Cast it once more', detail: 'This time the app sends it the other way.' };

interface SetUpStepsProps {
  /** Of an unlisted panel. */
  report: PanelReport | undefined;
  /** With or without a result. */
  onLeave(): void;
}

export function SetUpSteps({ report, onLeave }: SetUpStepsProps): ReactElement {
  const [step, setStep] = useState(() => firstStep(report));
  const isCasting = useCastSheet();

  const sheet = (
    <CastSheet
      onward={{ label: 'Choose what it shows', onPress: () => caster.dismiss() }}
      vouchLabel="It has redrawn"
      onSetUp={(found) => setStep(firstStep(found))}
    />
  );
  return (
    <Screen title={report ? 'Set up' : 'Test card'} hasFooter onBack={onLeave} sheet={isCasting && sheet}>
      <ScrollView
        key={step.name}
        alwaysBounceVertical={false}
        contentContainerClassName="w-full max-w-column grow gap-4 self-center px-5 pb-4"
      >
        <StepContent step={step} onStep={setStep} onFinished={onLeave} />
      </ScrollView>
      {step.name === 'card' && (
        <View className="w-full max-w-column self-center px-5 py-2.5">
          <CastButton label="Cast test card" onPress={() => caster.start(cardJob(step, setStep))} />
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
      return <InksQuestion choices={step.choices} onChoose={(model) => onStep({ name: 'card', model })} />;
    case 'card':
      return <Card step={step} />;
    case 'answer':
      return <Answer step={step} onStep={onStep} onFinished={onFinished} />;
    case 'no-way':
      return (
        <>
          <Prompt title="The app has no other way to draw on it" detail="Your settings are as they were." />
          <Button kind="primary" label="Start again" onPress={() => onStep(firstStep(step.report))} />
        </>
      );
  }
}

function Card({ step }: { step: CardStep }): ReactElement {
  const target = useDeviceStore(targetModel);
  return (
    <>
      <Prompt {...(step.isSecondTry ? SECOND_CARD : FIRST_CARD)} />
      <View aria-hidden className="grow items-center justify-center">
        <View className="rounded-xl border border-line bg-white p-6">
          <CardPicture palette={(step.model ?? target).palette} seen={ROWS} cell={18} />
        </View>
      </View>
    </>
  );
}

function Answer({ step, onStep, onFinished }: StepProps<AnswerStep>): ReactElement {
  const otherInks = afterWrongInks(step);

  async function finish(seen: Layout): Promise<void> {
    onFinished();
    if (await keepSighting(step, seen)) notify.success(`Saved for ${step.model.name}`);
  }

  return (
    <SightingQuestion
      model={step.model}
      onSeen={finish}
      onStripes={() => onStep(afterStripes(step))}
      onWrongInks={otherInks && (() => onStep(otherInks))}
    />
  );
}
