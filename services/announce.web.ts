/** A browser's screen reader follows the live regions instead. */
export function announce(): void {}
