// A photo inside a screen: a solid area that no drawn surface reaches into, and that is mostly shading.
import type { InkSet } from '@/features/devices/inks';
import { inBands, type Pace } from '@/utils/pace';
import { pixelsOf, wordsOf } from '../pixels';
import type { Rect } from '../types';
import { photoLook } from './photo';
import { measureTone } from './photo-tone';
import { isAlike, type Cells } from './text-cells';
import type { Grounds } from './text-surfaces';

/** In cells: a portrait beside a name. */
const LEAST_SIDE = 12;
/** A cell that spans less is a drawn gradient, and one that spans more is print. */
const [LEAST_SHADING, MOST_SHADING] = [2, 48];

/** Of its box. A small disc fills more, and a large letter less. A larger area may be a figure with no background. */
const LEAST_FILLED = 0.7;

interface Area extends Rect {
  size: number;
  shaded: number;
}

interface Photos {
  /** In pixels, with the cells round each, which its edge shares with the ground. */
  rects: Rect[];
  /** 1 for a cell that a photo covers. */
  covered: Uint8Array;
}

export function findPhotos(cells: Cells, { drawn, drawnCells }: Grounds): Photos {
  const [rects, covered] = [[] as Rect[], new Uint8Array(drawn.length)];
  // Nothing is drawn in a photographed page, and all of it is to be read.
  if (drawnCells < drawn.length / 10) return { rects, covered };
  const taken = drawn.slice();
  const queue = new Int32Array(taken.length);
  for (let seed = taken.indexOf(0); seed >= 0; seed = taken.indexOf(0, seed)) {
    const { size, shaded, left, top, width, height } = takeArea(cells, taken, queue, seed);
    const side = Math.min(width, height);
    const isSolid = size >= width * height * (side < LEAST_SIDE * 3 ? LEAST_FILLED : 0.4);
    if (side < LEAST_SIDE || !isSolid || shaded < size / 3) continue;
    rects.push({ left: left * 2 - 2, top: top * 2 - 2, width: width * 2 + 4, height: height * 2 + 4 });
    for (let at = 0; at < size; at++) covered[queue[at]] = 1;
  }
  return { rects, covered };
}

function takeArea({ columns, shades, least, most }: Cells, taken: Int32Array, queue: Int32Array, seed: number): Area {
  const steps = [-1, 1, -columns, columns];
  let [size, shaded, left, right, last] = [1, 0, columns, 0, seed];
  queue[0] = seed;
  taken[seed] = 1;
  for (let done = 0; done < size; done++) {
    const cell = queue[done];
    const column = cell % columns;
    const span = (most[cell] >> 24) - (least[cell] >> 24);
    const corner = cell * 4 - column * 2;
    // A steep drawn gradient changes only one way.
    const variesBothWays = shades[corner] !== shades[corner + 1] && shades[corner] !== shades[corner + columns * 2];
    if (variesBothWays && span >= LEAST_SHADING && span <= MOST_SHADING) shaded += 1;
    if (column < left) left = column;
    if (column > right) right = column;
    if (cell > last) last = cell;
    for (let way = 0; way < 4; way++) {
      const next = cell + steps[way];
      if (taken[next] !== 0) continue;
      taken[next] = 1;
      queue[size++] = next;
    }
  }
  const top = Math.floor(seed / columns);
  return { size, shaded, left, top, width: right - left + 1, height: Math.floor(last / columns) - top + 1 };
}

export async function drawPhoto(
  rect: Rect,
  cells: Cells,
  grounds: Grounds,
  inks: InkSet,
  out: Int32Array,
  pace?: Pace,
): Promise<void> {
  const { left, top, width, height } = rect;
  const words = new Int32Array(width * height);
  for (let y = 0, from = top * cells.columns * 2 + left; y < height; y++, from += cells.columns * 2)
    words.set(cells.shades.subarray(from, from + width), y * width);
  // Shades serve as pixels, since the Photo look ignores their top byte.
  const photo = pixelsOf(rect, words);
  const developed = wordsOf((await photoLook(photo, measureTone(photo, 'photo'), inks, pace)).data);
  await inBands(height, width, pace, (firstRow, endRow) => {
    for (let y = firstRow; y < endRow; y++)
      pasteRow(developed.subarray(y * width, (y + 1) * width), left, top + y, cells, grounds, out);
  });
}

/** It leaves the ground alone, as at a round portrait's corners. */
function pasteRow(
  row: Int32Array,
  left: number,
  y: number,
  { columns, shades }: Cells,
  { drawn }: Grounds,
  out: Int32Array,
): void {
  const start = y * columns * 2 + left;
  const firstCell = (y >> 1) * columns + left / 2;
  for (let x = 0, width = row.length; x < width; x++) {
    const ground = drawn[firstCell + (x >> 1)];
    if (ground !== 0 && isAlike(shades[start + x], ground)) row[x] = out[start + x];
  }
  out.set(row, start);
}
