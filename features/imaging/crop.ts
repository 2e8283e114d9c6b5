// These are worklets, so that gestures use the same geometry on the UI thread. Each must be declared before its callers.
import type { DeviceModel } from '@/features/devices/types';
import type { Crop } from './recipe';
import type { Point, Rect, Size } from './types';

/** This leaves a QR code of 29 modules the four that it needs on each side. */
const INSIDE_BORDER = 29 / 37;
export const FILLING_CROP: Crop = { fit: 'cropped', x: 0.5, y: 0.5, scale: 1, rotation: 0 };

function clamp(value: number, least: number, most: number): number {
  'worklet';
  return Math.min(most, Math.max(least, value));
}

/** Returns a size as it lies along the picture's own axes. */
export function beforeTurning({ width, height }: Size, rotation: number): Size {
  'worklet';
  return rotation % 2 === 1 ? { width: height, height: width } : { width, height };
}

/** Returns the picture's pixels for each point of `viewport`, when it just fills that and when it just fits inside. */
export function fits(picture: Size, viewport: Size, rotation: number): { filling: number; whole: number } {
  'worklet';
  const shape = beforeTurning(viewport, rotation);
  const [across, down] = [picture.width / shape.width, picture.height / shape.height];
  return { filling: Math.min(across, down), whole: Math.max(across, down) };
}

/** The zoom runs from the whole picture up to 8, but a tiny picture always keeps some 16 pixels in view. */
function boundedScale({ fit, scale, rotation }: Crop, picture: Size, viewport: Size): number {
  'worklet';
  const { filling, whole } = fits(picture, viewport, rotation);
  return clamp(
    fit === 'cropped' ? scale : 0,
    filling / whole,
    clamp(Math.min(picture.width, picture.height) / 16, 1, 8),
  );
}

/** A span stays inside the picture if there is room, and is otherwise centred on it. */
function spanStart(centre: number, length: number, limit: number): number {
  'worklet';
  return length > limit ? (limit - length) / 2 : clamp(centre * limit - length / 2, 0, limit - length);
}

/** Returns what `viewport` takes in, in fractional pixels of the picture. Whatever lies past an edge is margin. */
export function visibleRect(crop: Crop, picture: Size, viewport: Size): Rect {
  'worklet';
  const shape = beforeTurning(viewport, crop.rotation);
  const scale = boundedScale(crop, picture, viewport) * (crop.fit === 'bordered' ? INSIDE_BORDER : 1);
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

/** Returns the part of the picture that is on show, without the margin. */
export function shownRect(crop: Crop, picture: Size, viewport: Size): Rect {
  const { left, top, width, height } = visibleRect(crop, picture, viewport);
  return {
    left: Math.max(0, left),
    top: Math.max(0, top),
    width: Math.min(picture.width, width),
    height: Math.min(picture.height, height),
  };
}

/** Returns the middle of `rect` as a crop gives it, in fractions of the picture. */
export function centreOf({ left, top, width, height }: Rect, picture: Size): Point {
  'worklet';
  return { x: (left + width / 2) / picture.width, y: (top + height / 2) / picture.height };
}

/** Returns the crop that is really on show. One that takes in all of the picture and more becomes `whole`. */
export function constrained(crop: Crop, picture: Size, viewport: Size): Crop {
  'worklet';
  if (crop.fit !== 'cropped') return crop;
  const visible = visibleRect(crop, picture, viewport);
  const scale = boundedScale(crop, picture, viewport);
  const isWhole = scale < 1 && visible.width > picture.width - 1e-6 && visible.height > picture.height - 1e-6;
  return { ...crop, ...centreOf(visible, picture), fit: isWhole ? 'whole' : 'cropped', scale: isWhole ? 1 : scale };
}

/** Returns the points of `viewport` for each pixel of the picture. */
export function magnification(crop: Crop, picture: Size, viewport: Size): number {
  'worklet';
  return beforeTurning(viewport, crop.rotation).width / visibleRect(crop, picture, viewport).width;
}

/** Moves the picture by some of its own pixels, along the viewport's axes. The crop may then reach past an edge. */
function moved(crop: Crop, dx: number, dy: number, picture: Size): Crop {
  'worklet';
  const along = [dx, dy, -dx, -dy];
  const [across, down] = [along[crop.rotation], along[(crop.rotation + 1) % 4]];
  return { ...crop, x: crop.x - across / picture.width, y: crop.y - down / picture.height };
}

/** Moves what is on show by a distance in the viewport. */
function shifted(crop: Crop, dx: number, dy: number, picture: Size, viewport: Size): Crop {
  'worklet';
  const points = magnification(crop, picture, viewport);
  const centre = centreOf(visibleRect(crop, picture, viewport), picture);
  return moved({ ...crop, ...centre }, dx / points, dy / points, picture);
}

export function dragged(crop: Crop, dx: number, dy: number, picture: Size, viewport: Size): Crop {
  'worklet';
  return crop.fit === 'cropped' ? constrained(shifted(crop, dx, dy, picture, viewport), picture, viewport) : crop;
}

/** Zooms in, and brings a point of the viewport to its middle. */
export function zoomedTo(crop: Crop, factor: number, spot: Point, picture: Size, viewport: Size): Crop {
  'worklet';
  const centred = shifted(crop, viewport.width / 2 - spot.x, viewport.height / 2 - spot.y, picture, viewport);
  return { ...centred, fit: 'cropped', scale: boundedScale(crop, picture, viewport) * factor };
}

/** Zooms about a point of the viewport, which stays under the fingers. */
export function zoomed(crop: Crop, factor: number, focus: Point, picture: Size, viewport: Size): Crop {
  'worklet';
  if (crop.fit !== 'cropped' && factor <= 1) return crop;
  const centred = zoomedTo(crop, factor, focus, picture, viewport);
  const [dx, dy] = [focus.x - viewport.width / 2, focus.y - viewport.height / 2];
  const points = magnification(centred, picture, viewport);
  return constrained(moved(centred, dx / points, dy / points, picture), picture, viewport);
}

export function turned(crop: Crop): Crop {
  return { ...crop, rotation: (crop.rotation + 1) % 4 };
}

export function panelSize({ widthPx, heightPx }: DeviceModel): Size {
  return { width: widthPx, height: heightPx };
}

/** Returns the largest size of `shape`'s proportions inside `bounds`. */
export function fitInside(shape: Size, bounds: Size): Size {
  const factor = Math.max(0, Math.min(bounds.width / shape.width, bounds.height / shape.height));
  return { width: shape.width * factor, height: shape.height * factor };
}
