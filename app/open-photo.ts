import { describePictureError, importPhoto } from '@/features/imaging/source/import-picture';
import type { ImageFile } from '@/features/imaging/types';
import { deleteTemporary } from '@/services/files';
import { notify } from '@/services/notify';
import type { Navigation } from './routes';

/** Takes a picked or shot photo to Preview, or says why it cannot. */
export async function openPhoto(
  navigation: Navigation,
  sourceType: 'album' | 'camera',
  photo: Promise<ImageFile | null>,
): Promise<void> {
  try {
    const file = await photo;
    if (!file) return;
    const picture = await importPhoto(file);
    if (!navigation.isFocused()) return deleteTemporary(picture.uri);
    const params = { picture, source: { sourceType, sourceRef: null } };
    // The viewfinder makes way, so that the camera is off during the cast.
    if (sourceType === 'camera') navigation.replace('Preview', params);
    else navigation.navigate('Preview', params);
  } catch (error) {
    notify.problem(describePictureError(error));
  }
}
