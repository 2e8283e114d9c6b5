import type { Frame } from '@/features/imaging/types';
import { createYieldToUi } from '@/utils/yield-to-ui';
import { planUpload, type Upload, type UploadForm } from '../protocol/upload';

const compressedPlans = new WeakMap<Frame, Promise<Upload[]>>();

/** A frame is compressed once. Call this early, and no contact time goes on it. */
export function uploadsFor(frame: Frame, compression = true): Promise<Upload[]> {
  const { slots, chunkBytes } = frame.model;
  const options = { compression, slots, chunkBytes };
  if (!compression) return planUpload(frame.bytes, options);
  const plan = compressedPlans.get(frame) ?? planUpload(frame.bytes, options, createYieldToUi());
  compressedPlans.set(frame, plan);
  return plan;
}

/** Returns the first of `uploads` that a unit has never refused, or else the one that it refused longest ago. */
export function preferredUpload(uploads: Upload[], refusals: UploadForm[]): Upload | undefined {
  const rank = ({ form }: Upload): number => refusals.lastIndexOf(form);
  return uploads.find((upload) => uploads.every((other) => rank(upload) <= rank(other)));
}
