import { forEachBand, type YieldToUi } from '@/utils/yield-to-ui';
import { asRgba32 } from '../pixels';
import type { Pixels } from '../types';

/** A step in level this large is an edge and not shading, and one as large as the second stands out as print does. */
const [EDGE, STARK] = [24, 100];

/** Strokes are edges along a row that rise and fall in turn. */
export interface Strokes {
  /** This many follow closely on another, as a card's sides do not. `length` is the distance that they cover. */
  close: number;
  length: number;
}

/** A flip is where a row crosses the level midway between its darkest and its lightest. */
export interface Flips {
  count: number;
  /** The row above has this many in the same place. */
  aligned: number;
  first: number;
  last: number;
  /** This many pixels between the first and the last are dark. */
  dark: number;
}

export interface Row {
  faint: Strokes;
  stark: Strokes;
  /** These pixels differ a little both across and down, as shading and grain do and a drawn gradient does not. */
  shaded: number;
  /** These pixels lie at an edge. */
  sharp: number;
  flips: Flips;
}

export interface Measures {
  width: number;
  rows: Row[];
  /** For each of 16 tones, it counts the pixels that equal their neighbours. */
  flats: number[];
}

export async function measureRows({ width, height, data }: Pixels, yieldToUi?: YieldToUi): Promise<Measures> {
  const rgba32 = asRgba32(data);
  const rows: Row[] = [];
  const flats = new Array<number>(16).fill(0);
  let above = levelsOf(rgba32.subarray(0, width));
  await forEachBand(height, width * 2, yieldToUi, (firstRow, endRow) => {
    for (let y = firstRow; y < endRow; y++) {
      const row = levelsOf(rgba32.subarray(y * width, (y + 1) * width));
      rows.push({
        faint: strokesIn(row, EDGE),
        stark: strokesIn(row, STARK),
        flips: flipsIn(row, above),
        ...textureOf(row, above, flats),
      });
      above = row;
    }
  });
  return { width, rows, flats };
}

function levelsOf(rgba32: Int32Array): Uint8Array {
  const levels = new Uint8Array(rgba32.length);
  for (let x = 0, width = rgba32.length; x < width; x++) {
    const pixel = rgba32[x];
    levels[x] = ((pixel & 255) * 77 + ((pixel >> 8) & 255) * 150 + ((pixel >> 16) & 255) * 29) >> 8;
  }
  return levels;
}

function strokesIn(row: Uint8Array, least: number): Strokes {
  const gap = row.length / 16;
  let [close, length, lastRise, lastAt, left, further] = [0, 0, 0, -gap, row[0], row[0]];
  for (let x = 1, width = row.length; x < width; x++) {
    const level = row[x];
    // Reducing a picture spreads an edge over two pixels.
    let rise = level - left;
    if (rise < least && rise > -least) rise = level - further;
    if ((rise >= least || rise <= -least) && rise * lastRise <= 0) {
      if (x - lastAt <= gap) {
        close += 1;
        length += x - lastAt;
      }
      lastRise = rise;
      lastAt = x;
    }
    further = left;
    left = level;
  }
  return { close, length };
}

function textureOf(row: Uint8Array, above: Uint8Array, flats: number[]): Pick<Row, 'shaded' | 'sharp'> {
  let [shaded, sharp] = [0, 0];
  for (let x = 1, width = row.length; x < width; x++) {
    const level = row[x];
    let across = level - row[x - 1];
    let down = level - above[x];
    if (across < 0) across = -across;
    if (down < 0) down = -down;
    const most = across > down ? across : down;
    if (most === 0) flats[level >> 4] += 1;
    else if (most >= EDGE) sharp += 1;
    else if (across > 0 && down > 0) shaded += 1;
  }
  return { shaded, sharp };
}

function flipsIn(row: Uint8Array, above: Uint8Array): Flips {
  const [darkest, lightest] = [Math.min(...row), Math.max(...row)];
  const middle = (darkest + lightest) / 2;
  const flips = { count: 0, aligned: 0, first: 0, last: 0, dark: 0 };
  for (let x = 1, width = lightest - darkest < EDGE ? 0 : row.length, wasDark = row[0] < middle; x < width; x++) {
    if (row[x] < middle === wasDark) continue;
    if (above[x - 1] < middle === wasDark && above[x] < middle !== wasDark) flips.aligned++;
    if (flips.count++ === 0) flips.first = x;
    else if (wasDark) flips.dark += x - flips.last;
    flips.last = x;
    wasDark = !wasDark;
  }
  return flips;
}

/** Returns runs of rows whose counts are all `least` or more, each as its first row and the one after its last. */
export function bandsIn(counts: number[], least: number, leastHeight: number): [number, number][] {
  const bands: [number, number][] = [];
  for (let first = 0, end = 0; first < counts.length; first = end + 1) {
    for (end = first; counts[end] >= least;) end++;
    if (end - first >= leastHeight) bands.push([first, end]);
  }
  return bands;
}
