// What is written on a region decides its ink, and a bare region contrasts with the one that it lies on.
import { sumOf } from '@/utils/sum-of';
import { forEachBand, type YieldToUi } from '@/utils/yield-to-ui';
import { distance, lumaOf } from '../pixels';
import { GAP_WORK, type Contrasts } from './text-gaps';
import type { TextInks } from './text-inks';
import { VISIBLE, type Page, type Region } from './text-regions';

/** Fewer crossings of marks than this, or than this share of all, may be specks. */
const [LEAST_CROSSINGS, LEAST_SHARE] = [6, 0.15];
const LIGHTNESS_NOISE = 24;
/** A scanner needs the middle of a QR code's finder pattern solid, so decorative cracks up to this strength are closed. */
const FINDER_CRACKS = 0.67;

/** The gaps show this of one group of regions. */
interface Surroundings {
  /** Each mark on it has its lightness, the group's own lightness there, and the number of gaps that cross it. */
  marks: [mark: number, beneath: number, crossings: number][];
  /** This many gaps lead from it to each region whose group has a larger box. */
  contacts: Map<Region, number>;
  background?: Region;
  /** It is compared with this group, which it meets, if nothing else decides. */
  neighbour?: Region;
}

const boxArea = ({ left, top, right, bottom }: Region): number => (right - left) * (bottom - top);

export async function chooseInks(page: Page, found: Contrasts, inks: TextInks, yieldToUi?: YieldToUi): Promise<void> {
  const groups = page.regions.filter((region) => region === region.group).sort((a, b) => boxArea(b) - boxArea(a));
  const seen = new Map(groups.map((group): [Region, Surroundings] => [group, { marks: [], contacts: new Map() }]));
  await forEachBand(page.gaps.length, GAP_WORK, yieldToUi, (first, end) => readGaps(page, found, seen, first, end));

  for (const [group, own] of seen) {
    const background = (own.background = backgroundOf(group, own));
    if (background)
      seen
        .get(background.group)!
        .marks.push([lumaOf(group.color), lumaOf(background.color), own.contacts.get(background)!]);
    for (const outer of own.contacts.keys()) [own.neighbour, seen.get(outer.group)!.neighbour] = [outer, group];
  }
  await yieldToUi?.();
  // The outermost come first, so that each background has its ink before what lies on it.
  for (const [group, own] of seen) {
    const ink = (takesLightInk(group, own, inks) ? inks.light : inks.dark)(group.color);
    for (const member of group.members) member.ink = ink;
    const ring = own.background?.group;
    if (ring && isCentredIn(group, ring) && isCentredIn(ring, seen.get(ring)!.background?.group))
      group.faintestMark = distance(group.color, ring.color) * FINDER_CRACKS;
  }
}

function readGaps(page: Page, found: Contrasts, seen: Map<Region, Surroundings>, index: number, until: number): void {
  const { rgba32, gaps } = page;
  const { contrasts, isAfter } = found;
  for (; index < until; index++) {
    const { before, after, edge, peak } = gaps[index];
    if (peak < 0) continue;
    if (contrasts[peak] >= edge / 2 + VISIBLE) {
      const { group, color } = isAfter[peak] ? after : before;
      const { marks } = seen.get(group)!;
      // A page of print has thousands, and its first few hundred tell enough.
      if (marks.length < 300 || index % 8 === 0)
        marks.push([lumaOf(rgba32[peak]), lumaOf(color), marks.length < 300 ? 1 : 8]);
    } else if (before.group !== after.group) {
      const outer = boxArea(before.group) >= boxArea(after.group) ? before : after;
      const { contacts } = seen.get(outer === before ? after.group : before.group)!;
      contacts.set(outer, (contacts.get(outer) ?? 0) + 1);
    }
  }
}

/** A group lies on the one that it meets most, if larger ones run along a good part of its edge. */
function backgroundOf({ left, top, right, bottom }: Region, { contacts }: Surroundings): Region | undefined {
  let background: Region | undefined;
  let [most, all] = [0, 0];
  contacts.forEach((count, outer) => {
    if (count > most) [background, most] = [outer, count];
    all += count;
  });
  return all > (right - left + bottom - top) / 2 ? background : undefined;
}

function totalOf(marks: Surroundings['marks']): { crossings: number; mark: number; beneath: number } {
  const crossings = sumOf(marks, (each) => each[2]);
  const meanOf = (part: 0 | 1): number => sumOf(marks, (each) => each[part] * each[2]) / crossings;
  return { crossings, mark: meanOf(0), beneath: meanOf(1) };
}

function takesLightInk(group: Region, { marks, background, neighbour }: Surroundings, inks: TextInks): boolean {
  const bare = { crossings: 0, mark: lumaOf((neighbour ?? group).color), beneath: lumaOf(group.color) };
  let written = marks.length > 0 ? totalOf(marks) : bare;
  if (background?.ink) {
    // Marks that lean to the background's tone may be holes, as in a large O, and do not make a letter a card.
    const tones = [written.beneath, lumaOf(background.color)];
    const [darkest, lightest] = [Math.min(...tones) - LIGHTNESS_NOISE, Math.max(...tones) + LIGHTNESS_NOISE];
    const least = Math.max(LEAST_CROSSINGS, written.crossings * LEAST_SHARE);
    written = totalOf(marks.filter(([mark]) => mark < darkest || mark > lightest));
    if (written.crossings < least) return !inks.isLight(background.ink);
  }
  // Its own tone counts too, so that a dark page with a black card on it stays dark.
  return written.beneath - written.mark > (128 - written.beneath) / 2;
}

/** Returns whether two groups are squares, or circles, with the proportions of a QR code's finder pattern. */
function isCentredIn(inner: Region, outer: Region | undefined): boolean {
  if (!outer) return false;
  const side = outer.right - outer.left;
  const insets = [
    inner.left - outer.left,
    inner.top - outer.top,
    outer.right - inner.right,
    outer.bottom - inner.bottom,
  ];
  return (
    Math.abs(outer.bottom - outer.top - side) <= 2 && insets.every((inset) => Math.abs(inset - side / 6) < side / 12)
  );
}
