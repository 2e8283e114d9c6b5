import { deleteTemporary, readTemporary } from '@/services/files';
import type { Pace } from '@/utils/pace';
import { decodePng } from '../png/decode';
import type { Crop } from '../recipe';
import type { Picture, Pixels, Size } from '../types';
import { applyEdits } from './apply-edits';
import { planCrop } from './edit-plan';

/** The part of a picture that `viewport` shows, at its scale and without any margin. */
export async function readCrop(picture: Picture, crop: Crop, viewport: Size, pace: Pace): Promise<Pixels> {
  const { uri } = await applyEdits(picture.uri, planCrop(picture, crop, viewport));
  return decodePng(await readTemporary(uri).finally(() => deleteTemporary(uri)), pace);
}
