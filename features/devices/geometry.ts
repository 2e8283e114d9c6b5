import { bitsPerPixel } from './inks';
import type { DeviceModel, Geometry, Layout } from './types';

export const ROWS: Layout = { transpose: false, flipX: false, flipY: false };
export const COLUMNS: Layout = { ...ROWS, transpose: true };

export function geometryOf({ widthPx, heightPx, layout }: DeviceModel): Geometry {
  return { isTall: heightPx > widthPx, ...layout };
}

export function withGeometry(model: DeviceModel, { isTall, ...layout }: Geometry): DeviceModel {
  const [short, long] = [model.widthPx, model.heightPx].sort((a, b) => a - b);
  return { ...model, widthPx: isTall ? short : long, heightPx: isTall ? long : short, layout, isLayoutUnsure: false };
}

/** Returns the model that draws upright on a unit which shows this model's pictures as `seen`. */
export function correctedFor(model: DeviceModel, seen: Layout): DeviceModel {
  const { isTall, transpose, flipX, flipY } = geometryOf(model);
  return withGeometry(model, {
    isTall: isTall !== seen.transpose,
    transpose: transpose !== seen.transpose,
    flipX: (seen.transpose ? flipY : flipX) !== seen.flipX,
    flipY: (seen.transpose ? flipX : flipY) !== seen.flipY,
  });
}

/** Returns the pixels in one line of the stream. */
export function lineLength({ widthPx, heightPx, layout }: DeviceModel): number {
  return layout.transpose ? heightPx : widthPx;
}

/** Returns whether each line of the stream is a whole number of bytes. Nobody has published how a tag would pad one. */
export function hasWholeLines(model: DeviceModel): boolean {
  return (lineLength(model) * bitsPerPixel(model.palette.length)) % 8 === 0;
}

/** Returns the model with its lines along its other side, unless that changes nothing or cannot be drawn. */
export function withOtherLines(model: DeviceModel): DeviceModel | undefined {
  const other = withGeometry(model, { ...geometryOf(model), ...(model.layout.transpose ? ROWS : COLUMNS) });
  return model.widthPx !== model.heightPx && !model.hiddenPixels && hasWholeLines(other) ? other : undefined;
}
