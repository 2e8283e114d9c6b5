import type { DeviceModel } from '@/features/devices/types';
import { renderFrame } from './render';
import type { Crop, Frame, Picture } from './types';

export function frameKey({ x, y, scale, rotation }: Crop, { modelId, layout }: DeviceModel): string {
  return [x, y, scale, rotation, modelId, layout.flipX, layout.flipY].join();
}

interface Rendering {
  key: string;
  frame: Promise<Frame>;
  /** Null once a cast or a save depends on it. */
  superseder: AbortController | null;
}

/** One picture's frames. The preview, the cast and the save all get the very same frame for the same crop. */
export class FrameSource {
  private latest: Rendering | null = null;

  constructor(private readonly picture: Picture) {}

  /** Rejects with `AbortedError` if another crop is asked for first. */
  preview(crop: Crop, model: DeviceModel): Promise<Frame> {
    return this.render(crop, model).frame;
  }

  /** Always runs to its end. */
  require(crop: Crop, model: DeviceModel): Promise<Frame> {
    const rendering = this.render(crop, model);
    rendering.superseder = null;
    return rendering.frame;
  }

  private render(crop: Crop, model: DeviceModel): Rendering {
    const key = frameKey(crop, model);
    if (this.latest?.key === key) return this.latest;
    this.latest?.superseder?.abort();
    const superseder = new AbortController();
    const rendering = { key, superseder, frame: renderFrame(this.picture, crop, model, superseder.signal) };
    // A failure is not remembered, so that Retry tries again.
    rendering.frame.catch(() => {
      if (this.latest === rendering) this.latest = null;
    });
    return (this.latest = rendering);
  }
}
