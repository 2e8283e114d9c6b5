/** Returns whether an image's file is complete. A decoder would often draw half of a cut one, and not complain. */
export function isWholeImage(bytes: Uint8Array): boolean {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const textAt = (at: number, length: number): string => String.fromCharCode(...bytes.subarray(at, at + length));
  let at = 0;

  if (textAt(0, 4) === '\x89PNG') {
    for (at = 8; at + 12 <= bytes.length; at += view.getUint32(at) + 12) if (textAt(at + 4, 4) === 'IEND') return true;
    return false;
  }
  if (textAt(0, 2) === '\xff\xd8') return hasJpegEnd(bytes);
  if (textAt(0, 4) === 'RIFF' && textAt(8, 4) === 'WEBP') return view.getUint32(4, true) + 8 <= bytes.length;
  if (textAt(0, 4) === 'GIF8') return textAt(bytes.length - 2, 2) === '\0;';
  if (textAt(4, 4) !== 'ftyp') return false;
  // AVIF and HEIC are a row of boxes. A length of 0 runs to the end, and 1 says that a longer length follows.
  let hasPixels = false;
  while (at + 16 <= bytes.length) {
    hasPixels ||= textAt(at + 4, 4) === 'mdat';
    at += view.getUint32(view.getUint32(at) === 1 ? at + 12 : at) || bytes.length - at;
  }
  return hasPixels && at <= bytes.length;
}

/** The end marker counts only after the scan starts, since a thumbnail in the header has its own. Cameras add data after it. */
function hasJpegEnd(bytes: Uint8Array): boolean {
  let scan = 2;
  while (bytes[scan] === 0xff && bytes[scan + 1] !== 0xda) {
    scan += bytes[scan + 1] === 0xff ? 1 : 2 + ((bytes[scan + 2] << 8) | bytes[scan + 3]);
  }
  for (let at = bytes.length - 2; at > scan; at--) if (bytes[at] === 0xff && bytes[at + 1] === 0xd9) return true;
  return false;
}
