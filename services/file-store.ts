/** Paths are relative to a root that may move: the app's folder on iOS changes with every update. */
export interface FileStore {
  /** Returns the files under a folder, by their paths within it, or none if it is missing. */
  list(folder: string): Promise<string[]>;
  exists(path: string): Promise<boolean>;
  /** The size is in bytes. */
  sizeOf(path: string): Promise<number>;
  read(path: string): Promise<Uint8Array>;
  write(path: string, content: Uint8Array): Promise<void>;
  /** Copies in the file at `uri`. */
  copyIn(uri: string, path: string): Promise<void>;
  /** The new name must be free. */
  rename(path: string, newPath: string): Promise<void>;
  remove(path: string): Promise<void>;
  /** Returns an address that an image can show, once the file has been listed, found or written. */
  uriOf(path: string): string;
}

export async function removeAllBut(files: FileStore, folder: string, keep: (name: string) => boolean): Promise<void> {
  for (const name of await files.list(folder)) if (!keep(name)) await files.remove(`${folder}/${name}`);
}

/** `put` fills a draft, which gets its real name only when it is whole. */
export async function putWhole(files: FileStore, path: string, put: (draft: string) => Promise<void>): Promise<void> {
  const draft = `${path}.draft`;
  try {
    await put(draft);
    await files.rename(draft, path);
  } catch (error) {
    await files.remove(draft);
    throw error;
  }
}
