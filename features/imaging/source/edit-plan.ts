import { beforeTurning, magnification, shownRect } from '../crop';
import type { Crop } from '../recipe';
import type { Edit, Rect, Size } from '../types';

export const JPEG_QUALITY = 0.95;
/** 8 MP, so that the usual 12 MP photo is halved once and a panorama keeps its height. */
export const WORKING_PIXELS = 8_000_000;
/** The longest side that phones can show as one texture. */
const LONGEST_SIDE = 16_000;

const isSameSize = (a: Size, b: Size): boolean => a.width === b.width && a.height === b.height;

/** The power of two that brings a picture within `pixels`. Exact halves average every pixel, so nothing aliases. */
export function reductionFor({ width, height }: Size, pixels: number): number {
  let divisor = 1;
  while ((width * height) / divisor ** 2 > pixels || Math.max(width, height) / divisor > LONGEST_SIDE) divisor *= 2;
  return divisor;
}

/** Cuts out about `rect`, trimmed to whole multiples of `divisor`, and halves it until it is that much smaller. */
function cutAndHalve(rect: Rect, divisor: number, picture: Size): { edits: Edit[]; size: Size } {
  const snap = (start: number, length: number, limit: number): [number, number] => {
    const whole = Math.min(Math.round(length / divisor), Math.floor(limit / divisor)) * divisor || limit;
    return [Math.max(0, Math.min(limit - whole, Math.round(start + (length - whole) / 2))), whole];
  };
  const [left, width] = snap(rect.left, rect.width, picture.width);
  const [top, height] = snap(rect.top, rect.height, picture.height);
  const cut = { left, top, width, height };
  const edits: Edit[] = isSameSize(cut, picture) ? [] : [{ crop: cut }];
  let size = { width, height };
  for (let rest = divisor; rest > 1; rest /= 2) {
    size = { width: Math.ceil(size.width / 2), height: Math.ceil(size.height / 2) };
    edits.push({ resize: size });
  }
  return { edits, size };
}

/** From a decoded picture to its working copy. */
export function planWorkingCopy({ width, height }: Size): Edit[] {
  const whole = { left: 0, top: 0, width, height };
  return cutAndHalve(whole, reductionFor(whole, WORKING_PIXELS), whole).edits;
}

/** A whole source pixel is large here, so it enlarges first and takes the exact cut from that. */
function enlarge(rect: Rect, factor: number, target: Size): { edits: Edit[]; size: Size } {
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
  return { edits: [{ crop: { left, top, width, height } }, { resize: large }, { crop: exact }], size: target };
}

/** The size of what `viewport` shows of a picture, before any turn. */
export function cutSize(picture: Size, crop: Crop, viewport: Size): Size {
  const rect = shownRect(crop, picture, viewport);
  const factor = magnification(crop, picture, viewport);
  const [width, height] = [rect.width, rect.height].map((side) => Math.max(1, Math.round(side * factor)));
  return { width, height };
}

/**
 * From a picture to the part of it that `viewport` shows, which is smaller than `viewport` by any margin. A picture
 * that already has that size needs no step.
 */
export function planCrop(picture: Size, crop: Crop, viewport: Size): Edit[] {
  const rect = shownRect(crop, picture, viewport);
  const factor = magnification(crop, picture, viewport);
  const cut = cutSize(picture, crop, viewport);
  const target = beforeTurning(cut, crop.rotation);
  const shrink = 1 / factor;
  const { edits, size } =
    shrink < 1 - 1e-9
      ? enlarge(rect, factor, cut)
      : cutAndHalve(rect, 2 ** Math.floor(Math.log2(shrink + 1e-9)), picture);
  // iOS rounds a turned size down, so a turn is always followed by the exact size.
  if (crop.rotation !== 0) return [...edits, { rotate: crop.rotation * 90 }, { resize: target }];
  return isSameSize(size, target) ? edits : [...edits, { resize: target }];
}
