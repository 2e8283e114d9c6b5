import { createElement } from 'react';
import { Platform } from 'react-native';
import { resample } from '../support/raster';
import { decodeFile, NativeImage } from './bitmap';
import { create } from './zustand';

/** The addresses that loading has left a copy of. */
export const diskCache = new Set<string>();

/** On iOS, `loadAsync` refuses an address that once failed to decode, until the app restarts. The view does try again. */
const refused = create(() => ({}));

function decodeUnlessRefused(uri: string) {
  if (refused.getState()[uri]) throw new Error('Failed to load an image');
  try {
    return decodeFile(uri);
  } catch (error) {
    if (Platform.OS === 'ios') refused.setState({ [uri]: true });
    throw error;
  }
}

export const Image = Object.assign((props: object) => createElement('ExpoImage', props), {
  async loadAsync({ uri }: { uri: string }, { maxWidth = Infinity, maxHeight = Infinity } = {}) {
    const pixels = decodeUnlessRefused(uri);
    diskCache.add(uri);
    const factor = Math.min(maxWidth / pixels.width, maxHeight / pixels.height);
    const size = { width: Math.round(pixels.width * factor), height: Math.round(pixels.height * factor) };
    return new NativeImage(factor < 1 ? resample(pixels, size) : pixels);
  },
  async clearDiskCache() {
    diskCache.clear();
    return true;
  },
});
