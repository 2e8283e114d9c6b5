import { findModel } from '@/features/devices/models';
import { panelSize, WHOLE } from '@/features/imaging/crop';
import { frameFromPixels } from '@/features/imaging/frame-from-pixels';
import { looks } from '@/features/imaging/recipe';
import * as fc from 'fast-check';
import jsQR from 'jsqr';
import { readdirSync, readFileSync } from 'node:fs';
import { opened } from '../support/opened';
import { colorAt, coverFit, inked, paint, readPicture, resample, turnClockwise } from '../support/raster';

const [BLACK, WHITE, YELLOW, RED, BLUE] = [0, 1, 2, 3, 4];
const CASE = findModel('case-3.7-color4');
const SIX = { ...findModel('demo-color6'), widthPx: 240, heightPx: 416 };
const fixture = (path) => readPicture(`${__dirname}/../fixtures/${path}`);
const shownAs = async (look, pixels, model = CASE) =>
  (await frameFromPixels(pixels, { look, margin: 'white' }, model)).shown;

/** The share of each ink in a box, which is all of the picture by default. */
function shares({ width, height, indices }, [left, top, right, bottom] = [0, 0, width, height]) {
  const counts = new Array(6).fill(0);
  for (let y = top; y < bottom; y++) for (let x = left; x < right; x++) counts[indices[y * width + x]]++;
  return counts.map((count) => count / (right - left) / (bottom - top));
}

test('any picture of any size gives a frame of inks in every look, and is itself left alone', async () => {
  const models = ['sign-2.9-bw', 'demo-gray4', 'sign-2.9-color4', 'demo-color6'].map((id) => ({
    ...findModel(id),
    widthPx: 40,
    heightPx: 40,
  }));
  const side = fc.integer({ min: 1, max: 40 });
  const colors = fc.array(fc.tuple(fc.nat(255), fc.nat(255), fc.nat(255)), { minLength: 1, maxLength: 5 });
  await fc.assert(
    fc.asyncProperty(
      side,
      side,
      side,
      colors,
      fc.constantFrom(...looks),
      fc.constantFrom(...models),
      async (width, height, patch, palette, look, model) => {
        const draw = () =>
          paint(width, height, (x, y) => palette[(((x / patch) | 0) + ((y / patch) | 0)) % palette.length]);
        const pixels = draw();
        const shown = await shownAs(look, pixels, model);
        expect(Math.max(...shown.indices)).toBeLessThan(model.palette.length);
        expect(Buffer.compare(pixels.data, draw().data)).toBe(0);
        // The margin is one solid ink.
        const white = model.palette.findIndex(([, , blue]) => blue === 255);
        if (width < 39) expect(shares(shown, [0, 0, 1, 40])[white]).toBe(1);
      },
    ),
    { seed: 1, numRuns: 300 },
  );
});

