import type { DeviceModel } from '@/features/devices/types';
import type { Frame } from '@/features/imaging/types';
import type { FailureCode, RefusedPanel } from '@/features/nfc/failure';

export type CastState = 'waiting' | 'connected' | 'transferring' | 'refreshing' | 'done' | 'failed';

export interface CastSession {
  state: CastState;
  /** Connected, and waiting for an earlier cast's redraw to end. */
  isOutwaiting: boolean;
  /** Epoch milliseconds. */
  startedAt: number;
  /** When the present state is expected to end. */
  deadlineAt: number;
  /** The countdown to `deadlineAt`. */
  secondsLeft: number;
  /** Null until it can be told. */
  hold: Hold | null;
  /** Frame bytes, whether or not the commands are compressed. */
  bytesTotal: number;
  bytesSent: number;
  deviceModelId: string | null;
  /** The new frame, when the device is not the model that was previewed. */
  adjusted: Frame | null;
  failure: Failure | null;
}

/** The whole time until the phone may be lifted. */
export interface Hold {
  secondsLeft: number;
  totalSeconds: number;
  /** The part of it that is the redraw. */
  redrawSeconds: number;
  /** The redraw should have ended by now. */
  isOverdue: boolean;
}

export interface Failure {
  code: FailureCode;
  refused?: RefusedPanel;
  /** It came during a redraw. */
  mayBeHalfDrawn: boolean;
  /** The cast's log, for "Copy details". */
  details: string;
}

/** What to cast. It is kept for Retry and "Cast again". */
export interface CastJob {
  /** The model on show, read when each session starts. */
  previewedModel(): DeviceModel;
  /** Those that a tag may be taken for, read when each session starts. The first that suits it wins. */
  models(): readonly DeviceModel[];
  frameFor(model: DeviceModel): Promise<Frame>;
  onIdentified(model: DeviceModel): void;
  /** Called once for each cast that the tag confirms, or that its owner says looks right. */
  onDone?(frame: Frame, isVouched: boolean): void;
}
