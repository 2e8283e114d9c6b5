import { createYieldToUi } from '@/utils/yield-to-ui';
import { blendDots } from './blend-dots';
import { writePixels } from './source/write-pixels';
import type { Frame } from './types';

const LONGEST_SIDE = 256;

/** Writes a temporary PNG of the panel as it looks from further off. */
export async function writeThumbnail({ shown }: Frame): Promise<string> {
  const dots = Math.max(2, Math.ceil(Math.max(shown.width, shown.height) / LONGEST_SIDE));
  const yieldToUi = createYieldToUi();
  const pixels = await blendDots(
    shown,
    { width: Math.ceil(shown.width / dots), height: Math.ceil(shown.height / dots) },
    yieldToUi,
  );
  return writePixels(pixels, yieldToUi);
}
