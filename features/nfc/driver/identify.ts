import type { Device, PanelReport } from '@/features/devices/types';
import { possibleModels } from '@/features/devices/unlisted';
import { frameLength } from '@/features/imaging/frame';
import { CastFailure } from '../failure';
import { DEVICE_INFO, READ_MARKER, UNLOCK } from '../protocol/commands';
import { parseDeviceInfo } from '../protocol/device-info';
import { hasFourColorMarker, isSilence, type Reply } from '../protocol/replies';
import { canUpload } from '../protocol/upload';
import type { Recognise } from '../types';
import { RETRIES, type Conversation } from './conversation';

export interface IdentifiedTag extends Device {
  compression: boolean;
}

/** Finds a tag's model from its device info, and unlocks it for an upload. One instance serves a whole cast. */
export class Identifier {
  /** An unlock that was refused or unanswered is not sent again, on any connection: the tag may count attempts. */
  private unlockReply: Reply | null = null;

  constructor(private readonly conversation: Conversation) {}

  async identify(firstReply: Reply, recognise: Recognise): Promise<IdentifiedTag> {
    const info = parseDeviceInfo(
      firstReply.status === 'low-power' ? await this.conversation.ask(DEVICE_INFO) : firstReply,
    );
    if (!info) throw new CastFailure('unsupported');

    const { panel, panelCode, unitId, compression } = info;
    const isDrawable = (report: PanelReport): boolean =>
      possibleModels(report).some((model) => canUpload(frameLength(model), { ...model, compression }));
    // The marker can only narrow the choice, so a hopeless tag is sent nothing more.
    if (!panel || !isDrawable({ ...panel, hasMarker: false })) throw new CastFailure('undrawable', { panelCode });

    const marker = await this.readMarker(info.takesUnlock);
    if (marker.status === 'locked') throw new CastFailure('locked', { panelCode });
    const report = { ...panel, hasMarker: hasFourColorMarker(marker) };
    const model = recognise(report, unitId);
    if (model) return { model, unitId, compression };
    if (!isDrawable(report)) throw new CastFailure('undrawable', { panelCode });
    const device = { name: 'new device', signature: report, unlisted: report, unitId };
    throw new CastFailure('unlisted', { panelCode, device });
  }

  /** The reply is `locked` only from a tag that will stay so. */
  private async readMarker(takesUnlock: boolean): Promise<Reply> {
    const first = await this.conversation.ask(READ_MARKER);
    if (first.status !== 'locked' || !takesUnlock) return first;
    if (this.unlockReply?.status === 'ok') this.unlockReply = null;
    this.unlockReply ??= await this.conversation.send(UNLOCK);
    // Too little power is no refusal.
    for (let retries = 0; retries < RETRIES && this.unlockReply.status === 'low-power'; retries++)
      this.unlockReply = await this.conversation.send(UNLOCK);
    if (this.unlockReply.status === 'low-power') throw new CastFailure('low-power');
    // An unlock whose reply was lost may still have worked.
    const marker = await this.conversation.ask(READ_MARKER);
    if (marker.status === 'locked' && isSilence(this.unlockReply)) throw new CastFailure('moved-away');
    return marker;
  }
}
