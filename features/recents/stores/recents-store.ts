import type { Recipe } from '@/features/imaging/recipe';
import { PictureError } from '@/features/imaging/source/import-picture';
import { writeThumbnail } from '@/features/imaging/thumbnail';
import type { Frame, Picture } from '@/features/imaging/types';
import { openDocument } from '@/services/document';
import { putWhole, removeAllBut } from '@/services/file-store';
import { deleteTemporary, keptFiles } from '@/services/files';
import { notify } from '@/services/notify';
import { newId } from '@/utils/new-id';
import * as v from 'valibot';
import { create } from 'zustand';
import { recentsMigrations } from '../migrations';
import { castRecordSchema, type CastRecord, type CastSource } from '../types';

const FOLDER = 'recents';
const MAX_RECORDS = 50;

const filesOf = (records: CastRecord[]): string[] => records.flatMap((record) => [record.imagePath, record.thumbPath]);

const stored = openDocument({
  files: keptFiles,
  folder: FOLDER,
  schema: v.array(castRecordSchema),
  empty: [],
  migrations: recentsMigrations,
  salvage: (data) => v.parse(v.array(v.unknown()), data).filter((record) => v.is(castRecordSchema, record)),
  filesOf,
  onSetAside: () => notify.problem('Some recent casts could not be read. They were set aside, not deleted.'),
});

/** Newest first. */
export const useRecentsStore = create<{ records: CastRecord[] }>(() => ({ records: [] }));

/** Images are written before the list that names them, and deleted only after the list that drops them. */
async function change(edit: (records: CastRecord[]) => CastRecord[] | Promise<CastRecord[]>): Promise<void> {
  const records = await stored.update(edit, (kept) => {
    const used = new Set(filesOf(kept));
    return removeAllBut(keptFiles, FOLDER, (name) => name.endsWith('.json') || used.has(`${FOLDER}/${name}`));
  });
  useRecentsStore.setState({ records });
}

export async function restoreRecents(): Promise<void> {
  useRecentsStore.setState({ records: await stored.load() });
  // For the files that a crash left behind.
  await change((records) => records).catch(() => {});
}

/** Resolves once every change asked for so far has been stored, or has failed. */
export async function recordsSettled(): Promise<void> {
  await stored.load().catch(() => {});
}

export function recordCast(picture: Picture, source: CastSource, recipe: Recipe, frame: Frame): Promise<void> {
  const { model } = frame;
  const id = newId();
  const record: CastRecord = {
    id,
    createdAt: new Date().toISOString(),
    sourceType: source.sourceType,
    sourceRef: source.sourceRef,
    modelId: model.modelId,
    colorMode: model.colorMode,
    thumbPath: `${FOLDER}/${id}-thumb.png`,
    imagePath: `${FOLDER}/${picture.id}.${picture.format}`,
    imageWidthPx: picture.width,
    imageHeightPx: picture.height,
    cropJson: recipe,
    status: 'success',
    errorCode: null,
  };
  return change(async (records) => {
    if (!(await keptFiles.exists(record.imagePath))) {
      await putWhole(keptFiles, record.imagePath, (draft) => keptFiles.copyIn(picture.uri, draft));
    }
    const thumb = await writeThumbnail(frame);
    await keptFiles.copyIn(thumb, record.thumbPath).finally(() => deleteTemporary(thumb));
    return [record, ...records].slice(0, MAX_RECORDS);
  });
}

export function deleteRecord(id: string): Promise<void> {
  return change((records) => records.filter((record) => record.id !== id));
}

export async function clearRecords(): Promise<void> {
  await change(() => []);
  await stored.dropSetAside();
}

export async function openRecord({ imagePath, imageWidthPx, imageHeightPx }: CastRecord): Promise<Picture> {
  if (!(await keptFiles.exists(imagePath))) {
    throw new PictureError("This cast's picture is no longer in the app's storage. Choose the picture again.");
  }
  const [id, format] = imagePath.slice(FOLDER.length + 1).split('.');
  return {
    id,
    format: format as Picture['format'],
    uri: keptFiles.uriOf(imagePath),
    width: imageWidthPx,
    height: imageHeightPx,
  };
}
