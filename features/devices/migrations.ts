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

export const settingsMigrations: readonly Migration[] = [fromFormatOne, fromFormatTwo];
