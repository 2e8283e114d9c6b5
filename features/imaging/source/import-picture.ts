import { isDiskFull } from '@/services/disk-full';
import { deleteTemporary, readStart } from '@/services/files';
import { newId } from '@/utils/new-id';
import type { ImageFile, Picture } from '../types';
import { reduce } from './reduce';

const MAX_MEGAPIXELS = 250;
/** Up to this size a copy is lossless whatever its source, which covers every model's own size. */
const LOSSLESS_PIXELS = 1_000_000;

/** Its message is for the owner. */
export class PictureError extends Error {}

export function describePictureError(error: unknown): string {
  if (error instanceof PictureError) return error.message;
  return isDiskFull(error)
    ? 'Storage is full. Free some space, then try again.'
    : 'The picture could not be opened. Try it again, or another.';
}

/** Makes the working copy: a temporary file, which the caller deletes. `file` is left alone. */
export async function importPicture(file: ImageFile, format: Picture['format'] = 'png'): Promise<Picture> {
  const megapixels = (file.width * file.height) / 1e6;
  if (megapixels > MAX_MEGAPIXELS) {
    throw new PictureError(
      `This picture is too large: ${Math.ceil(megapixels)} megapixels. The limit is ${MAX_MEGAPIXELS}.`,
    );
  }
  const copy = await reduce(file, format).catch((cause: unknown) => {
    const message = isDiskFull(cause)
      ? describePictureError(cause)
      : 'This file is not a picture that the app can read. Choose a JPEG, PNG, WebP or HEIC.';
    throw new PictureError(message, { cause });
  });
  return { id: newId(), format, ...copy };
}

/** For a file from the picker or the camera, which is deleted once it has been read. */
export async function importPhoto(file: ImageFile): Promise<Picture> {
  try {
    const isLarge = file.width * file.height > LOSSLESS_PIXELS;
    return await importPicture(file, isLarge && isCameraFormat(await readStart(file.uri, 12)) ? 'jpeg' : 'png');
  } finally {
    deleteTemporary(file.uri);
  }
}

/** JPEG and HEIC are lossy and opaque already, and a PNG of them is slow and large. A name can lie, so this reads bytes. */
function isCameraFormat(start: Uint8Array): boolean {
  return /^(\xff\xd8\xff|[^]{4}ftyphei[cx])/.test(String.fromCharCode(...start));
}
