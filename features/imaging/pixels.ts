// A colour is one 32-bit RGBA value, with red in its lowest byte.
import type { Rgb } from '@/features/devices/types';
import type { Pixels, Size } from './types';

export const OPAQUE = 0xff << 24;

export function asRgba32(data: Pixels['data']): Int32Array {
  const aligned = data.byteOffset % 4 === 0 ? data : Uint8Array.from(data);
  return new Int32Array(aligned.buffer, aligned.byteOffset, data.length / 4);
}

export function pixelsOf({ width, height }: Size, rgba32: Int32Array): Pixels {
  return { width, height, data: new Uint8Array(rgba32.buffer) };
}

export function packRgb([red, green, blue]: Rgb): number {
  return OPAQUE | (blue << 16) | (green << 8) | red;
}

export function rgbOf(pixel: number): Rgb {
  return [pixel & 255, (pixel >> 8) & 255, (pixel >> 16) & 255];
}

/** It applies Rec. 709's weights to the sRGB levels themselves. */
export function lumaOf(pixel: number): number {
  return ((pixel & 255) * 54 + ((pixel >> 8) & 255) * 183 + ((pixel >> 16) & 255) * 19) >> 8;
}

/** Lays a pixel over a grey of the level `behind`. */
export function flattened(pixel: number, behind: number): number {
  const opacity = (pixel >>> 24) / 255;
  const red = behind + 0.5 - (behind - (pixel & 255)) * opacity;
  const green = behind + 0.5 - (behind - ((pixel >> 8) & 255)) * opacity;
  const blue = behind + 0.5 - (behind - ((pixel >> 16) & 255)) * opacity;
  return OPAQUE | (blue << 16) | (green << 8) | red;
}

/** Doubling a copy is far quicker than `fill` on Hermes. */
export function filledPixels(count: number, pixel: number): Int32Array {
  const rgba32 = new Int32Array(count);
  rgba32[0] = pixel;
  for (let filled = 1; filled < count; filled *= 2)
    rgba32.set(rgba32.subarray(0, Math.min(filled, count - filled)), filled);
  return rgba32;
}

/** Returns how unlike two colours look. Two greys are a little further apart than their levels. */
export function distance(a: number, b: number): number {
  const red = (a & 255) - (b & 255);
  const green = ((a >> 8) & 255) - ((b >> 8) & 255);
  const blue = ((a >> 16) & 255) - ((b >> 16) & 255);
  return ((red < 0 ? -red : red) * 3 + (green < 0 ? -green : green) * 4 + (blue < 0 ? -blue : blue) * 3) >> 3;
}
