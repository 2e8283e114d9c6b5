import type { InkSet } from '@/features/devices/inks';
import type { Rgb } from '@/features/devices/types';
import { linearOfByte } from './srgb';

const MAX_INKS = 6;
const PURE_TOLERANCE = 7;
/**
 * The error's red − green rests here on four inks. Red is the ink nearest to a dark grey, so from 0 the first dots after
 * black, and at every border, would be red.
 */
const RESTING_U = -0.35;
const BLACK: Rgb = [0, 0, 0];
const WHITE: Rgb = [255, 255, 255];
/** These are in the order of the colour palettes. */
const PURE_COLORS: readonly Rgb[] = [BLACK, WHITE, [255, 255, 0], [255, 0, 0], [0, 0, 255], [0, 255, 0]];

export interface InkTables {
  count: number;
  isGrey: boolean;
  /** These bound the error's u, measured from its rest. */
  leastU: number;
  mostU: number;
  inkY: number[];
  inkU: number[];
  inkV: number[];
  /**
   * The nearest ink in linear RGB has the highest value · ink − |ink|² ÷ 2. These are that score's weights for y, u
   * and v and its last term, for each ink after black.
   */
  scores: number[];
  /**
   * Each level of a channel has the inks that it may stand for: bit i if it is ink i's own level, bit 8 + i if it is
   * near that ink's pure colour. A bit left after ANDing the three channels names the pixel's ink.
   */
  snapR: number[];
  snapG: number[];
  snapB: number[];
  inkOfBit: number[];
}

export function buildInkTables({ palette, colorMode }: InkSet): InkTables {
  const isGrey = colorMode === 'bw_gray';
  const rest = colorMode === 'color4' ? RESTING_U : 0;
  const inks = Array.from({ length: MAX_INKS }, (_, ink) =>
    (palette[ink] ?? BLACK).map((level) => linearOfByte[level]),
  );
  return {
    count: palette.length,
    isGrey,
    // Any lower on four inks, and greens turn patchy grey.
    leastU: rest ? -1 : -1.5,
    mostU: 1.5 - rest,
    inkY: inks.map(([r, g, b]) => g + 0.2126 * (r - g) + 0.0722 * (b - g)),
    inkU: inks.map(([r, g]) => r - g),
    inkV: inks.map(([, g, b]) => b - g),
    scores: inks.slice(1).flatMap(([r, g, b]) => {
      const sum = r + g + b;
      return [sum, r - 0.2126 * sum, b - 0.0722 * sum, (r * r + g * g + b * b) / 2 - rest * (r - 0.2126 * sum)];
    }),
    snapR: snapMasks(palette, isGrey, 0),
    snapG: snapMasks(palette, isGrey, 1),
    snapB: snapMasks(palette, isGrey, 2),
    inkOfBit: Array.from({ length: 1 << MAX_INKS }, (_, bit) => 31 - Math.clz32(bit)),
  };
}

function snapMasks(palette: readonly Rgb[], isGrey: boolean, channel: number): number[] {
  const masks = new Array<number>(256).fill(0);
  palette.forEach((ink, index) => {
    masks[ink[channel]] |= 1 << index;
    const isMidGrey = isGrey && index > 0 && index < palette.length - 1;
    if (isMidGrey) return;
    const from = Math.max(0, (isGrey ? ink : PURE_COLORS[index])[channel] - PURE_TOLERANCE);
    for (let level = from; level <= from + PURE_TOLERANCE; level++) masks[level] |= 256 << index;
  });
  return masks;
}
