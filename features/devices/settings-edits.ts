import { geometryOf } from './geometry';
import { modelIn, unitOf, type DeviceSettings, type Unit } from './settings';
import type { Device } from './types';
import { possibleModels } from './unlisted';

/** Changes the device's entry in place, or adds one at the end. */
export function withUnit(settings: DeviceSettings, { model, unitId }: Device, change: Partial<Unit>): DeviceSettings {
  const old = unitOf(settings, model.modelId, unitId);
  const units = settings.units.includes(old) ? settings.units : [...settings.units, old];
  return { ...settings, units: units.map((unit) => (unit === old ? { ...old, ...change } : unit)) };
}

export function withLast(settings: DeviceSettings, device: Device): DeviceSettings {
  const { modelId } = device.model;
  const units = settings.units.map((unit) => (unit.modelId === modelId ? { ...unit, isLast: false } : unit));
  return withUnit({ lastModelId: modelId, chosenModelId: null, units }, device, { isLast: true });
}

/** Keeps the owner's answer about a unit, in place of whatever inks and geometry it had before. */
export function withAnswer(settings: DeviceSettings, { model, unitId }: Device, change: Partial<Unit>): DeviceSettings {
  const { modelId, colorMode, unlisted: report } = model;
  const panel = report ? { report, colorMode } : null;
  const answered = { ...unitOf(settings, modelId, unitId), panel, geometry: geometryOf(model), ...change };
  const replacedIds = (report ? possibleModels(report) : [model]).map((other) => other.modelId);
  const others = settings.units.filter(
    (unit) => !replacedIds.includes(unit.modelId) || (unit.unitId !== unitId && !(report && unit.unitId === null)),
  );
  return withUnits(settings, [answered, ...others]);
}

/** A panel whose units have all gone can no longer be the last or the chosen model. */
export function withUnits(settings: DeviceSettings, units: Unit[]): DeviceSettings {
  const unlessGone = (id: string | null): string | null =>
    modelIn(settings, id) && !modelIn({ ...settings, units }, id) ? null : id;
  return { units, lastModelId: unlessGone(settings.lastModelId), chosenModelId: unlessGone(settings.chosenModelId) };
}
