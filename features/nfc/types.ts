import type { RedrawHistory } from '@/features/devices/settings';
import type { Device, DeviceModel, PanelReport } from '@/features/devices/types';
import type { Frame } from '@/features/imaging/types';
import type { Silence } from './protocol/replies';

export type NfcAvailability = 'ready' | 'off' | 'missing';

/** Adds a line to the cast's log, with the error that it is about. */
export type Note = (event: string, error?: unknown) => void;

/** A link is the radio of one platform. It knows nothing of the tags' commands. */
export interface RadioLink {
  /** It is true where the link is the stand-in, so that it never poses as a real case. */
  isDemo: boolean;
  /** One upload command and its reply take this long, as published for this platform. */
  commandMs: number;
  /** It says what to try when a fitted case has not been found. */
  searchHint?: string;
  /** The stand-in has its own, so that a demo neither uses nor changes a real device's. */
  redraws?: RedrawStore;
  availability(): Promise<NfcAvailability>;
  openSettings?(): Promise<void>;
  /** Starts one cast's use of the radio. It queues behind the close of the last, and `signal` drops all that is to come. */
  open(signal: AbortSignal, note: Note, prompt: string): RadioChannel;
  /** No cast will follow at once, so the reader can go off. */
  releaseRadio(): void;
}

export interface RadioChannel {
  /** Waits until a tag may be answering. Call it again if that tag stays silent. */
  find(): Promise<void>;
  /** `heldMs` is how long the tag may take to answer a held refresh. */
  exchange(command: Uint8Array, heldMs?: number): Promise<Uint8Array | Silence>;
  /**
   * Tries briefly to connect again after silence. On a `resumable` connection the cast starts over; a `probe` tells a
   * lost tag from a chunk that it will not take.
   */
  reconnect(): Promise<'resumable' | 'probe' | 'gone'>;
  systemSession?: SystemSession;
  /** Gives the radio back, and returns at once. A tag that keeps its power may go on drawing until `drawingUntil`. */
  close(ending: Ending, drawingUntil: number): void;
}

/** iOS has one: it limits a session, and covers the app with its own sheet. */
export interface SystemSession {
  limits: TimeLimits;
  timeLeft(): TimeLimits;
  /** Ends the session; the next `find` opens a new one. */
  renew(): void;
  show(text: string): void;
}

export interface TimeLimits {
  sessionMs: number;
  /** This limits contact with a tag. A held refresh outlasts it. */
  contactMs: number;
}

export interface Ending {
  succeeded: boolean;
  /** The system's sheet shows this. */
  text: string;
}

/** Keeps what each unit's redraws have shown, from one cast and one launch to the next. */
export interface RedrawStore {
  read(device: Device): RedrawHistory;
  write(device: Device, history: RedrawHistory): void;
}

export interface Progress {
  phase: 'transferring' | 'refreshing';
  /** It counts the frame's bytes, whether or not the commands are compressed. */
  bytesSent: number;
  /** These are the times expected until this frame's redraw starts, and then for that redraw. */
  untilRedrawMs: number;
  redrawMs: number;
  /** It is true until this phone's own speed has been measured. */
  isRough: boolean;
}

/** Returns the model of the tag that has answered, or none if it is unlisted. It may throw to turn the tag away. */
export type Recognise = (report: PanelReport, unitId: string) => DeviceModel | undefined;

/** A session sees the tags only through this. */
export interface CastDriver {
  /** Does ahead of the touch whatever sending this frame will need. */
  prepare(frame: Frame): void;
  /** Abort `signal` and then close the transport, however the cast ends. */
  open(prompt: string, signal: AbortSignal): CastTransport;
  releaseRadio(): void;
}

/** A transport carries out one cast. `detect` and `draw` may throw `StartOver`. */
export interface CastTransport {
  detect(timeoutMs: number, recognise: Recognise): Promise<Device>;
  /** Returns false if the tag has lost its place, and needs the upload from its first chunk. */
  sendChunk(bytes: Uint8Array): Promise<boolean>;
  /** Resolves only once the tag has confirmed its redraw. */
  draw(frame: Frame, onProgress: (progress: Progress) => void): Promise<void>;
  /** Returns whether a refresh was sent and not refused. */
  hasStartedRedraw(): boolean;
  /** The owner has seen that an unconfirmed redraw was whole. */
  approveRedraw(): void;
  show(text: string): void;
  note: Note;
  /** Returns what has passed so far, with nothing of the picture or the tag's identity. */
  details(): string;
  close(ending: Ending): void;
}
