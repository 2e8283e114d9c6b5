import type { DeviceModel } from '@/features/devices/types';
import { bitsPerPixel } from '@/features/imaging/frame';
import { CastFailure } from '../failure';
import { DEVICE_INFO, READ_MARKER, UNLOCK } from '../protocol/commands';
import { parseDeviceInfo } from '../protocol/device-info';
import { hasFourColorMarker, isSilence, type Reply } from '../protocol/replies';
import { MAX_RAW_BYTES } from '../protocol/upload';
import type { Conversation } from './conversation';

export interface IdentifiedTag {
  model: DeviceModel;
  compression: boolean;
}

/** From a tag's device info to its model, unlocked and ready for an upload. One serves a whole cast. */
export class Identifier {
  /** An unlock that did not plainly succeed is not sent again, on any connection: the tag may count attempts. */
  private unlockReply: Reply | null = null;

  constructor(private readonly tag: Conversation) {}

  async identify(firstReply: Reply): Promise<IdentifiedTag> {
    // A refusal from a panel that may still be drawing does not make it a stranger.
    const mayPass = ({ status }: Reply): boolean =>
      status === 'low-power' || (status !== 'ok' && this.tag.mayBeDrawing());
    const info = parseDeviceInfo(mayPass(firstReply) ? await this.tag.ask(DEVICE_INFO, mayPass) : firstReply);
    const unsupported = new CastFailure('unsupported', info?.panelCode);
    if (!info?.model) throw unsupported;

    const { model, compression } = info;
    const frameBytes = (model.widthPx * model.heightPx * bitsPerPixel(model.palette.length)) / 8;
    if (!compression && frameBytes > MAX_RAW_BYTES) throw unsupported;

    let marker = await this.tag.ask(READ_MARKER);
    if (marker.status === 'locked') {
      if (!info.takesUnlock) throw unsupported;
      if (!this.unlockReply || this.unlockReply.status === 'ok') this.unlockReply = await this.tag.send(UNLOCK);
      // An unlock whose reply was lost may still have worked.
      marker = await this.tag.ask(READ_MARKER);
      if (marker.status === 'locked') {
        if (isSilence(this.unlockReply)) throw new CastFailure('moved-away');
        throw this.unlockReply.status === 'low-power' ? new CastFailure('low-power') : unsupported;
      }
    }
    if (hasFourColorMarker(marker) && model.colorMode !== 'color4') throw unsupported;
    return { model, compression };
  }
}
