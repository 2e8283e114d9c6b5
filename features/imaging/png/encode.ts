import { inBands, type Pace } from '@/utils/pace';
import { buf as crc32 } from 'crc-32';
import { strToU8, Zlib } from 'fflate';
import { bitsPerPixel } from '../frame';
import type { InkPicture } from '../types';
import { INDEXED, SIGNATURE, viewOf } from './chunks';

/**
 * An indexed PNG, each dot `enlargement` pixels square. It is left uncompressed, since deflating would take longer
 * than the dither.
 */
export async function encodeInkPng(picture: InkPicture, enlargement = 1, pace?: Pace): Promise<Uint8Array> {
  const depth = bitsPerPixel(picture.palette.length);
  const header = Uint8Array.of(0, 0, 0, 0, 0, 0, 0, 0, depth, INDEXED, 0, 0, 0);
  viewOf(header).setUint32(0, picture.width * enlargement);
  viewOf(header).setUint32(4, picture.height * enlargement);
  const parts = [SIGNATURE, chunk('IHDR', header), chunk('PLTE', Uint8Array.from(picture.palette.flat()))];

  const stream = new Zlib({ level: 0 }, (piece) => parts.push(chunk('IDAT', piece)));
  await inBands(picture.height, picture.width * enlargement, pace, (firstRow, endRow) =>
    stream.push(packRows(picture, firstRow, endRow, depth, enlargement), endRow === picture.height),
  );
  parts.push(chunk('IEND', new Uint8Array()));

  const file = new Uint8Array(parts.reduce((size, part) => size + part.length, 0));
  let at = 0;
  for (const part of parts) {
    file.set(part, at);
    at += part.length;
  }
  return file;
}

function chunk(name: string, body: Uint8Array): Uint8Array {
  const bytes = new Uint8Array(body.length + 12);
  viewOf(bytes).setUint32(0, body.length);
  bytes.set(strToU8(name, true), 4);
  bytes.set(body, 8);
  viewOf(bytes).setInt32(body.length + 8, crc32(bytes.subarray(4, -4)));
  return bytes;
}

/** Each row starts with a zero, for "no filter". */
function packRows(
  { width, indices }: InkPicture,
  firstRow: number,
  endRow: number,
  depth: number,
  enlargement: number,
): Uint8Array {
  const stride = Math.ceil((width * enlargement * depth) / 8) + 1;
  const rows = new Uint8Array(stride * (endRow - firstRow) * enlargement);
  for (let y = firstRow; y < endRow; y++) {
    const rowStart = (y - firstRow) * enlargement * stride;
    let written = rowStart + 1;
    // The leading 1 reaches bit 8 when the byte is full.
    let byte = 1;
    for (let at = y * width, end = at + width; at < end; at++) {
      const index = indices[at];
      for (let copies = enlargement; copies > 0; copies -= 1) {
        byte = (byte << depth) | index;
        if (byte > 255) {
          rows[written++] = byte;
          byte = 1;
        }
      }
    }
    if (byte > 1) rows[written] = byte << (Math.clz32(byte) - 23);
    const row = rows.subarray(rowStart, rowStart + stride);
    for (let copy = 1; copy < enlargement; copy++) rows.set(row, rowStart + copy * stride);
  }
  return rows;
}
