import type { DeviceModel } from '@/features/devices/types';
import { panelSize } from '@/features/imaging/crop';
import { frameFromPixels } from '@/features/imaging/frame-from-pixels';
import { recipeFor } from '@/features/imaging/framing';
import { flattenOnto } from '@/features/imaging/margin';
import type { Look, Recipe } from '@/features/imaging/recipe';
import { readCrop } from '@/features/imaging/source/read-crop';
import { chooseOpening } from '@/features/imaging/survey/opening';
import type { Frame, Pixels, PixelSource } from '@/features/imaging/types';
import { followPlan } from './raster';

/** With our own scaler in place of the phone's. */
export function sourceOf({ width, height, data }: Pixels): PixelSource {
  return { width, height, read: async (edits) => followPlan({ width, height, data: data.slice() }, edits) };
}

/** A picture as the app first shows it, or in another look. */
export async function opened(
  picture: Pixels,
  model: DeviceModel,
  look?: Look,
): Promise<{ recipe: Recipe; crop: Pixels; frame: Frame }> {
  const source = sourceOf(picture);
  const opening = await chooseOpening(source, [model]);
  const recipe = recipeFor({ ...opening, look: look ?? opening.look }, source, panelSize(model));
  const crop = await readCrop(source, recipe, panelSize(model));
  await flattenOnto(crop, recipe.margin);
  return { recipe, crop, frame: await frameFromPixels(crop, recipe, model) };
}
