import { readFile, stat } from 'node:fs/promises';
import { extname, join } from 'node:path';
import * as v from 'valibot';

const IMAGE_TYPES: Partial<Record<string, string>> = {
  '.png': 'image/png',
  '.jpg': 'image/jpeg',
  '.jpeg': 'image/jpeg',
  '.webp': 'image/webp',
};

interface ContentImage {
  file: string;
  type: string;
  /** Changes when the file does, so that its address can be cached for good. */
  version: string;
}

/** Null unless `path` names an image inside the content folder. */
export async function findImage(folder: string, path: string): Promise<ContentImage | null> {
  const type = IMAGE_TYPES[extname(path).toLowerCase()];
  if (!type || path.split(/[/\\]/).includes('..')) return null;
  const file = join(folder, path);
  const found = await stat(file).catch(() => null);
  return found?.isFile() ? { file, type, version: `${found.size}-${Math.floor(found.mtimeMs)}` } : null;
}

interface FeedFile<T> {
  name: string;
  schema: v.GenericSchema<unknown, T>;
  /** Each holds a path in the content folder, or a full address. */
  imageFields: (keyof T & string)[];
}

/** Read on every request, so that an edit shows at once. Throws an error that names the file, the item and the cause. */
export async function readFeed<T extends { id: string }>(
  folder: string,
  feed: FeedFile<T>,
  publicUrl: string,
): Promise<T[]> {
  let place = `${feed.name}.json`;
  try {
    const text = new TextDecoder('utf-8', { fatal: true }).decode(await readFile(join(folder, place)));
    const entries = v.parse(
      v.array(v.record(v.string(), v.unknown()), 'Invalid input: expected array'),
      JSON.parse(text),
    );
    const items = new Map<string, T>();
    for (const [index, entry] of entries.entries()) {
      place = `${feed.name}.json, item ${index + 1}`;
      for (const field of feed.imageFields) entry[field] = await publicAddress(folder, entry[field], publicUrl);
      const item = v.parse(feed.schema, entry);
      if (items.has(item.id)) throw new Error(`the id "${item.id}" is used twice`);
      items.set(item.id, item);
    }
    return [...items.values()];
  } catch (error) {
    const cause = v.isValiError(error) ? v.summarize(error.issues) : (error as Error).message;
    throw new Error(`${place}: ${cause.replace(/\s+/g, ' ')}`);
  }
}

async function publicAddress(folder: string, path: unknown, publicUrl: string): Promise<unknown> {
  if (typeof path !== 'string' || /^https?:/i.test(path)) return path;
  const image = await findImage(folder, path);
  if (!image) throw new Error(`there is no PNG, JPEG or WebP image at "${path}"`);
  return `${publicUrl}/images/${path.split('/').map(encodeURIComponent).join('/')}?v=${image.version}`;
}
