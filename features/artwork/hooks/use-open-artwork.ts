import { describePictureError } from '@/features/imaging/source/import-picture';
import type { Picture } from '@/features/imaging/types';
import { deleteTemporary } from '@/services/files';
import { useEffect, useState } from 'react';
import type { ArtworkItem } from '../types';
import { openArtwork } from '../utils/open-artwork';

interface Opening {
  /** A temporary file, which the caller deletes. */
  picture?: Picture;
  problem?: string;
}

export function useOpenArtwork(artwork: ArtworkItem): Opening & { retry(): void } {
  const [opening, setOpening] = useState<Opening>({});
  const isPending = !opening.picture && !opening.problem;

  useEffect(() => {
    if (!isPending) return;
    let isWanted = true;
    openArtwork(artwork).then(
      (picture) => (isWanted ? setOpening({ picture }) : deleteTemporary(picture.uri)),
      (error: unknown) => isWanted && setOpening({ problem: describePictureError(error) }),
    );
    return () => {
      isWanted = false;
    };
  }, [artwork, isPending]);

  return { ...opening, retry: () => setOpening({}) };
}
