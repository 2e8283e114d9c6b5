import { statSync } from 'node:fs';
import { join } from 'node:path';
import { setImmediate as letRequestsIn } from 'node:timers/promises';
import { readFeed, type FeedFile } from './content-files';
import { fingerprint, readImage } from './images';

const IMAGE_CHECK_MS = 1000;
const FILES_AT_A_TIME = 50;

export interface Edition {
  json: string;
  tag: string;
}

/** Changes whenever the file may have. */
function stampOf(file: string): string {
  try {
    const { ino, size, mtimeMs, ctimeMs } = statSync(file);
    return `${ino} ${size} ${mtimeMs} ${ctimeMs}`;
  } catch {
    return 'missing';
  }
}

/**
 * A feed that is built again only after a change. Its own file is checked on each request. Its images, which may be
 * thousands, are checked between requests: file events would miss an edit on a network drive.
 */
export function publishFeed<T extends { id: string }>(
  folder: string,
  feed: FeedFile<T>,
): (origin: string) => Promise<Edition> {
  const versions = new Map<string, { stamp: string; version: string }>();
  let current: { key: string; edition: Promise<Edition> } | null = null;

  async function versionOf(path: string, stamp: string): Promise<string> {
    const known = versions.get(path);
    if (known?.stamp === stamp) return known.version;
    const image = await readImage(folder, path);
    if (!image) throw new Error(`there is no PNG, JPEG or WebP image at "${path}"`);
    versions.set(path, { stamp, version: image.version });
    return image.version;
  }

  async function build(origin: string, stamps: Map<string, string>): Promise<Edition> {
    const json = await readFeed(folder, feed, async (path) => {
      const stamp = stamps.get(path) ?? stampOf(join(folder, path));
      stamps.set(path, stamp);
      return `${origin}/images/${path.split('/').map(encodeURIComponent).join('/')}?v=${await versionOf(path, stamp)}`;
    });
    return { json, tag: `"${fingerprint(json)}"` };
  }

  async function awaitChange(stamps: Map<string, string>, isCurrent: () => boolean): Promise<void> {
    while (isCurrent()) {
      await new Promise((resolve) => (setTimeout(resolve, IMAGE_CHECK_MS) as unknown as NodeJS.Timeout).unref());
      for (const [index, [path, stamp]] of [...stamps].entries()) {
        if (stampOf(join(folder, path)) !== stamp) return;
        if (index % FILES_AT_A_TIME === 0) await letRequestsIn();
      }
    }
  }

  return (origin) => {
    const key = `${origin} ${stampOf(join(folder, `${feed.name}.json`))}`;
    if (current?.key !== key) {
      const stamps = new Map<string, string>();
      const built = (current = { key, edition: build(origin, stamps) });
      const isCurrent = (): boolean => current === built;
      const drop = (): void => void (isCurrent() && (current = null));
      built.edition.then(() => awaitChange(stamps, isCurrent)).then(drop, drop);
    }
    return current.edition;
  };
}
