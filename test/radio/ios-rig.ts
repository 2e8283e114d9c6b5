import { isActive } from '@/features/cast/cast-run';
import { Caster } from '@/features/cast/caster';
import type { CastSession } from '@/features/cast/types';
import { findModel } from '@/features/devices/models';
import { makeFrame } from '@/features/imaging/frame';
import type { Frame } from '@/features/imaging/types';
import { panels } from '@/features/nfc/stand-in/panels';
import { StandInTag } from '@/features/nfc/stand-in/stand-in-tag';
import { resetIosNfc } from './fake-ios-nfc';

// Loaded late, because the library looks for its native module at import.
const { createPhoneLink } = jest.requireActual('@/features/nfc/links/phone-link');

export const SMALL = 'sign-2.9-bw';
export const advance = (ms: number) => jest.advanceTimersByTimeAsync(ms);
export const tagOf = (modelId: string) => new StandInTag(panels[modelId]);

/** Noise does not compress, so it makes the longest upload. A number is a near-blank picture with that mark. */
export type Picture = number | 'noise';

const pictures = new Map<string, { indices: Uint8Array; frame: Promise<Frame> }>();

function pictureFor(modelId: string, picture: Picture) {
  const key = `${modelId} ${picture}`;
  if (!pictures.has(key)) {
    const model = findModel(modelId)!;
    const indices = new Uint8Array(model.widthPx * model.heightPx).fill(1);
    if (picture === 'noise') {
      for (let at = 0, seed = 1; at < indices.length; at++) {
        seed = (seed * 48271) % 0x7fffffff;
        indices[at] = seed % model.palette.length;
      }
    } else {
      // One mark at each end, so that a half-drawn screen differs.
      indices[picture] = indices[indices.length - 1] = 0;
    }
    pictures.set(key, { indices, frame: makeFrame(indices, model) });
  }
  return pictures.get(key)!;
}

export function shows(tag: StandInTag, modelId: string, picture: Picture): boolean {
  return tag.screen !== null && Buffer.compare(tag.screen, pictureFor(modelId, picture).indices) === 0;
}

/** The app's caster and iOS link, and the library's JavaScript, on a fresh fake phone with a tag on its back. */
export class Rig {
  readonly phone = resetIosNfc();
  readonly link = createPhoneLink();
  readonly tag: StandInTag;
  readonly history: (CastSession | null)[] = [];
  readonly records: Frame[] = [];
  session: CastSession | null = null;
  onRecord: ((picture: Picture) => void) | null = null;

  readonly caster = new Caster(this.link, (session) => {
    this.session = session;
    this.history.push(session);
  });

  constructor(readonly modelId = SMALL) {
    this.tag = tagOf(modelId);
    this.phone.place(this.tag);
  }

  /** The failure's code, the state, or `closed`. */
  get outcome(): string {
    return this.session?.failure?.code ?? this.session?.state ?? 'closed';
  }

  get states(): (string | undefined)[] {
    return this.history.map((session) => session?.state).filter((state, at, all) => state !== all[at - 1]);
  }

  start(picture: Picture = 0, previewedId = this.modelId): void {
    this.caster.start({
      previewedModel: () => findModel(previewedId)!,
      frameFor: ({ modelId }) => pictureFor(modelId, picture).frame,
      onIdentified() {},
      onDone: (frame) => {
        this.records.push(frame);
        this.onRecord?.(picture);
      },
    });
  }

  /** Stops at the very timer that makes the condition true. */
  async until(condition: () => boolean): Promise<void> {
    const limit = Date.now() + 200_000;
    while (!condition()) {
      if (Date.now() > limit || jest.getTimerCount() === 0) throw new Error(`Stuck in ${this.outcome}`);
      await jest.advanceTimersToNextTimerAsync();
    }
  }

  async finish(): Promise<string> {
    await this.until(() => !isActive(this.session));
    return this.outcome;
  }

  cast(picture?: Picture, previewedId?: string): Promise<string> {
    this.start(picture, previewedId);
    return this.finish();
  }

  /** What is still held once the system has had time to close its sheet. */
  async leftovers(): Promise<{ session: boolean; timers: number }> {
    await advance(2600);
    return { session: this.phone.hasSession, timers: jest.getTimerCount() };
  }
}

export const NOTHING = { session: false, timers: 0 };

export function withFakeClock(): void {
  beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] }));
  afterEach(() => jest.clearAllTimers());
}
