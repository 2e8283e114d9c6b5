import { AbortedError, TimeoutError, waitUpTo, withTimeout } from '@/utils/timing';
import NfcManager, { NfcError, NfcTech } from 'react-native-nfc-manager';
import { CastFailure, isFailure } from '../failure';
import type { Silence } from '../protocol/replies';
import type { TimeLimits, Ending, Note } from '../types';
import { failureOf, whatWasLost } from './ios-errors';
import { nameOf } from './library-errors';

export const LIMITS: TimeLimits = { sessionMs: 60_000, contactMs: 20_000 };
/** The limit on contact is only roughly known. */
const CONTACT_CUT_MS = { from: 18_000, to: 23_000 };
export const CALL_LIMIT_MS = 5000;
/** A command's error waits this long for the event that may carry its true reason. */
const REASON_WAIT_MS = { tag: 150, session: 3500 };

/** A session is one showing of the system's NFC sheet. */
export class IosSession {
  private readonly startedAt = performance.now();
  private contact: { first: number; last: number } | null = null;
  private end: { reason: unknown; at: number } | null = null;
  /** It says why the tag has not answered, ever since it last did. */
  private silence: Silence | null = null;
  private announceEnd = () => {};
  private readonly ended = new Promise<void>((resolve) => (this.announceEnd = resolve));

  constructor(
    private readonly signal: AbortSignal,
    private readonly note: Note,
  ) {}

  /** No time is left once a limit has ended the session. It throws if anything else has. */
  timeLeft(): TimeLimits {
    const now = performance.now();
    const failure = this.end && this.failureAt(this.end.at);
    if (failure && !isFailure(failure, 'time-limit')) throw failure;
    if (failure) return { sessionMs: 0, contactMs: 0 };
    // Polling again does not reliably restart the contact's clock.
    const contactMs = (this.contact?.first ?? now) + LIMITS.contactMs - now;
    return { sessionMs: this.startedAt + LIMITS.sessionMs - now, contactMs };
  }

  /** Rejects with the library's own error if the system will not start the session. */
  async begin(prompt: string): Promise<void> {
    // `Ndef` matches any tag, which would otherwise be ignored in silence.
    const request = NfcManager.requestTechnology([NfcTech.IsoDep, NfcTech.Ndef], { alertMessage: prompt });
    this.noteContact(await withTimeout(LIMITS.sessionMs, request, this.signal));
  }

  /** Returns false if no tag comes in time. */
  async pollAgain(limitMs: number): Promise<boolean> {
    this.assertOpen();
    this.note('polling again');
    let technology: NfcTech | null;
    try {
      technology = await withTimeout(limitMs, NfcManager.restartTechnologyRequestIOS(), this.signal);
    } catch (error) {
      if (error instanceof TimeoutError) return false;
      await this.explain(error);
      throw failureOf(error);
    }
    this.noteContact(technology);
    return true;
  }

  /** The system fails a command that goes unanswered, and ends any other with the session. */
  async exchange(command: Uint8Array): Promise<Uint8Array | Silence> {
    this.assertOpen();
    try {
      const reply = NfcManager.isoDepHandler.transceive(Array.from(command));
      const bytes = Uint8Array.from(await withTimeout(LIMITS.sessionMs, reply, this.signal));
      this.silence = null;
      return bytes;
    } catch (error) {
      return this.explain(error);
    }
  }

  /** The last session's event can come after this one has begun, so the native side is asked whose it is. */
  async onClosedEvent(reason: unknown): Promise<void> {
    const at = performance.now();
    if (!this.contact || (await withTimeout(CALL_LIMIT_MS, NfcManager.isTagSessionAvailableIOS()).catch(() => true)))
      return;
    this.end = { reason: reason ?? new NfcError.UserCancel(), at };
    this.note('session ended', nameOf(this.end.reason));
    this.announceEnd();
  }

  show(text: string): void {
    // It is refused only when the session has gone, which the next command reports.
    NfcManager.setAlertMessageIOS(text).catch(() => {});
  }

  /** Resolves when the system has let go, or has been given long enough. */
  async close({ succeeded, text }: Ending): Promise<void> {
    if (succeeded) this.show(text);
    // A plain close shows a tick, even after a failure.
    const closed = succeeded ? NfcManager.cancelTechnologyRequest() : NfcManager.invalidateSessionWithErrorIOS(text);
    // It is refused only when there is nothing left to close.
    await waitUpTo(
      CALL_LIMIT_MS,
      closed.catch(() => {}),
    );
  }

  private assertOpen(): void {
    if (this.signal.aborted) throw new AbortedError();
    if (this.end) throw this.failureAt(this.end.at);
  }

  private noteContact(technology: NfcTech | null): void {
    this.note(technology === NfcTech.IsoDep ? 'tag found' : 'tag found, without ISO-DEP');
    if (technology !== NfcTech.IsoDep) throw new CastFailure('unsupported');
    this.contact = { first: this.contact?.first ?? performance.now(), last: performance.now() };
    this.silence = null;
  }

  /** A call's error is silence from the tag, unless the session turns out to have ended. */
  private async explain(error: unknown): Promise<Silence> {
    const lost = whatWasLost(error);
    if (!lost) throw failureOf(error);
    const at = performance.now();
    if (!this.silence) this.note('call failed', nameOf(error));
    if (error instanceof NfcError.UserCancel) throw failureOf(error);
    await waitUpTo(REASON_WAIT_MS[lost], this.ended, this.signal);
    if (this.end) throw this.failureAt(at);
    const isNearCut = this.isPastContact(at) && at - this.contact!.last <= CONTACT_CUT_MS.to;
    return (this.silence ??= isNearCut ? 'maybe-cut' : 'silent');
  }

  private failureAt(at: number): unknown {
    const { reason } = this.end!;
    if (reason instanceof NfcError.UserCancel) return failureOf(reason);
    // The tag had gone well before the session did.
    if (this.silence === 'silent') return new CastFailure('moved-away');
    if (this.isPastContact(at)) return new CastFailure('time-limit');
    return whatWasLost(reason) === 'tag' ? new CastFailure('moved-away') : failureOf(reason);
  }

  private isPastContact(at: number): boolean {
    return this.contact !== null && at - this.contact.first >= CONTACT_CUT_MS.from;
  }
}
