import { INDEXED, type PngParts } from './chunks';
import { convertP3Row, isDisplayP3 } from './display-p3';

const CHANNELS: Partial<Record<number, number>> = { 0: 1, 2: 3, [INDEXED]: 1, 4: 2, 6: 4 };

export function bitsPerPngPixel({ colorType, depth }: PngParts): number {
  const channels = CHANNELS[colorType];
  if (!channels) throw new Error('The PNG has an unknown colour type');
  return channels * depth;
}

/** Writes one unfiltered row into `rgba`, which starts opaque white. */
type RowReader = (row: Uint8Array, rgba: Uint8Array) => void;

export function createRowReader(png: PngParts): RowReader {
  const { colorType, depth, chunks } = png;
  if (colorType === INDEXED || depth < 8) return createLookupReader(png);

  const sampleBytes = depth / 8;
  const pixelBytes = bitsPerPngPixel(png) / 8;
  const hasColor = (colorType & 2) !== 0;
  const hasAlpha = (colorType & 4) !== 0;
  if (hasColor && isDisplayP3(chunks)) return (row, rgba) => convertP3Row(row, pixelBytes / sampleBytes, depth, rgba);
  if (hasColor && pixelBytes === 4) return (row, rgba) => rgba.set(row);

  return (row, rgba) => {
    for (const channel of [0, 1, 2]) copyChannel(row, hasColor ? channel * sampleBytes : 0, pixelBytes, rgba, channel);
    if (hasAlpha) copyChannel(row, pixelBytes - sampleBytes, pixelBytes, rgba, 3);
  };
}

function copyChannel(row: Uint8Array, first: number, pixelBytes: number, rgba: Uint8Array, channel: number): void {
  const length = row.length;
  for (let at = first, out = channel; at < length; at += pixelBytes, out += 4) rgba[out] = row[at];
}

/** For a palette, or greys of under 8 bits. */
function createLookupReader({ colorType, depth, width, chunks }: PngParts): RowReader {
  const top = (1 << depth) - 1;
  const colors = new Uint8Array((top + 1) * 4);
  for (let index = 0; index <= top; index++) {
    if (colorType === INDEXED) colors.set(chunks.PLTE?.subarray(index * 3, index * 3 + 3) ?? [], index * 4);
    else colors.fill((index * 255) / top, index * 4, index * 4 + 3);
    colors[index * 4 + 3] = (colorType === INDEXED ? chunks.tRNS?.[index] : undefined) ?? 255;
  }
  const colorWords = new Int32Array(colors.buffer);
  return (row, rgba) => {
    const words = new Int32Array(rgba.buffer, rgba.byteOffset, width);
    for (let x = 0, bit = 0; x < width; x++, bit += depth) {
      words[x] = colorWords[(row[bit >> 3] >> (8 - depth - (bit & 7))) & top];
    }
  };
}
