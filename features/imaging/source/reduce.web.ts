import type { ImageFile, Picture } from '../types';
import { applyEdits, decode } from './apply-edits.web';
import { planWorkingCopy } from './edit-plan';

export async function reduce(file: ImageFile, format: Picture['format']): Promise<ImageFile> {
  const bitmap = await decode(file.uri);
  return applyEdits(bitmap, planWorkingCopy(bitmap), format);
}
