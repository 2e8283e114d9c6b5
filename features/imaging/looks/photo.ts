import type { InkSet } from '@/features/devices/inks';
import { forEachBand, type YieldToUi } from '@/utils/yield-to-ui';
import { buildInkTables, type InkTables } from '../ink-tables';
import { OPAQUE, pixelsOf, asRgba32 } from '../pixels';
import type { Pixels } from '../types';
import { colorTableFor, type ColorTable } from './photo-colors';
import type { Tone } from './photo-tone';

/** This much of a pixel's difference from its surroundings is added. */
const CONTRAST = 0.8;
/** A pixel may go this many levels past all its neighbours. Any further draws a halo or an outline. */
const SLACK = 8;

/** Raises local contrast and tone, then keeps to colours that the inks can mix. docs/pictures.md gives the reasons. */
export async function photoLook(source: Pixels, tone: Tone, inks: InkSet, yieldToUi?: YieldToUi): Promise<Pixels> {
  const { width, height } = source;
  const rgba32 = asRgba32(source.data);
  const out = new Int32Array(rgba32.length);
  const inTableSteps = (values: number[]): number[] => values.map((value) => (value * 31) / 255);
  const steps = { ...tone, levels: inTableSteps(tone.levels), chromas: inTableSteps(tone.chromas) };
  const [colors, snaps] = [colorTableFor(inks), buildInkTables(inks)];
  await forEachBand(height, width, yieldToUi, (firstRow, endRow) => {
    for (let y = firstRow; y < endRow; y++) {
      const rows = [-2, -1, 0, 1, 2].map((down) =>
        rgba32.subarray(Math.max(0, Math.min(height - 1, y + down)) * width),
      );
      developRow(rows, out.subarray(y * width, (y + 1) * width), y & 1 ? 0.25 : 0.75, steps, colors, snaps);
    }
  });
  return pixelsOf(source, out);
}

/**
 * Green stands for lightness. A pixel's surroundings are the four that lie two steps off diagonally, which spread as
 * widely as a 7×7 mean and take two reads.
 */
function developRow(
  [farAbove, above, row, below, farBelow]: Int32Array[],
  out: Int32Array,
  rounding: number,
  { gain, levels, chromas }: Tone,
  { known, learn }: ColorTable,
  { snapR, snapG, snapB }: InkTables,
): void {
  const last = out.length - 1;
  const contrast = CONTRAST;
  const slack = SLACK / gain;
  // These hold the mean green of the two far rows, halved, from two columns back to one ahead.
  let back2 = ((farAbove[0] & 0xff00) + (farBelow[0] & 0xff00)) / 1024;
  let back1 = back2;
  let here = back2;
  let ahead1 = back2;
  let next = row[0];
  let g = (next >> 8) & 255;
  let right = g;
  for (let x = 0; x <= last; x++) {
    const far = x + 2 < last ? x + 2 : last;
    const ahead2 = ((farAbove[far] & 0xff00) + (farBelow[far] & 0xff00)) / 1024;
    const pixel = next;
    const left = g;
    next = row[x < last ? x + 1 : x];
    g = right;
    right = (next >> 8) & 255;
    const r = pixel & 255;
    const b = (pixel >> 16) & 255;
    let boost = (g - back2 - ahead2) * contrast;
    back2 = back1;
    back1 = here;
    here = ahead1;
    ahead1 = ahead2;
    // The table's steps would show as bands in a sky, so pixels round up and down in turn.
    rounding = 1 - rounding;

    const sign = boost < 0 ? -1 : 1;
    let most = 0;
    let step = 0;
    if (boost * sign > slack) {
      step = (left - g) * sign;
      if (step > most) most = step;
      step = (right - g) * sign;
      if (step > most) most = step;
      step = (((above[x] >> 8) & 255) - g) * sign;
      if (step > most) most = step;
      step = (((below[x] >> 8) & 255) - g) * sign;
      if (step > most) most = step;
      if (boost * sign > most + slack) boost = (most + slack) * sign;
    }

    const peak = r > g ? (r > b ? r : b) : g > b ? g : b;
    let raised = (peak + boost) | 0;
    if (raised < 0) raised = 0;
    else if (raised > 255) raised = 255;
    const chroma = chromas[raised];
    const base = levels[raised] - peak * chroma + rounding;
    const red = base + r * chroma;
    const green = base + g * chroma;
    const blue = base + b * chroma;
    const color = (red > 0 ? red : 0) | (green > 0 ? green << 5 : 0) | (blue > 0 ? blue << 10 : 0);
    const snap = snapG[g];
    out[x] = snap > 0 && snap & snapR[r] & snapB[b] ? pixel | OPAQUE : known[color] || learn(color);
  }
}
