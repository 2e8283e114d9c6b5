import { inBands, type Pace } from '@/utils/pace';
import { lumaOf, wordsOf } from '../pixels';
import type { Pixels } from '../types';

/** Samples to each side, so that the box is 14 pixels wide. */
const REACH = 3;

/**
 * The mean level around each 2×2 pixels, row by row. So wide a mean changes too slowly to need every pixel.
 * `levels` gives the level of each luma.
 */
export async function meanSurroundings(pixels: Pixels, levels: number[], pace?: Pace): Promise<Uint8Array> {
  const { width, height } = pixels;
  const words = wordsOf(pixels.data);
  const [columns, rows] = [(width + 1) >> 1, (height + 1) >> 1];
  const means = new Uint8Array(columns * rows);
  const across = new Uint8Array(columns * rows);
  await inBands(rows, columns, pace, (firstRow, endRow) => {
    for (let row = firstRow; row < endRow; row++) {
      sampleRow(words, row * 2 * width, means, row * columns, columns, levels);
      boxBlur(means, across, row * columns, 1, columns);
    }
  });
  await inBands(columns, rows, pace, (firstColumn, endColumn) => {
    for (let column = firstColumn; column < endColumn; column++) boxBlur(across, means, column, columns, rows);
  });
  return means;
}

function sampleRow(
  words: Int32Array,
  from: number,
  out: Uint8Array,
  to: number,
  count: number,
  levels: number[],
): void {
  for (const end = to + count; to < end; to++, from += 2) out[to] = levels[lumaOf(words[from])];
}

/** One line, with its ends repeated. */
function boxBlur(source: Uint8Array, out: Uint8Array, first: number, step: number, count: number): void {
  const last = first + (count - 1) * step;
  const share = 1 / (REACH * 2 + 1);
  const reach = REACH * step;
  let sum = 0.5 / share + source[first] * REACH;
  for (let at = first; at < first + reach; at += step) sum += source[Math.min(at, last)];
  for (let at = first; at <= last; at += step) {
    const ahead = at + reach;
    const behind = at - reach;
    sum += source[ahead < last ? ahead : last];
    out[at] = sum * share;
    sum -= source[behind > first ? behind : first];
  }
}
