import type { DeviceModel } from '@/features/devices/types';
import { deleteTemporary, readTemporary } from '@/services/files';
import { createPace } from '@/utils/pace';
import { beforeTurning, fitInside, visibleRect } from './crop';
import { frameFromPng } from './frame-from-png';
import { applyEdits } from './source/apply-edits';
import { planCrop } from './source/edit-plan';
import type { Crop, Frame, ImageFile, Picture, Size } from './types';

export function panelSize({ widthPx, heightPx }: DeviceModel): Size {
  return { width: widthPx, height: heightPx };
}

export async function renderFrame(
  picture: Picture,
  crop: Crop,
  model: DeviceModel,
  signal?: AbortSignal,
): Promise<Frame> {
  const { uri } = await applyEdits(picture.uri, planCrop(picture, crop, panelSize(model)));
  const png = await readTemporary(uri).finally(() => deleteTemporary(uri));
  return frameFromPng(png, model, createPace(signal));
}

/** The crop in its own colours, as a temporary PNG: within `bounds`, or else as sharp as the working copy. */
export function renderCrop(picture: Picture, crop: Crop, model: DeviceModel, bounds?: Size): Promise<ImageFile> {
  const panel = panelSize(model);
  const sharpest = beforeTurning(visibleRect(crop, picture, panel), crop.rotation);
  const { width, height } = bounds ? fitInside(panel, bounds) : sharpest.width < panel.width ? panel : sharpest;
  return applyEdits(picture.uri, planCrop(picture, crop, { width: Math.round(width), height: Math.round(height) }));
}
