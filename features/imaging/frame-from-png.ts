import type { DeviceModel } from '@/features/devices/types';
import type { Pace } from '@/utils/pace';
import { dither } from './dither';
import { makeFrame } from './frame';
import { decodePng } from './png/decode';
import type { Frame } from './types';

/** All that runs on the JavaScript thread between a crop at the model's size and its frame. */
export async function frameFromPng(png: Uint8Array, model: DeviceModel, pace?: Pace): Promise<Frame> {
  const pixels = await decodePng(png, pace);
  return makeFrame(await dither(pixels, model, pace), model, pace);
}
