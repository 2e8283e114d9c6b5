import { forEachBand, type YieldToUi } from '@/utils/yield-to-ui';
import { OPAQUE, pixelsOf } from './pixels';
import { levelsOfLight, linearOfByte } from './srgb';
import type { InkPicture, Pixels, Size } from './types';

const STEPS = 255;
const LEVELS = levelsOfLight(STEPS);

/** Shrinks a dither by mixing its dots in linear light, as the eye does. Image scalers would darken them. */
export async function blendDots(picture: InkPicture, size: Size, yieldToUi?: YieldToUi): Promise<Pixels> {
  const out = new Int32Array(size.width * size.height);
  const lights = [0, 1, 2].map((channel) => picture.palette.map((ink) => linearOfByte[ink[channel]] * STEPS));
  await forEachBand(size.height, (picture.width * picture.height) / size.height, yieldToUi, (firstRow, endRow) => {
    for (let y = firstRow; y < endRow; y++) {
      const top = Math.floor((y * picture.height) / size.height);
      const bottom = Math.max(top + 1, Math.floor(((y + 1) * picture.height) / size.height));
      const band = picture.indices.subarray(top * picture.width, bottom * picture.width);
      blendBand(band, picture.width, lights, out.subarray(y * size.width, (y + 1) * size.width));
    }
  });
  return pixelsOf(size, out);
}

function blendBand(band: Uint8Array, width: number, [reds, greens, blues]: number[][], row: Int32Array): void {
  const levels = LEVELS;
  const length = band.length;
  const step = width / row.length;
  for (let x = 0, count = row.length; x < count; x++) {
    const left = (x * step) | 0;
    const across = (((x + 1) * step + 1e-9) | 0) - left || 1;
    let r = 0;
    let g = 0;
    let b = 0;
    for (let line = left; line < length; line += width) {
      for (let at = line, end = line + across; at < end; at++) {
        const ink = band[at];
        r += reds[ink];
        g += greens[ink];
        b += blues[ink];
      }
    }
    const share = width / length / across;
    row[x] =
      OPAQUE |
      (levels[(b * share + 0.5) | 0] << 16) |
      (levels[(g * share + 0.5) | 0] << 8) |
      levels[(r * share + 0.5) | 0];
  }
}
