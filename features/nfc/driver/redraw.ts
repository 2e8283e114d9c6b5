import type { RefreshForm } from '@/features/devices/types';
import { CastFailure, type FailureCode } from '../failure';
import { ASK_BUSY, REFRESH_ANSWER_AT_END, REFRESH_ANSWER_AT_ONCE } from '../protocol/commands';
import { isSilence, panelActivity, type Reply } from '../protocol/replies';
import type { Conversation } from './conversation';

/** A tag may take this long to accept a refresh, and may be out of reach for this long. */
export const GRACE_MS = 3000;
/** Tags have reported an end with nothing drawn, so one is believed only after this share of the allowed time. */
export const LEAST_REDRAW_SHARE = 1 / 3;
const IDLES_IN_A_ROW = 3;

/**
 * Follows one refresh to its end, by the rule in docs/radio.md. A tag says busy even when nothing is drawing, so only
 * a change from busy to idle counts as an end.
 */
export class Redraw {
  isRefused = false;
  /** The tag last said that it had finished this long after the refresh. */
  cleanEndMs: number | null = null;
  hasBeenSilent = false;
  /** Until this time, a panel that keeps its power may still be drawing. */
  drawingUntil: number;
  private readonly sentAt = performance.now();
  private readonly limitMs: number;
  private lackedPower = false;
  /** It counts the idles since the last busy. After any other reply, they may come from a tag that lost power. */
  private idles: number | null = null;
  private quietFromMs: number | null = null;
  private lostFromMs: number | null = null;

  constructor(
    readonly form: RefreshForm,
    private readonly allowedMs: number,
  ) {
    this.limitMs = 2 * allowedMs + 10_000;
    this.drawingUntil = this.sentAt + allowedMs;
  }

  private get elapsedMs(): number {
    return performance.now() - this.sentAt;
  }

  /** Resolves only if the tag confirms the redraw. */
  async run(conversation: Conversation): Promise<void> {
    const isHeld = this.form === 'held';
    const reply = await (isHeld
      ? conversation.send(REFRESH_ANSWER_AT_END, this.limitMs)
      : conversation.send(REFRESH_ANSWER_AT_ONCE));
    const { status, data } = reply;
    if (this.elapsedMs < GRACE_MS) this.isRefused = status !== 'ok' && !isSilence(reply);
    else if (isHeld && status === 'ok' && data.every((byte) => byte === 0)) this.cleanEndMs = this.elapsedMs;

    let ending = this.judge(reply, false);
    if (this.isRefused) ending = status === 'low-power' ? 'low-power' : 'refresh-refused';
    while (!ending) ending = this.judgePoll(await conversation.poll(ASK_BUSY));
    if (this.isRefused || ending === 'done') this.drawingUntil = 0;
    if (ending !== 'done') throw new CastFailure(ending);
  }

  private judgePoll(reply: Reply): FailureCode | 'done' | null {
    const activity = panelActivity(reply);
    if (activity === 'busy') {
      // A panel that turns busy again had not finished.
      if (this.quietFromMs !== null && this.idles !== null) this.cleanEndMs = null;
      this.drawingUntil = Math.max(this.drawingUntil, performance.now() + GRACE_MS);
    }
    this.idles = activity === 'busy' ? 0 : activity === 'idle' && this.idles !== null ? this.idles + 1 : null;
    if (this.idles === IDLES_IN_A_ROW) this.cleanEndMs = this.elapsedMs;
    return this.judge(reply, activity === 'busy');
  }

  /** Null means keep polling. */
  private judge(reply: Reply, isBusy: boolean): FailureCode | 'done' | null {
    const { elapsedMs, cleanEndMs, allowedMs } = this;
    const hasLasted = (fromMs: number | null): boolean => fromMs !== null && elapsedMs - fromMs >= GRACE_MS;
    // A tag that is locked again has lost its power.
    const isLost = isSilence(reply) || reply.status === 'locked';
    this.lostFromMs = isLost ? (this.lostFromMs ?? elapsedMs) : null;
    this.quietFromMs = isBusy || isLost ? null : (this.quietFromMs ?? elapsedMs);
    this.hasBeenSilent ||= isLost && reply.status !== 'maybe-cut';
    this.lackedPower ||= reply.status === 'low-power';

    if (cleanEndMs !== null && cleanEndMs >= allowedMs * LEAST_REDRAW_SHARE) return 'done';
    if (hasLasted(this.lostFromMs)) return reply.status === 'maybe-cut' ? 'time-limit' : 'moved-away';
    if (elapsedMs < (hasLasted(this.quietFromMs) ? allowedMs : this.limitMs)) return null;
    return this.hasBeenSilent || this.lackedPower ? 'redraw-weak-contact' : 'unconfirmed';
  }
}
