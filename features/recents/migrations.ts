import { formatOneModels } from '@/features/devices/migrations';
import type { Migration } from '@/services/document';
import * as v from 'valibot';

const oldRecord = v.looseObject({ modelId: v.string(), cropJson: v.looseObject({}) });

/** Format 1 had no look and no margin, and made each crop for the record's own model. */
function addRecipe(record: unknown): unknown {
  if (!v.is(oldRecord, record)) return record;
  const [widthPx, heightPx] = formatOneModels[record.modelId] ?? [1, 1];
  return { ...record, cropJson: { ...record.cropJson, shape: widthPx / heightPx, look: 'as-is', margin: 'white' } };
}

/** Format 2 gave the whole picture a scale of 0, and −1 if it had a border. */
function nameFit(record: unknown): unknown {
  if (!v.is(oldRecord, record)) return record;
  const { scale } = record.cropJson;
  const fit = scale === -1 ? 'bordered' : scale === 0 ? 'whole' : 'cropped';
  return { ...record, cropJson: { ...record.cropJson, fit, scale: fit === 'cropped' ? scale : 1 } };
}

export const recentsMigrations: readonly Migration[] = [addRecipe, nameFit].map(
  (migrate) => (data) => v.parse(v.array(v.unknown()), data).map(migrate),
);
