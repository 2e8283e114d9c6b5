import { fits, shownRect, WHOLE } from './crop';
import type { Recipe } from './recipe';
import type { Size } from './types';

/** Between shapes this close, filling the other loses at most a fifth of what was framed. */
const SIMILAR = 1.25;

const leaning = (shape: number): number => Math.sign(shape - 1);

/** The recipe for `panel`, keeping in view what the owner framed on a panel of another shape. */
export function refitted(recipe: Recipe, picture: Size, panel: Size): Recipe {
  const shape = panel.width / panel.height;
  if (shape === recipe.shape) return recipe;

  const suitedOldShape =
    recipe.rotation % 2 === 1 && leaning(picture.width / picture.height) * leaning(recipe.shape) < 0;
  const rotation = suitedOldShape && leaning(shape) !== leaning(recipe.shape) ? 0 : recipe.rotation;
  const oldShape = rotation === recipe.rotation ? recipe.shape : 1 / recipe.shape;
  const isSimilar = Math.max(shape / oldShape, oldShape / shape) <= SIMILAR;
  // A code that loses a corner no longer scans.
  const mayTrim = isSimilar && recipe.scale >= 1 && recipe.look !== 'text';
  if (mayTrim || recipe.scale === WHOLE) return { ...recipe, rotation, shape };

  const framed = shownRect(recipe, picture, { width: recipe.shape, height: 1 });
  return {
    ...recipe,
    x: (framed.left + framed.width / 2) / picture.width,
    y: (framed.top + framed.height / 2) / picture.height,
    scale: fits(picture, panel, rotation).filling / fits(framed, panel, rotation).whole,
    rotation,
    shape,
  };
}
