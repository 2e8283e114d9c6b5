import type { FieldTag } from '@/features/nfc/stand-in/stand-in-tag';
import { DeviceEventEmitter, NativeModules } from 'react-native';
import { FakePhone } from './fake-phone';

// The native half of react-native-nfc-manager on iOS, after its Swift source. Import it before the library.

type Callback = (...result: unknown[]) => void;
type Timer = ReturnType<typeof setTimeout>;

export const BRIDGE_MS = 1;
const SILENCE_MS = 300;
const DETECT_MS = 100;
const SESSION_MS = 60_000;
const CONTACT_MS = 20_000;
const BUSY_MS = 3000;
const REFRESH = 0xd4;

const nfcError = (code: number) => `NFCError:${code}`;

/** One showing of the system's sheet. */
export interface Sheet {
  texts: string[];
  openedAt: number;
  closedAt?: number;
  closedBy?: 'tick' | 'error' | 'owner' | 'system';
  errorText?: string;
}

interface Session {
  sheet: Sheet;
  techs: string[];
  request: Callback | null;
  close: Callback | null;
  connection: { isLost: boolean } | null;
  contactLimit: Timer | null;
  pending: { callback: Callback; isRefresh: boolean; timer: Timer } | null;
  /** What commands fail with between the session's end and the system's word of it. */
  deadCode: number | null;
  timers: Timer[];
}

function isApdu(bytes: number[]): boolean {
  const body = bytes.length - 5;
  return bytes.length === 4 || body === 0 || (body > 0 && bytes[4] > 0 && [0, 1].includes(body - bytes[4]));
}

/** Callbacks arrive asynchronously and in order. */
function send(callback: Callback | null, ...result: unknown[]): void {
  if (callback) setTimeout(() => callback(...result), BRIDGE_MS);
}

/** The defaults are what is reported. */
export class FakeIosNfc extends FakePhone {
  commandMs = 35;
  hasEntitlement = true;
  /** Infinity is a close that the system never confirms. */
  closeMs = 2500;
  /** It was measured to on an iPhone 15 Pro. Other iPhones may differ. */
  pendingRefreshSurvives = true;
  /** Reports differ on whether polling again restarts the 20 s of contact. */
  pollingResetsContact = false;
  /** What a command gets at the cut after 20 s of contact. */
  cutCode = 103;
  /** Requests before this time get 203. */
  busyUntil = 0;

  readonly sheets: Sheet[] = [];
  readonly requests: { at: number; refusal?: string }[] = [];

  private tag: FieldTag | null = null;
  private tagTech = 'IsoDep';
  private session: Session | null = null;

  get hasSession(): boolean {
    return this.session !== null;
  }

  get held(): string[] {
    return this.session ? ['session'] : [];
  }

  place(tag: FieldTag | null, { isIsoDep = true } = {}): void {
    this.tag?.losePower();
    if (this.session?.connection) this.session.connection.isLost = true;
    this.failPending(100);
    this.tag = tag;
    this.tagTech = isIsoDep ? 'IsoDep' : 'mifare';
    this.poll();
  }

  /** The Cancel button of the system's sheet. A command can fail before the event gives the true reason. */
  tapCancel(commandCode = 103, eventAfterMs = this.closeMs): void {
    this.end('owner', 200, commandCode, eventAfterMs);
  }

  /** The system ends the session, and stays busy for a while. */
  cut(reason = 202, commandCode = 103): void {
    if (this.end('system', reason, commandCode, 50)) this.busyUntil = performance.now() + BUSY_MS;
  }

  /** The system at last confirms the close. */
  confirmClose(reason = 200): void {
    const { sheet, request, close } = this.session!;
    this.session = null;
    sheet.closedAt = performance.now();
    send(request, nfcError(reason));
    send(close);
    // Events travel apart from callbacks, so the next session may have begun.
    setTimeout(() => DeviceEventEmitter.emit('NfcManagerSessionClosed', { error: nfcError(reason) }), 10 * BRIDGE_MS);
  }

