import { isDiskFull } from '@/services/disk-full';
import { deleteTemporary, readStart } from '@/services/files';
import type { ImageFile, Picture } from '../types';
import { reduce } from './reduce';

const MAX_MEGAPIXELS = 250;
/** Up to this size a copy is lossless whatever its source, which covers every model's own size. */
const LOSSLESS_PIXELS = 1_000_000;
const JPEG = /^\xff\xd8\xff/;
const HEIC = /^[^]{4}ftyphei[cx]/;

/** Its message is for the owner. */
export class PictureError extends Error {}
/** For a picture that no retry can bring. */
export class GoneError extends PictureError {}

export function describePictureError(error: unknown): string {
  if (error instanceof PictureError) return error.message;
  return isDiskFull(error)
    ? 'Storage is full. Free some space, then try again.'
    : 'The picture could not be opened. Try it again, or another.';
}

/** Makes the working copy: a temporary file, which the caller deletes. `file` is left alone. */
export async function importPicture(file: ImageFile): Promise<Picture> {
  const megapixels = (file.width * file.height) / 1e6;
  if (megapixels > MAX_MEGAPIXELS) {
    throw new PictureError(
      `This picture is too large: ${Math.ceil(megapixels)} megapixels. The limit is ${MAX_MEGAPIXELS}.`,
    );
  }
  // A name can lie, so the kind is read from the bytes.
  const start = String.fromCharCode(...(await readStart(file.uri, 12)));
  // JPEG and HEIC are lossy and opaque already, and a PNG of them is slow and large.
  const format = file.width * file.height > LOSSLESS_PIXELS && (JPEG.test(start) || HEIC.test(start)) ? 'jpeg' : 'png';
  const copy = await reduce(file, format).catch((cause: unknown) => {
    const problem = HEIC.test(start)
      ? 'This HEIC picture cannot be read here'
      : 'This file is not a picture that the app can read';
    const message = isDiskFull(cause) ? describePictureError(cause) : `${problem}. Choose a JPEG, PNG or WebP.`;
    throw new PictureError(message, { cause });
  });
  return { format, ...copy };
}

/** For a file from the picker or the camera, which is deleted once it has been read. */
export function importPhoto(file: ImageFile): Promise<Picture> {
  return importPicture(file).finally(() => deleteTemporary(file.uri));
}
