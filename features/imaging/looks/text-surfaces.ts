// Pages, cards, buttons and the insides of thick strokes: each is one colour for as far as it reaches, and takes one ink.
import { inBands, type Pace } from '@/utils/pace';
import { fenced, isAlike, NOISE, type Cells } from './text-cells';
import { BLACK, WHITE, type TextInks } from './text-inks';

/** Of the 12 pixels round a cell. A surface is at least three thick somewhere, as the strokes of small print are not. */
const MOST_UNLIKE = 4;
/** In cells. Anything smaller may be part of a letter or a code. */
const LARGE = 60;
/** Further than this from the middle, a large bare surface's own lightness says which ink it takes. */
const CLEARLY = 56;
/** In lightness: about one small letter's worth of marks, and a step that is meant to be seen. */
const [LEAST_MARKS, LEAST_STEP] = [150, 30];
const CELLS_BETWEEN_PAUSES = 3000;

interface Surface {
  ink: number;
  shade: number;
  /** Counts of cells: all, those that hold nothing else, and those with no grain either. */
  size: number;
  flat: number;
  smooth: number;
  /** How much lighter it is than the marks on it, and than other surfaces along its shore. */
  overMarks: number;
  overOthers: number;
  shore: number;
}

export interface Grounds {
  /** The first stands for none, and has no ink. */
  surfaces: Surface[];
  /** The darkest and the lightest surface in or beside each cell, which may be one, and their shades there. */
  lower: Int32Array;
  upper: Int32Array;
  lowShades: Int32Array;
  highShades: Int32Array;
  /** Where a cell holds some of a large surface with no grain, its shade. */
  drawn: Int32Array;
  drawnCells: number;
}

interface Flood extends Grounds {
  /** The last surface to take in each cell. */
  holder: Int32Array;
  /** The cells of the surface in hand, and its shade at each. */
  queue: Int32Array;
  carried: Int32Array;
}

const newSurface = (shade: number): Surface => ({
  ink: 0,
  shade,
  size: 1,
  flat: 0,
  smooth: 0,
  overMarks: 0,
  overOthers: 0,
  shore: 0,
});

export async function findGrounds(cells: Cells, inks: TextInks, pace?: Pace): Promise<Grounds> {
  const { columns, rows, most } = cells;
  const count = columns * rows;
  const [lower, upper, lowShades, highShades, queue, carried] = Array.from({ length: 6 }, () => new Int32Array(count));
  const [holder, drawn, surfaces] = [fenced(cells, -1), fenced(cells, 1), [newSurface(0)]];
  const flood: Flood = { surfaces, lower, upper, lowShades, highShades, drawn, drawnCells: 0, holder, queue, carried };

  let sincePause = 0;
  for (let seed = nextSeed(cells, holder, 0); seed < count; seed = nextSeed(cells, holder, seed)) {
    const surface = newSurface(most[seed]);
    queue[0] = seed;
    carried[0] = lowShades[seed] = highShades[seed] = surface.shade;
    holder[seed] = lower[seed] = upper[seed] = surfaces.push(surface) - 1;
    for (let done = 0; done < surface.size; done += CELLS_BETWEEN_PAUSES) {
      sincePause += spread(cells, flood, done) - done;
      if (sincePause < CELLS_BETWEEN_PAUSES) continue;
      sincePause = 0;
      await pace?.();
    }
    if (surface.flat >= LARGE && isDrawn(surface, carried)) markDrawn(flood, surface.size);
  }
  await inBands(rows, columns, pace, (firstRow, endRow) => weigh(cells, flood, firstRow * columns, endRow * columns));
  for (const surface of surfaces.slice(1)) surface.ink = inkOf(surface, inks);
  return flood;
}

function nextSeed({ columns, shades, least, most }: Cells, holder: Int32Array, cell: number): number {
  const width = columns * 2;
  const noise = NOISE;
  const ring = [
    -width - 1,
    width * 2 + 2,
    -width + 2,
    width * 2 - 1,
    -width,
    width * 2,
    -1,
    2,
    1 - width,
    width * 2 + 1,
    width - 1,
    width + 2,
  ];
  for (const count = holder.length; cell < count; cell++) {
    if (holder[cell] !== 0) continue;
    const lightness = most[cell] >> 24;
    if (lightness - (least[cell] >> 24) > noise) continue;
    const corner = cell * 4 - (cell % columns) * 2;
    let spare = MOST_UNLIKE;
    for (let at = 0; at < 12 && spare >= 0; at++) {
      const step = (shades[corner + ring[at]] >> 24) - lightness;
      if (step > noise || step < -noise) spare -= 1;
    }
    if (spare >= 0) break;
  }
  return cell;
}

