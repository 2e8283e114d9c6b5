import { create } from 'zustand';
import { defaultModel, findModel } from '../models';
import { findUnit, modelIn, modelsOf, type DeviceSettings } from '../settings';
import { withLast, withoutPanel, withUnit } from '../settings-edits';
import type { Device, DeviceModel } from '../types';
import { change, useDeviceStore } from './kept-settings';

export { restoreDeviceSettings, useDeviceStore } from './kept-settings';

/** In place of a chosen model's id: the owner has gone back to "Any device". */
const ANY_DEVICE = 'any';
/** A redraw time that changes by less is left alone, so that an ordinary cast writes nothing. */
const REDRAW_STEP_MS = 250;

/** For what the next cast finds out again. */
const letGo = (): void => {};

/** The model that has just been set up and so shows the test card, until the next device connects. */
export const useCardedModelId = create<string | null>(() => null);

export function noteConnected(device: Device): void {
  const { lastModelId, chosenModelId, lastUnitIds } = useDeviceStore.getState();
  const isLast = lastModelId === device.model.modelId && lastUnitIds[lastModelId] === device.unitId;
  if (!isLast || chosenModelId) void change((settings) => withLast(settings, device));
  useCardedModelId.setState(null);
}

export function chooseModel({ modelId }: DeviceModel): void {
  void change(() => ({ chosenModelId: modelId }));
}

export function chooseAnyDevice(): void {
  void change(() => ({ chosenModelId: ANY_DEVICE }));
}

export function measuredRedrawMs({ modelId }: DeviceModel): number | undefined {
  return useDeviceStore.getState().redrawMs[modelId];
}

export function learnRedrawTime(model: DeviceModel, ms: number): void {
  if (Math.abs(ms - (measuredRedrawMs(model) ?? Infinity)) < REDRAW_STEP_MS) return;
  void change(({ redrawMs }) => ({ redrawMs: { ...redrawMs, [model.modelId]: ms } }), letGo);
}

/** Until its owner says that it looks right: a unit that took a test card, or whose model's layout is not sure. */
export function isInDoubt(settings: DeviceSettings, { model, unitId }: Device): boolean {
  const unit = findUnit(settings, model, unitId);
  if (unit) return !unit.isConfirmed;
  return Boolean(model.unlisted ?? settings.corrections[model.modelId] ?? findModel(model.modelId)?.isLayoutUnsure);
}

/** The owner says that a picture looks right on it. */
export function confirmDevice(device: Device): void {
  if (isInDoubt(useDeviceStore.getState(), device)) void change((settings) => withUnit(settings, device, true), letGo);
}

/** Keeps what a test card has shown, for the unit that took it. It resolves to whether that was stored. */
export function keepSetUp(device: Device): Promise<boolean> {
  useCardedModelId.setState(device.model.modelId);
  return change((settings) => withUnit(withLast(settings, device), device, false));
}

export function forgetPanel({ modelId }: DeviceModel): void {
  void change((settings) => withoutPanel(settings, modelId));
}

/** Every model that can be previewed and cast to: as that unit needs it, or else as its last unit does. */
export function ownersModels(unitId?: string): DeviceModel[] {
  return modelsOf(useDeviceStore.getState(), unitId);
}

export function lastModel(settings: DeviceSettings): DeviceModel | undefined {
  return modelIn(settings, settings.lastModelId);
}

/** Undefined for "Any device". */
export function knownModel(settings: DeviceSettings): DeviceModel | undefined {
  const { chosenModelId } = settings;
  return chosenModelId === ANY_DEVICE ? undefined : (modelIn(settings, chosenModelId) ?? lastModel(settings));
}

export function targetModel(settings: DeviceSettings = useDeviceStore.getState()): DeviceModel {
  return knownModel(settings) ?? lastModel(settings) ?? modelIn(settings, defaultModel.modelId)!;
}
