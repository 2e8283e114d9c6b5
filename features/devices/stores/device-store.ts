import { openDocument } from '@/services/document';
import { keptFiles } from '@/services/files';
import { notify } from '@/services/notify';
import * as v from 'valibot';
import { create } from 'zustand';
import { defaultModel, findModel, withCorrection } from '../models';
import type { DeviceModel, Flips } from '../types';

/** In place of a chosen model's id: the owner has gone back to "Any device". */
const ANY_DEVICE = 'any';
/** A redraw time that changes by less is left alone, so that an ordinary cast writes nothing. */
const REDRAW_STEP_MS = 250;

const settingsSchema = v.object({
  lastModelId: v.nullable(v.string()),
  /** Picked on the chip. It holds until a device connects. */
  chosenModelId: v.nullable(v.string()),
  corrections: v.record(v.string(), v.object({ flipX: v.boolean(), flipY: v.boolean() })),
  /** Each model's last measured redraw. */
  redrawMs: v.record(v.string(), v.pipe(v.number(), v.minValue(1))),
});
type DeviceSettings = v.InferOutput<typeof settingsSchema>;

const empty: DeviceSettings = { lastModelId: null, chosenModelId: null, corrections: {}, redrawMs: {} };
const stored = openDocument({
  files: keptFiles,
  folder: 'settings',
  schema: settingsSchema,
  empty,
  migrations: [(format1) => ({ ...(format1 as object), redrawMs: {} })],
  onSetAside: () => notify.problem('Your device settings could not be read. They were set aside, not deleted.'),
});

export const useDeviceStore = create<DeviceSettings>(() => empty);

export async function restoreDeviceSettings(): Promise<void> {
  useDeviceStore.setState(await stored.load());
}

const warnNotKept = (): void => notify.problem('The device setting was not kept for next time. Storage may be full.');

function change(edit: (settings: DeviceSettings) => Partial<DeviceSettings>, onNotKept = warnNotKept): void {
  useDeviceStore.setState(edit);
  stored.update((settings) => ({ ...settings, ...edit(settings) })).catch(onNotKept);
}

export function noteConnected({ modelId }: DeviceModel): void {
  const { lastModelId, chosenModelId } = useDeviceStore.getState();
  if (lastModelId !== modelId || chosenModelId) change(() => ({ lastModelId: modelId, chosenModelId: null }));
}

export function chooseModel({ modelId }: DeviceModel): void {
  change(() => ({ chosenModelId: modelId }));
}

export function chooseAnyDevice(): void {
  change(() => ({ chosenModelId: ANY_DEVICE }));
}

export function measuredRedrawMs({ modelId }: DeviceModel): number | undefined {
  return useDeviceStore.getState().redrawMs[modelId];
}

export function learnRedrawTime(model: DeviceModel, ms: number): void {
  if (ms < 1 || Math.abs(ms - (measuredRedrawMs(model) ?? Infinity)) < REDRAW_STEP_MS) return;
  // If it is not kept, the next cast measures it again.
  change(
    ({ redrawMs }) => ({ redrawMs: { ...redrawMs, [model.modelId]: ms } }),
    () => {},
  );
}

export function setCorrection({ modelId }: DeviceModel, flips: Flips): void {
  change(({ corrections }) => ({ corrections: { ...corrections, [modelId]: flips } }));
}

/** Undefined for "Any device". */
export function knownModel({ chosenModelId, lastModelId }: DeviceSettings): DeviceModel | undefined {
  return chosenModelId === ANY_DEVICE ? undefined : (findModel(chosenModelId) ?? findModel(lastModelId));
}

export function targetModel(settings: DeviceSettings = useDeviceStore.getState()): DeviceModel {
  return knownModel(settings) ?? findModel(settings.lastModelId) ?? defaultModel;
}

export function corrected(model: DeviceModel, settings: DeviceSettings = useDeviceStore.getState()): DeviceModel {
  return withCorrection(model, settings.corrections[model.modelId]);
}
