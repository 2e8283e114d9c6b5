import { waitUpTo } from '@/utils/timing';
import { CastFailure } from '../failure';
import type { RadioChannel, RadioLink } from '../types';
import { AndroidReader } from './android-reader';

/** How often the remembered tag is tried while none is announced. */
const RETRY_MS = 500;
const CYCLE_AFTER_MS = 3000;

export function createPhoneLink(): RadioLink {
  const reader = new AndroidReader();
  return {
    isDemo: false,
    searchHint: 'Case already on? Lock and unlock the phone, or lift it from the case and put it back.',
    availability: () => reader.availability(),
    openSettings: () => reader.openSettings(),
    open: () => openChannel(reader),
    rest: () => reader.turnOff(),
  };
}

function openChannel(reader: AndroidReader): RadioChannel {
  const closing = new AbortController();
  const { signal } = closing;
  let cycleAt = Date.now() + CYCLE_AFTER_MS;
  let hasConnected = false;
  let sawOtherKind = false;
  let wake = () => {};
  let announcement: Promise<void>;

  const listenAgain = () => (announcement = new Promise((resolve) => (wake = resolve)));
  listenAgain();
  reader.onTag = (isIsoDep) => {
    sawOtherKind = !isIsoDep;
    wake();
  };

  return {
    holdsRefreshOpen: false,

    async find() {
      if (hasConnected) {
        await reader.release(signal);
        await waitUpTo(RETRY_MS, announcement, signal);
      }
      for (;;) {
        if (sawOtherKind) throw new CastFailure('unsupported');
        // A fitted case is announced only once, so its remembered handle comes first.
        listenAgain();
        const cycle = Date.now() >= cycleAt;
        if (cycle) cycleAt = Infinity;
        await reader.turnOn({ cycle }, signal);
        if (await reader.connect(signal)) break;
        await waitUpTo(RETRY_MS, announcement, signal);
      }
      hasConnected = true;
    },

    exchange: (command) => reader.exchange(command, signal),

    async reconnect() {
      await reader.release(signal);
      await reader.turnOn({ cycle: false }, signal);
      return (await reader.connect(signal)) ? 'probe' : 'gone';
    },

    close() {
      closing.abort();
      reader.onTag = null;
      void reader.release();
    },
  };
}
