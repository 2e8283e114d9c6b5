import { MAX_FEED_ITEMS } from '@/constants/limits';
import { withTimeout } from '@/utils/timing';
import { buf as crc32 } from 'crc-32';
import * as v from 'valibot';
import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { downloadFeed } from './backend';
import { openDocument } from './document';
import { queueDownload } from './download-queue';
import { cachedFiles } from './files';
import { createImageCache, type ImageCache } from './image-cache';

const FEED_MS = 10_000;

export interface FeedState<T> {
  /** It is null until a list has come from the cache or the backend. */
  items: T[] | null;
  /** It says how the last refresh ended. */
  status: 'loading' | 'fresh' | 'failed';
  isRefreshing: boolean;
  /** It identifies the cached list, so that an unchanged reply is not parsed, drawn or saved again. */
  checksum: number | null;
}

export interface Feed<T> {
  useFeed: UseBoundStore<StoreApi<FeedState<T>>>;
  images: ImageCache;
  /** Shows the cached list. */
  restore(): Promise<void>;
  refresh(): Promise<void>;
  clearCache(): Promise<void>;
}

/** Keeps a list from the backend, and caches it with its images. A bad reply never replaces a good list. */
export function createFeed<T extends { id: string }>(name: string, itemSchema: v.GenericSchema<unknown, T>): Feed<T> {
  const useFeed = create<FeedState<T>>(() => ({ items: null, status: 'loading', isRefreshing: false, checksum: null }));
  const images = createImageCache(`${name}-images`);
  const cache = openDocument({
    files: cachedFiles,
    folder: name,
    schema: v.nullable(
      v.object({ feedCachedAt: v.string(), checksum: v.optional(v.number()), items: v.array(itemSchema) }),
    ),
    empty: null,
  });
  let underWay: { controller: AbortController; done: Promise<void> } | null = null;

  /** Returns null if it has not changed. */
  async function fetchList(signal: AbortSignal): Promise<{ checksum: number; items: T[] } | null> {
    const download = (stopped: AbortSignal) => withTimeout(FEED_MS, downloadFeed(name, stopped));
    const bytes = await queueDownload('feed', download, signal);
    const checksum = crc32(bytes);
    if (checksum === useFeed.getState().checksum) return null;
    const json: unknown = JSON.parse(new TextDecoder().decode(bytes));
    const entries = v.parse(v.pipe(v.array(v.unknown()), v.maxLength(MAX_FEED_ITEMS)), json);
    const items = new Map<string, T>();
    for (const entry of entries) {
      const { success, output } = v.safeParse(itemSchema, entry);
      if (success && !items.has(output.id)) items.set(output.id, output);
    }
    if (entries.length > 0 && items.size === 0) throw new Error(`No usable item in ${name}`);
    return { checksum, items: [...items.values()] };
  }

  async function refresh(signal: AbortSignal): Promise<void> {
    const list = await fetchList(signal).catch(() => 'failed' as const);
    if (signal.aborted) return;
    underWay = null;
    if (list === 'failed') return useFeed.setState({ status: 'failed', isRefreshing: false });
    if (!list) return useFeed.setState({ status: 'fresh', isRefreshing: false });
    useFeed.setState({ ...list, status: 'fresh', isRefreshing: false });
    const saving = cache.update(() => ({ feedCachedAt: new Date().toISOString(), ...list }));
    // Without its checksum, a list that could not be saved is saved at the next refresh.
    await saving.catch(() => useFeed.setState({ checksum: null }));
  }

  return {
    useFeed,
    images,
    async restore() {
      const cached = await cache.load();
      if (cached) useFeed.setState({ items: cached.items, checksum: cached.checksum ?? null });
    },
    refresh() {
      if (!underWay) {
        const controller = new AbortController();
        underWay = { controller, done: refresh(controller.signal) };
        useFeed.setState({ isRefreshing: true });
      }
      return underWay.done;
    },
    async clearCache() {
      underWay?.controller.abort();
      underWay = null;
      useFeed.setState(useFeed.getInitialState());
      await Promise.all([cache.drop(), images.clear()]);
    },
  };
}
