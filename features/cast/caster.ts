import type { Frame } from '@/features/imaging/types';
import { CastFailure } from '@/features/nfc/failure';
import { TagTransport, type RadioMemory } from '@/features/nfc/transport';
import type { RadioLink } from '@/features/nfc/types';
import { packetsFor } from '@/features/nfc/upload-plan';
import { CastRun } from './cast-run';
import type { CastJob, CastSession } from './types';
import { PROMPT } from './utils/wording';

/** Touching a tag can send an Android app to the background for a moment. */
const BACKGROUND_GRACE_MS = 1000;

/** The one owner of the radio. It runs a session at a time, and is ready for the next the instant that one ends. */
export class Caster {
  private job: CastJob | null = null;
  private current: CastRun | null = null;
  private away: { since: number; timer: ReturnType<typeof setTimeout> } | null = null;
  private readonly memory: RadioMemory = { redrawMayBeRunning: false };

  constructor(
    private readonly link: RadioLink,
    /** Null means that the sheet is closed. */
    private readonly onChange: (session: CastSession | null) => void,
  ) {}

  /** A fitted case answers the moment Cast Now is tapped, so a previewed frame is made ready for it beforehand. */
  prepare(frame: Frame): void {
    void packetsFor(frame);
  }

  /** Does nothing while a session is active. */
  start(job: CastJob): void {
    if (this.current?.isOver === false) return;
    this.job = job;
    this.current = new CastRun(job, new TagTransport(this.link.open(PROMPT), this.memory), (session) =>
      session ? this.onChange(session) : this.dismiss(),
    );
    void this.current.run();
  }

  /** Retry, and "Cast again". */
  repeat(): void {
    if (this.job) this.start(this.job);
  }

  /** Ends any session, and turns the reader off. */
  dismiss(): void {
    if (this.away) clearTimeout(this.away.timer);
    this.away = null;
    if (!this.job) return;
    this.job = null;
    this.current?.cancel();
    this.current = null;
    this.link.rest();
    this.onChange(null);
  }

  /** iOS is `inactive` under its own NFC sheet, so only `background` counts. */
  onAppState(state: string): void {
    const interrupt = () => this.current?.fail(new CastFailure('interrupted'));
    if (state === 'background') {
      this.away ??= { since: Date.now(), timer: setTimeout(interrupt, BACKGROUND_GRACE_MS) };
    } else if (this.away) {
      clearTimeout(this.away.timer);
      // Timers stand still in the background, so the clock decides.
      if (Date.now() - this.away.since >= BACKGROUND_GRACE_MS) interrupt();
      this.away = null;
    }
  }
}
