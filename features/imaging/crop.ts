// Worklets, so that gestures use the same geometry on the UI thread. A worklet must be declared before its callers.
import type { DeviceModel } from '@/features/devices/types';
import type { Crop } from './recipe';
import type { Rect, Size } from './types';

/** The zoom that shows all of a picture, whatever the viewport's shape and the turn. */
export const WHOLE = 0;
/** Likewise, with margin on all four sides, for a code whose file has none. */
export const BORDERED = -1;
/** This leaves a QR code of 29 modules the four that it needs on each side. */
const INSIDE_BORDER = 29 / 37;
export const FILLING_CROP: Crop = { x: 0.5, y: 0.5, scale: 1, rotation: 0 };

function clamp(value: number, least: number, most: number): number {
  'worklet';
  return Math.min(most, Math.max(least, value));
}

/** A size as it lies along the picture's own axes. */
export function beforeTurning({ width, height }: Size, rotation: number): Size {
  'worklet';
  return rotation % 2 === 1 ? { width: height, height: width } : { width, height };
}

/** Pixels of the picture for each point of `viewport`, when it just fills it and when it just fits inside. */
export function fits(picture: Size, viewport: Size, rotation: number): { filling: number; whole: number } {
  'worklet';
  const shape = beforeTurning(viewport, rotation);
  const [across, down] = [picture.width / shape.width, picture.height / shape.height];
  return { filling: Math.min(across, down), whole: Math.max(across, down) };
}

/** From the whole picture up to 8, but a tiny picture always keeps some 16 pixels in view. */
function boundedScale({ scale, rotation }: Crop, picture: Size, viewport: Size): number {
  'worklet';
  const { filling, whole } = fits(picture, viewport, rotation);
  return clamp(scale, filling / whole, clamp(Math.min(picture.width, picture.height) / 16, 1, 8));
}

/** Along one side: inside the picture if there is room, and otherwise centred on it. */
function spanStart(centre: number, length: number, limit: number): number {
  'worklet';
  return length > limit ? (limit - length) / 2 : clamp(centre * limit - length / 2, 0, limit - length);
}

/** What `viewport` takes in, in fractional pixels of the picture. Whatever lies past an edge is margin. */
export function visibleRect(crop: Crop, picture: Size, viewport: Size): Rect {
  'worklet';
  const shape = beforeTurning(viewport, crop.rotation);
  const scale = boundedScale(crop, picture, viewport) * (crop.scale === BORDERED ? INSIDE_BORDER : 1);
  const fit = fits(picture, viewport, crop.rotation).filling / scale;
  const width = Math.min(picture.width / Math.min(1, scale), shape.width * fit);
  const height = Math.min(picture.height / Math.min(1, scale), shape.height * fit);
  return {
    left: spanStart(crop.x, width, picture.width),
    top: spanStart(crop.y, height, picture.height),
    width,
    height,
  };
}

/** The part of the picture that is on show, without the margin. */
export function shownRect(crop: Crop, picture: Size, viewport: Size): Rect {
  const { left, top, width, height } = visibleRect(crop, picture, viewport);
  return {
    left: Math.max(0, left),
    top: Math.max(0, top),
    width: Math.min(picture.width, width),
    height: Math.min(picture.height, height),
  };
}

/** The crop with the centre and zoom that are really on show. */
function settled(crop: Crop, picture: Size, viewport: Size): Crop {
  'worklet';
  const { left, top, width, height } = visibleRect(crop, picture, viewport);
  const scale = boundedScale(crop, picture, viewport);
  return {
    ...crop,
    x: (left + width / 2) / picture.width,
    y: (top + height / 2) / picture.height,
    scale: crop.scale < scale ? Math.min(WHOLE, crop.scale) : scale,
  };
}

/** Points of `viewport` for each pixel of the picture. */
export function magnification(crop: Crop, picture: Size, viewport: Size): number {
  'worklet';
  return beforeTurning(viewport, crop.rotation).width / visibleRect(crop, picture, viewport).width;
}

/** Moves the picture by a distance in the viewport. The result may reach past an edge. */
function shifted(crop: Crop, dx: number, dy: number, picture: Size, viewport: Size): Crop {
  'worklet';
  const points = magnification(crop, picture, viewport);
  const along = [dx, dy, -dx, -dy];
  return {
    ...crop,
    x: crop.x - along[crop.rotation] / points / picture.width,
    y: crop.y - along[(crop.rotation + 1) % 4] / points / picture.height,
  };
}

export function dragged(crop: Crop, dx: number, dy: number, picture: Size, viewport: Size): Crop {
  'worklet';
  return settled(shifted(settled(crop, picture, viewport), dx, dy, picture, viewport), picture, viewport);
}

/** Zooms about a point of the viewport, which stays under the fingers. */
export function zoomed(
  crop: Crop,
  factor: number,
  focus: { x: number; y: number },
  picture: Size,
  viewport: Size,
): Crop {
  'worklet';
  if (crop.scale <= WHOLE && factor <= 1) return crop;
  const dx = focus.x - viewport.width / 2;
  const dy = focus.y - viewport.height / 2;
  const centred = shifted(settled(crop, picture, viewport), -dx, -dy, picture, viewport);
  const scale = boundedScale(crop, picture, viewport) * factor;
  return settled(shifted({ ...centred, scale }, dx, dy, picture, viewport), picture, viewport);
}

export function turned(crop: Crop): Crop {
  return { ...crop, rotation: (crop.rotation + 1) % 4 };
}

export function panelSize({ widthPx, heightPx }: DeviceModel): Size {
  return { width: widthPx, height: heightPx };
}

/** The largest size of `shape`'s proportions inside `bounds`. */
export function fitInside(shape: Size, bounds: Size): Size {
  const factor = Math.max(0, Math.min(bounds.width / shape.width, bounds.height / shape.height));
  return { width: shape.width * factor, height: shape.height * factor };
}
