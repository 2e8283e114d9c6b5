// What older formats meant is fixed here, so that no change to today's models can alter it.
import type { Migration } from '@/services/document';
import * as v from 'valibot';

type OldModel = [widthPx: number, heightPx: number, isByColumns: boolean, isMirrored: boolean];

export const formatOneModels: Partial<Record<string, OldModel>> = {
  'sign-4.2-color4': [400, 300, false, true],
  'sign-2.9-color4': [296, 128, true, false],
  'sign-4.2-bw': [400, 300, false, false],
  'sign-2.9-bw': [296, 128, true, false],
  'badge-3.7-color4': [240, 416, false, true],
  'case-3.7-color4': [240, 416, false, false],
  'case-4.0-color4': [528, 768, true, true],
  'tile-1.54-color6': [240, 240, false, false],
  'demo-color6': [400, 600, false, false],
  'demo-gray4': [240, 416, false, false],
};

const flips = v.object({ flipX: v.boolean(), flipY: v.boolean() });
const formatOne = v.looseObject({ corrections: v.record(v.string(), flips) });

/** A correction of format 1 was two flips of its model's layout. */
function fromFormatOne(data: unknown): unknown {
  const settings = v.parse(formatOne, data);
  const corrections = Object.entries(settings.corrections).flatMap(([modelId, { flipX, flipY }]) => {
    const model = formatOneModels[modelId];
    if (!model) return [];
    const [widthPx, heightPx, transpose, isMirrored] = model;
    return [[modelId, { isTall: heightPx > widthPx, transpose, flipX: isMirrored !== flipX, flipY }]];
  });
  return { ...settings, corrections: Object.fromEntries(corrections), panels: [], redrawMs: {} };
}

/** Format 2 knew no units. Its `askedModelIds` are dropped: they say that a question was shown, not answered. */
function fromFormatTwo(data: unknown): unknown {
  return { ...v.parse(v.looseObject({}), data), lastUnitIds: {}, units: [] };
}

const report = v.looseObject({ maker: v.number(), colorCode: v.number(), x: v.number(), y: v.number() });
const oldPanel = v.object({ report, colorMode: v.picklist(['bw_gray', 'color4', 'color6']), geometry: v.unknown() });
const formatThree = v.looseObject({
  lastUnitIds: v.record(v.string(), v.string()),
  units: v.array(v.looseObject({ modelId: v.string(), unitId: v.string() })),
  corrections: v.record(v.string(), v.unknown()),
  panels: v.array(oldPanel),
  redrawMs: v.record(v.string(), v.number()),
});

function panelId({ report: { maker, colorCode, x, y, hasMarker }, colorMode }: v.InferOutput<typeof oldPanel>): string {
  const side = colorCode === 0x60 ? x : x / { bw_gray: 1, color4: 2, color6: 4 }[colorMode];
  return `panel-${side}x${y}-${colorMode}-${maker.toString(16)}${colorCode.toString(16)}${hasMarker ? '-marked' : ''}`;
}

/** Format 3 kept five maps and lists. A false end may have shortened its times, so they serve only the countdown. */
function fromFormatThree(data: unknown): unknown {
  const { lastUnitIds, units, corrections, panels, redrawMs, ...settings } = v.parse(formatThree, data);
  function entry(modelId: string, unitId: string | null): object {
    const panel = panels.find((each) => panelId(each) === modelId) ?? null;
    const geometry = panel?.geometry ?? corrections[modelId] ?? null;
    const redraw = { lastMs: redrawMs[modelId] ?? null, allowedMs: null, form: null, isFormProven: false };
    const isLast = lastUnitIds[modelId] === unitId;
    return { modelId, unitId, panel, geometry, isConfirmed: false, isLast, showsTestCard: false, redraw };
  }
  const unanswered = Object.entries(lastUnitIds).filter(
    ([modelId, unitId]) => !units.some((unit) => unit.modelId === modelId && unit.unitId === unitId),
  );
  const modelIds = new Set([...panels.map(panelId), ...Object.keys({ ...corrections, ...redrawMs })]);
  const entries = [
    ...units.map((unit) => ({ ...entry(unit.modelId, unit.unitId), ...unit })),
    ...unanswered.map(([modelId, unitId]) => entry(modelId, unitId)),
    ...[...modelIds].map((modelId) => entry(modelId, null)),
  ];
  return { ...settings, units: entries };
}

export const settingsMigrations: readonly Migration[] = [fromFormatOne, fromFormatTwo, fromFormatThree];
