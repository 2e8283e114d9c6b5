import { findModel } from '@/features/devices/models';
import { blendDots } from '@/features/imaging/blend-dots';
import { dither } from '@/features/imaging/dither';
import { decodePng } from '@/features/imaging/png/decode';
import { encodeColorPng, encodeInkPng } from '@/features/imaging/png/encode';
import { buf as crc32 } from 'crc-32';
import { decode, encode } from 'fast-png';
import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { deflateSync } from 'node:zlib';
import { PNG } from 'pngjs';
import { colorAt, fromPng, inked, paint, toPng } from '../support/raster';

// Odd, so that rows of under 8 bits a pixel end inside a byte.
const [WIDTH, HEIGHT] = [37, 23];
const noise = (length) => new Uint8Array(createHash('shake128', { outputLength: length }).digest());
const speckled = { width: WIDTH, height: HEIGHT, data: noise(WIDTH * HEIGHT * 4) };
const photoFile = (name) => new Uint8Array(readFileSync(`${__dirname}/../fixtures/photos/${name}.png`));

function expectPixels(actual, expected, tolerance = 0) {
  expect([actual.width, actual.height, actual.data.length]).toEqual([
    expected.width,
    expected.height,
    expected.data.length,
  ]);
  const worst = actual.data.reduce((most, level, at) => Math.max(most, Math.abs(level - expected.data[at])), 0);
  expect(worst).toBeLessThanOrEqual(tolerance);
}

const expectSameAsPngjs = async (file) => expectPixels(await decodePng(file), fromPng(file));

function words(...values) {
  const bytes = Buffer.alloc(values.length * 4);
  values.forEach((value, index) => bytes.writeInt32BE(value, index * 4));
  return bytes;
}

function chunk(name, body) {
  const named = Buffer.concat([Buffer.from(name), Buffer.from(body)]);
  return Buffer.concat([words(body.length), named, words(crc32(named))]);
}

/** For what pngjs does not write: palettes, depths under 8 bits and faults. */
function handMade({ depth, colorType, filter = 0, interlace = 0 }, ...chunks) {
  const stride = Math.ceil((WIDTH * depth) / 8) + 1;
  const rows = noise(stride * HEIGHT).map((byte, at) => (at % stride ? byte : filter));
  return Buffer.concat([
    Buffer.from('89504e470d0a1a0a', 'hex'),
    chunk('IHDR', [...words(WIDTH, HEIGHT), depth, colorType, 0, 0, interlace]),
    ...chunks,
    chunk('IDAT', deflateSync(rows)),
    chunk('IEND', []),
  ]);
}

describe('decoding', () => {
  const filters = [0, 1, 2, 3, 4];

  describe.each([
    ['grey', 0, 1],
    ['grey with alpha', 4, 2],
    ['RGB', 2, 3],
    ['RGBA', 6, 4],
  ])('%s', (_, colorType, channels) => {
    const write = (bitDepth, filterType) => {
      const data = Buffer.from(noise((WIDTH * HEIGHT * channels * bitDepth) / 8).buffer);
      const options = { colorType, inputColorType: colorType, inputHasAlpha: colorType >= 4, bitDepth, filterType };
      return PNG.sync.write({ width: WIDTH, height: HEIGHT, data }, options);
    };

    test.each(filters)('8 bits, filter %d', (filter) => expectSameAsPngjs(write(8, filter)));

    test.each(filters)('16 bits, filter %d, keeps the high byte', async (filter) => {
      const file = write(16, filter);
      const { data, depth } = decode(file);
      expect(depth).toBe(16);
      const expected = paint(WIDTH, HEIGHT, (x, y) => {
        const at = (y * WIDTH + x) * channels;
        const [first, ...rest] = Array.from(data.subarray(at, at + channels), (sample) => sample >> 8);
        return channels > 2 ? [first, ...rest] : [first, first, first, ...rest];
      });
      expectPixels(await decodePng(file), expected);
    });
  });

  test.each([1, 2, 4, 8])('a palette of %d bits, partly transparent, under every filter', async (depth) => {
    for (const filter of filters)
      await expectSameAsPngjs(
        handMade({ depth, colorType: 3, filter }, chunk('PLTE', noise(3 << depth)), chunk('tRNS', [90])),
      );
  });

  test.each([1, 2, 4])('greys of %d bits, under every filter', async (depth) => {
    for (const filter of filters) await expectSameAsPngjs(handMade({ depth, colorType: 0, filter }));
  });

  test.each(['coffee', 'astronaut', 'flat-art'])('%s.png', (name) => expectSameAsPngjs(photoFile(name)));

  test('a photo as phones write it, with pauses', async () => {
    const coffee = fromPng(photoFile('coffee'));
    const yieldToUi = jest.fn(async () => {});
    expectPixels(await decodePng(toPng(coffee), yieldToUi), coffee);
    expect(yieldToUi.mock.calls.length).toBeGreaterThan(10);
  });
});

