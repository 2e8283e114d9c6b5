import { inBands, type Pace } from '@/utils/pace';
import { filledWords, flattened, pixelsOf, wordOf, wordsOf } from './pixels';
import type { Margin } from './recipe';
import type { Pixels, Size } from './types';

/** The grey is an ink of the four-grey panels. */
export const MARGIN_LEVELS: Record<Margin, number> = { white: 255, black: 0, grey: 170 };

/** Lays `pixels` over the margin's ink, in place. True if any of it showed through. */
export async function flattenOnto({ width, height, data }: Pixels, margin: Margin, pace?: Pace): Promise<boolean> {
  const words = wordsOf(data);
  let changed = 0;
  await inBands(height, width, pace, (firstRow, endRow) => {
    changed += flattenSpan(words, firstRow * width, endRow * width, MARGIN_LEVELS[margin]);
  });
  return changed > 0;
}

function flattenSpan(words: Int32Array, start: number, end: number, behind: number): number {
  const clear = wordOf([behind, behind, behind]);
  let changed = 0;
  // Most pictures are opaque, which four pixels at a time show sooner.
  while (start + 4 <= end && (words[start] & words[start + 1] & words[start + 2] & words[start + 3]) >> 24 === -1)
    start += 4;
  for (let at = start; at < end; at++) {
    const word = words[at];
    if (word >> 24 === -1) continue;
    words[at] = word >> 24 === 0 ? clear : flattened(word, behind);
    changed += 1;
  }
  return changed;
}

/** `pixels` in the middle of `size`, with the margin's ink around them. */
export function withMargin(pixels: Pixels, size: Size, margin: Margin): Pixels {
  const { width, height } = pixels;
  if (width === size.width && height === size.height) return pixels;
  const level = MARGIN_LEVELS[margin];
  const inner = wordsOf(pixels.data);
  const outer = filledWords(size.width * size.height, wordOf([level, level, level]));
  const corner = ((size.height - height) >> 1) * size.width + ((size.width - width) >> 1);
  for (let y = 0; y < height; y++) outer.set(inner.subarray(y * width, (y + 1) * width), corner + y * size.width);
  return pixelsOf(size, outer);
}
