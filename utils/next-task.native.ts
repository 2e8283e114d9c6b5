/** A phone's timers wait for the next display frame. Its idle callbacks run as soon as nothing else is waiting. */
export function nextTask(): Promise<unknown> {
  return new Promise((resume) => requestIdleCallback(resume));
}
