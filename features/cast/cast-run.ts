import { CancelledByOwner, CastFailure, StartOver } from '@/features/nfc/failure';
import { COMMAND_MS } from '@/features/nfc/protocol/commands';
import type { CastTransport, Ending } from '@/features/nfc/types';
import { packetsFor } from '@/features/nfc/upload-plan';
import { AbortedError } from '@/utils/timing';
import type { CastJob, CastSession } from './types';
import { systemSheetText } from './utils/wording';

export const DETECT_MS = 30_000;
const TICK_MS = 250;
const SYSTEM_SHEET_MS = 1000;

export function isActive(session: CastSession | null): boolean {
  return session !== null && session.state !== 'done' && session.state !== 'failed';
}

/** One session, from `waiting` to its end. Once it has ended, it ignores whatever still arrives. */
export class CastRun {
  isOver = false;
  private session: CastSession;
  private readonly ticker = setInterval(() => this.publish(), TICK_MS);
  /** Written on every chunk, and published only on the tick. */
  private transfer = { startedAt: 0, bytesSent: 0, expectedMs: 0 };
  private shownAt = 0;

  constructor(
    private readonly job: CastJob,
    private readonly transport: CastTransport,
    /** Null means that the session was cancelled. */
    private readonly onChange: (session: CastSession | null) => void,
  ) {
    const startedAt = Date.now();
    this.session = {
      state: 'waiting',
      startedAt,
      deadlineAt: startedAt + DETECT_MS,
      secondsLeft: DETECT_MS / 1000,
      bytesTotal: 0,
      bytesSent: 0,
      deviceModelId: null,
      adjusted: null,
      failure: null,
    };
  }

  async run(): Promise<void> {
    const previewed = this.job.previewedModel();
    // Ahead of the touch. If it fails, the session's own request reports that.
    this.job
      .frameFor(previewed)
      .then(packetsFor)
      .catch(() => {});

    while (!this.isOver) {
      try {
        await this.castOnce(previewed.modelId);
      } catch (error) {
        if (error instanceof CancelledByOwner) this.cancel();
        else if (!(error instanceof StartOver))
          this.fail(error instanceof CastFailure ? error : new CastFailure('nfc-busy'));
      }
    }
  }

  cancel(): void {
    if (this.end({ succeeded: false, text: 'Cancelled' })) this.onChange(null);
  }

  fail({ code, panelCode }: CastFailure): void {
    this.finish({ state: 'failed', failure: { code, panelCode } });
  }

  private async castOnce(previewedId: string): Promise<void> {
    const { job, transport } = this;
    this.enter({ state: 'waiting', deadlineAt: Date.now() + DETECT_MS, bytesSent: 0 });
    const tag = await transport.detect(DETECT_MS);
    this.enter({ state: 'connected', deviceModelId: tag.model.modelId });
    job.onIdentified(tag.model);

    const frame = await job.frameFor(tag.model).catch(() => Promise.reject(new CastFailure('picture-failed')));
    const packets = await packetsFor(frame, tag.compression);
    const bytesTotal = frame.bytes.length;
    this.transfer = { startedAt: Date.now(), bytesSent: 0, expectedMs: packets.length * COMMAND_MS };
    this.enter({ state: 'transferring', bytesTotal, adjusted: tag.model.modelId === previewedId ? null : frame });
    await transport.upload(tag, packets, (bytesSent) => {
      if (bytesSent === 0) this.transfer.startedAt = Date.now();
      this.transfer.bytesSent = bytesSent;
    });

    this.enter({
      state: 'refreshing',
      bytesSent: bytesTotal,
      deadlineAt: Date.now() + tag.model.refreshSeconds * 1000,
    });
    await transport.refresh(tag);
    if (this.finish({ state: 'done' })) job.onDone?.(frame);
  }

  private enter(change: Partial<CastSession>): void {
    if (this.isOver) throw new AbortedError();
    this.session = { ...this.session, ...change };
    this.shownAt = 0;
    this.publish();
  }

  private publish(): void {
    const now = Date.now();
    let { deadlineAt, bytesSent } = this.session;
    if (this.session.state === 'transferring') {
      const { startedAt, expectedMs } = this.transfer;
      bytesSent = this.transfer.bytesSent;
      const bytesLeft = this.session.bytesTotal - bytesSent;
      deadlineAt = now + (bytesSent === 0 ? expectedMs : (bytesLeft * (now - startedAt)) / bytesSent);
    }
    const floor = this.session.state === 'waiting' ? 0 : 1;
    const secondsLeft = Math.max(floor, Math.ceil((deadlineAt - now) / 1000));
    this.session = { ...this.session, deadlineAt, bytesSent, secondsLeft };

    if (now - this.shownAt >= SYSTEM_SHEET_MS) {
      this.shownAt = now;
      this.transport.show(systemSheetText(this.session));
    }
    this.onChange(this.session);
  }

  private finish(change: Partial<CastSession>): boolean {
    const session = { ...this.session, ...change, secondsLeft: 0 };
    if (!this.end({ succeeded: session.state === 'done', text: systemSheetText(session) })) return false;
    this.onChange(session);
    return true;
  }

  private end(ending: Ending): boolean {
    if (this.isOver) return false;
    this.isOver = true;
    clearInterval(this.ticker);
    this.transport.close(ending);
    return true;
  }
}
