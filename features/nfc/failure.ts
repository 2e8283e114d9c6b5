import type { WantedDevice } from '@/features/devices/types';

/** These come only after a refresh that was sent and not refused, so only the owner can tell what was drawn. */
const REDRAW_FAILURES = [
  'unconfirmed',
  /** The tag reported too little power, or went unanswered for a moment. */
  'redraw-weak-contact',
  'redraw-moved-away',
  'redraw-time-limit',
  'redraw-cancelled',
  'redraw-interrupted',
] as const;

/** This one value says how a cast failed. */
export type FailureCode =
  | (typeof REDRAW_FAILURES)[number]
  | 'no-device'
  | 'moved-away'
  /** The tag is not of the series. The next three are, but cannot be cast to. */
  | 'unsupported'
  | 'unlisted'
  | 'locked'
  | 'undrawable'
  /** It is not the device that a test card is for. */
  | 'wrong-device'
  | 'low-power'
  | 'chunk-refused'
  | 'refresh-refused'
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

export function isRedrawFailure(code: FailureCode | undefined): boolean {
  return REDRAW_FAILURES.some((each) => each === code);
}

/** Returns what a failure is called if it cuts a redraw short. */
export function asRedrawFailure(code: FailureCode): FailureCode {
  const own = REDRAW_FAILURES.find((each) => each === code || each === `redraw-${code}`);
  return own ?? 'redraw-interrupted';
}

/** This tag of the series answered, and was sent no picture. */
export interface RefusedTag {
  /** This is its signature in hex, which an owner can report. */
  panelCode?: string;
  /** It is given if its owner can set it up. */
  device?: WantedDevice;
}

export class CastFailure extends Error {
  constructor(
    readonly code: FailureCode,
    readonly tag?: RefusedTag,
  ) {
    super(code);
  }
}

export function isFailure(error: unknown, ...codes: FailureCode[]): boolean {
  return error instanceof CastFailure && codes.includes(error.code);
}

/** Returns whether a search for a tag should just go on. */
export function isLostContact(error: unknown): boolean {
  return isFailure(error, 'moved-away', 'time-limit');
}

/** The connection is new: the device must be identified and the whole frame uploaded again. */
export class StartOver extends Error {}
