import type { Pace } from '@/utils/pace';
import { magnification } from '../crop';
import type { Crop } from '../recipe';
import type { Pixels, PixelSource, Size } from '../types';
import { planCrop } from './edit-plan';
import { enlargeSharply, readSmallDrawing } from './small-drawing';

/** The part of a picture that `viewport` shows, at its scale and without any margin. */
export async function readCrop(source: PixelSource, crop: Crop, viewport: Size, pace?: Pace): Promise<Pixels> {
  const drawing = magnification(crop, source, viewport) > 1 && (await readSmallDrawing(source, pace));
  return drawing ? enlargeSharply(drawing, crop, viewport, pace) : source.read(planCrop(source, crop, viewport), pace);
}
