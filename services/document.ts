import { createQueue } from '@/utils/queue';
import { strFromU8, strToU8 } from 'fflate';
import * as v from 'valibot';
import { putWhole, removeAllBut, type FileStore } from './file-store';

/** docs/stored-data.md describes this format. Raise it only together with a migration. */
const FORMAT = 1;
const SET_ASIDE = 'set-aside';
const NUMBERED = /^(\d+)\.json$/;

interface DocumentOptions<T> {
  files: FileStore;
  /** It holds the numbered JSON files, and any images that they name. */
  folder: string;
  schema: v.GenericSchema<unknown, T>;
  empty: T;
  /** Without this, a file that cannot be opened is dropped, which suits only a cache. */
  onSetAside?(): void;
}

interface StoredDocument<T> {
  load(): Promise<T>;
  /** Changes run in order, each on what the last one stored. `tidy` runs after the write, or its failure. */
  update(change: (stored: T) => T | Promise<T>, tidy?: (stored: T) => Promise<void>): Promise<T>;
  /** Deletes the copies of whatever could not be opened. */
  dropSetAside(): Promise<void>;
}

/**
 * A JSON value in a folder. A file cannot be replaced atomically, so each version gets a new number and the older
 * ones go afterwards: a crash at any step leaves the old value or the new one.
 */
export function openDocument<T>({ files, folder, schema, empty, onSetAside }: DocumentOptions<T>): StoredDocument<T> {
  const envelope = v.object({ format: v.literal(FORMAT), data: schema });
  const queue = createQueue();
  const pathOf = (number: number): string => `${folder}/${number}.json`;

  async function numbersNewestFirst(): Promise<number[]> {
    const numbers = (await files.list(folder)).flatMap((name) => NUMBERED.exec(name)?.[1] ?? []);
    return numbers.map(Number).sort((a, b) => b - a);
  }

  function parse(bytes: Uint8Array): T | undefined {
    try {
      return v.parse(envelope, JSON.parse(strFromU8(bytes))).data as T;
    } catch {
      return undefined;
    }
  }

  async function setAside(): Promise<void> {
    const target = `${SET_ASIDE}/${folder}-${Date.now()}`;
    for (const name of await files.list(folder))
      await files.copyIn(files.uriOf(`${folder}/${name}`), `${target}/${name}`);
  }

  async function read(): Promise<T> {
    const unusable: number[] = [];
    let value: T | undefined;
    for (const number of await numbersNewestFirst()) {
      value = parse(await files.read(pathOf(number)));
      if (value !== undefined) break;
      unusable.push(number);
    }
    if (unusable.length > 0 && onSetAside) {
      await setAside();
      onSetAside();
    }
    for (const number of unusable) await files.remove(pathOf(number));
    return value ?? empty;
  }

  async function write(data: T): Promise<void> {
    const older = await numbersNewestFirst();
    const content = strToU8(JSON.stringify({ format: FORMAT, data }));
    await putWhole(files, pathOf((older[0] ?? 0) + 1), (draft) => files.write(draft, content));
    // The new version stands whatever happens here, and the next write tries again.
    await Promise.allSettled(older.map((number) => files.remove(pathOf(number))));
  }

  return {
    load: () => queue(read),
    dropSetAside: () => queue(() => removeAllBut(files, SET_ASIDE, (path) => !path.startsWith(`${folder}-`))),
    update: (change, tidy) =>
      queue(async () => {
        const stored = await read();
        try {
          const changed = await change(stored);
          if (changed !== stored) await write(changed);
          return changed;
        } finally {
          // Leftovers harm nothing, and the next tidy takes them.
          if (tidy)
            await read()
              .then(tidy)
              .catch(() => {});
        }
      }),
  };
}
