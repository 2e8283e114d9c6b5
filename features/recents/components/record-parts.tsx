import { TrueColors } from '@/components/ui/true-colors';
import { findModel } from '@/features/devices/models';
import { unlistedName } from '@/features/devices/unlisted';
import { fitInside } from '@/features/imaging/crop';
import type { Size } from '@/features/imaging/types';
import { keptFiles } from '@/services/files';
import { format } from 'date-fns/format';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import type { CastRecord } from '../types';

export function describeRecord({ modelId, createdAt }: CastRecord): { model: string; date: string } {
  const model = findModel(modelId)?.name ?? unlistedName(modelId) ?? modelId;
  return { model, date: format(createdAt, 'd MMM yyyy, HH:mm') };
}

/** It has the shape of the panel that it was cast to. */
export function RecordThumb({ record, bounds }: { record: CastRecord; bounds: Size }): ReactElement {
  return (
    <TrueColors>
      <Image
        source={{ uri: keptFiles.uriOf(record.thumbPath) }}
        cachePolicy="none"
        accessibilityLabel=""
        style={{
          ...fitInside({ width: record.cropJson.shape, height: 1 }, bounds),
          borderRadius: 6,
          backgroundColor: 'white',
        }}
      />
    </TrueColors>
  );
}
