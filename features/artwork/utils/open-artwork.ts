import { MAX_IMAGE_BYTES } from '@/constants/limits';
import { GoneError, importPicture, PictureError } from '@/features/imaging/source/import-picture';
import type { Picture } from '@/features/imaging/types';
import { RefusedError, TooLargeError } from '@/services/backend';
import { isDiskFull } from '@/services/disk-full';
import { deleteTemporary } from '@/services/files';
import { artworkFeed } from '../stores/artwork-store';
import type { ArtworkItem } from '../types';

function explain(cause: unknown): never {
  if (isDiskFull(cause)) throw cause;
  if (cause instanceof TooLargeError)
    throw new PictureError(`This artwork is too large. The limit is ${MAX_IMAGE_BYTES / 1e6} MB.`);
  if (!(cause instanceof RefusedError))
    throw new PictureError(
      'This artwork is not on your phone yet, and it could not be downloaded. Check your connection and retry.',
    );
  if ([404, 410].includes(cause.status)) throw new GoneError('This artwork has been withdrawn. Choose another.');
  throw new PictureError('The server could not send this artwork. Try again later.');
}

/** `signal` aborts once the picture is no longer wanted, which ends its download. */
export async function openArtwork({ fullUrl, widthPx, heightPx }: ArtworkItem, signal: AbortSignal): Promise<Picture> {
  const uri = await artworkFeed.images.freshCopy(fullUrl, signal).catch(explain);
  try {
    return await importPicture({ uri, width: widthPx, height: heightPx });
  } catch (cause) {
    if (!isDiskFull(cause)) artworkFeed.images.markSuspect(fullUrl);
    throw cause;
  } finally {
    deleteTemporary(uri);
  }
}
