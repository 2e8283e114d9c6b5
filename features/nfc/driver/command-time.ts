/** A mean of fewer commands than this says little. */
const ENOUGH = 6;
/** A command that takes longer has timed out, which says nothing of the next. */
const STALL_MS = 1000;

/** Estimates the time of an upload command on this phone: as published, until it has been measured. */
export class CommandTime {
  private totalMs = 0;
  private count = 0;

  constructor(private readonly publishedMs: number) {}

  get isMeasured(): boolean {
    return this.count >= ENOUGH;
  }

  get ms(): number {
    return this.isMeasured ? this.totalMs / this.count : this.publishedMs;
  }

  /** No upload command is expected to take less than this. */
  get bestMs(): number {
    return Math.min(this.ms, this.publishedMs);
  }

  /** Earlier uploads then count for only a few commands. */
  startUpload(): void {
    if (!this.isMeasured) return;
    this.totalMs = this.ms * ENOUGH;
    this.count = ENOUGH;
  }

  add(ms: number): void {
    if (ms >= STALL_MS) return;
    this.totalMs += ms;
    this.count++;
  }
}
