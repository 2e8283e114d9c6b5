import type { CastJob } from '@/features/cast/types';
import { lineLength, correctedFor, withOtherLines } from '@/features/devices/geometry';
import { hasSignatureOf, recognise } from '@/features/devices/recognise';
import {
  isKnown,
  keepSetUp,
  noteConnected,
  noteShown,
  ownersModels,
  recogniseUnit,
  targetModel,
} from '@/features/devices/stores/device-store';
import type { Device, DeviceModel, Layout, WantedDevice } from '@/features/devices/types';
import { possibleModels } from '@/features/devices/unlisted';
import { testCardFrame } from '@/features/imaging/test-card';
import { CastFailure } from '@/features/nfc/failure';

export interface CardStep {
  name: 'card';
  /** With none, any device that is known may take the card. */
  wanted: WantedDevice | undefined;
  /** The card is drawn for this model. With none, it is drawn as a picture would be. */
  model?: DeviceModel;
  /** These models were tried, and showed no card. */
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

export type Step = InksStep | CardStep | AnswerStep | { name: 'nothing-left'; wanted: WantedDevice };

/** A panel that was set up before starts from where that ended, so that its card shows the result. */
export function inkChoices({ unlisted, unitId }: WantedDevice): DeviceModel[] {
  const known = ownersModels(unitId);
  return (unlisted ? possibleModels(unlisted) : []).map(
    (guess) => known.find(({ modelId }) => modelId === guess.modelId) ?? guess,
  );
}

export function firstStep(wanted: WantedDevice | undefined): Step {
  if (!wanted?.unlisted) return { name: 'card', wanted, failed: [] };
  const choices = inkChoices(wanted);
  // With the marker, the first choice is four inks.
  if (choices.length > 1 && !wanted.unlisted.hasMarker) return { name: 'inks', wanted, choices, failed: [] };
  return { name: 'card', wanted, model: choices.find(isKnown) ?? choices[0], failed: [] };
}

/** `onCard` gets null as a new card starts to replace the last, which can then no longer be answered for. */
export function cardJob({ wanted, model, failed }: CardStep, onCard: (answer: AnswerStep | null) => void): CastJob {
  let recipient: WantedDevice | undefined;
  return {
    previewedModel: () => model ?? targetModel(),
    recognise(report, unitId) {
      const target = recipient ?? wanted;
      const known = recogniseUnit(report, unitId);
      if (!target || (hasSignatureOf(report, target) && unitId === (target.unitId ?? unitId)))
        return model ? recognise(report, [model]) : known;
      if (known)
        throw new CastFailure('wrong-device', { device: { name: known.name, signature: known.signature, unitId } });
      return undefined;
    },
    frameFor: testCardFrame,
    onIdentified(device) {
      if (isKnown(device.model)) noteConnected(device);
      onCard(null);
    },
    onDone({ device }) {
      recipient = { ...device.model, unitId: device.unitId };
      noteShown(device, 'test card');
      onCard({ name: 'answer', device, failed });
    },
  };
}

/** Returns these inks with lines of a length that has not failed yet. */
function untriedLines(inks: DeviceModel, failed: DeviceModel[]): DeviceModel | undefined {
  const hasFailed = (model: DeviceModel): boolean =>
    failed.some((other) => other.modelId === model.modelId && lineLength(other) === lineLength(model));
  return [inks, withOtherLines(inks)].find((model) => model && !hasFailed(model));
}

/** Inks that have failed can be chosen again and start over, since one of the owner's answers may have been a slip. */
export function afterInks({ wanted, failed }: InksStep, inks: DeviceModel): CardStep {
  const model = untriedLines(inks, failed);
  if (model) return { name: 'card', wanted, model, failed };
  return { name: 'card', wanted, model: inks, failed: failed.filter(({ modelId }) => modelId !== inks.modelId) };
}

export function afterMiss({ device: { model, unitId }, ...step }: AnswerStep, miss: 'stripes' | 'inks'): Step {
  const [wanted, failed] = [{ ...model, unitId }, [...step.failed, model]];
  const otherLines = miss === 'stripes' && untriedLines(model, failed);
  if (otherLines) return { name: 'card', wanted, model: otherLines, failed };
  const choices = inkChoices(wanted);
  return choices.length > 1 ? { name: 'inks', wanted, choices, failed } : { name: 'nothing-left', wanted };
}

/** Only this step stores a set-up. It resolves to whether that succeeded. */
export function keepOrientation({ device }: AnswerStep, seen: Layout): Promise<boolean> {
  return keepSetUp({ ...device, model: correctedFor(device.model, seen) });
}
