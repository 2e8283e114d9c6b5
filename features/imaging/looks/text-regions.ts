// A region is a connected area of one colour: a page, a card, a button, or the inside of a thick stroke.
import type { YieldToUi } from '@/utils/yield-to-ui';
import { distance } from '../pixels';

/** The eye can tell apart colours that differ by this much. */
export const VISIBLE = 22;
/** A region takes in colours this close to its first pixel's, which allows for grain and compression. */
const TOLERANCE = 9;
/** A region starts where 3×3 pixels are this even, so none starts in a thin stroke or on a soft edge. */
const EVEN = 3;
const PIXELS_BETWEEN_PAUSES = 8000;

export class Region {
  /** Regions that look alike and meet, as the bands of a gradient do, form a group. Its first member holds the totals. */
  group: Region = this;
  members: Region[] = [this];
  size = 0;
  /** This many of its pixels differ from the one before. Few do in a drawn region, and most do in a photographed one. */
  grain = 0;
  left = Infinity;
  top = Infinity;
  right = 0;
  bottom = 0;
  ink = 0;
  /** A pixel with no more contrast than this takes the region's ink. */
  faintestMark = 0;

  constructor(public color: number) {}

  join(other: Region): void {
    const large = this.group.members.length >= other.group.members.length ? this.group : other.group;
    const small = large === this.group ? other.group : this.group;
    if (small === large) return;
    for (const member of small.members) large.members.push(Object.assign(member, { group: large }));
    large.grain += small.grain;
    large.cover(small.left, small.top, small.right, small.bottom, small.size);
  }

  cover(left: number, top: number, right: number, bottom: number, size: number): void {
    if (left < this.left) this.left = left;
    if (top < this.top) this.top = top;
    if (right > this.right) this.right = right;
    if (bottom > this.bottom) this.bottom = bottom;
    this.size += size;
  }
}

/** A gap is a run along a row or a column, between two regions or two parts of one. It crosses strokes or an edge. */
export interface Gap {
  start: number;
  /** It is 1 along a row, and the picture's width down a column. */
  step: number;
  end: number;
  before: Region;
  after: Region;
  /** This is the contrast between those two. */
  edge: number;
  /** This pixel has the most contrast of those that the gap decides. It is −1 if the gap decides none. */
  peak: number;
}

export interface Page {
  width: number;
  rgba32: Int32Array;
  /** The first stands in where a whole row and column have none. */
  regions: Region[];
  /** It holds each pixel's place in `regions`, or 0. */
  labels: Int32Array;
  gaps: Gap[];
  /** It holds the number of the gap that decides each pixel, counted from 1. */
  gapNumbers: Int32Array;
}

export async function findRegions(rgba32: Int32Array, width: number, yieldToUi?: YieldToUi): Promise<Page> {
  const [labels, gapNumbers] = [new Int32Array(rgba32.length), new Int32Array(rgba32.length)];
  const page: Page = { width, rgba32, regions: [new Region(0)], labels, gaps: [], gapNumbers };
  const ring = [1, width, -1, -width, width + 1, width - 1, 1 - width, -1 - width];
  let work = 0;
  // Every third pixel is enough to find each area that is five across.
  for (let seed = width + 1, end = rgba32.length - width - 1; seed < end; seed += 3) {
    if (labels[seed] !== 0) continue;
    work += 2;
    const spans =
      isEvenAround(rgba32, seed, ring) && page.regions.push(new Region(rgba32[seed])) ? [seed, seed, 0] : null;
    do {
      if (spans) work += fill(page, spans);
      if (work < PIXELS_BETWEEN_PAUSES) continue;
      work = 0;
      await yieldToUi?.();
    } while (spans?.length);
  }
  return page;
}

function isEvenAround(rgba32: Int32Array, at: number, ring: number[]): boolean {
  const color = rgba32[at];
  let isExact = true;
  for (let on = 0; on < 8; on++) {
    if (rgba32[at + ring[on]] === color) continue;
    if (distance(rgba32[at + ring[on]], color) > EVEN) return false;
    isExact = false;
  }
  // Where two soft corners meet it is even too, but only for a pixel or two.
  for (let on = 0; on < 8 && !isExact; on++) if (distance(rgba32[at + ring[on] * 3], color) > TOLERANCE) return false;
  return true;
}

/**
 * Takes the flood fill of the newest region some way further, and says how far. `spans` holds the runs that are still to
 * try: each one's first and last pixel, and the step from the row that led to it.
 */
function fill(page: Page, spans: number[]): number {
  const { rgba32, labels, width, regions } = page;
  const label = regions.length - 1;
  const region = regions[label];
  const { color } = region;
  const count = rgba32.length;
  const tolerance = TOLERANCE;
  const distanceOf = distance;
  let work = 0;
  while (spans.length > 0 && work < PIXELS_BETWEEN_PAUSES) {
    const direction = spans.pop()!;
    const last = spans.pop()!;
    const first = spans.pop()!;
    if (first < 0 || first >= count) continue;
    const rowStart = first - (first % width);
    const rowEnd = rowStart + width;
    for (let at = first; at <= last; at++) {
      const held = labels[at];
      if (held === label) continue;
      if (held !== 0) touch(page, at, region);
      let previous = rgba32[at];
      if (held !== 0 || (previous !== color && distanceOf(previous, color) > tolerance)) continue;

      let start = at;
      let grain = 0;
      for (; start > rowStart && labels[start - 1] === 0; labels[--start] = label) {
        if (rgba32[start - 1] === previous) continue;
        if (distanceOf((previous = rgba32[start - 1]), color) > tolerance) break;
        grain++;
      }
      for (previous = rgba32[at]; at < rowEnd && labels[at] === 0; labels[at++] = label) {
        if (rgba32[at] === previous) continue;
        if (distanceOf((previous = rgba32[at]), color) > tolerance) break;
        grain++;
      }
      if (start > rowStart && labels[start - 1] !== 0) touch(page, start - 1, region);
      if (at < rowEnd && labels[at] !== 0) touch(page, at, region);
      // The row that led here has been filled already, but for where this run reaches past it.
      const step = direction || width;
      spans.push(start + step, at - 1 + step, step);
      if (start < first || !direction) spans.push(start - step, (direction ? first : at) - 1 - step, -step);
      if (at - 1 > last && direction) spans.push(last + 1 - step, at - 1 - step, -step);
      region.group.grain += grain;
      region.group.cover(start - rowStart, rowStart / width, at - rowStart, rowStart / width + 1, at - start);
      work += at - start + 8;
    }
  }
  return work;
}

/** Where two regions meet with nothing between them, the older one's edge serves as their gap. */
function touch({ regions, labels, gaps, gapNumbers }: Page, at: number, after: Region): void {
  const before = regions[labels[at]];
  if (gapNumbers[at] !== 0 || before.group === after.group) return;
  const edge = distance(before.color, after.color);
  if (edge < VISIBLE) before.join(after);
  else gapNumbers[at] = gaps.push({ start: at, step: 1, end: at + 1, before, after, edge, peak: -1 });
}
