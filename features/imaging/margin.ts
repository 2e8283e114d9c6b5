import { forEachBand, type YieldToUi } from '@/utils/yield-to-ui';
import { filledPixels, flattened, pixelsOf, packRgb, asRgba32 } from './pixels';
import type { Margin } from './recipe';
import type { Pixels, Size } from './types';

/** The grey is an ink of the four-grey panels. */
export const MARGIN_LEVELS: Record<Margin, number> = { white: 255, black: 0, grey: 170 };

/** Lays `pixels` over the margin's ink, in place, and returns whether any of that showed through. */
export async function flattenOnto(
  { width, height, data }: Pixels,
  margin: Margin,
  yieldToUi?: YieldToUi,
): Promise<boolean> {
  const rgba32 = asRgba32(data);
  let changed = 0;
  await forEachBand(height, width, yieldToUi, (firstRow, endRow) => {
    changed += flattenSpan(rgba32, firstRow * width, endRow * width, MARGIN_LEVELS[margin]);
  });
  return changed > 0;
}

function flattenSpan(rgba32: Int32Array, start: number, end: number, behind: number): number {
  const clear = packRgb([behind, behind, behind]);
  let changed = 0;
  // Most pictures are opaque, which four pixels at a time show sooner.
  while (start + 4 <= end && (rgba32[start] & rgba32[start + 1] & rgba32[start + 2] & rgba32[start + 3]) >> 24 === -1)
    start += 4;
  for (let at = start; at < end; at++) {
    const pixel = rgba32[at];
    if (pixel >> 24 === -1) continue;
    rgba32[at] = pixel >> 24 === 0 ? clear : flattened(pixel, behind);
    changed += 1;
  }
  return changed;
}

/** Puts `pixels` in the middle of `size`, with the margin's ink around them. */
export function withMargin(pixels: Pixels, size: Size, margin: Margin): Pixels {
  const { width, height } = pixels;
  if (width === size.width && height === size.height) return pixels;
  const level = MARGIN_LEVELS[margin];
  const inner = asRgba32(pixels.data);
  const outer = filledPixels(size.width * size.height, packRgb([level, level, level]));
  const corner = ((size.height - height) >> 1) * size.width + ((size.width - width) >> 1);
  for (let y = 0; y < height; y++) outer.set(inner.subarray(y * width, (y + 1) * width), corner + y * size.width);
  return pixelsOf(size, outer);
}
