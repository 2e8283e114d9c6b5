/** Resolves once whatever was waiting, such as a tap, has had its turn. */
export function nextTask(): Promise<unknown> {
  return new Promise((resume) => setTimeout(resume, 0));
}
