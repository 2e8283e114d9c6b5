import type { Device, DeviceModel } from '@/features/devices/types';
import type { Frame } from '@/features/imaging/types';
import { asRedrawFailure, CastFailure, isRedrawFailure, StartOver } from '@/features/nfc/failure';
import type { CastDriver, CastTransport, Progress } from '@/features/nfc/types';
import { AbortedError } from '@/utils/timing';
import { Countdown } from './countdown';
import type { CastJob, CastSession } from './types';
import { SYSTEM_PROMPT, systemSheetText } from './utils/system-sheet';

export const DETECT_MS = 30_000;
const TICK_MS = 250;

export function isActive(session: CastSession | null): boolean {
  return session !== null && session.state !== 'done' && session.state !== 'failed';
}

/** Returns whether ending the session now may leave a picture half drawn. */
export function isRedrawing(session: CastSession | null): boolean {
  return session?.state === 'refreshing';
}

/** Two units of one model differ in this only if one of them stands on its side. */
function showsAlike(model: DeviceModel, other: DeviceModel | undefined): boolean {
  return model.modelId === other?.modelId && model.widthPx === other.widthPx;
}

/** A Retry keeps this from the session that failed, although the preview has since changed to the device's model. */
export interface Adjustment {
  previewed: DeviceModel;
  adjusted: Frame | null;
}

/** Runs one session, from `waiting` to its end. Once it has ended, it ignores whatever still arrives. */
export class CastRun {
  private readonly ending = new AbortController();
  private readonly transport: CastTransport;
  private session: CastSession;
  private countdown = new Countdown(performance.now() + DETECT_MS);
  private readonly ticker = setInterval(() => this.publish(), TICK_MS);
  private sent: { frame: Frame; device: Device } | null = null;
  private shown = '';

  constructor(
    private readonly job: CastJob,
    private readonly driver: CastDriver,
    private readonly earlier: Adjustment,
    /** Null means that the session was cancelled, with nothing to tell. */
    private readonly onChange: (session: CastSession | null) => void,
  ) {
    this.transport = driver.open(SYSTEM_PROMPT, this.ending.signal);
    this.session = {
      state: 'waiting',
      startedAt: performance.now(),
      ...this.countdown.read(),
      bytesTotal: 0,
      deviceModelId: null,
      isCase: false,
      adjusted: earlier.adjusted,
      failure: null,
    };
  }

  get isOver(): boolean {
    return this.ending.signal.aborted;
  }

  /** It is null unless the session has failed. */
  get adjustment(): Adjustment | null {
    return this.session.failure && { ...this.earlier, adjusted: this.session.adjusted };
  }

  async run(): Promise<void> {
    // The frame is prepared before the touch. If that fails, the request after the touch reports it.
    this.job.frameFor(this.job.previewedModel(), this.ending.signal).then(this.driver.prepare, () => {});
    while (!this.isOver) {
      try {
        await this.castOnce();
      } catch (error) {
        if (error instanceof CastFailure) {
          this.fail(error);
        } else if (!(error instanceof StartOver)) {
          this.transport.note('unexpected error', error);
          this.fail(new CastFailure('unexpected'));
        }
      }
    }
  }

  /** A cancel that can have spoiled nothing just closes the sheet. */
  fail({ code: cause, tag }: CastFailure): void {
    if (this.isOver) return;
    const { state, adjusted } = this.session;
    const code = this.transport.hasStartedRedraw() ? asRedrawFailure(cause) : cause;
    const failure = { code, tag, details: this.transport.details() };
    // What an earlier try adjusted says nothing of a device that this one never identified.
    this.finish({ state: 'failed', failure, adjusted: state === 'waiting' ? null : adjusted });
    this.onChange(code === 'cancelled' ? null : this.session);
  }

  /** The owner says that an unconfirmed cast looks right. */
  approveRedraw(): void {
    if (!isRedrawFailure(this.session.failure?.code)) return;
    this.transport.approveRedraw();
    this.session = { ...this.session, state: 'done', failure: null };
    this.announceDone(true);
  }

  private async castOnce(): Promise<void> {
    const { job, transport } = this;
    this.countdown = new Countdown(performance.now() + DETECT_MS);
    this.enter({ state: 'waiting' });
    const device = await transport.detect(DETECT_MS, job.recognise);
    const { model } = device;
    const adjusted = showsAlike(model, this.session.adjusted?.model) ? this.session.adjusted : null;
    this.enter({ state: 'connected', deviceModelId: model.modelId, isCase: model.isCase === true, adjusted });
    job.onIdentified(device);

    const frame = await job.frameFor(model, this.ending.signal).catch((error: unknown) => {
      transport.note('no picture', error);
      throw new CastFailure('picture-failed');
    });
    this.sent = { frame, device };
    this.enter({ bytesTotal: frame.bytes.length, adjusted: showsAlike(model, this.earlier.previewed) ? null : frame });
    await transport.draw(frame, (progress) => this.follow(progress));
    if (this.isOver) return;
    this.finish({ state: 'done' });
    this.announceDone(false);
  }

  /** Progress comes with every chunk, and is published only on the tick or with a new phase. */
  private follow(progress: Progress): void {
    const { phase } = progress;
    const isNew = phase !== this.countdown.phase;
    this.countdown.update(progress);
    if (isNew) this.enter({ state: phase });
  }

  private enter(change: Partial<CastSession>): void {
    if (this.isOver) throw new AbortedError();
    this.session = { ...this.session, ...change };
    this.publish();
  }

  private publish(): void {
    this.session = { ...this.session, ...this.countdown.read() };
    const { state, hold, secondsLeft } = this.session;
    // The system's sheet is rewritten with each state, and then about once a second.
    const moment = [state, hold?.secondsLeft ?? secondsLeft, hold?.isOverdue].join();
    if (moment !== this.shown) this.transport.show(systemSheetText(this.session));
    this.shown = moment;
    this.onChange(this.session);
  }

  private finish(change: Partial<CastSession>): void {
    this.ending.abort();
    clearInterval(this.ticker);
    this.session = { ...this.session, ...change, secondsLeft: 0, hold: null };
    this.transport.close({ succeeded: this.session.state === 'done', text: systemSheetText(this.session) });
  }

  private announceDone(isApproved: boolean): void {
    this.onChange(this.session);
    this.job.onDone?.({ ...this.sent!, isApproved });
  }
}
