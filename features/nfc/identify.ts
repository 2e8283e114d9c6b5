import { bitsPerPixel } from '@/features/imaging/frame';
import { CastFailure } from './failure';
import { READ_MARKER, UNLOCK } from './protocol/commands';
import { parseDeviceInfo } from './protocol/device-info';
import { hasFourColorMarker, type Reply } from './protocol/replies';
import { MAX_RAW_BYTES } from './protocol/upload';
import type { DetectedTag } from './types';

type Ask = (command: Uint8Array, options?: { retries?: number }) => Promise<Reply>;

/** From a tag's device info to its model, unlocked and ready for an upload. */
export async function identify(infoReply: Reply, ask: Ask): Promise<DetectedTag> {
  const info = parseDeviceInfo(infoReply);
  const unsupported = new CastFailure('unsupported', info?.panelCode);
  if (!info?.model) throw unsupported;

  const { model, compression } = info;
  const frameBytes = (model.widthPx * model.heightPx * bitsPerPixel(model.palette.length)) / 8;
  if (!compression && frameBytes > MAX_RAW_BYTES) throw unsupported;

  let marker = await ask(READ_MARKER);
  if (marker.status === 'locked') {
    if (!info.takesUnlock) throw unsupported;
    // Never repeated: the tag may count attempts.
    await ask(UNLOCK, { retries: 0 });
    marker = await ask(READ_MARKER);
    if (marker.status === 'locked') throw unsupported;
  }
  if (hasFourColorMarker(marker) && model.colorMode !== 'color4') throw unsupported;
  return { model, compression };
}
