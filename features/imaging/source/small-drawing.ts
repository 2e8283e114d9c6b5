// Phones only enlarge smoothly, which would blur pixel art, icons and tiny codes.
import { forEachBand, type YieldToUi } from '@/utils/yield-to-ui';
import { beforeTurning, shownRect } from '../crop';
import { pixelsOf, asRgba32 } from '../pixels';
import type { Crop } from '../recipe';
import type { Pixels, PixelSource, Size } from '../types';
import { cutSize } from './edit-plan';

const MOST_PIXELS = 320 * 240;
/** At least this share of a drawing's pixels repeat the one to their left or above. Few of a photo's do. */
const LEAST_REPEATED = 0.6;
/** If more of its steps in tone continue the step before, its edges are soft, and would become terraces. */
const MOST_SLOPES = 0.3;
/** A smaller step may be a scaler's ringing. */
const LEAST_STEP = 16;

/** Returns all of a picture, if it is such a drawing. */
export async function readSmallDrawing(source: PixelSource, yieldToUi?: YieldToUi): Promise<Pixels | undefined> {
  const { width, height } = source;
  const count = width * height;
  if (count > MOST_PIXELS) return undefined;
  const pixels = await source.read([], yieldToUi);
  const rgba32 = asRgba32(pixels.data);
  let [repeated, steps, slopes] = [0, 0, 0];
  for (let at = 1, lastRise = 0; at < count; at++) {
    if (rgba32[at] === rgba32[at - 1] || rgba32[at] === rgba32[at - width]) repeated += 1;
    const rise = Math.trunc((((rgba32[at] >> 8) & 255) - ((rgba32[at - 1] >> 8) & 255)) / LEAST_STEP);
    if (rise !== 0) steps += 1;
    if (rise * lastRise > 0) slopes += 1;
    lastRise = rise;
  }
  return repeated >= count * LEAST_REPEATED && slopes <= steps * MOST_SLOPES ? pixels : undefined;
}

/** Enlarges what `viewport` shows of a drawing, each pixel taking its nearest. */
export async function enlargeSharply(
  drawing: Pixels,
  crop: Crop,
  viewport: Size,
  yieldToUi?: YieldToUi,
): Promise<Pixels> {
  const rect = shownRect(crop, drawing, viewport);
  const cut = cutSize(drawing, crop, viewport);
  const offsets = (length: number, start: number, span: number, step: number): number[] =>
    Array.from({ length }, (_, at) => Math.floor(start + ((at + 0.5) * span) / length) * step);
  let across = offsets(cut.width, rect.left, rect.width, 1);
  let down = offsets(cut.height, rect.top, rect.height, drawing.width);
  for (let turn = 0; turn < crop.rotation; turn++) [across, down] = [down.reverse(), across];

  const size = beforeTurning(cut, crop.rotation);
  const rgba32 = asRgba32(drawing.data);
  const out = new Int32Array(size.width * size.height);
  await forEachBand(size.height, size.width, yieldToUi, (firstRow, endRow) => {
    for (let y = firstRow, width = size.width; y < endRow; y++)
      for (let x = 0, from = down[y]; x < width; x++) out[y * width + x] = rgba32[from + across[x]];
  });
  return pixelsOf(size, out);
}
