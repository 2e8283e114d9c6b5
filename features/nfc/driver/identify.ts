import { hasRecordOf, recognise } from '@/features/devices/recognise';
import type { Device, PanelReport } from '@/features/devices/types';
import { possibleModels } from '@/features/devices/unlisted';
import { frameLength } from '@/features/imaging/frame';
import { CastFailure, type RefusedPanel } from '../failure';
import { DEVICE_INFO, READ_MARKER, UNLOCK } from '../protocol/commands';
import { parseDeviceInfo } from '../protocol/device-info';
import { hasFourColorMarker, isSilence, type Reply } from '../protocol/replies';
import { canUpload } from '../protocol/upload';
import type { Search } from '../types';
import type { Conversation } from './conversation';

interface IdentifiedTag extends Device {
  compression: boolean;
}

/** From a tag's device info to its model, unlocked and ready for an upload. One serves a whole cast. */
export class Identifier {
  /** An unlock that did not plainly succeed is not sent again, on any connection: the tag may count attempts. */
  private unlockReply: Reply | null = null;

  constructor(private readonly tag: Conversation) {}

  async identify(firstReply: Reply, search: Search): Promise<IdentifiedTag> {
    // A refusal from a panel that may still be drawing does not make it a stranger.
    const mayPass = ({ status }: Reply): boolean =>
      status === 'low-power' || (status !== 'ok' && this.tag.mayBeDrawing());
    const info = parseDeviceInfo(mayPass(firstReply) ? await this.tag.ask(DEVICE_INFO, mayPass) : firstReply);
    if (!info) throw new CastFailure('unsupported');

    const { panel, panelCode, unitId, compression } = info;
    const wanted = search.wanted?.();
    if (wanted && !(panel && hasRecordOf(panel, wanted) && unitId === (wanted.unitId ?? unitId))) {
      throw new CastFailure('wrong-device');
    }
    const refuse = (reason: RefusedPanel['reason'], report?: PanelReport): CastFailure =>
      new CastFailure('unsupported', {
        panelCode,
        reason,
        device: report && { reports: report, unlisted: report, unitId },
      });
    const isDrawable = (report: PanelReport): boolean =>
      possibleModels(report).some((model) => canUpload(frameLength(model), { ...model, compression }));
    // The marker can only narrow the choice, so a hopeless tag is sent nothing more.
    if (!panel || !isDrawable({ ...panel, hasMarker: false })) throw refuse('undrawable');

    const marker = await this.readMarker(info.takesUnlock);
    if (marker.status === 'locked') throw refuse('locked');
    const report = { ...panel, hasMarker: hasFourColorMarker(marker) };
    const model = recognise(report, search.models(unitId));
    if (!model) throw isDrawable(report) ? refuse('unlisted', report) : refuse('undrawable');
    return { model, unitId, compression };
  }

  /** The reply is `locked` only from a tag that will stay so. */
  private async readMarker(takesUnlock: boolean): Promise<Reply> {
    const first = await this.tag.ask(READ_MARKER);
    if (first.status !== 'locked' || !takesUnlock) return first;
    if (!this.unlockReply || this.unlockReply.status === 'ok') this.unlockReply = await this.tag.send(UNLOCK);
    // An unlock whose reply was lost may still have worked.
    const marker = await this.tag.ask(READ_MARKER);
    if (marker.status !== 'locked') return marker;
    if (isSilence(this.unlockReply)) throw new CastFailure('moved-away');
    if (this.unlockReply.status === 'low-power') throw new CastFailure('low-power');
    return marker;
  }
}
