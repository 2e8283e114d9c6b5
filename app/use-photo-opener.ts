import { describePictureError, importPhoto } from '@/features/imaging/source/import-picture';
import type { ImageFile } from '@/features/imaging/types';
import { deleteTemporary } from '@/services/files';
import { notify } from '@/services/notify';
import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import type { Navigation } from './routes';

interface PhotoOpener {
  /** It is true from the tap on, since the picker can be slow to hand over a photo after it has closed. */
  isOpening: boolean;
  open(photo: Promise<ImageFile | null> | ImageFile): Promise<void>;
}

/** Takes a photo to Preview, or says why it cannot. An owner who has gone on to another screen may be casting: they stay. */
export function usePhotoOpener(sourceType: 'album' | 'camera'): PhotoOpener {
  const navigation = useNavigation<Navigation>();
  const [isOpening, setIsOpening] = useState(false);
  const open = useCallback<PhotoOpener['open']>(
    async (awaited) => {
      const left = new AbortController();
      // A tab's parent is its place in the stack, so a change of tab is not leaving.
      const stopWatching = (navigation.getParent<Navigation | undefined>() ?? navigation).addListener('blur', () =>
        left.abort(),
      );
      setIsOpening(true);
      try {
        const file = await awaited;
        const photo = file && (await importPhoto(file));
        if (photo && left.signal.aborted) deleteTemporary(photo.uri);
        else if (photo) navigation.navigate('Preview', { photo, sourceType });
      } catch (error) {
        notify.problem(describePictureError(error));
      }
      stopWatching();
      setIsOpening(false);
    },
    [navigation, sourceType],
  );
  return { isOpening, open };
}
