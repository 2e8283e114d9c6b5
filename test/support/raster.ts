import { FILLING_CROP } from '@/features/imaging/crop';
import { rgbOf, asRgba32 } from '@/features/imaging/pixels';
import { planCrop } from '@/features/imaging/source/edit-plan';
import type { Edit, InkPicture, Pixels, Rect, Size } from '@/features/imaging/types';
import { decode } from 'jpeg-js';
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

/** Each as "red,green,blue", sorted. */
export function colorsIn({ data }: Pixels): string[] {
  return [...new Set(asRgba32(data))].map((word) => String(rgbOf(word))).sort();
}

export function inked({ width, height, indices, palette }: InkPicture): Pixels {
  return paint(width, height, (x, y) => palette[indices[y * width + x]]);
}

/** The share of each ink in a box, which is all of the picture by default. */
export function shares(
  { width, height, indices }: InkPicture,
  [left, top, right, bottom] = [0, 0, width, height],
): number[] {
  const counts = new Array<number>(6).fill(0);
  for (let y = top; y < bottom; y++) for (let x = left; x < right; x++) counts[indices[y * width + x]]++;
  return counts.map((count) => count / (right - left) / (bottom - top));
}

export function cut(source: Pixels, { left, top, width, height }: Rect): Pixels {
  return paint(width, height, (x, y) => colorAt(source, left + x, top + y));
}

export function turnClockwise(source: Pixels): Pixels {
  return paint(source.height, source.width, (x, y) => colorAt(source, y, source.height - 1 - x));
}

/** One bilinear step on premultiplied colours, as Android takes it: it aliases when it shrinks by more than half. */
export function resample({ width: fromWidth, height: fromHeight, data }: Pixels, { width, height }: Size): Pixels {
  const { min, max, floor } = Math;
  const color = [0, 0, 0, 0];
  const add = (y: number, x: number, share: number): void => {
    const at = (y * fromWidth + x) * 4;
    const weight = data[at + 3] * share;
    color[0] += data[at] * weight;
    color[1] += data[at + 1] * weight;
    color[2] += data[at + 2] * weight;
    color[3] += weight;
  };
  return paint(width, height, (x, y) => {
    const fromX = max(0, ((x + 0.5) * fromWidth) / width - 0.5);
    const fromY = max(0, ((y + 0.5) * fromHeight) / height - 0.5);
    const left = floor(fromX);
    const top = floor(fromY);
    const right = min(fromWidth - 1, left + 1);
    const bottom = min(fromHeight - 1, top + 1);
    const across = fromX - left;
    const down = fromY - top;
    color.fill(0);
    add(top, left, (1 - down) * (1 - across));
    add(top, right, (1 - down) * across);
    add(bottom, left, down * (1 - across));
    add(bottom, right, down * across);
    for (let channel = 0; channel < 3; channel++) color[channel] = color[channel] / color[3] + 0.5;
    color[3] += 0.5;
    return color;
  });
}

export function coverFit(source: Pixels, size: Size): Pixels {
  return followPlan(source, planCrop(source, FILLING_CROP, size));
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

export function decodePicture(bytes: Uint8Array): Pixels {
  return bytes[0] === 0xff ? decode(bytes, { useTArray: true }) : fromPng(bytes);
}

/** A PNG or a JPEG. */
export function readPicture(path: string): Pixels {
  return decodePicture(readFileSync(path));
}

/** What the phones' image manipulator makes of a plan. */
export function followPlan(source: Pixels, edits: Edit[]): Pixels {
  return edits.reduce((pixels, edit) => {
    if ('crop' in edit) return cut(pixels, edit.crop);
    if ('resize' in edit) return resample(pixels, edit.resize);
    return Array.from({ length: edit.rotate / 90 }).reduce(turnClockwise, pixels);
  }, source);
}
