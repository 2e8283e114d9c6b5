import type { CastJob } from '@/features/cast/types';
import { righted, withOtherLines } from '@/features/devices/geometry';
import { keepModel, noteConnected, ownersModels, targetModel } from '@/features/devices/stores/device-store';
import type { DeviceModel, Layout, PanelReport } from '@/features/devices/types';
import { possibleModels } from '@/features/devices/unlisted';
import { testCardFrame } from '@/features/imaging/test-card';

export interface CardStep {
  name: 'card';
  /** The one to try. Any other device gets the card just as it gets a picture. */
  model?: DeviceModel;
  isSecondTry?: boolean;
}

/** Only a cast that is done leads here, with the model of the device that took it. */
export interface AnswerStep {
  name: 'answer';
  model: DeviceModel;
  isSecondTry?: boolean;
}

export type Step =
  | { name: 'inks'; choices: DeviceModel[] }
  | CardStep
  | AnswerStep
  | { name: 'no-way'; report: PanelReport | undefined };

function ownersModel({ modelId }: DeviceModel): DeviceModel | undefined {
  return ownersModels().find((model) => model.modelId === modelId);
}

/** A panel that was set up before starts from where that ended, so that its card shows the result. */
function inkChoices(report: PanelReport): DeviceModel[] {
  return possibleModels(report).map((guess) => ownersModel(guess) ?? guess);
}

/** For an unlisted panel, or with no report for whichever known device answers. */
export function firstStep(report: PanelReport | undefined): Step {
  if (!report) return { name: 'card' };
  const choices = inkChoices(report);
  // With the marker, the first choice is four inks.
  const isTold = report.hasMarker || choices.length === 1;
  return isTold ? { name: 'card', model: choices.find(ownersModel) ?? choices[0] } : { name: 'inks', choices };
}

export function cardJob(step: CardStep, onStep: (step: Step) => void): CastJob {
  const tried = step.model ? [step.model] : [];
  return {
    previewedModel: () => step.model ?? targetModel(),
    models: () => [...tried, ...ownersModels()],
    frameFor: testCardFrame,
    onIdentified({ model }) {
      if (ownersModel(model)) noteConnected(model);
      // After "Cast again", what the earlier card showed no longer counts.
      onStep(step);
    },
    onDone: ({ device: { model } }) =>
      onStep({ name: 'answer', model, isSecondTry: step.isSecondTry && step.model?.modelId === model.modelId }),
  };
}

export function afterStripes({ model, isSecondTry }: AnswerStep): Step {
  const other = isSecondTry ? undefined : withOtherLines(model);
  return other ? { name: 'card', model: other, isSecondTry: true } : { name: 'no-way', report: model.unlisted };
}

/** Undefined for a device whose inks are beyond doubt. */
export function afterWrongInks({ model }: AnswerStep): Step | undefined {
  const choices = model.unlisted ? inkChoices(model.unlisted) : [];
  return choices.length > 1 ? { name: 'inks', choices } : undefined;
}

/** The only step that keeps a set-up. It resolves to whether that was stored. */
export function keepSighting({ model }: AnswerStep, seen: Layout): Promise<boolean> {
  return keepModel(righted(model, seen));
}
