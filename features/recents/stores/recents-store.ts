import type { Recipe } from '@/features/imaging/recipe';
import { PictureError } from '@/features/imaging/source/import-picture';
import { writeThumbnail } from '@/features/imaging/thumbnail';
import type { Frame, Picture } from '@/features/imaging/types';
import { isDiskFull } from '@/services/disk-full';
import { putWhole } from '@/services/file-store';
import { deleteTemporary, fingerprintOf, keptFiles } from '@/services/files';
import { UNDO_MS } from '@/services/notify';
import { newId } from '@/utils/new-id';
import { create } from 'zustand';
import type { CastRecord, CastSource } from '../types';
import { deleteWithoutWriting, dropRecords, FOLDER, loadRecords, updateRecords } from './record-files';

const MAX_RECORDS = 50;
/** Files outlast the offer to undo a little, since it takes a moment to appear and to leave. */
const SPARED_MS = UNDO_MS + 1000;

interface Recents {
  /** Newest first. */
  records: CastRecord[];
  /** Gone from the stored list, but their files stay while the deletion can be undone. */
  justDeleted: CastRecord[];
}

export const useRecentsStore = create<Recents>(() => ({ records: [], justDeleted: [] }));

let undoEnds: ReturnType<typeof setTimeout> | undefined;

async function change(edit: Parameters<typeof updateRecords>[0]): Promise<void> {
  useRecentsStore.setState({ records: await updateRecords(edit, () => useRecentsStore.getState().justDeleted) });
}

/** Removes the files that no record needs. What it cannot remove now, the next change does. */
function tidy(): Promise<void> {
  return change((records) => records).catch(() => {});
}

export async function restoreRecents(): Promise<void> {
  useRecentsStore.setState({ records: await loadRecords() });
  await tidy();
}

/** Resolves once every change asked for so far has been stored, or has failed. */
export async function recordsSettled(): Promise<void> {
  await loadRecords().catch(() => {});
}

/** A picture is named by its content, so it is kept once however often it is opened and cast. */
async function keepPicture({ uri, format }: Picture, records: CastRecord[]): Promise<string> {
  const reopened = records.find(({ imagePath }) => keptFiles.uriOf(imagePath) === uri);
  const path = reopened?.imagePath ?? `${FOLDER}/${await fingerprintOf(uri)}.${format}`;
  if (!(await keptFiles.exists(path))) await putWhole(keptFiles, path, (draft) => keptFiles.copyIn(uri, draft));
  return path;
}

export function recordCast(picture: Picture, source: CastSource, recipe: Recipe, frame: Frame): Promise<void> {
  const id = newId();
  const createdAt = new Date().toISOString();
  return change(async (records) => {
    const record: CastRecord = {
      id,
      createdAt,
      sourceType: source.sourceType,
      sourceRef: source.sourceRef,
      modelId: frame.model.modelId,
      colorMode: frame.model.colorMode,
      thumbPath: `${FOLDER}/${id}-thumb.png`,
      imagePath: await keepPicture(picture, records),
      imageWidthPx: picture.width,
      imageHeightPx: picture.height,
      cropJson: recipe,
      status: 'success',
      errorCode: null,
    };
    const thumb = await writeThumbnail(frame);
    await keptFiles.copyIn(thumb, record.thumbPath).finally(() => deleteTemporary(thumb));
    return [record, ...records].slice(0, MAX_RECORDS);
  });
}

/** It holds at once. Gives how many deletions can now be undone: none on a full disk, where the space is needed. */
export async function deleteRecord(record: CastRecord): Promise<number> {
  const others = (records: CastRecord[]): CastRecord[] => records.filter(({ id }) => id !== record.id);
  clearTimeout(undoEnds);
  undoEnds = setTimeout(() => void endUndo(), SPARED_MS);
  useRecentsStore.setState(({ justDeleted }) => ({ justDeleted: [...others(justDeleted), record] }));
  try {
    await change(others);
  } catch (error) {
    useRecentsStore.setState({ justDeleted: [] });
    if (!isDiskFull(error)) throw error;
    await deleteWithoutWriting(record, others(await loadRecords()));
    await restoreRecents();
  }
  return useRecentsStore.getState().justDeleted.length;
}

function endUndo(): Promise<void> {
  clearTimeout(undoEnds);
  useRecentsStore.setState({ justDeleted: [] });
  return tidy();
}

export async function undoDeletions(): Promise<void> {
  const { justDeleted } = useRecentsStore.getState();
  clearTimeout(undoEnds);
  const newestFirst = (a: CastRecord, b: CastRecord): number => b.createdAt.localeCompare(a.createdAt);
  await change((records) => [...records, ...justDeleted].sort(newestFirst).slice(0, MAX_RECORDS)).finally(endUndo);
}

export async function clearRecords(): Promise<void> {
  await dropRecords();
  useRecentsStore.setState({ records: [], justDeleted: [] });
}

export async function openRecord({
  imagePath,
  imageWidthPx: width,
  imageHeightPx: height,
}: CastRecord): Promise<Picture> {
  if (!(await keptFiles.exists(imagePath))) {
    throw new PictureError("This cast's picture is no longer in the app's storage. Choose the picture again.");
  }
  return { uri: keptFiles.uriOf(imagePath), format: imagePath.endsWith('.png') ? 'png' : 'jpeg', width, height };
}
