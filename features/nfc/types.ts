import type { Device, DeviceModel, WantedDevice } from '@/features/devices/types';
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
  /** Starts one cast's use of the radio. It queues behind the close of the last, and `signal` drops all that is to come. */
  open(signal: AbortSignal, note: Note, prompt: string): RadioChannel;
  /** No cast will follow at once, so the reader can go off. */
  rest(): void;
}

export interface RadioChannel {
  /** Waits until a tag may be answering. Call it again if that tag stays silent. */
  find(): Promise<void>;
  exchange(command: Uint8Array, expectedMs?: number): Promise<Uint8Array | Silence>;
  /**
   * Tries briefly to connect again after silence. On a `resumable` connection the cast starts over; a `probe` tells a
   * lost tag from a chunk that it will not take.
   */
  reconnect(): Promise<'resumable' | 'probe' | 'gone'>;
  systemSession?: SystemSession;
  /** Gives the radio back, and returns at once. */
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
  /** True until this phone's own speed has been measured. */
  isRough: boolean;
}

/** What speaks against a redraw that was not confirmed. */
export interface Doubts {
  lackedPower: boolean;
  /** By the system's time limit. */
  wasCut: boolean;
}

/** What a cast looks for. It is asked when a tag answers. */
export interface Search {
  /** The models that this unit may be taken for. The first that suits it wins. */
  models(unitId: string): readonly DeviceModel[];
  /** Any other device is sent nothing. */
  wanted?(): WantedDevice | undefined;
}

/** All that a session sees of the tags. */
export interface CastDriver {
  /** Does ahead of the touch whatever sending this frame will need. */
  prepare(frame: Frame): void;
  /** Abort `signal` and then close the transport, however the cast ends. */
  open(prompt: string, signal: AbortSignal): CastTransport;
  rest(): void;
}

/** One cast's conversation with a tag. `detect` and `draw` may throw `StartOver`. */
export interface CastTransport {
  detect(timeoutMs: number, search: Search): Promise<Device>;
  /** False if the tag has lost its place, and needs the upload from its first chunk. */
  sendChunk(bytes: Uint8Array): Promise<boolean>;
  /** Resolves only once the tag has confirmed its redraw. */
  draw(frame: Frame, onProgress: (progress: Progress) => void): Promise<void>;
  /** Null unless a refresh was sent and not refused. */
  doubts(): Doubts | null;
  /** The owner has seen that an unconfirmed redraw was whole. */
  vouch(): void;
  show(text: string): void;
  note: Note;
  /** What has passed so far, with nothing of the picture or the tag's identity. */
  details(): string;
  close(ending: Ending): void;
}
