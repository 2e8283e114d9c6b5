import { deleteTemporary, readTemporary } from '@/services/files';
import { isWholeImage } from '@/utils/whole-image';
import { Image, type ImageRef } from 'expo-image';
import { ImageManipulator } from 'expo-image-manipulator';
import type { ImageFile, Picture, Size } from '../types';
import { applyEdits } from './apply-edits';
import { planWorkingCopy, reductionFor, WORKING_PIXELS } from './edit-plan';

/** Android skips pixels when it decodes a PNG small, which aliases, so those are decoded larger and then halved. */
const LOSSLESS_DECODE_PIXELS = 16_000_000;
/** This bounds a picture that needs no reducing, in case its stated size is wrong or missing. */
const UNREDUCED_SIDE = 4096;

/** Makes an upright copy within the working size. The manipulator alone would decode every pixel of a 48 MP photo. */
export async function reduce(file: ImageFile, format: Picture['format']): Promise<ImageFile> {
  const divisor = reductionFor(file, format === 'jpeg' ? WORKING_PIXELS : LOSSLESS_DECODE_PIXELS);
  // The bound is square, since the stated size may be sideways.
  const longest = Math.max(file.width, file.height);
  const side = divisor === 1 ? Math.max(longest, UNREDUCED_SIDE) : Math.ceil(longest / divisor);
  const decoded = await Image.loadAsync({ uri: file.uri }, { maxWidth: side, maxHeight: side });
  try {
    // The manipulator refuses a decoded animation on Android, but reads the first frame from its address.
    const source = decoded.isAnimated ? file.uri : decoded;
    const copy = await applyEdits(source, planWorkingCopy(await pixelSize(source)), format);
    if (isWholeImage(await readTemporary(copy.uri))) return copy;
    // Android's manipulator does not report a save that the disk cut short.
    deleteTemporary(copy.uri);
    throw new Error('ENOSPC: the copy was cut short');
  } finally {
    decoded.release();
    // Loading left a copy of the owner's photo there. Nothing else of ours uses that cache.
    void Image.clearDiskCache();
  }
}

/** A decoded image reports points, which differ from pixels for a name such as `logo@2x.png`. */
async function pixelSize(source: string | ImageRef): Promise<Size> {
  const context = ImageManipulator.manipulate(source);
  const image = await context.renderAsync().finally(() => context.release());
  const size = { width: image.width, height: image.height };
  image.release();
  return size;
}
