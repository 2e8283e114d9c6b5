import { Platform } from 'react-native';
import { contentOf } from './file-system';

export const album = {
  saved: [] as Uint8Array[],
  status: 'undetermined',
  /** The owner's answer to the prompt. */
  answer: 'granted',
  /** How long the system takes to say whether the app may add pictures. */
  promptMs: 0,
  reset(): void {
    Object.assign(album, { saved: [], status: 'undetermined', answer: 'granted', promptMs: 0 });
  },
};

export async function getPermissionsAsync(writeOnly = false) {
  if (!writeOnly) throw new Error('The app declares no permission to read the album');
  if (album.promptMs) await new Promise((resolve) => setTimeout(resolve, album.promptMs));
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
