import { deleteTemporary, writeTemporary } from '@/services/files';
import type { YieldToUi } from '@/utils/yield-to-ui';
import { encodeColorPng } from '../png/encode';
import type { Pixels } from '../types';
import { applyEdits } from './apply-edits';

/** Writes a temporary PNG that is small enough to keep. The system compresses it, far faster than JavaScript could. */
export async function writePixels(pixels: Pixels, yieldToUi: YieldToUi): Promise<string> {
  const uncompressed = await writeTemporary(await encodeColorPng(pixels, yieldToUi));
  return (await applyEdits(uncompressed, []).finally(() => deleteTemporary(uncompressed))).uri;
}
