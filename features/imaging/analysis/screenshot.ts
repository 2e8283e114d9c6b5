// This finds the content of a phone's screenshot. Lengths are shares of its width, which the system's bars scale with.
import type { ContentArea } from '../framing';
import { distance, asRgba32 } from '../pixels';
import type { Pixels } from '../types';
import { bandsIn } from './rows';

/** Faint print is fainter still in a reduced copy, so even this step counts as a mark. */
const LEAST_STEP = 12;
/** A system bar lies within this of its end of the screen, and its icons are no higher than the second. */
const [BAR_DEPTH, ICON_HEIGHT] = [0.13, 0.055];
/** A screenshot may have rounded corners. */
const CORNER = 0.04;
/** This much is left round the content. A code needs more, to scan. */
const PADDING = { words: 0.012, code: 0.07 };

/** A clock and a battery are at the ends of the status bar, and nothing is in its middle. */
function isStatusBar(marks: number[]): boolean {
  return marks.some((x) => x > 0.85) && !marks.some((x) => x > 0.42 && x < 0.55);
}

/** A home indicator or a row of three buttons is wide and centred, and has few edges. */
function isNavigationBar(marks: number[], mostInRow: number): boolean {
  const [left, right] = [Math.min(...marks), Math.max(...marks)];
  return Math.abs(left + right - 1) < 0.06 && left < 0.42 && mostInRow <= (left > 0.12 ? 24 : 12);
}

/** Returns the content between both bars, and then with the lower bar too, for a panel too tall for the first. */
export function findContentAreas({ width, height, data }: Pixels, hasCode: boolean): ContentArea[] {
  const rgba32 = asRgba32(data);
  // It notes where each edge starts and ends, since dense print is one long edge.
  const marks = Array.from({ length: height }, (_, y) => {
    const edges: number[] = [];
    const corner = Math.min(y, height - 1 - y) < BAR_DEPTH * width ? Math.ceil(CORNER * width) : 0;
    for (let x = corner + 1, at = y * width + x, wasEdge = false; x <= width - corner; x++, at++) {
      const isEdge =
        x < width - corner && rgba32[at] !== rgba32[at - 1] && distance(rgba32[at], rgba32[at - 1]) >= LEAST_STEP;
      if (isEdge !== wasEdge) edges.push(x / width);
      wasEdge = isEdge;
    }
    return edges;
  });
  const bands = bandsIn(
    marks.map(({ length }) => length),
    1,
    1,
  );
  if (bands.length < 2) return [];
  const isLow = ([first, end]: number[]): boolean => end - first <= ICON_HEIGHT * width;
  const [highest, lowest] = [bands[0], bands[bands.length - 1]];
  const hasTopBar = highest[1] <= BAR_DEPTH * width && isLow(highest) && isStatusBar(marks.slice(...highest).flat());
  const lowestRows = marks.slice(...lowest);
  const hasBottomBar =
    lowest[0] >= height - BAR_DEPTH * width &&
    isLow(lowest) &&
    isNavigationBar(lowestRows.flat(), Math.max(...lowestRows.map(({ length }) => length)));

  const padding = PADDING[hasCode ? 'code' : 'words'];
  return (hasBottomBar ? [lowest[0] - 1, height] : [height]).flatMap((to) => {
    const from = hasTopBar ? highest[1] + 1 : 0;
    const kept = bands.filter(([first, end]) => first >= from - 1 && end <= to + 1);
    if (kept.length === 0) return [];
    const rows = marks.slice(kept[0][0], kept[kept.length - 1][1]).filter(({ length }) => length > 0);
    const left = Math.max(0, Math.min(...rows.map((row) => row[0])) - padding);
    const right = Math.min(1, Math.max(...rows.map((row) => row[row.length - 1])) + padding);
    const top = Math.max(from, kept[0][0] - padding * width) / height;
    const bottom = Math.min(to, kept[kept.length - 1][1] + padding * width) / height;
    return { rect: { left, top, width: right - left, height: bottom - top }, from: from / height, to: to / height };
  });
}
