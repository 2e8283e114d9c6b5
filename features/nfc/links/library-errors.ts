import { TimeoutError } from '@/utils/timing';
import { NfcError } from 'react-native-nfc-manager';

/** Returns whether the phone's radio refused a call or never answered it, as against a fault in our own code. */
export function isRadioError(error: unknown): boolean {
  return error instanceof NfcError.NfcErrorBase || error instanceof TimeoutError;
}

/** The library's own errors have no name, and those that it maps to a class have no message either. */
export function nameOf(error: unknown): string {
  if (!(error instanceof NfcError.NfcErrorBase)) return String(error);
  return error.message || String(Object.entries(NfcError).find(([, kind]) => error.constructor === kind)?.[0]);
}
