import { joined } from '@/utils/joined';

export interface PngParts {
  width: number;
  height: number;
  depth: number;
  colorType: number;
  /** It is a zlib stream. */
  imageData: Uint8Array;
  /** It holds every other chunk, by its four-letter name. */
  chunks: Partial<Record<string, Uint8Array>>;
}

export const SIGNATURE = Uint8Array.of(0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a);
/** A PNG with a palette has this colour type. */
export const INDEXED = 3;

export function viewOf(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
}

export function splitPng(file: Uint8Array): PngParts {
  const view = viewOf(file);
  if (SIGNATURE.some((byte, at) => file[at] !== byte)) throw new Error('Not a PNG');
  const imageData: Uint8Array[] = [];
  const chunks: PngParts['chunks'] = {};
  for (let at = 8; at + 12 <= file.length; at += view.getUint32(at) + 12) {
    const name = String.fromCharCode(...file.subarray(at + 4, at + 8));
    const body = file.subarray(at + 8, at + 8 + view.getUint32(at));
    if (name === 'IDAT') imageData.push(body);
    else chunks[name] = body;
  }
  const header = chunks.IHDR;
  if (!header || header[12] !== 0) throw new Error('The PNG has no header, or is interlaced');
  const size = viewOf(header);
  const [depth, colorType] = header.subarray(8);
  return {
    width: size.getUint32(0),
    height: size.getUint32(4),
    depth,
    colorType,
    imageData: joined(imageData),
    chunks,
  };
}
