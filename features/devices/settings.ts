// The device settings as they are stored, and the models that they make.
import { wholeNumber } from '@/utils/fields';
import * as v from 'valibot';
import { withGeometry } from './geometry';
import { deviceModels } from './models';
import { colorModes, type DeviceModel, type Geometry } from './types';
import { possibleModels } from './unlisted';

const geometrySchema = v.object({
  isTall: v.boolean(),
  transpose: v.boolean(),
  flipX: v.boolean(),
  flipY: v.boolean(),
});

const panelSchema = v.object({
  report: v.object({
    maker: wholeNumber,
    colorCode: wholeNumber,
    x: wholeNumber,
    y: wholeNumber,
    hasLinesAlongY: v.nullable(v.boolean()),
    hasMarker: v.boolean(),
    inkTable: v.nullable(v.object({ slots: wholeNumber, inkCodes: v.array(wholeNumber) })),
  }),
  colorMode: v.picklist(colorModes),
  geometry: geometrySchema,
});
type StoredPanel = v.InferOutput<typeof panelSchema>;

const unitSchema = v.object({
  modelId: v.string(),
  unitId: v.string(),
  /** It takes the place of its model's, so a change to the table leaves this unit's picture alone. */
  geometry: geometrySchema,
  /** The owner has said that a picture looks right on it. */
  isConfirmed: v.boolean(),
});
type StoredUnit = v.InferOutput<typeof unitSchema>;

export const settingsSchema = v.object({
  lastModelId: v.nullable(v.string()),
  /** Picked on the chip. It holds until a device connects. */
  chosenModelId: v.nullable(v.string()),
  /** By model, the unit that connected last. The preview has that unit's shape. */
  lastUnitIds: v.record(v.string(), v.string()),
  /** Those that a test card or the owner's word has settled. */
  units: v.array(unitSchema),
  /** By listed model, the geometry of every other unit. Only formats 1 and 2 made these. */
  corrections: v.record(v.string(), geometrySchema),
  /** Those that the owner has set up, newest first. Every other unit has the geometry of the first set-up. */
  panels: v.array(panelSchema),
  /** Each model's last measured redraw. */
  redrawMs: v.record(v.string(), v.pipe(v.number(), v.minValue(1))),
});
export type DeviceSettings = v.InferOutput<typeof settingsSchema>;

export const emptySettings: DeviceSettings = {
  lastModelId: null,
  chosenModelId: null,
  lastUnitIds: {},
  units: [],
  corrections: {},
  panels: [],
  redrawMs: {},
};

/** By the stored entry that each was made from, so that a change to another setting redraws no preview. */
const madeModels = new WeakMap<object, DeviceModel | undefined>();

function madeFrom(entry: object, make: () => DeviceModel | undefined): DeviceModel | undefined {
  if (!madeModels.has(entry)) madeModels.set(entry, make());
  return madeModels.get(entry);
}

export function panelModel(panel: StoredPanel): DeviceModel | undefined {
  return madeFrom(panel, () => {
    const model = possibleModels(panel.report).find(({ colorMode }) => colorMode === panel.colorMode);
    return model && withGeometry(model, panel.geometry);
  });
}

function corrected(model: DeviceModel, geometry: Geometry | undefined): DeviceModel {
  return (geometry && madeFrom(geometry, () => withGeometry(model, geometry))) ?? model;
}

export function findUnit({ units }: DeviceSettings, { modelId }: DeviceModel, unitId?: string): StoredUnit | undefined {
  return units.find((unit) => unit.modelId === modelId && unit.unitId === unitId);
}

/** The panels that the owner has set up, then the listed models: as that unit needs them, or else each one's last. */
export function modelsOf(settings: DeviceSettings, unitId?: string): DeviceModel[] {
  const { panels, corrections, lastUnitIds } = settings;
  const models = [...panels.flatMap((panel) => panelModel(panel) ?? []), ...deviceModels].map((model) => {
    const unit = findUnit(settings, model, unitId ?? lastUnitIds[model.modelId]);
    return corrected(model, unit?.geometry ?? corrections[model.modelId]);
  });
  // Panels with one record can differ in their inks, so a unit's own model comes first.
  return [...new Set([...models.filter((model) => findUnit(settings, model, unitId)), ...models])];
}

export function modelIn(settings: DeviceSettings, id: string | null): DeviceModel | undefined {
  return modelsOf(settings).find(({ modelId }) => modelId === id);
}
