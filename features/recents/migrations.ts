import { formatOneModels } from '@/features/devices/migrations';
import type { Migration } from '@/services/document';
import * as v from 'valibot';

const formatOneRecord = v.looseObject({ modelId: v.string(), cropJson: v.looseObject({}) });

/** Format 1 had no look and no margin, and made each crop for the record's own model. */
function addRecipe(record: unknown): unknown {
  if (!v.is(formatOneRecord, record)) return record;
  const [widthPx, heightPx] = formatOneModels[record.modelId] ?? [1, 1];
  return { ...record, cropJson: { ...record.cropJson, shape: widthPx / heightPx, look: 'as-is', margin: 'white' } };
}

export const recentsMigrations: readonly Migration[] = [(data) => v.parse(v.array(v.unknown()), data).map(addRecipe)];
