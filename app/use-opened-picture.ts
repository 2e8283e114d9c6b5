import { openArtwork } from '@/features/artwork/utils/open-artwork';
import { deviceModels } from '@/features/devices/models';
import { ownersModels } from '@/features/devices/stores/device-store';
import { framingOfRecord, type Framing } from '@/features/imaging/framing';
import { pixelSourceOf } from '@/features/imaging/source/pixel-source';
import { choosePictureDefaults } from '@/features/imaging/analysis/defaults';
import type { Picture } from '@/features/imaging/types';
import { savesSettled } from '@/features/preview/utils/save-to-album';
import { openRecord, recordsSettled } from '@/features/recents/stores/recents-store';
import type { CastSource } from '@/features/recents/types';
import { useResult, type Result } from '@/hooks/use-result';
import { deleteTemporary } from '@/services/files';
import { createYieldToUi } from '@/utils/yield-to-ui';
import { useCallback } from 'react';
import type { Previewed } from './routes';

export interface OpenedPicture {
  picture: Picture;
  framing: Framing;
  source: CastSource;
}

async function obtain(previewed: Previewed, signal: AbortSignal): Promise<Picture> {
  if ('artwork' in previewed) return openArtwork(previewed.artwork, signal);
  return 'record' in previewed ? openRecord(previewed.record) : previewed.photo;
}

async function analyse(previewed: Previewed, picture: Picture, signal: AbortSignal): Promise<OpenedPicture> {
  if ('record' in previewed)
    return { picture, framing: framingOfRecord(previewed.record.cropJson), source: previewed.record };
  const isArtwork = 'artwork' in previewed;
  // A dither may have been saved before a correction swapped its model's sides.
  const models = [...ownersModels(), ...deviceModels];
  const defaults = await choosePictureDefaults(pixelSourceOf(picture), models, createYieldToUi(signal));
  return {
    picture,
    framing: isArtwork ? { look: 'as-is', fit: 'centred', margin: defaults.margin } : defaults,
    source: isArtwork
      ? { sourceType: 'artwork', sourceRef: previewed.artwork.id }
      : { sourceType: previewed.sourceType, sourceRef: null },
  };
}

/** A record or a save may still be reading the picture when the owner leaves. */
function release({ uri }: Picture): void {
  void Promise.all([recordsSettled(), savesSettled()]).then(() => deleteTemporary(uri));
}

/** Opens a picture, and deletes its temporary file once the screen has closed or moved on to another. */
export function useOpenedPicture(previewed: Previewed): Omit<Result<OpenedPicture | undefined>, 'fail'> {
  const obtained = useResult(
    useCallback((signal) => obtain(previewed, signal), [previewed]),
    release,
  );
  const picture = obtained.value;
  const analysed = useResult(
    useCallback(async (signal) => picture && analyse(previewed, picture, signal), [previewed, picture]),
  );
  return picture ? analysed : { failure: obtained.failure, retry: obtained.retry };
}