describe('Photo', () => {
  test.each(['dim-coffee.jpg', 'dim-portrait.jpg'])('lifts %s out of the black, and Brighter further', async (name) => {
    const pixels = fixture(`hard/${name}`);
    const [plain, photo, brighter] = await Promise.all(
      ['as-is', 'photo', 'brighter'].map(async (look) => 1 - shares(await shownAs(look, pixels))[BLACK]),
    );
    expect(photo).toBeGreaterThan(plain * 2.5);
    expect(brighter).toBeGreaterThan(photo * 1.15);
  });

  test('a noon sky is day without a blue ink and blue with one, and leaves no fringe on a wall', async () => {
    const pixels = fixture('hard/blue-sky.png');
    const [sky, wallTop, wall] = [
      [0, 240, 140, 295],
      [0, 308, 140, 320],
      [0, 380, 140, 392],
    ];
    const shown = await shownAs('photo', pixels);
    expect(shares(shown, sky)[WHITE]).toBeGreaterThan(0.4);
    expect(shares(shown, wallTop)[RED]).toBeCloseTo(shares(shown, wall)[RED], 1);
    expect(shares(await shownAs('photo', pixels, SIX), sky)[BLUE]).toBeGreaterThan(0.6);
  });

  test.each([CASE, SIX])('a grey photo takes no coloured ink on $colorMode', async (model) => {
    const color = coverFit(fixture('photos/astronaut.png'), panelSize(model));
    const grey = paint(240, 416, (x, y) => [2, 0, x % 3].map((tint) => Math.min(255, colorAt(color, x, y)[1] + tint)));
    const [black, white] = shares(await shownAs('photo', grey, model));
    expect(Math.min(black, white)).toBeGreaterThan(0.2);
    expect(black + white).toBeCloseTo(1, 9);
  });

  test.each([
    ['a dusk sky', [0.75, 0.9, 1.3]],
    ['a grey wall', [1, 1, 1]],
  ])('%s comes out of the black with no warm fringe', async (_, tint) => {
    const shown = await shownAs(
      'photo',
      paint(240, 416, (x, y) => (y < 300 ? tint.map((share) => (share * (y + x / 8)) / 2) : [255, 190, 120])),
    );
    // The outermost columns lose their error off the sides, and so take a few red dots at any tone.
    const sky = shares(shown, [4, 0, 236, 290]);
    expect(shares(shown, [0, 0, 240, 20])[BLACK]).toBe(1);
    expect(sky[WHITE]).toBeGreaterThan(0.05);
    expect(sky[RED] + sky[YELLOW]).toBe(0);
  });

  test('dark skin is not crushed with the shadows', async () => {
    const shown = await shownAs(
      'photo',
      paint(240, 416, (x) => (x < 120 ? [62, 38, 28] : [240, 240, 240])),
    );
    expect(shares(shown, [0, 0, 100, 416])[BLACK]).toBeLessThan(0.95);
  });
});

describe('Text', () => {
  /** Rows of strokes two dots wide, on any ground. */
  const written = (groundAt, inkAt) => {
    const isStroke = (x, y) => x > 20 && x < 220 && y > 20 && y < 400 && x % 6 < 2 && y % 30 < 10;
    return { isStroke, pixels: paint(240, 416, (x, y) => (isStroke(x, y) ? inkAt : groundAt)(x, y)) };
  };
  const grey = (level) => [level, level, level];

  test.each([
    ['grey on cream', () => [250, 241, 220], () => grey(165), WHITE, BLACK],
    ['grey in dark mode', () => [28, 28, 30], () => grey(120), BLACK, WHITE],
    ['blue in dark mode', () => [28, 28, 30], () => [10, 132, 255], BLACK, WHITE],
    ['white on a red header', () => [211, 47, 47], () => grey(255), RED, WHITE],
    ['black on yellow', () => [255, 204, 0], () => grey(0), YELLOW, BLACK],
    ['red on white', () => grey(255), () => [220, 40, 40], WHITE, RED],
    ['yellow on white', () => grey(255), () => [240, 200, 0], WHITE, BLACK],
    ['ink on a page that is half in shadow', (x) => grey(80 + x * 0.6), (x) => grey(20 + x * 0.2), WHITE, BLACK],
  ])('%s comes out dot for dot', async (_, groundAt, inkAt, ground, ink) => {
    const { isStroke, pixels } = written(groundAt, inkAt);
    const { indices } = await shownAs('text', pixels);
    expect(indices.filter((index, at) => index !== (isStroke(at % 240, (at / 240) | 0) ? ink : ground))).toHaveLength(
      0,
    );
  });

  test.each([
    ['lilac on black', grey(18), [187, 134, 252]],
    ['blue on navy', [0, 53, 128], [0, 113, 194]],
    ['red on yellow', [255, 204, 0], [212, 5, 17]],
  ])('white words stand out from a tight bubble, %s', async (_, page, bubble) => {
    const isBubble = (x, y) => x >= 40 && x < 200 && y >= 100 && y < 120;
    const isStroke = (x, y) => x >= 46 && x < 194 && y >= 105 && y < 115 && x % 5 < 2;
    const shown = await shownAs(
      'text',
      paint(240, 416, (x, y) => (isStroke(x, y) ? grey(255) : isBubble(x, y) ? bubble : page)),
    );
    const [stroke, ground] = [new Set(), new Set()];
    for (let y = 102; y < 118; y++)
      for (let x = 44; x < 196; x++) (isStroke(x, y) ? stroke : ground).add(shown.indices[y * 240 + x]);
    expect([stroke.size, ground.size, new Set([...stroke, ...ground]).size]).toEqual([1, 1, 2]);
  });

  test('a pale card leaves no halo on a white page', async () => {
    const pixels = paint(240, 416, (x, y) => grey(x > 50 && x < 190 && y > 100 && y < 300 ? 205 : 255));
    expect(shares(await shownAs('text', pixels))[WHITE]).toBe(1);
  });

  test.each([0, 1])('bars a dot and a half wide keep their widths, after %i turns', async (turns) => {
    const bars = resample(
      paint(320, 80, (x) => grey(x % 6 < 3 ? 0 : 255)),
      { width: 160, height: 160 },
    );
    const shown = await shownAs('text', turns ? turnClockwise(bars) : bars);
    expect(shares(shown, [70, 160, 166, 256])[BLACK]).toBeCloseTo(0.5, 1);
  });

  const screenshots = ['screenshots', 'notes'].flatMap((folder) =>
    JSON.parse(readFileSync(`${__dirname}/../fixtures/${folder}/expected.json`, 'utf8')).map((item) => ({
      ...item,
      path: `${folder}/${item.file}`,
    })),
  );

  test.each(screenshots.filter(({ file }) => /^(dark.jpg|green|pass-0|chat-1\.|card-9|note-2|wallet-5)/.test(file)))(
    '$path opens whole as Text, and its QR code scans',
    async ({ path, code }) => {
      const { recipe, frame } = await opened(fixture(path), CASE);
      expect(recipe).toMatchObject({ look: 'text', scale: WHOLE });
      if (!code?.includes(':')) return;
      const { width, height, data } = resample(inked(frame.shown), { width: 720, height: 1248 });
      expect(jsQR(new Uint8ClampedArray(data), width, height)?.data).toBe(code);
    },
  );
});

