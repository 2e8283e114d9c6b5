import { createQueue } from '@/utils/queue';
import { AbortedError, withTimeout } from '@/utils/timing';
import NfcManager, { NfcAdapter, NfcEvents, NfcTech, type TagEvent } from 'react-native-nfc-manager';
import { CastFailure } from '../failure';
import type { NfcAvailability, Note } from '../types';
import { isRadioError, nameOf } from './library-errors';

const COMMAND_TIMEOUT_MS = 5000;
/** Any native call may have to wait for a command that is timing out. */
const CALL_LIMIT_MS = COMMAND_TIMEOUT_MS + 2000;

const READER_MODE = {
  isReaderModeEnabled: true,
  readerModeFlags:
    NfcAdapter.FLAG_READER_NFC_A | NfcAdapter.FLAG_READER_SKIP_NDEF_CHECK | NfcAdapter.FLAG_READER_NO_PLATFORM_SOUNDS,
  // A presence check that a busy tag misses drops the field that powers its panel.
  readerModeDelay: 5000,
};

/**
 * Android has one reader. We register it ourselves and never call `requestTechnology`: its cancel sleeps for a second
 * and then unregisters whichever session has come next.
 */
export class AndroidReader {
  onTag: ((isIsoDep: boolean) => void) | null = null;
  note: Note | null = null;
  /** Until then, the last tag seen may still be drawing an earlier cast. One that is announced anew has lost its power. */
  drawingUntil = 0;
  private readonly queue = createQueue();
  private isRegistered = false;
  /** Switching NFC off and on disarms a registered reader. */
  private isArmed = false;

  constructor() {
    NfcManager.setEventListener(NfcEvents.DiscoverTag, (tag: TagEvent) => {
      this.drawingUntil = 0;
      this.onTag?.(tag.techTypes?.includes('android.nfc.tech.IsoDep') ?? false);
    });
    NfcManager.setEventListener(NfcEvents.StateChanged, () => (this.isArmed = false));
  }

  async availability(): Promise<NfcAvailability> {
    if (await withTimeout(CALL_LIMIT_MS, NfcManager.isEnabled())) return 'ready';
    return (await withTimeout(CALL_LIMIT_MS, NfcManager.isSupported())) ? 'off' : 'missing';
  }

  async openSettings(): Promise<void> {
    await withTimeout(CALL_LIMIT_MS, NfcManager.goToNfcSetting());
  }

  /** Returns false if it was on already. */
  async turnOn(signal: AbortSignal): Promise<boolean> {
    if (!(await this.call(() => NfcManager.isEnabled(), signal))) {
      this.isArmed = false;
      throw new CastFailure('nfc-off');
    }
    if (this.isArmed) return false;
    await this.call(() => NfcManager.start(), signal);
    await this.call(() => {
      this.isRegistered = true;
      return NfcManager.registerTagEvent(READER_MODE);
    }, signal);
    this.isArmed = !signal.aborted;
    this.note?.('reader on');
    return true;
  }

  /** Both calls go in one turn: if JavaScript were busy in between, the system would find the tag first. */
  async cycle(signal: AbortSignal): Promise<void> {
    await this.call(
      () => Promise.all([NfcManager.unregisterTagEvent(), NfcManager.registerTagEvent(READER_MODE)]),
      signal,
    );
    this.note?.('reader cycled');
  }

  turnOff(): void {
    this.isArmed = false;
    this.tidy(async () => {
      if (!this.isRegistered) return;
      this.isRegistered = false;
      await NfcManager.unregisterTagEvent();
    });
  }

  /** Connects to the last tag seen, with no new discovery. */
  async connect(signal: AbortSignal): Promise<boolean> {
    try {
      await this.call(() => NfcManager.connect([NfcTech.IsoDep]), signal);
      await this.call(() => NfcManager.setTimeout(COMMAND_TIMEOUT_MS), signal);
      return true;
    } catch (error) {
      if (!isRadioError(error)) throw error;
      this.note?.('no connection', nameOf(error));
      // A connect that answered too late, or lost its tag at once, still holds the one slot.
      this.release();
      return false;
    }
  }

  async exchange(command: Uint8Array, signal: AbortSignal, heldMs = 0): Promise<Uint8Array | 'silent'> {
    const send = () => NfcManager.isoDepHandler.transceive(Array.from(command));
    try {
      if (heldMs) await this.call(() => NfcManager.setTimeout(heldMs), signal);
      const reply = this.call(send, signal, heldMs + CALL_LIMIT_MS);
      if (heldMs) this.tidy(() => NfcManager.setTimeout(COMMAND_TIMEOUT_MS));
      return Uint8Array.from(await reply);
    } catch (error) {
      if (!isRadioError(error)) throw error;
      // A lost tag, a timeout and a stale handle all look the same.
      return 'silent';
    }
  }

  release(): void {
    this.tidy(() => NfcManager.cancelTechnologyRequest({ delayMsAndroid: 0 }));
  }

  /** Calls run in order, as they do natively. One whose cast has ended is not made, or has its result dropped. */
  private call<T>(native: () => Promise<T>, signal?: AbortSignal, limitMs = CALL_LIMIT_MS): Promise<T> {
    function assertWanted(): void {
      if (signal?.aborted) throw new AbortedError();
    }
    return this.queue(async () => {
      assertWanted();
      return withTimeout(limitMs, native()).finally(assertWanted);
    });
  }

  /** Nothing waits on this call. If it fails, so will the next that needed it. */
  private tidy(native: () => Promise<unknown>): void {
    this.call(native).catch((error: unknown) => this.note?.('tidying failed', nameOf(error)));
  }
}
