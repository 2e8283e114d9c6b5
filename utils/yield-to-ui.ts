import { AbortedError } from './timing';

/** Long work awaits this between pieces. It lets taps through, and throws once the work is no longer wanted. */
export type YieldToUi = () => Promise<void> | void;

const SLICE_MS = 25;

/**
 * A slice ends by waiting for a timer, since on iOS a chain of idle callbacks would starve every timer. A phone's timers
 * wait for the display, so it is set as the slice begins, and is due by its end.
 */
export function createYieldToUi(signal?: AbortSignal): YieldToUi {
  let sliceEnd = 0;
  let turn: Promise<unknown>;
  function beginSlice(): void {
    sliceEnd = performance.now() + SLICE_MS;
    turn = new Promise((resume) => setTimeout(resume, 0)).then(() => (sliceEnd = 0));
  }
  beginSlice();
  return async () => {
    if (performance.now() >= sliceEnd) await turn.then(beginSlice);
    if (signal?.aborted) throw new AbortedError();
  };
}

const BAND_PIXELS = 16_000;

/** Runs `work` over bands of rows, each a few milliseconds long on a phone. */
export async function forEachBand(
  rows: number,
  rowPixels: number,
  yieldToUi: YieldToUi | undefined,
  work: (firstRow: number, endRow: number) => void,
): Promise<void> {
  const bandRows = Math.ceil(BAND_PIXELS / rowPixels);
  for (let row = 0; row < rows; row += bandRows) {
    work(row, Math.min(rows, row + bandRows));
    await yieldToUi?.();
  }
}
