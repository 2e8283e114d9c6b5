import type { DeviceModel } from '@/features/devices/types';
import { lumaOf, rgbOf, wordOf } from '../pixels';

export const BLACK = wordOf([0, 0, 0]);
export const WHITE = wordOf([255, 255, 255]);

/** The hues, in degrees from red, that each colour ink stands for, in the order of the palettes. */
const HUES = [
  [36, 66],
  [-22, 14],
  [196, 250],
  [85, 165],
];
const LEAST_SATURATION = 0.55;
/** How far a surface's luma may be from its ink's. */
const SOLID_TOLERANCE = 70;

/** Each takes a colour, whatever is in its top byte, and gives an ink's word. */
export interface TextInks {
  /** For what must stand out from a light ground. */
  dark(color: number): number;
  light(color: number): number;
  /** The colour ink that a surface is close to, or 0. */
  solid(color: number): number;
  isLight(ink: number): boolean;
}

function hueOf(color: number): number {
  const [r, g, b] = rgbOf(color);
  const degrees = (Math.atan2(Math.sqrt(3) * (g - b), 2 * r - g - b) * 180) / Math.PI;
  return degrees < -30 ? degrees + 360 : degrees;
}

export function textInksOf({ colorMode, palette }: DeviceModel): TextInks {
  const colors = colorMode === 'bw_gray' ? [] : palette.slice(2).map(wordOf);
  const [yellow] = colors;

  /** Saturation is taken against the ground, so that a thin stroke has its colour however much ground is mixed in. */
  function inkOf(color: number, ground: number): number {
    const r = color & 255;
    const g = (color >> 8) & 255;
    const b = (color >> 16) & 255;
    const most = Math.max(r, g, b);
    const least = Math.min(r, g, b);
    if (most - least < Math.max(64, LEAST_SATURATION * (ground === WHITE ? 255 - least : most))) return 0;
    const hue = hueOf(color);
    return colors.find((_, at) => hue >= HUES[at][0] && hue <= HUES[at][1]) ?? 0;
  }

  return {
    dark(color) {
      const ink = inkOf(color, WHITE);
      return ink === 0 || ink === yellow ? BLACK : ink;
    },
    light: (color) => (inkOf(color, BLACK) === yellow ? yellow : WHITE),
    solid(color) {
      const ink = inkOf(color, WHITE) && inkOf(color, BLACK);
      return ink !== 0 && Math.abs(lumaOf(ink) - lumaOf(color)) <= SOLID_TOLERANCE ? ink : 0;
    },
    isLight: (ink) => ink === WHITE || ink === yellow,
  };
}
