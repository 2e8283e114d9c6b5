import { findModel } from '@/features/devices/models';
import { keptFiles } from '@/services/files';
import { format } from 'date-fns/format';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import type { CastRecord } from '../types';

export function describeRecord({ modelId, createdAt }: CastRecord): { model: string; date: string } {
  return { model: findModel(modelId)?.name ?? modelId, date: format(createdAt, 'd MMM yyyy, HH:mm') };
}

export function RecordThumb({ record, side }: { record: CastRecord; side: number }): ReactElement {
  return (
    <Image
      source={{ uri: keptFiles.uriOf(record.thumbPath) }}
      cachePolicy="none"
      accessibilityLabel=""
      style={{ width: side, height: side, borderRadius: 8, backgroundColor: 'white' }}
    />
  );
}
