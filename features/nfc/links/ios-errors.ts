import { TimeoutError } from '@/utils/timing';
import { NfcError } from 'react-native-nfc-manager';
import { CastFailure } from '../failure';
import { isRadioError, nameOf } from './library-errors';

const LOST_TAG = [NfcError.TagConnectionLost, NfcError.RetryExceeded, NfcError.TagResponseError, TimeoutError];
const LOST_SESSION = [
  NfcError.SessionInvalidated,
  NfcError.TagNotConnected,
  NfcError.UserCancel,
  NfcError.Timeout,
  NfcError.Unexpected,
  NfcError.SystemBusy,
];
/** The library uses these words for a session or a connection that has gone. */
const GONE = ['Not even registered', 'No active registration', 'Not connected'];

/** Returns null for an error that no tag or session explains. */
export function whatWasLost(error: unknown): 'tag' | 'session' | null {
  if (LOST_TAG.some((kind) => error instanceof kind)) return 'tag';
  return LOST_SESSION.some((kind) => error instanceof kind) || GONE.includes(nameOf(error)) ? 'session' : null;
}

export function isLastStillOpen(error: unknown): boolean {
  return nameOf(error) === 'Duplicated registration';
}

/** Returns what to throw for an error that ends a session, or keeps one from starting. */
export function failureOf(error: unknown): unknown {
  if (error instanceof NfcError.UserCancel) return new CastFailure('cancelled');
  if (error instanceof NfcError.Timeout) return new CastFailure('time-limit');
  if (error instanceof NfcError.RadioDisabled) return new CastFailure('nfc-off');
  if (error instanceof NfcError.SecurityViolation) return new CastFailure('nfc-forbidden');
  if (error instanceof NfcError.SystemBusy) return new CastFailure('nfc-busy');
  if (isLastStillOpen(error)) return new CastFailure('nfc-stuck');
  if (whatWasLost(error)) return new CastFailure('interrupted');
  return isRadioError(error) ? new Error(nameOf(error)) : error;
}
