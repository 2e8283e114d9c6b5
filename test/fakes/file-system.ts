import { createHash } from 'node:crypto';

/** expo-file-system in memory. Like the real one, it makes no missing folder and replaces no file by a copy or move. */
const DOCUMENT = 'file:///app/document/';
const CACHE = 'file:///app/cache/';

export const disk = {
  files: new Map<string, Uint8Array>(),
  folders: new Set([DOCUMENT, CACHE]),
  /** How many more files fit: 0 is a full disk. */
  room: Infinity,
  /** Android says nothing of a write that the disk cut short, though it does of a copy. */
  hidesShortWrites: false,
  /** How many of the next reads fail, by a part of their address. */
  failingReads: {} as Record<string, number>,
  reset(): void {
    disk.files.clear();
    disk.folders = new Set([DOCUMENT, CACHE]);
    Object.assign(disk, { room: Infinity, hidesShortWrites: false, failingReads: {} });
  },
  urisIn: (folder: string): string[] => [...disk.files.keys()].filter((uri) => uri.startsWith(folder)).sort(),
};

type Part = string | { uri: string };

function join(parts: Part[]): string {
  return parts.map((part) => (typeof part === 'string' ? part : part.uri).replace(/\/$/, '')).join('/');
}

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
    if (!this.uri.startsWith('file:///app/')) throw new Error(`EACCES: ${this.uri}`);
    if (!parent.exists && !intermediates) throw new Error(`ENOENT: ${parent.uri}`);
    parent.create({ intermediates, idempotent: true });
    disk.folders.add(this.uri);
  }

  list(): (File | Directory)[] {
    if (!this.exists) throw new Error(`ENOENT: ${this.uri}`);
    return [...disk.folders, ...disk.files.keys()]
      .filter((uri) => parentOf(uri) === this.uri)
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
    disk.files.set(this.uri, Uint8Array.from(content));
    if (disk.room-- <= 0) {
      // A write that runs out of space leaves its first part behind.
      disk.files.set(this.uri, content.slice(0, content.length >> 1));
      if (!isSilent) throw new Error('ENOSPC (No space left on device)');
    }
  }

  async copy(target: File): Promise<void> {
    if (target.exists) throw new Error(`EEXIST: ${target.uri}`);
    target.write(contentOf(this.uri), false);
  }

  async move(target: File): Promise<void> {
    if (target.exists) throw new Error(`EEXIST: ${target.uri}`);
    if (!target.parentDirectory.exists) throw new Error(`ENOENT: ${target.uri}`);
    disk.files.set(target.uri, contentOf(this.uri));
    this.delete();
    this.uri = target.uri;
  }

  delete(): void {
    if (!disk.files.delete(this.uri)) throw new Error(`ENOENT: ${this.uri}`);
  }
}

export const FileMode = { ReadOnly: 'r' };

export const Paths = { document: new Directory(DOCUMENT), cache: new Directory(CACHE) };
