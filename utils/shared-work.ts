interface Entry<T> {
  key: string;
  result: Promise<T>;
  stopper: AbortController;
  /** This many callers still want the result. */
  wanted: number;
}

/** Remembers the last piece of work asked for, so that callers share it. It stops once every one of them has aborted. */
export class SharedWork<T> {
  private last?: Entry<T>;

  get(key: string, work: (signal: AbortSignal) => Promise<T>, signal?: AbortSignal): Promise<T> {
    const entry = this.last?.key === key ? this.last : this.start(key, work);
    entry.wanted += 1;
    signal?.addEventListener('abort', async () => {
      // A screen that changes its mind aborts first and asks again at once, perhaps for the same work.
      await Promise.resolve();
      if (--entry.wanted === 0) this.stop(entry);
    });
    return entry.result;
  }

  private start(key: string, work: (signal: AbortSignal) => Promise<T>): Entry<T> {
    const stopper = new AbortController();
    const entry = { key, stopper, wanted: 0, result: work(stopper.signal) };
    // A result is kept for whoever asks next. A failure is not, so that Retry tries again.
    entry.result.then(
      () => (entry.wanted = Infinity),
      () => this.stop(entry),
    );
    this.last = entry;
    return entry;
  }

  private stop(entry: Entry<T>): void {
    entry.stopper.abort();
    if (this.last === entry) this.last = undefined;
  }
}
