import { Asset } from 'expo-media-library';

export async function addToAlbum(uri: string): Promise<void> {
  await Asset.create(uri);
}
