// Text gives each background one ink and each mark on it another, so that the dither leaves no speck and erases nothing.
import type { InkSet } from '@/features/devices/inks';
import { forEachBand, type YieldToUi } from '@/utils/yield-to-ui';
import { pixelsOf, asRgba32 } from '../pixels';
import { twoTonesOf } from '../tones';
import type { Pixels } from '../types';
import { chooseInks } from './text-backgrounds';
import { drawBarcodes } from './text-bars';
import { findGaps, GAP_WORK } from './text-gaps';
import { textInksOf } from './text-inks';
import { drawPhotos } from './text-photos';
import { findRegions, type Page } from './text-regions';
import { drawGaps } from './text-strokes';

export async function textLook(source: Pixels, inkSet: InkSet, yieldToUi?: YieldToUi): Promise<Pixels> {
  const { width, height } = source;
  const rgba32 = asRgba32(source.data);
  const out = new Int32Array(rgba32.length);
  const inks = textInksOf(inkSet);

  const page = await findRegions(rgba32, width, yieldToUi);
  const largest = page.regions.reduce((a, b) => (b.size > a.size ? b : a));
  page.regions[0].color = largest.size > 0 ? largest.color : twoTonesOf(rgba32).lightest;
  largest.join(page.regions[0]);
  await drawPhotos(page, out, yieldToUi);
  const contrasts = await findGaps(page, yieldToUi);
  await chooseInks(page, contrasts, inks, yieldToUi);

  await forEachBand(height, width / 4, yieldToUi, (firstRow, endRow) =>
    drawRegions(page, out, firstRow * width, endRow * width),
  );
  await forEachBand(page.gaps.length, GAP_WORK, yieldToUi, (first, end) =>
    drawGaps(page, contrasts, inks, out, first, end),
  );
  drawBarcodes(rgba32, width, out);
  return pixelsOf(source, out);
}

function drawRegions({ regions, labels }: Page, out: Int32Array, at: number, end: number): void {
  const inks = regions.map(({ ink }) => ink);
  for (; at < end; at++) if (labels[at] > 0) out[at] = inks[labels[at]];
}
