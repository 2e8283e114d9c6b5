import { geometryOf } from './geometry';
import { modelIn, panelModel, type DeviceSettings } from './settings';
import type { Device } from './types';
import { possibleModels } from './unlisted';

export function withLast(settings: DeviceSettings, { model: { modelId }, unitId }: Device): DeviceSettings {
  const lastUnitIds = { ...settings.lastUnitIds, [modelId]: unitId };
  return { ...settings, lastModelId: modelId, chosenModelId: null, lastUnitIds };
}

export function withoutPanel(settings: DeviceSettings, modelId: string): DeviceSettings {
  const unlessIt = (id: string | null): string | null => (id === modelId ? null : id);
  const withoutIt = <T>({ [modelId]: _, ...others }: Record<string, T>): Record<string, T> => others;
  return {
    ...settings,
    panels: settings.panels.filter((panel) => panelModel(panel)?.modelId !== modelId),
    units: settings.units.filter((unit) => unit.modelId !== modelId),
    lastModelId: unlessIt(settings.lastModelId),
    chosenModelId: unlessIt(settings.chosenModelId),
    lastUnitIds: withoutIt(settings.lastUnitIds),
    redrawMs: withoutIt(settings.redrawMs),
  };
}

/** Settles a unit as `model` draws on it, in place of whatever inks and geometry it was settled with before. */
export function withUnit(settings: DeviceSettings, { model, unitId }: Device, isConfirmed: boolean): DeviceSettings {
  const { modelId, colorMode, unlisted: report } = model;
  const rivalIds = (report ? possibleModels(report) : [model]).map((rival) => rival.modelId);
  const others = settings.units.filter((unit) => unit.unitId !== unitId || !rivalIds.includes(unit.modelId));
  const units = [{ modelId, unitId, geometry: geometryOf(model), isConfirmed }, ...others];
  const isNewPanel = report && !modelIn(settings, modelId);
  const panels = isNewPanel
    ? [{ report, colorMode, geometry: geometryOf(model) }, ...settings.panels]
    : settings.panels;
  // An earlier set-up with other inks was a mistake, unless some unit still has them.
  const mistakes = rivalIds.filter((id) => !units.some((unit) => unit.modelId === id));
  return mistakes.reduce(withoutPanel, { ...settings, units, panels });
}
