import type { DeviceModel } from '@/features/devices/types';
import { forEachBand, type YieldToUi } from '../../utils/yield-to-ui';
import { buildInkTables, type InkTables } from './ink-tables';
import { flattened, asRgba32 } from './pixels';
import { linearOfByte } from './srgb';
import type { Pixels } from './types';

type ErrorRows = Record<'errorY' | 'errorU' | 'errorV', number[]>;

/**
 * Runs Floyd–Steinberg in linear light, in alternating directions, and returns one palette index a pixel.
 * docs/pictures.md gives the rule and its reasons.
 */
export async function dither(
  { width, height, data }: Pixels,
  model: DeviceModel,
  yieldToUi?: YieldToUi,
): Promise<Uint8Array> {
  if (data.length !== width * height * 4) throw new RangeError(`Expected ${width}×${height} RGBA pixels`);
  const pixels = asRgba32(data);
  const tables = buildInkTables(model);
  // One spare cell at each end takes the error that leaves the picture.
  const [errorY, errorU, errorV] = [0, 1, 2].map(() => new Array<number>(width + 2).fill(0));
  const indices = new Uint8Array(width * height);
  await forEachBand(height, width, yieldToUi, (firstRow, endRow) => {
    for (let row = firstRow; row < endRow; row++)
      diffuseRow(pixels, indices, width, row, tables, { errorY, errorU, errorV });
  });
  return indices;
}

/**
 * Colours are luminance `y` and the chromas `u` (red − green) and `v` (blue − green), so that bounding the error's
 * chroma leaves its luminance alone. Hermes interprets: the inks and carried errors stay in locals, and opaque
 * pixels make no call.
 */
function diffuseRow(
  pixels: Int32Array,
  indices: Uint8Array,
  width: number,
  row: number,
  { count, isGrey, leastU, mostU, inkY, inkU, inkV, scores, snapR, snapG, snapB, inkOfBit }: InkTables,
  { errorY, errorU, errorV }: ErrorRows,
): void {
  const linear = linearOfByte;
  const [y1, u1, v1, h1, y2, u2, v2, h2, y3, u3, v3, h3, y4, u4, v4, h4, y5, u5, v5, h5] = scores;
  const step = row & 1 ? -1 : 1;
  const last = step > 0 ? width : 1;
  const rowStart = row * width - 1;
  // These hold the error of the last pixel, and what is owed so far to the cell below it.
  let lastY = 0;
  let lastU = 0;
  let lastV = 0;
  let belowY = 0;
  let belowU = 0;
  let belowV = 0;

  for (let behind = last - step * width; behind !== last; behind += step) {
    const x = behind + step;
    let pixel = pixels[rowStart + x];
    if (pixel >> 24 !== -1) pixel = flattened(pixel, 255);
    const r = pixel & 255;
    const g = (pixel >> 8) & 255;
    const b = (pixel >> 16) & 255;

    let snap = snapG[g];
    if (snap > 0) snap &= snapR[r] & snapB[b];
    let ink = 0;
    let y = 0;
    let u = 0;
    let v = 0;
    let best = 0;
    let score = 0;
    if (snap > 0) {
      ink = inkOfBit[(snap | (snap >> 8)) & 255];
    } else {
      y = linear[g];
      u = linear[r] - y;
      v = linear[b] - y;
      y += 0.2126 * u + 0.0722 * v + errorY[x] + lastY * 0.4375;
      u = isGrey ? 0 : u + errorU[x] + lastU * 0.4375;
      v = isGrey ? 0 : v + errorV[x] + lastV * 0.4375;

      // Ink 0 is black on every panel, and scores 0.
      score = y * y1 + u * u1 + v * v1 - h1;
      if (score > 0) {
        best = score;
        ink = 1;
      }
      if (count > 2) {
        score = y * y2 + u * u2 + v * v2 - h2;
        if (score > best) {
          best = score;
          ink = 2;
        }
        score = y * y3 + u * u3 + v * v3 - h3;
        if (score > best) {
          best = score;
          ink = 3;
        }
      }
      if (count > 4) {
        score = y * y4 + u * u4 + v * v4 - h4;
        if (score > best) {
          best = score;
          ink = 4;
        }
        if (y * y5 + u * u5 + v * v5 - h5 > best) ink = 5;
      }
      y -= inkY[ink];
      u -= inkU[ink];
      v -= inkV[ink];
      // A colour that the panel cannot make would pile up error without limit.
      if (u > mostU) u = mostU;
      else if (u < leastU) u = leastU;
      if (v * v > 2.25) v = v > 0 ? 1.5 : -1.5;
    }
    indices[rowStart + x] = ink;

    // The cell behind has been read, so it can take its share for the next row.
    errorY[behind] = belowY + y * 0.1875;
    errorU[behind] = belowU + u * 0.1875;
    errorV[behind] = belowV + v * 0.1875;
    belowY = lastY * 0.0625 + y * 0.3125;
    belowU = lastU * 0.0625 + u * 0.3125;
    belowV = lastV * 0.0625 + v * 0.3125;
    lastY = y;
    lastU = u;
    lastV = v;
  }
  errorY[last] = belowY;
  errorU[last] = belowU;
  errorV[last] = belowV;
}