  readonly methods = {
    isSupported: (_tech: string, callback: Callback) => send(callback, null, this.hasNfc),

    isTagSessionAvailable: (callback: Callback) => send(callback, null, this.hasSession),

    requestTechnology: (techs: string[], { alertMessage }: { alertMessage: string }, callback: Callback) => {
      const at = performance.now();
      const refusal = this.session ? 'Duplicated registration' : at < this.busyUntil ? nfcError(203) : undefined;
      this.requests.push({ at, refusal });
      if (this.session) return send(callback, refusal);
      const sheet = { texts: [alertMessage], openedAt: at };
      this.session = {
        sheet,
        techs,
        request: callback,
        close: null,
        connection: null,
        contactLimit: null,
        pending: null,
        deadCode: null,
        timers: [],
      };
      if (!this.hasEntitlement) return void this.end('system', 2, 103, 20);
      if (refusal) return void this.end('system', 203, 103, 20);
      this.sheets.push(sheet);
      this.after(SESSION_MS, () => this.cut(201));
      this.poll();
    },

    restartTechnologyRequest: (callback: Callback) => {
      if (!this.session) return send(callback, 'No active registration');
      if (this.session.request) return send(callback, 'Duplicated registration');
      this.session.request = callback;
      if (this.session.deadCode) return;
      this.failPending(100);
      this.session.connection = null;
      if (this.pollingResetsContact && this.session.contactLimit) {
        clearTimeout(this.session.contactLimit);
        this.session.contactLimit = null;
      }
      this.tag?.losePower();
      this.poll();
    },

    cancelTechnologyRequest: (callback: Callback) => this.invalidate(callback, 'Not even registered'),

    invalidateSessionWithError: (text: string, callback: Callback) =>
      this.invalidate(callback, 'No active session', text),

    setAlertMessage: (text: string, callback: Callback) => {
      if (!this.session) return send(callback, 'Not even registered');
      if (!this.session.deadCode) this.session.sheet.texts.push(text);
      send(callback);
    },

    sendCommandAPDUBytes: (bytes: number[], callback: Callback) => this.transceive(bytes, callback),
  };

  receive(method: string, args: unknown[]): void {
    send(this.methods[method], ...args);
    this.logCall(method);
  }

  private transceive(bytes: number[], callback: Callback): void {
    const { session } = this;
    if (!session) return send(callback, 'Not even registered');
    if (!session.connection) return send(callback, 'Not connected');
    if (this.tagTech !== 'IsoDep') return send(callback, 'RNNfcTechSwiftService:4');
    if (!isApdu(bytes)) return send(callback, 'RNNfcTechSwiftService:5');
    if (session.pending) throw new Error('A command was sent while another was running');

    const fault = this.logCommand(bytes);
    if (session.deadCode) return send(callback, nfcError(session.deadCode));
    if (!this.tag || session.connection.isLost) return send(callback, nfcError(100));

    const { isSilent, workMs, reply } = this.pass(bytes, this.tag, fault);
    const finish = () => {
      session.pending = null;
      const heard = isSilent ? null : reply();
      // Core NFC reports silence, and a reply with no status word, as an error.
      if (!heard || heard.length < 2) send(callback, nfcError(102));
      else send(callback, null, heard.slice(0, -2), ...heard.slice(-2));
    };
    const timer = setTimeout(finish, isSilent ? SILENCE_MS : this.commandMs - 2 * BRIDGE_MS + workMs);
    session.pending = { callback, isRefresh: bytes[1] === REFRESH, timer };
  }

  private after(ms: number, action: () => void): Timer {
    const timer = setTimeout(action, ms);
    this.session!.timers.push(timer);
    return timer;
  }

  private poll(): void {
    const { session } = this;
    if (!session?.request || session.deadCode) return;
    this.after(DETECT_MS, () => {
      const tech = session.techs.find((wanted) => wanted === this.tagTech || wanted === 'Ndef');
      if (!this.tag || !tech || !session.request) return;
      session.connection = { isLost: false };
      send(session.request, null, tech);
      session.request = null;
      session.contactLimit ??= this.after(CONTACT_MS, () => this.limitContact());
    });
  }

  private limitContact(): void {
    if (this.pendingRefreshSurvives && this.session?.pending?.isRefresh) this.after(500, () => this.limitContact());
    else this.cut(202, this.cutCode);
  }

  private invalidate(callback: Callback, noSession: string, errorText?: string): void {
    if (!this.session) return send(callback, noSession);
    if (this.session.close) return send(callback, 'Duplicated registration');
    const { sheet } = this.session;
    this.session.close = callback;
    if (this.end(errorText === undefined ? 'tick' : 'error', 200, 103, this.closeMs)) sheet.errorText = errorText;
  }

  private end(closedBy: Sheet['closedBy'], reason: number, commandCode: number, confirmAfterMs: number): boolean {
    const { session } = this;
    if (!session || session.deadCode) return false;
    session.deadCode = commandCode;
    session.sheet.closedBy = closedBy;
    session.timers.forEach(clearTimeout);
    this.failPending(commandCode);
    this.tag?.losePower();
    if (confirmAfterMs !== Infinity) setTimeout(() => this.confirmClose(reason), confirmAfterMs);
    return true;
  }

  private failPending(code: number): void {
    if (!this.session?.pending) return;
    clearTimeout(this.session.pending.timer);
    send(this.session.pending.callback, nfcError(code));
    this.session.pending = null;
  }
}

let phone = new FakeIosNfc();

/** The library keeps the module that it found at import, so a fresh phone goes behind the same one. */
export function installFake(): FakeIosNfc {
  phone = new FakeIosNfc();
  return phone;
}

NativeModules.NfcManager = { addListener() {}, removeListeners() {} };
for (const name of Object.keys(phone.methods)) {
  NativeModules.NfcManager[name] = (...args: unknown[]) => phone.receive(name, args);
}
