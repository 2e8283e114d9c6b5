import type { Pace } from '@/utils/pace';
import { FILLING_CROP, WHOLE } from '../crop';
import { flattenOnto } from '../margin';
import type { Look, Recipe } from '../recipe';
import type { Pixels, Size } from '../types';
import { chooseLook } from './choose-look';
import { chooseMargin } from './margin-ink';

/** `small` is all of a picture at its survey size. */
export async function recipeFromSurvey(small: Pixels, panel: Size, knownLook?: Look, pace?: Pace): Promise<Recipe> {
  const { margin, isTransparent } = chooseMargin(small);
  if (isTransparent) await flattenOnto(small, margin, pace);
  const look = knownLook ?? (await chooseLook(small, pace));
  const scale = isTransparent || look === 'text' ? WHOLE : 1;
  return { ...FILLING_CROP, scale, shape: panel.width / panel.height, look, margin };
}
