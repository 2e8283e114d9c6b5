import { AbortedError, pause, withTimeout } from '@/utils/timing';
import NfcManager, { NfcError, NfcEvents, NfcTech } from 'react-native-nfc-manager';
import { CastFailure, isLostContact } from '../failure';
import type { Ending, Note, RadioChannel, RadioLink } from '../types';
import { failureOf, isLastStillOpen } from './ios-errors';
import { CALL_LIMIT_MS, IosSession, LIMITS } from './ios-session';
import { nameOf } from './library-errors';

/** The system stays busy for about 3 s after a session is cut. */
const BUSY_BACKOFF_MS = [250, 500, 750, 1000, 1000, 1500, 2000];
const RECONNECT_MS = 2000;

/** iOS has one session, and takes seconds to close it. */
interface SharedRadio {
  session: IosSession | null;
  released: Promise<unknown>;
  /** The last cast failed because the system stayed busy. */
  wasBusy: boolean;
}

export function createPhoneLink(): RadioLink {
  const radio: SharedRadio = { session: null, released: Promise.resolve(), wasBusy: false };
  NfcManager.setEventListener(NfcEvents.SessionClosed, (reason) => void radio.session?.onClosedEvent(reason));
  return {
    isDemo: false,
    commandMs: 35,
    availability: async () =>
      (await withTimeout(CALL_LIMIT_MS, NfcManager.isSupported(NfcTech.IsoDep))) ? 'ready' : 'missing',
    open: (signal, note, prompt) => openChannel(radio, signal, note, prompt),
    // Each cast closes its own session.
    releaseRadio() {},
  };
}

function openChannel(radio: SharedRadio, signal: AbortSignal, note: Note, prompt: string): RadioChannel {
  const { wasBusy } = radio;
  radio.wasBusy = false;
  let isFreshlyConnected = false;

  function current(): IosSession {
    if (signal.aborted || !radio.session) throw new AbortedError();
    return radio.session;
  }

  function release(ending: Ending): void {
    if (radio.session) radio.released = radio.session.close(ending);
    radio.session = null;
  }

  function renew(): void {
    if (signal.aborted) throw new AbortedError();
    note('starting over in a new session');
    release({ succeeded: false, text: 'Keep still. Starting again…' });
  }

  async function begin(): Promise<void> {
    await radio.released;
    for (let attempt = 0; ; attempt++) {
      if (signal.aborted) throw new AbortedError();
      radio.session = new IosSession(signal, note);
      note('session asked for');
      try {
        return await radio.session.begin(prompt);
      } catch (error) {
        if (error instanceof CastFailure || signal.aborted) throw error;
        radio.session = null;
        note('no session', nameOf(error));
        const mayPass = isLastStillOpen(error) || error instanceof NfcError.SystemBusy;
        if (!mayPass) throw failureOf(error);
        radio.wasBusy = attempt === BUSY_BACKOFF_MS.length;
        if (radio.wasBusy) throw wasBusy ? new CastFailure('nfc-stuck') : failureOf(error);
        await pause(BUSY_BACKOFF_MS[attempt], signal);
      }
    }
  }

  async function searchOn(): Promise<void> {
    try {
      await current().pollAgain(LIMITS.sessionMs);
    } catch (error) {
      // A tag that only brushed past has started the contact's clock, and the owner still has their 30 s.
      if (!isLostContact(error)) throw error;
      renew();
      await begin();
    }
  }

  return {
    async find() {
      if (signal.aborted) throw new AbortedError();
      if (isFreshlyConnected) isFreshlyConnected = false;
      else await (radio.session ? searchOn() : begin());
    },

    exchange: async (command) => current().exchange(command),

    async reconnect() {
      isFreshlyConnected = await current().pollAgain(RECONNECT_MS);
      return isFreshlyConnected ? 'resumable' : 'gone';
    },

    systemSession: {
      limits: LIMITS,
      timeLeft: () => current().timeLeft(),
      renew,
      show: (text) => radio.session?.show(text),
    },

    close: release,
  };
}
