import { AbortedError, DeadlineError, waitUpTo, within } from '@/utils/timing';
import NfcManager, { NfcError, NfcTech } from 'react-native-nfc-manager';
import { CancelledByOwner, CastFailure } from '../failure';
import type { Ending } from '../types';

const SESSION_MS = 60_000;
/** iOS cuts contact with a tag after about 20 s. */
const CONTACT_CUT_MS = { from: 18_000, to: 23_000 };
export const CALL_LIMIT_MS = 5000;
/** How long a command's error waits for the event that may carry its true reason. */
const REASON_WAIT_MS = { lostTag: 150, lostSession: 3500 };

/** One showing of the system's NFC sheet. */
export class IosSession {
  private readonly startedAt = Date.now();
  private contact: { first: number; last: number } | null = null;
  private end: { reason: unknown; at: number } | null = null;
  private announceEnd = () => {};
  private readonly ended = new Promise<void>((resolve) => (this.announceEnd = resolve));

  constructor(private readonly signal: AbortSignal) {}

  timeLeftMs(): number {
    return this.startedAt + SESSION_MS - Date.now();
  }

  /** Rejects with the library's own error if the system will not start the session. */
  async begin(prompt: string): Promise<void> {
    // `Ndef` matches any tag, which would otherwise be ignored in silence.
    const request = NfcManager.requestTechnology([NfcTech.IsoDep, NfcTech.Ndef], { alertMessage: prompt });
    this.noteContact(await within(SESSION_MS, request, this.signal));
  }

  /** False if no tag comes in time. */
  async pollAgain(limitMs: number): Promise<boolean> {
    this.assertOpen();
    try {
      this.noteContact(await within(limitMs, NfcManager.restartTechnologyRequestIOS(), this.signal));
      return true;
    } catch (error) {
      if (error instanceof DeadlineError) return false;
      throw await this.explain(error);
    }
  }

  async exchange(command: Uint8Array, expectedMs = 0): Promise<Uint8Array> {
    this.assertOpen();
    try {
      const reply = NfcManager.isoDepHandler.transceive(Array.from(command));
      return Uint8Array.from(await within(expectedMs + CALL_LIMIT_MS, reply, this.signal));
    } catch (error) {
      throw await this.explain(error);
    }
  }

  get isOver(): boolean {
    return this.end !== null;
  }

  /** The last session's event can come after this one has begun, so the native side is asked whose it is. */
  async onClosedEvent(reason: unknown): Promise<void> {
    const at = Date.now();
    if (!this.contact || (await within(CALL_LIMIT_MS, NfcManager.isTagSessionAvailableIOS()).catch(() => true))) return;
    this.end = { reason: reason ?? new NfcError.UserCancel(), at };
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
    if (this.end) throw this.classify(this.end.reason, this.end.at);
  }

  private noteContact(technology: NfcTech | null): void {
    if (technology !== NfcTech.IsoDep) throw new CastFailure('unsupported');
    this.contact = { first: this.contact?.first ?? Date.now(), last: Date.now() };
  }

  private async explain(error: unknown): Promise<unknown> {
    if (error instanceof AbortedError || error instanceof CastFailure) return error;
    const at = Date.now();
    const lostTag = [NfcError.TagConnectionLost, NfcError.RetryExceeded, NfcError.TagResponseError, DeadlineError].some(
      (kind) => error instanceof kind,
    );
    await waitUpTo(lostTag ? REASON_WAIT_MS.lostTag : REASON_WAIT_MS.lostSession, this.ended, this.signal);
    return this.classify(this.end?.reason ?? error, at);
  }

  private classify(reason: unknown, at: number): Error {
    if (reason instanceof NfcError.UserCancel) return new CancelledByOwner();
    const { first, last } = this.contact ?? { first: at, last: at };
    const isNearCut = at - first >= CONTACT_CUT_MS.from && at - last <= CONTACT_CUT_MS.to;
    if (reason instanceof NfcError.Timeout || isNearCut) return new CastFailure('time-limit');
    const lostSession = this.end !== null && !(reason instanceof NfcError.TagConnectionLost);
    return new CastFailure(lostSession ? 'interrupted' : 'moved-away');
  }
}
