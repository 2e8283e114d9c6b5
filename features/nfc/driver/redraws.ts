import type { DeviceModel } from '@/features/devices/types';
import { CastFailure, isFailure, type FailureCode } from '../failure';
import { ASK_BUSY, REFRESH_ANSWER_AT_END, REFRESH_ANSWER_AT_ONCE } from '../protocol/commands';
import { isSilence, panelActivity } from '../protocol/replies';
import type { RedrawTimes, SystemSession } from '../types';
import type { Conversation } from './conversation';
import { outcomeOf, PATIENCE_MS, RedrawWatch, type Verdict } from './redraw-watch';

/** A refresh that should answer at its end has also answered with no redraw. It is believed after this share of one. */
const BELIEVABLE_SHARE = 1 / 3;

interface Redraw {
  sentAt: number;
  answeredAt: number;
  expectedEndAt: number;
  limitAt: number;
}

/**
 * Starts redraws and sees them through, and remembers one for the next cast. From the refresh command on, nothing is
 * repeated or reconnected, and a panel that may be drawing is not let go.
 */
export class Redraws {
  /** The last redraw, until its end has been seen. */
  private running: Redraw | null = null;
  /** The last refresh that should have answered at its end, if it answered too soon to believe. */
  private earlyAnswer: { model: DeviceModel; ms: number } | null = null;

  constructor(private readonly times: RedrawTimes) {}

  expectedMs(model: DeviceModel): number {
    return this.times.measuredMs(model) ?? model.refreshSeconds * 1000;
  }

  mayBeRunning(): boolean {
    return this.running !== null && this.running.sentAt <= Date.now() && Date.now() < this.running.limitAt;
  }

  /** Returns once an earlier cast's redraw is over, or past its time limit. */
  async outwait(tag: Conversation, onBusy: (msLeft: number) => void): Promise<void> {
    const earlier = this.running;
    if (!earlier || !this.mayBeRunning()) return;
    const { failure } = await this.watch(tag, earlier, () => onBusy(Math.max(0, earlier.expectedEndAt - Date.now())));
    if (failure === 'moved-away' || failure === 'low-power') throw new CastFailure(failure);
    this.running = null;
  }

  async run(tag: Conversation, model: DeviceModel, session: SystemSession | undefined): Promise<void> {
    const sentAt = Date.now();
    const [expectedMs, assumedMs] = [this.expectedMs(model), model.refreshSeconds * 1000];
    const limitAt = sentAt + 2 * Math.max(expectedMs, assumedMs) + 10_000;
    const redraw = { sentAt, answeredAt: sentAt, expectedEndAt: sentAt + expectedMs, limitAt };
    const isPolled = !session || this.isBetterPolled(model, session);
    this.running = redraw;
    this.earlyAnswer = null;

    try {
      const failure = await (isPolled ? this.pollToEnd(tag, redraw) : this.holdToEnd(tag, redraw, model));
      if (failure) throw new CastFailure(failure);
    } catch (error) {
      if (!isFailure(error, 'time-limit') && !isFailure(error, 'cut-short')) throw error;
      // A time that was learned too short must not have every later redraw polled into the cut.
      if (isPolled && expectedMs < assumedMs) this.times.learn(model, assumedMs);
      throw new CastFailure('cut-short');
    }
    this.times.learn(model, Date.now() - sentAt);
  }

  /** A panel that is quicker than we assumed would otherwise stay unconfirmed for ever. */
  vouch(): void {
    if (this.earlyAnswer) this.times.learn(this.earlyAnswer.model, this.earlyAnswer.ms);
    this.earlyAnswer = null;
  }

  /**
   * Where contact is limited, only a pending command may outlast it. But its answer proves nothing of a redraw so
   * short that a mere acceptance takes a believable share of it, or from a tag that answered early last time.
   */
  private isBetterPolled(model: DeviceModel, session: SystemSession): boolean {
    const expectedMs = this.expectedMs(model);
    const isInDoubt = expectedMs * BELIEVABLE_SHARE < PATIENCE_MS || this.earlyAnswer?.model.modelId === model.modelId;
    return isInDoubt && expectedMs < session.timeLeft().contactMs;
  }

  private async pollToEnd(tag: Conversation, redraw: Redraw): Promise<FailureCode | undefined> {
    const reply = await tag.send(REFRESH_ANSWER_AT_ONCE);
    redraw.answeredAt = Date.now();
    return outcomeOf(reply, await this.watch(tag, redraw));
  }

  private async holdToEnd(tag: Conversation, redraw: Redraw, model: DeviceModel): Promise<FailureCode | undefined> {
    const reply = await tag.send(REFRESH_ANSWER_AT_END, redraw.limitAt - redraw.sentAt);
    redraw.answeredAt = Date.now();
    if (redraw.answeredAt >= redraw.limitAt && isSilence(reply)) return 'unconfirmed';

    const ms = redraw.answeredAt - redraw.sentAt;
    const saysEnded = reply.status === 'ok' && reply.data.every((byte) => byte === 0);
    if (saysEnded && ms >= Math.max(this.expectedMs(model) * BELIEVABLE_SHARE, PATIENCE_MS)) {
      this.running = null;
      return undefined;
    }

    const verdict = await this.watch(tag, redraw);
    if (reply.status !== 'ok' || verdict.hasSeenBusy) return outcomeOf(reply, verdict);
    this.earlyAnswer = { model, ms };
    return verdict.failure === 'low-power' ? 'low-power' : 'unconfirmed';
  }

  private async watch(tag: Conversation, { answeredAt, limitAt }: Redraw, onBusy?: () => void): Promise<Verdict> {
    const watch = new RedrawWatch(answeredAt, limitAt);
    for (;;) {
      const reply = await tag.poll(ASK_BUSY);
      const verdict = watch.judge(reply, Date.now());
      if (verdict?.hasEnded) this.running = null;
      if (verdict) return verdict;
      if (panelActivity(reply) === 'busy') onBusy?.();
    }
  }
}
