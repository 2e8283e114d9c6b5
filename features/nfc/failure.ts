export type FailureCode =
  | 'no-device'
  | 'moved-away'
  | 'moved-during-refresh'
  | 'unsupported'
  | 'low-power'
  | 'chunk-refused'
  | 'refresh-failed'
  | 'nfc-off'
  | 'nfc-busy'
  /** iOS never released the last session, which no app can mend. */
  | 'nfc-stuck'
  /** iOS's time ran out before the redraw began. */
  | 'time-limit'
  /** iOS's time ran out during the redraw. */
  | 'unconfirmed'
  | 'interrupted'
  | 'picture-failed';

export class CastFailure extends Error {
  constructor(
    readonly code: FailureCode,
    /** What an unsupported device of the series said of its panel. */
    readonly panelCode?: string,
  ) {
    super(code);
  }
}

export function isFailure(error: unknown, code: FailureCode): boolean {
  return error instanceof CastFailure && error.code === code;
}

/** The owner cancelled on the system's own sheet. */
export class CancelledByOwner extends Error {}

/** The connection is new: the device must be identified and the whole frame uploaded again. */
export class StartOver extends Error {}
