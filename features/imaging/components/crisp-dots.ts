import { PixelRatio, type ViewStyle } from 'react-native';

/** Phones only scale images smoothly, which darkens a dither, so it is enlarged to the screen's pixels first. */
export function enlargementFor(dots: number, points: number): number {
  return Math.max(1, Math.ceil((points * PixelRatio.get()) / dots));
}

export const crispStyle: ViewStyle = {};
