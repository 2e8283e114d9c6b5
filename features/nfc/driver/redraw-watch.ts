import { isSilence, panelActivity, type Reply } from '../protocol/replies';
import type { Doubts } from '../types';

/** How long a tag may take to answer a refresh or to say busy, and how long it may be out of reach. */
export const PATIENCE_MS = 3000;
/** Tags have reported an end with nothing drawn, so one is believed only after this share of the expected time. */
export const BELIEVABLE_SHARE = 1 / 3;
const IDLES_IN_A_ROW = 3;

export type Verdict = 'done' | 'unconfirmed' | 'refresh-failed' | 'moved-away' | 'time-limit';

export interface RedrawTiming {
  /** Of the refresh command. The others count from it. */
  sentAt: number;
  expectedMs: number;
  limitMs: number;
}

/** The one rule for a redraw (docs/radio.md). It does no I/O, and a verdict of null means keep polling. */
export class RedrawWatch {
  readonly doubts: Doubts = { lackedPower: false, wasCut: false };
  /** Outright, and with no busy since. */
  isRefused = false;
  /** When the tag said that it had finished, unless it has been busy since. */
  cleanEndMs: number | null = null;
  private idles = 0;
  /** Just before those idles. After any other reply, they may come from a tag that lost power half drawn. */
  private wasBusy = false;
  private notBusyFromMs: number | null = null;
  private lostFromMs: number | null = null;

  constructor(readonly timing: RedrawTiming) {}

  get isIdle(): boolean {
    return this.idles >= IDLES_IN_A_ROW && this.elapsedMs >= PATIENCE_MS;
  }

  get elapsedMs(): number {
    return performance.now() - this.timing.sentAt;
  }

  judgeRefresh(reply: Reply, isHeld: boolean): Verdict | null {
    const { status, data } = reply;
    if (this.elapsedMs < PATIENCE_MS) this.isRefused = status !== 'ok' && status !== 'low-power' && !isSilence(reply);
    else if (isHeld && status === 'ok' && data.every((byte) => byte === 0)) this.cleanEndMs = this.elapsedMs;
    return this.judge(reply, false);
  }

  judgePoll(reply: Reply): Verdict | null {
    const activity = panelActivity(reply);
    this.idles = activity === 'idle' ? this.idles + 1 : 0;
    if (activity !== 'idle') this.wasBusy = activity === 'busy';
    if (this.wasBusy && this.idles === IDLES_IN_A_ROW) this.cleanEndMs = this.elapsedMs;
    if (activity === 'busy') [this.isRefused, this.cleanEndMs] = [false, null];
    return this.judge(reply, activity === 'busy');
  }

  private judge(reply: Reply, isBusy: boolean): Verdict | null {
    const { elapsedMs, cleanEndMs, timing } = this;
    const hasLasted = (fromMs: number | null): boolean => fromMs !== null && elapsedMs - fromMs >= PATIENCE_MS;
    // The unlock is lost with the power.
    const isLost = isSilence(reply) || reply.status === 'locked';
    this.lostFromMs = isLost ? (this.lostFromMs ?? elapsedMs) : null;
    this.notBusyFromMs = isBusy || isLost ? null : (this.notBusyFromMs ?? elapsedMs);
    this.doubts.lackedPower ||= reply.status === 'low-power';

    if (cleanEndMs !== null && cleanEndMs >= timing.expectedMs * BELIEVABLE_SHARE) return 'done';
    if (hasLasted(this.lostFromMs)) return reply.status === 'maybe-cut' ? 'time-limit' : 'moved-away';
    const isOver = hasLasted(this.notBusyFromMs) && (this.isRefused || elapsedMs >= timing.expectedMs);
    if (!isOver && elapsedMs < timing.limitMs) return null;
    return this.isRefused ? 'refresh-failed' : 'unconfirmed';
  }
}
