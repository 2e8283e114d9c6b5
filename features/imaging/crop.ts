// Worklets, so that gestures use the same geometry on the UI thread. A worklet must be declared before its callers.
import type { Crop, Rect, Size } from './types';

export const WHOLE_PICTURE: Crop = { x: 0.5, y: 0.5, scale: 1, rotation: 0 };

function clamp(value: number, least: number, most: number): number {
  'worklet';
  return Math.min(most, Math.max(least, value));
}

/** A size as it lies along the picture's own axes. */
export function beforeTurning({ width, height }: Size, rotation: number): Size {
  'worklet';
  return rotation % 2 === 1 ? { width: height, height: width } : { width, height };
}

/** Up to 8, but a tiny picture always keeps some 16 pixels in view. */
function boundedScale(scale: number, picture: Size): number {
  'worklet';
  return clamp(scale, 1, clamp(Math.min(picture.width, picture.height) / 16, 1, 8));
}

/** The part of the picture that fills `frame`, in fractional pixels. It never reaches past an edge. */
export function visibleRect(crop: Crop, picture: Size, frame: Size): Rect {
  'worklet';
  const shape = beforeTurning(frame, crop.rotation);
  const fit = Math.min(picture.width / shape.width, picture.height / shape.height) / boundedScale(crop.scale, picture);
  const width = Math.min(picture.width, shape.width * fit);
  const height = Math.min(picture.height, shape.height * fit);
  return {
    left: clamp(crop.x * picture.width - width / 2, 0, picture.width - width),
    top: clamp(crop.y * picture.height - height / 2, 0, picture.height - height),
    width,
    height,
  };
}

/** The crop with the centre and zoom that are really on show. */
function settled(crop: Crop, picture: Size, frame: Size): Crop {
  'worklet';
  const { left, top, width, height } = visibleRect(crop, picture, frame);
  return {
    x: (left + width / 2) / picture.width,
    y: (top + height / 2) / picture.height,
    scale: boundedScale(crop.scale, picture),
    rotation: crop.rotation,
  };
}

/** Points of `frame` for each pixel of the picture. */
export function magnification(crop: Crop, picture: Size, frame: Size): number {
  'worklet';
  return beforeTurning(frame, crop.rotation).width / visibleRect(crop, picture, frame).width;
}

/** Moves the picture by a distance in the frame. The result may reach past an edge. */
function shifted(crop: Crop, dx: number, dy: number, picture: Size, frame: Size): Crop {
  'worklet';
  const points = magnification(crop, picture, frame);
  const along = [dx, dy, -dx, -dy];
  return {
    ...crop,
    x: crop.x - along[crop.rotation] / points / picture.width,
    y: crop.y - along[(crop.rotation + 1) % 4] / points / picture.height,
  };
}

export function dragged(crop: Crop, dx: number, dy: number, picture: Size, frame: Size): Crop {
  'worklet';
  return settled(shifted(settled(crop, picture, frame), dx, dy, picture, frame), picture, frame);
}

/** Zooms about a point of the frame, which stays under the fingers. */
export function zoomed(crop: Crop, factor: number, focus: { x: number; y: number }, picture: Size, frame: Size): Crop {
  'worklet';
  const dx = focus.x - frame.width / 2;
  const dy = focus.y - frame.height / 2;
  const centred = shifted(settled(crop, picture, frame), -dx, -dy, picture, frame);
  return settled(shifted({ ...centred, scale: centred.scale * factor }, dx, dy, picture, frame), picture, frame);
}

export function turned(crop: Crop): Crop {
  return { ...crop, rotation: (crop.rotation + 1) % 4 };
}

/** The largest size of `shape`'s proportions inside `bounds`. */
export function fitInside(shape: Size, bounds: Size): Size {
  const factor = Math.max(0, Math.min(bounds.width / shape.width, bounds.height / shape.height));
  return { width: shape.width * factor, height: shape.height * factor };
}
