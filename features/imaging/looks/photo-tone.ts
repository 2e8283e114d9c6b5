import { lumaOf, wordsOf } from '../pixels';
import type { Pixels } from '../types';

/**
 * Each look raises a picture's mean level by a gain, which may clip a share of the pixels, and then by a gamma. Each
 * goes only as far as its aim.
 */
const LIFTS = {
  photo: { gainAim: 0.44, mostGain: 3, clipped: 0.005, gammaAim: 0.28, leastGamma: 0.6, mostGamma: 1 },
  brighter: { gainAim: 0.52, mostGain: 5, clipped: 0.01, gammaAim: 0.48, leastGamma: 0.5, mostGamma: 0.78 },
};
const SAMPLES = 2500;
/** The most colour that a grey photo shows, from compression or a scanner's tint. */
const GREY_CHROMA = 10;

export interface Tone {
  /** For each luma, its new level and the factor for its chroma. */
  levels: number[];
  chromas: number[];
  isGrey: boolean;
}

/** The level above which `share` of a histogram lies. */
function topOf(counts: number[], share: number): number {
  let below = counts.reduce((sum, count) => sum + count) * (1 - share);
  return counts.findIndex((count) => (below -= count) < 0);
}

function sample({ data }: Pixels): { mean: number; peaks: number[]; chromas: number[] } {
  const words = wordsOf(data);
  const [peaks, chromas] = [0, 1].map(() => new Array<number>(256).fill(0));
  let sum = 0;
  // Steps of the golden ratio cover any width evenly, where a fixed step could keep to a few columns.
  for (let taken = 0, count = words.length; taken < SAMPLES; taken++) {
    const word = words[(((taken * 0.6180339887) % 1) * count) | 0];
    const r = word & 255;
    const g = (word >> 8) & 255;
    const b = (word >> 16) & 255;
    const peak = r > g ? (r > b ? r : b) : g > b ? g : b;
    sum += lumaOf(word);
    peaks[peak]++;
    chromas[peak - (r < g ? (r < b ? r : b) : g < b ? g : b)]++;
  }
  return { mean: sum / SAMPLES / 255, peaks, chromas };
}

/** A dim photo leaves too few dots to draw its shapes. A well-lit one is left as it is, since dark inks print light. */
export function measureTone(pixels: Pixels, look: keyof typeof LIFTS): Tone {
  const { gainAim, mostGain, clipped, gammaAim, leastGamma, mostGamma } = LIFTS[look];
  const { mean, peaks, chromas } = sample(pixels);
  const gain = Math.max(1, Math.min(mostGain, gainAim / mean, 255 / topOf(peaks, clipped)));
  const gamma = Math.max(leastGamma, Math.min(mostGamma, Math.log(gammaAim) / Math.log(Math.min(0.99, mean * gain))));
  const gained = Array.from({ length: 256 }, (_, luma) => Math.min(1, (luma * gain) / 255));
  return {
    levels: gained.map((value) => Math.round(255 * value ** gamma)),
    // Chroma follows the gain in full and the gamma by half, so that skin turns neither pale nor orange.
    chromas: gained.map((value) => (value > 0 ? gain * value ** ((gamma - 1) / 2) : 0)),
    isGrey: topOf(chromas, 0.002) * gain <= GREY_CHROMA,
  };
}
