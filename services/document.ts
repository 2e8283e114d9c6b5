import { createQueue } from '@/utils/queue';
import { strFromU8, strToU8 } from 'fflate';
import * as v from 'valibot';
import { putWhole, removeAllBut, type FileStore } from './file-store';

const SET_ASIDE = 'set-aside';
const NUMBERED = /^(\d+)\.json$/;

const envelope = v.object({ format: v.pipe(v.number(), v.integer(), v.minValue(1)), data: v.unknown() });

/** From one format's data to the next's. It may throw on data that it does not recognise. */
export type Migration = (data: unknown) => unknown;

interface DocumentOptions<T> {
  files: FileStore;
  /** It holds the numbered JSON files, and any images that they name. */
  folder: string;
  schema: v.GenericSchema<unknown, T>;
  empty: T;
  /** In order, from format 1. The document's format is one more than their number (docs/stored-data.md). */
  migrations?: readonly Migration[];
  /** The sound part of data that fails the schema. */
  salvage?(data: unknown): T;
  /** The paths that a value names. They are not set aside with the damage. */
  filesOf?(value: T): string[];
  /** Without this, a file that cannot be opened is dropped, which suits only a cache. */
  onSetAside?(): void;
}

interface Found<T> {
  value: T;
  /** The numbers of newer files that gave nothing. */
  unusable: number[];
  isSalvaged: boolean;
}

interface StoredDocument<T> {
  load(): Promise<T>;
  /** Changes run in order, each on what the last one stored. `tidy` runs after the write, or its failure. */
  update(change: (stored: T) => T | Promise<T>, tidy?: (stored: T) => Promise<void>): Promise<T>;
  /** Deletes the value and its folder's files. It writes nothing, so it works on a full disk. */
  drop(): Promise<void>;
  /** Deletes the copies of whatever could not be opened. */
  dropSetAside(): Promise<void>;
}

/**
 * A JSON value in a folder. A file cannot be replaced atomically, so each version gets a new number and the older
 * ones go afterwards: a crash at any step leaves the old value or the new one.
 */
export function openDocument<T>(options: DocumentOptions<T>): StoredDocument<T> {
  const { files, folder, schema, empty, migrations = [], salvage, filesOf, onSetAside } = options;
  const format = migrations.length + 1;
  const queue = createQueue();
  const pathOf = (number: number): string => `${folder}/${number}.json`;

  async function numbersNewestFirst(): Promise<number[]> {
    const numbers = (await files.list(folder)).flatMap((name) => NUMBERED.exec(name)?.[1] ?? []);
    return numbers.map(Number).sort((a, b) => b - a);
  }

  function parse(bytes: Uint8Array): Omit<Found<T>, 'unusable'> | undefined {
    try {
      const stored = v.parse(envelope, JSON.parse(strFromU8(bytes)));
      if (stored.format > format) return undefined;
      const data = migrations.slice(stored.format - 1).reduce((older, migrate) => migrate(older), stored.data);
      const { success, output } = v.safeParse(schema, data);
      return success ? { value: output, isSalvaged: false } : salvage && { value: salvage(data), isSalvaged: true };
    } catch {
      return undefined;
    }
  }

  async function inspect(): Promise<Found<T>> {
    const unusable: number[] = [];
    for (const number of await numbersNewestFirst()) {
      const parsed = parse(await files.read(pathOf(number)));
      if (parsed) return { ...parsed, unusable };
      unusable.push(number);
    }
    return { value: empty, unusable, isSalvaged: false };
  }

  async function repair({ value, unusable, isSalvaged }: Found<T>): Promise<void> {
    if ((isSalvaged || unusable.length > 0) && onSetAside) {
      const target = `${SET_ASIDE}/${folder}-${Date.now()}`;
      const inUse = new Set(filesOf?.(value));
      for (const name of await files.list(folder)) {
        const path = `${folder}/${name}`;
        if (!inUse.has(path)) await files.copyIn(files.uriOf(path), `${target}/${name}`);
      }
      onSetAside();
    }
    for (const number of unusable) await files.remove(pathOf(number));
    if (isSalvaged) await write(value);
  }

  async function read(): Promise<T> {
    const found = await inspect();
    await repair(found);
    return found.value;
  }

  async function write(data: T): Promise<void> {
    const older = await numbersNewestFirst();
    const content = strToU8(JSON.stringify({ format, data }));
    await putWhole(files, pathOf((older[0] ?? 0) + 1), (draft) => files.write(draft, content));
    // The new version stands whatever happens here, and the next write tries again.
    await Promise.allSettled(older.map((number) => files.remove(pathOf(number))));
  }

  return {
    load: () =>
      queue(async () => {
        const found = await inspect();
        // What is sound can be shown even if there is no room yet to set the rest aside.
        await repair(found).catch(() => {});
        return found.value;
      }),
    drop: () =>
      queue(async () => {
        // Oldest first, and before the files that they name, so that a crash brings nothing back and breaks nothing.
        for (const number of (await numbersNewestFirst()).reverse()) await files.remove(pathOf(number));
        await removeAllBut(files, folder, () => false);
      }),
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
