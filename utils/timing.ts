export class AbortedError extends Error {}
export class TimeoutError extends Error {
  message = 'No answer in time';
}

/** Settles as `work` does, unless `limitMs` pass or `signal` aborts first. A late result is dropped. */
export function withTimeout<T>(limitMs: number, work: Promise<T>, signal?: AbortSignal): Promise<T> {
  return new Promise((resolve, reject) => {
    const settle =
      <V>(finish: (value: V) => void) =>
      (value: V) => {
        clearTimeout(timer);
        signal?.removeEventListener('abort', abort);
        finish(value);
      };
    const fail = settle(reject);
    const abort = () => fail(new AbortedError());
    const timer = setTimeout(() => fail(new TimeoutError()), limitMs);
    signal?.addEventListener('abort', abort);
    work.then(settle(resolve), fail);
    if (signal?.aborted) abort();
  });
}

/** Waits for `event`, but for no longer than `limitMs`. Throws if `signal` aborts. */
export async function waitUpTo(limitMs: number, event: Promise<unknown>, signal?: AbortSignal): Promise<void> {
  try {
    await withTimeout(limitMs, event, signal);
  } catch (error) {
    if (!(error instanceof TimeoutError)) throw error;
  }
}

export function pause(ms: number, signal?: AbortSignal): Promise<void> {
  return waitUpTo(ms, new Promise(() => {}), signal);
}

const RETRY_MS = 2000;

/** Returns a function that runs `work` in a moment, and again until it succeeds. A second call restarts the wait. */
export function retrier(work: () => Promise<unknown>): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  return function tryLater() {
    clearTimeout(timer);
    timer = setTimeout(() => work().catch(tryLater), RETRY_MS);
  };
}
