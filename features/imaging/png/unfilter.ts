const [SUB, UP, AVERAGE, PAETH] = [1, 2, 3, 4];

/** Takes each line in turn: a filter's number, then its bytes. The row that it gives lasts until the next. */
type Unfilter = (line: Uint8Array) => Uint8Array;

/** Pixels are padded to whole words, to be worked on four bytes at a time. The padding is 255, and so serves as alpha. */
export function createUnfilter(rowBytes: number, pixelBytes: number): Unfilter {
  const pixelWords = Math.ceil(pixelBytes / 4);
  const length = (rowBytes / pixelBytes) * pixelWords * 4;
  const changes = new Uint8Array(length);
  const row = changes.map((_, at) => (at % (pixelWords * 4) < pixelBytes ? 0 : 255));
  const [changeWords, rowWords] = [changes, row].map(({ buffer }) => new Int32Array(buffer));
  const outside = rowWords.slice(0, pixelWords);
  return (line) => {
    if (line[0] > PAETH) throw new Error('The PNG has an unknown row filter');
    if (length === rowBytes) changes.set(line.subarray(1));
    else for (let at = 0; at < pixelBytes; at++) copyChannel(line, at + 1, pixelBytes, changes, at, pixelWords * 4);
    outside.forEach((word, lane) => unfilterLane(line[0], changeWords, rowWords, lane, pixelWords, word));
    return row;
  };
}

export function copyChannel(
  from: Uint8Array,
  at: number,
  step: number,
  to: Uint8Array,
  out: number,
  outStep: number,
): void {
  for (const length = from.length; at < length; at += step, out += outStep) to[out] = from[at];
}

/** Unfilters one word of every pixel. `row` holds the row above at first. No carry passes from one byte to the next. */
function unfilterLane(
  filter: number,
  changes: Int32Array,
  row: Int32Array,
  lane: number,
  step: number,
  outside: number,
): void {
  const [sub, above, average, paeth] = [SUB, UP, AVERAGE, PAETH];
  let left = outside;
  let corner = outside;
  for (let at = lane, length = row.length; at < length; at += step) {
    const up = row[at];
    let guess = left;
    let differs = 0;
    if (filter === paeth) differs = up ^ corner;
    else if (filter === average) guess = (left & up) + (((left ^ up) >> 1) & 0x7f7f7f7f);
    else if (filter !== sub) guess = filter === above ? up : outside;
    // Paeth's choice, the neighbour nearest to left + up − corner, depends only on the ratio of two steps.
    for (let shift = 0; differs !== 0; shift += 8, differs >>>= 8) {
      const base = (corner >> shift) & 255;
      const toLeft = ((left >> shift) & 255) - base;
      const toUp = ((up >> shift) & 255) - base;
      const ratio = toLeft / toUp;
      if (ratio < 1 && ratio > -2) guess += (ratio < -0.5 ? -toLeft : toUp - toLeft) << shift;
    }
    corner = up;
    const change = changes[at];
    row[at] = left = ((change & 0x7f7f7f7f) + (guess & 0x7f7f7f7f)) ^ ((change ^ guess) & ~0x7f7f7f7f);
  }
}
