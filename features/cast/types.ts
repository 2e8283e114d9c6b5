import type { Device, DeviceModel } from '@/features/devices/types';
import type { Frame } from '@/features/imaging/types';
import type { FailureCode, RefusedPanel } from '@/features/nfc/failure';
import type { Doubts, Search } from '@/features/nfc/types';

export type CastState = 'waiting' | 'connected' | 'transferring' | 'refreshing' | 'done' | 'failed';

export interface CastSession {
  state: CastState;
  /** Connected, and waiting for an earlier cast's redraw to end. */
  isOutwaiting: boolean;
  /** By `performance.now()`, like the deadline. */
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
  /** Null unless a refresh was sent and not refused. Then only the owner can tell how it ended. */
  doubts: Doubts | null;
  /** It came during a redraw, this cast's or an earlier one's. */
  mayBeHalfDrawn: boolean;
  /** The cast's log, for "Copy details". */
  details: string;
}

/** What to cast. It is kept for Retry and "Cast again". */
export interface CastJob extends Search {
  /** The model on show, read when each session starts. */
  previewedModel(): DeviceModel;
  /** `signal` aborts as the session ends. */
  frameFor(model: DeviceModel, signal: AbortSignal): Promise<Frame>;
  onIdentified(device: Device): void;
  /** Called once for each cast that the tag confirms, or that its owner says looks right. */
  onDone?(cast: { frame: Frame; device: Device; isVouched: boolean }): void;
}
