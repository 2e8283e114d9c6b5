import type { DeviceModel } from '@/features/devices/types';
import type { FrameSource } from '@/features/imaging/frame-source';
import { encodeInkPng } from '@/features/imaging/png/encode';
import { renderCrop } from '@/features/imaging/render';
import type { Crop, Picture } from '@/features/imaging/types';
import { addToAlbum } from '@/services/add-to-album';
import { deleteTemporary, writeTemporary } from '@/services/files';
import { albumPermission } from '@/services/permissions';
import { createPace } from '@/utils/pace';

export type PreviewView = 'original' | 'effect';

interface Shown {
  view: PreviewView;
  picture: Picture;
  frames: FrameSource;
  crop: Crop;
  model: DeviceModel;
}

/** Saves what is on show: the dither at the model's resolution, or the crop. */
export async function saveToAlbum(shown: Shown): Promise<'saved' | 'denied'> {
  if ((await albumPermission({ ask: true })) !== 'granted') return 'denied';
  const uri = await writeShown(shown);
  await addToAlbum(uri).finally(() => deleteTemporary(uri));
  return 'saved';
}

async function writeShown({ view, picture, frames, crop, model }: Shown): Promise<string> {
  if (view === 'original') return (await renderCrop(picture, crop, model)).uri;
  const frame = await frames.require(crop, model);
  return writeTemporary(await encodeInkPng(frame.shown, 1, createPace()));
}
