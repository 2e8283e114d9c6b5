import { importPicture, PictureError } from '@/features/imaging/source/import-picture';
import type { Picture } from '@/features/imaging/types';
import { artworkFeed } from '../stores/artwork-store';
import type { ArtworkItem } from '../types';

/** Throws a `PictureError`. `signal` aborts once the picture is no longer wanted. */
export async function openArtwork({ fullUrl, widthPx, heightPx }: ArtworkItem, signal?: AbortSignal): Promise<Picture> {
  const uri = await artworkFeed.images.localUri(fullUrl).catch((cause: unknown) => {
    throw new PictureError(
      'This artwork is not on your phone yet, and it could not be downloaded. Check your connection and retry.',
      { cause },
    );
  });
  if (signal?.aborted) throw new PictureError('The artwork was closed before it opened.');
  try {
    return await importPicture({ uri, width: widthPx, height: heightPx });
  } catch (error) {
    // So that Retry downloads it again.
    await artworkFeed.images.forget(fullUrl);
    throw error;
  }
}
