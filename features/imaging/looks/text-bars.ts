// A bar's edge that falls inside a dot takes a share of the dots along it. Rounded, thin bars no longer scan.
import type { Cells } from './text-cells';
import type { TextInks } from './text-inks';

/** Bars are at least twice this long, and three or more of their edges lie within this of a cell. */
const REACH = 9;
const SAME_LIGHTNESS = 16;
/** For four dots along a bar. */
const THRESHOLDS = [0.17, 0.6, 0.4, 0.83];

/** Draws a cell if it lies in a barcode, and says whether it did. `corner` is its first pixel. */
export function drawBars(cells: Cells, cell: number, corner: number, inks: TextInks, out: Int32Array): boolean {
  const { columns, shades, darkest, lightest } = cells;
  const width = columns * 2;
  const middle = (darkest[cell] + lightest[cell]) / 2;
  const isUpright = crossesBars(shades, corner, 1, width, middle);
  if (!isUpright && !crossesBars(shades, corner, width, 1, middle)) return false;

  // A run of thin bars is all grey, so black and white are looked for further off.
  const further = isUpright ? 2 : width;
  const dark = Math.min(darkest[cell - further], darkest[cell + further], darkest[cell]);
  const light = Math.max(lightest[cell - further], lightest[cell + further], lightest[cell]);
  for (const at of [corner, corner + 1, corner + width, corner + width + 1]) {
    const threshold = dark + (light - dark) * THRESHOLDS[(isUpright ? at / width : at % width) & 3];
    out[at] = shades[at] > threshold ? inks.light(light) : inks.dark(dark);
  }
  return true;
}

/** Whether steps of `across` from `centre` cross bars that run in steps of `along`. */
function crossesBars(shades: Int32Array, centre: number, across: number, along: number, middle: number): boolean {
  const reach = REACH * along;
  const most = (SAME_LIGHTNESS << 24) * (SAME_LIGHTNESS << 24);
  let edges = 0;
  for (let at = centre - REACH * across, end = centre + REACH * across; at < end; at += across) {
    const shade = shades[at];
    const before = shade - shades[at - reach];
    const after = shade - shades[at + reach];
    // Past the picture's ends these are not numbers, which fails too.
    if (!(before * before <= most && after * after <= most)) return false;
    if (shade > middle !== shades[at + across] > middle) edges += 1;
  }
  return edges >= 3;
}
