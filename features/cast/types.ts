import type { Device, DeviceModel } from '@/features/devices/types';
import type { Frame } from '@/features/imaging/types';
import type { FailureCode, RefusedTag } from '@/features/nfc/failure';
import type { Recognise } from '@/features/nfc/types';

export type CastState = 'waiting' | 'connected' | 'transferring' | 'refreshing' | 'done' | 'failed';

export interface CastSession {
  state: CastState;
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
  /** Whether the device that answered is a case, which the sheet then calls it. */
  isCase: boolean;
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
  tag?: RefusedTag;
  /** The cast's log, for "Copy details". */
  details: string;
}

/** What to cast. It is kept for Retry and "Cast again". */
export interface CastJob {
  recognise: Recognise;
  /** The model on show, read when each session starts. */
  previewedModel(): DeviceModel;
  /** `signal` aborts as the session ends. */
  frameFor(model: DeviceModel, signal: AbortSignal): Promise<Frame>;
  onIdentified(device: Device): void;
  /** Called once for each cast that the tag confirms, or that its owner says looks right. */
  onDone?(cast: { frame: Frame; device: Device; isApproved: boolean }): void;
}
