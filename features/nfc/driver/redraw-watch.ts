import type { FailureCode } from '../failure';
import { isSilence, panelActivity, type Reply, type Status } from '../protocol/replies';

/** How long a panel may take to say busy, and how long it may give no usable answer. */
export const PATIENCE_MS = 3000;
const IDLES_IN_A_ROW = 3;

export interface Verdict {
  /** None if the polls confirm a whole redraw. */
  failure?: FailureCode;
  /** Whether the panel is known not to be drawing. */
  hasEnded: boolean;
  hasSeenBusy: boolean;
}

/** The failure that each reply stands for if nothing better follows it. The unlock is lost with the power. */
const TROUBLES: Partial<Record<Status, FailureCode>> = {
  silent: 'moved-away',
  locked: 'moved-away',
  'maybe-cut': 'cut-short',
  'low-power': 'low-power',
  'no-redraw': 'refresh-failed',
};

/** Judges a redraw from the replies to its polls. It does no I/O. */
export class RedrawWatch {
  private hasSeenBusy = false;
  private idles = 0;
  /** Since the last busy. A tag that lost power meanwhile answers idle over a half-drawn screen. */
  private hasMissedPoll = false;
  private trouble: { failure: FailureCode; since: number } | null = null;

  constructor(
    /** When the refresh command came back, and when to stop waiting for its redraw. */
    private readonly answeredAt: number,
    private readonly limitAt: number,
  ) {}

  /** Null means keep polling. */
  judge(reply: Reply, now: number): Verdict | null {
    const activity = panelActivity(reply);
    const troubleNow = TROUBLES[reply.status];
    this.idles = activity === 'idle' ? this.idles + 1 : 0;
    this.trouble = troubleNow ? (this.trouble ?? { failure: troubleNow, since: now }) : null;
    if (activity !== 'idle') this.hasMissedPoll = activity === 'unknown';
    this.hasSeenBusy ||= activity === 'busy';

    const { hasSeenBusy, trouble } = this;
    const hasEnded = this.idles >= IDLES_IN_A_ROW && (hasSeenBusy || now - this.answeredAt >= PATIENCE_MS);
    const verdict = (failure?: FailureCode): Verdict => ({ failure, hasEnded, hasSeenBusy });
    if (hasEnded && this.hasMissedPoll) return verdict('unconfirmed');
    if (hasEnded) return hasSeenBusy ? verdict() : verdict('refresh-failed');
    if (trouble && now - trouble.since >= PATIENCE_MS) return verdict(trouble.failure);
    if (now >= this.limitAt) return verdict(activity === 'busy' ? 'refresh-failed' : 'unconfirmed');
    return null;
  }
}

/** The polls' verdict, in the light of the reply to the refresh itself. */
export function outcomeOf(refresh: Reply, { failure, hasSeenBusy }: Verdict): FailureCode | undefined {
  if (refresh.status === 'ok') return failure;
  if (hasSeenBusy) {
    // After a refusal, the redraw that was seen may be of some other picture.
    return failure ?? (isSilence(refresh) || refresh.status === 'low-power' ? undefined : 'unconfirmed');
  }
  if (refresh.status === 'silent') return failure === 'refresh-failed' ? 'unconfirmed' : failure;
  return TROUBLES[refresh.status] ?? 'refresh-failed';
}
