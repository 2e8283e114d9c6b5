import { newId } from '@/utils/new-id';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { putWhole, type FileStore } from './file-store';

function storeIn(root: Directory): FileStore {
  const fileAt = (path: string): File => new File(root, path);
  const withFolder = (file: File): File => {
    file.parentDirectory.create({ intermediates: true, idempotent: true });
    return file;
  };
  return {
    async list(folder) {
      const directory = new Directory(root, folder);
      return directory.exists ? pathsIn(directory) : [];
    },
    exists: async (path) => fileAt(path).exists,
    sizeOf: async (path) => fileAt(path).size,
    read: (path) => fileAt(path).bytes(),
    async write(path, content) {
      withFolder(fileAt(path)).write(content);
      // Android writes once, and says nothing if the disk took only part.
      if (fileAt(path).size < content.length) throw new Error('ENOSPC: the file was cut short');
    },
    copyIn: (uri, path) => new File(uri).copy(withFolder(fileAt(path))),
    rename: (path, newPath) => fileAt(path).move(fileAt(newPath)),
    remove: async (path) => deleteIfPresent(fileAt(path)),
    uriOf: (path) => fileAt(path).uri,
  };
}

function pathsIn(directory: Directory): string[] {
  return directory
    .list()
    .flatMap((entry) => (entry instanceof File ? entry.name : pathsIn(entry).map((path) => `${entry.name}/${path}`)));
}

function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

export const keptFiles: FileStore = storeIn(Paths.document);
/** The system may empty this when storage runs low. */
export const cachedFiles: FileStore = storeIn(Paths.cache);

/** The first is ours. The picker, the camera and the manipulator write into the others. */
const TEMPORARY_FOLDERS = ['temporary', 'ImagePicker', 'Camera', 'ImageManipulator'];

export async function writeTemporary(png: Uint8Array): Promise<string> {
  const path = `${TEMPORARY_FOLDERS[0]}/${newId()}.png`;
  await putWhole(cachedFiles, path, (draft) => cachedFiles.write(draft, png));
  return cachedFiles.uriOf(path);
}

export function readTemporary(uri: string): Promise<Uint8Array> {
  return new File(uri).bytes();
}

/** Files with the same content get the same fingerprint. */
export async function fingerprintOf(uri: string): Promise<string> {
  const { md5 } = new File(uri);
  if (!md5) throw new Error('The file cannot be read');
  return md5;
}

export async function readStart(uri: string, length: number): Promise<Uint8Array> {
  const handle = new File(uri).open(FileMode.ReadOnly);
  try {
    return handle.readBytes(length);
  } finally {
    handle.close();
  }
}

/** Leaves alone whatever is outside the app's cache, such as a recent cast's picture or an album's original. */
export function deleteTemporary(uri: string): void {
  if (uri.startsWith(Paths.cache.uri)) deleteIfPresent(new File(uri));
}

/** Removes what a crash left behind. Call it before any picture is opened. */
export async function clearTemporary(): Promise<void> {
  for (const folder of TEMPORARY_FOLDERS) deleteIfPresent(new Directory(Paths.cache, folder));
}
