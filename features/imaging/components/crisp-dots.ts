import type { ViewStyle } from 'react-native';

/** Phones only scale images smoothly, which darkens a dither, so it is drawn with exactly the view's pixels. */
export const ENLARGES_CRISPLY = false;
export const crispStyle: ViewStyle = {};
