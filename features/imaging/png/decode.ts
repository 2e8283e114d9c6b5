import { forEachBand, type YieldToUi } from '@/utils/yield-to-ui';
import { Z_NO_FLUSH, zlibInflate, zlibInflateInit2, ZStream } from 'pako';
import type { Pixels } from '../types';
import { splitPng } from './chunks';
import { bitsPerPngPixel, createRowReader } from './row-to-rgba';
import { createUnfilter } from './unfilter';

const ZLIB_HEADER_BYTES = 2;
const RAW_DEFLATE = -15;

/** Gives a zlib stream's next bytes. It skips the checksum, which is slow, and of no use on a file just written. */
function createInflater(input: Uint8Array): (count: number) => Uint8Array {
  const stream = new ZStream();
  zlibInflateInit2(stream, RAW_DEFLATE);
  Object.assign(stream, { input, next_in: ZLIB_HEADER_BYTES, avail_in: Math.max(0, input.length - ZLIB_HEADER_BYTES) });
  return (count) => {
    Object.assign(stream, { output: new Uint8Array(count), next_out: 0, avail_out: count });
    zlibInflate(stream, Z_NO_FLUSH);
    if (stream.avail_out > 0) throw new Error('The PNG is damaged or cut short');
    return stream.output;
  };
}

/**
 * Reads the PNGs that the image manipulator writes. A library decodes in one unbroken stretch, which on Hermes is
 * several times too long for taps to respond (docs/performance.md).
 */
export async function decodePng(file: Uint8Array, yieldToUi?: YieldToUi): Promise<Pixels> {
  const png = splitPng(file);
  const { width, height } = png;
  const pixelBits = bitsPerPngPixel(png);
  const stride = Math.ceil((width * pixelBits) / 8) + 1;
  const inflate = createInflater(png.imageData);
  const unfilter = createUnfilter(stride - 1, Math.ceil(pixelBits / 8));
  const readRow = createRowReader(png);
  const data = new Uint8Array(width * height * 4);
  await forEachBand(height, width * 2, yieldToUi, (firstRow, endRow) => {
    const lines = inflate((endRow - firstRow) * stride);
    for (let y = firstRow, at = 0; y < endRow; y++, at += stride)
      readRow(unfilter(lines.subarray(at, at + stride)), data.subarray(y * width * 4, (y + 1) * width * 4));
  });
  return { width, height, data };
}
