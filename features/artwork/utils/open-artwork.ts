import { MAX_IMAGE_BYTES } from '@/constants/limits';
import { describePictureError, importPicture, PictureError } from '@/features/imaging/source/import-picture';
import type { Picture } from '@/features/imaging/types';
import { TooLargeError } from '@/services/backend';
import { isDiskFull } from '@/services/disk-full';
import { deleteTemporary } from '@/services/files';
import { artworkFeed } from '../stores/artwork-store';
import type { ArtworkItem } from '../types';

function describeDownloadError(error: unknown): string {
  if (isDiskFull(error)) return describePictureError(error);
  if (error instanceof TooLargeError) return `This artwork is too large. The limit is ${MAX_IMAGE_BYTES / 1e6} MB.`;
  return 'This artwork is not on your phone yet, and it could not be downloaded. Check your connection and retry.';
}

/** Throws a `PictureError`. `signal` aborts once the picture is no longer wanted, which ends its download. */
export async function openArtwork({ fullUrl, widthPx, heightPx }: ArtworkItem, signal?: AbortSignal): Promise<Picture> {
  const uri = await artworkFeed.images.freshCopy(fullUrl, signal).catch((cause: unknown) => {
    throw new PictureError(describeDownloadError(cause), { cause });
  });
  try {
    return await importPicture({ uri, width: widthPx, height: heightPx });
  } catch (cause) {
    if (!isDiskFull(cause)) artworkFeed.images.distrust(fullUrl);
    throw cause;
  } finally {
    deleteTemporary(uri);
  }
}
