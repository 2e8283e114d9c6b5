import type { DeviceModel } from '@/features/devices/types';
import { createYieldToUi } from '@/utils/yield-to-ui';
import { beforeTurning, panelSize, visibleRect } from './crop';
import type { FrameSource } from './frame-source';
import { flattenOnto, withMargin } from './margin';
import type { Recipe } from './recipe';
import { applyEdits } from './source/apply-edits';
import { planCrop } from './source/edit-plan';
import { pixelSourceOf } from './source/pixel-source';
import { readCrop } from './source/read-crop';
import { writePixels } from './source/write-pixels';
import type { Size } from './types';

/** Phones cannot add a margin natively, and this much takes JavaScript about a second. */
const MOST_COMPOSED_PIXELS = 1_000_000;

const scaled = ({ width, height }: Size, factor: number): Size => ({
  width: Math.round(width * factor),
  height: Math.round(height * factor),
});

/** Writes what Original shows to a temporary PNG, as sharp as the working copy and never smaller than the panel. */
export async function writeOriginal(frames: FrameSource, recipe: Recipe, model: DeviceModel): Promise<string> {
  const { picture } = frames;
  const panel = panelSize(model);
  const visible = visibleRect(recipe, picture, panel);
  const sharpest = Math.max(1, beforeTurning(visible, recipe.rotation).width / panel.width);
  const hasMargin = Math.max(visible.width - picture.width, visible.height - picture.height) >= 0.5;
  // The phone enlarges smoothly, which would blur pixel art.
  if (sharpest > 1 && !hasMargin && !(await frames.showsThrough(recipe, model))) {
    const filling: Recipe = {
      ...recipe,
      fit: 'cropped',
      scale: recipe.fit === 'cropped' ? Math.max(1, recipe.scale) : 1,
    };
    return (await applyEdits(picture.uri, planCrop(picture, filling, scaled(panel, sharpest)))).uri;
  }

  const size = scaled(panel, Math.min(sharpest, Math.sqrt(MOST_COMPOSED_PIXELS / panel.width / panel.height)));
  const yieldToUi = createYieldToUi();
  const pixels = await readCrop(pixelSourceOf(picture), recipe, size, yieldToUi);
  await flattenOnto(pixels, recipe.margin, yieldToUi);
  return writePixels(withMargin(pixels, size, recipe.margin), yieldToUi);
}
