// A record on the disk stands while it is listed, has its thumbnail, and is not marked as deleted.
// So each change takes effect by one file operation, and an older list cannot bring a deleted record back.
import { openDocument } from '@/services/document';
import { putWhole, removeAllBut } from '@/services/file-store';
import { keptFiles } from '@/services/files';
import { notify } from '@/services/notify';
import * as v from 'valibot';
import { recentsMigrations } from '../migrations';
import { castRecordSchema, type CastRecord } from '../types';

export const FOLDER = 'recents';
const MAX_RECORDS = 50;

const filesOf = (records: CastRecord[]): string[] => records.flatMap((record) => [record.imagePath, record.thumbPath]);
const markOf = ({ id }: CastRecord): string => `${FOLDER}/${id}.deleted`;

const stored = openDocument({
  files: keptFiles,
  folder: FOLDER,
  schema: v.array(castRecordSchema),
  empty: [],
  migrations: recentsMigrations,
  salvage: (data) => v.parse(v.array(v.unknown()), data).filter((record) => v.is(castRecordSchema, record)),
  filesOf,
  onSetAside: () => notify.problem('A list of recent casts could not be read. It was set aside, not deleted.'),
});

async function standing(listed: CastRecord[], undoable: CastRecord[] = []): Promise<CastRecord[]> {
  const paths = new Set((await keptFiles.list(FOLDER)).map((name) => `${FOLDER}/${name}`));
  for (const record of undoable) paths.delete(markOf(record));
  return listed.filter((record) => paths.has(record.thumbPath) && !paths.has(markOf(record)));
}

export async function loadRecords(undoable?: CastRecord[]): Promise<CastRecord[]> {
  return standing(await stored.load(), undoable);
}

/** `make` writes the record's images, before the list that names them. */
export function addRecord(make: () => Promise<CastRecord>): Promise<CastRecord[]> {
  return stored.update(async (listed) => [await make(), ...(await standing(listed))].slice(0, MAX_RECORDS));
}

export function markDeleted(record: CastRecord): Promise<void> {
  return putWhole(keptFiles, markOf(record), (draft) => keptFiles.write(draft, Uint8Array.of(0)));
}

export function unmark(record: CastRecord): Promise<void> {
  return keptFiles.remove(markOf(record));
}

/** It needs no room. */
export function deleteForGood(record: CastRecord): Promise<void> {
  return keptFiles.remove(record.thumbPath);
}

export const dropRecords: () => Promise<void> = stored.drop;

/** Removes all that neither a standing record nor an `undoable` one needs. */
export async function tidyRecords(undoable: CastRecord[]): Promise<void> {
  await stored.update(async (listed) => {
    const kept = await standing(listed, undoable);
    const used = new Set([...filesOf(kept), ...undoable.map(markOf)]);
    // Marks go last, or their records would stand again.
    for (const spared of [/\.(json|deleted)$/, /\.json$/])
      await removeAllBut(keptFiles, FOLDER, (name) => spared.test(name) || used.has(`${FOLDER}/${name}`));
    return kept.length === listed.length ? listed : kept;
  });
}
