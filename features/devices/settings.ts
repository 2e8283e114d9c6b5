// The device settings as they are stored, and the models that they make.
import type { Migration } from '@/services/document';
import { wholeNumber } from '@/utils/fields';
import * as v from 'valibot';
import { geometryOf, ROWS, withGeometry } from './geometry';
import { deviceModels, findModel } from './models';
import { colorModes, type DeviceModel } from './types';
import { possibleModels } from './unlisted';

const flips = { flipX: v.boolean(), flipY: v.boolean() };
const geometrySchema = v.object({ isTall: v.boolean(), transpose: v.boolean(), ...flips });

const panelSchema = v.object({
  report: v.object({
    maker: wholeNumber,
    colorCode: wholeNumber,
    x: wholeNumber,
    y: wholeNumber,
    hasLinesAlongY: v.boolean(),
    hasMarker: v.boolean(),
    inkTable: v.nullable(v.object({ slots: wholeNumber, inkCodes: v.array(wholeNumber) })),
  }),
  colorMode: v.picklist(colorModes),
  geometry: geometrySchema,
});
export type StoredPanel = v.InferOutput<typeof panelSchema>;

export const settingsSchema = v.object({
  lastModelId: v.nullable(v.string()),
  /** Picked on the chip. It holds until a device connects. */
  chosenModelId: v.nullable(v.string()),
  /** Each takes the place of a listed model's own geometry, so a change to the table leaves its picture alone. */
  corrections: v.record(v.string(), geometrySchema),
  /** Those that the owner has set up, newest first. */
  panels: v.array(panelSchema),
  /** The models of unsure layout that the owner has been asked about. */
  askedModelIds: v.array(v.string()),
  /** Each model's last measured redraw. */
  redrawMs: v.record(v.string(), v.pipe(v.number(), v.minValue(1))),
});
export type DeviceSettings = v.InferOutput<typeof settingsSchema>;

export const emptySettings: DeviceSettings = {
  lastModelId: null,
  chosenModelId: null,
  corrections: {},
  panels: [],
  askedModelIds: [],
  redrawMs: {},
};

const formatOne = v.looseObject({ corrections: v.record(v.string(), v.object(flips)) });

/** A correction of format 1 was two flips of its table's layout, and that table had Case 3.7″ in plain rows. */
function fromFormatOne(data: unknown): unknown {
  const settings = v.parse(formatOne, data);
  const corrections = Object.entries(settings.corrections).flatMap(([modelId, { flipX, flipY }]) => {
    const model = findModel(modelId);
    if (!model) return [];
    const old = { ...geometryOf(model), ...(modelId === 'case-3.7-color4' && ROWS) };
    return [[modelId, { ...old, flipX: old.flipX !== flipX, flipY: old.flipY !== flipY }]];
  });
  return { ...emptySettings, ...settings, corrections: Object.fromEntries(corrections) };
}

export const settingsMigrations: readonly Migration[] = [fromFormatOne];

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

/** The panels that the owner has set up, then the listed models as corrected. */
export function modelsOf({ panels, corrections }: DeviceSettings): DeviceModel[] {
  const listed = deviceModels.map((model) => {
    const geometry = corrections[model.modelId];
    return geometry ? madeFrom(geometry, () => withGeometry(model, geometry)) : model;
  });
  return [...panels.map(panelModel), ...listed].filter((model) => model !== undefined);
}
