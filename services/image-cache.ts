import { MAX_CACHE_BYTES } from '@/constants/limits';
import { createQueue } from '@/utils/queue';
import { isWholeImage } from '@/utils/whole-image';
import { v5 } from 'uuid';
import { downloadImage } from './backend';
import { queueDownload, type Purpose } from './download-queue';
import { putWhole, removeAllBut } from './file-store';
import { cachedFiles, writeTemporary } from './files';

/** Making room trims the cache to this size, so that the folder is seldom measured. */
const TRIMMED_BYTES = MAX_CACHE_BYTES * 0.75;

export interface ImageCache {
  /** Returns a local address to show the image from, and downloads it first if it is not saved. */
  localUri(url: string, purpose: Purpose, signal: AbortSignal): Promise<string>;
  /** Returns a temporary copy, which the caller deletes. iOS never loads a path again once it has failed. */
  freshCopy(url: string, signal: AbortSignal): Promise<string>;
  has(url: string): Promise<boolean>;
  /** An image that failed to show may not be at fault, so it stays until a new download replaces it. */
  markSuspect(url: string): void;
  clear(): Promise<void>;
}

/** A changed image gets a new address from the backend, so a cached one never goes stale. */
export function createImageCache(folder: string): ImageCache {
  const pathOf = (url: string): string => `${folder}/${v5(url, v5.URL)}`;
  const changes = createQueue();
  const suspect = new Set<string>();
  /** This many more bytes are known to fit. */
  let room = 0;

  /** The largest go first, which keeps the thumbnails. */
  async function makeRoom(): Promise<void> {
    const paths = (await cachedFiles.list(folder)).map((name) => `${folder}/${name}`);
    const files = await Promise.all(paths.map(async (path) => ({ path, size: await cachedFiles.sizeOf(path) })));
    let kept = 0;
    for (const { path, size } of files.sort((a, b) => a.size - b.size)) {
      if (kept + size > TRIMMED_BYTES) await cachedFiles.remove(path);
      else kept += size;
    }
    room = MAX_CACHE_BYTES - kept;
  }

  async function save(path: string, bytes: Uint8Array): Promise<void> {
    if (bytes.length > room) await makeRoom();
    room -= bytes.length;
    await putWhole(cachedFiles, path, (draft) => cachedFiles.write(draft, bytes).then(() => cachedFiles.remove(path)));
  }

  async function readSaved(path: string): Promise<Uint8Array | null> {
    const bytes = (await cachedFiles.exists(path)) ? await cachedFiles.read(path).catch(() => null) : null;
    return bytes && isWholeImage(bytes) ? bytes : null;
  }

  async function obtain(url: string, purpose: Purpose, signal: AbortSignal): Promise<Uint8Array> {
    const path = pathOf(url);
    const saved = await readSaved(path);
    if (saved && !suspect.has(url)) return saved;
    try {
      const bytes = await queueDownload(purpose, (stopped) => downloadImage(url, stopped), signal);
      await changes(async () => {
        // Another tile may have saved it meanwhile, and be showing that file.
        if (saved || !(await readSaved(path))) await save(path, bytes);
      });
      suspect.delete(url);
      return bytes;
    } catch (error) {
      if (saved) return saved;
      throw error;
    }
  }

  return {
    localUri: (url, purpose, signal) => obtain(url, purpose, signal).then(() => cachedFiles.uriOf(pathOf(url))),
    freshCopy: (url, signal) => obtain(url, 'opened', signal).then(writeTemporary),
    has: (url) => cachedFiles.exists(pathOf(url)),
    markSuspect: (url) => void suspect.add(url),
    clear: () => changes(() => removeAllBut(cachedFiles, folder, () => false)),
  };
}
