// The records as they lie on the disk: a list, and the pictures that it names.
import { openDocument } from '@/services/document';
import { removeAllBut } from '@/services/file-store';
import { keptFiles } from '@/services/files';
import { notify } from '@/services/notify';
import * as v from 'valibot';
import { recentsMigrations } from '../migrations';
import { castRecordSchema, type CastRecord } from '../types';

export const FOLDER = 'recents';

const filesOf = (records: CastRecord[]): string[] => records.flatMap((record) => [record.imagePath, record.thumbPath]);
/** A file of this name says that its record is deleted, though there was no room to write the list without it. */
const markOf = ({ id }: CastRecord): string => `${FOLDER}/${id}.deleted`;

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

async function withoutMarked(records: CastRecord[]): Promise<CastRecord[]> {
  const paths = new Set((await keptFiles.list(FOLDER)).map((name) => `${FOLDER}/${name}`));
  const kept = records.filter((record) => !paths.has(markOf(record)));
  return kept.length === records.length ? records : kept;
}

/** It waits for every change that was asked for before it. */
export async function loadRecords(): Promise<CastRecord[]> {
  return withoutMarked(await stored.load());
}

/**
 * Images are written before the list that names them, and deleted only after the list that drops them, unless they
 * belong to one of the `spared`.
 */
export function updateRecords(
  edit: (records: CastRecord[]) => CastRecord[] | Promise<CastRecord[]>,
  spared: () => CastRecord[],
): Promise<CastRecord[]> {
  return stored.update(
    async (records) => edit(await withoutMarked(records)),
    (listed) => {
      const used = new Set([...filesOf([...listed, ...spared()]), ...listed.map(markOf)]);
      return removeAllBut(keptFiles, FOLDER, (name) => name.endsWith('.json') || used.has(`${FOLDER}/${name}`));
    },
  );
}

/** For a full disk: it frees the record's picture, and needs no room. */
export async function deleteWithoutWriting(record: CastRecord, others: CastRecord[]): Promise<void> {
  if (!filesOf(others).includes(record.imagePath)) await keptFiles.remove(record.imagePath);
  await keptFiles.rename(record.thumbPath, markOf(record));
}

/** It writes nothing, so it works on a full disk. */
export async function dropRecords(): Promise<void> {
  await stored.drop();
  await stored.dropSetAside();
}
