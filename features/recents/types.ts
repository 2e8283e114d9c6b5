import { colorModes } from '@/features/devices/types';
import { z } from 'zod';

export const castRecordSchema = z.object({
  id: z.string(),
  createdAt: z.iso.datetime(),
  sourceType: z.enum(['album', 'camera', 'artwork']),
  /** An artwork's id. Nothing is kept of where a photo came from. */
  sourceRef: z.string().nullable(),
  modelId: z.string(),
  colorMode: z.enum(colorModes),
  thumbPath: z.string(),
  /** The working copy, which repeat casts share. */
  imagePath: z.string(),
  imageWidthPx: z.int().positive(),
  imageHeightPx: z.int().positive(),
  cropJson: z.object({ x: z.number(), y: z.number(), scale: z.number(), rotation: z.int().min(0).max(3) }),
  status: z.enum(['success', 'failed']),
  errorCode: z.string().nullable(),
});

export type CastRecord = z.infer<typeof castRecordSchema>;
export type CastSource = Pick<CastRecord, 'sourceType' | 'sourceRef'>;
