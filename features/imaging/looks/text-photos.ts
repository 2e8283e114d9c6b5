// A photo inside a screen: a solid area that no drawn surface reaches into, and that is mostly shading.
import type { InkSet } from '@/features/devices/inks';
import { inBands, type Pace } from '@/utils/pace';
import { OPAQUE, pixelsOf, wordsOf } from '../pixels';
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

export async function drawPhotos(
  cells: Cells,
  grounds: Grounds,
  inks: InkSet,
  out: Int32Array,
  pace?: Pace,
): Promise<void> {
  const { columns, rows, shades } = cells;
  // Nothing is drawn in a photographed page, and all of it is to be read.
  if (grounds.drawnCells < (columns * rows) / 10) return;
  const taken = grounds.drawn.slice();
  const queue = new Int32Array(taken.length);
  for (let seed = taken.indexOf(0); seed >= 0; seed = taken.indexOf(0, seed)) {
    const { size, shaded, ...box } = takeArea(cells, taken, queue, seed);
    const side = Math.min(box.width, box.height);
    const isSolid = size >= box.width * box.height * (side < LEAST_SIDE * 3 ? LEAST_FILLED : 0.4);
    if (side < LEAST_SIDE || !isSolid || shaded < size / 3) continue;
    // With the cells round it, which its edge shares with the ground.
    const rect = { left: box.left * 2 - 2, top: box.top * 2 - 2, width: box.width * 2 + 4, height: box.height * 2 + 4 };
    await pace?.();
    const photo = pixelsOf(rect, cut(shades, columns * 2, rect));
    const developed = wordsOf((await photoLook(photo, measureTone(photo, 'photo'), inks, pace)).data);
    await inBands(rect.height, rect.width, pace, (firstRow, endRow) => {
      const band = { ...rect, top: rect.top + firstRow, height: endRow - firstRow };
      paste(developed.subarray(firstRow * rect.width), band, cells, grounds, out);
    });
  }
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

function cut(shades: Int32Array, stride: number, { left, top, width, height }: Rect): Int32Array {
  const words = new Int32Array(width * height);
  const opaque = OPAQUE;
  for (let y = 0, to = 0; y < height; y++)
    for (let at = (top + y) * stride + left, end = at + width; at < end; at++) words[to++] = shades[at] | opaque;
  return words;
}

/** It leaves the ground alone, as at a round portrait's corners. */
function paste(
  words: Int32Array,
  { left, top, width, height }: Rect,
  { columns, shades }: Cells,
  { drawn }: Grounds,
  out: Int32Array,
): void {
  for (let y = top, from = 0; y < top + height; y++) {
    for (let x = left, at = y * columns * 2 + x; x < left + width; x++, at++, from++) {
      const ground = drawn[(y >> 1) * columns + (x >> 1)];
      if (ground === 0 || !isAlike(shades[at], ground)) out[at] = words[from];
    }
  }
}
