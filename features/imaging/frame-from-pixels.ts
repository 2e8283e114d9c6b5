import type { DeviceModel } from '@/features/devices/types';
import type { YieldToUi } from '@/utils/yield-to-ui';
import { panelSize } from './crop';
import { dither } from './dither';
import { makeFrame } from './frame';
import { photoLook } from './looks/photo';
import { measureTone } from './looks/photo-tone';
import { textLook } from './looks/text';
import { withMargin } from './margin';
import type { Recipe } from './recipe';
import type { Frame, Pixels } from './types';

/** Makes the frame of an opaque crop at the panel's scale. A look only prepares pixels for the one dither. */
export async function frameFromPixels(
  crop: Pixels,
  { look, margin }: Pick<Recipe, 'look' | 'margin'>,
  model: DeviceModel,
  yieldToUi?: YieldToUi,
): Promise<Frame> {
  let pixels = crop;
  let inks = model;
  if (look === 'text') {
    pixels = await textLook(crop, model, yieldToUi);
  } else if (look !== 'as-is') {
    const tone = measureTone(crop, look);
    // Real inks vary, so a grey mixed from coloured dots shows a cast. Black and white come first in each palette.
    if (tone.isGrey && model.colorMode !== 'bw_gray')
      inks = { ...model, colorMode: 'bw_gray', palette: model.palette.slice(0, 2) };
    pixels = await photoLook(crop, tone, inks, yieldToUi);
  }
  // Text draws no grey, so a grey margin would not match it.
  const placed = withMargin(pixels, panelSize(model), look === 'text' && margin === 'grey' ? 'white' : margin);
  return makeFrame(await dither(placed, inks, yieldToUi), model, yieldToUi);
}
