// The native half of react-native-nfc-manager on Android, after its NfcManager.java, with the system's NFC service
// behind it. Import this before the library, which looks for its native module at import.
import type { FieldTag } from '@/features/nfc/stand-in/stand-in-tag';
import { DeviceEventEmitter, NativeModules } from 'react-native';
import { FakePhone } from './fake-phone';

const CALL_MS = 1;
const DEFAULT_TIMEOUT_MS = 618;
const MAX_COMMAND_BYTES = 261;
const SYSTEM_PRESENCE_MS = 125;

type Callback = (error?: string | null, result?: unknown) => void;
type Timer = ReturnType<typeof setTimeout>;
type Visit = { tag: FieldTag; isIsoDep: boolean; wasAnnounced: boolean };
/** One finding of a tag, by the system or under the app's reader. It lasts until the tag is dropped. */
type Finding = { visit: Visit; presenceMs: number };
type Slot = { waiting?: Callback; finding?: Finding; isBroken?: boolean; timeoutMs: number };

/** The defaults are what Android's own source does. The switches are other phones, reported or feared. */
export class FakeAndroidNfc extends FakePhone {
  commandMs = 40;
  /** From a tag's arrival, or from a change of reader mode, to its being found. */
  discoveryMs = 150;
  /** Whenever it is found under the reader; whenever the reader comes on, too; once a visit; or never. */
  announces: 'when-found' | 'when-on' | 'once' | 'never' = 'when-found';
  /** Turning reader mode off, or pausing, drops the tag, which is then found again. */
  dropsTagWithReader = true;
  /** Before the patch of December 2022, an old handle may reach a tag that the system has found again. */
  takesOldHandles = false;
  /** A tag that has left is still held, so that its handle connects and no other is found, until the reader is cycled. */
  holdsGoneTag = false;
  /** Some phones reset the field when a connection closes. */
  closeDropsPower = false;
  /** How long a busy JavaScript thread leaves each result waiting. */
  resultDelayMs = 0;

  announcements = 0;
  systemTagScreens = 0;
  registration: Record<string, unknown> | null = null;
  slot: Slot | null = null;

  private slotClashes = 0;
  private isEnabled = true;
  private isResumed = true;
  private isStarted = false;
  private isReading = false;
  private visit: Visit | null = null;
  private finding: Finding | null = null;
  private lastAnnounced: Finding | null = null;
  private discovery?: Timer;
  private presenceCheck?: Timer;
  /** Fails the command that the tag is working on. */
  private failRunning?: () => void;
  private readonly backlog: (() => void)[] = [];

  get held(): string[] {
    return [this.slot && 'slot', this.registration && 'reader', this.slotClashes && 'slot clashes'].filter(Boolean);
  }

  place(tag: FieldTag | null, { isIsoDep = true } = {}): void {
    this.cutPower();
    this.visit = tag && { tag, isIsoDep, wasAnnounced: false };
    if (!this.holdsGoneTag || !this.finding) this.dropTag();
  }

  setEnabled(isEnabled: boolean): void {
    if (isEnabled === this.isEnabled) return;
    this.isEnabled = isEnabled;
    // The registration stands, but nothing arms the reader again.
    this.isReading = false;
    if (this.visit) this.visit.wasAnnounced = false;
    this.dropTag();
    if (this.isStarted) DeviceEventEmitter.emit('NfcManagerStateChanged', { state: isEnabled ? 'on' : 'off' });
  }

  pause(): void {
    this.isResumed = false;
    this.stopReading();
  }

  resume(): void {
    if (this.isResumed) return;
    this.isResumed = true;
    this.startReading();
  }

  /** One native thread: a call waits for all before it, a running command included. */
  receive(method: string, args: unknown[]): void {
    const deliver = args.pop() as Callback;
    const callback: Callback = (...outcome) =>
      this.resultDelayMs ? void setTimeout(() => deliver(...outcome), this.resultDelayMs) : deliver(...outcome);
    this.backlog.push(() => {
      const next = () => {
        this.backlog.shift();
        if (this.backlog.length > 0) setTimeout(this.backlog[0], CALL_MS);
      };
      if (method === 'transceive') {
        this.transceive(args[0] as number[], (...outcome) => {
          callback(...outcome);
          next();
        });
      } else {
        this.run(method, args[0], callback);
        next();
      }
    });
    if (this.backlog.length === 1) setTimeout(this.backlog[0], CALL_MS);
    this.logCall(method);
  }

  private run(method: string, argument, callback: Callback): void {
    switch (method) {
      case 'start':
        this.isStarted = this.hasNfc;
        return this.hasNfc ? callback() : callback('no nfc support');
      case 'isSupported':
        return callback(null, this.hasNfc);
      case 'isEnabled':
        return callback(null, this.hasNfc && this.isEnabled);
      case 'goToNfcSetting':
        return callback(null, true);
      case 'hasTagEventRegistration':
        return callback(null, this.registration !== null);
      case 'registerTagEvent':
        this.registration = argument;
        this.startReading();
        return callback();
      case 'unregisterTagEvent':
        this.stopReading();
        this.registration = null;
        return callback();
      case 'requestTechnology':
        if (!this.registration) return callback('you should requestTagEvent first');
        if (this.slot) return this.clash(callback);
        this.slot = { waiting: callback, timeoutMs: DEFAULT_TIMEOUT_MS };
        return;
      case 'connect':
        if (this.slot) return this.clash(callback);
        if (!this.lastAnnounced) return callback('no reference available');
        if (!this.reaches(this.lastAnnounced)) return callback('unsupported tag api');
        this.slot = { finding: this.finding, timeoutMs: DEFAULT_TIMEOUT_MS };
        return callback(null, null);
      case 'setTimeout':
        if (!this.slot?.finding) return callback('no tech request available');
        this.slot.timeoutMs = argument;
        return callback();
      case 'cancelTechnologyRequest':
        if (this.slot?.finding && this.closeDropsPower) this.cutPower();
        this.slot?.waiting?.('cancelled');
        this.slot = null;
        return callback();
    }
  }

