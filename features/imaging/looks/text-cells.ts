import { inBands, type Pace } from '@/utils/pace';
import { wordsOf } from '../pixels';
import type { Pixels } from '../types';

/** Pixels repeated round the picture, so that no loop has to check for its edge. */
export const BORDER = 2;
/** The most that grain or compression varies a flat colour's lightness by. */
export const NOISE = 10;

/**
 * A picture and its border in cells of 2×2 pixels. A shade is a colour with its lightness, from −128, in the top byte, so
 * that shades sort by lightness.
 */
export interface Cells {
  columns: number;
  rows: number;
  /** One for each pixel. */
  shades: Int32Array;
  /** The extremes of each cell's own pixels. */
  least: Int32Array;
  most: Int32Array;
  /** The extremes of each cell and the eight around it. */
  darkest: Int32Array;
  lightest: Int32Array;
}

/** One value a cell, which is 0 but for the border's. */
export function fenced({ columns, rows }: Cells, border: number): Int32Array {
  const values = new Int32Array(columns * rows).fill(border, 0, columns).fill(border, -columns);
  for (let cell = columns; cell < values.length; cell += columns) values[cell - 1] = values[cell] = border;
  return values;
}

/** Whether two shades differ by no more than noise. JPEG keeps lightness well, and smears red and blue. */
export function isAlike(a: number, b: number): boolean {
  const lighter = (a >> 24) - (b >> 24);
  if (lighter > NOISE || lighter < -NOISE) return false;
  const redder = (a & 255) - (b & 255);
  const bluer = ((a >> 16) & 255) - ((b >> 16) & 255);
  return redder * redder + bluer * bluer <= 48 * 48;
}

export async function measureCells({ width, height, data }: Pixels, pace?: Pace): Promise<Cells> {
  const words = wordsOf(data);
  const [columns, rows] = [width, height].map((side) => Math.ceil(side / 2) + BORDER);
  const [least, most, darkest, lightest] = [0, 1, 2, 3].map(() => new Int32Array(columns * rows));
  const cells = { columns, rows, shades: new Int32Array(columns * rows * 4), least, most, darkest, lightest };
  await inBands(rows, width * 2, pace, (firstRow, endRow) => {
    for (let y = firstRow * 2; y < endRow * 2; y++) {
      const from = Math.max(0, Math.min(height - 1, y - BORDER)) * width;
      shadeRow(words.subarray(from, from + width), cells.shades.subarray(y * columns * 2, (y + 1) * columns * 2));
    }
    for (let row = firstRow; row < endRow; row++) findExtremes(cells, row);
  });
  await inBands(rows - 2, width, pace, (firstRow, endRow) =>
    widen(cells, (firstRow + 1) * columns, (endRow + 1) * columns),
  );
  return cells;
}

/** By Rec. 601's weights, under which red and blue text stand out from black. */
function shadeRow(words: Int32Array, shades: Int32Array): void {
  let [lastWord, shade] = [0, 0];
  for (let x = 0, to = BORDER, width = words.length; x < width; x++, to++) {
    const word = words[x];
    if (word !== lastWord) {
      lastWord = word;
      const lightness = ((word & 255) * 77 + ((word >> 8) & 255) * 150 + ((word >> 16) & 255) * 29) >> 8;
      shade = ((lightness - 128) << 24) | (word & 0xffffff);
    }
    shades[to] = shade;
  }
  shades.fill(shades[BORDER], 0, BORDER).fill(shade, BORDER + words.length);
}

function findExtremes({ columns, shades, least, most }: Cells, row: number): void {
  const width = columns * 2;
  for (let cell = row * columns, end = cell + columns, at = cell * 4; cell < end; cell++, at += 2) {
    let dark = shades[at];
    let light = dark;
    let shade = shades[at + 1];
    if (shade < dark) dark = shade;
    else light = shade;
    shade = shades[at + width];
    if (shade < dark) dark = shade;
    else if (shade > light) light = shade;
    shade = shades[at + width + 1];
    least[cell] = shade < dark ? shade : dark;
    most[cell] = shade > light ? shade : light;
  }
}

function widen({ columns, least, most, darkest, lightest }: Cells, start: number, end: number): void {
  // The extremes of three cells down, one and two columns back.
  let [dark1, dark2, light1, light2] = [0, 0, 0, 0];
  for (let cell = start; cell < end; cell++) {
    let dark = least[cell];
    let light = most[cell];
    let shade = least[cell - columns];
    if (shade < dark) dark = shade;
    shade = least[cell + columns];
    if (shade < dark) dark = shade;
    shade = most[cell - columns];
    if (shade > light) light = shade;
    shade = most[cell + columns];
    if (shade > light) light = shade;
    darkest[cell - 1] = dark2 < dark ? dark2 : dark;
    lightest[cell - 1] = light2 > light ? light2 : light;
    dark2 = dark1 < dark ? dark1 : dark;
    light2 = light1 > light ? light1 : light;
    dark1 = dark;
    light1 = light;
  }
}
