import { inflate } from 'pako';
import { asRgba32 } from '../pixels';
import { levelsOfLight, toLinear } from '../srgb';
import { viewOf, type PngParts } from './chunks';

const CICP_P3 = 12;
const ICC_RED_ENTRY = 0x7258595a;
/** P3's red primary has this X in an ICC profile, where sRGB's has 0.436. */
const P3_RED_X = 0.515;

/** iPhones draw in Display P3. Read as sRGB, those numbers give dull colours and impure inks. */
export function isDisplayP3({ cICP, iCCP }: PngParts['chunks']): boolean {
  if (cICP) return cICP[0] === CICP_P3;
  if (!iCCP) return false;
  const profile = viewOf(inflate(iCCP.subarray(iCCP.indexOf(0) + 2)));
  for (let index = 0; index < profile.getUint32(128); index++) {
    const entry = 132 + index * 12;
    if (profile.getUint32(entry) !== ICC_RED_ENTRY) continue;
    return Math.abs(profile.getInt32(profile.getUint32(entry + 4) + 8) / 65536 - P3_RED_X) < 0.01;
  }
  return false;
}

const INPUT_STEPS = 4096;
const OUTPUT_STEPS = 8192;
let tables: { light: number[]; level: number[] } | undefined;

/** Converts a row of 8-bit or 16-bit Display P3 and alpha, which has a buffer of its own, into `rgba`. */
export function convertP3Row(row: Uint8Array, depth: number, rgba: Uint8Array): void {
  tables ??= {
    light: Array.from({ length: INPUT_STEPS }, (_, step) => toLinear(step / (INPUT_STEPS - 1)) * OUTPUT_STEPS),
    level: levelsOfLight(OUTPUT_STEPS),
  };
  const { light, level } = tables;
  const top = OUTPUT_STEPS;
  // Read this way, a sample's high byte is lowest. An 8-bit one is its own low byte, which stretches it to full range.
  const samples = depth === 16 ? new Uint16Array(row.buffer) : row;
  const toLow = depth - 4;
  const rgba32 = asRgba32(rgba);
  let red = -1;
  let green = 0;
  let blue = 0;
  let color = 0;
  for (let at = 0, x = 0, width = rgba32.length; x < width; at += 4, x++) {
    const nextRed = samples[at];
    const nextGreen = samples[at + 1];
    const nextBlue = samples[at + 2];
    if (nextRed !== red || nextGreen !== green || nextBlue !== blue) {
      red = nextRed;
      green = nextGreen;
      blue = nextBlue;
      const r = light[((red & 255) << 4) | (red >> toLow)];
      const g = light[((green & 255) << 4) | (green >> toLow)];
      const b = light[((blue & 255) << 4) | (blue >> toLow)];
      const red709 = 1.22494 * r - 0.22494 * g + 0.5;
      const green709 = 1.04206 * g - 0.04206 * r + 0.5;
      const blue709 = 1.09827 * b - 0.01964 * r - 0.07863 * g + 0.5;
      color =
        (red709 < 0 ? 0 : red709 > top ? 255 : level[red709 | 0]) |
        ((green709 < 0 ? 0 : green709 > top ? 255 : level[green709 | 0]) << 8) |
        ((blue709 < 0 ? 0 : blue709 > top ? 255 : level[blue709 | 0]) << 16);
    }
    rgba32[x] = color | (samples[at + 3] << 24);
  }
}
