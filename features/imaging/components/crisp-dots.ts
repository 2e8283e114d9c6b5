import { PixelRatio, type ViewStyle } from 'react-native';
import type { Size } from '../types';

/** Phones only scale images smoothly, which darkens a dither, so it is drawn with exactly the view's pixels. */
export function pixelsToDraw(_dots: Size, { width, height }: Size): Size {
  return { width: PixelRatio.getPixelSizeForLayoutSize(width), height: PixelRatio.getPixelSizeForLayoutSize(height) };
}

export const crispStyle: ViewStyle = {};
