import { FILLING_CROP } from '@/features/imaging/crop';
import { pixelSourceOf } from '@/features/imaging/source/pixel-source';
import { enlargeSharply, readSmallDrawing } from '@/features/imaging/source/small-drawing';
import { encodeColorPng } from '@/features/imaging/png/encode';
import type { Picture } from '@/features/imaging/types';
import { useResult } from '@/hooks/use-result';
import { deleteTemporary, writeTemporary } from '@/services/files';
import { createYieldToUi } from '@/utils/yield-to-ui';
import { useCallback } from 'react';

/** With this many pixels, a screen's own smoothing hardly shows. */
const SHARP_PIXELS = 512 * 512;

async function writeSharpCopy(picture: Picture, signal: AbortSignal): Promise<string | undefined> {
  const yieldToUi = createYieldToUi(signal);
  const drawing = await readSmallDrawing(pixelSourceOf(picture), yieldToUi);
  if (!drawing) return undefined;
  const factor = Math.round(Math.sqrt(SHARP_PIXELS / picture.width / picture.height));
  const size = { width: picture.width * factor, height: picture.height * factor };
  const large = await enlargeSharply(drawing, FILLING_CROP, size, yieldToUi);
  return writeTemporary(await encodeColorPng(large, yieldToUi));
}

/** Returns the picture's own address, or an enlarged copy's if it is a small drawing. */
export function useOriginal(picture: Picture): string {
  const copy = useResult(
    useCallback((signal) => writeSharpCopy(picture, signal), [picture]),
    (uri) => uri && deleteTemporary(uri),
  );
  return copy.value ?? picture.uri;
}
