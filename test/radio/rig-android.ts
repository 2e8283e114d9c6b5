// The fake must load before the link imports the library.
import { installFakeAndroidNfc, type FakeAndroidNfc } from './fake-android-nfc';

import { isActive } from '@/features/cast/cast-run';
import { Caster } from '@/features/cast/caster';
import type { CastJob, CastSession } from '@/features/cast/types';
import { findModel } from '@/features/devices/models';
import type { DeviceModel } from '@/features/devices/types';
import { makeFrame } from '@/features/imaging/frame';
import type { Frame } from '@/features/imaging/types';
import { createPhoneLink } from '@/features/nfc/links/phone-link.android';
import { panels } from '@/features/nfc/stand-in/panels';
import { StandInTag } from '@/features/nfc/stand-in/stand-in-tag';
import { setImmediate as realSetImmediate } from 'node:timers';

export const SMALL = 'sign-2.9-bw';
export const [DEVICE_INFO, UNLOCK, MARKER, RAW, COMPRESSED, REFRESH, ASK_BUSY] = [
  0xd1, 0x20, 0xd8, 0xd2, 0xd3, 0xd4, 0xde,
];

export const tagOf = (modelId: string) => new StandInTag(panels[modelId]);

export function startClock(): void {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
  jest.clearAllTimers();
}

const flushPromises = () => new Promise((resolve) => realSetImmediate(resolve));

/** Runs the fake clock a timer at a time, until `isMet` or for `limitMs`. */
export async function advance(limitMs: number, isMet = () => false): Promise<void> {
  let isLate = false;
  const limit = setTimeout(() => (isLate = true), limitMs);
  for (await flushPromises(); !isLate && !isMet(); await flushPromises()) jest.advanceTimersToNextTimer();
  clearTimeout(limit);
}

const pictures = new Map<string, { indices: Uint8Array; frame: Promise<Frame> }>();

/** Blank but for a stroke as long as its number, or, for `noise`, a picture that cannot be compressed. */
function pictureFor(picture: number | 'noise', model: DeviceModel) {
  const key = `${picture} ${model.modelId}`;
  if (!pictures.has(key)) {
    const indices = new Uint8Array(model.widthPx * model.heightPx);
    if (picture === 'noise') {
      for (let at = 0, state = 1; at < indices.length; at++) {
        state = (state * 48271) % 0x7fffffff;
        indices[at] = (state >> 8) % model.palette.length;
      }
    } else {
      indices.fill(model.palette.length - 1, 0, picture);
    }
    pictures.set(key, { indices, frame: makeFrame(indices, model) });
  }
  return pictures.get(key);
}

export function shows({ screen, panel }: StandInTag, picture: number | 'noise'): boolean {
  const model = findModel(Object.keys(panels).find((modelId) => panels[modelId] === panel));
  return screen !== null && Buffer.compare(screen, pictureFor(picture, model).indices) === 0;
}

/** The app's caster and Android link on a fresh fake phone, with a tag in the field unless `modelId` is null. */
export class Rig {
  readonly nfc: FakeAndroidNfc;
  readonly link = createPhoneLink();
  readonly caster = new Caster(this.link, (session) => {
    this.session = session;
    this.updates.push(session);
    this.onChange(session);
  });
  readonly tag: StandInTag;
  readonly updates: (CastSession | null)[] = [];
  readonly records: Frame[] = [];
  session: CastSession | null = null;
  onChange: (session: CastSession | null) => void = () => {};

  constructor(modelId: string | null = SMALL, switches: Partial<FakeAndroidNfc> = {}) {
    startClock();
    this.nfc = Object.assign(installFakeAndroidNfc(), switches);
    this.tag = tagOf(modelId ?? SMALL);
    if (modelId) this.nfc.place(this.tag);
    this.nfc.systemTagScreens = 0;
  }

  /** The failure's code, the state, or `closed`. */
  get outcome(): string {
    return this.session?.failure?.code ?? this.session?.state ?? 'closed';
  }

  get states(): string[] {
    return this.updates.map((session) => session?.state ?? 'closed').filter((state, at, all) => state !== all[at - 1]);
  }

  sent(instruction: number): number[][] {
    return this.nfc.commands.map(({ bytes }) => bytes).filter((bytes) => bytes[1] === instruction);
  }

  start(picture: number | 'noise' = 1, previewedId = SMALL): void {
    const job: CastJob = {
      previewedModel: () => findModel(previewedId),
      frameFor: (model) => pictureFor(picture, model).frame,
      onIdentified() {},
      onDone: (frame) => this.records.push(frame),
    };
    this.caster.start(job);
  }

  /** A session that hangs gives its active state. */
  async ending(): Promise<string> {
    await advance(180_000, () => !isActive(this.session));
    return this.outcome;
  }

  cast(picture?: number | 'noise', previewedId?: string): Promise<string> {
    this.start(picture, previewedId);
    return this.ending();
  }

  retry(): Promise<string> {
    this.caster.repeat();
    return this.ending();
  }

  reach(state: string): Promise<void> {
    return advance(60_000, () => this.session?.state === state);
  }

  /** Closes the sheet, lets the phone's and the tag's own work end, and expects nothing of the app's to remain. */
  async expectCleanClose(): Promise<void> {
    this.caster.dismiss();
    await advance(0);
    const updateCount = this.updates.length;
    await advance(5100);
    this.nfc.place(null);
    const { slot, registration, slotClashes } = this.nfc;
    expect({
      slot,
      registration,
      slotClashes,
      timers: jest.getTimerCount(),
      session: this.session,
      lateUpdates: this.updates.length - updateCount,
    }).toEqual({ slot: null, registration: null, slotClashes: 0, timers: 0, session: null, lateUpdates: 0 });
  }
}
