// Whatever lies outside the regions is a stroke or an edge. The shorter of a pixel's two gaps crosses it most squarely.
import { forEachBand, type YieldToUi } from '@/utils/yield-to-ui';
import { distance } from '../pixels';
import { PHOTO } from './text-photos';
import { VISIBLE, type Page } from './text-regions';

/** A gap is about as much work as this many pixels, for sharing work out between pauses. */
export const GAP_WORK = 20;
/** In a soft picture, no stroke's first pixel has this share of the strongest contrast. */
const SOFT_STEP = 0.4;

export interface Contrasts {
  /** It holds how far each pixel's colour is from the nearer of its gap's two regions. */
  contrasts: Int16Array;
  /** It holds 1 for each pixel whose nearer region is the one after its gap. */
  isAfter: Uint8Array;
  /** The picture is blurred or enlarged, so that no stroke rises steeply from its background. */
  isSoft: boolean;
}

export async function findGaps(page: Page, yieldToUi?: YieldToUi): Promise<Contrasts> {
  const { width, rgba32, gaps } = page;
  const firstInRows = gaps.length;
  await forEachBand(rgba32.length / width, width, yieldToUi, (firstRow, endRow) =>
    findInRows(page, firstRow * width, endRow * width),
  );
  await forEachBand(gaps.length - firstInRows, GAP_WORK * 4, yieldToUi, (first, end) =>
    findInColumns(page, firstInRows + first, firstInRows + end),
  );
  const found = { contrasts: new Int16Array(rgba32.length), isAfter: new Uint8Array(rgba32.length), isSoft: false };
  await forEachBand(gaps.length, GAP_WORK, yieldToUi, (first, end) => measure(page, found, first, end));

  // About a thousand gaps are enough to tell.
  let [steepest, strongest] = [0, 0];
  for (let index = 0; index < gaps.length; index += 1 + (gaps.length >> 10)) {
    const { start, peak, edge } = gaps[index];
    steepest = Math.max(steepest, found.contrasts[start]);
    strongest = Math.max(strongest, found.contrasts[peak] ?? 0, edge);
  }
  return { ...found, isSoft: steepest < strongest * SOFT_STEP };
}

/** Gives the new gap's number. An end at the picture's edge, or at a photo, takes the other end's region. */
function addGap({ regions, gaps }: Page, start: number, step: number, end: number, one: number, other: number): number {
  const before = regions[one > 0 ? one : other > 0 ? other : 0];
  const after = other > 0 ? regions[other] : before;
  const edge = before === after ? 0 : distance(before.color, after.color);
  if (edge < VISIBLE && before.group !== after.group) before.join(after);
  return gaps.push({ start, step, end, before, after, edge, peak: -1 });
}

function findInRows(page: Page, from: number, to: number): void {
  const { width, labels, gapNumbers } = page;
  for (let start = labels.indexOf(0, from), at = 0; start >= 0 && start < to; start = labels.indexOf(0, at)) {
    const rowEnd = start - (start % width) + width;
    const number = page.gaps.length + 1;
    for (at = start; at < rowEnd && labels[at] === 0; at++) gapNumbers[at] = number;
    addGap(page, start, 1, at, start % width > 0 ? labels[start - 1] : 0, at < rowEnd ? labels[at] : 0);
  }
}

/** Every gap down a column starts in some gap along a row. */
function findInColumns(page: Page, index: number, until: number): void {
  const { width, labels, gaps, gapNumbers } = page;
  for (; index < until; index++) {
    for (let { start, end: rowGapEnd } = gaps[index]; start < rowGapEnd; start++) {
      if (start >= width && labels[start - width] === 0) continue;
      let end = start + width;
      while (labels[end] === 0) end += width;
      const length = (end - start) / width;
      let number = 0;
      for (let at = start; at < end; at += width) {
        const inRow = gaps[gapNumbers[at] - 1];
        if (length < inRow.end - inRow.start)
          gapNumbers[at] = number ||= addGap(page, start, width, end, labels[start - width], labels[end]);
      }
    }
  }
}

function measure({ rgba32, labels, gaps, gapNumbers }: Page, found: Contrasts, index: number, until: number): void {
  const { contrasts, isAfter } = found;
  const distanceOf = distance;
  while (index < until) {
    const gap = gaps[index++];
    const { step, end, edge } = gap;
    const [before, after] = [gap.before.color, gap.after.color];
    if (labels[gap.start] === PHOTO) continue;
    for (let at = gap.start, most = -1; at < end; at += step) {
      if (gapNumbers[at] !== index) continue;
      let contrast = distanceOf(rgba32[at], before);
      const fromAfter = contrast * 2 <= edge || edge === 0 ? contrast : distanceOf(rgba32[at], after);
      if (fromAfter < contrast) {
        contrast = fromAfter;
        isAfter[at] = 1;
      }
      contrasts[at] = contrast;
      if (contrast <= most) continue;
      most = contrast;
      gap.peak = at;
    }
  }
}
