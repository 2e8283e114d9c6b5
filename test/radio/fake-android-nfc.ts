// The native half of react-native-nfc-manager on Android, after its NfcManager.java, with the phone's radio behind it.
// Import this before the library, which looks for its native module at import.
import type { FieldTag } from '@/features/nfc/stand-in/stand-in-tag';
import { DeviceEventEmitter, NativeModules } from 'react-native';

const CALL_MS = 1;
const COMMAND_MS = 35;
const DEFAULT_TIMEOUT_MS = 618;
const MAX_COMMAND_BYTES = 261;
const DISCOVERY_MS = 20;
const LATE_DISCOVERY_MS = 2000;

type Callback = (error?: string | null, result?: unknown) => void;
type Visit = { tag: FieldTag; isIsoDep: boolean; wasAnnounced: boolean };
/** What discovery hands to the app. It is good for one visit at most. */
type Handle = { visit: Visit; isStale: boolean };
type Slot = { waiting?: Callback; handle?: Handle; isBroken?: boolean; timeoutMs: number };
/** `silence` is a tag briefly lost, with its power kept. Bytes are a reply that the tag itself never gave. */
export type Fault = 'silence' | number[] | undefined;

export class FakeAndroidNfc {
  /** When a tag in the field is announced: whenever the reader comes on (at once, or late), once a visit, or never. */
  announces: 'at-once' | 'late' | 'once' | 'never' = 'once';
  goesStaleOnUnregister = false;
  goesStaleOnPause = false;
  /** Some phones reset the field when a connection closes. */
  closeDropsPower = false;
  hasNfc = true;
  /** Runs as each command goes out, and may stand in for the tag's answer. */
  onCommand: (command: number[]) => Fault | void = () => {};
  /** Runs as each reply of the tag's own reaches JavaScript, and may replace it. */
  onReply: (command: number[], reply: number[]) => number[] | void = () => {};
  /** Runs as JavaScript makes each call. */
  onCall: (method: string) => void = () => {};

  readonly calls: string[] = [];
  readonly commands: { bytes: number[]; at: number }[] = [];
  announcements = 0;
  systemTagScreens = 0;
  /** Connects and requests made while the one slot was taken. */
  slotClashes = 0;
  registration: Record<string, unknown> | null = null;
  slot: Slot | null = null;

  private isEnabled = true;
  private isResumed = true;
  private isStarted = false;
  private isReading = false;
  private visit: Visit | null = null;
  private lastSeen: Handle | null = null;
  private discovery?: ReturnType<typeof setTimeout>;
  private readonly backlog: (() => void)[] = [];

  place(tag: FieldTag | null, { isIsoDep = true } = {}): void {
    this.dropField(true);
    this.visit = tag && { tag, isIsoDep, wasAnnounced: false };
    if (tag && this.isEnabled && !this.isReading) this.systemTagScreens++;
    this.discover();
  }

  setEnabled(isEnabled: boolean): void {
    if (isEnabled === this.isEnabled) return;
    this.isEnabled = isEnabled;
    // The registration stands, but nothing arms the reader again.
    this.isReading = false;
    this.dropField(true);
    if (this.visit) this.visit.wasAnnounced = false;
    if (this.isStarted) DeviceEventEmitter.emit('NfcManagerStateChanged', { state: isEnabled ? 'on' : 'off' });
  }

  pause(): void {
    this.isResumed = false;
    this.stopReading(this.goesStaleOnPause);
  }

  resume(): void {
    if (this.isResumed) return;
    this.isResumed = true;
    this.startReading();
  }

