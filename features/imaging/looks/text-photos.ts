// A photo on a screen is left to the dither, but for its starkest details, which may be words.
import { forEachBand, type YieldToUi } from '@/utils/yield-to-ui';
import { twoTonesOf } from '../tones';
import { BLACK, WHITE } from './text-inks';
import type { Page } from './text-regions';

/** A pixel that has been drawn as part of a photo gets this label. */
export const PHOTO = -1;
/** A photo is at least this wide and high. A stroke that is as thick has a region of its own. */
const LEAST_SIDE = 20;
/** A grainy region that covers this share of the picture is a page all the same. */
const PAGE_SHARE = 0.03;
const MOST_GRAIN = 0.4;
/** A step in lightness this large may be the edge of a word. */
const STARK = 80;
const SAMPLES = 128;
/** A photo has at least this share of colours that are no mix of two tones. Soft lettering and codes have none. */
const LEAST_OTHER_COLORS = 0.05;

/** A run is part of a row or a column: its first pixel, and the one after its last. */
type Run = [start: number, end: number];

export async function drawPhotos(page: Page, out: Int32Array, yieldToUi?: YieldToUi): Promise<void> {
  const { width, rgba32, regions, labels } = page;
  const height = rgba32.length / width;
  const isBusy = regions.map(
    ({ group: { size, grain } }) => size < rgba32.length * PAGE_SHARE && grain >= size * MOST_GRAIN,
  );
  isBusy[0] = true;
  const isWide = new Uint8Array(rgba32.length);
  await forEachBand(height, width, yieldToUi, (firstRow, endRow) => {
    for (let y = firstRow; y < endRow; y++)
      for (const run of runsIn(labels, isBusy, y * width, 1, (y + 1) * width)) isWide.fill(1, ...run);
  });

  // An area is the tall runs of wide pixels that touch from one column to the next.
  const areas: Run[][] = [];
  await forEachBand(width, height, yieldToUi, (firstColumn, endColumn) => {
    for (let x = firstColumn; x < endColumn; x++) {
      for (const [start, end] of runsIn(isWide, [false, true], x, width, rgba32.length + x)) {
        const isBeside = ([otherStart, otherEnd]: Run): boolean =>
          otherStart % width === x - 1 && otherStart < end && otherEnd > start;
        const area = areas.find((runs) => runs.slice(-4).some(isBeside)) ?? areas[areas.push([]) - 1];
        area.push([start, end]);
      }
    }
  });
  for (const runs of areas) {
    const colors = Int32Array.from({ length: SAMPLES }, (_, taken) => {
      const [start, end] = runs[Math.floor((runs.length * taken) / SAMPLES)];
      return rgba32[start + Math.floor((((taken * 0.618) % 1) * (end - start)) / width) * width];
    });
    if (twoTonesOf(colors).otherShare < LEAST_OTHER_COLORS) continue;
    await forEachBand(runs.length, height, yieldToUi, (first, end) =>
      runs.slice(first, end).forEach((run) => draw(page, out, run)),
    );
  }
}

/** Returns the runs along one line, of at least a photo's side, whose values are all `wanted`. */
function runsIn(values: Int32Array | Uint8Array, wanted: boolean[], first: number, step: number, end: number): Run[] {
  const runs: Run[] = [];
  // Every run that is long enough has one of the pixels that are tried.
  for (let at = first, leap = LEAST_SIDE * step; at < end; at += leap) {
    if (!wanted[values[at]]) continue;
    let start = at;
    while (start > first && wanted[values[start - step]]) start -= step;
    while (at < end && wanted[values[at]]) at += step;
    if (at - start >= leap) runs.push([start, at]);
  }
  return runs;
}

/** Green stands for lightness. */
function draw({ width, rgba32, labels }: Page, out: Int32Array, [at, end]: Run): void {
  const stark = STARK << 8;
  for (const far = width * 2; at < end; at += width) {
    const own = rgba32[at] & 0xff00;
    let darkest = rgba32[at - 2] & 0xff00;
    let lightest = darkest;
    let level = rgba32[at + 2] & 0xff00;
    if (level < darkest) darkest = level;
    else lightest = level;
    level = rgba32[at - far] & 0xff00;
    if (level < darkest) darkest = level;
    else if (level > lightest) lightest = level;
    level = rgba32[at + far] & 0xff00;
    if (level < darkest) darkest = level;
    else if (level > lightest) lightest = level;
    if (own < darkest) darkest = own;
    else if (own > lightest) lightest = own;
    out[at] = lightest - darkest < stark ? rgba32[at] : own * 2 > darkest + lightest ? WHITE : BLACK;
    labels[at] = PHOTO;
  }
}
