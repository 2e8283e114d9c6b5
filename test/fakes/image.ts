import { createElement } from 'react';
import { resample } from '../support/raster';
import { decodeFile, NativeImage } from './bitmap';

/** The addresses that loading has left a copy of. */
export const diskCache = new Set<string>();

export const Image = Object.assign((props: object) => createElement('ExpoImage', props), {
  async loadAsync({ uri }: { uri: string }, { maxWidth = Infinity, maxHeight = Infinity } = {}) {
    const pixels = decodeFile(uri);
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
