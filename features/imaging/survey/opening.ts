import type { DeviceModel } from '@/features/devices/types';
import type { Pace } from '@/utils/pace';
import { FILLING_CROP } from '../crop';
import type { Opening } from '../framing';
import { measureTone } from '../looks/photo-tone';
import { flattenOnto } from '../margin';
import { wordOf, wordsOf } from '../pixels';
import { readCrop } from '../source/read-crop';
import type { Pixels, PixelSource, Size } from '../types';
import { contentsOf } from './contents';
import { groundFor, hasPlainGround, marginFor } from './rim';
import { measureRows } from './rows';

/** Every measure is of a copy with about this many pixels. */
const SURVEY_PIXELS = 48_000;
/** The lines that make a picture mostly writing. A photo may have a few as its caption. */
const [FEW_LINES, MANY_LINES] = [3, 6];
/** A drawn scene that Photo would raise by this gain is too dim to show As is. */
const DIM_GAIN = 1.15;
/** Height over width. No phone's screen is this tall. */
const SCROLLING = 2.6;

/** A scrolling screenshot keeps the width of an ordinary one, or its words would blur together. */
export function surveySize({ width, height }: Size): Size {
  const screens = Math.min(4, Math.max(1, height / width / SCROLLING));
  const factor = Math.sqrt((SURVEY_PIXELS * screens) / width / height);
  return { width: Math.ceil(width * factor), height: Math.ceil(height * factor) };
}

/**
 * How a picture first shows. It is decided once, from all of the picture, so that reframing changes none of it. Any of
 * `models` may have made it, as a saved dither.
 */
export async function chooseOpening(
  source: PixelSource,
  models: readonly DeviceModel[],
  pace?: Pace,
): Promise<Opening> {
  const opening = await openingOf(await readCrop(source, FILLING_CROP, surveySize(source), pace), pace);
  return (await isSavedDither(source, models, pace)) ? asMadeForPanel(opening) : opening;
}

/** For artwork and saved dithers. */
export function asMadeForPanel({ margin }: Opening): Opening {
  return { look: 'as-is', fit: 'centred', margin };
}

/** Reduced, its dots would pass for a photograph's grain. */
async function isSavedDither(source: PixelSource, models: readonly DeviceModel[], pace?: Pace): Promise<boolean> {
  const makers = models.filter(({ widthPx, heightPx }) => widthPx === source.width && heightPx === source.height);
  if (makers.length === 0) return false;
  const inks = new Set(makers.flatMap(({ palette }) => palette.map(wordOf)));
  return wordsOf((await source.read([], pace)).data).every((word) => inks.has(word));
}

/** `small` is all of a picture at its survey size. */
export async function openingOf(small: Pixels, pace?: Pace): Promise<Opening> {
  const ground = groundFor(small);
  await flattenOnto(small, ground ?? 'white', pace);
  const contents = contentsOf(await measureRows(small, pace));
  const { isDrawn, hasPage, isBlank, isTwoToned, lines, hasCaption, codeShare, codeRow } = contents;
  const hasCode = codeShare > 0;
  const isOnGround = isDrawn && !isBlank && hasPlainGround(small);
  const isBareCode = codeShare > 1 / 2 && isTwoToned && !isOnGround;
  if (isBareCode) return { look: 'text', fit: 'bordered', margin: ground ?? 'white' };

  const margin = ground ?? marginFor(small, codeRow);
  const hasWords = hasCaption || lines >= (isDrawn ? 1 : 2);
  const isText =
    lines >= (isDrawn || hasPage ? FEW_LINES : MANY_LINES) ||
    (isDrawn && hasCode && (isOnGround || hasWords || isTwoToned)) ||
    (isDrawn && hasWords && isTwoToned);
  const look = isText ? 'text' : isDrawn ? 'as-is' : 'photo';
  if (hasWords && small.height > small.width * SCROLLING) return { look, fit: 'top', margin };
  if (hasWords || hasCode || isOnGround || ground) return { look, fit: 'whole', margin };
  if (!isDrawn) return { look, fit: 'high', margin };
  const isDim = !isBlank && measureTone(small, 'photo').gain > DIM_GAIN;
  return { look: isDim ? 'photo' : look, fit: 'centred', margin };
}
