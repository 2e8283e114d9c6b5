import type { YieldToUi } from '@/utils/yield-to-ui';
import { magnification } from '../crop';
import type { Crop } from '../recipe';
import type { Pixels, PixelSource, Size } from '../types';
import { planCrop } from './edit-plan';
import { enlargeSharply, readSmallDrawing } from './small-drawing';

/** Below this, doubling some pixels and not others would change a barcode's widths. */
const LEAST_SHARP_ZOOM = 1.5;

/** Reads the part of a picture that `viewport` shows, at its scale and without any margin. */
export async function readCrop(
  source: PixelSource,
  crop: Crop,
  viewport: Size,
  yieldToUi?: YieldToUi,
): Promise<Pixels> {
  const drawing =
    magnification(crop, source, viewport) >= LEAST_SHARP_ZOOM && (await readSmallDrawing(source, yieldToUi));
  return drawing
    ? enlargeSharply(drawing, crop, viewport, yieldToUi)
    : source.read(planCrop(source, crop, viewport), yieldToUi);
}
