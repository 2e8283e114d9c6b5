import { AbortedError, waitUpTo } from '@/utils/timing';
import { CastFailure } from '../failure';
import type { Note, RadioChannel, RadioLink } from '../types';
import { AndroidReader } from './android-reader';

/** The remembered tag is tried this often while none is announced. */
const RETRY_MS = 500;
/**
 * A fitted case is not announced while the system holds it, but turning the reader off drops it, and it is found
 * again. That can raise the system's tag screen, so it is done only after each of these waits.
 */
const CYCLE_WAITS_MS = [150, 3000];
/** The system also holds on to a tag that has brushed past, and looks for no other meanwhile. */
const WAITS_AFTER_TAG_MS = [1000, 3000];

export function createPhoneLink(): RadioLink {
  const reader = new AndroidReader();
  return {
    isDemo: false,
    commandMs: 40,
    searchHint: 'Case on, but not found? Lock and unlock the phone, or lift it from the case and put it back.',
    availability: () => reader.availability(),
    openSettings: () => reader.openSettings(),
    open: (signal, note) => openChannel(reader, signal, note),
    releaseRadio: () => reader.turnOff(),
  };
}

function openChannel(reader: AndroidReader, signal: AbortSignal, note: Note): RadioChannel {
  const drawingMs = (): number => Math.max(0, reader.drawingUntil - performance.now());
  let cycleWaits = [CYCLE_WAITS_MS[0], CYCLE_WAITS_MS[1] + drawingMs()];
  let cycleAt: number | null = null;
  let hasConnected = false;
  /** This kind of tag has been announced since the last try at connecting. */
  let announced: 'iso-dep' | 'other' | null = null;
  let wake = () => {};

  reader.note = note;
  reader.onTag = (isIsoDep) => {
    announced = isIsoDep ? 'iso-dep' : 'other';
    note(isIsoDep ? 'tag announced' : 'tag announced, without ISO-DEP');
    [cycleWaits, cycleAt] = [[...WAITS_AFTER_TAG_MS], null];
    wake();
  };

  async function awaitAnnouncement(): Promise<void> {
    cycleAt ??= performance.now() + (cycleWaits.shift() ?? Infinity);
    const waitMs = Math.max(0, Math.min(RETRY_MS, cycleAt - performance.now()));
    if (!announced) await waitUpTo(waitMs, new Promise<void>((resolve) => (wake = resolve)), signal);
    if (announced || performance.now() < cycleAt) return;
    cycleAt = null;
    await reader.cycle(signal);
    await awaitAnnouncement();
  }

  function release(): void {
    if (signal.aborted) throw new AbortedError();
    reader.release();
  }

  return {
    async find() {
      if (hasConnected) {
        release();
        await awaitAnnouncement();
      }
      for (; ; await awaitAnnouncement()) {
        const isFresh = await reader.turnOn(signal);
        if (announced === 'other') throw new CastFailure('unsupported');
        // An old handle may reach a tag that the system found, and checks for so often that a redraw is at risk.
        // After the last cycle, no old handle will reach anything. A cycle also stops a redraw that was cancelled.
        if (!announced && (isFresh || cycleAt === Infinity || drawingMs() > 0)) continue;
        announced = null;
        if (await reader.connect(signal)) break;
      }
      hasConnected = true;
    },

    exchange: (command, heldMs) => reader.exchange(command, signal, heldMs),

    async reconnect() {
      release();
      await reader.turnOn(signal);
      return (await reader.connect(signal)) ? 'probe' : 'gone';
    },

    close(_ending, drawingUntil) {
      if (hasConnected && !announced) reader.drawingUntil = drawingUntil;
      reader.onTag = reader.note = null;
      reader.release();
    },
  };
}
