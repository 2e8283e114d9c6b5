import { createStore, del, get, keys, set } from 'idb-keyval';
import { v5 } from 'uuid';
import type { FileStore } from './file-store';

const keptUris = new Set<string>();
const blobAt = async (uri: string): Promise<Blob> => (await fetch(uri)).blob();
const pngBlob = (bytes: Uint8Array): Blob => new Blob([bytes as BlobPart], { type: 'image/png' });
const bytesOf = async (blob: Blob): Promise<Uint8Array> => new Uint8Array(await blob.arrayBuffer());

function storeIn(name: string): FileStore {
  const table = createStore(`e-ink-case-${name}`, 'files');
  const uris = new Map<string, string>();

  async function stored(path: string): Promise<Blob> {
    const blob = await get<Blob>(path, table);
    if (!blob) throw new Error(`No file at ${path}`);
    return blob;
  }
  async function address(path: string): Promise<void> {
    const blob = uris.has(path) ? undefined : await get<Blob>(path, table);
    if (!blob || uris.has(path)) return;
    uris.set(path, URL.createObjectURL(blob));
    keptUris.add(uris.get(path)!);
  }
  async function put(path: string, blob: Blob): Promise<void> {
    await set(path, blob, table);
    await address(path);
  }
  async function remove(path: string): Promise<void> {
    await del(path, table);
    const uri = uris.get(path) ?? '';
    URL.revokeObjectURL(uri);
    keptUris.delete(uri);
    uris.delete(path);
  }

  return {
    async list(folder) {
      const paths = (await keys<string>(table)).filter((path) => path.startsWith(`${folder}/`));
      await Promise.all(paths.map(address));
      return paths.map((path) => path.slice(folder.length + 1));
    },
    exists: (path) => address(path).then(() => uris.has(path)),
    sizeOf: async (path) => (await stored(path)).size,
    read: async (path) => bytesOf(await stored(path)),
    write: (path, content) => put(path, new Blob([content as BlobPart])),
    copyIn: async (uri, path) => put(path, await blobAt(uri)),
    async rename(path, newPath) {
      await put(newPath, await stored(path));
      await remove(path);
    },
    remove,
    uriOf: (path) => uris.get(path) ?? '',
  };
}

export const keptFiles: FileStore = storeIn('kept');
export const cachedFiles: FileStore = storeIn('cache');

export async function writeTemporary(png: Uint8Array): Promise<string> {
  return URL.createObjectURL(pngBlob(png));
}

export async function readTemporary(uri: string): Promise<Uint8Array> {
  return bytesOf(await blobAt(uri));
}

export async function fingerprintOf(uri: string): Promise<string> {
  return v5(await readTemporary(uri), v5.URL);
}

export async function readStart(uri: string, length: number): Promise<Uint8Array> {
  return bytesOf((await blobAt(uri)).slice(0, length));
}

export function deleteTemporary(uri: string): void {
  // An image that has just been given this address may not have asked for it yet.
  if (!keptUris.has(uri)) setTimeout(() => URL.revokeObjectURL(uri), 1000);
}

/** Temporary files end with the page. */
export async function clearTemporary(): Promise<void> {}
