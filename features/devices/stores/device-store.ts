import { openDocument } from '@/services/document';
import { keptFiles } from '@/services/files';
import { notify } from '@/services/notify';
import * as v from 'valibot';
import { create } from 'zustand';
import { defaultModel, findModel, withCorrection } from '../models';
import type { DeviceModel, Flips } from '../types';

const settingsSchema = v.object({
  lastModelId: v.nullable(v.string()),
  /** Picked on the chip. It holds until a device connects. */
  chosenModelId: v.nullable(v.string()),
  corrections: v.record(v.string(), v.object({ flipX: v.boolean(), flipY: v.boolean() })),
});
type DeviceSettings = v.InferOutput<typeof settingsSchema>;

const empty: DeviceSettings = { lastModelId: null, chosenModelId: null, corrections: {} };
const stored = openDocument({
  files: keptFiles,
  folder: 'settings',
  schema: settingsSchema,
  empty,
  onSetAside: () => notify.problem('Your device settings could not be read. They were set aside, not deleted.'),
});

export const useDeviceStore = create<DeviceSettings>(() => empty);

export async function restoreDeviceSettings(): Promise<void> {
  useDeviceStore.setState(await stored.load());
}

function change(edit: (settings: DeviceSettings) => Partial<DeviceSettings>): void {
  useDeviceStore.setState(edit);
  stored
    .update((settings) => ({ ...settings, ...edit(settings) }))
    .catch(() => notify.problem('The device setting was not kept for next time. Storage may be full.'));
}

export function noteConnected({ modelId }: DeviceModel): void {
  const { lastModelId, chosenModelId } = useDeviceStore.getState();
  if (lastModelId !== modelId || chosenModelId) change(() => ({ lastModelId: modelId, chosenModelId: null }));
}

export function chooseModel({ modelId }: DeviceModel): void {
  change(() => ({ chosenModelId: modelId }));
}

export function setCorrection({ modelId }: DeviceModel, flips: Flips): void {
  change(({ corrections }) => ({ corrections: { ...corrections, [modelId]: flips } }));
}

/** Undefined until a model has been chosen or connected. */
export function knownModel({ chosenModelId, lastModelId }: DeviceSettings): DeviceModel | undefined {
  return findModel(chosenModelId) ?? findModel(lastModelId);
}

export function targetModel(settings: DeviceSettings = useDeviceStore.getState()): DeviceModel {
  return knownModel(settings) ?? defaultModel;
}

export function corrected(model: DeviceModel, settings: DeviceSettings = useDeviceStore.getState()): DeviceModel {
  return withCorrection(model, settings.corrections[model.modelId]);
}
