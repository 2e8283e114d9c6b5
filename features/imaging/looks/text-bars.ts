// A barcode's edge that falls inside a dot takes that share of the dots along it. Rounded to whole dots, thin bars do not scan.
import { distance, lumaOf } from '../pixels';
import { BLACK, WHITE } from './text-inks';
import { VISIBLE } from './text-regions';

/** Bars run on evenly for this far, and have this many edges with no wider space between. No lettering does. */
const [LENGTH, LEAST_EDGES, WIDEST] = [16, 20, 20];
/** The light on each side of a barcode is part of it. */
const QUIET_ZONE = 8;
/** Four dots in turn along a bar take these thresholds. */
const THRESHOLDS = [0.17, 0.6, 0.4, 0.83];

export function drawBarcodes(rgba32: Int32Array, width: number, out: Int32Array): void {
  const height = rgba32.length / width;
  for (let y = 0; y + LENGTH < height; y += LENGTH / 2) findAcross(rgba32, out, y * width, 1, (y + 1) * width, width);
  for (let x = 0; x + LENGTH < width; x += LENGTH / 2) findAcross(rgba32, out, x, width, rgba32.length + x, 1);
}

/** Walks one line in steps of `across`, looking for bars that run on in steps of `along`. */
function findAcross(
  rgba32: Int32Array,
  out: Int32Array,
  start: number,
  across: number,
  end: number,
  along: number,
): void {
  let [first, last, edges, lastRise] = [0, 0, 0, 0];
  for (let at = start + across, previous = rgba32[start], level = lumaOf(previous); at <= end; at += across) {
    const pixel = rgba32[at];
    if (pixel === previous && at < end) continue;
    const rise = lumaOf(pixel) - level;
    previous = pixel;
    level += rise;
    if (rise < VISIBLE && rise > -VISIBLE && at < end) continue;
    const isEven =
      at < end &&
      distance(pixel, rgba32[at + LENGTH * along]) < VISIBLE &&
      distance(pixel, rgba32[at + (LENGTH / 2) * along]) < VISIBLE;
    if (!isEven || at - last > WIDEST * across) {
      const [from, to] = [Math.max(start, first - QUIET_ZONE * across), Math.min(end, last + QUIET_ZONE * across)];
      if (edges >= LEAST_EDGES) draw(rgba32, out, { from, first, last, to, across, along });
      edges = 0;
    }
    if (!isEven || (edges > 0 && rise * lastRise > 0)) continue;
    if (edges++ === 0) first = at;
    last = at;
    lastRise = rise;
  }
}

/** The bars lie from `first` to `last`, and with their quiet zones from `from` to `to`. */
type Bars = Record<'from' | 'first' | 'last' | 'to' | 'across' | 'along', number>;

function draw(rgba32: Int32Array, out: Int32Array, { from, first, last, to, across, along }: Bars): void {
  const levels = Array.from({ length: (to - from) / across }, (_, place) => lumaOf(rgba32[from + place * across]));
  const [dark, light] = [Math.min(...levels), Math.max(...levels)];
  levels.forEach((level, place) => {
    const [at, share] = [from + place * across, (level - dark) / (light - dark)];
    if ((at < first - across || at > last + across) && share < THRESHOLDS[3]) return;
    for (let dot = 0; dot <= LENGTH; dot++) out[at + dot * along] = share > THRESHOLDS[dot & 3] ? WHITE : BLACK;
  });
}
