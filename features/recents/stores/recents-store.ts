import type { Recipe } from '@/features/imaging/recipe';
import { GoneError } from '@/features/imaging/source/import-picture';
import { writeThumbnail } from '@/features/imaging/thumbnail';
import type { Frame, Picture } from '@/features/imaging/types';
import { isDiskFull } from '@/services/disk-full';
import { putWhole } from '@/services/file-store';
import { deleteTemporary, fingerprintOf, keptFiles } from '@/services/files';
import { newId } from '@/utils/new-id';
import { createQueue } from '@/utils/queue';
import { create } from 'zustand';
import type { CastRecord, CastSource } from '../types';
import {
  addRecord,
  deleteForGood,
  dropRecords,
  FOLDER,
  loadRecords,
  markDeleted,
  tidyRecords,
  unmark,
} from './record-files';

const UNDO_MS = 6000;

interface Recents {
  /** The newest comes first. */
  records: CastRecord[];
  /** These were deleted just now. The offer counts them, and Undo brings them back. */
  undoable: CastRecord[];
}

export const useRecentsStore = create<Recents>(() => ({ records: [], undoable: [] }));

const queue = createQueue();
let offerEnds: ReturnType<typeof setTimeout> | undefined;

/** Leftover files harm nothing, so what cannot go now waits for the next change. */
function tidy(): Promise<void> {
  return tidyRecords(useRecentsStore.getState().undoable).catch(() => {});
}

function change<T>(work: (recents: Recents) => Promise<T>): Promise<T> {
  return queue(() => work(useRecentsStore.getState()).finally(tidy));
}

function endOffer(): void {
  useRecentsStore.setState({ undoable: [] });
  void queue(tidy);
}

export function restoreRecents(): Promise<void> {
  return change(async () => useRecentsStore.setState({ records: await loadRecords() }));
}

/** Resolves once every change asked for so far has been stored, or has failed. */
export function recordsSettled(): Promise<void> {
  return queue(async () => {});
}

/** A picture is named by its content, so it is kept once however often it is opened and cast. */
async function keepPicture({ uri, format }: Picture): Promise<string> {
  const reopened = useRecentsStore.getState().records.find(({ imagePath }) => keptFiles.uriOf(imagePath) === uri);
  const path = reopened?.imagePath ?? `${FOLDER}/${await fingerprintOf(uri)}.${format}`;
  if (!(await keptFiles.exists(path))) await putWhole(keptFiles, path, (draft) => keptFiles.copyIn(uri, draft));
  return path;
}

export function recordCast(picture: Picture, source: CastSource, recipe: Recipe, frame: Frame): Promise<void> {
  async function makeRecord(): Promise<CastRecord> {
    const id = newId();
    const thumbPath = `${FOLDER}/${id}-thumb.png`;
    const imagePath = await keepPicture(picture);
    const thumb = await writeThumbnail(frame);
    await keptFiles.copyIn(thumb, thumbPath).finally(() => deleteTemporary(thumb));
    return {
      id,
      createdAt: new Date().toISOString(),
      sourceType: source.sourceType,
      sourceRef: source.sourceRef,
      modelId: frame.model.modelId,
      colorMode: frame.model.colorMode,
      thumbPath,
      imagePath,
      imageWidthPx: picture.width,
      imageHeightPx: picture.height,
      cropJson: recipe,
      status: 'success',
      errorCode: null,
    };
  }
  return change(async () => useRecentsStore.setState({ records: await addRecord(makeRecord), undoable: [] }));
}

/** Resolves to whether it can be undone. On a full disk it cannot, and frees the picture at once. */
export function deleteRecord(record: CastRecord): Promise<boolean> {
  return change(async ({ records }) => {
    const others = records.filter(({ id }) => id !== record.id);
    if (others.length === records.length) return true;
    try {
      await markDeleted(record);
    } catch (error) {
      if (!isDiskFull(error)) throw error;
      await deleteForGood(record);
      useRecentsStore.setState({ records: others });
      return false;
    }
    useRecentsStore.setState(({ undoable }) => ({ records: others, undoable: [...undoable, record] }));
    clearTimeout(offerEnds);
    offerEnds = setTimeout(endOffer, UNDO_MS);
    return true;
  });
}

/** What it fails to bring back stays on offer. */
export function undoDeletions(): Promise<void> {
  const counted = useRecentsStore.getState().undoable;
  clearTimeout(offerEnds);
  return change(async ({ undoable }) => {
    // The stored list gives the order, since the clock may have been set back.
    const listed = await loadRecords(undoable);
    for (const record of undoable.filter((each) => counted.includes(each))) {
      await unmark(record);
      const deleted = useRecentsStore.getState().undoable.filter((each) => each !== record);
      const records = listed.filter(({ id }) => !deleted.some((each) => each.id === id));
      useRecentsStore.setState({ records, undoable: deleted });
    }
  });
}

export function clearRecords(): Promise<void> {
  return change(() => dropRecords().then(() => useRecentsStore.setState({ records: [], undoable: [] })));
}

export async function openRecord({
  imagePath,
  imageWidthPx: width,
  imageHeightPx: height,
}: CastRecord): Promise<Picture> {
  if (!(await keptFiles.exists(imagePath))) {
    throw new GoneError("This cast's picture is no longer in the app's storage. Choose the picture again.");
  }
  return { uri: keptFiles.uriOf(imagePath), format: imagePath.endsWith('.png') ? 'png' : 'jpeg', width, height };
}
