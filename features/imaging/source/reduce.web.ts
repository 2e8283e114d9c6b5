import type { ImageFile, Picture } from '../types';
import { JPEG_QUALITY } from './apply-edits';
import { cutAndHalve, reductionFor, WORKING_PIXELS } from './edit-plan';

/** The browser's own decoder shrinks it, since the manipulator would resize a whole photo in JavaScript. */
export async function reduce(file: ImageFile, format: Picture['format']): Promise<ImageFile> {
  const bitmap = await createImageBitmap(await (await fetch(file.uri)).blob());
  const whole = { left: 0, top: 0, width: bitmap.width, height: bitmap.height };
  const { cut, size } = cutAndHalve(whole, reductionFor(whole, WORKING_PIXELS), whole);
  const canvas = new OffscreenCanvas(size.width, size.height);
  const context = Object.assign(canvas.getContext('2d')!, { imageSmoothingQuality: 'medium', fillStyle: 'white' });
  context.fillRect(0, 0, size.width, size.height);
  context.drawImage(bitmap, cut.left, cut.top, cut.width, cut.height, 0, 0, size.width, size.height);
  bitmap.close();
  const blob = await canvas.convertToBlob({ type: `image/${format}`, quality: JPEG_QUALITY });
  return { uri: URL.createObjectURL(blob), ...size };
}
