import { findModel } from '@/features/devices/models';
import { makeFrame } from '@/features/imaging/frame';
import { recordCast } from '@/features/recents/stores/recents-store';
import { disk, putInCache } from '../fakes/file-system';
import { paint, toPng } from './raster';

const model = findModel('sign-2.9-bw');
const recipe = {
  x: 0.5,
  y: 0.5,
  scale: 1,
  rotation: 0,
  fit: 'cropped',
  shape: 296 / 128,
  look: 'as-is',
  margin: 'white',
};
const frame = makeFrame(new Uint8Array(296 * 128), model);

/** A small picture of its own for each `grey`. */
export function greyPicture(grey: number) {
  const uri = putInCache(`temporary/${grey}.png`, toPng(paint(8, 6, () => [grey, grey, grey])));
  return { uri, width: 8, height: 6, format: 'png' };
}

export async function recordOf(picture): Promise<void> {
  await recordCast(picture, { sourceType: 'album', sourceRef: null }, recipe, await frame);
}

/** Stores a cast of each picture in turn, with no screen or radio. */
export async function seedRecords(...greys: number[]): Promise<void> {
  for (const grey of greys) {
    const picture = greyPicture(grey);
    await recordOf(picture);
    disk.files.delete(picture.uri);
  }
}
