import { caster } from '@/features/cast/stores/cast-store';
import type { DeviceModel } from '@/features/devices/types';
import { frameKey, type FrameSource } from '@/features/imaging/frame-source';
import type { Crop, Frame } from '@/features/imaging/types';
import { AbortedError } from '@/utils/timing';
import { useEffect, useState } from 'react';

interface PreviewedFrame {
  /** Null until the frame for exactly this crop and model is ready. */
  frame: Frame | null;
  hasFailed: boolean;
  fail(): void;
  retry(): void;
}

export function usePreviewedFrame(frames: FrameSource, crop: Crop, model: DeviceModel): PreviewedFrame {
  const [result, setResult] = useState<{ key: string; frame: Frame | null } | null>(null);
  const [attempt, setAttempt] = useState(0);
  const key = `${frameKey(crop, model)}#${attempt}`;

  useEffect(() => {
    let isWanted = true;
    frames.preview(crop, model).then(
      (frame) => {
        if (!isWanted) return;
        setResult({ key, frame });
        caster.prepare(frame);
      },
      (error: unknown) => isWanted && !(error instanceof AbortedError) && setResult({ key, frame: null }),
    );
    return () => {
      isWanted = false;
    };
  }, [frames, crop, model, key]);

  const current = result?.key === key ? result : null;
  return {
    frame: current?.frame ?? null,
    hasFailed: current !== null && current.frame === null,
    fail: () => setResult({ key, frame: null }),
    retry: () => setAttempt(attempt + 1),
  };
}
