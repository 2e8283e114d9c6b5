import { installPhone } from './install-phone';

import { isActive } from '@/features/cast/cast-run';
import { Caster } from '@/features/cast/caster';
import type { CastJob, CastSession } from '@/features/cast/types';
import { describeSession } from '@/features/cast/utils/wording';
import { deviceModels, findModel } from '@/features/devices/models';
import { recognise } from '@/features/devices/recognise';
import { NO_REDRAWS, type RedrawHistory } from '@/features/devices/settings';
import type { RedrawStore } from '@/features/nfc/types';
import type { Frame } from '@/features/imaging/types';
import { createDriver } from '@/features/nfc/driver/tag-driver';
import { createPhoneLink } from '@/features/nfc/links/phone-link';
import { panels } from '@/features/nfc/stand-in/panels';
import { StandInTag } from '@/features/nfc/stand-in/stand-in-tag';
import { setImmediate as realSetImmediate } from 'node:timers';
import { Platform } from 'react-native';
import { pictureFor, type Picture } from './pictures';

export { shows } from './pictures';

export const isAndroid = Platform.OS === 'android';
/** Redraws of 5 s, 20 s and 25 s. The signs are locked. */
export const [SMALL, CASE, SIGN] = ['sign-2.9-bw', 'case-3.7-color4', 'sign-4.2-color4'];
export const [DEVICE_INFO, UNLOCK, MARKER, RAW, COMPRESSED, REFRESH, ASK_BUSY] = [
  0xd1, 0x20, 0xd8, 0xd2, 0xd3, 0xd4, 0xde,
];
export const [OK, REFUSAL, LOW_POWER] = [
  [0x90, 0],
  [0x6a, 0x80],
  [0x68, 0xca],
];

export const tagOf = (modelId: string) => new StandInTag(panels[modelId]);

const flushPromises = () => new Promise((resolve) => realSetImmediate(resolve));

/** Runs the fake clock a timer at a time, until `isMet` or for `limitMs`. */
export async function advance(limitMs: number, isMet = () => false): Promise<void> {
  let isLate = false;
  const limit = setTimeout(() => (isLate = true), limitMs);
  for (await flushPromises(); !isLate && !isMet(); await flushPromises()) jest.advanceTimersToNextTimer();
  clearTimeout(limit);
}

/**
 * The app's caster, driver and link, and the library's JavaScript, on a fresh fake phone of the platform under test.
 * A tag is on its back unless `modelId` is null.
 */
export class Rig {
  readonly phone = installPhone();
  readonly link = createPhoneLink();
  /** By model. */
  readonly histories = new Map<string, RedrawHistory>();
  /** A test of the device settings puts theirs here. */
  redraws: RedrawStore = {
    read: ({ model }) => this.histories.get(model.modelId) ?? NO_REDRAWS,
    write: ({ model }, history) => this.histories.set(model.modelId, history),
  };
  readonly caster = new Caster(
    createDriver(this.link, {
      read: (device) => this.redraws.read(device),
      write: (device, history) => this.redraws.write(device, history),
    }),
    (session) => {
      this.session = session;
      this.updates.push({ at: performance.now(), session });
      this.onChange(session);
    },
  );
  readonly tag: StandInTag;
  readonly updates: { at: number; session: CastSession | null }[] = [];
  readonly records: Frame[] = [];
  session: CastSession | null = null;
  onChange: (session: CastSession | null) => void = () => {};
  /** As in the app, the preview changes to each model that is identified. */
  previewedId: string;

  constructor(modelId: string | null = SMALL, switches = {}) {
    jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
    jest.clearAllTimers();
    Object.assign(this.phone, switches);
    this.previewedId = modelId ?? SMALL;
    this.tag = tagOf(this.previewedId);
    if (modelId) this.phone.place(this.tag);
  }

  /** The failure's code, the state, or `closed`. */
  get outcome(): string {
    return this.session?.failure?.code ?? this.session?.state ?? 'closed';
  }

  get states(): string[] {
    const states = this.updates.map(({ session }) => session?.state ?? 'closed');
    return states.filter((state, at) => state !== states[at - 1]);
  }

  /** The sheet's title and advice. */
  get words(): string {
    return Object.values(describeSession(this.session)).join('. ');
  }

  /** What the countdown has learned of the previewed model's redraw. */
  get learnedMs(): number | null {
    return this.histories.get(this.previewedId)?.lastMs ?? null;
  }

  get refreshForms(): string[] {
    return this.sent(REFRESH).map((command) => (command[3] === 0 ? 'held' : 'polled'));
  }

  /** As if earlier casts had shown that the previewed model takes so long. */
  allowRedraw(ms: number, form: RedrawHistory['form'] = null): void {
    this.histories.set(this.previewedId, { ...NO_REDRAWS, lastMs: ms, allowedMs: ms, form });
  }

  sent(instruction: number): number[][] {
    return this.phone.commands.map(({ bytes }) => bytes).filter((bytes) => bytes[1] === instruction);
  }

  start(picture: Picture = 1, job: Partial<CastJob> = {}): void {
    this.caster.start({
      previewedModel: () => findModel(this.previewedId),
      recognise: (report) => recognise(report, deviceModels),
      frameFor: (model) => pictureFor(picture, model).frame,
      onIdentified: ({ model }) => (this.previewedId = model.modelId),
      onDone: ({ frame }) => this.records.push(frame),
      ...job,
    });
  }

  /** A session that hangs gives its active state. */
  async ending(): Promise<string> {
    await advance(240_000, () => !isActive(this.session));
    return this.outcome;
  }

  cast(picture?: Picture, job?: Partial<CastJob>): Promise<string> {
    this.start(picture, job);
    return this.ending();
  }

  retry(): Promise<string> {
    this.caster.repeat();
    return this.ending();
  }

  async reach(state: string): Promise<void> {
    await advance(60_000, () => this.outcome === state);
    expect(this.outcome).toBe(state);
  }

  /** Closes the sheet, lets the phone's and the tag's own work end, and expects nothing of the app's to remain. */
  async expectCleanClose(): Promise<void> {
    this.caster.dismiss();
    await advance(0);
    const updateCount = this.updates.length;
    // Android cannot stop a held refresh, and waits for it before all else.
    await advance(isAndroid && this.refreshForms.at(-1) === 'held' ? 70_000 : 5100);
    this.phone.place(null);
    expect({
      held: this.phone.held,
      timers: jest.getTimerCount(),
      session: this.session,
      lateUpdates: this.updates.length - updateCount,
    }).toEqual({ held: [], timers: 0, session: null, lateUpdates: 0 });
  }
}
