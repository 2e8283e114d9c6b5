import { caster } from '@/features/cast/stores/cast-store';
import type { DeviceModel } from '@/features/devices/types';
import type { FrameSource } from '@/features/imaging/frame-source';
import type { Recipe } from '@/features/imaging/recipe';
import type { Frame } from '@/features/imaging/types';
import { useResult, type Result } from '@/hooks/use-result';
import { useCallback, useEffect } from 'react';

/** It has no value until the frame for exactly this recipe and model is ready. */
export function usePreviewedFrame(frames: FrameSource, recipe: Recipe, model: DeviceModel): Result<Frame> {
  const result = useResult(useCallback((signal) => frames.frame(recipe, model, signal), [frames, recipe, model]));
  const frame = result.value;
  useEffect(() => {
    if (frame) caster.prepare(frame);
  }, [frame]);
  return result;
}
