import { CastFailure, StartOver } from '../failure';
import type { TimeLimits, SystemSession } from '../types';

const RENEWALS = 2;
/** A new session spends this on finding and identifying a tag that is in place. */
const HANDSHAKE_MS = 500;
const CONTACT_MARGIN_MS = 500;
const SESSION_MARGIN_MS = 3000;

export interface TimeNeeded {
  uploadMs: number;
  redrawMs: number;
  /** Polls end with the contact, which only a held refresh outlasts. */
  isPolled?: boolean;
}

/** Keeps a cast inside a system's limits, since a redraw that the system cuts off stays half drawn. */
export class TimeBudget {
  private renewals = 0;

  constructor(private readonly session: SystemSession) {}

  /**
   * Finds time for the first of `choices` that can have it, by starting over in a new session if need be. The last
   * choice is the least that the cast could take, so that one slow cast cannot bar a picture for good.
   */
  findTimeFor(choices: TimeNeeded[], isUploaded: boolean): TimeNeeded {
    for (const work of choices) {
      if (fits(isUploaded ? { ...work, uploadMs: 0 } : work, this.session.timeLeft())) return work;
      if (!this.fitsNewSession(work) || this.renewals++ >= RENEWALS) continue;
      this.session.renew();
      throw new StartOver();
    }
    throw new CastFailure(choices.some((work) => this.fitsNewSession(work)) ? 'time-limit' : 'too-long');
  }

  fitsNewSession(work: TimeNeeded): boolean {
    const { sessionMs, contactMs } = this.session.limits;
    return fits(work, { sessionMs: sessionMs - HANDSHAKE_MS, contactMs: contactMs - HANDSHAKE_MS });
  }
}

function fits({ uploadMs, redrawMs, isPolled }: TimeNeeded, { sessionMs, contactMs }: TimeLimits): boolean {
  const inContactMs = uploadMs + (isPolled ? redrawMs : 0);
  const fitsContact = inContactMs === 0 || inContactMs + CONTACT_MARGIN_MS < contactMs;
  return fitsContact && uploadMs + redrawMs + SESSION_MARGIN_MS <= sessionMs;
}
