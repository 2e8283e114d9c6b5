import { filledText, isoTime, pixelCount, webAddress, wholeNumber } from '@/utils/fields';
import * as v from 'valibot';

export const artworkSchema = v.object({
  id: filledText,
  title: filledText,
  thumbUrl: webAddress,
  fullUrl: webAddress,
  widthPx: pixelCount,
  heightPx: pixelCount,
  publishedAt: isoTime,
  order: wholeNumber,
});

export type ArtworkItem = v.InferOutput<typeof artworkSchema>;
