interface Entry<T> {
  key: string;
  result: Promise<T>;
  /** Null once something depends on the result. */
  superseder: AbortController | null;
}

/** Remembers the last piece of work asked for. Asking for another stops it, unless it was ever required. */
export class Latest<T> {
  private entry: Entry<T> | null = null;

  get(key: string, isRequired: boolean, work: (signal: AbortSignal) => Promise<T>): Promise<T> {
    if (this.entry?.key !== key) {
      this.entry?.superseder?.abort();
      const superseder = new AbortController();
      const entry = { key, superseder, result: work(superseder.signal) };
      // A failure is not remembered, so that Retry tries again.
      entry.result.catch(() => {
        if (this.entry === entry) this.entry = null;
      });
      this.entry = entry;
    }
    if (isRequired) this.entry.superseder = null;
    return this.entry.result;
  }
}
