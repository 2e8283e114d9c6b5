import { MAX_FEED_ITEMS } from '@/constants/limits';
import * as v from 'valibot';
import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { downloadFeed } from './backend';
import { openDocument } from './document';
import { inTurn } from './download-queue';
import { cachedFiles } from './files';
import { createImageCache, type ImageCache } from './image-cache';

export interface FeedState<T> {
  /** Null until a list has been had, from the cache or the backend. */
  items: T[] | null;
  /** How the last refresh ended. */
  status: 'loading' | 'fresh' | 'failed';
  isRefreshing: boolean;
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
  const useFeed = create<FeedState<T>>(() => ({ items: null, status: 'loading', isRefreshing: false }));
  const images = createImageCache(`${name}-images`);
  const cache = openDocument({
    files: cachedFiles,
    folder: name,
    schema: v.nullable(v.object({ feedCachedAt: v.string(), items: v.array(itemSchema) })),
    empty: null,
  });
  let underWay: { calledOff: AbortController; done: Promise<void> } | null = null;

  async function fetchItems(signal: AbortSignal): Promise<T[]> {
    const reply = await inTurn('feed', (stopped) => downloadFeed(name, stopped), signal);
    const entries = v.parse(v.pipe(v.array(v.unknown()), v.maxLength(MAX_FEED_ITEMS)), reply);
    const items = new Map<string, T>();
    for (const entry of entries) {
      const { success, output } = v.safeParse(itemSchema, entry);
      if (success && !items.has(output.id)) items.set(output.id, output);
    }
    if (entries.length > 0 && items.size === 0) throw new Error(`No usable item in ${name}`);
    return [...items.values()];
  }

  async function refresh(signal: AbortSignal): Promise<void> {
    const items = await fetchItems(signal).catch(() => null);
    if (signal.aborted) return;
    underWay = null;
    if (!items) return useFeed.setState({ status: 'failed', isRefreshing: false });
    useFeed.setState({ items, status: 'fresh', isRefreshing: false });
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
    refresh() {
      if (!underWay) {
        const calledOff = new AbortController();
        underWay = { calledOff, done: refresh(calledOff.signal) };
        useFeed.setState({ isRefreshing: true });
      }
      return underWay.done;
    },
    async clearCache() {
      underWay?.calledOff.abort();
      underWay = null;
      useFeed.setState(useFeed.getInitialState());
      await Promise.all([cache.drop(), images.clear()]);
    },
  };
}
