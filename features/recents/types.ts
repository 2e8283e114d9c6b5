import { colorModes } from '@/features/devices/types';
import { recipeSchema } from '@/features/imaging/recipe';
import { isoTime, pixelCount } from '@/utils/fields';
import * as v from 'valibot';

export const castRecordSchema = v.object({
  id: v.string(),
  createdAt: isoTime,
  sourceType: v.picklist(['album', 'camera', 'artwork']),
  /** It is an artwork's id. Nothing is kept of where a photo came from. */
  sourceRef: v.nullable(v.string()),
  modelId: v.string(),
  colorMode: v.picklist(colorModes),
  thumbPath: v.string(),
  /** This is the working copy, which repeat casts share. */
  imagePath: v.string(),
  imageWidthPx: pixelCount,
  imageHeightPx: pixelCount,
  /** This is the whole recipe, under the name that it has always been stored by. */
  cropJson: recipeSchema,
  status: v.picklist(['success', 'failed']),
  errorCode: v.nullable(v.string()),
});

export type CastRecord = v.InferOutput<typeof castRecordSchema>;
export type CastSource = Pick<CastRecord, 'sourceType' | 'sourceRef'>;
