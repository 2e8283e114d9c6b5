import content from '@/content/artwork.json';
import { backendUrl } from '@/services/backend';
import { createFeed, type Feed } from '@/services/feed';
import { create } from 'zustand';
import { artworkSchema, type ArtworkItem } from '../types';
import { bundledImageUri } from '../utils/bundled-images';

const nothingToDo = async (): Promise<void> => {};

/** For a phone build with no backend. */
function bundledFeed(): Feed<ArtworkItem> {
  const items = content.filter(({ thumbUrl, fullUrl }) =>
    [thumbUrl, fullUrl].every((url) => url.startsWith('artwork/')),
  );
  const uriOf = async (path: string): Promise<string> => bundledImageUri(path);
  return {
    useFeed: create(() => ({ items, status: 'fresh', isRefreshing: false })),
    images: {
      localUri: uriOf,
      freshCopy: uriOf,
      has: async () => true,
      distrust: nothingToDo,
      keepOnly: nothingToDo,
      clear: nothingToDo,
    },
    restore: nothingToDo,
    refresh: nothingToDo,
    clearCache: nothingToDo,
  };
}

export const artworkFeed: Feed<ArtworkItem> = backendUrl()
  ? createFeed('artwork', artworkSchema, (item) => [item.thumbUrl, item.fullUrl])
  : bundledFeed();
