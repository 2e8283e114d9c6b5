import type { Pace } from '@/utils/pace';
import { Unzlib } from 'fflate';
import { filledWords } from '../pixels';
import type { Pixels } from '../types';
import { splitPng } from './chunks';
import { bitsPerPngPixel, createRowReader } from './row-to-rgba';
import { unfilterRow } from './unfilter';

/** About how much is inflated between two chances to yield. */
const STEP_BYTES = 48_000;

/**
 * Reads the PNGs that the image manipulator writes. A library decodes in one unbroken stretch, which on Hermes is
 * several times too long for taps to respond (docs/performance.md).
 */
export async function decodePng(file: Uint8Array, pace?: Pace): Promise<Pixels> {
  const png = splitPng(file);
  const { width, height } = png;
  const pixelBits = bitsPerPngPixel(png);
  const stride = Math.ceil((width * pixelBits) / 8) + 1;
  const readRow = createRowReader(png);
  const filtered = new Uint8Array(stride * height);
  // Opaque, for files without alpha.
  const data = new Uint8Array(filledWords(width * height, -1).buffer);

  let inflated = 0;
  const inflater = new Unzlib((piece) => {
    filtered.set(piece, inflated);
    inflated += piece.length;
  });
  const step = Math.ceil((file.length / filtered.length) * STEP_BYTES);
  let [row, above] = [new Uint8Array(stride - 1), new Uint8Array(stride - 1)];
  let y = 0;
  for (const stream of png.imageData) {
    for (let at = 0; at < stream.length; at += step) {
      inflater.push(stream.subarray(at, at + step));
      for (; (y + 1) * stride <= inflated; y++) {
        row.set(filtered.subarray(y * stride + 1, (y + 1) * stride));
        unfilterRow(filtered[y * stride], row, above, Math.ceil(pixelBits / 8));
        readRow(row, data.subarray(y * width * 4, (y + 1) * width * 4));
        [row, above] = [above, row];
        if (y % 32 === 0) await pace?.();
      }
      await pace?.();
    }
  }
  if (y < height) throw new Error('The PNG is cut short');
  return { width, height, data };
}
