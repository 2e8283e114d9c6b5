// Text gives each background one ink and each mark on it another, so that the dither leaves no speck and erases nothing.
import type { InkSet } from '@/features/devices/inks';
import { inBands, type Pace } from '@/utils/pace';
import { pixelsOf, wordsOf } from '../pixels';
import { twoTonesOf } from '../tones';
import type { Pixels } from '../types';
import { chooseInks } from './text-backgrounds';
import { drawBarcodes } from './text-bars';
import { findGaps, GAP_WORK } from './text-gaps';
import { textInksOf } from './text-inks';
import { drawPhotos } from './text-photos';
import { findRegions, type Page } from './text-regions';
import { drawGaps } from './text-strokes';

export async function textLook(source: Pixels, inkSet: InkSet, pace?: Pace): Promise<Pixels> {
  const { width, height } = source;
  const words = wordsOf(source.data);
  const out = new Int32Array(words.length);
  const inks = textInksOf(inkSet);

  const page = await findRegions(words, width, pace);
  const largest = page.regions.reduce((a, b) => (b.size > a.size ? b : a));
  page.regions[0].color = largest.size > 0 ? largest.color : twoTonesOf(words).lightest;
  largest.join(page.regions[0]);
  await drawPhotos(page, out, pace);
  const contrasts = await findGaps(page, pace);
  await chooseInks(page, contrasts, inks, pace);

  await inBands(height, width / 4, pace, (firstRow, endRow) =>
    drawRegions(page, out, firstRow * width, endRow * width),
  );
  await inBands(page.gaps.length, GAP_WORK, pace, (first, end) => drawGaps(page, contrasts, inks, out, first, end));
  drawBarcodes(words, width, out);
  return pixelsOf(source, out);
}

function drawRegions({ regions, labels }: Page, out: Int32Array, at: number, end: number): void {
  const inks = regions.map(({ ink }) => ink);
  for (; at < end; at++) if (labels[at] > 0) out[at] = inks[labels[at]];
}
