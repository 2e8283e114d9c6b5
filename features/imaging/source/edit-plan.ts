import { beforeTurning, magnification, shownRect } from '../crop';
import type { Crop } from '../recipe';
import type { Edit, Rect, Size } from '../types';

export const JPEG_QUALITY = 0.95;
/** At 8 MP, the usual 12 MP photo is halved once and a panorama keeps its height. */
export const WORKING_PIXELS = 8_000_000;
/** Phones can show no longer side as one texture. */
const LONGEST_SIDE = 16_000;

const isSameSize = (a: Size, b: Size): boolean => a.width === b.width && a.height === b.height;

/** Returns the power of two that brings a picture within `pixels`. Exact halves average every pixel, so nothing aliases. */
export function reductionFor({ width, height }: Size, pixels: number): number {
  let divisor = 1;
  while ((width * height) / divisor ** 2 > pixels || Math.max(width, height) / divisor > LONGEST_SIDE) divisor *= 2;
  return divisor;
}

/** Shrinks from `divisor` times the size down to it, by at most half at a step, since Android aliases otherwise. */
function halvings({ width, height }: Size, divisor: number): Edit[] {
  return divisor > 1
    ? [...halvings({ width: width * 2, height: height * 2 }, divisor / 2), { resize: { width, height } }]
    : [];
}

/** A decoded picture is first trimmed to a size that halves exactly. */
export function planWorkingCopy(picture: Size): Edit[] {
  const divisor = reductionFor(picture, WORKING_PIXELS);
  const [width, height] = [picture.width, picture.height].map((side) => side - (side % divisor) || side);
  const trim: Edit[] = isSameSize({ width, height }, picture) ? [] : [{ crop: { left: 0, top: 0, width, height } }];
  return [...trim, ...halvings({ width: Math.ceil(width / divisor), height: Math.ceil(height / divisor) }, divisor)];
}

/**
 * The one uneven step blurs, so it comes early, while a pixel is small, and all others are exact halves. Close to a half
 * it would turn fine stripes into bands, so it then enlarges a little instead.
 */
function shrink(rect: Rect, target: Size, picture: Size): Edit[] {
  const first = Math.min(rect.width / target.width, rect.height / target.height) >= 6 ? 2 : 1;
  const [width, height] = [rect.width, rect.height].map((side) => Math.floor(Math.round(side) / first) * first || 1);
  const left = Math.round(Math.min(picture.width - width, rect.left));
  const top = Math.round(Math.min(picture.height - height, rect.top));
  const rest = Math.max(width / target.width, height / target.height) / first;
  const nearest = 2 ** Math.ceil(Math.log2(rest / 1.5));
  return [
    ...(isSameSize({ width, height }, picture) ? [] : [{ crop: { left, top, width, height } }]),
    ...halvings({ width: width / first, height: height / first }, first),
    ...halvings(target, nearest > rest ? nearest * 2 : rest),
  ];
}

/** A whole source pixel is large here, so it enlarges first and takes the exact cut from that. */
function enlarge(rect: Rect, factor: number, target: Size): Edit[] {
  const [left, top] = [Math.floor(rect.left), Math.floor(rect.top)];
  // The allowance keeps rounding error from reaching past the picture's edge.
  const width = Math.ceil(rect.left + rect.width - 1e-6) - left;
  const height = Math.ceil(rect.top + rect.height - 1e-6) - top;
  const large = {
    width: Math.max(target.width, Math.round(width * factor)),
    height: Math.max(target.height, Math.round(height * factor)),
  };
  const exact = {
    left: Math.min(large.width - target.width, Math.round((rect.left - left) * factor)),
    top: Math.min(large.height - target.height, Math.round((rect.top - top) * factor)),
    ...target,
  };
  return [{ crop: { left, top, width, height } }, { resize: large }, { crop: exact }];
}

/** Returns the size of what `viewport` shows of a picture, before any turn. */
export function cutSize(picture: Size, crop: Crop, viewport: Size): Size {
  const rect = shownRect(crop, picture, viewport);
  const factor = magnification(crop, picture, viewport);
  const [width, height] = [rect.width, rect.height].map((side) => Math.max(1, Math.round(side * factor)));
  return { width, height };
}

/**
 * Plans the cut of what `viewport` shows, which is smaller than `viewport` by any margin. A picture
 * that already has that size needs no step.
 */
export function planCrop(picture: Size, crop: Crop, viewport: Size): Edit[] {
  const rect = shownRect(crop, picture, viewport);
  const factor = magnification(crop, picture, viewport);
  const cut = cutSize(picture, crop, viewport);
  const edits = factor > 1 + 1e-9 ? enlarge(rect, factor, cut) : shrink(rect, cut, picture);
  if (crop.rotation === 0) return edits;
  // iOS rounds a turned size down, so a turn is always followed by the exact size.
  return [...edits, { rotate: crop.rotation * 90 }, { resize: beforeTurning(cut, crop.rotation) }];
}
