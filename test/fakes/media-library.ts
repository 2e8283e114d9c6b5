import { Platform } from 'react-native';
import { contentOf } from './file-system';

export const album = {
  saved: [] as Uint8Array[],
  status: 'undetermined',
  /** The owner's answer to the prompt. */
  answer: 'granted',
  reset(): void {
    Object.assign(album, { saved: [], status: 'undetermined', answer: 'granted' });
  },
};

export async function getPermissionsAsync(writeOnly = false) {
  if (!writeOnly) throw new Error('The app declares no permission to read the album');
  return { status: album.status };
}

export function requestPermissionsAsync(writeOnly = false) {
  if (album.status === 'undetermined') album.status = album.answer;
  return getPermissionsAsync(writeOnly);
}

export const Asset = {
  async create(uri: string): Promise<void> {
    const needsPermission = Platform.OS === 'ios' || Platform.Version < 30;
    if (needsPermission && album.status !== 'granted') throw new Error('Missing permission to add to the album');
    album.saved.push(contentOf(uri));
  },
};
