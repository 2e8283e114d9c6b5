import type { DeviceModel } from '@/features/devices/types';
import { panelSize, zoomed } from '@/features/imaging/crop';
import { frameFromPixels } from '@/features/imaging/frame-from-pixels';
import { recipeFor } from '@/features/imaging/framing';
import { flattenOnto } from '@/features/imaging/margin';
import type { Look, Recipe } from '@/features/imaging/recipe';
import { readCrop } from '@/features/imaging/source/read-crop';
import { choosePictureDefaults } from '@/features/imaging/analysis/defaults';
import type { Frame, Pixels, PixelSource } from '@/features/imaging/types';
import { followPlan } from './raster';

/** With our own scaler in place of the phone's. */
export function sourceOf({ width, height, data }: Pixels): PixelSource {
  return { width, height, read: async (edits) => followPlan({ width, height, data: data.slice() }, edits) };
}

/** A picture as the app first shows it, or in another look, or zoomed in on its middle. */
export async function opened(
  picture: Pixels,
  model: DeviceModel,
  { look, zoom = 1 }: { look?: Look; zoom?: number } = {},
): Promise<{ recipe: Recipe; crop: Pixels; frame: Frame }> {
  const source = sourceOf(picture);
  const defaults = await choosePictureDefaults(source, [model]);
  const panel = panelSize(model);
  const first = recipeFor({ ...defaults, look: look ?? defaults.look }, source, panel);
  const middle = { x: panel.width / 2, y: panel.height / 2 };
  const recipe = zoom === 1 ? first : { ...first, ...zoomed(first, zoom, middle, source, panel) };
  const crop = await readCrop(source, recipe, panel);
  await flattenOnto(crop, recipe.margin);
  return { recipe, crop, frame: await frameFromPixels(crop, recipe, model) };
}