describe('Display P3', () => {
  // The sRGB primaries in Display P3, from CSS Color 4's conversion, and neutrals, which the two spaces share.
  const swatches = [
    { p3: [0.91749, 0.20029, 0.13856], srgb: [255, 0, 0] },
    { p3: [0.4584, 0.98526, 0.29829], srgb: [0, 255, 0] },
    { p3: [0, 0, 0.95959], srgb: [0, 0, 255] },
    { p3: [1, 1, 0.3309], srgb: [255, 255, 0] },
    ...[0, 128, 255].map((level) => ({ p3: new Array(3).fill(level / 255), srgb: [level, level, level] })),
    // Outside sRGB, so it clips.
    { p3: [1, 0, 0], srgb: [255, 0, 0] },
  ];

  function iccChunk(redX) {
    const entry = (name, offset) => [Buffer.from(name), words(offset, 20)];
    const xyz = (x) => [Buffer.from('XYZ '), words(0, Math.round(x * 65536), 0, 0)];
    const profile = [
      Buffer.alloc(128),
      words(2),
      ...entry('wtpt', 156),
      ...entry('rXYZ', 176),
      ...xyz(0.9642),
      ...xyz(redX),
    ];
    return chunk('iCCP', Buffer.concat([Buffer.from('Profile\0\0'), deflateSync(Buffer.concat(profile))]));
  }

  function tagged(tag, depth, channels) {
    const samples = swatches
      .flatMap(({ p3 }) => [...p3, 0.6].slice(0, channels))
      .map((value) => Math.round(value * (2 ** depth - 1)));
    const data = (depth === 16 ? Uint16Array : Uint8Array).from(samples);
    const file = encode({ width: swatches.length, height: 1, data, depth, channels });
    const headerEnd = 33;
    return Buffer.concat([file.subarray(0, headerEnd), tag, file.subarray(headerEnd)]);
  }

  describe.each([
    ['cICP', chunk('cICP', [12, 13, 0, 1])],
    ['iCCP', iccChunk(0.5151)],
  ])('named by %s', (_, tag) => {
    // Rounding to 8 bits moves a channel near 0 by a few levels, which the dither's allowance of 7 must cover.
    test.each([
      [8, 3, 7],
      [8, 4, 7],
      [16, 3, 1],
      [16, 4, 1],
    ])('%d bits and %d channels give sRGB within %d', async (depth, channels, tolerance) => {
      const expected = paint(swatches.length, 1, (x) => [...swatches[x].srgb, channels === 4 ? 153 : 255]);
      expectPixels(await decodePng(tagged(tag, depth, channels)), expected, tolerance);
    });
  });

  test.each([
    ['cICP', chunk('cICP', [1, 13, 0, 1])],
    ['iCCP', iccChunk(0.4361)],
  ])('sRGB named by %s is left alone', (_, tag) => expectSameAsPngjs(tagged(tag, 8, 4)));
});

describe('damaged files', () => {
  test('a file cut anywhere before its last row is refused', async () => {
    const file = toPng(speckled);
    // The checksums and the end chunk hold no pixels.
    const trailer = 4 + 4 + 12;
    for (let length = 0; length < file.length - trailer; length += length < 100 ? 1 : 17)
      await expect(decodePng(file.slice(0, length))).rejects.toThrow();
  });

  test('half a photo is refused', async () => {
    const file = photoFile('coffee');
    await expect(decodePng(file.slice(0, file.length >> 1))).rejects.toThrow('cut short');
  });

  test.each([
    ['Not a PNG', Buffer.from('These are words, and no picture.')],
    ['interlaced', handMade({ depth: 8, colorType: 0, interlace: 1 })],
    ['unknown colour type', handMade({ depth: 8, colorType: 5 })],
    ['unknown row filter', handMade({ depth: 8, colorType: 0, filter: 5 })],
  ])('says "%s"', (message, file) => expect(decodePng(file)).rejects.toThrow(message));
});

describe.each(['sign-4.2-bw', 'demo-gray4', 'sign-4.2-color4', 'demo-color6'])('encoding the inks of %s', (modelId) => {
  const { palette } = findModel(modelId);

  const noisy = (width, height) => ({
    width,
    height,
    palette,
    indices: noise(width * height).map((byte) => byte % palette.length),
  });

  test.each([
    [1, 1, 1, 1],
    [WIDTH, HEIGHT, WIDTH, HEIGHT],
    [WIDTH, HEIGHT, WIDTH * 7, HEIGHT * 7],
    [WIDTH, HEIGHT, 101, 63],
    [400, 300, 1014, 761],
  ])('%d×%d, drawn at %d×%d', async (dotsWide, dotsHigh, width, height) => {
    const dots = inked(noisy(dotsWide, dotsHigh));
    const expected = paint(width, height, (x, y) =>
      colorAt(dots, (((x + 0.5) * dotsWide) / width) | 0, (((y + 0.5) * dotsHigh) / height) | 0),
    );
    const file = await encodeInkPng(noisy(dotsWide, dotsHigh), { width, height }, async () => {});
    expectPixels(fromPng(file), expected);
    expectPixels(await decodePng(file), expected);
  });

  test('drawn smaller, a grey keeps its tone', async () => {
    const indices = await dither(
      paint(240, 416, () => [128, 128, 128]),
      findModel(modelId),
    );
    const blended = await blendDots({ width: 240, height: 416, palette, indices }, { width: 23, height: 39 });
    const { data } = fromPng(await encodeColorPng(blended));
    const mean = data.reduce((sum, level, at) => sum + (at % 4 === 1 ? level : 0), 0) / (23 * 39);
    expect(Math.abs(mean - 128)).toBeLessThan(3);
  });
});
