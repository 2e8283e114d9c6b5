// Native errors reach JavaScript as text: Android's errno, iOS's two wordings, and a browser's error by its name.
const SIGNS = /ENOSPC|no space left|enough space|out of space|QuotaExceededError/i;

/** Returns whether a write failed for lack of room, by this error or by one that caused it. */
export function isDiskFull(error: unknown): boolean {
  return SIGNS.test(String(error)) || (error instanceof Error && isDiskFull(error.cause));
}