  private clash(callback: Callback): void {
    this.slotClashes++;
    callback('You can only issue one request at a time');
  }

  private transceive(bytes: number[], callback: Callback): void {
    const { slot } = this;
    if (!slot?.finding) return callback('no tech request available');
    const { finding } = slot;
    const isLive = () => !slot.isBroken && finding === this.finding && finding.visit === this.visit;
    const settleAfter = (ms: number, reply = (): number[] => null) =>
      setTimeout(() => {
        this.failRunning = undefined;
        const heard = isLive() && reply();
        this.checkPresenceLater();
        if (heard) callback(null, heard);
        else callback('transceive fail');
      }, ms);

    clearTimeout(this.presenceCheck);
    const fault = this.logCommand(bytes);
    const airMs = this.commandMs - CALL_MS;
    if (!isLive() || bytes.length > MAX_COMMAND_BYTES) return void settleAfter(airMs);
    const { isSilent, workMs, reply } = this.pass(bytes, finding.visit.tag, fault);
    const timesOut = isSilent || airMs + workMs > slot.timeoutMs;
    const timer = timesOut ? settleAfter(slot.timeoutMs) : settleAfter(airMs + workMs, reply);
    // A working tag keeps asking for more time, so the phone notices when it has gone.
    if (workMs > 0) this.failRunning = () => (clearTimeout(timer), settleAfter(airMs));
  }

  /** Only the first check after a command can matter, since only a command starts a redraw. */
  private checkPresenceLater(): void {
    const tag = this.finding?.visit.tag;
    if (!tag?.missesPresenceCheck) return;
    this.presenceCheck = setTimeout(() => tag.missesPresenceCheck && this.dropTag(), this.finding.presenceMs);
  }

  private reaches(handle: Finding): boolean {
    const isSameTag = this.finding?.visit === handle.visit && handle.visit.isIsoDep;
    return isSameTag && (handle === this.finding || this.takesOldHandles);
  }

  private startReading(): void {
    if (!this.registration || !this.isResumed || !this.isEnabled || this.isReading) return;
    this.isReading = true;
    if (this.announces === 'when-on') this.dropTag();
    else this.discover();
  }

  private stopReading(): void {
    if (!this.isReading) return;
    this.isReading = false;
    if (this.dropsTagWithReader && this.registration.isReaderModeEnabled) this.dropTag();
    else if (this.finding) this.systemTagScreens++;
  }

  private cutPower(): void {
    this.visit?.tag.losePower();
    if (this.slot?.finding) this.slot.isBroken = true;
    this.failRunning?.();
    this.failRunning = undefined;
  }

  private dropTag(): void {
    this.cutPower();
    clearTimeout(this.presenceCheck);
    this.finding = null;
    this.discover();
  }

  /** Nothing is looked for while a tag is held. */
  private discover(): void {
    clearTimeout(this.discovery);
    if (this.visit && this.isEnabled && !this.finding) this.discovery = setTimeout(() => this.find(), this.discoveryMs);
  }

  private find(): void {
    const { visit, announces, isReading, registration, slot } = this;
    const presenceMs =
      isReading && registration.isReaderModeEnabled ? registration.readerModeDelay : SYSTEM_PRESENCE_MS;
    this.finding = { visit, presenceMs: presenceMs as number };
    if (!isReading) this.systemTagScreens++;
    if (!isReading || announces === 'never' || (announces === 'once' && visit.wasAnnounced)) return;

    visit.wasAnnounced = true;
    this.announcements++;
    this.lastAnnounced = this.finding;
    // Outside reader mode, JavaScript hears of no tag while the slot is taken.
    if (registration.isReaderModeEnabled || !slot) {
      const techTypes = ['NfcA', visit.isIsoDep ? 'IsoDep' : 'MifareUltralight'];
      DeviceEventEmitter.emit('NfcManagerDiscoverTag', {
        id: '5A3CC3A5',
        techTypes: techTypes.map((tech) => `android.nfc.tech.${tech}`),
      });
    }
    if (!slot?.waiting) return;
    const { waiting } = slot;
    slot.waiting = undefined;
    if (visit.isIsoDep) slot.finding = this.finding;
    waiting(null, visit.isIsoDep ? 'IsoDep' : null);
  }
}

let current: FakeAndroidNfc;

/** Puts a phone that has just started behind the library. */
export function installFake(): FakeAndroidNfc {
  return (current = new FakeAndroidNfc());
}

const METHODS = [
  'start',
  'isSupported',
  'isEnabled',
  'goToNfcSetting',
  'hasTagEventRegistration',
  'registerTagEvent',
  'unregisterTagEvent',
  'requestTechnology',
  'cancelTechnologyRequest',
  'connect',
  'setTimeout',
  'transceive',
];

NativeModules.NfcManager = {
  addListener() {},
  removeListeners() {},
  ...Object.fromEntries(METHODS.map((method) => [method, (...args: unknown[]) => current.receive(method, args)])),
};
