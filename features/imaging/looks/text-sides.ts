import { inBands, type Pace } from '@/utils/pace';
import { isWithin } from '../pixels';
import { lightnessOf, type Cells } from './text-cells';
import { BLACK, WHITE, type TextInks } from './text-inks';

/** A neighbourhood that spans no more than this is flat. */
const FLAT_SPAN = 35;
/** One that spans this much lightness surely holds a stroke or a true edge. */
const STRONG_SPAN = 110;
const INVERTED_SPAN = 50;
/** A flat patch of fewer cells is the inside of a letter or a code, and no surface. */
const SURFACE_CELLS = 24;
/** JPEG keeps lightness well, and smears colour. */
const [SAME_LIGHTNESS, SAME_CHANNEL] = [18, 64];
/** Outside these, a surface's own lightness says which it is. */
const CLEARLY = { dark: 70, light: 180 };
/** About how many pixels' work a cell takes. */
const CELL_COST = 6;

/** A flat cell ends up settled, or loose if its patch was too small to be sure of. */
const [EDGE, FLAT, SETTLED, LOOSE] = [1, 2, 3, 4];

export const [DARK_GROUND, LIGHT_GROUND] = [1, 2];

export interface Sides {
  /** The inks of each cell's darker and lighter pixels. They are the same where it has no edge to draw. */
  dark: Int32Array;
  light: Int32Array;
  /** Which sides of each cell belong to a surface. */
  grounds: Uint8Array;
}

function isSameColor(a: number, b: number): boolean {
  const lighter = (a >> 24) - (b >> 24);
  return a === b || (lighter <= SAME_LIGHTNESS && lighter >= -SAME_LIGHTNESS && isWithin(a, b, SAME_CHANNEL));
}

/**
 * Chooses two inks for each cell. A colour keeps one ink for as far as it reaches, so a surface has no halo at its
 * edges and a letter has no fringe. Surfaces choose first, then strong edges, then faint ones.
 */
export async function chooseSides(cells: Cells, inks: TextInks, pace?: Pace): Promise<Sides> {
  const { columns, rows, stride, darkest, lightest, plain } = cells;
  const count = darkest.length;
  const [dark, light, queue] = [0, 1, 2].map(() => new Int32Array(count));
  const reached: number[] = [];
  const grounds = new Uint8Array(count);
  const kinds = new Uint8Array(count);
  const spanOf = (cell: number): number => (lightest[cell] >> 24) - (darkest[cell] >> 24);
  const steps = [-1, 1, -stride, stride];

  /** Runs `visit` on each cell that is of `kind` when its turn comes. */
  const forEach = (kind: number, visit: (cell: number) => void) =>
    inBands(rows, columns * CELL_COST, pace, (firstRow, endRow) => {
      const kindOf = kinds;
      for (let row = firstRow; row < endRow; row++)
        for (let cell = row * stride, end = cell + columns; cell < end; cell++) if (kindOf[cell] === kind) visit(cell);
    });

  /** Carries a colour's ink from a cell through the edge cells that hold that colour. */
  function spread(from: number, color: number, ink: number, isSurface: boolean): void {
    reached[0] = from;
    for (let waiting = 1; waiting > 0;) {
      const cell = reached[--waiting];
      for (let way = 0; way < 4; way++) {
        const next = cell + steps[way];
        const kind = kinds[next];
        if (kind !== EDGE && kind !== LOOSE) continue;
        // Beside two other tones, a plain cell could fall on either side of their middle.
        const own = kind === LOOSE ? lightest[next] : plain[next];
        if (own !== 0 && isSameColor(color, own)) {
          kinds[next] = SETTLED;
          dark[next] = light[next] = ink;
          reached[waiting++] = next;
        } else if (kind === EDGE) {
          const isDarkSide = color - darkest[next] < lightest[next] - color;
          const side = isDarkSide ? dark : light;
          if (side[next] !== 0 || !isSameColor(color, (isDarkSide ? darkest : lightest)[next])) continue;
          side[next] = ink;
          if (isSurface) grounds[next] |= isDarkSide ? DARK_GROUND : LIGHT_GROUND;
          reached[waiting++] = next;
        }
      }
    }
  }

  /** Connected flat cells take one ink, which follows uneven light. They are light if what touches them is darker. */
  function inkPatch(seed: number): void {
    const shore: number[] = [];
    let size = 1;
    let sum = 0;
    let overEdges = 0;
    queue[0] = seed;
    kinds[seed] = SETTLED;
    for (let at = 0; at < size; at++) {
      const cell = queue[at];
      const own = lightest[cell] >> 24;
      sum += own;
      for (let way = 0; way < 4; way++) {
        const next = cell + steps[way];
        const kind = kinds[next];
        if (kind === FLAT) {
          kinds[next] = SETTLED;
          queue[size++] = next;
        } else if (kind === EDGE) {
          overEdges += own + own - (darkest[next] >> 24) - (lightest[next] >> 24);
          shore.push(cell);
        }
      }
    }
    const color = lightest[queue[size >> 1]];
    const lightness = lightnessOf((sum / size) << 24);
    const isSurface = size >= SURFACE_CELLS;
    const isClear = overEdges === 0 || (isSurface && (lightness < CLEARLY.dark || lightness > CLEARLY.light));
    const isLight = isClear ? lightness >= 128 : overEdges > 0;
    const ink = isSurface ? inks.solid(color) || (isLight ? WHITE : BLACK) : (isLight ? inks.light : inks.dark)(color);
    for (let at = 0; at < size; at++) dark[queue[at]] = light[queue[at]] = ink;
    if (!isSurface) return queue.subarray(0, size).forEach((cell) => (kinds[cell] = LOOSE));
    for (const cell of shore) {
      spread(cell, lightest[cell], ink, true);
      if (darkest[cell] !== lightest[cell]) spread(cell, darkest[cell], ink, true);
    }
  }

  /** What no surface has claimed is a stroke, and must stand out from the other side whichever of them is darker. */
  function inkStrokes(cell: number): void {
    // White on a pale page is a card or a bubble more often than a word, and likewise black on a dark one.
    const mayInvert = spanOf(cell) >= INVERTED_SPAN;
    if (light[cell] === 0) {
      light[cell] = mayInvert && inks.isLight(dark[cell]) ? BLACK : inks.light(lightest[cell]);
      spread(cell, lightest[cell], light[cell], false);
    }
    if (dark[cell] === 0) {
      const ground = light[cell];
      dark[cell] = mayInvert && ground === BLACK ? WHITE : inks.isLight(ground) ? inks.dark(darkest[cell]) : BLACK;
      spread(cell, darkest[cell], dark[cell], false);
    }
    // A bubble of a middle tone can take the same ink as the words in it.
    if (mayInvert && kinds[cell] === EDGE && light[cell] === dark[cell]) {
      if (light[cell] === WHITE && !(grounds[cell] & LIGHT_GROUND)) light[cell] = BLACK;
      else if (dark[cell] === BLACK && !(grounds[cell] & DARK_GROUND)) dark[cell] = WHITE;
    }
  }

  await forEach(0, (cell) => {
    kinds[cell] = isWithin(darkest[cell], lightest[cell], FLAT_SPAN) ? FLAT : EDGE;
  });
  await forEach(FLAT, inkPatch);
  await forEach(EDGE, (cell) => spanOf(cell) >= STRONG_SPAN && inkStrokes(cell));
  await forEach(EDGE, inkStrokes);
  return { dark, light, grounds };
}
