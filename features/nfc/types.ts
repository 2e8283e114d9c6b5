import type { DeviceModel } from '@/features/devices/types';
import type { Packet } from './protocol/upload';

export type NfcAvailability = 'ready' | 'off' | 'missing';

/** The radio of one platform. It knows nothing of the tags' commands. */
export interface RadioLink {
  /** True where the link is the stand-in, so that it never poses as a real case. */
  isDemo: boolean;
  /** What to try when a fitted case has not been found. */
  searchHint?: string;
  availability(): Promise<NfcAvailability>;
  openSettings?(): Promise<void>;
  /** Starts one cast's use of the radio. It queues behind the close of the last. */
  open(prompt: string): RadioChannel;
  /** No cast will follow at once, so the reader can go off. */
  rest(): void;
}

export interface RadioChannel {
  /** Whether to refresh with the command that answers at the end, in place of polling. */
  holdsRefreshOpen: boolean;
  /** Waits until a tag may be answering. Call it again if that tag stays silent. */
  find(): Promise<void>;
  /** Rejects with the failure `moved-away` if no reply comes. */
  exchange(command: Uint8Array, expectedMs?: number): Promise<Uint8Array>;
  /**
   * Tries briefly to connect again after silence. A `resumable` connection takes a new upload; a `probe` serves only
   * to tell a lost tag from a failed chunk.
   */
  reconnect(): Promise<'resumable' | 'probe' | 'gone'>;
  /** For a system that limits a session and covers the app with its own sheet. */
  systemSession?: {
    timeLeftMs(): number;
    /** Ends the session; the next `find` opens a new one. */
    renew(): void;
    show(text: string): void;
  };
  /** Returns at once, and drops whatever is still to come. */
  close(ending: Ending): void;
}

export interface Ending {
  succeeded: boolean;
  /** One line, for a system sheet. */
  text: string;
}

export interface DetectedTag {
  model: DeviceModel;
  compression: boolean;
}

/** One cast's conversation with a tag. Any step after `detect` may throw `StartOver`. */
export interface CastTransport {
  detect(timeoutMs: number): Promise<DetectedTag>;
  /** False if the tag has lost its place, and needs the upload from its first chunk. */
  sendChunk(bytes: Uint8Array): Promise<boolean>;
  upload(tag: DetectedTag, packets: Packet[], onProgress: (frameBytesSent: number) => void): Promise<void>;
  /** Resolves only once the tag has confirmed its redraw. */
  refresh(tag: DetectedTag): Promise<void>;
  show(text: string): void;
  close(ending: Ending): void;
}
