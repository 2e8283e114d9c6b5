import type { CastJob } from '@/features/cast/types';
import { lineLength, righted, withOtherLines } from '@/features/devices/geometry';
import { keepSetUp, noteConnected, ownersModels, targetModel } from '@/features/devices/stores/device-store';
import type { Device, DeviceModel, Layout, WantedDevice } from '@/features/devices/types';
import { possibleModels } from '@/features/devices/unlisted';
import { testCardFrame } from '@/features/imaging/test-card';

export interface CardStep {
  name: 'card';
  /** With none, any device that is known may take the card. */
  wanted: WantedDevice | undefined;
  /** The way to draw it. With none, it is drawn as a picture would be. */
  model?: DeviceModel;
  /** The ways that have shown no card. */
  failed: DeviceModel[];
}

interface InksStep {
  name: 'inks';
  wanted: WantedDevice;
  choices: DeviceModel[];
  failed: DeviceModel[];
}

/** Only a cast that is done leads here. */
export interface AnswerStep {
  name: 'answer';
  device: Device;
  failed: DeviceModel[];
}

export type Step = InksStep | CardStep | AnswerStep | { name: 'no-way'; wanted: WantedDevice };

function ownersModel({ modelId }: DeviceModel, unitId?: string): DeviceModel | undefined {
  return ownersModels(unitId).find((model) => model.modelId === modelId);
}

/** A panel that was set up before starts from where that ended, so that its card shows the result. */
export function inkChoices({ unlisted, unitId }: WantedDevice): DeviceModel[] {
  return (unlisted ? possibleModels(unlisted) : []).map((guess) => ownersModel(guess, unitId) ?? guess);
}

export function firstStep(wanted: WantedDevice | undefined): Step {
  if (!wanted?.unlisted) return { name: 'card', wanted, failed: [] };
  const choices = inkChoices(wanted);
  // With the marker, the first choice is four inks.
  if (choices.length > 1 && !wanted.unlisted.hasMarker) return { name: 'inks', wanted, choices, failed: [] };
  return { name: 'card', wanted, model: choices.find((model) => ownersModel(model)) ?? choices[0], failed: [] };
}

/** `onCard` gets null as a new card starts to replace the last, which can then no longer be answered for. */
export function cardJob({ wanted, model, failed }: CardStep, onCard: (answer: AnswerStep | null) => void): CastJob {
  let taker: WantedDevice | undefined;
  return {
    previewedModel: () => model ?? targetModel(),
    wanted: () => taker ?? wanted,
    models: (unitId) => (model ? [model] : ownersModels(unitId)),
    frameFor: testCardFrame,
    onIdentified(device) {
      if (ownersModel(device.model)) noteConnected(device);
      onCard(null);
    },
    onDone({ device }) {
      taker = { ...device.model, unitId: device.unitId };
      onCard({ name: 'answer', device, failed });
    },
  };
}

/** No way is tried twice, and it gives up only when none is left. */
export function afterMiss({ device: { model, unitId }, ...step }: AnswerStep, miss: 'stripes' | 'inks'): Step {
  const [wanted, failed] = [{ ...model, unitId }, [...step.failed, model]];
  const hasFailed = (way: DeviceModel): boolean =>
    failed.some((other) => other.modelId === way.modelId && lineLength(other) === lineLength(way));
  const untried = (inks: DeviceModel): DeviceModel | undefined =>
    [inks, withOtherLines(inks)].find((way) => way && !hasFailed(way));

  const sameInks = untried(model);
  const choices = inkChoices(wanted).flatMap((inks) => (inks.modelId !== model.modelId && untried(inks)) || []);
  if (sameInks && (miss === 'stripes' || choices.length === 0))
    return { name: 'card', wanted, model: sameInks, failed };
  return choices.length > 0 ? { name: 'inks', wanted, choices, failed } : { name: 'no-way', wanted };
}

/** The only step that keeps a set-up. It resolves to whether that was stored. */
export function keepSighting({ device }: AnswerStep, seen: Layout): Promise<boolean> {
  return keepSetUp({ ...device, model: righted(device.model, seen) });
}
