import { isDiskFull } from '@/services/disk-full';
import { deleteTemporary, readStart, readTemporary } from '@/services/files';
import { isWholeImage } from '@/utils/whole-image';
import { imageDimensionsFromData } from 'image-dimensions';
import type { ImageFile, Picture, Size } from '../types';
import { reduce } from './reduce';

const MAX_MEGAPIXELS = 250;
/** Past this, a whole file that fails to decode has more likely run out of memory than been damaged. */
const HUGE_SIDE = 8000;
/** Up to this size a copy is lossless whatever its source, which covers every model's own size. */
const LOSSLESS_PIXELS = 1_000_000;
const JPEG = /^\xff\xd8\xff/;
const PNG_OR_WEBP = /^(\x89PNG|RIFF[^]{4}WEBP)/;
const HEIC = /^[^]{4}ftyphei[cx]/;

/** Its message is for the owner. */
export class PictureError extends Error {}
/** No retry can bring this picture back. */
export class GoneError extends PictureError {}

export function describePictureError(error: unknown): string {
  if (error instanceof PictureError) return error.message;
  return isDiskFull(error)
    ? 'Storage is full. Free some space, then try again.'
    : 'The picture could not be opened. Try it again, or another.';
}

function overLimit({ width, height }: Size): string | undefined {
  const megapixels = Math.ceil((width * height) / 1e6);
  if (megapixels <= MAX_MEGAPIXELS) return undefined;
  return `This picture is too large: ${megapixels} megapixels. The limit is ${MAX_MEGAPIXELS}.`;
}

/** A decoder does not say why it failed, and a picker gives no size for a file that it could not decode. */
function whyUnreadable(start: string, bytes: Uint8Array): string {
  const { width = 0, height = 0 } = imageDimensionsFromData(bytes) ?? {};
  const tooLarge = overLimit({ width, height });
  if (tooLarge) return tooLarge;
  if (HEIC.test(start)) return 'This HEIC picture cannot be read here. Choose a JPEG, PNG or WebP.';
  if (!JPEG.test(start) && !PNG_OR_WEBP.test(start))
    return 'This file is not a picture that the app can read. Choose a JPEG, PNG or WebP.';
  return isWholeImage(bytes) && Math.max(width, height) > HUGE_SIDE
    ? `This picture is too large to open here: ${width}×${height} pixels. Choose a smaller copy.`
    : "This picture's file is damaged or cut short. Choose another copy of it.";
}

/** Makes the working copy: a temporary file, which the caller deletes. `file` is left alone. */
export async function importPicture(file: ImageFile): Promise<Picture> {
  const tooLarge = overLimit(file);
  if (tooLarge) throw new PictureError(tooLarge);
  // A name can lie, so the kind is read from the bytes.
  const start = String.fromCharCode(...(await readStart(file.uri, 12)));
  // JPEG and HEIC are lossy and opaque already, and a PNG of them is slow and large.
  const format = file.width * file.height > LOSSLESS_PIXELS && (JPEG.test(start) || HEIC.test(start)) ? 'jpeg' : 'png';
  const copy = await reduce(file, format).catch(async (cause: unknown) => {
    const message = isDiskFull(cause)
      ? describePictureError(cause)
      : whyUnreadable(start, await readTemporary(file.uri));
    throw new PictureError(message, { cause });
  });
  return { format, ...copy };
}

/** It deletes the picker's or the camera's file once that has been read. */
export function importPhoto(file: ImageFile): Promise<Picture> {
  return importPicture(file).finally(() => deleteTemporary(file.uri));
}
