// This says what a picture holds. docs/pictures.md gives each measure's reason.
import { sumOf } from '@/utils/sum-of';
import { bandsIn, type Measures, type Row } from './rows';

/** A row through about three letters has this many edges. */
const LEAST_EDGES = 9;
/** A line of writing is between these heights, in rows. */
const [LEAST_LINE, MOST_LINE] = [3, 30];

export interface PictureTraits {
  /** It has flat areas, as grass has not, and little shading, so it was not photographed or painted. */
  isDrawn: boolean;
  /** Much of it is one tone, as a screen is round its photos. */
  hasPage: boolean;
  isBlank: boolean;
  /** Its flat areas have two tones at most. `hasBothTones` adds that it has much of each. */
  isTwoToned: boolean;
  hasBothTones: boolean;
  lines: number;
  /** It has a line of writing that stands out even from a photograph. */
  hasCaption: boolean;
}

type Strength = 'faint' | 'stark';

/** Writing is a low band with quiet rows above and below, longer than it is high, of strokes higher than they are wide. */
function countLines(rows: Row[], strength: Strength): number {
  const strokes = rows.map((row) => row[strength]);
  return bandsIn(
    strokes.map((row) => row.close),
    LEAST_EDGES,
    LEAST_LINE,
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

export function traitsOf({ width, rows, flats }: Measures): PictureTraits {
  const [shaded, sharp] = [sumOf(rows, (row) => row.shaded), sumOf(rows, (row) => row.sharp)];
  const [pixels, flat] = [width * rows.length, sumOf(flats, Number)];
  const [commonest, next] = [...flats].sort((a, b) => b - a);
  const isTwoToned = commonest + next >= flat * 0.95;
  return {
    isDrawn: flat > pixels / 10 && shaded <= Math.min((pixels - flat) * 0.4, sharp * 2),
    hasPage: commonest > pixels / 3,
    isBlank: sharp === 0,
    isTwoToned,
    hasBothTones: isTwoToned && next > pixels / 50,
    lines: countLines(rows, 'faint'),
    hasCaption: countLines(rows, 'stark') > 0,
  };
}
