import { describePictureError, importPhoto } from '@/features/imaging/source/import-picture';
import type { ImageFile } from '@/features/imaging/types';
import { notify } from '@/services/notify';
import type { Navigation } from './routes';

/** Takes a picked or shot photo to Preview, wherever the owner has gone meanwhile, or says why it cannot. */
export async function openPhoto(
  navigation: Pick<Navigation, 'navigate'>,
  sourceType: 'album' | 'camera',
  photo: Promise<ImageFile | null>,
): Promise<void> {
  try {
    const file = await photo;
    if (file) navigation.navigate('Preview', { photo: await importPhoto(file), sourceType });
  } catch (error) {
    notify.problem(describePictureError(error));
  }
}
