// This works on the browser's own bitmaps, since the manipulator would resize in JavaScript and hold up the page.
import { beforeTurning } from '../crop';
import type { Edit, ImageFile, Picture, Size } from '../types';
import { JPEG_QUALITY } from './edit-plan';

export async function decode(uri: string): Promise<ImageBitmap> {
  return createImageBitmap(await (await fetch(uri)).blob());
}

export async function applyEdits(
  source: string | ImageBitmap,
  edits: Edit[],
  format: Picture['format'] = 'png',
): Promise<ImageFile> {
  let bitmap = typeof source === 'string' ? await decode(source) : source;
  for (const edit of edits) {
    const earlier = bitmap;
    bitmap = await edited(earlier, edit).finally(() => earlier.close());
  }
  const canvas = onCanvas(bitmap, bitmap, 0);
  bitmap.close();
  const blob = await canvas.convertToBlob({ type: `image/${format}`, quality: JPEG_QUALITY });
  return { uri: URL.createObjectURL(blob), width: canvas.width, height: canvas.height };
}

function edited(bitmap: ImageBitmap, edit: Edit): Promise<ImageBitmap> {
  if ('crop' in edit)
    return createImageBitmap(bitmap, edit.crop.left, edit.crop.top, edit.crop.width, edit.crop.height);
  if ('rotate' in edit)
    return createImageBitmap(onCanvas(bitmap, beforeTurning(bitmap, edit.rotate / 90), edit.rotate));
  return createImageBitmap(bitmap, { resizeWidth: edit.resize.width, resizeHeight: edit.resize.height });
}

function onCanvas(bitmap: ImageBitmap, { width, height }: Size, degrees: number): OffscreenCanvas {
  const context = new OffscreenCanvas(width, height).getContext('2d', { willReadFrequently: true })!;
  context.setTransform(new DOMMatrix().translate(width / 2, height / 2).rotate(degrees));
  context.drawImage(bitmap, -bitmap.width / 2, -bitmap.height / 2);
  return context.canvas;
}
