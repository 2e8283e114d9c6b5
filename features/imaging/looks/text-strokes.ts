// A pixel in a gap takes its background's ink, or a contrasting one if it is part of a stroke.
import { distance } from '../pixels';
import type { Contrasts } from './text-gaps';
import type { TextInks } from './text-inks';
import { VISIBLE, type Gap, type Page } from './text-regions';

/** In a soft picture a stroke ends at half its full contrast. A sharp one may be thinner than a dot, and needs only this share. */
const SHARP_SHARE = 0.38;
/** Reducing a picture blurs shut the spaces in and between small letters. */
const SHARPENING = 0.6;
/** Regions with one ink are parted by an outline if their edge is crisp. Round a small label it would crowd the words. */
const OUTLINE = { leastContrast: 60, widestEdge: 4, leastSide: 32 };
/** A line this long is a rule, which shows even if it is fainter than a stroke. Close to a stronger edge it is ringing. */
const RULE = { length: 12, clearances: [-5, -3, 3, 5] };

export function drawGaps(
  page: Page,
  found: Contrasts,
  inks: TextInks,
  out: Int32Array,
  index: number,
  until: number,
): void {
  const { width, rgba32, gaps, gapNumbers } = page;
  const { contrasts, isAfter, isSoft } = found;
  const [share, sharpening] = isSoft ? [0.5, 0] : [SHARP_SHARE, SHARPENING];
  while (index < until) {
    const gap = gaps[index++];
    const { start, step, end, before, after, edge, peak } = gap;
    if (peak < 0) continue;
    // A pixel that is just a mix of the two regions has half their contrast at most.
    let least = edge / 2 > before.faintestMark ? edge / 2 : before.faintestMark;
    let summit = peak;
    let full = edge;
    if (contrasts[peak] > least) {
      // A gap may only graze a stroke or a corner, so the full contrast is found by climbing.
      summit = climb(contrasts, peak, width);
      full = Math.max(edge, contrasts[summit], gaps[gapNumbers[summit] - 1].edge);
      if (full < VISIBLE && (full < VISIBLE / 2 || !isRule(rgba32, summit, step, step === 1 ? width : 1))) least = full;
    }
    let needsOutline = before.ink === after.ink && edge >= OUTLINE.leastContrast && isOutlined(gap);

    for (let at = start, strokeInk = 0, strokeOn = 0; at < end; at += step) {
      if (gapNumbers[at] !== index) continue;
      const ink = isAfter[at] ? after.ink : before.ink;
      const own = contrasts[at];
      let isStroke = false;
      if (needsOutline && (isAfter[at] || at + step === end)) {
        isStroke = true;
        needsOutline = false;
      } else if (own > least) {
        const around =
          (contrasts[at - 1] | 0) + (contrasts[at + 1] | 0) + (contrasts[at - width] | 0) + (contrasts[at + width] | 0);
        isStroke = own + (own * 4 - around) * sharpening > full * share;
      }
      if (isStroke && strokeOn !== ink) {
        strokeOn = ink;
        strokeInk = (inks.isLight(ink) ? inks.dark : inks.light)(rgba32[summit]);
      }
      out[at] = isStroke ? strokeInk : ink;
    }
  }
}

function isOutlined({ start, step, end, before, after }: Gap): boolean {
  if (end - start > OUTLINE.widestEdge * step) return false;
  return [before.group, after.group].every(
    (box) => Math.min(box.right - box.left, box.bottom - box.top) >= OUTLINE.leastSide,
  );
}

function climb(contrasts: Int16Array, at: number, width: number): number {
  for (let from = -1; from !== at;) {
    from = at;
    if (contrasts[from - 1] > contrasts[at]) at = from - 1;
    if (contrasts[from + 1] > contrasts[at]) at = from + 1;
    if (contrasts[from - width] > contrasts[at]) at = from - width;
    if (contrasts[from + width] > contrasts[at]) at = from + width;
  }
  return at;
}

function isRule(rgba32: Int32Array, at: number, across: number, along: number): boolean {
  const differs = (offset: number): number => distance(rgba32[at], rgba32[at + offset]);
  const runsOn = (reach: number): boolean =>
    Math.max(differs(reach * along), differs((reach / 2) * along)) < VISIBLE / 4;
  return (
    [RULE.length, -RULE.length].some(runsOn) && RULE.clearances.every((reach) => differs(reach * across) < VISIBLE * 2)
  );
}
