import { nextTask } from './next-task';
import { AbortedError } from './timing';

/** Awaited between pieces of long work. It lets taps through, and throws once the work is no longer wanted. */
export type Pace = () => Promise<void> | void;

const SLICE_MS = 25;

export function createPace(signal?: AbortSignal): Pace {
  let sliceStart = Date.now();
  return async () => {
    if (Date.now() - sliceStart >= SLICE_MS) {
      await nextTask();
      sliceStart = Date.now();
    }
    if (signal?.aborted) throw new AbortedError();
  };
}

const BAND_PIXELS = 16_000;

/** Runs `work` over bands of rows, each a few milliseconds long on a phone. */
export async function inBands(
  rows: number,
  rowPixels: number,
  pace: Pace | undefined,
  work: (firstRow: number, endRow: number) => void,
): Promise<void> {
  const bandRows = Math.ceil(BAND_PIXELS / rowPixels);
  for (let row = 0; row < rows; row += bandRows) {
    work(row, Math.min(rows, row + bandRows));
    await pace?.();
  }
}