describe('a picture opens', () => {
  const recipeOf = async (pixels) => (await opened(pixels, CASE)).recipe;

  test.each([
    ['photos/astronaut.png', 'photo', 1, 'white'],
    ['photos/coffee.png', 'photo', 1, 'black'],
    ['hard/dim-portrait.jpg', 'photo', 1, 'black'],
    ['hard/blue-sky.png', 'photo', 1, 'white'],
    ['hard/wide-banner.png', 'text', WHOLE, 'white'],
    ['screenshots/navy.jpg', 'text', WHOLE, 'black'],
    ['photos/flat-art.png', 'as-is', WHOLE, 'white'],
    ['awkward/fine-stripes.png', 'as-is', 1, 'white'],
    ['hard/white-logo.png', 'as-is', WHOLE, 'black'],
    ['awkward/card-transparent.png', 'as-is', WHOLE, 'white'],
  ])('%s as %s', async (path, look, scale, margin) => {
    expect(await recipeOf(fixture(path))).toMatchObject({ look, scale, margin });
  });

  test('our artwork As is, even from the album', async () => {
    const folder = `${__dirname}/../../content/artwork/thumbs`;
    const found = await Promise.all(
      readdirSync(folder).map(async (name) => (await recipeOf(readPicture(`${folder}/${name}`))).look),
    );
    expect(found).toEqual(new Array(13).fill('as-is'));
  });

  test('a dark figure with a white middle on white, though most of it is pale', async () => {
    const sticker = paint(300, 300, (x, y) => {
      const radius = Math.hypot(x - 150, y - 150);
      return radius < 130 ? [255, 255, 255] : [0, 0, 0, radius < 140 ? 255 : 0];
    });
    expect(await recipeOf(sticker)).toMatchObject({ scale: WHOLE, margin: 'white' });
  });
});
