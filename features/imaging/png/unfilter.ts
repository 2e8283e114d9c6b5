const SUB = 1;
const UP = 2;
const AVERAGE = 3;
const PAETH = 4;

/** Undoes a PNG row filter in place. `above` is the row before, already unfiltered. Each has a buffer of its own. */
export function unfilterRow(filter: number, row: Uint8Array, above: Uint8Array, pixelBytes: number): void {
  if (filter === 0) return;
  if (filter > PAETH) throw new Error('The PNG has an unknown row filter');
  if (filter === PAETH || pixelBytes % 4 !== 0) unfilterBytes(filter, row, above, pixelBytes);
  else unfilterWords(filter, new Int32Array(row.buffer), new Int32Array(above.buffer), pixelBytes / 4);
}

/** Four bytes at a time, with no carry from one into the next. */
function unfilterWords(filter: number, row: Int32Array, above: Int32Array, pixelWords: number): void {
  const length = row.length;
  for (let lane = 0; lane < pixelWords; lane++) {
    let left = 0;
    for (let at = lane; at < length; at += pixelWords) {
      let guess = filter === SUB ? left : above[at];
      if (filter === AVERAGE) guess = ((left & guess) + (((left ^ guess) >> 1) & 0x7f7f7f7f)) | 0;
      const word = row[at];
      row[at] = left =
        word === 0 ? guess : ((word & 0x7f7f7f7f) + (guess & 0x7f7f7f7f)) ^ ((word ^ guess) & ~0x7f7f7f7f);
    }
  }
}

function unfilterBytes(filter: number, row: Uint8Array, above: Uint8Array, pixelBytes: number): void {
  const length = row.length;
  // One channel at a time, so that the neighbours to the left stay in locals.
  for (let channel = 0; channel < pixelBytes; channel++) {
    let left = 0;
    let corner = 0;
    if (filter === SUB) {
      for (let at = channel; at < length; at += pixelBytes) row[at] = left += row[at];
    } else if (filter === UP) {
      for (let at = channel; at < length; at += pixelBytes) row[at] += above[at];
    } else if (filter === AVERAGE) {
      for (let at = channel; at < length; at += pixelBytes)
        row[at] = left = (row[at] + ((left + above[at]) >> 1)) & 255;
    } else {
      for (let at = channel; at < length; at += pixelBytes) {
        const up = above[at];
        if (up !== corner) {
          const offLeft = up - corner;
          const offUp = left - corner;
          const offCorner = offLeft + offUp;
          const fromLeft = offLeft * offLeft;
          const fromUp = offUp * offUp;
          const fromCorner = offCorner * offCorner;
          if (fromLeft > fromUp || fromLeft > fromCorner) left = fromUp <= fromCorner ? up : corner;
          corner = up;
        }
        row[at] = left = (row[at] + left) & 255;
      }
    }
  }
}
