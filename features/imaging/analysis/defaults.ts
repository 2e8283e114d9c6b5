import type { DeviceModel } from '@/features/devices/types';
import { sumOf } from '@/utils/sum-of';
import type { YieldToUi } from '@/utils/yield-to-ui';
import { FILLING_CROP } from '../crop';
import type { PictureDefaults } from '../framing';
import { measureTone } from '../looks/photo-tone';
import { flattenOnto } from '../margin';
import { packRgb, asRgba32 } from '../pixels';
import { readCrop } from '../source/read-crop';
import type { Pixels, PixelSource, Size } from '../types';
import { twoTonesOf } from '../tones';
import { findCodes } from './codes';
import { traitsOf } from './traits';
import { backgroundFor, hasPlainBackground, marginFor, marginForCode } from './margins';
import { measureRows } from './rows';
import { findContentAreas } from './screenshot';

/** Every measure is of a copy with about this many pixels. */
const ANALYSIS_PIXELS = 48_000;
/** This many lines make a picture mostly writing. A photo may have a few as its caption. */
const [FEW_LINES, MANY_LINES] = [3, 6];
/** A soft code is shaded as a photo is, but more regular than any photo of bars or railings. */
const SURELY_ALIGNED = 0.76;
/** A drawn scene that Photo would raise by this gain is too dim for the Drawing look. */
const DIM_GAIN = 1.15;
/** These are heights over widths: the range of phones' screens, the tallest photo, and more than any screen has. */
const [SHORTEST_SCREEN, TALLEST_SCREEN, TALLEST_PHOTO, SCROLLING] = [1.65, 2.35, 1.9, 2.6];

/** A scrolling screenshot keeps the width of an ordinary one, or its words would blur together. */
export function analysisSize({ width, height }: Size): Size {
  const screens = Math.min(4, Math.max(1, height / width / SCROLLING));
  const factor = Math.sqrt((ANALYSIS_PIXELS * screens) / width / height);
  return { width: Math.ceil(width * factor), height: Math.ceil(height * factor) };
}

/**
 * Decides how a picture first shows. It looks at all of the picture, so that reframing changes none of it. Any of
 * `models` may have made it, as a saved dither.
 */
export async function choosePictureDefaults(
  source: PixelSource,
  models: readonly DeviceModel[],
  yieldToUi?: YieldToUi,
): Promise<PictureDefaults> {
  const small = await readCrop(source, FILLING_CROP, analysisSize(source), yieldToUi);
  return defaultsFor(small, await isSavedDither(source, models, yieldToUi), yieldToUi);
}

/** The analysis would take a reduced dither's dots for a photograph's grain. */
async function isSavedDither(
  source: PixelSource,
  models: readonly DeviceModel[],
  yieldToUi?: YieldToUi,
): Promise<boolean> {
  const makers = models.filter(({ widthPx, heightPx }) => widthPx === source.width && heightPx === source.height);
  if (makers.length === 0) return false;
  const inks = new Set(makers.flatMap(({ palette }) => palette.map(packRgb)));
  return asRgba32((await source.read([], yieldToUi)).data).every((pixel) => inks.has(pixel));
}

/** `small` is the whole picture at its `analysisSize`. */
export async function defaultsFor(small: Pixels, isDither: boolean, yieldToUi?: YieldToUi): Promise<PictureDefaults> {
  const behind = backgroundFor(small);
  await flattenOnto(small, behind ?? 'white', yieldToUi);
  const measures = await measureRows(small, yieldToUi);
  const { isDrawn, hasPage, isBlank, isTwoToned, hasBothTones, lines, hasCaption } = traitsOf(measures);
  const codes = findCodes(small, measures.rows);
  await yieldToUi?.();

  const tallness = small.height / small.width;
  const hasCode = codes.length > 0;
  const hasWords = hasCaption || lines >= (isDrawn ? 1 : 2);
  const isOnPlainBackground = isDrawn && !isBlank && hasPlainBackground(small);
  const sureCodes = codes.filter(({ aligned }) => isDrawn || hasBothTones || aligned >= SURELY_ALIGNED);
  const isMostlyCode =
    sumOf(sureCodes, (code) => code.height) > 1 / 2 && twoTonesOf(asRgba32(small.data)).otherShare < 0.1;
  const lacksBorder = codes.some(({ width }) => width > 0.93) || !hasPlainBackground(small);
  const isWriting =
    lines >= (isDrawn || hasPage || tallness > TALLEST_PHOTO ? FEW_LINES : MANY_LINES) ||
    (isDrawn && hasCode && (hasWords || hasPage || isTwoToned)) ||
    (isDrawn && hasWords && (isTwoToned || (hasPage && lines > 1)));
  const ownLook = isWriting ? 'text' : isDrawn ? 'as-is' : 'photo';
  const isScreenshot = isWriting && tallness >= SHORTEST_SCREEN && tallness <= TALLEST_SCREEN;

  // The first rule that holds decides. Only the last three cut anything but bare margins.
  const rules: [holds: boolean, look: PictureDefaults['look'], fit: PictureDefaults['fit']][] = [
    [isMostlyCode && lacksBorder, 'text', 'bordered'],
    [isMostlyCode, 'text', 'whole'],
    [isDither, 'as-is', 'whole'],
    [hasWords && tallness > SCROLLING, ownLook, 'top'],
    [isWriting || hasWords || hasCode, ownLook, 'whole'],
    [behind !== undefined || isOnPlainBackground || (isDrawn && isTwoToned && !isBlank), ownLook, 'whole'],
    [isDrawn && !isBlank && measureTone(small, 'photo').gain > DIM_GAIN, 'photo', 'centred'],
    [isDrawn, 'as-is', 'centred'],
    [true, 'photo', 'high'],
  ];
  const [, look, fit] = rules.find(([holds]) => holds)!;
  const margin = behind ?? (isMostlyCode ? marginForCode(small) : marginFor(small, codes[0]?.row));
  return {
    look,
    fit,
    margin,
    contentAreas: isScreenshot && fit === 'whole' && !isDither ? findContentAreas(small, hasCode) : [],
  };
}
