import type { DeviceModel } from '@/features/devices/types';
import { createPace, type Pace } from '@/utils/pace';
import { FILLING_CROP, panelSize } from '../crop';
import { wordOf, wordsOf } from '../pixels';
import type { Look, Recipe } from '../recipe';
import { readCrop } from '../source/read-crop';
import type { Picture } from '../types';
import { surveySize } from './choose-look';
import { recipeFromSurvey } from './recipe-from-survey';

interface Opening {
  /** The model to frame it for. */
  model: DeviceModel;
  /** Any of these may have made it, as a saved dither. */
  otherModels: readonly DeviceModel[];
  /** For a picture whose look is known already. */
  look?: Look;
}

/** How a picture first shows. It is decided once, from all of the picture, so that reframing changes none of it. */
export async function openingRecipe(picture: Picture, opening: Opening, signal?: AbortSignal): Promise<Recipe> {
  const pace = createPace(signal);
  const { model, otherModels } = opening;
  const look = opening.look ?? ((await isSavedDither(picture, [model, ...otherModels], pace)) ? 'as-is' : undefined);
  const small = await readCrop(picture, FILLING_CROP, surveySize(picture), pace);
  return recipeFromSurvey(small, panelSize(model), look, pace);
}

/** Reduced, its dots would pass for a photograph's grain. */
async function isSavedDither(picture: Picture, models: DeviceModel[], pace: Pace): Promise<boolean> {
  const makers = models.filter(({ widthPx, heightPx }) => widthPx === picture.width && heightPx === picture.height);
  if (makers.length === 0) return false;
  const inks = new Set(makers.flatMap(({ palette }) => palette.map(wordOf)));
  const { data } = await readCrop(picture, FILLING_CROP, picture, pace);
  return wordsOf(data).every((word) => inks.has(word));
}
