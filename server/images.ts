import { MAX_IMAGE_BYTES } from '@/constants/limits';
import { isWholeImage } from '@/utils/whole-image';
import { createHash } from 'node:crypto';
import { readFile, stat } from 'node:fs/promises';
import { extname, join } from 'node:path';

const IMAGE_TYPES: Partial<Record<string, string>> = {
  '.png': 'image/png',
  '.jpg': 'image/jpeg',
  '.jpeg': 'image/jpeg',
  '.webp': 'image/webp',
};

interface ContentImage {
  bytes: Buffer<ArrayBuffer>;
  type: string;
  /** It follows the bytes alone, so that the address can be cached for good and outlasts a redeploy. */
  version: string;
}

export function fingerprint(content: Uint8Array | string): string {
  return createHash('sha256').update(content).digest('hex').slice(0, 16);
}

/** Returns null unless `path` names an image inside the content folder. It throws if the app would refuse it. */
export async function readImage(folder: string, path: string): Promise<ContentImage | null> {
  const type = IMAGE_TYPES[extname(path).toLowerCase()];
  if (!type || path.split(/[/\\]/).includes('..')) return null;
  const file = join(folder, path);
  const found = await stat(file).catch(() => null);
  if (!found?.isFile()) return null;
  if (found.size > MAX_IMAGE_BYTES) throw new Error(`"${path}" is over the limit of ${MAX_IMAGE_BYTES / 1e6} MB`);
  const bytes = await readFile(file);
  if (!isWholeImage(bytes)) throw new Error(`"${path}" is empty, cut short or not an image`);
  return { bytes, type, version: fingerprint(bytes) };
}
