import { deleteTemporary, readTemporary } from '@/services/files';
import { decodePng } from '../png/decode';
import type { Picture, PixelSource } from '../types';
import { applyEdits } from './apply-edits';

/** The image manipulator gives no pixels, so they come by way of a PNG. */
export function pixelSourceOf(picture: Picture): PixelSource {
  return {
    width: picture.width,
    height: picture.height,
    async read(edits, yieldToUi) {
      const { uri } = await applyEdits(picture.uri, edits);
      return decodePng(await readTemporary(uri).finally(() => deleteTemporary(uri)), yieldToUi);
    },
  };
}
