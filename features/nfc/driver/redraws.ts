import type { DeviceModel } from '@/features/devices/types';
import { CastFailure, isFailure } from '../failure';
import { ASK_BUSY, REFRESH_ANSWER_AT_END, REFRESH_ANSWER_AT_ONCE } from '../protocol/commands';
import { isSilence, panelActivity } from '../protocol/replies';
import type { RedrawTimes } from '../types';
import type { Conversation } from './conversation';
import { BELIEVABLE_SHARE, PATIENCE_MS, RedrawWatch, type RedrawTiming, type Verdict } from './redraw-watch';
import type { UnitHabits } from './unit-habits';

export interface Redraw {
  model: DeviceModel;
  habits: UnitHabits;
  /** Whether its refresh is the one that answers at the end. */
  isHeld: boolean;
  watch: RedrawWatch;
}

/**
 * Starts redraws and sees them through, and remembers one for the next cast. From an accepted refresh on, nothing is
 * repeated or reconnected.
 */
export class Redraws {
  /** The last redraw, until its end has been seen. */
  private running: RedrawTiming | null = null;

  constructor(private readonly times: RedrawTimes) {}

  expectedMs(model: DeviceModel): number {
    return this.times.measuredMs(model) ?? listedMs(model);
  }

  mayBeRunning(): boolean {
    return this.running !== null && performance.now() < this.running.sentAt + this.running.limitMs;
  }

  /** Returns once an earlier cast's redraw is over, or past its time. */
  async outwait(tag: Conversation, onWait: (msLeft: number) => void): Promise<void> {
    if (!this.running || !this.mayBeRunning()) return;
    const watch = new RedrawWatch(this.running);
    for (let verdict: Verdict | null = null; !verdict && !watch.isIdle;) {
      const reply = await tag.poll(ASK_BUSY);
      verdict = watch.judgePoll(reply);
      if (verdict === 'moved-away') throw new CastFailure(verdict);
      if (panelActivity(reply) !== 'idle') onWait(Math.max(0, watch.timing.expectedMs - watch.elapsedMs));
    }
    this.running = null;
  }

  /**
   * Where contact is limited, only a pending command may outlast it. Polls that fit serve better for a redraw so short
   * that a mere acceptance takes a believable share of it, and for a unit that does not answer at the end.
   */
  isBetterHeld(model: DeviceModel, habits: UnitHabits, contactLeftMs: number): boolean {
    const expectedMs = this.expectedMs(model);
    return expectedMs >= contactLeftMs || (habits.answersAtEnd && expectedMs * BELIEVABLE_SHARE >= PATIENCE_MS);
  }

  /** For a refresh that is sent this instant. */
  watchFor(model: DeviceModel): RedrawWatch {
    const expectedMs = this.expectedMs(model);
    const limitMs = 2 * Math.max(expectedMs, listedMs(model)) + 10_000;
    return new RedrawWatch({ sentAt: performance.now(), expectedMs, limitMs });
  }

  async run(tag: Conversation, redraw: Redraw): Promise<Verdict> {
    const { model, habits, isHeld, watch } = redraw;
    this.running = watch.timing;
    const verdict = await follow(tag, redraw).catch((error: unknown): Verdict => {
      if (isFailure(error, 'time-limit')) return 'time-limit';
      throw error;
    });
    if (verdict === 'done' || watch.isRefused || watch.isIdle) this.running = null;
    if (verdict === 'done') this.learnFrom(redraw);
    if (verdict !== 'time-limit' || watch.isRefused) return verdict;

    if (!isHeld) {
      // The polls did not fit after all, and the next redraw must not be polled into the cut as well.
      habits.answersAtEnd = true;
      if (watch.timing.expectedMs < listedMs(model)) this.times.learn(model, listedMs(model));
    }
    watch.doubts.wasCut = watch.cleanEndMs === null;
    return 'unconfirmed';
  }

  /** From a Done, or on the owner's word: a panel that is quicker than listed would otherwise never be confirmed. */
  learnFrom({ model, watch }: Redraw): void {
    if (watch.cleanEndMs !== null) this.times.learn(model, Math.ceil(watch.cleanEndMs));
  }
}

export function listedMs({ refreshSeconds }: DeviceModel): number {
  return refreshSeconds * 1000;
}

async function follow(tag: Conversation, { habits, isHeld, watch }: Redraw): Promise<Verdict> {
  const reply = await tag.send(isHeld ? REFRESH_ANSWER_AT_END : REFRESH_ANSWER_AT_ONCE, watch.timing.limitMs);
  let verdict = watch.judgeRefresh(reply, isHeld);
  if (isHeld && !isSilence(reply)) habits.answersAtEnd = verdict === 'done';
  while (!verdict) verdict = watch.judgePoll(await tag.poll(ASK_BUSY));
  return verdict;
}
