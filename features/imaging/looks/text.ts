import type { InkSet } from '@/features/devices/inks';
import { inBands, type Pace } from '@/utils/pace';
import { isWithin, pixelsOf } from '../pixels';
import type { Pixels } from '../types';
import { drawBars } from './text-bars';
import { BORDER, measureCells, NOISE, type Cells } from './text-cells';
import { BLACK, textInksOf, WHITE, type TextInks } from './text-inks';
import { drawPhoto, findPhotos } from './text-photos';
import { drawRules } from './text-rules';
import { findGrounds, type Grounds } from './text-surfaces';

/** What differs from its ground by no more than this in any channel is noise or a shadow. */
const FAINTEST = 35;
/** White on a pale page is a highlight more often than a word, and likewise black on a dark one, unless it differs this much. */
const INVERTED = 72;
/**
 * How far from its ground to the strongest stroke nearby a pixel must be. A stroke thinner than a dot never reaches full
 * strength, and would break at a half.
 */
const SHARES = { thin: 0.4, full: 0.5 };
const FULL_STRENGTH = 200;
/** Reducing a picture blurs shut the gaps in and between small letters. */
const SHARPNESS = 0.3;

/** Every pixel takes an ink outright, so that the dither leaves no speck. docs/pictures.md gives the rule. */
export async function textLook(source: Pixels, inkSet: InkSet, pace?: Pace): Promise<Pixels> {
  const { width, height } = source;
  const inks = textInksOf(inkSet);
  const cells = await measureCells(source, pace);
  const grounds = await findGrounds(cells, inks, pace);
  const { rects, covered } = findPhotos(cells, grounds);
  const bordered = new Int32Array(cells.shades.length);
  await inBands(cells.rows - 2, width * 4, pace, (firstRow, endRow) => {
    for (let row = firstRow; row < endRow; row++) drawCells(cells, grounds, covered, inks, row + 1, bordered);
  });
  drawRules(cells, bordered);
  await pace?.();
  for (const rect of rects) await drawPhoto(rect, cells, grounds, inkSet, bordered, pace);

  const out = new Int32Array(width * height);
  for (let y = 0; y < height; y++) {
    const from = (y + BORDER) * cells.columns * 2 + BORDER;
    out.set(bordered.subarray(from, from + width), y * width);
  }
  return pixelsOf(source, out);
}

/** A cell has up to four inks: its darker and lighter grounds', and those of strokes darker or lighter than both. */
function drawCells(
  cells: Cells,
  grounds: Grounds,
  covered: Uint8Array,
  inks: TextInks,
  row: number,
  out: Int32Array,
): void {
  const { columns, shades, darkest, lightest } = cells;
  const { lower, upper, lowShades, highShades, surfaces } = grounds;
  const { dark: darkInkOf, light: lightInkOf, isLight } = inks;
  const width = columns * 2;
  const noise = NOISE;
  for (let cell = row * columns + 1, end = cell + columns - 2, corner = cell * 4 - 2; cell < end; cell++, corner += 2) {
    if (covered[cell]) continue;
    const dark = darkest[cell];
    const light = lightest[cell];
    const span = (light >> 24) - (dark >> 24);
    const lowSurface = surfaces[lower[cell]];
    let lowInk = lowSurface.ink;
    if (span <= noise && lowInk !== 0) {
      out[corner] = out[corner + 1] = out[corner + width] = out[corner + width + 1] = lowInk;
      continue;
    }
    if (span > FULL_STRENGTH / 2 && drawBars(cells, cell, corner, inks, out)) continue;

    const highSurface = surfaces[upper[cell]];
    let highInk = highSurface.ink;
    let low = lowShades[cell];
    let high = highShades[cell];
    if (lowInk === 0) {
      // No surface reaches here, as in the thick of a code.
      low = high = light;
      lowInk = highInk = span <= FAINTEST && dark + light < 0 ? BLACK : lightInkOf(light);
    }
    let darkInk = lowInk;
    let lightInk = highInk;
    if (lowInk === BLACK) darkInk = (low >> 24) - (dark >> 24) >= INVERTED ? WHITE : BLACK;
    else if (!isWithin(dark, low, FAINTEST))
      darkInk = isLight(lowInk) ? darkInkOf(dark) : (low >> 24) - (dark >> 24) > FAINTEST ? BLACK : lowInk;
    if (isLight(highInk)) lightInk = (light >> 24) - (high >> 24) >= INVERTED ? BLACK : highInk;
    else if (!isWithin(light, high, FAINTEST)) lightInk = lightInkOf(light);
    if (darkInk === lowInk && lowInk === highInk && highInk === lightInk) {
      out[corner] = out[corner + 1] = out[corner + width] = out[corner + width + 1] = lowInk;
      continue;
    }

    const share = span > FULL_STRENGTH ? SHARES.full : SHARES.thin;
    const below = low + (dark - low) * share;
    const middle = low + (high - low) * (lowSurface.size > highSurface.size ? share : 1 - share);
    const above = high + (light - high) * share;
    for (let pixel = 0; pixel < 4; pixel++) {
      const at = corner + (pixel >> 1) * width + (pixel & 1);
      const own = shades[at];
      const shade =
        own + (own * 4 - shades[at - 1] - shades[at + 1] - shades[at - width] - shades[at + width]) * SHARPNESS;
      if (own < low) out[at] = shade < below ? darkInk : lowInk;
      else if (own > high) out[at] = shade > above ? lightInk : highInk;
      else out[at] = own > middle ? highInk : lowInk;
    }
  }
}
