import { isWholeImage } from '@/utils/whole-image';
import * as fc from 'fast-check';
import { encode } from 'jpeg-js';
import { paint, toPng } from '../support/raster';

const pixels = paint(24, 16, (x, y) => [x * 10, y * 15, x * y]);
const jpeg = encode(pixels, 80).data;
const latin1 = (text) => Buffer.from(text, 'latin1');

const images = {
  PNG: toPng(pixels),
  JPEG: jpeg,
  'JPEG with a thumbnail': Buffer.concat([latin1('\xff\xd8\xff\xe1\0\x06\xff\xd8\xff\xd9'), jpeg.subarray(2)]),
  // Only the containers, since nothing looks inside them.
  WebP: latin1('RIFF\x10\0\0\0WEBPVP8L\x04\0\0\0dots'),
  GIF: latin1('GIF89a,;dots\0;'),
  AVIF: latin1('\0\0\0\x10ftypavif\0\0\0\0\0\0\0\x14mdatsome of dots'),
  'HEIC with a long length': latin1('\0\0\0\x10ftypheic\0\0\0\0\0\0\0\x01mdat\0\0\0\0\0\0\0\x14dots'),
};

test.each(Object.entries(images))('a %s is whole, and no first part of it is', (_, bytes) => {
  expect(isWholeImage(bytes)).toBe(true);
  expect([...bytes.keys()].filter((length) => isWholeImage(bytes.subarray(0, length)))).toEqual([]);
});

test.each(['PNG', 'JPEG'])('a %s may have data after its end, but not zeros in place of its second half', (name) => {
  expect(isWholeImage(Buffer.concat([images[name], latin1('a motion photo')]))).toBe(true);
  expect(isWholeImage(Buffer.from(images[name]).fill(0, images[name].length >> 1))).toBe(false);
});

test('noise after any first bytes gets an answer', () => {
  const starts = fc.constantFrom(...Object.values(images).map((bytes) => bytes.subarray(0, 12)));
  fc.assert(
    fc.property(
      starts,
      fc.uint8Array(),
      (start, noise) => typeof isWholeImage(Buffer.concat([start, noise])) === 'boolean',
    ),
    { seed: 1, numRuns: 500 },
  );
});
