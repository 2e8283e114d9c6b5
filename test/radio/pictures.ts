import { findModel } from '@/features/devices/models';
import type { DeviceModel } from '@/features/devices/types';
import { makeFrame } from '@/features/imaging/frame';
import type { Frame } from '@/features/imaging/types';
import { panels } from '@/features/nfc/stand-in/panels';
import type { StandInTag } from '@/features/nfc/stand-in/stand-in-tag';

/**
 * Noise does not compress, so it makes the longest upload, and `half noise` the most uneven. A number is a near-blank
 * picture with that mark.
 */
export type Picture = number | 'noise' | 'half noise';

const pictures = new Map<string, { indices: Uint8Array; frame: Promise<Frame> }>();

export function pictureFor(picture: Picture, model: DeviceModel) {
  const key = `${picture} ${JSON.stringify(model)}`;
  if (!pictures.has(key)) {
    const indices = new Uint8Array(model.widthPx * model.heightPx).fill(1);
    const noiseFrom = { noise: 0, 'half noise': indices.length / 2 }[picture] ?? indices.length;
    for (let at = noiseFrom, state = 1; at < indices.length; at++) {
      state = (state * 48271) % 0x7fffffff;
      indices[at] = (state >> 8) % model.palette.length;
    }
    // A mark at each end, so that a half-drawn screen differs.
    if (typeof picture === 'number') indices[picture] = indices[indices.length - 1] = 0;
    pictures.set(key, { indices, frame: makeFrame(indices, model) });
  }
  return pictures.get(key);
}

export function shows({ screen, panel }: StandInTag, picture: Picture): boolean {
  const model = findModel(Object.keys(panels).find((modelId) => panels[modelId].signature === panel.signature));
  return screen !== null && Buffer.compare(screen, pictureFor(picture, model).indices) === 0;
}
