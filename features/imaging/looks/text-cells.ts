import { inBands, type Pace } from '@/utils/pace';
import { wordsOf } from '../pixels';
import type { Pixels } from '../types';

/** The side of a cell, in pixels. A cell's neighbourhood is it and the eight around it. */
export const CELL = 3;
const PLAIN_SPAN = 14;

/**
 * A shade is a colour with its lightness in the top byte, so that shades sort by lightness. It takes Rec. 601's
 * weights, under which red and blue text stand out from black.
 */
export function lightnessOf(shade: number): number {
  return (shade >> 24) + 128;
}

export interface Cells {
  width: number;
  columns: number;
  rows: number;
  /** Each row ends in a spare cell, so that no cell has a neighbour across the picture. */
  stride: number;
  /** One for each pixel. */
  shades: Int32Array;
  /** The extremes of each cell's neighbourhood. */
  darkest: Int32Array;
  lightest: Int32Array;
  /** The shade of a cell whose own pixels are all alike, and otherwise 0, which is no shade. */
  plain: Int32Array;
}

export async function measureCells({ width, height, data }: Pixels, pace?: Pace): Promise<Cells> {
  const words = wordsOf(data);
  const [columns, rows] = [width, height].map((side) => Math.ceil(side / CELL));
  const stride = columns + 1;
  const shades = new Int32Array(words.length);
  const [darkest, lightest, plain] = [0, 1, 2].map(() => new Int32Array(stride * rows));
  const cells = { width, columns, rows, stride, shades, darkest, lightest, plain };
  await inBands(rows, width * CELL, pace, (firstRow, endRow) => {
    shade(words, shades, firstRow * CELL * width, Math.min(height, endRow * CELL) * width);
    for (let row = firstRow; row < endRow; row++) {
      findExtremes(cells, row);
      widen(cells, row * stride, 1, columns);
    }
  });
  await inBands(columns, rows, pace, (firstColumn, endColumn) => {
    for (let column = firstColumn; column < endColumn; column++) widen(cells, column, stride, rows);
  });
  return cells;
}

function shade(words: Int32Array, shades: Int32Array, start: number, end: number): void {
  let last = 0;
  let lastShade = 0;
  for (let at = start; at < end; at++) {
    const word = words[at];
    if (word !== last) {
      last = word;
      const lightness = ((word & 255) * 77 + ((word >> 8) & 255) * 150 + ((word >> 16) & 255) * 29) >> 8;
      lastShade = ((lightness - 128) << 24) | (word & 0xffffff);
    }
    shades[at] = lastShade;
  }
}

function findExtremes({ width, columns, stride, shades, darkest, lightest, plain }: Cells, row: number): void {
  const top = row * CELL * width;
  const bottom = Math.min(shades.length, top + CELL * width);
  for (let column = 0, left = 0; column < columns; column++, left += CELL) {
    const count = left + CELL > width ? width - left : CELL;
    let least = shades[top + left];
    let most = least;
    for (let line = top + left; line < bottom; line += width) {
      for (let at = line, end = line + count; at < end; at++) {
        const value = shades[at];
        if (value < least) least = value;
        else if (value > most) most = value;
      }
    }
    darkest[row * stride + column] = least;
    lightest[row * stride + column] = most;
    if ((most >> 24) - (least >> 24) <= PLAIN_SPAN) plain[row * stride + column] = most;
  }
}

/** Gives each cell of a line the extremes of itself and the cells on either side. */
function widen({ darkest, lightest }: Cells, first: number, step: number, count: number): void {
  const last = first + (count - 1) * step;
  let darkBehind = darkest[first];
  let lightBehind = lightest[first];
  for (let at = first; at <= last; at += step) {
    const ahead = at < last ? at + step : at;
    const dark = darkest[at];
    const light = lightest[at];
    const darkBeside = darkBehind < darkest[ahead] ? darkBehind : darkest[ahead];
    const lightBeside = lightBehind > lightest[ahead] ? lightBehind : lightest[ahead];
    if (darkBeside < dark) darkest[at] = darkBeside;
    if (lightBeside > light) lightest[at] = lightBeside;
    darkBehind = dark;
    lightBehind = light;
  }
}
