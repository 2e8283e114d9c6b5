/** The tag inflates this much at a time, so no match reaches further back than one-byte distances allow. */
export const BLOCK_BYTES = 2000;

const MIN_MATCH = 3;
/** Up to this length a match takes two bytes; longer ones take three or more. */
const SHORT_MATCH = 8;
/** This many earlier places are tried for a match. More gains little, and costs time on Hermes. */
const SEARCH_DEPTH = 32;
const HASH_PRIME = 8191;

/** Compresses one block into a bare LZO1X stream. */
export function compressBlock(block: Uint8Array): Uint8Array {
  const size = block.length;
  const earlier = linkRepeats(block);
  const out = roomFor(block);
  let written = 0;
  let literalStart = 0;
  // A match is held for one step, in case a longer one starts at the next byte.
  let heldLength = 0;
  let heldDistance = 0;

  for (let at = 0; at < size; at++) {
    let length = heldLength || MIN_MATCH - 1;
    let distance = 0;
    let from = earlier[at] - 1;
    for (let tries = SEARCH_DEPTH; from >= 0 && tries > 0 && at + length < size; tries -= 1) {
      if (block[from + length] === block[at + length]) {
        let same = 0;
        while (at + same < size && block[from + same] === block[at + same]) same += 1;
        if (same > length) {
          length = same;
          distance = at - from;
        }
      }
      from = earlier[from] - 1;
    }

    if (distance > 0) {
      heldLength = length;
      heldDistance = distance;
    } else if (heldLength > 0) {
      written = writeLiterals(out, written, block, literalStart, at - 1);
      written = writeMatch(out, written, heldLength, heldDistance - 1);
      literalStart = at - 1 + heldLength;
      at = literalStart - 1;
      heldLength = 0;
    }
  }
  return endStream(out, writeLiterals(out, written, block, literalStart, size));
}

/** Returns the plainest LZO1X stream of a block, which any decoder should take. */
export function literalBlock(block: Uint8Array): Uint8Array {
  const out = roomFor(block);
  return endStream(out, writeLiterals(out, 0, block, 0, block.length));
}

function roomFor({ length }: Uint8Array): Uint8Array {
  return new Uint8Array(length + (length >> 3) + 16);
}

function endStream(out: Uint8Array, at: number): Uint8Array {
  out[at] = 0x11;
  return out.subarray(0, at + 3);
}

/** Gives each place 1 + the last place before it whose three bytes hash alike, or 0. */
function linkRepeats(block: Uint8Array): Uint16Array {
  const size = block.length;
  const prime = HASH_PRIME;
  const latest = new Uint16Array(prime);
  const earlier = new Uint16Array(size);
  let three = (block[0] << 8) | block[1];
  for (let at = 0; at + 2 < size; at++) {
    three = ((three & 0xffff) << 8) | block[at + 2];
    const hash = three % prime;
    earlier[at] = latest[hash];
    latest[hash] = at + 1;
  }
  return earlier;
}

function writeLiterals(out: Uint8Array, at: number, block: Uint8Array, start: number, end: number): number {
  const count = end - start;
  if (count === 0) return at;
  if (at === 0 && count <= 238) out[at++] = 17 + count;
  else if (count <= 3) out[at - 2] |= count;
  else if (count <= 18) out[at++] = count - 3;
  else at = writeLongForm(out, at + 1, count - 18);
  for (let from = start; from < end; from++) out[at++] = block[from];
  return at;
}

function writeMatch(out: Uint8Array, at: number, length: number, offset: number): number {
  if (length <= SHORT_MATCH) {
    out[at] = ((length - 1) << 5) | ((offset & 7) << 2);
    out[at + 1] = offset >> 3;
    return at + 2;
  }
  out[at++] = length <= 33 ? 32 | (length - 2) : 32;
  if (length > 33) at = writeLongForm(out, at, length - 33);
  out[at] = offset << 2;
  out[at + 1] = offset >> 6;
  return at + 2;
}

/** A zero stands for 255, and `out` starts as zeros. */
function writeLongForm(out: Uint8Array, at: number, count: number): number {
  const zeros = Math.floor((count - 1) / 255);
  out[at + zeros] = count - zeros * 255;
  return at + zeros + 1;
}
