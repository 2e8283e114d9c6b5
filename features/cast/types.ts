import type { Device, DeviceModel } from '@/features/devices/types';
import type { Frame } from '@/features/imaging/types';
import type { FailureCode, RefusedTag } from '@/features/nfc/failure';
import type { Recognise } from '@/features/nfc/types';

export type CastState = 'waiting' | 'connected' | 'transferring' | 'refreshing' | 'done' | 'failed';

export interface CastSession {
  state: CastState;
  /** This and the deadline are on the clock of `performance.now()`. */
  startedAt: number;
  /** The present state is expected to end then. */
  deadlineAt: number;
  secondsLeft: number;
  /** It is null until the time can be estimated. */
  hold: Hold | null;
  /** These count the frame's bytes, whether or not the commands are compressed. */
  bytesTotal: number;
  bytesSent: number;
  deviceModelId: string | null;
  /** The sheet then calls the device a case. */
  isCase: boolean;
  /** The frame is made again if the device is not the model that was previewed. */
  adjusted: Frame | null;
  failure: Failure | null;
}

/** This is the whole time until the phone may be lifted. */
export interface Hold {
  secondsLeft: number;
  totalSeconds: number;
  redrawSeconds: number;
  /** The redraw should have ended by now. */
  isOverdue: boolean;
}

export interface Failure {
  code: FailureCode;
  tag?: RefusedTag;
  /** "Copy details" copies this log of the cast. */
  details: string;
}

/** A job says what to cast. It is kept for Retry and "Cast again". */
export interface CastJob {
  recognise: Recognise;
  /** It gives the model on show, and is read when each session starts. */
  previewedModel(): DeviceModel;
  /** `signal` aborts as the session ends. */
  frameFor(model: DeviceModel, signal: AbortSignal): Promise<Frame>;
  onIdentified(device: Device): void;
  /** It is called once for each cast that the tag confirms, or that its owner says looks right. */
  onDone?(cast: { frame: Frame; device: Device; isApproved: boolean }): void;
}
