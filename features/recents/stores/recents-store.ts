import type { DeviceModel } from '@/features/devices/types';
import { renderCrop } from '@/features/imaging/render';
import type { Crop, Picture } from '@/features/imaging/types';
import { openDocument } from '@/services/document';
import { putWhole, removeAllBut } from '@/services/file-store';
import { deleteTemporary, keptFiles } from '@/services/files';
import { notify } from '@/services/notify';
import { newId } from '@/utils/new-id';
import * as v from 'valibot';
import { create } from 'zustand';
import { castRecordSchema, type CastRecord, type CastSource } from '../types';

const FOLDER = 'recents';
const MAX_RECORDS = 50;
const THUMB_BOUNDS = { width: 288, height: 288 };

const stored = openDocument({
  files: keptFiles,
  folder: FOLDER,
  schema: v.array(castRecordSchema),
  empty: [],
  onSetAside: () => notify.problem('Your recent casts could not be read. They were set aside, not deleted.'),
});

/** Newest first. */
export const useRecentsStore = create<{ records: CastRecord[] }>(() => ({ records: [] }));

/** Images are written before the list that names them, and deleted only after the list that drops them. */
async function change(edit: (records: CastRecord[]) => CastRecord[] | Promise<CastRecord[]>): Promise<void> {
  const records = await stored.update(edit, (kept) => {
    const used = new Set(kept.flatMap((record) => [record.imagePath, record.thumbPath]));
    return removeAllBut(keptFiles, FOLDER, (name) => name.endsWith('.json') || used.has(`${FOLDER}/${name}`));
  });
  useRecentsStore.setState({ records });
}

export function restoreRecents(): Promise<void> {
  return change((records) => records);
}

export function recordCast(picture: Picture, source: CastSource, crop: Crop, model: DeviceModel): Promise<void> {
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
    cropJson: crop,
    status: 'success',
    errorCode: null,
  };
  return change(async (records) => {
    if (!(await keptFiles.exists(record.imagePath))) {
      await putWhole(keptFiles, record.imagePath, (draft) => keptFiles.copyIn(picture.uri, draft));
    }
    const thumb = await renderCrop(picture, crop, model, THUMB_BOUNDS);
    await keptFiles.copyIn(thumb.uri, record.thumbPath).finally(() => deleteTemporary(thumb.uri));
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

export function pictureOf({ imagePath, imageWidthPx, imageHeightPx }: CastRecord): Picture {
  const [id, format] = imagePath.slice(FOLDER.length + 1).split('.');
  return {
    id,
    format: format as Picture['format'],
    uri: keptFiles.uriOf(imagePath),
    width: imageWidthPx,
    height: imageHeightPx,
  };
}
