// A table's rules are often too faint to pass for strokes, but nothing else is so long, straight and even.
import { isAlike, type Cells } from './text-cells';
import { BLACK, WHITE } from './text-inks';

const LEAST_LENGTH = 24;
const LEAST_DEPTH = 8;

export function drawRules({ columns, shades }: Cells, out: Int32Array): void {
  const width = columns * 2;
  // Every rule crosses one of these lines.
  for (let x = 0; x < width; x += LEAST_LENGTH) drawCrossing(shades, out, x, shades.length, width, 1);
  for (let at = 0; at < shades.length; at += LEAST_LENGTH * width) drawCrossing(shades, out, at, at + width, 1, width);
}

/** How much lighter a pixel is than both sides, or darker if negative. At a mere step it is 0. */
function ridgeAt(shades: Int32Array, at: number, across: number): number {
  const own = shades[at] >> 24;
  const before = own - (shades[at - across * 2] >> 24);
  const after = own - (shades[at + across * 2] >> 24);
  return before * after <= 0 ? 0 : before * before < after * after ? before : after;
}

function drawCrossing(
  shades: Int32Array,
  out: Int32Array,
  start: number,
  end: number,
  across: number,
  along: number,
): void {
  for (let at = start + across * 2; at < end - across * 2; at += across) {
    const shade = shades[at];
    const rise = (shade >> 24) - (shades[at - across] >> 24);
    if (rise === 0 || rise * ((shade >> 24) - (shades[at + across] >> 24)) < 0) continue;
    const sign = rise > 0 ? 1 : -1;
    const ground = rise > 0 ? BLACK : WHITE;
    if (
      out[at - across * 2] !== ground ||
      out[at + across * 2] !== ground ||
      out[at - across] !== ground ||
      ridgeAt(shades, at, across) * sign < LEAST_DEPTH
    )
      continue;
    const from = endOfRule(shades, at, across, -along, sign);
    const to = endOfRule(shades, at, across, along, sign);
    if (to - from >= LEAST_LENGTH * along)
      for (let on = from; on <= to; on += along) if (out[on] === ground) out[on] = rise > 0 ? WHITE : BLACK;
  }
}

/** It steps over a gap of three pixels, where another rule crosses. */
function endOfRule(shades: Int32Array, start: number, across: number, along: number, sign: number): number {
  let last = start;
  for (let at = start + along; (at - last) / along <= 4; at += along)
    if (
      isAlike(shades[at], shades[start]) &&
      isAlike(shades[at], shades[at + along]) &&
      ridgeAt(shades, at, across) * sign >= LEAST_DEPTH / 2
    )
      last = at;
  return last + along;
}
