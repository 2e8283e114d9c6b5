import { v5 } from 'uuid';
import { download } from './backend';
import { putWhole, removeAllBut } from './file-store';
import { cachedFiles } from './files';

const DOWNLOAD_MS = 30_000;

export interface ImageCache {
  /** A local address for the image, downloaded if it has not been seen before. */
  localUri(url: string): Promise<string>;
  forget(url: string): Promise<void>;
  keepOnly(urls: string[]): Promise<void>;
}

/** A changed image gets a new address from the backend, so a cached one never goes stale. */
export function createImageCache(folder: string): ImageCache {
  const pending = new Map<string, Promise<string>>();
  const nameOf = (url: string): string => v5(url, v5.URL);

  async function fetchOnce(url: string): Promise<string> {
    const path = `${folder}/${nameOf(url)}`;
    if (!(await cachedFiles.exists(path))) {
      const bytes = await download(url, DOWNLOAD_MS);
      // A Wi-Fi login page answers any address with HTML.
      if (bytes.length === 0 || /^\s*</.test(String.fromCharCode(...bytes.subarray(0, 16)))) {
        throw new Error(`${url} is not an image`);
      }
      await putWhole(cachedFiles, path, (draft) => cachedFiles.write(draft, bytes));
    }
    return cachedFiles.uriOf(path);
  }

  return {
    localUri(url) {
      const uri = pending.get(url) ?? fetchOnce(url).finally(() => pending.delete(url));
      pending.set(url, uri);
      return uri;
    },
    forget: (url) => cachedFiles.remove(`${folder}/${nameOf(url)}`),
    keepOnly(urls) {
      const wanted = new Set([...urls, ...pending.keys()].map(nameOf));
      return removeAllBut(cachedFiles, folder, (name) => wanted.has(name.split('.')[0]));
    },
  };
}
