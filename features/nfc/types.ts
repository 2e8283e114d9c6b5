import type { DeviceModel } from '@/features/devices/types';
import type { Frame } from '@/features/imaging/types';
import type { Silence } from './protocol/replies';

export type NfcAvailability = 'ready' | 'off' | 'missing';

/** Adds a line to the cast's log, with the error that it is about. */
export type Note = (event: string, error?: unknown) => void;

/** The radio of one platform. It knows nothing of the tags' commands. */
export interface RadioLink {
  /** True where the link is the stand-in, so that it never poses as a real case. */
  isDemo: boolean;
  /** One upload command and its reply, as published for this platform. */
  commandMs: number;
  /** What to try when a fitted case has not been found. */
  searchHint?: string;
  /** The stand-in's own, so that a demo neither uses nor changes a real device's. */
  redrawTimes?: RedrawTimes;
  availability(): Promise<NfcAvailability>;
  openSettings?(): Promise<void>;
  /** Starts one cast's use of the radio. It queues behind the close of the last. */
  open(prompt: string, note: Note): RadioChannel;
  /** No cast will follow at once, so the reader can go off. */
  rest(): void;
}

export interface RadioChannel {
  /** Waits until a tag may be answering. Call it again if that tag stays silent. */
  find(): Promise<void>;
  exchange(command: Uint8Array, expectedMs?: number): Promise<Uint8Array | Silence>;
  /**
   * Tries briefly to connect again after silence. A `resumable` connection takes a new upload; a `probe` serves only
   * to tell a lost tag from a failed chunk.
   */
  reconnect(): Promise<'resumable' | 'probe' | 'gone'>;
  systemSession?: SystemSession;
  /** Returns at once, and drops whatever is still to come. */
  close(ending: Ending): void;
}

/** For a system that limits a session and covers the app with its own sheet. */
export interface SystemSession {
  limits: Allowance;
  timeLeft(): Allowance;
  /** Ends the session; the next `find` opens a new one. */
  renew(): void;
  show(text: string): void;
}

export interface Allowance {
  sessionMs: number;
  /** Of contact with a tag. A command that is still pending then is said to outlast it. */
  contactMs: number;
}

export interface Ending {
  succeeded: boolean;
  /** For a system sheet. */
  text: string;
}

/** How long each model last took, from the refresh command to its end. */
export interface RedrawTimes {
  measuredMs(model: DeviceModel): number | undefined;
  learn(model: DeviceModel, ms: number): void;
}

export interface Progress {
  /** `outwaiting` is the wait for an earlier cast's redraw to end. */
  phase: 'outwaiting' | 'transferring' | 'refreshing';
  /** Of the frame's bytes, whether or not the commands are compressed. */
  bytesSent: number;
  /** The time expected until this frame's redraw starts, and then for that redraw. */
  untilRedrawMs: number;
  redrawMs: number;
  /** True until this phone's own pace has been measured. */
  isRough: boolean;
}

/** All that a session sees of the tags. */
export interface CastDriver {
  /** Does ahead of the touch whatever sending this frame will need. */
  prepare(frame: Frame): void;
  open(prompt: string): CastTransport;
  rest(): void;
}

/** One cast's conversation with a tag. `detect` and `draw` may throw `StartOver`. */
export interface CastTransport {
  /** The first of `models` that the tag can be. */
  detect(timeoutMs: number, models: readonly DeviceModel[]): Promise<DeviceModel>;
  /** False if the tag has lost its place, and needs the upload from its first chunk. */
  sendChunk(bytes: Uint8Array): Promise<boolean>;
  /** Resolves only once the tag has confirmed its redraw. */
  draw(frame: Frame, onProgress: (progress: Progress) => void): Promise<void>;
  /** The owner has seen that an unconfirmed redraw was whole. */
  vouch(): void;
  show(text: string): void;
  note: Note;
  /** What has passed so far, with nothing of the picture or the tag's identity. */
  details(): string;
  close(ending: Ending): void;
}
