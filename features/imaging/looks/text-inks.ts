import type { InkSet } from '@/features/devices/inks';
import { packRgb } from '../pixels';

export const BLACK = packRgb([0, 0, 0]);
export const WHITE = packRgb([255, 255, 255]);

/** Each colour ink stands for this range of hues, in degrees from red and in the order of the palettes. */
const HUES = [
  [36, 66],
  [-22, 22],
  [196, 250],
  [85, 165],
];
const LEAST_SATURATION = 0.55;

/** Each takes a colour, whatever is in its top byte, and gives an ink's colour. */
export interface TextInks {
  /** It gives an ink that stands out from a light background. */
  dark(color: number): number;
  light(color: number): number;
  isLight(ink: number): boolean;
}

export function textInksOf({ colorMode, palette }: InkSet): TextInks {
  const colors = colorMode === 'bw_gray' ? [] : palette.slice(2).map(packRgb);
  const [yellow] = colors;

  /** Its first entry is for −60°. */
  const byHue = new Array<number>(361).fill(0);
  colors.forEach((ink, at) => byHue.fill(ink, HUES[at][0] + 60, HUES[at][1] + 60));

  /** Saturation is taken against the background, so that a thin stroke has its colour however much background is mixed in. */
  function inkOf(color: number, background: number): number {
    const r = color & 255;
    const g = (color >> 8) & 255;
    const b = (color >> 16) & 255;
    const most = r > g ? (r > b ? r : b) : g > b ? g : b;
    const least = r < g ? (r < b ? r : b) : g < b ? g : b;
    if (most - least < 64 || most - least < LEAST_SATURATION * (background === WHITE ? 255 - least : most)) return 0;
    const sixths =
      most === r ? (g - b) / (most - least) : most === g ? 2 + (b - r) / (most - least) : 4 + (r - g) / (most - least);
    return byHue[(sixths * 60 + 60) | 0];
  }

  return {
    dark(color) {
      const ink = inkOf(color, WHITE);
      return ink === 0 || ink === yellow ? BLACK : ink;
    },
    light: (color) => (inkOf(color, BLACK) === yellow ? yellow : WHITE),
    isLight: (ink) => ink === WHITE || ink === yellow,
  };
}
