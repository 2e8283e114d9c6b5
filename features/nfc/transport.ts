import { DeadlineError, pause, within } from '@/utils/timing';
import { CastFailure, isFailure, StartOver } from './failure';
import { identify } from './identify';
import { ASK_BUSY, COMMAND_MS, DEVICE_INFO, REFRESH_ANSWER_AT_END, REFRESH_ANSWER_AT_ONCE } from './protocol/commands';
import { panelActivity, parseReply, type Reply } from './protocol/replies';
import type { Packet } from './protocol/upload';
import type { CastTransport, DetectedTag, Ending, RadioChannel } from './types';

const RETRIES = 3;
const UPLOAD_RESTARTS = 3;
const SESSION_RENEWALS = 2;
const POLL_MS = 200;
/** Added to a model's refresh time when judging whether it fits in a session. */
const REFRESH_MARGIN_MS = 3000;

/** What one cast leaves for the next. */
export interface RadioMemory {
  redrawMayBeRunning: boolean;
}

/** The one driver for the series, over any link. */
export class TagTransport implements CastTransport {
  private readonly closing = new AbortController();
  private hasResumed = false;
  private renewals = 0;

  constructor(
    private readonly channel: RadioChannel,
    private readonly memory: RadioMemory,
  ) {}

  async detect(timeoutMs: number): Promise<DetectedTag> {
    let info = await within(timeoutMs, this.firstAnswer(), this.closing.signal).catch((error: unknown) => {
      throw error instanceof DeadlineError ? new CastFailure('no-device') : error;
    });
    if (info.status === 'low-power') info = await this.ask(DEVICE_INFO, { retries: RETRIES - 1 });
    return identify(info, (command, options) => this.ask(command, options));
  }

  async sendChunk(bytes: Uint8Array): Promise<boolean> {
    const { status } = await this.ask(bytes, { retryRefusals: true });
    // The unlock is lost with the field, so a tag that is locked again has been away.
    if (status === 'locked') throw new CastFailure('moved-away');
    if (status === 'refused') throw new CastFailure('chunk-refused');
    return status === 'ok';
  }

  async upload({ model }: DetectedTag, packets: Packet[], onProgress: (frameBytesSent: number) => void): Promise<void> {
    const refreshMs = model.refreshSeconds * 1000;
    if (this.memory.redrawMayBeRunning) await this.outwaitRedraw(refreshMs);
    this.ensureTimeFor(packets.length * COMMAND_MS + refreshMs);

    for (let next = 0, restarts = 0; next < packets.length;) {
      if (await this.sendChunk(packets[next].command)) {
        onProgress(packets[next++].frameBytesSent);
      } else {
        if (++restarts > UPLOAD_RESTARTS) throw new CastFailure('chunk-refused');
        next = 0;
        onProgress(0);
      }
    }
    this.ensureTimeFor(refreshMs);
  }

  /** Nothing here is repeated or reconnected: a tag that lost power answers idle over a half-drawn screen. */
  async refresh({ model }: DetectedTag): Promise<void> {
    const limitMs = model.refreshSeconds * 2000 + 10_000;
    this.memory.redrawMayBeRunning = true;
    try {
      if (this.channel.holdsRefreshOpen) await this.refreshStep(REFRESH_ANSWER_AT_END, limitMs);
      else await this.refreshAndPoll(Date.now() + limitMs);
    } catch (error) {
      if (isFailure(error, 'moved-away')) throw new CastFailure('moved-during-refresh');
      throw isFailure(error, 'time-limit') ? new CastFailure('unconfirmed') : error;
    }
    this.memory.redrawMayBeRunning = false;
  }

  show(text: string): void {
    this.channel.systemSession?.show(text);
  }

  close(ending: Ending): void {
    this.closing.abort();
    this.channel.close(ending);
  }

  private async send(command: Uint8Array, expectedMs?: number): Promise<Reply> {
    return parseReply(await this.channel.exchange(command, expectedMs));
  }

  /** Null if the tag stays silent. */
  private async trySend(command: Uint8Array): Promise<Reply | null> {
    try {
      return await this.send(command);
    } catch (error) {
      if (isFailure(error, 'moved-away')) return null;
      throw error;
    }
  }

  private async firstAnswer(): Promise<Reply> {
    for (;;) {
      await this.channel.find();
      const reply = await this.trySend(DEVICE_INFO);
      if (reply) return reply;
    }
  }

  private async ask(command: Uint8Array, { retries = RETRIES, retryRefusals = false } = {}): Promise<Reply> {
    for (let attempt = 0; ; attempt++) {
      const reply = await this.trySend(command);
      const failed = !reply || reply.status === 'low-power' || (retryRefusals && reply.status === 'refused');
      if (failed && attempt < retries) continue;
      if (!reply) throw await this.explainSilence();
      if (reply.status === 'low-power') throw new CastFailure('low-power');
      return reply;
    }
  }

  private async explainSilence(): Promise<Error> {
    const connection = this.hasResumed ? 'gone' : await this.channel.reconnect();
    if (connection === 'resumable') {
      this.hasResumed = true;
      return new StartOver();
    }
    const isStillThere = connection === 'probe' && (await this.trySend(DEVICE_INFO)) !== null;
    return new CastFailure(isStillThere ? 'chunk-refused' : 'moved-away');
  }

  private async outwaitRedraw(limitMs: number): Promise<void> {
    const deadline = Date.now() + limitMs;
    while (Date.now() < deadline && panelActivity(await this.ask(ASK_BUSY)) === 'busy') {
      await pause(POLL_MS, this.closing.signal);
    }
    this.memory.redrawMayBeRunning = false;
  }

  /** A redraw that the system cuts off stays half drawn, so none is started that cannot end. */
  private ensureTimeFor(workMs: number): void {
    const session = this.channel.systemSession;
    if (!session || session.timeLeftMs() >= workMs + REFRESH_MARGIN_MS) return;
    if (++this.renewals > SESSION_RENEWALS) throw new CastFailure('time-limit');
    session.renew();
    throw new StartOver();
  }

  private async refreshStep(command: Uint8Array, expectedMs?: number): Promise<Reply> {
    const reply = await this.send(command, expectedMs);
    if (reply.status === 'ok') return reply;
    if (reply.status === 'locked') throw new CastFailure('moved-away');
    throw new CastFailure(reply.status === 'low-power' ? 'low-power' : 'refresh-failed');
  }

  private async refreshAndPoll(deadline: number): Promise<void> {
    await this.refreshStep(REFRESH_ANSWER_AT_ONCE);
    for (let wasBusy = false; ; wasBusy = true) {
      const activity = panelActivity(await this.refreshStep(ASK_BUSY));
      if (activity === 'idle' && wasBusy) return;
      if (activity !== 'busy' || Date.now() > deadline) throw new CastFailure('refresh-failed');
      await pause(POLL_MS, this.closing.signal);
    }
  }
}
