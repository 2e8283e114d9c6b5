import { geometryOf } from '../geometry';
import { defaultModel } from '../models';
import { isModelOf } from '../recognise';
import { modelsOf, panelModel, type DeviceSettings } from '../settings';
import type { DeviceModel, PanelReport } from '../types';
import { change, useDeviceStore } from './kept-settings';

export { restoreDeviceSettings, useDeviceStore } from './kept-settings';

/** In place of a chosen model's id: the owner has gone back to "Any device". */
const ANY_DEVICE = 'any';
/** A redraw time that changes by less is left alone, so that an ordinary cast writes nothing. */
const REDRAW_STEP_MS = 250;

/** For what the next cast finds out again. */
const letGo = (): void => {};

export function noteConnected({ modelId }: DeviceModel): void {
  const { lastModelId, chosenModelId } = useDeviceStore.getState();
  if (lastModelId !== modelId || chosenModelId) void change(() => ({ lastModelId: modelId, chosenModelId: null }));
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

/** True only once for a model of unsure layout, and never after a test card has settled it. */
export function takeLayoutQuestion({ modelId, isLayoutUnsure }: DeviceModel): boolean {
  const { askedModelIds, corrections } = useDeviceStore.getState();
  if (!isLayoutUnsure || askedModelIds.includes(modelId) || corrections[modelId]) return false;
  void change((settings) => ({ askedModelIds: [...settings.askedModelIds, modelId] }), letGo);
  return true;
}

function otherPanels({ panels }: DeviceSettings, report: PanelReport): DeviceSettings['panels'] {
  return panels.filter((panel) => {
    const model = panelModel(panel);
    return !model || !isModelOf(report, model);
  });
}

/** Keeps what a test card has shown: a listed model's correction, or a panel in place of its earlier set-up. */
export function keepModel(model: DeviceModel): Promise<boolean> {
  const { modelId, colorMode, unlisted: report } = model;
  const geometry = geometryOf(model);
  return change((settings) => ({
    lastModelId: modelId,
    chosenModelId: null,
    ...(report
      ? { panels: [{ report, colorMode, geometry }, ...otherPanels(settings, report)] }
      : { corrections: { ...settings.corrections, [modelId]: geometry } }),
  }));
}

export function forgetPanel({ modelId }: DeviceModel): void {
  const unlessIt = (id: string | null): string | null => (id === modelId ? null : id);
  void change(({ panels, lastModelId, chosenModelId, redrawMs: { [modelId]: _, ...redrawMs } }) => ({
    panels: panels.filter((panel) => panelModel(panel)?.modelId !== modelId),
    lastModelId: unlessIt(lastModelId),
    chosenModelId: unlessIt(chosenModelId),
    redrawMs,
  }));
}

/** Every model that can be previewed and cast to, as this owner's units need it. */
export function ownersModels(): DeviceModel[] {
  return modelsOf(useDeviceStore.getState());
}

function modelIn(settings: DeviceSettings, id: string | null): DeviceModel | undefined {
  return modelsOf(settings).find(({ modelId }) => modelId === id);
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
