import type { Rgb } from '@/features/devices/types';
import { cardCells, seenAs } from '@/features/imaging/test-card';
import type { StandInTag } from '@/features/nfc/stand-in/stand-in-tag';
import { ORIENTATIONS } from '@/features/set-up/orientations';

const WHITE = 1;
// Jest's sandbox makes each look-up of a global slow.
const { floor, max, min } = Math;

/**
 * What an owner does with the eight small pictures: finds the one that the screen shows, enlarged and on white.
 * Undefined is stripes, noise or wrong colours.
 */
export function matchOn({ screen, panel: { width } }: StandInTag, palette: readonly Rgb[]) {
  let [left, right, top, bottom] = [Infinity, 0, Infinity, 0];
  screen.forEach((ink, at) => {
    if (ink === WHITE) return;
    const [x, y] = [at % width, floor(at / width)];
    [left, right, top, bottom] = [min(left, x), max(right, x + 1), min(top, y), y + 1];
  });
  const matches = ORIENTATIONS.filter(({ seen }) => {
    const small = seenAs(cardCells(palette), seen);
    const cell = (right - left) / small.width;
    if (cell !== (bottom - top) / small.height) return false;
    for (let y = top; y < bottom; y++) {
      for (let x = left; x < right; x++) {
        const at = floor((y - top) / cell) * small.width + floor((x - left) / cell);
        if (screen[y * width + x] !== small.indices[at]) return false;
      }
    }
    return true;
  });
  expect(matches.length).toBeLessThanOrEqual(1);
  return matches.at(0);
}
