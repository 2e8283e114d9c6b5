import type { DeviceModel } from '@/features/devices/types';
import type { FrameSource } from '@/features/imaging/frame-source';
import { writeOriginal } from '@/features/imaging/original';
import { encodeInkPng } from '@/features/imaging/png/encode';
import type { Recipe } from '@/features/imaging/recipe';
import { addToAlbum } from '@/services/add-to-album';
import { deleteTemporary, writeTemporary } from '@/services/files';
import { albumPermission } from '@/services/permissions';
import { createYieldToUi } from '@/utils/yield-to-ui';
import { createQueue } from '@/utils/queue';

const queue = createQueue();

export type PreviewView = 'original' | 'effect';

export interface Shown {
  view: PreviewView;
  frames: FrameSource;
  recipe: Recipe;
  model: DeviceModel;
}

/** Saves what is on show: the dither at the model's resolution, or the crop. */
export function saveToAlbum(shown: Shown): Promise<'saved' | 'denied'> {
  return queue(() => save(shown));
}

/** Resolves once no save needs its picture's file any more. */
export function savesSettled(): Promise<void> {
  return queue(async () => {});
}

async function save(shown: Shown): Promise<'saved' | 'denied'> {
  if ((await albumPermission({ ask: true })) !== 'granted') return 'denied';
  const uri = await writeShown(shown);
  await addToAlbum(uri).finally(() => deleteTemporary(uri));
  return 'saved';
}

async function writeShown({ view, frames, recipe, model }: Shown): Promise<string> {
  if (view === 'original') return writeOriginal(frames, recipe, model);
  const { shown } = await frames.frame(recipe, model);
  return writeTemporary(await encodeInkPng(shown, shown, createYieldToUi()));
}
