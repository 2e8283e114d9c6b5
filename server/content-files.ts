import { MAX_FEED_BYTES, MAX_FEED_ITEMS } from '@/constants/limits';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import * as v from 'valibot';

export interface FeedFile<T> {
  name: string;
  schema: v.GenericSchema<unknown, T>;
  /** Each holds a path in the content folder, or a full address. */
  imageFields: (keyof T & string)[];
  /** Without this, items keep the file's order. */
  compare?(a: T, b: T): number;
}

/** Returns the feed's JSON, or throws an error that names the file, the item and the cause. */
export async function readFeed<T extends { id: string }>(
  folder: string,
  feed: FeedFile<T>,
  addressOf: (path: string) => Promise<string>,
): Promise<string> {
  const fileName = `${feed.name}.json`;
  let place = fileName;
  try {
    const text = new TextDecoder('utf-8', { fatal: true }).decode(await readFile(join(folder, fileName)));
    const entries = v.parse(entriesSchema, JSON.parse(text));
    const items = new Map<string, T>();
    for (const [index, found] of entries.entries()) {
      place = `${fileName}, item ${index + 1}`;
      const entry = v.parse(v.record(v.string(), v.unknown(), 'Expected an object, in { }'), found);
      for (const field of feed.imageFields) {
        const path = entry[field];
        if (typeof path === 'string' && !/^https?:/i.test(path)) entry[field] = await addressOf(path);
      }
      const item = v.parse(feed.schema, entry, { abortPipeEarly: true });
      if (items.has(item.id)) throw new Error(`the id "${item.id}" is used twice`);
      items.set(item.id, item);
    }
    place = fileName;
    const json = JSON.stringify([...items.values()].sort(feed.compare ?? (() => 0)));
    if (Buffer.byteLength(json) > MAX_FEED_BYTES) throw new Error(`over the limit of ${MAX_FEED_BYTES / 1e6} MB`);
    return json;
  } catch (error) {
    const cause = v.isValiError(error) ? error.issues.map(describe).join('; ') : (error as Error).message;
    throw new Error(`${place}: ${cause.replace(/\s+/g, ' ')}`);
  }
}

const entriesSchema = v.pipe(
  v.array(v.unknown(), 'Expected a list, in [ ]'),
  v.maxLength(MAX_FEED_ITEMS, `over the limit of ${MAX_FEED_ITEMS} items`),
);

function describe(issue: v.BaseIssue<unknown>): string {
  const field = v.getDotPath(issue);
  if (!field) return issue.message;
  return issue.input === undefined ? `${field} is missing` : `${field}: ${issue.message}`;
}
