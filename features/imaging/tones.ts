import { distance, lumaOf, rgbOf, packRgb } from './pixels';

const MOST_SAMPLES = 600;
/** This share of a picture may be specks or a stray edge. */
const STRAY = 0.01;
/** A colour may stray from a mix of the two tones by this share of their distance, and always by the second number. */
const [NOISE_SHARE, LEAST_NOISE] = [0.08, 12];

/** Steps of the golden ratio cover any width evenly, where a fixed step could keep to a few columns. */
export function sampleOf(rgba32: Int32Array, count: number): number[] {
  return Array.from(
    { length: count },
    (_, taken) => rgba32[((taken * 0.6180339887 * rgba32.length) | 0) % rgba32.length],
  );
}

export interface TwoTones {
  darkest: number;
  lightest: number;
  /** This share of its colours is no mix of the two. A code or a grey photo has none. */
  otherShare: number;
  /** This share lies in the middle third between them. */
  middleShare: number;
}

export function twoTonesOf(rgba32: Int32Array): TwoTones {
  const count = Math.min(MOST_SAMPLES, rgba32.length);
  const colors = sampleOf(rgba32, count);
  const keys = Int32Array.from(colors, (color, at) => lumaOf(color) * count + at).sort();
  const [darkest, lightest] = [STRAY, 1 - STRAY].map((share) => colors[keys[Math.floor(count * share)] % count]);
  const [[r0, g0, b0], [r1, g1, b1]] = [rgbOf(darkest), rgbOf(lightest)];
  const [least, range] = [lumaOf(darkest), lumaOf(lightest) - lumaOf(darkest) || 1];
  const noise = Math.max(LEAST_NOISE, distance(darkest, lightest) * NOISE_SHARE);
  const tones = { darkest, lightest, otherShare: 0, middleShare: 0 };
  for (const color of colors) {
    const share = Math.max(0, Math.min(1, (lumaOf(color) - least) / range));
    const mix = packRgb([r0 + (r1 - r0) * share, g0 + (g1 - g0) * share, b0 + (b1 - b0) * share]);
    if (distance(color, mix) > noise) tones.otherShare += 1 / count;
    if (share > 1 / 3 && share < 2 / 3) tones.middleShare += 1 / count;
  }
  return tones;
}
