import type { InkPicture, Pixels, Rect, Size } from '@/features/imaging/types';
import { readFileSync } from 'node:fs';
import { PNG } from 'pngjs';

export function paint(width: number, height: number, colorAt: (x: number, y: number) => readonly number[]): Pixels {
  const data = new Uint8Array(width * height * 4);
  for (let y = 0, at = 0; y < height; y++) {
    for (let x = 0; x < width; x++, at += 4) {
      const color = colorAt(x, y);
      data[at] = color[0];
      data[at + 1] = color[1];
      data[at + 2] = color[2];
      data[at + 3] = color[3] ?? 255;
    }
  }
  return { width, height, data };
}

export function colorAt({ width, data }: Pixels, x: number, y: number): number[] {
  const at = (y * width + x) * 4;
  return [data[at], data[at + 1], data[at + 2], data[at + 3]];
}

/** The colours just inside the top left, top right, bottom left and bottom right. */
export function cornersOf(pixels: Pixels): number[][] {
  const { width, height } = pixels;
  return [20, height - 20].flatMap((y) => [20, width - 20].map((x) => colorAt(pixels, x, y).slice(0, 3)));
}

export function inked({ width, height, indices, palette }: InkPicture): Pixels {
  return paint(width, height, (x, y) => palette[indices[y * width + x]]);
}

export function cut(source: Pixels, { left, top, width, height }: Rect): Pixels {
  return paint(width, height, (x, y) => colorAt(source, left + x, top + y));
}

export function turnClockwise(source: Pixels): Pixels {
  return paint(source.height, source.width, (x, y) => colorAt(source, y, source.height - 1 - x));
}

/** One bilinear step, as Android takes it: it aliases when it shrinks by more than half. */
export function resample({ width: fromWidth, height: fromHeight, data }: Pixels, { width, height }: Size): Pixels {
  const { min, max, floor } = Math;
  const color = [0, 0, 0, 0];
  return paint(width, height, (x, y) => {
    const fromX = max(0, ((x + 0.5) * fromWidth) / width - 0.5);
    const fromY = max(0, ((y + 0.5) * fromHeight) / height - 0.5);
    const left = floor(fromX);
    const top = floor(fromY);
    const right = min(fromWidth - 1, left + 1);
    const bottom = min(fromHeight - 1, top + 1);
    const across = fromX - left;
    for (let channel = 0; channel < 4; channel++) {
      const above = top * fromWidth * 4 + channel;
      const below = bottom * fromWidth * 4 + channel;
      const upper = data[above + left * 4] * (1 - across) + data[above + right * 4] * across;
      const lower = data[below + left * 4] * (1 - across) + data[below + right * 4] * across;
      color[channel] = upper + (lower - upper) * (fromY - top) + 0.5;
    }
    return color;
  });
}

export function coverFit(source: Pixels, size: Size): Pixels {
  const ratio = Math.min(source.width / size.width, source.height / size.height);
  const [width, height] = [Math.round(size.width * ratio), Math.round(size.height * ratio)];
  let result = cut(source, { left: (source.width - width) >> 1, top: (source.height - height) >> 1, width, height });
  while (result.width > size.width * 2)
    result = resample(result, { width: result.width >> 1, height: result.height >> 1 });
  return resample(result, size);
}

export function fromPng(bytes: Uint8Array): Pixels {
  const { width, height, data } = PNG.sync.read(Buffer.from(bytes));
  return { width, height, data: new Uint8Array(data) };
}

/** RGBA with a filter chosen for each row, as phones write it. */
export function toPng({ width, height, data }: Pixels, filterType = -1): Uint8Array {
  const png = Object.assign(new PNG(), { width, height, data: Buffer.from(data) });
  return new Uint8Array(PNG.sync.write(png, { filterType, deflateLevel: 6, deflateStrategy: 1 }));
}

export function readPng(path: string): Pixels {
  return fromPng(readFileSync(path));
}
