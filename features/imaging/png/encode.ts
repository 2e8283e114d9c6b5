import { bitsPerPixel } from '@/features/devices/inks';
import { joined } from '@/utils/joined';
import { forEachBand, type YieldToUi } from '@/utils/yield-to-ui';
import { buf as crc32 } from 'crc-32';
import { Deflate } from 'pako';
import type { InkPicture, Pixels, Size } from '../types';
import { INDEXED, SIGNATURE, viewOf } from './chunks';

const RGBA = 6;

/** Makes an indexed PNG of `size`, in which each pixel takes its nearest dot. */
export function encodeInkPng(picture: InkPicture, size: Size = picture, yieldToUi?: YieldToUi): Promise<Uint8Array> {
  const depth = bitsPerPixel(picture.palette.length);
  const dotAt = (dots: number, pixels: number) => new Uint16Array(pixels).map((_, at) => ((at + 0.5) * dots) / pixels);
  const [columns, rows] = [dotAt(picture.width, size.width), dotAt(picture.height, size.height)];
  const head = [header(size, depth, INDEXED), chunk('PLTE', Uint8Array.from(picture.palette.flat()))];
  // Repeated rows are only copied.
  const rowWork = size.width * Math.min(1, picture.height / size.height);
  return encode(head, size.height, rowWork, yieldToUi, (firstRow, endRow) =>
    packRows(picture, columns, rows.subarray(firstRow, endRow), depth),
  );
}

export function encodeColorPng({ width, height, data }: Pixels, yieldToUi?: YieldToUi): Promise<Uint8Array> {
  const rowBytes = width * 4;
  return encode([header({ width, height }, 8, RGBA)], height, width, yieldToUi, (firstRow, endRow) => {
    const rows = new Uint8Array((rowBytes + 1) * (endRow - firstRow));
    for (let y = firstRow; y < endRow; y++)
      rows.set(data.subarray(y * rowBytes, (y + 1) * rowBytes), (y - firstRow) * (rowBytes + 1) + 1);
    return rows;
  });
}

function header({ width, height }: Size, depth: number, colorType: number): Uint8Array {
  const body = Uint8Array.of(0, 0, 0, 0, 0, 0, 0, 0, depth, colorType, 0, 0, 0);
  viewOf(body).setUint32(0, width);
  viewOf(body).setUint32(4, height);
  return chunk('IHDR', body);
}

/**
 * It does not compress, since that would take longer than the dither. Each row from `rowsOf` starts with a zero, for
 * "no filter".
 */
async function encode(
  head: Uint8Array[],
  height: number,
  rowWork: number,
  yieldToUi: YieldToUi | undefined,
  rowsOf: (firstRow: number, endRow: number) => Uint8Array,
): Promise<Uint8Array> {
  const parts = [SIGNATURE, ...head];
  const stream = new Deflate({ level: 0 });
  stream.onData = (piece) => parts.push(chunk('IDAT', piece));
  await forEachBand(height, rowWork, yieldToUi, (firstRow, endRow) =>
    stream.push(rowsOf(firstRow, endRow), endRow === height),
  );
  return joined([...parts, chunk('IEND', new Uint8Array())]);
}

function chunk(name: string, body: Uint8Array): Uint8Array {
  const bytes = new Uint8Array(body.length + 12);
  viewOf(bytes).setUint32(0, body.length);
  bytes.set(new TextEncoder().encode(name), 4);
  bytes.set(body, 8);
  viewOf(bytes).setInt32(body.length + 8, crc32(bytes.subarray(4, -4)));
  return bytes;
}

/** `columns` and `rows` give the dot for each pixel. */
function packRows({ width, indices }: InkPicture, columns: Uint16Array, rows: Uint16Array, depth: number): Uint8Array {
  const pixels = columns.length;
  const stride = Math.ceil((pixels * depth) / 8) + 1;
  const packed = new Uint8Array(stride * rows.length);
  for (let y = 0, start = 0; y < rows.length; y++, start += stride) {
    if (rows[y] === rows[y - 1]) {
      packed.set(packed.subarray(start - stride, start), start);
      continue;
    }
    const dots = indices.subarray(rows[y] * width);
    let written = start + 1;
    // The leading 1 reaches bit 8 when the byte is full.
    let byte = 1;
    for (let x = 0; x < pixels; x++) {
      byte = (byte << depth) | dots[columns[x]];
      if (byte > 255) {
        packed[written++] = byte;
        byte = 1;
      }
    }
    if (byte > 1) packed[written] = byte << (Math.clz32(byte) - 23);
  }
  return packed;
}
