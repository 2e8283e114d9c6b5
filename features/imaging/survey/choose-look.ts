import type { Pace } from '@/utils/pace';
import { rgbOf, wordsOf } from '../pixels';
import type { Look } from '../recipe';
import type { Pixels, Size } from '../types';
import { measureRows, NOTHING, type Measures } from './rows';

/** The limits below are for a picture of about this many pixels. */
const SURVEY_PIXELS = 48_000;
/** A row with fewer turns holds only the sides of cards and icons. */
const BUSY_TURNS = 6;

interface Band extends Measures {
  rows: number;
}

export function surveySize({ width, height }: Size): Size {
  const factor = Math.sqrt(SURVEY_PIXELS / width / height);
  return { width: Math.ceil(width * factor), height: Math.ceil(height * factor) };
}

function sumOf(parts: Measures[]): Measures {
  const sum = { ...NOTHING };
  for (const name of Object.keys(sum) as (keyof Measures)[]) for (const part of parts) sum[name] += part[name];
  return sum;
}

/** Runs of busy rows. */
function bandsIn(rows: Measures[]): Band[] {
  const bands: Band[] = [];
  for (let first = 0, end = 0; first < rows.length; first = end + 1) {
    for (end = first; rows[end]?.turns >= BUSY_TURNS;) end++;
    if (end > first) bands.push({ ...sumOf(rows.slice(first, end)), rows: end - first });
  }
  return bands;
}

/** A low band of many strokes, each narrow for its height, where a row of dots or waves has wide ones. */
function isLine({ rows, turns, spacing }: Band): boolean {
  return rows >= 3 && rows <= 40 && turns / rows >= 10 && spacing / turns <= Math.min(5, 2 + rows * 0.15);
}

/** Bars, modules or very large letters: strong contrast, on straight edges or too fine to tell. */
function isCode({ rows, turns, swing, spacing, change, slant }: Band): boolean {
  const isStraight = slant / change <= 0.18 && swing / turns >= 135;
  const isFine = spacing / turns <= 3.2 && swing / turns >= 110;
  return rows >= 16 && turns / rows >= 9 && (isStraight || isFine);
}

function isStarkCode({ turns, swing, change, slant }: Band): boolean {
  return slant / change <= 0.15 && swing / turns >= 190;
}

/** Drawn and not photographed: it has little shading, or no more than a JPEG leaves beside crisp edges. */
function isDrawn({ shaded, sharp, curved, change }: Measures, area: number): boolean {
  const isRamp = sharp + curved < area / 2000;
  const isEven = shaded + sharp < area * 0.35 && shaded < sharp && change / sharp >= 40;
  return isRamp || isEven || (shaded < Math.max(area * 0.045, sharp * 0.2) && sharp < area * 0.7);
}

/** Large patches of nearly every hue. */
function isColorChart({ data }: Pixels): boolean {
  const words = wordsOf(data);
  const counts = new Array<number>(8).fill(0);
  const step = 23;
  for (let at = 0; at < words.length; at += step) {
    const [r, g, b] = rgbOf(words[at]);
    if (Math.max(r, g, b) - Math.min(r, g, b) > 150) counts[(r >> 7) | ((g >> 7) << 1) | ((b >> 7) << 2)] += step;
  }
  return counts.filter((count) => count > words.length / 100).length >= 5;
}

/**
 * Goes by the whole of an opaque picture. Text needs writing or a code, and next to nothing else that is drawn, so that
 * a photograph with words in it stays a photograph.
 */
export async function chooseLook(pixels: Pixels, pace?: Pace): Promise<Look> {
  const rows = await measureRows(pixels, pace);
  const area = pixels.width * pixels.height;
  const all = sumOf(rows);
  const isFlat = isDrawn(all, area);

  const bands = bandsIn(rows);
  const lines = bands.filter(isLine);
  const codes = bands.filter((band) => !isLine(band) && isCode(band));
  const written = sumOf([...lines, ...codes]);
  // Paper, a gradient or a JPEG's noise is not flat, so it takes more writing to be sure.
  const isWritten = lines.length + codes.length >= (isFlat ? 1 : 4) || codes.some(isStarkCode);
  const isClean = all.curved - written.curved <= area * 0.012 + written.curved * (isFlat ? 0.4 : 0.6);
  if (isWritten && isClean && !isColorChart(pixels)) return 'text';
  return isFlat ? 'as-is' : 'photo';
}