/**
 * Takes the latest surface some way further, and says how far. From one flat cell to the next it follows uneven light.
 * Through other cells it goes only where its shade is, and so between letters and round a tight label.
 */
function spread({ columns, least, most }: Cells, flood: Flood, done: number): number {
  const { surfaces, lower, upper, lowShades, highShades, holder, queue, carried } = flood;
  const id = surfaces.length - 1;
  const surface = surfaces[id];
  let { size, flat, smooth } = surface;
  const noise = NOISE;
  // A drawn page must not follow a photo's shading, or small grey print.
  const grain = (most[queue[0]] >> 24) - (least[queue[0]] >> 24) <= 1 ? 1 : noise;
  const steps = [-1, 1, -columns, columns];
  const alike = isAlike;
  for (const stop = done + CELLS_BETWEEN_PAUSES; done < size && done < stop; done++) {
    const cell = queue[done];
    const light = most[cell];
    const span = (light >> 24) - (least[cell] >> 24);
    let shade = carried[done];
    if (light !== shade && span <= grain && alike(light, shade)) shade = light;
    if (span <= noise) flat += 1;
    if (span <= 1) smooth += 1;
    for (let way = 0; way < 4; way++) {
      const next = cell + steps[way];
      const held = holder[next];
      if (held === id || held < 0) continue;
      if (lower[next] === 0) {
        lower[next] = upper[next] = id;
        lowShades[next] = highShades[next] = shade;
      } else if (shade < lowShades[next]) {
        lower[next] = id;
        lowShades[next] = shade;
      } else if (shade > highShades[next]) {
        upper[next] = id;
        highShades[next] = shade;
      }
      const lightThere = most[next];
      if (held !== 0 && (lightThere >> 24) - (least[next] >> 24) <= noise) continue;
      if (lightThere === shade || alike(lightThere, shade) || alike(least[next], shade)) {
        holder[next] = id;
        queue[size] = next;
        carried[size++] = shade;
      }
    }
  }
  surface.size = size;
  surface.flat = flat;
  surface.smooth = smooth;
  surface.shade = carried[size >> 1];
  return done;
}

/** A sky has no grain either, so only the page itself may be a gradient. */
function isDrawn({ size, flat, smooth }: Surface, carried: Int32Array): boolean {
  const levels = [0.1, 0.3, 0.5, 0.7, 0.9].map((share) => carried[Math.floor(size * share)] >> 24);
  return smooth >= flat * 0.7 && (size > carried.length / 5 || Math.max(...levels) - Math.min(...levels) <= 2);
}

function markDrawn(flood: Flood, size: number): void {
  const { drawn, queue, carried } = flood;
  for (let at = 0; at < size; at++) drawn[queue[at]] = carried[at];
  flood.drawnCells += size;
}

function weigh(
  { least, most }: Cells,
  { surfaces, lower, upper, lowShades, highShades }: Grounds,
  start: number,
  end: number,
): void {
  for (let cell = start; cell < end; cell++) {
    if (least[cell] === most[cell] && lower[cell] === upper[cell]) continue;
    const darker = surfaces[lower[cell]];
    const lighter = surfaces[upper[cell]];
    const low = lowShades[cell] >> 24;
    const high = highShades[cell] >> 24;
    const below = low - (least[cell] >> 24);
    const above = (most[cell] >> 24) - high;
    if (below > LEAST_STEP) darker.overMarks += below;
    if (above > LEAST_STEP) lighter.overMarks -= above;
    if (darker === lighter) continue;
    darker.overOthers -= high - low;
    lighter.overOthers += high - low;
    darker.shore += 1;
    lighter.shore += 1;
  }
}

/** What is written on a surface must show. A bare one must show against what lies round it. */
function inkOf({ shade, flat, overMarks, overOthers, shore }: Surface, inks: TextInks): number {
  const isLarge = flat >= LARGE;
  let lightness = shade >> 24;
  if (Math.abs(overMarks) >= LEAST_MARKS) lightness = overMarks;
  else if ((!isLarge || Math.abs(lightness) < CLEARLY) && Math.abs(overOthers) > LEAST_STEP * shore)
    lightness = overOthers;
  const isLight = lightness >= 0;
  return isLarge ? inks.solid(shade) || (isLight ? WHITE : BLACK) : (isLight ? inks.light : inks.dark)(shade);
}
