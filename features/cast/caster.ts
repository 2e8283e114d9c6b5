import type { Frame } from '@/features/imaging/types';
import { CastFailure } from '@/features/nfc/failure';
import type { CastDriver } from '@/features/nfc/types';
import { CastRun, type Adjustment } from './cast-run';
import type { CastJob, CastSession } from './types';

/** Touching a tag can send an Android app to the background for a moment. */
const BACKGROUND_GRACE_MS = 1000;

/** Only this class uses the radio. It runs one session at a time, and is ready for the next as soon as one ends. */
export class Caster {
  private job: CastJob | null = null;
  private current: CastRun | null = null;
  private away: { since: number; timer: ReturnType<typeof setTimeout> } | null = null;

  constructor(
    private readonly driver: CastDriver,
    /** Null means that the sheet is closed. */
    private readonly onChange: (session: CastSession | null) => void,
  ) {}

  /** A fitted case answers the moment Cast Now is tapped, so a previewed frame is made ready for it beforehand. */
  prepare(frame: Frame): void {
    this.driver.prepare(frame);
  }

  /** Does nothing while a session is active. */
  start(job: CastJob): void {
    this.begin(job, null);
  }

  /** Retry and "Cast again" both call this. */
  repeat(): void {
    if (this.job) this.begin(this.job, this.current?.adjustment ?? null);
  }

  approveRedraw(): void {
    this.current?.approveRedraw();
  }

  /** Closes the sheet, unless that would hide a redraw that the cancel has cut short. */
  cancel(): void {
    if (this.current?.isOver === false) this.current.fail(new CastFailure('cancelled'));
    else this.dismiss();
  }

  /** Ends any session, closes the sheet, and turns the reader off. */
  dismiss(): void {
    if (this.away) clearTimeout(this.away.timer);
    this.away = null;
    if (!this.job) return;
    const { current } = this;
    this.job = this.current = null;
    current?.fail(new CastFailure('cancelled'));
    this.driver.releaseRadio();
    this.onChange(null);
  }

  /** iOS is `inactive` under its own NFC sheet, so only `background` counts. */
  onAppState(state: string): void {
    const interrupt = () => this.current?.fail(new CastFailure('interrupted'));
    if (state === 'background') {
      this.away ??= { since: performance.now(), timer: setTimeout(interrupt, BACKGROUND_GRACE_MS) };
    } else if (this.away) {
      clearTimeout(this.away.timer);
      // Timers stand still in the background, so the clock decides. If it slept too, the lost tag ends the cast.
      if (performance.now() - this.away.since >= BACKGROUND_GRACE_MS) interrupt();
      this.away = null;
    }
  }

  private begin(job: CastJob, earlier: Adjustment | null): void {
    if (this.current?.isOver === false) return;
    const adjustment = earlier ?? { previewed: job.previewedModel(), adjusted: null };
    this.job = job;
    this.current = new CastRun(job, this.driver, adjustment, (session) => {
      if (session) this.onChange(session);
      else this.dismiss();
    });
    void this.current.run();
  }
}
