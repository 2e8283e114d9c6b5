import type { Progress } from '@/features/nfc/types';
import type { CastSession } from './types';

const OVERDUE_MS = 1500;

export type Counts = Pick<CastSession, 'deadlineAt' | 'secondsLeft' | 'bytesSent' | 'hold'>;

const seconds = (ms: number, floor = 1): number => Math.max(floor, Math.ceil(ms / 1000));

/** Keeps the figures of one try at a cast, from its search for a tag to the end of its redraw. */
export class Countdown {
  private latest: { progress: Progress; at: number } | null = null;
  private holdStartedAt: number | null = null;

  constructor(private readonly searchEndsAt: number) {}

  get phase(): Progress['phase'] | undefined {
    return this.latest?.progress.phase;
  }

  update(progress: Progress): void {
    this.latest = { progress, at: performance.now() };
    // A figure that jumps up is worse than none for a moment.
    if (!progress.isRough) this.holdStartedAt ??= performance.now();
  }

  read(): Counts {
    const now = performance.now();
    if (!this.latest) {
      return {
        deadlineAt: this.searchEndsAt,
        secondsLeft: seconds(this.searchEndsAt - now, 0),
        bytesSent: 0,
        hold: null,
      };
    }
    const { phase, bytesSent, untilRedrawMs, redrawMs } = this.latest.progress;
    // Only a redraw goes on by itself: while an upload stalls, so does its count.
    const redrawLeftMs = phase === 'refreshing' ? this.latest.at + redrawMs - now : redrawMs;
    const phaseLeftMs = phase === 'refreshing' ? redrawLeftMs : untilRedrawMs;
    const holdMs = untilRedrawMs + redrawLeftMs;
    const hold =
      this.holdStartedAt === null
        ? null
        : {
            secondsLeft: seconds(holdMs),
            totalSeconds: seconds(now - this.holdStartedAt + holdMs),
            redrawSeconds: seconds(redrawMs),
            isOverdue: holdMs < -OVERDUE_MS,
          };
    return { deadlineAt: now + phaseLeftMs, secondsLeft: seconds(phaseLeftMs), bytesSent, hold };
  }
}
