import { defaultModel, findModel } from '../models';
import { recognise } from '../recognise';
import { modelIn, modelsOf, unitOf, type DeviceSettings, type RedrawHistory } from '../settings';
import { withAnswer, withLast, withUnit, withUnits } from '../settings-edits';
import type { Device, DeviceModel, PanelReport } from '../types';
import { change, useDeviceStore } from './kept-settings';

export { restoreDeviceSettings, useDeviceStore } from './kept-settings';

/** This stands in for a chosen model's id once the owner has gone back to "Any device". */
const ANY_DEVICE = 'any';

/** The owner need not hear of a failed write when the next cast finds the same thing out again. */
const stayQuiet = (): void => {};
const current = useDeviceStore.getState;
const entryOf = ({ model, unitId }: Device) => unitOf(current(), model.modelId, unitId);

/** Nothing is stored of a panel until its set-up ends, so what its test cards teach waits here. */
const redrawsInSetUp = new Map<string, RedrawHistory>();
const keyOf = ({ model, unitId }: Device): string => `${model.modelId} ${unitId}`;

export function isKnown({ modelId }: DeviceModel): boolean {
  return modelIn(current(), modelId) !== undefined;
}

export function noteConnected(device: Device): void {
  const { lastModelId, chosenModelId } = current();
  const isLast = lastModelId === device.model.modelId && entryOf(device).isLast;
  if (!isLast || chosenModelId) void change((settings) => withLast(settings, device));
}

export function noteShown(device: Device, shown: 'picture' | 'test card'): void {
  const showsTestCard = shown === 'test card';
  if (isKnown(device.model) && entryOf(device).showsTestCard !== showsTestCard)
    void change((settings) => withUnit(settings, device, { showsTestCard }), stayQuiet);
}

/** With no model, it chooses "Any device". */
export function chooseModel(model?: DeviceModel): void {
  void change(() => ({ chosenModelId: model?.modelId ?? ANY_DEVICE }));
}

export function redrawHistoryOf(device: Device): RedrawHistory {
  return (!isKnown(device.model) && redrawsInSetUp.get(keyOf(device))) || entryOf(device).redraw;
}

export function keepRedrawHistory(device: Device, redraw: RedrawHistory): void {
  if (!isKnown(device.model)) redrawsInSetUp.set(keyOf(device), redraw);
  else if (JSON.stringify(redraw) !== JSON.stringify(entryOf(device).redraw))
    void change((settings) => withUnit(settings, device, { redraw }), stayQuiet);
}

/** A layout that came from a test card, or that the table is unsure of, is in doubt until the owner confirms it. */
export function isInDoubt(settings: DeviceSettings, { model, unitId }: Device): boolean {
  const { isConfirmed, geometry } = unitOf(settings, model.modelId, unitId);
  return !isConfirmed && Boolean(geometry ?? findModel(model.modelId)?.isLayoutUnsure);
}

/** The owner says that a picture is the right way round on it. */
export function confirmDevice(device: Device): void {
  if (isInDoubt(current(), device))
    void change((settings) => withAnswer(settings, device, { isConfirmed: true }), stayQuiet);
}

/** Keeps what a test card has shown, for the unit that took it. It resolves to whether that was stored. */
export function keepSetUp(device: Device): Promise<boolean> {
  const learned = { isConfirmed: false, showsTestCard: true, redraw: redrawHistoryOf(device) };
  return change((settings) => withLast(withAnswer(settings, device, learned), device));
}

export function forgetPanel({ modelId }: DeviceModel): void {
  const isOther = (unit: { modelId: string }): boolean => unit.modelId !== modelId;
  void change((settings) => withUnits(settings, settings.units.filter(isOther)));
}

/** Returns every model that can be cast to, corrected for that unit, or else for the model's last unit. */
export function ownersModels(unitId?: string): DeviceModel[] {
  return modelsOf(current(), unitId);
}

export function recogniseUnit(report: PanelReport, unitId: string): DeviceModel | undefined {
  return recognise(report, ownersModels(unitId));
}

export function lastModel(settings: DeviceSettings): DeviceModel | undefined {
  return modelIn(settings, settings.lastModelId);
}

/** Returns undefined for "Any device". */
export function knownModel(settings: DeviceSettings): DeviceModel | undefined {
  const { chosenModelId } = settings;
  return chosenModelId === ANY_DEVICE ? undefined : (modelIn(settings, chosenModelId) ?? lastModel(settings));
}

export function targetModel(settings: DeviceSettings = current()): DeviceModel {
  return knownModel(settings) ?? lastModel(settings) ?? modelIn(settings, defaultModel.modelId)!;
}
