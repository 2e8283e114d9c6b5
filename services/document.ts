import { createQueue } from '@/utils/queue';
import * as v from 'valibot';
import { putWhole, removeAllBut, type FileStore } from './file-store';

const SET_ASIDE = 'set-aside';
const NUMBERED = /^(\d+)\.json$/;

const envelope = v.object({ format: v.pipe(v.number(), v.integer(), v.minValue(1)), data: v.unknown() });

/** It turns one format's data into the next's, and may throw on data that it does not recognise. */
export type Migration = (data: unknown) => unknown;

interface DocumentOptions<T> {
  files: FileStore;
  /** It holds the numbered JSON files, and any images that they name. */
  folder: string;
  schema: v.GenericSchema<unknown, T>;
  empty: T;
  /** They run in order, from format 1. The document's format is one more than their number (docs/stored-data.md). */
  migrations?: readonly Migration[];
  /** Returns the sound part of data that fails the schema. */
  salvage?(data: unknown): T;
  /** Returns the paths that a value names. They are not set aside with the damage. */
  filesOf?(value: T): string[];
  /** Without this the document is a cache: it keeps no spare copies, and drops a file that cannot be opened. */
  onSetAside?(): void;
}

interface Parsed<T> {
  value?: T;
  isWhole?: boolean;
}

type Version<T> = Parsed<T> & { path: string; text: string };

interface StoredDocument<T> {
  load(): Promise<T>;
  /** Changes run in order, each on what the last one stored. One that rejects has stored nothing. */
  update(change: (stored: T) => T | Promise<T>): Promise<T>;
  /** Deletes the value, and what was set aside. It writes nothing, so it works on a full disk. */
  drop(): Promise<void>;
}

/**
 * Keeps a JSON value in a folder. A file cannot be replaced atomically, so each version gets a new number: a crash
 * leaves the old value or the new one. It is written twice, against damage to one file. The version before stays too,
 * since a power cut can leave both new files empty.
 */
export function openDocument<T>(options: DocumentOptions<T>): StoredDocument<T> {
  const { files, folder, schema, empty, migrations = [], salvage, filesOf, onSetAside } = options;
  const format = migrations.length + 1;
  const queue = createQueue();
  let parsed = new Map<string, Parsed<T>>();
  const pathOf = (number: number): string => `${folder}/${number}.json`;

  async function numbersNewestFirst(): Promise<number[]> {
    const numbers = (await files.list(folder)).flatMap((name) => NUMBERED.exec(name)?.[1] ?? []);
    return numbers.map(Number).sort((a, b) => b - a);
  }

  function parse(text: string): Parsed<T> {
    try {
      const stored = v.parse(envelope, JSON.parse(text));
      if (stored.format > format) return {};
      const data = migrations.slice(stored.format - 1).reduce((older, migrate) => migrate(older), stored.data);
      const { success, output } = v.safeParse(schema, data);
      return { value: success ? output : salvage?.(data), isWhole: success };
    } catch {
      return {};
    }
  }

  /** The newest comes first. The same text is checked once, however many files and reads hold it. */
  async function readVersions(): Promise<Version<T>[]> {
    const paths = (await numbersNewestFirst()).map(pathOf);
    const texts = await Promise.all(paths.map(async (path) => new TextDecoder().decode(await files.read(path))));
    parsed = new Map([...new Set(texts)].map((text) => [text, parsed.get(text) ?? parse(text)]));
    return texts.map((text, index) => ({ path: paths[index], text, ...parsed.get(text) }));
  }

  function valueIn(versions: Version<T>[]): T {
    return (versions.find(({ isWhole }) => isWhole) ?? versions.find(({ value }) => value))?.value ?? empty;
  }

  /** Gives the older numbers. */
  async function append(text: string): Promise<number[]> {
    const older = await numbersNewestFirst();
    await putWhole(files, pathOf((older[0] ?? 0) + 1), (draft) => files.write(draft, new TextEncoder().encode(text)));
    return older;
  }

  async function write(data: T): Promise<void> {
    const text = JSON.stringify({ format, data });
    const older = await append(text);
    // The new version stands whatever happens from here.
    await Promise.allSettled(older.slice(onSetAside ? 1 : 0).map((number) => files.remove(pathOf(number))));
    if (onSetAside) await append(text).catch(() => {});
  }

  async function clearDamage(versions: Version<T>[]): Promise<void> {
    const damaged = versions.filter(({ isWhole }) => !isWhole);
    if (damaged.length === 0) return;
    const value = valueIn(versions);
    if (onSetAside) {
      const target = `${SET_ASIDE}/${folder}-${Date.now()}`;
      const inUse = new Set(filesOf?.(value));
      for (const name of await files.list(folder)) {
        const path = `${folder}/${name}`;
        if (!inUse.has(path)) await files.write(`${target}/${name}`, await files.read(path));
      }
      onSetAside();
    }
    if (damaged.some((version) => version.value === value)) await append(JSON.stringify({ format, data: value }));
    for (const { path } of damaged) await files.remove(path);
  }

  return {
    load: () =>
      queue(async () => {
        const versions = await readVersions();
        const [newest, spare] = versions.filter(({ isWhole }) => isWhole);
        // What is sound can be shown even if there is no room yet for these.
        await clearDamage(versions).catch(() => {});
        if (onSetAside && newest?.text !== spare?.text) await append(newest.text).catch(() => {});
        return valueIn(versions);
      }),
    update: (change) =>
      queue(async () => {
        const versions = await readVersions();
        await clearDamage(versions);
        const stored = valueIn(versions);
        const changed = await change(stored);
        if (changed !== stored) await write(changed);
        return changed;
      }),
    drop: () =>
      queue(async () => {
        await removeAllBut(files, SET_ASIDE, (path) => !path.startsWith(`${folder}-`));
        // Oldest first, so that a crash brings nothing back.
        for (const number of (await numbersNewestFirst()).reverse()) await files.remove(pathOf(number));
      }),
  };
}
