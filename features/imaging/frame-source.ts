import type { DeviceModel } from '@/features/devices/types';
import { createYieldToUi } from '@/utils/yield-to-ui';
import { SharedWork } from '@/utils/shared-work';
import { panelSize } from './crop';
import { frameFromPixels } from './frame-from-pixels';
import { flattenOnto } from './margin';
import { cropKey, recipeKey, type Recipe } from './recipe';
import { pixelSourceOf } from './source/pixel-source';
import { readCrop } from './source/read-crop';
import type { Frame, Picture, Pixels } from './types';

interface FlatCrop extends Pixels {
  /** The margin's ink shows through some of it. */
  wasTransparent: boolean;
}

/** Makes one picture's frames. The preview, the cast and the save all get the very same frame for the same recipe. */
export class FrameSource {
  private readonly crops = new SharedWork<FlatCrop>();
  private readonly frames = new SharedWork<Frame>();

  constructor(readonly picture: Picture) {}

  /** Without a `signal`, it always runs to its end. */
  frame(recipe: Recipe, model: DeviceModel, signal?: AbortSignal): Promise<Frame> {
    const work = async (unwanted: AbortSignal) =>
      frameFromPixels(await this.crop(recipe, model, unwanted), recipe, model, createYieldToUi(unwanted));
    return this.frames.get(recipeKey(recipe) + JSON.stringify(model), work, signal);
  }

  async showsThrough(recipe: Recipe, model: DeviceModel): Promise<boolean> {
    return (await this.crop(recipe, model)).wasTransparent;
  }

  /** Crops are cached apart from frames, so that another look decodes nothing again. */
  private crop(recipe: Recipe, model: DeviceModel, signal?: AbortSignal): Promise<FlatCrop> {
    const work = async (unwanted: AbortSignal) => {
      const yieldToUi = createYieldToUi(unwanted);
      const pixels = await readCrop(pixelSourceOf(this.picture), recipe, panelSize(model), yieldToUi);
      return { ...pixels, wasTransparent: await flattenOnto(pixels, recipe.margin, yieldToUi) };
    };
    return this.crops.get([cropKey(recipe), recipe.margin, model.widthPx, model.heightPx].join(), work, signal);
  }
}
