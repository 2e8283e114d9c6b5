import * as v from 'valibot';

export const looks = ['photo', 'brighter', 'text', 'as-is'] as const;
export type Look = (typeof looks)[number];

const cropSchema = v.object({
  /** `bordered` is the whole picture with margin on all sides. Both it and `whole` keep the crop that Fill returns to. */
  fit: v.picklist(['cropped', 'whole', 'bordered']),
  /** The centre is in fractions of the picture. */
  x: v.number(),
  y: v.number(),
  /** At 1 the picture just fills the panel. Under 1 there is a margin. */
  scale: v.number(),
  /** It counts clockwise quarter turns. */
  rotation: v.pipe(v.number(), v.integer(), v.minValue(0), v.maxValue(3)),
});

/** A recipe is all that decides a picture's frame on a given model. Whatever keeps or compares one goes by this. */
export const recipeSchema = v.object({
  ...cropSchema.entries,
  /** The crop was made for a panel with this ratio of width to height. */
  shape: v.pipe(v.number(), v.gtValue(0)),
  look: v.picklist(looks),
  /** It lies beside the picture, and behind its transparent parts. */
  margin: v.picklist(['white', 'black', 'grey']),
});

export type Crop = v.InferOutput<typeof cropSchema>;
export type Recipe = v.InferOutput<typeof recipeSchema>;
export type Margin = Recipe['margin'];

const CROP_FIELDS = Object.keys(cropSchema.entries);
const RECIPE_FIELDS = Object.keys(recipeSchema.entries);

/** Two recipes that cut the same part of a picture have the same key. */
export function cropKey(crop: Crop): string {
  'worklet';
  return JSON.stringify(crop, CROP_FIELDS);
}

export function recipeKey(recipe: Recipe): string {
  return JSON.stringify(recipe, RECIPE_FIELDS);
}
