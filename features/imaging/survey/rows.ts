import { inBands, type Pace } from '@/utils/pace';
import { wordsOf } from '../pixels';
import type { Pixels } from '../types';

/** A rise or fall of this many levels is the side of a stroke. */
const SWING = 28;
const SHARP = 12;

/** Sums along one row of pixels, or over a band of rows. */
export interface Measures {
  /** Where a rise turns into a fall or the reverse, and the heights of those swings. */
  turns: number;
  swing: number;
  /** The distance between turns, taking a long one as a gap between words and not in full. */
  spacing: number;
  /** Pixels that change a little both across and down, as shading and grain do and a drawn gradient does not. */
  shaded: number;
  /** Pixels at a sharp edge. */
  sharp: number;
  /** Pixels that change clearly in both directions, which a straight edge of a card or a bar does not. */
  curved: number;
  /** How much the picture changes at its edges, and how much of that is in both directions at once. */
  change: number;
  slant: number;
}

export const NOTHING: Measures = {
  turns: 0,
  swing: 0,
  spacing: 0,
  shaded: 0,
  sharp: 0,
  curved: 0,
  change: 0,
  slant: 0,
};

export async function measureRows({ width, height, data }: Pixels, pace?: Pace): Promise<Measures[]> {
  const words = wordsOf(data);
  const rows: Measures[] = [];
  let above = lumasOf(words.subarray(0, width));
  await inBands(height, width * 2, pace, (firstRow, endRow) => {
    for (let y = firstRow; y < endRow; y++) {
      const row = lumasOf(words.subarray(y * width, (y + 1) * width));
      rows.push({ ...measureStrokes(row), ...measureTexture(row, above) });
      above = row;
    }
  });
  return rows;
}

function lumasOf(words: Int32Array): Uint8Array {
  const lumas = new Uint8Array(words.length);
  for (let x = 0, width = words.length; x < width; x++) {
    const word = words[x];
    lumas[x] = ((word & 255) * 77 + ((word >> 8) & 255) * 150 + ((word >> 16) & 255) * 29) >> 8;
  }
  return lumas;
}

function measureStrokes(row: Uint8Array): Pick<Measures, 'turns' | 'swing' | 'spacing'> {
  const longest = row.length / 16;
  let [turns, swing, spacing, direction, turnedAt] = [0, 0, 0, 0, 0];
  let from = row[0];
  let peak = from;
  for (let x = 1, width = row.length; x < width; x++) {
    const rise = row[x] - peak;
    if (rise * direction > 0) peak = row[x];
    else if (rise >= SWING || rise <= -SWING) {
      if (direction !== 0) {
        turns += 1;
        swing += (peak - from) * direction;
        spacing += Math.min(longest, x - turnedAt);
      }
      direction = rise > 0 ? 1 : -1;
      from = peak;
      peak = row[x];
      turnedAt = x;
    }
  }
  return { turns, swing, spacing };
}

function measureTexture(row: Uint8Array, above: Uint8Array): Omit<Measures, 'turns' | 'swing' | 'spacing'> {
  let [shaded, sharp, curved, change, slant] = [0, 0, 0, 0, 0];
  for (let x = 1, width = row.length; x < width; x++) {
    const level = row[x];
    let across = level - row[x - 1];
    let down = level - above[x];
    if (across === 0 && down === 0) continue;
    if (across < 0) across = -across;
    if (down < 0) down = -down;
    const most = across > down ? across : down;
    const least = across + down - most;
    if (least >= 2) curved += 1;
    if (most >= SHARP) {
      sharp += 1;
      change += most;
      slant += least;
    } else if (least > 0) shaded += 1;
  }
  return { shaded, sharp, curved, change, slant };
}
