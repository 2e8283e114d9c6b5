import type { DeviceModel } from '@/features/devices/types';
import { Latest } from '@/utils/latest';
import { createPace } from '@/utils/pace';
import { panelSize } from './crop';
import { frameFromPixels } from './frame-from-pixels';
import { flattenOnto } from './margin';
import { cropKey, recipeKey, type Recipe } from './recipe';
import { readCrop } from './source/read-crop';
import type { Frame, Picture, Pixels } from './types';

interface FlatCrop extends Pixels {
  /** Whether the margin's ink shows through any of it. */
  wasTransparent: boolean;
}

/** One picture's frames. The preview, the cast and the save all get the very same frame for the same recipe. */
export class FrameSource {
  private readonly crops = new Latest<FlatCrop>();
  private readonly frames = new Latest<Frame>();

  constructor(readonly picture: Picture) {}

  /** Rejects with `AbortedError` if another frame is asked for first. */
  preview(recipe: Recipe, model: DeviceModel): Promise<Frame> {
    return this.frame(recipe, model, false);
  }

  /** Always runs to its end. */
  require(recipe: Recipe, model: DeviceModel): Promise<Frame> {
    return this.frame(recipe, model, true);
  }

  async showsThrough(recipe: Recipe, model: DeviceModel): Promise<boolean> {
    return (await this.crop(recipe, model, true)).wasTransparent;
  }

  private frame(recipe: Recipe, model: DeviceModel, isRequired: boolean): Promise<Frame> {
    const crop = this.crop(recipe, model, isRequired);
    const key = recipeKey(recipe) + JSON.stringify(model);
    return this.frames.get(key, isRequired, async (signal) =>
      frameFromPixels(await crop, recipe, model, createPace(signal)),
    );
  }

  /** Kept apart, so that another look decodes nothing again. */
  private crop(recipe: Recipe, model: DeviceModel, isRequired: boolean): Promise<FlatCrop> {
    const key = [cropKey(recipe), recipe.margin, model.widthPx, model.heightPx].join();
    return this.crops.get(key, isRequired, async (signal) => {
      const pace = createPace(signal);
      const pixels = await readCrop(this.picture, recipe, panelSize(model), pace);
      return { ...pixels, wasTransparent: await flattenOnto(pixels, recipe.margin, pace) };
    });
  }
}
