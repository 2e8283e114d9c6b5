// A code is a band of rows that flip often between two tones, mostly at the same places as the row above.
import { sumOf } from '@/utils/sum-of';
import { asRgba32 } from '../pixels';
import { twoTonesOf } from '../tones';
import type { Pixels } from '../types';
import { bandsIn, type Row } from './rows';

/** A code is at least this many rows high. */
const LEAST_HEIGHT = 16;
/** Each row of a code has at least the first number of flips, and its rows average at least the second. */
const [LEAST_FLIPS, MEAN_FLIPS] = [3, 5.5];
const LEAST_ALIGNED = 0.62;
/** A logo may cover this much of a code. */
const MOST_OTHER_COLORS = 0.1;
/** Even a soft code is mostly near one tone or the other, and a photo of railings is not. */
const MOST_MIDDLE_TONES = 0.38;

export interface Code {
  /** This is its middle row. */
  row: number;
  /** Its width and height are shares of the picture's. */
  width: number;
  height: number;
  /** The row above has this share of its flips too. */
  aligned: number;
}

export function findCodes({ width, height, data }: Pixels, rows: Row[]): Code[] {
  const rgba32 = asRgba32(data);
  return bandsIn(
    rows.map(({ flips }) => flips.count),
    LEAST_FLIPS,
    LEAST_HEIGHT,
  ).flatMap(([first, end]) => {
    const band = rows.slice(first, end).map(({ flips }) => flips);
    const count = sumOf(band, (flips) => flips.count);
    const [left, right] = [sumOf(band, (flips) => flips.first), sumOf(band, (flips) => flips.last)].map((sum) =>
      Math.round(sum / band.length),
    );
    const darkShare = sumOf(band, (flips) => flips.dark) / band.length / (right - left);
    const aligned = sumOf(band, (flips) => flips.aligned) / count;
    if (count < band.length * MEAN_FLIPS || aligned < LEAST_ALIGNED || Math.abs(darkShare - 0.5) > 0.2) return [];
    const area = Int32Array.from(
      { length: (right - left) * band.length },
      (_, at) => rgba32[(first + (at % band.length)) * width + left + Math.floor(at / band.length)],
    );
    const { otherShare, middleShare } = twoTonesOf(area);
    if (otherShare > MOST_OTHER_COLORS || middleShare > MOST_MIDDLE_TONES) return [];
    return { row: (first + end) >> 1, width: (right - left) / width, height: band.length / height, aligned };
  });
}
