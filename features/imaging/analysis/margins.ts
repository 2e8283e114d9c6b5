// The margin is chosen from where the picture meets it: its four sides, or the outline of what is opaque.
import { distance, lumaOf, rgbOf, asRgba32 } from '../pixels';
import type { Margin } from '../recipe';
import { twoTonesOf } from '../tones';
import type { Pixels } from '../types';

/** Less than this share of a picture is a stray row or corner. */
const LEAST_TRANSPARENT = 0.01;
/** Less than this share of an outline may be lost in the margin unnoticed. */
const LEAST_OUTLINE = 0.15;
const [DARK, PALE] = [60, 200];
/** JPEG or a scanner varies a plain background by this much at most. */
const NOISE = 16;

const shareOf = (rgba32: number[], test: (pixel: number) => boolean): number =>
  rgba32.filter(test).length / rgba32.length;

function sidesOf({ width, height, data }: Pixels): number[][] {
  const rgba32 = asRgba32(data);
  const line = (length: number, first: number, step: number) =>
    Array.from({ length }, (_, at) => rgba32[first + at * step]);
  return [
    line(width, 0, 1),
    line(width, rgba32.length - width, 1),
    line(height, 0, width),
    line(height, width - 1, width),
  ];
}

/** The margin continues the picture's edges, unless that would cut short the white beside a code. */
export function marginFor(pixels: Pixels, codeRow?: number): Margin {
  const isDark = (pixel: number): boolean => lumaOf(pixel) < 110;
  if (codeRow !== undefined && !isDark(asRgba32(pixels.data)[codeRow * pixels.width])) return 'white';
  return shareOf(sidesOf(pixels).flat(), isDark) > 1 / 2 ? 'black' : 'white';
}

/** The margin continues a code's own border. With no border, the edges are mostly marks, so it takes the other tone. */
export function marginForCode(pixels: Pixels): Margin {
  const { darkest, lightest } = twoTonesOf(asRgba32(pixels.data));
  const [top, bottom, ...sides] = sidesOf(pixels);
  const isDark = (pixel: number): boolean => lumaOf(pixel) * 2 < lumaOf(darkest) + lumaOf(lightest);
  const darkShare = shareOf([top, bottom, ...sides].flat(), isDark);
  const hasBorder = darkShare < 0.1 || darkShare > 0.9;
  return (hasBorder ? darkShare > 0.9 : shareOf([...top.slice(0, 3), ...sides[0]], isDark) < 0.4) ? 'black' : 'white';
}

/** Three sides are enough, since a figure may stand on the fourth. */
export function hasPlainBackground(pixels: Pixels): boolean {
  const isPlain = (side: number[]) =>
    shareOf(side, (pixel) => distance(pixel, side[side.length >> 1]) <= NOISE) >= 0.98;
  return sidesOf(pixels).filter(isPlain).length >= 3;
}

/**
 * Returns the background for a transparent picture, or nothing for an opaque one. It goes by the outline: a white shirt
 * inside a drawn figure needs no background.
 */
export function backgroundFor({ data }: Pixels): Margin | undefined {
  const rgba32 = asRgba32(data);
  let [clear, outline, pale, dark] = [0, 0, 0, 0];
  for (let at = 1, end = rgba32.length - 1; at < end; at++) {
    if ((rgba32[at - 1] & rgba32[at] & rgba32[at + 1]) >> 24 === -1) continue;
    const alpha = rgba32[at] >>> 24;
    if (alpha < 250) clear += 1;
    if (alpha === 0) continue;
    const [r, g, b] = rgbOf(rgba32[at]);
    outline += alpha;
    if (Math.min(r, g, b) >= PALE) pale += alpha;
    else if (Math.max(r, g, b) <= DARK) dark += alpha;
  }
  if (clear < rgba32.length * LEAST_TRANSPARENT) return undefined;
  if (pale <= outline * LEAST_OUTLINE) return 'white';
  return dark <= outline * LEAST_OUTLINE ? 'black' : 'grey';
}
