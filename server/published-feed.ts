import { statSync } from 'node:fs';
import { join } from 'node:path';
import { readFeed, type FeedFile } from './content-files';
import { fingerprint, readImage } from './images';

/** Looking for changed images takes a while when there are thousands, so requests this close together share a look. */
const IMAGE_CHECK_MS = 1000;

export interface PublishedFeed {
  json: string;
  hash: string;
}

/** The stamp changes whenever the file may have. */
function stampOf(file: string): string {
  try {
    const { ino, size, mtimeMs, ctimeMs } = statSync(file);
    return `${ino} ${size} ${mtimeMs} ${ctimeMs}`;
  } catch {
    return 'missing';
  }
}

/** Gives the feed as its files now stand. An image is read again only after it has changed. */
export function publishFeed<T extends { id: string }>(
  folder: string,
  feed: FeedFile<T>,
): (origin: string) => Promise<PublishedFeed> {
  const versions = new Map<string, { stamp: string; version: string }>();
  let latest: { key: string; feed: Promise<PublishedFeed> } | null = null;

  async function versionOf(path: string): Promise<string> {
    const [known, stamp] = [versions.get(path), stampOf(join(folder, path))];
    if (known?.stamp === stamp) return known.version;
    const image = await readImage(folder, path);
    if (!image) throw new Error(`there is no PNG, JPEG or WebP image at "${path}"`);
    versions.set(path, { stamp, version: image.version });
    return image.version;
  }

  async function build(origin: string): Promise<PublishedFeed> {
    const addressOf = async (path: string): Promise<string> =>
      `${origin}/images/${path.split('/').map(encodeURIComponent).join('/')}?v=${await versionOf(path)}`;
    const json = await readFeed(folder, feed, addressOf);
    return { json, hash: `"${fingerprint(json)}"` };
  }

  return (origin) => {
    const key = `${origin} ${stampOf(join(folder, `${feed.name}.json`))} ${Math.floor(Date.now() / IMAGE_CHECK_MS)}`;
    if (latest?.key !== key) latest = { key, feed: build(origin) };
    return latest.feed;
  };
}
