import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import type { Edit, ImageFile, Picture } from '../types';
import { JPEG_QUALITY } from './edit-plan';

/** Gives a temporary file. */
export async function applyEdits(
  source: Parameters<typeof ImageManipulator.manipulate>[0],
  edits: Edit[],
  format: Picture['format'] = 'png',
): Promise<ImageFile> {
  const context = ImageManipulator.manipulate(source);
  try {
    for (const edit of edits) {
      if ('resize' in edit) context.resize({ width: edit.resize.width, height: edit.resize.height });
      else if ('rotate' in edit) context.rotate(edit.rotate);
      else {
        const { left, top, width, height } = edit.crop;
        context.crop({ originX: left, originY: top, width, height });
      }
    }
    const image = await context.renderAsync();
    try {
      const saveFormat = format === 'png' ? SaveFormat.PNG : SaveFormat.JPEG;
      const { uri, width, height } = await image.saveAsync({ format: saveFormat, compress: JPEG_QUALITY });
      return { uri, width, height };
    } finally {
      image.release();
    }
  } finally {
    context.release();
  }
}
