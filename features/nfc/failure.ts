import type { WantedDevice } from '@/features/devices/types';

export type FailureCode =
  | 'no-device'
  | 'moved-away'
  | 'unsupported'
  /** Not the one that a test card is for. */
  | 'wrong-device'
  | 'low-power'
  | 'chunk-refused'
  /** It was refused, so nothing was drawn. */
  | 'refresh-failed'
  /** The tag's answers show neither that it drew the picture nor that it did not. */
  | 'unconfirmed'
  /** On our sheet or the system's. */
  | 'cancelled'
  | 'nfc-off'
  | 'nfc-busy'
  /** iOS never released the last session, which no app can mend. */
  | 'nfc-stuck'
  /** The build lacks iOS's entitlement. */
  | 'nfc-forbidden'
  /** iOS's time ran out before the redraw began. */
  | 'time-limit'
  /** Even a fresh iOS session cannot hold this cast. */
  | 'too-long'
  | 'interrupted'
  | 'picture-failed'
  | 'unexpected';

/** A tag of the series that is unsupported all the same. */
export interface RefusedPanel {
  panelCode: string;
  reason: 'unlisted' | 'locked' | 'undrawable';
  /** Of an unlisted one, which its owner can set up. */
  device?: WantedDevice;
}

export class CastFailure extends Error {
  constructor(
    readonly code: FailureCode,
    readonly refused?: RefusedPanel,
  ) {
    super(code);
  }
}

export function isFailure(error: unknown, code: FailureCode): boolean {
  return error instanceof CastFailure && error.code === code;
}

/** Whether a search for a tag should just go on. */
export function isLostContact(error: unknown): boolean {
  return isFailure(error, 'moved-away') || isFailure(error, 'time-limit');
}

/** The connection is new: the device must be identified and the whole frame uploaded again. */
export class StartOver extends Error {}