  /** One native thread: a call waits for all before it, a running command included. */
  receive(method: string, args: unknown[]): void {
    const callback = args.pop() as Callback;
    this.calls.push(method);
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
    this.onCall(method);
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
        this.registration = null;
        this.stopReading(this.goesStaleOnUnregister);
        return callback();
      case 'requestTechnology':
        if (!this.registration) return callback('you should requestTagEvent first');
        if (this.slot) return this.clash(callback);
        this.slot = { waiting: callback, timeoutMs: DEFAULT_TIMEOUT_MS };
        return;
      case 'connect':
        if (this.slot) return this.clash(callback);
        if (!this.lastSeen) return callback('no reference available');
        if (!this.reaches(this.lastSeen)) return callback('unsupported tag api');
        this.slot = { handle: this.lastSeen, timeoutMs: DEFAULT_TIMEOUT_MS };
        return callback(null, null);
      case 'setTimeout':
        if (!this.slot?.handle) return callback('no tech request available');
        this.slot.timeoutMs = argument;
        return callback();
      case 'cancelTechnologyRequest':
        if (this.slot?.handle && this.closeDropsPower) this.dropField(false);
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
    if (!slot?.handle) return callback('no tech request available');
    const { handle } = slot;
    const isLive = () => !slot.isBroken && this.reaches(handle);
    const failAfter = (ms: number) => void setTimeout(() => callback('transceive fail'), ms);

    this.commands.push({ bytes, at: Date.now() });
    const fault = this.onCommand(bytes);
    if (!isLive() || bytes.length > MAX_COMMAND_BYTES) return failAfter(COMMAND_MS);
    if (fault === 'silence') return failAfter(slot.timeoutMs);

    const { reply, workMs } = fault ? { reply: fault, workMs: 0 } : handle.visit.tag.answer(Uint8Array.from(bytes));
    if (COMMAND_MS + workMs > slot.timeoutMs) return failAfter(slot.timeoutMs);
    setTimeout(() => {
      if (!isLive()) return callback('transceive fail');
      callback(null, fault || this.onReply(bytes, [...reply]) || [...reply]);
    }, COMMAND_MS + workMs);
  }

  private reaches({ visit, isStale }: Handle): boolean {
    return this.isEnabled && !isStale && visit === this.visit && visit.isIsoDep;
  }

  private startReading(): void {
    if (!this.registration || !this.isResumed || !this.isEnabled || this.isReading) return;
    this.isReading = true;
    this.discover();
  }

  private stopReading(goesStale: boolean): void {
    if (!this.isReading) return;
    this.isReading = false;
    if (this.visit) this.systemTagScreens++;
    clearTimeout(this.discovery);
    if (goesStale) this.dropField(true);
  }

  private dropField(goesStale: boolean): void {
    this.visit?.tag.losePower();
    if (this.slot?.handle) this.slot.isBroken = true;
    if (!goesStale) return;
    clearTimeout(this.discovery);
    if (this.lastSeen) this.lastSeen.isStale = true;
  }

  private discover(): void {
    const { visit, announces } = this;
    if (!visit || !this.isReading || announces === 'never' || (announces === 'once' && visit.wasAnnounced)) return;
    this.discovery = setTimeout(() => this.announce(visit), announces === 'late' ? LATE_DISCOVERY_MS : DISCOVERY_MS);
  }

  private announce(visit: Visit): void {
    visit.wasAnnounced = true;
    this.announcements++;
    this.lastSeen = { visit, isStale: false };
    const { slot } = this;
    // Outside reader mode, JavaScript hears of no tag while the slot is taken.
    if (this.registration.isReaderModeEnabled || !slot) {
      const techTypes = ['NfcA', visit.isIsoDep ? 'IsoDep' : 'MifareUltralight'];
      DeviceEventEmitter.emit('NfcManagerDiscoverTag', {
        id: '1D2C3B4A',
        techTypes: techTypes.map((tech) => `android.nfc.tech.${tech}`),
      });
    }
    if (!slot?.waiting) return;
    const { waiting } = slot;
    slot.waiting = undefined;
    if (visit.isIsoDep) slot.handle = this.lastSeen;
    waiting(null, visit.isIsoDep ? 'IsoDep' : null);
  }
}

let current: FakeAndroidNfc;

/** Puts a phone that has just started behind the library. */
export function installFakeAndroidNfc(): FakeAndroidNfc {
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
