// What a picture holds. docs/pictures.md gives each measure's reason.
import type { Measures, Row } from './rows';

/** In a row: about three letters, and the sparsest row of a small code. */
const LEAST_EDGES = { line: 9, code: 4 };
/** In rows. */
const [LEAST_LINE, MOST_LINE, LEAST_CODE] = [3, 30, 16];

export interface Contents {
  /** Not photographed or painted: it has flat areas, as grass has not, and little shading. */
  isDrawn: boolean;
  /** Much of it is one tone, as a screen is round its photos. */
  hasPage: boolean;
  isBlank: boolean;
  isTwoToned: boolean;
  lines: number;
  /** A line that stands out even from a photograph. */
  hasCaption: boolean;
  /** The share of its height that codes take. */
  codeShare: number;
  /** A row through the first code, or −1. */
  codeRow: number;
}

type Strength = 'faint' | 'stark';

const sumOf = <T>(items: T[], valueOf: (item: T) => number): number =>
  items.reduce((sum, item) => sum + valueOf(item), 0);

/** Runs of busy rows, each as its first row and the one after its last. */
function bandsIn(edges: number[], least: number): [number, number][] {
  const bands: [number, number][] = [];
  for (let first = 0, end = 0; first < edges.length; first = end + 1) {
    for (end = first; edges[end] >= least;) end++;
    if (end - first >= LEAST_LINE) bands.push([first, end]);
  }
  return bands;
}

/** Writing is a low band with quiet rows above and below, longer than it is high, of strokes higher than they are wide. */
function countLines(rows: Row[], strength: Strength): number {
  const strokes = rows.map((row) => row[strength]);
  return bandsIn(
    strokes.map((row) => row.close),
    LEAST_EDGES.line,
  ).filter(([first, end]) => {
    const band = strokes.slice(first, end);
    const height = band.length;
    const edges = sumOf(band, (row) => row.close) / height;
    const length = sumOf(band, (row) => row.length) / height;
    const isQuiet = (y: number): boolean => (strokes[y]?.close ?? 0) <= edges / 4;
    const standsAlone = [first - 1, first - 2].some(isQuiet) && [end, end + 1].some(isQuiet);
    return standsAlone && height <= MOST_LINE && length > height * 2 && length / edges <= 3 + height / 4;
  }).length;
}

/** A high band of stark edges, which are nearly all square, or mostly so where they are many and small. */
function isCode(band: Row[]): boolean {
  const edges = sumOf(band, (row) => row.stark.edges);
  const isStark = edges >= sumOf(band, (row) => row.faint.edges) * 0.75;
  const squareness = sumOf(band, (row) => row.square) / sumOf(band, (row) => row.sharp);
  return band.length >= LEAST_CODE && isStark && squareness >= (edges / band.length >= 12 ? 0.6 : 0.9);
}

export function contentsOf({ width, rows, flats }: Measures): Contents {
  const [shaded, sharp] = [sumOf(rows, (row) => row.shaded), sumOf(rows, (row) => row.sharp)];
  const [pixels, flat] = [width * rows.length, sumOf(flats, Number)];
  const [commonest, next] = [...flats].sort((a, b) => b - a);
  const codes = bandsIn(
    rows.map((row) => row.stark.edges),
    LEAST_EDGES.code,
  )
    .map((band) => rows.slice(...band))
    .filter(isCode);
  return {
    isDrawn: flat > pixels / 10 && shaded <= Math.min((pixels - flat) * 0.4, sharp * 2),
    hasPage: commonest > pixels / 3,
    isBlank: sharp === 0,
    isTwoToned: commonest + next >= flat * 0.95,
    lines: countLines(rows, 'faint'),
    hasCaption: countLines(rows, 'stark') > 0,
    codeRow: rows.indexOf(codes[0]?.[LEAST_CODE >> 1]),
    codeShare: sumOf(codes, (band) => band.length) / rows.length,
  };
}
