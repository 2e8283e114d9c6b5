import { strFromU8 } from 'fflate';
import * as v from 'valibot';
import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { backendUrl, download } from './backend';
import { openDocument } from './document';
import { cachedFiles } from './files';
import { createImageCache, type ImageCache } from './image-cache';

const TIMEOUT_MS = 10_000;

export interface FeedState<T> {
  /** Null until a list has been had, from the cache or the backend. */
  items: T[] | null;
  status: 'loading' | 'fresh' | 'failed';
}

export interface Feed<T> {
  useFeed: UseBoundStore<StoreApi<FeedState<T>>>;
  images: ImageCache;
  /** Shows the cached list. */
  restore(): Promise<void>;
  refresh(): Promise<void>;
  clearCache(): Promise<void>;
}

/** A list from the backend, cached with its images. A bad reply never replaces a good list. */
export function createFeed<T extends { id: string }>(
  name: string,
  itemSchema: v.GenericSchema<unknown, T>,
  imagesOf: (item: T) => string[],
): Feed<T> {
  const useFeed = create<FeedState<T>>(() => ({ items: null, status: 'loading' }));
  const images = createImageCache(`${name}-images`);
  const cache = openDocument({
    files: cachedFiles,
    folder: name,
    schema: v.nullable(v.object({ feedCachedAt: v.string(), items: v.array(itemSchema) })),
    empty: null,
  });
  let refreshing: Promise<void> | null = null;

  async function fetchItems(): Promise<T[]> {
    const entries = v.parse(
      v.array(v.unknown()),
      JSON.parse(strFromU8(await download(`${backendUrl()}/${name}`, TIMEOUT_MS))),
    );
    const items = new Map<string, T>();
    for (const entry of entries) {
      const { success, output } = v.safeParse(itemSchema, entry);
      if (success && !items.has(output.id)) items.set(output.id, output);
    }
    if (entries.length > 0 && items.size === 0) throw new Error(`No usable item in ${name}`);
    return [...items.values()];
  }

  async function refresh(): Promise<void> {
    useFeed.setState({ status: 'loading' });
    const items = await fetchItems().catch(() => null);
    if (!items) return useFeed.setState({ status: 'failed' });
    useFeed.setState({ items, status: 'fresh' });
    // A cache that cannot be written costs only the offline list.
    await cache
      .update(() => ({ feedCachedAt: new Date().toISOString(), items }))
      .then(() => images.keepOnly(items.flatMap(imagesOf)))
      .catch(() => {});
  }

  return {
    useFeed,
    images,
    async restore() {
      const cached = await cache.load();
      useFeed.setState(({ items }) => ({ items: items ?? cached?.items ?? null }));
    },
    refresh: () => (refreshing ??= refresh().finally(() => (refreshing = null))),
    async clearCache() {
      await cache.update(() => null);
      await images.keepOnly([]);
    },
  };
}
