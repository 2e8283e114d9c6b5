import { AbortedError, waitUpTo } from '@/utils/timing';
import { CastFailure } from '../failure';
import type { Note, RadioChannel, RadioLink } from '../types';
import { AndroidReader } from './android-reader';

/** How often the remembered tag is tried while none is announced. */
const RETRY_MS = 500;
/**
 * A fitted case is not announced while the system holds it, but turning the reader off drops it, and it is found
 * afresh. That can raise the system's tag screen, so it is done only after each of these waits.
 */
const CYCLE_WAITS_MS = [150, 3000];

export function createPhoneLink(): RadioLink {
  const reader = new AndroidReader();
  return {
    isDemo: false,
    commandMs: 40,
    searchHint: 'Case already on? Lock and unlock the phone, or lift it from the case and put it back.',
    availability: () => reader.availability(),
    openSettings: () => reader.openSettings(),
    open: (_prompt, note) => openChannel(reader, note),
    rest: () => reader.turnOff(),
  };
}

function openChannel(reader: AndroidReader, note: Note): RadioChannel {
  const closing = new AbortController();
  const { signal } = closing;
  let cycleWaits = [...CYCLE_WAITS_MS];
  let cycleAt: number | null = null;
  let hasConnected = false;
  /** Since the last try at connecting. */
  let announced: 'iso-dep' | 'other' | null = null;
  let wake = () => {};

  reader.note = note;
  reader.onTag = (isIsoDep) => {
    announced = isIsoDep ? 'iso-dep' : 'other';
    note(isIsoDep ? 'tag announced' : 'tag announced, without ISO-DEP');
    wake();
  };

  async function awaitAnnouncement(): Promise<void> {
    cycleAt ??= Date.now() + (cycleWaits.shift() ?? Infinity);
    const waitMs = Math.max(0, Math.min(RETRY_MS, cycleAt - Date.now()));
    if (!announced) await waitUpTo(waitMs, new Promise<void>((resolve) => (wake = resolve)), signal);
    if (announced || Date.now() < cycleAt) return;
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
        // The tag was within reach, and may be drawing: cycling at once would cut its power.
        cycleWaits = cycleWaits.slice(-1);
        await awaitAnnouncement();
      }
      for (; ; await awaitAnnouncement()) {
        const isFresh = await reader.turnOn(signal);
        if (announced === 'other') throw new CastFailure('unsupported');
        // An old handle may reach a tag that the system found, and checks for so often that a redraw is at risk.
        if (isFresh && !announced) continue;
        announced = null;
        if (await reader.connect(signal)) break;
      }
      hasConnected = true;
    },

    exchange: (command) => reader.exchange(command, signal),

    async reconnect() {
      release();
      await reader.turnOn(signal);
      return (await reader.connect(signal)) ? 'probe' : 'gone';
    },

    close() {
      closing.abort();
      reader.onTag = reader.note = null;
      reader.release();
    },
  };
}
