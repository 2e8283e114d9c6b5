import { CastFailure, StartOver } from '../failure';
import type { Allowance, SystemSession } from '../types';

const RENEWALS = 2;
/** What a new session spends on finding and identifying a tag that is in place. */
const HANDSHAKE_MS = 500;
const CONTACT_MARGIN_MS = 500;
const SESSION_MARGIN_MS = 3000;

export interface Work {
  uploadMs: number;
  redrawMs: number;
}

/** Keeps a cast inside a system's limits, since a redraw that the system cuts off stays half drawn. */
export class TimeBudget {
  private renewals = 0;
  private readonly afresh: Allowance;

  constructor(private readonly session: SystemSession) {
    const { sessionMs, contactMs } = session.limits;
    this.afresh = { sessionMs: sessionMs - HANDSHAKE_MS, contactMs: contactMs - HANDSHAKE_MS };
  }

  /**
   * Starts over in a new session if that would give the cast a better chance. It refuses only by `least`, so that one
   * slow cast cannot bar a picture for good.
   */
  admit(expected: Work, least: Work, isUploaded: boolean): void {
    const afresh = chanceOf(expected, least, this.afresh);
    const rest = (work: Work): Work => (isUploaded ? { ...work, uploadMs: 0 } : work);
    const now = chanceOf(rest(expected), rest(least), this.session.timeLeft());
    if (afresh > now && this.renewals++ < RENEWALS) this.startOver();
    if (now === 0) throw new CastFailure(afresh === 0 ? 'too-long' : 'time-limit');
  }

  /** Polls end with the contact, so a redraw that may outlast what is left of it gets a whole one. */
  makeRoomToPoll(redrawMs: number): void {
    if (!fitsInContact({ uploadMs: 0, redrawMs }, this.session.timeLeft())) this.startOver();
  }

  /** Whether a fresh session would cut this upload off as well. */
  isTooLong(uploadMs: number): boolean {
    return !fits({ uploadMs, redrawMs: 0 }, this.afresh);
  }

  private startOver(): never {
    this.session.renew();
    throw new StartOver();
  }
}

/** From 0, for none, to 3. */
function chanceOf(expected: Work, least: Work, time: Allowance): number {
  return [fits(least, time), fits(expected, time), fitsInContact(expected, time)].filter(Boolean).length;
}

function fits({ uploadMs, redrawMs }: Work, { sessionMs, contactMs }: Allowance): boolean {
  const contactNeededMs = uploadMs && uploadMs + CONTACT_MARGIN_MS;
  return contactNeededMs < contactMs && uploadMs + redrawMs + SESSION_MARGIN_MS <= sessionMs;
}

/** Then it does not matter whether a pending refresh outlasts the limit on contact. */
function fitsInContact(work: Work, time: Allowance): boolean {
  return fits(work, time) && work.uploadMs + work.redrawMs + CONTACT_MARGIN_MS <= time.contactMs;
}
