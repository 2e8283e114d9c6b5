import type { DeviceModel } from '@/features/devices/types';
import type { Frame } from '@/features/imaging/types';
import { DeadlineError, within } from '@/utils/timing';
import { CastFailure, isFailure } from '../failure';
import type { Reply } from '../protocol/replies';
import type { Packet } from '../protocol/upload';
import type { CastTransport, Ending, Note, Progress, RadioChannel, RadioLink } from '../types';
import { CastLog } from './cast-log';
import type { CommandPace } from './command-pace';
import { Conversation } from './conversation';
import { Identifier } from './identify';
import type { Redraws } from './redraws';
import { TimeBudget } from './time-budget';
import { packetsFor } from './upload-plan';

const UPLOAD_RESTARTS = 3;

const isRefusal = ({ status }: Reply): boolean => status === 'refused' || status === 'no-redraw';

/** One cast, over any link. The pace and the redraws outlive it. */
export class TagTransport implements CastTransport {
  private readonly closing = new AbortController();
  private readonly log = new CastLog();
  readonly note: Note = (event, error) => this.log.note(event, error);
  private readonly channel: RadioChannel;
  private readonly tag: Conversation;
  private readonly identifier: Identifier;
  private readonly budget: TimeBudget | undefined;
  private compression = false;

  constructor(
    link: RadioLink,
    prompt: string,
    private readonly pace: CommandPace,
    private readonly redraws: Redraws,
  ) {
    this.channel = link.open(prompt, this.note);
    this.tag = new Conversation(this.channel, this.log, this.closing.signal, () => redraws.mayBeRunning());
    this.identifier = new Identifier(this.tag);
    this.budget = this.channel.systemSession && new TimeBudget(this.channel.systemSession);
  }

  async detect(timeoutMs: number, models: readonly DeviceModel[]): Promise<DeviceModel> {
    const info = await within(timeoutMs, this.tag.firstAnswer(), this.closing.signal).catch((error: unknown) => {
      throw error instanceof DeadlineError ? new CastFailure('no-device') : error;
    });
    const { model, compression } = await this.identifier.identify(info, models);
    this.compression = compression;
    this.note(`${model.modelId}, redraw expected in ${this.redraws.expectedMs(model)} ms`);
    return model;
  }

  async sendChunk(bytes: Uint8Array): Promise<boolean> {
    const reply = await this.tag.ask(bytes, isRefusal);
    // The unlock is lost with the field, so a tag that is locked again has been away.
    if (reply.status === 'locked') throw new CastFailure('moved-away');
    if (isRefusal(reply)) throw new CastFailure('chunk-refused');
    return reply.status === 'ok';
  }

  async draw(frame: Frame, onProgress: (progress: Progress) => void): Promise<void> {
    const { pace, redraws, tag } = this;
    const { model } = frame;
    const packets = await packetsFor(frame, this.compression);
    const redrawMs = redraws.expectedMs(model);
    const report = (phase: Progress['phase'], sent: number, waitMs = 0): void =>
      onProgress({
        phase,
        bytesSent: packets[sent - 1]?.frameBytesSent ?? 0,
        untilRedrawMs: waitMs + (packets.length - sent) * pace.ms,
        redrawMs,
        isRough: !pace.isMeasured && phase === 'transferring',
      });
    const admit = (isUploaded: boolean): void =>
      this.budget?.admit(
        { uploadMs: packets.length * pace.ms, redrawMs },
        { uploadMs: packets.length * pace.bestMs, redrawMs: Math.min(redrawMs, model.refreshSeconds * 1000) },
        isUploaded,
      );

    await redraws.outwait(tag, (msLeft) => report('outwaiting', 0, msLeft));
    admit(false);
    await this.upload(packets, (sent) => report('transferring', sent));
    admit(true);
    report('refreshing', packets.length);
    await redraws.run(tag, model, this.channel.systemSession);
  }

  vouch(): void {
    this.redraws.vouch();
  }

  show(text: string): void {
    this.channel.systemSession?.show(text);
  }

  details(): string {
    return this.log.finish();
  }

  close(ending: Ending): void {
    this.closing.abort();
    this.channel.close(ending);
  }

  private async upload(packets: Packet[], onSent: (count: number) => void): Promise<void> {
    this.pace.startUpload();
    try {
      for (let sent = 0, restarts = 0; sent < packets.length;) {
        onSent(sent);
        const sentAt = Date.now();
        const isTaken = await this.sendChunk(packets[sent].command);
        this.pace.add(Date.now() - sentAt);
        if (!isTaken && ++restarts > UPLOAD_RESTARTS) throw new CastFailure('chunk-refused');
        sent = isTaken ? sent + 1 : 0;
      }
    } catch (error) {
      const isHopeless = isFailure(error, 'time-limit') && this.budget?.isTooLong(packets.length * this.pace.ms);
      throw isHopeless ? new CastFailure('too-long') : error;
    }
  }
}
