import type { DeviceModel } from '@/features/devices/types';
import { FILLING_CROP, panelSize } from '@/features/imaging/crop';
import { frameFromPixels } from '@/features/imaging/frame-from-pixels';
import { flattenOnto } from '@/features/imaging/margin';
import type { Crop, Look, Recipe } from '@/features/imaging/recipe';
import { planCrop } from '@/features/imaging/source/edit-plan';
import { surveySize } from '@/features/imaging/survey/choose-look';
import { recipeFromSurvey } from '@/features/imaging/survey/recipe-from-survey';
import type { Frame, Pixels, Size } from '@/features/imaging/types';
import { followPlan } from './raster';

/** A picture as the app first shows it, or in another look, with our own scaler in place of the phone's. */
export async function opened(
  picture: Pixels,
  model: DeviceModel,
  look?: Look,
): Promise<{ recipe: Recipe; crop: Pixels; frame: Frame }> {
  const cut = (crop: Crop, size: Size): Pixels =>
    followPlan({ ...picture, data: picture.data.slice() }, planCrop(picture, crop, size));
  const recipe = await recipeFromSurvey(cut(FILLING_CROP, surveySize(picture)), panelSize(model), look);
  const crop = cut(recipe, panelSize(model));
  await flattenOnto(crop, recipe.margin);
  return { recipe, crop, frame: await frameFromPixels(crop, recipe, model) };
}
