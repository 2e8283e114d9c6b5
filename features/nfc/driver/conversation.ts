import { pause } from '@/utils/timing';
import { CastFailure, isLostContact, StartOver } from '../failure';
import { DEVICE_INFO } from '../protocol/commands';
import { hex } from '../protocol/hex';
import { isSilence, parseReply, type Reply } from '../protocol/replies';
import type { RadioChannel } from '../types';
import type { CastLog } from './cast-log';

export const RETRIES = 3;
/** Android checks for a tag after 125 ms of quiet, and drops one that is redrawing. */
const POLL_MS = 100;

/** Exchanges commands and replies on one channel, with the retries that are safe before a refresh. */
export class Conversation {
  private hasResumed = false;
  private lastSentAt = 0;
  private firstInfo = '';

  constructor(
    private readonly channel: RadioChannel,
    private readonly log: CastLog,
    private readonly signal: AbortSignal,
  ) {}

  /** Sends a command exactly once. */
  async send(command: Uint8Array, heldMs?: number): Promise<Reply> {
    this.lastSentAt = performance.now();
    this.log.sent(command);
    const reply = await this.channel.exchange(command, heldMs);
    this.log.answered(reply);
    return parseReply(reply);
  }

  /** Sends a command one poll's interval after the last. */
  async poll(command: Uint8Array): Promise<Reply> {
    const waitMs = this.lastSentAt + POLL_MS - performance.now();
    if (waitMs > 0) await pause(waitMs, this.signal);
    return this.send(command);
  }

  /** Returns the device info of the first tag that answers. */
  async firstAnswer(): Promise<Reply> {
    for (;;) {
      await this.channel.find();
      try {
        const reply = await this.send(DEVICE_INFO);
        this.firstInfo = hex(reply.data);
        if (!isSilence(reply)) return reply;
      } catch (error) {
        if (!isLostContact(error)) throw error;
      }
    }
  }

  /** Retries silence, low power and whatever `isRefusal`. Only a refusal that lasts is returned. */
  async ask(command: Uint8Array, isRefusal: (reply: Reply) => boolean = () => false): Promise<Reply> {
    let reply = await this.send(command);
    const isWorthRetrying = (): boolean => isSilence(reply) || reply.status === 'low-power' || isRefusal(reply);
    for (let retries = 0; retries < RETRIES && isWorthRetrying(); retries++) reply = await this.send(command);
    if (reply.status === 'maybe-cut') throw new CastFailure('time-limit');
    if (reply.status === 'silent') throw await this.explainSilence();
    if (reply.status === 'low-power') throw new CastFailure('low-power');
    return reply;
  }

  private async explainSilence(): Promise<Error> {
    const connection = this.hasResumed ? 'gone' : await this.channel.reconnect();
    if (connection === 'resumable') {
      this.hasResumed = true;
      return new StartOver();
    }
    const info = connection === 'probe' ? await this.send(DEVICE_INFO) : null;
    // Another tag may have taken its place, and must not be sent its picture.
    const isStillThere = info?.status === 'ok' && hex(info.data) === this.firstInfo;
    return new CastFailure(isStillThere ? 'chunk-refused' : 'moved-away');
  }
}
