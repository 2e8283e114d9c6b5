import { useEffect, useEffectEvent, useState } from 'react';

/** `signal` aborts once the result is no longer wanted. */
type Work<T> = (signal: AbortSignal) => Promise<T>;

interface Outcome<T> {
  value?: T;
  failure?: { cause: unknown };
}

export interface Result<T> extends Outcome<T> {
  retry(): void;
  /** Call this if the value turns out to be unusable. */
  fail(cause?: unknown): void;
}

/**
 * Runs `work` whenever it changes, and returns its outcome, never an earlier one's. `release` gets each value
 * once it is no longer wanted, even one that came too late to be shown.
 */
export function useResult<T>(work: Work<T>, release?: (value: T) => void): Result<T> {
  const [attempt, setAttempt] = useState(0);
  const [settled, setSettled] = useState<{ work: Work<T>; attempt: number; outcome: Outcome<T> } | null>(null);
  const releaseValue = useEffectEvent((value: T) => release?.(value));

  useEffect(() => {
    const unwanted = new AbortController();
    const settle = (outcome: Outcome<T>) => unwanted.signal.aborted || setSettled({ work, attempt, outcome });
    const running = work(unwanted.signal);
    running.then(
      (value) => settle({ value }),
      (cause: unknown) => settle({ failure: { cause } }),
    );
    return () => {
      unwanted.abort();
      running.then(
        (value) => releaseValue(value),
        () => {},
      );
    };
  }, [work, attempt]);

  return {
    ...(settled?.work === work && settled.attempt === attempt ? settled.outcome : null),
    retry: () => setAttempt(attempt + 1),
    fail: (cause) => setSettled({ work, attempt, outcome: { failure: { cause } } }),
  };
}
