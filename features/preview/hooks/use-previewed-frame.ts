import { caster } from '@/features/cast/stores/cast-store';
import type { DeviceModel } from '@/features/devices/types';
import type { FrameSource } from '@/features/imaging/frame-source';
import type { Recipe } from '@/features/imaging/recipe';
import type { Frame } from '@/features/imaging/types';
import { useResult, type Result } from '@/hooks/use-result';
import { AbortedError } from '@/utils/timing';
import { useCallback, useEffect } from 'react';

/** It has no value until the frame for exactly this recipe and model is ready. */
export function usePreviewedFrame(frames: FrameSource, recipe: Recipe, model: DeviceModel): Result<Frame> {
  const result = useResult(useCallback(() => frames.preview(recipe, model), [frames, recipe, model]));
  const { value: frame, failure } = result;
  useEffect(() => {
    if (frame) caster.prepare(frame);
  }, [frame]);
  // A cast to another model has taken its place, and the preview is about to follow.
  return failure?.cause instanceof AbortedError ? { ...result, failure: undefined } : result;
}
