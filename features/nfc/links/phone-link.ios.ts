import { AbortedError, pause, within } from '@/utils/timing';
import NfcManager, { NfcError, NfcEvents, NfcTech } from 'react-native-nfc-manager';
import { CancelledByOwner, CastFailure } from '../failure';
import type { Ending, RadioChannel, RadioLink } from '../types';
import { CALL_LIMIT_MS, IosSession } from './ios-session';

/** The system stays busy for about 3 s after a session is cut. */
const BUSY_BACKOFF_MS = [250, 500, 750, 1000, 1000, 1500, 2000];
const RECONNECT_MS = 2000;
const SEARCH_MS = 60_000;

/** iOS has one session, and takes seconds to close it. */
interface SharedRadio {
  session: IosSession | null;
  released: Promise<unknown>;
}

export function createPhoneLink(): RadioLink {
  const radio: SharedRadio = { session: null, released: Promise.resolve() };
  NfcManager.setEventListener(NfcEvents.SessionClosed, (reason) => void radio.session?.onClosedEvent(reason));
  return {
    isDemo: false,
    availability: async () =>
      (await within(CALL_LIMIT_MS, NfcManager.isSupported(NfcTech.IsoDep))) ? 'ready' : 'missing',
    open: (prompt) => openChannel(radio, prompt),
    // Each cast closes its own session.
    rest() {},
  };
}

function openChannel(radio: SharedRadio, prompt: string): RadioChannel {
  const closing = new AbortController();
  const { signal } = closing;
  let isFreshlyConnected = false;

  function current(): IosSession {
    if (signal.aborted || !radio.session) throw new AbortedError();
    return radio.session;
  }

  function release(ending: Ending): void {
    if (radio.session) radio.released = radio.session.close(ending);
    radio.session = null;
  }

  async function begin(): Promise<void> {
    await radio.released;
    for (let attempt = 0; ; attempt++) {
      if (signal.aborted) throw new AbortedError();
      radio.session = new IosSession(signal);
      try {
        return await radio.session.begin(prompt);
      } catch (error) {
        if (error instanceof AbortedError || error instanceof CastFailure || signal.aborted) throw error;
        radio.session = null;
        if (error instanceof NfcError.UserCancel) throw new CancelledByOwner();
        if (error instanceof NfcError.RadioDisabled) throw new CastFailure('nfc-off');
        if (error instanceof NfcError.Unexpected) throw new CastFailure('interrupted');
        const isLastStillOpen = error instanceof Error && error.message === 'Duplicated registration';
        const mayPass = isLastStillOpen || error instanceof NfcError.SystemBusy;
        if (!mayPass || attempt === BUSY_BACKOFF_MS.length) {
          throw new CastFailure(isLastStillOpen ? 'nfc-stuck' : 'nfc-busy');
        }
        await pause(BUSY_BACKOFF_MS[attempt], signal);
      }
    }
  }

  return {
    // Polling through a long redraw gets cut; a pending command is said to keep the connection alive.
    holdsRefreshOpen: true,

    async find() {
      if (signal.aborted) throw new AbortedError();
      if (isFreshlyConnected) isFreshlyConnected = false;
      else if (radio.session && !radio.session.isOver) await radio.session.pollAgain(SEARCH_MS);
      else await begin();
    },

    exchange: async (command, expectedMs) => current().exchange(command, expectedMs),

    async reconnect() {
      isFreshlyConnected = await current().pollAgain(RECONNECT_MS);
      return isFreshlyConnected ? 'resumable' : 'gone';
    },

    systemSession: {
      timeLeftMs: () => current().timeLeftMs(),
      renew: () => release({ succeeded: false, text: 'Keep holding. Starting again…' }),
      show: (text) => radio.session?.show(text),
    },

    close(ending) {
      closing.abort();
      release(ending);
    },
  };
}
