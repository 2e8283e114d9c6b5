// This file defines the stored device settings, and makes models from them.
import { wholeNumber } from '@/utils/fields';
import * as v from 'valibot';
import { withGeometry } from './geometry';
import { deviceModels, findModel } from './models';
import { colorModes, refreshForms, type DeviceModel } from './types';
import { possibleModels } from './unlisted';

const reportSchema = v.object({
  maker: wholeNumber,
  colorCode: wholeNumber,
  x: wholeNumber,
  y: wholeNumber,
  hasLinesAlongY: v.nullable(v.boolean()),
  hasMarker: v.boolean(),
  inkTable: v.nullable(v.object({ slots: wholeNumber, inkCodes: v.array(wholeNumber) })),
});
const duration = v.nullable(v.pipe(v.number(), v.minValue(1)));

const unitSchema = v.object({
  modelId: v.string(),
  /** It is null in an entry from an older format, which stands for any unit of its model. */
  unitId: v.nullable(v.string()),
  /** An unlisted panel keeps what it reports, and the inks that its owner chose. */
  panel: v.nullable(v.object({ report: reportSchema, colorMode: v.picklist(colorModes) })),
  /** It replaces the model's, so that a change to the table leaves this unit's picture alone. */
  geometry: v.nullable(
    v.object({ isTall: v.boolean(), transpose: v.boolean(), flipX: v.boolean(), flipY: v.boolean() }),
  ),
  /** The owner has said that a picture is the right way round on it. */
  isConfirmed: v.boolean(),
  /** It is the last of its model to have connected, so the preview has its shape. */
  isLast: v.boolean(),
  showsTestCard: v.boolean(),
  redraw: v.object({
    /** The last confirmed redraw took this long. The countdown uses it. */
    lastMs: duration,
    /** A redraw is allowed this long, if that differs from the model's listed time. */
    allowedMs: duration,
    form: v.nullable(v.picklist(refreshForms)),
    /** The form has given a Done, so the unit keeps it. */
    isFormProven: v.boolean(),
  }),
});
export type Unit = v.InferOutput<typeof unitSchema>;
export type RedrawHistory = Unit['redraw'];

export const settingsSchema = v.object({
  lastModelId: v.nullable(v.string()),
  /** The owner picked this model on Preview. It holds until a device connects. */
  chosenModelId: v.nullable(v.string()),
  /** The unit that the owner last gave an answer about comes first. */
  units: v.array(unitSchema),
});
export type DeviceSettings = v.InferOutput<typeof settingsSchema>;

export const emptySettings: DeviceSettings = { lastModelId: null, chosenModelId: null, units: [] };
export const NO_REDRAWS: RedrawHistory = { lastMs: null, allowedMs: null, form: null, isFormProven: false };

/** Returns the unit's entry, or the one that it would start with. With no `unitId`, it is the model's last unit. */
export function unitOf({ units }: DeviceSettings, modelId: string, unitId?: string): Unit {
  const ofModel = units.filter((unit) => unit.modelId === modelId);
  const own = ofModel.find((unit) => (unitId === undefined ? unit.isLast : unit.unitId === unitId));
  if (own) return own;
  const { panel = null, geometry = null, redraw } = ofModel.find((unit) => unit.panel || unit.unitId === null) ?? {};
  const flags = { isConfirmed: false, isLast: false, showsTestCard: false };
  const lastMs = redraw?.lastMs ?? null;
  return { modelId, unitId: unitId ?? null, panel, geometry, ...flags, redraw: { ...NO_REDRAWS, lastMs } };
}

/** A model is made once for each stored geometry, so that a change to another setting redraws no preview. */
const madeModels = new WeakMap<object, DeviceModel>();

function modelOf({ modelId, panel, geometry }: Unit): DeviceModel | undefined {
  const model = panel
    ? possibleModels(panel.report).find(({ colorMode }) => colorMode === panel.colorMode)
    : findModel(modelId);
  if (!model || !geometry) return model;
  if (!madeModels.has(geometry)) madeModels.set(geometry, withGeometry(model, geometry));
  return madeModels.get(geometry);
}

export function modelIn(settings: DeviceSettings, modelId: string | null, unitId?: string): DeviceModel | undefined {
  return modelId === null ? undefined : modelOf(unitOf(settings, modelId, unitId));
}

/** The owner's panels come before the table. Panels with one signature can differ in inks, so a unit's own is first. */
export function modelsOf(settings: DeviceSettings, unitId?: string): DeviceModel[] {
  const panels = settings.units.filter(({ panel }) => panel);
  const ordered = [...panels.filter((unit) => unit.unitId === unitId), ...panels, ...deviceModels];
  return [...new Set(ordered.map(({ modelId }) => modelId))].flatMap((id) => modelIn(settings, id, unitId) ?? []);
}
