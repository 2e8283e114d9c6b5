import type { Size } from '@/features/imaging/types';
import { encode } from 'jpeg-js';
import { cut, resample, toPng, turnClockwise } from '../support/raster';
import { decodeFile, NativeImage } from './bitmap';
import { disk, noRoom, putInCache } from './file-system';

export const SaveFormat = { PNG: 'png', JPEG: 'jpeg' };

let saved = 0;

class Rendered extends NativeImage {
  async saveAsync({ format = SaveFormat.JPEG, compress = 1 } = {}) {
    if (disk.room <= 0 && !disk.hidesShortWrites) throw noRoom();
    const bytes = format === SaveFormat.PNG ? toPng(this.pixels, 1) : encode(this.pixels, compress * 100).data;
    const uri = putInCache(`ImageManipulator/${++saved}.${format}`, bytes);
    return { uri, width: this.width, height: this.height };
  }
}

function requireWhole(...values: number[]): void {
  if (!values.every((value) => Number.isInteger(value) && value >= 0)) throw new Error(`Not whole pixels: ${values}`);
}

class Context extends NativeImage {
  resize(size: Size): void {
    requireWhole(size.width - 1, size.height - 1);
    this.content = resample(this.pixels, size);
  }

  rotate(degrees: number): void {
    requireWhole(degrees / 90);
    for (let turn = 0; turn < degrees; turn += 90) this.content = turnClockwise(this.pixels);
  }

  crop({ originX: left, originY: top, width, height }: Size & { originX: number; originY: number }): void {
    requireWhole(left, top, width - 1, height - 1);
    if (left + width > this.width || top + height > this.height) throw new Error('The crop is outside the image');
    this.content = cut(this.pixels, { left, top, width, height });
  }

  async renderAsync(): Promise<Rendered> {
    return new Rendered(this.pixels);
  }
}

export const ImageManipulator = {
  manipulate: (source: string | NativeImage) =>
    new Context(typeof source === 'string' ? decodeFile(source) : source.pixels),
};
