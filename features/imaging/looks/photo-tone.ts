import { asRgba32 } from '../pixels';
import { sampleOf } from '../tones';
import type { Pixels } from '../types';

/** Each look raises a picture's mean level by a gain and then by a gamma. Each goes only as far as its aim. */
const LIFTS = {
  photo: { gainAim: 0.46, mostGain: 2.5, gammaAim: 0.32, leastGamma: 0.62, mostGamma: 1 },
  brighter: { gainAim: 0.52, mostGain: 5, gammaAim: 0.5, leastGamma: 0.5, mostGamma: 0.7 },
};
/** The gain may take this share of a picture to full brightness. */
const CLIPPED = 0.01;
/** A lamp is burnt out already, and covers at most this share. Its glow covers as much again. */
const LAMP = { level: 230, mostShare: 0.08 };
/** Without its lamp, a dim photo has nothing brighter than this. */
const DIM_LEVEL = 150;
const SAMPLES = 1500;
/** A grey photo shows this much colour at most, from compression or a scanner's tint. */
const GREY_CHROMA = 10;

export type PhotoLook = keyof typeof LIFTS;

export interface Tone {
  gain: number;
  /** These give a new level and a factor for chroma. They go by the highest channel, so that none clips and hues hold. */
  levels: number[];
  chromas: number[];
  isGrey: boolean;
}

/** Returns the level above which `share` of a histogram lies. */
function topOf(counts: number[], share: number): number {
  let below = SAMPLES * (1 - share);
  return counts.findIndex((count) => (below -= count) < 0);
}

function sample({ data }: Pixels): { mean: number; peaks: number[]; chromas: number[] } {
  const [peaks, chromas] = [0, 1].map(() => new Array<number>(256).fill(0));
  let sum = 0;
  for (const pixel of sampleOf(asRgba32(data), SAMPLES)) {
    const r = pixel & 255;
    const g = (pixel >> 8) & 255;
    const b = (pixel >> 16) & 255;
    const peak = r > g ? (r > b ? r : b) : g > b ? g : b;
    sum += 0.2126 * r + 0.7152 * g + 0.0722 * b;
    peaks[peak]++;
    chromas[peak - (r < g ? (r < b ? r : b) : g < b ? g : b)]++;
  }
  return { mean: sum / SAMPLES / 255, peaks, chromas };
}

/** A dim photo leaves too few dots to draw its shapes. A well-lit one is left as it is, since dark inks print light. */
export function measureTone(pixels: Pixels, look: PhotoLook): Tone {
  const { gainAim, mostGain, gammaAim, leastGamma, mostGamma } = LIFTS[look];
  const { mean: wholeMean, peaks, chromas } = sample(pixels);
  const lampShare = peaks.slice(LAMP.level).reduce((sum, count) => sum + count) / SAMPLES;
  const topWithoutLamp = topOf(peaks, CLIPPED + lampShare * 2);
  const hasLamp = lampShare <= LAMP.mostShare && topWithoutLamp <= DIM_LEVEL;
  const mean = hasLamp ? Math.max(0, wholeMean - lampShare) / (1 - lampShare) : wholeMean;
  const gain = Math.max(
    1,
    Math.min(mostGain, gainAim / mean, 255 / (hasLamp ? topWithoutLamp : topOf(peaks, CLIPPED))),
  );
  const gamma = Math.max(leastGamma, Math.min(mostGamma, Math.log(gammaAim) / Math.log(Math.min(0.99, mean * gain))));
  const gained = peaks.map((_, peak) => Math.min(1, (peak * gain) / 255));
  return {
    gain,
    levels: gained.map((value) => 255 * value ** gamma),
    // Chroma follows the gain in full and the gamma by half, so that skin turns neither pale nor orange.
    chromas: gained.map((value, peak) => peak && (255 * value ** ((gamma + 1) / 2)) / peak),
    isGrey: topOf(chromas, 0.002) * gain <= GREY_CHROMA,
  };
}
