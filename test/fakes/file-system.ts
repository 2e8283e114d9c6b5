import { createHash } from 'node:crypto';

/** expo-file-system in memory. Like the real one, it opens only files, makes no missing folder, and replaces no file by a copy or move. */
const DOCUMENT = 'file:///app/document/';
const CACHE = 'file:///app/cache/';

export const disk = {
  files: new Map<string, Uint8Array>(),
  folders: new Set([DOCUMENT, CACHE]),
  /** How many more files fit. At 0 there is no room for a new name either, so a rename or a new folder fails. */
  room: Infinity,
  /** Android says nothing of a write that the disk cut short, though it does of a copy. */
  hidesShortWrites: false,
  /** How many of the next reads fail, by a part of their address. */
  failingReads: {} as Record<string, number>,
  /** Called before each operation, which fails if it throws. A write is two, so that one can be cut short. */
  before: (_operation: string): void => {},
  reset(): void {
    disk.files.clear();
    disk.folders = new Set([DOCUMENT, CACHE]);
    Object.assign(disk, { room: Infinity, hidesShortWrites: false, failingReads: {}, before() {} });
  },
  urisIn: (folder: string): string[] => [...disk.files.keys()].filter((uri) => uri.startsWith(folder)).sort(),
};

type Part = string | { uri: string };

function join(parts: Part[]): string {
  const uri = parts.map((part) => (typeof part === 'string' ? part : part.uri).replace(/\/$/, '')).join('/');
  if (!uri.startsWith('file:///')) throw new Error(`URI scheme is not "file": ${uri}`);
  return uri;
}

/** The app's own bundle can be read, but not changed. */
function beginChange(operation: string, uri: string): void {
  if (!uri.startsWith(DOCUMENT) && !uri.startsWith(CACHE)) throw new Error(`EACCES: ${uri}`);
  disk.before(`${operation} ${uri}`);
}

export const noRoom = (): Error => new Error('ENOSPC (No space left on device)');

const parentOf = (uri: string): string => uri.replace(/[^/]+\/?$/, '');

export function contentOf(uri: string): Uint8Array {
  const content = disk.files.get(uri);
  if (!content) throw new Error(`ENOENT: ${uri}`);
  return content;
}

/** A file that another native module leaves in the cache. */
export function putInCache(path: string, content: Uint8Array): string {
  const file = new File(CACHE, path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  file.write(content);
  return file.uri;
}

export class Directory {
  readonly uri: string;

  constructor(...parts: Part[]) {
    this.uri = `${join(parts)}/`;
  }

  get name(): string {
    return this.uri.slice(parentOf(this.uri).length, -1);
  }

  get exists(): boolean {
    return disk.folders.has(this.uri);
  }

  create({ intermediates = false, idempotent = false } = {}): void {
    if (this.exists && !idempotent) throw new Error(`EEXIST: ${this.uri}`);
    if (this.exists) return;
    const parent = new Directory(parentOf(this.uri));
    beginChange('make', this.uri);
    if (disk.room <= 0) throw noRoom();
    if (!parent.exists && !intermediates) throw new Error(`ENOENT: ${parent.uri}`);
    parent.create({ intermediates, idempotent: true });
    disk.folders.add(this.uri);
  }

  /** Newest first, since a real one promises no order. */
  list(): (File | Directory)[] {
    disk.before(`list ${this.uri}`);
    if (!this.exists) throw new Error(`ENOENT: ${this.uri}`);
    return [...disk.folders, ...disk.files.keys()]
      .filter((uri) => parentOf(uri) === this.uri)
      .reverse()
      .map((uri) => (uri.endsWith('/') ? new Directory(uri) : new File(uri)));
  }

  delete(): void {
    for (const entry of this.list()) entry.delete();
    disk.folders.delete(this.uri);
  }
}

export class File {
  uri: string;

  constructor(...parts: Part[]) {
    this.uri = join(parts);
  }

  get name(): string {
    return this.uri.slice(parentOf(this.uri).length);
  }

  get exists(): boolean {
    return disk.files.has(this.uri);
  }

  get size(): number {
    return disk.files.get(this.uri)?.length ?? 0;
  }

  get md5(): string | null {
    return this.exists ? createHash('md5').update(contentOf(this.uri)).digest('hex') : null;
  }

  get parentDirectory(): Directory {
    return new Directory(parentOf(this.uri));
  }

  async bytes(): Promise<Uint8Array> {
    disk.before(`read ${this.uri}`);
    const part = Object.keys(disk.failingReads).find((name) => this.uri.includes(name));
    if (part && disk.failingReads[part]-- > 0) throw new Error(`EIO: ${this.uri}`);
    return contentOf(this.uri).slice();
  }

  open() {
    const content = contentOf(this.uri);
    return { readBytes: (length: number) => content.slice(0, length), close() {} };
  }

  write(content: Uint8Array, isSilent = disk.hidesShortWrites): void {
    if (!this.parentDirectory.exists) throw new Error(`ENOENT: ${this.uri}`);
    beginChange('create', this.uri);
    // A write that stops leaves its first part behind.
    disk.files.set(this.uri, new Uint8Array(content.subarray(0, content.length >> 1)));
    beginChange('fill', this.uri);
    if (disk.room-- > 0) disk.files.set(this.uri, new Uint8Array(content));
    else if (!isSilent) throw noRoom();
  }

  async copy(target: File): Promise<void> {
    if (target.exists) throw new Error(`EEXIST: ${target.uri}`);
    target.write(contentOf(this.uri), false);
  }

  async move(target: File): Promise<void> {
    if (target.exists) throw new Error(`EEXIST: ${target.uri}`);
    if (!target.parentDirectory.exists) throw new Error(`ENOENT: ${target.uri}`);
    beginChange('move', this.uri);
    if (disk.room <= 0) throw noRoom();
    disk.files.set(target.uri, contentOf(this.uri));
    disk.files.delete(this.uri);
    this.uri = target.uri;
  }

  delete(): void {
    beginChange('delete', this.uri);
    if (!disk.files.delete(this.uri)) throw new Error(`ENOENT: ${this.uri}`);
  }
}

export const FileMode = { ReadOnly: 'r' };

export const Paths = { document: new Directory(DOCUMENT), cache: new Directory(CACHE) };
