import { INDEXED, type PngParts } from './chunks';
import { convertP3Row, isDisplayP3 } from './display-p3';
import { copyChannel } from './unfilter';

const CHANNELS: Partial<Record<number, number>> = { 0: 1, 2: 3, [INDEXED]: 1, 4: 2, 6: 4 };

export function bitsPerPngPixel({ colorType, depth }: PngParts): number {
  const channels = CHANNELS[colorType];
  if (!channels) throw new Error('The PNG has an unknown colour type');
  return channels * depth;
}

/** Writes one unfiltered row, with its pixels padded to words, into `rgba`. */
type RowReader = (row: Uint8Array, rgba: Uint8Array) => void;

export function createRowReader(png: PngParts): RowReader {
  const { colorType, depth, width, chunks } = png;
  if (colorType === INDEXED || depth < 8) return createLookupReader(png);

  const hasColor = (colorType & 2) !== 0;
  if (hasColor && isDisplayP3(chunks)) return (row, rgba) => convertP3Row(row, depth, rgba);
  if (hasColor && depth === 8) return (row, rgba) => rgba.set(row);

  const samples = hasColor ? [0, 1, 2, 3] : [0, 0, 0, 1];
  return (row, rgba) =>
    samples.forEach((sample, channel) => copyChannel(row, (sample * depth) / 8, row.length / width, rgba, channel, 4));
}

/** It reads a palette, or greys of under 8 bits. */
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
    const rgba32 = new Int32Array(rgba.buffer, rgba.byteOffset, width);
    for (let x = 0, bit = 0; x < width; x++, bit += depth) {
      rgba32[x] = colorWords[(row[(bit >> 3) * 4] >> (8 - depth - (bit & 7))) & top];
    }
  };
}
