import type { DeviceModel } from '@/features/devices/types';
import type { YieldToUi } from '../../utils/yield-to-ui';
import { bitsPerPixel, whiteOf } from '../devices/inks';
import type { Frame, InkPicture } from './types';

export function frameLength({ widthPx, heightPx, hiddenPixels = 0, palette }: DeviceModel): number {
  return ((widthPx * heightPx + hiddenPixels) * bitsPerPixel(palette.length)) / 8;
}

/** A scan walks the panel's stream in lines, and says where each pixel lies in the upright picture. */
interface Scan {
  lines: number;
  lineLength: number;
  start: number;
  pixelStep: number;
  lineStep: number;
}

function scanOf({ widthPx: width, heightPx: height, layout }: DeviceModel): Scan {
  const start = (layout.flipX ? width - 1 : 0) + (layout.flipY ? (height - 1) * width : 0);
  const across = layout.flipX ? -1 : 1;
  const down = layout.flipY ? -width : width;
  return layout.transpose
    ? { lines: width, lineLength: height, start, pixelStep: down, lineStep: across }
    : { lines: height, lineLength: width, start, pixelStep: across, lineStep: down };
}

/** Returns the bytes that the tag stores, first pixel in the highest bits. */
export function packFrame(indices: Uint8Array, model: DeviceModel): Uint8Array {
  const { lines, lineLength, start, pixelStep, lineStep } = scanOf(model);
  if (indices.length !== lines * lineLength) throw new RangeError(`Expected one index a pixel of ${model.modelId}`);
  const bits = bitsPerPixel(model.palette.length);
  const codes = model.inkCodes;
  const bytes = new Uint8Array(frameLength(model));
  let written = 0;
  // The leading 1 reaches bit 8 when the byte is full.
  let byte = 1;
  for (let line = 0; line < lines; line++) {
    const first = start + line * lineStep;
    const end = first + lineLength * pixelStep;
    for (let at = first; at !== end; at += pixelStep) {
      byte = (byte << bits) | codes[indices[at]];
      if (byte > 255) {
        bytes[written++] = byte;
        byte = 1;
      }
    }
  }
  while (byte <= 255) byte = (byte << bits) | codes[whiteOf(model.palette)];
  return bytes.fill(byte, written);
}

export function unpackFrame(bytes: Uint8Array, model: DeviceModel): InkPicture {
  const { lines, lineLength, start, pixelStep, lineStep } = scanOf(model);
  const bits = bitsPerPixel(model.palette.length);
  const mask = (1 << bits) - 1;
  const indexOfCode = Array.from({ length: mask + 1 }, (_, code) => model.inkCodes.indexOf(code));
  const indices = new Uint8Array(lines * lineLength);
  let read = 0;
  let byte = 0;
  let shift = 0;
  for (let line = 0; line < lines; line++) {
    const first = start + line * lineStep;
    const end = first + lineLength * pixelStep;
    for (let at = first; at !== end; at += pixelStep) {
      if (shift === 0) {
        byte = bytes[read++];
        shift = 8;
      }
      shift -= bits;
      indices[at] = indexOfCode[(byte >> shift) & mask];
    }
  }
  return { width: model.widthPx, height: model.heightPx, indices, palette: model.palette };
}

export async function makeFrame(indices: Uint8Array, model: DeviceModel, yieldToUi?: YieldToUi): Promise<Frame> {
  const bytes = packFrame(indices, model);
  await yieldToUi?.();
  const shown = unpackFrame(bytes, model);
  await yieldToUi?.();
  return { model, bytes, shown };
}
