import type { DeviceModel } from '@/features/devices/types';
import type { Frame } from '@/features/imaging/types';
import type { FailureCode } from '@/features/nfc/failure';

export type CastState = 'waiting' | 'connected' | 'transferring' | 'refreshing' | 'done' | 'failed';

export interface CastSession {
  state: CastState;
  /** Epoch milliseconds. */
  startedAt: number;
  /** When the present state is expected to end. */
  deadlineAt: number;
  /** The countdown to `deadlineAt`. */
  secondsLeft: number;
  /** Frame bytes, whether or not the commands are compressed. */
  bytesTotal: number;
  bytesSent: number;
  deviceModelId: string | null;
  /** The new frame, when the device is not the model that was previewed. */
  adjusted: Frame | null;
  failure: { code: FailureCode; panelCode?: string } | null;
}

/** What to cast. It is kept for Retry and "Cast again". */
export interface CastJob {
  /** The model on show, read when each session starts. */
  previewedModel(): DeviceModel;
  frameFor(model: DeviceModel): Promise<Frame>;
  onIdentified(model: DeviceModel): void;
  /** Called once for each cast that the tag confirms. */
  onDone?(frame: Frame): void;
}
