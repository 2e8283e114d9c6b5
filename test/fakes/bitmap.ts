import type { Pixels } from '@/features/imaging/types';
import { decodePicture } from '../support/raster';
import { contentOf } from './file-system';

/** The native objects that have not been released. */
export const held = new Set<object>();

const decoded = new WeakMap<Uint8Array, Pixels>();

export function decodeFile(uri: string): Pixels {
  const content = contentOf(uri);
  if (!decoded.has(content)) decoded.set(content, decodePicture(content));
  return decoded.get(content);
}

export class NativeImage {
  constructor(protected content: Pixels) {
    held.add(this);
  }

  get pixels(): Pixels {
    if (!held.has(this)) throw new Error('Cannot use a shared object that was already released');
    return this.content;
  }

  get width(): number {
    return this.pixels.width;
  }

  get height(): number {
    return this.pixels.height;
  }

  release(): void {
    held.delete(this);
  }
}
