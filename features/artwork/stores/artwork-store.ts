import content from '@/content/artwork.json';
import { backendUrl } from '@/services/backend';
import { createFeed, type Feed } from '@/services/feed';
import { create } from 'zustand';
import { artworkSchema, type ArtworkItem } from '../types';
import { bundledImages } from '../utils/bundled-images';

const nothingToDo = async (): Promise<void> => {};

/** A phone build with no backend shows the artwork that it bundles. */
function bundledFeed(): Feed<ArtworkItem> {
  const items = content.filter(({ thumbUrl, fullUrl }) =>
    [thumbUrl, fullUrl].every((url) => url.startsWith('artwork/')),
  );
  return {
    useFeed: create(() => ({ items, status: 'fresh', isRefreshing: false, checksum: null })),
    images: { ...bundledImages, has: async () => true, markSuspect: nothingToDo, clear: nothingToDo },
    restore: nothingToDo,
    refresh: nothingToDo,
    clearCache: nothingToDo,
  };
}

export const artworkFeed: Feed<ArtworkItem> = backendUrl() ? createFeed('artwork', artworkSchema) : bundledFeed();
