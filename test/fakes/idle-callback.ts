// React Native's preset has none. It keeps the clock's own timer, so that a test can slow the app's.
let startTimer = null;

Object.assign(globalThis, { requestIdleCallback: (run) => (startTimer ?? setTimeout)(run, 0) });

/** As on a phone, where even `setTimeout(0)` waits for the display. Gives a way back. */
export function makeTimersWaitForFrames(frameMs: number): () => void {
  const original = (startTimer = setTimeout);
  globalThis.setTimeout = (run, ms = 0) => original(run, ms + frameMs - ((Date.now() + ms) % frameMs));
  return () => {
    globalThis.setTimeout = original;
    startTimer = null;
  };
}
