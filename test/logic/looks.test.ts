import { sixInks, twoGreys } from '@/features/devices/inks';
import { findModel } from '@/features/devices/models';
import { panelSize } from '@/features/imaging/crop';
import { frameFromPixels } from '@/features/imaging/frame-from-pixels';
import { photoLook } from '@/features/imaging/looks/photo';
import { measureTone } from '@/features/imaging/looks/photo-tone';
import { looks } from '@/features/imaging/recipe';
import * as fc from 'fast-check';
import { colorAt, coverFit, inked, paint, readPicture, resample, shares, turnClockwise } from '../support/raster';

const [BLACK, WHITE, YELLOW, RED, BLUE] = [0, 1, 2, 3, 4];
const CASE = findModel('case-3.7-color4');
const SIX = { ...findModel('demo-color6'), widthPx: 240, heightPx: 416 };
const SMALL = { ...CASE, widthPx: 120, heightPx: 120 };
const grey = (level) => [level, level, level];
const fixture = (path) => readPicture(`${__dirname}/../fixtures/${path}`);
const shownAs = async (look, pixels, model = CASE) =>
  (await frameFromPixels(pixels, { look, margin: 'white' }, model)).shown;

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
    { seed: 1, numRuns: 150 },
  );
});

describe('Photo', () => {
  const lightOf = ([, white, yellow, red]) => white + yellow * 0.6 + red * 0.134;

  test.each(['dim-coffee.jpg', 'dim-portrait.jpg'])('lifts %s out of the black, and Brighter further', async (name) => {
    const pixels = fixture(`hard/${name}`);
    const [plain, photo, brighter] = await Promise.all(
      ['as-is', 'photo', 'brighter'].map(async (look) => lightOf(shares(await shownAs(look, pixels)))),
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
    const sky = shares(shown, [0, 0, 240, 290]);
    expect(shares(shown, [0, 0, 240, 20])[BLACK]).toBe(1);
    expect(sky[WHITE]).toBeGreaterThan(0.05);
    expect(sky[RED] + sky[YELLOW]).toBe(0);
  });

  /** The lower half is white, so that the picture is well lit. */
  const wellLit = (colorOf) => paint(120, 120, (x, y) => (y < 60 ? colorOf(x, y) : grey(255)));
  const inksOf = async (color, inks = {}) =>
    shares(
      await shownAs(
        'photo',
        wellLit(() => color),
        { ...SMALL, ...inks },
      ),
      [0, 10, 120, 55],
    );
  async function greensAcross(levelAt) {
    const pixels = wellLit((x) => grey(levelAt(x)));
    const developed = await photoLook(pixels, measureTone(pixels, 'photo'), CASE);
    return Array.from({ length: 120 }, (_, x) => (colorAt(developed, x, 20)[1] + colorAt(developed, x, 21)[1]) / 2);
  }

  test('raises fine detail', async () => {
    const greens = await greensAcross((x) => (x % 8 < 2 ? 150 : 160));
    expect(Math.max(...greens) - Math.min(...greens)).toBeGreaterThan(20);
  });

  test('draws no halo or outline at a hard edge', async () => {
    const greens = await greensAcross((x) => (x < 60 ? 100 : 200));
    expect(Math.max(100 - Math.min(...greens), Math.max(...greens) - 200)).toBeLessThan(12);
  });

  test('leaves no bands in a gradient', async () => {
    const greens = await greensAcross((x) => 160 + x / 4);
    expect(Math.max(...greens.map((green, x) => Math.abs(green - 160 - x / 4)))).toBeLessThan(4);
  });

  test('leaves no stripes in an even tone', async () => {
    const pixels = wellLit(() => grey(160));
    const developed = await photoLook(pixels, measureTone(pixels, 'photo'), CASE);
    const [upper, lower] = [20, 21].map((y) => colorAt(developed, 40, y)[1] + colorAt(developed, 41, y)[1]);
    expect(upper).toBe(lower);
  });

  test('brings up a dim scene whose lamp leaves no room for a gain', async () => {
    const shown = await shownAs(
      'photo',
      paint(120, 120, (_, y) => grey(y < 115 ? 50 : 255)),
      SMALL,
    );
    expect(shares(shown, [0, 20, 120, 110])[WHITE]).toBeGreaterThan(0.05);
  });

  test.each([
    ['red ink', CASE.palette[RED], RED, 1],
    ['yellow ink', CASE.palette[YELLOW], YELLOW, 1],
    ['a red brighter than the ink', [250, 30, 30], RED, 0.95],
    ['a violet pink', [240, 130, 230], RED, 0.2],
    ['grass', [90, 170, 40], YELLOW, 0.3],
  ])('%s keeps its colour', async (_, color, ink, least) => {
    expect((await inksOf(color))[ink]).toBeGreaterThanOrEqual(least);
  });

  test('on six inks, a bright red stays red, an amber takes no white, and skin is not yellowed', async () => {
    expect((await inksOf([250, 30, 30], sixInks))[RED]).toBeGreaterThan(0.95);
    expect((await inksOf([255, 190, 0], sixInks))[WHITE]).toBeLessThan(0.01);
    expect((await inksOf([250, 180, 150], sixInks))[YELLOW]).toBeLessThan(0.15);
  });

  test.each([
    ['navy', [10, 20, 60]],
    ['a deep olive', [30, 30, 8]],
  ])('%s stays dark, with no pale specks', async (_, color) => {
    const [, white, yellow] = await inksOf(color);
    expect(white + yellow).toBeLessThan(0.003);
  });

  test('an ink stays that ink in a dim picture that is lifted', async () => {
    const pixels = paint(240, 416, (_, y) => (y < 40 ? SIX.palette[BLUE] : grey(40)));
    expect(shares(await shownAs('photo', pixels, SIX), [0, 0, 240, 40])[BLUE]).toBe(1);
  });

  test('grass does not drain the red from the skin below it', async () => {
    const shown = await shownAs(
      'photo',
      paint(120, 120, (_, y) => (y < 60 ? [120, 190, 60] : [220, 160, 130])),
      SMALL,
    );
    expect(shares(shown, [0, 60, 120, 64])[RED]).toBeGreaterThan(shares(shown, [0, 90, 120, 120])[RED] / 2);
  });

  test('a warm shadow is drawn in red with no white speck, and keeps its light', async () => {
    const inks = await inksOf([90, 33, 33]);
    expect(inks[WHITE]).toBe(0);
    expect(lightOf(inks)).toBeGreaterThan(0.025);
  });

  test.each([{}, twoGreys])('a deep grey shadow has no specks', async (inks) => {
    expect((await inksOf(grey(24), inks))[BLACK]).toBeGreaterThan(0.999);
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
  /** Rows of strokes two dots wide, on any background. */
  const written = (groundAt, inkAt) => {
    const isStroke = (x, y) => x > 20 && x < 220 && y > 20 && y < 400 && x % 6 < 2 && y % 30 < 10;
    return { isStroke, pixels: paint(240, 416, (x, y) => (isStroke(x, y) ? inkAt : groundAt)(x, y)) };
  };

  test.each([
    ['grey on cream', () => [250, 241, 220], () => grey(165), WHITE, BLACK],
    ['grey in dark mode', () => [28, 28, 30], () => grey(120), BLACK, WHITE],
    ['blue in dark mode', () => [28, 28, 30], () => [10, 132, 255], BLACK, WHITE],
    ['white on a red header', () => [211, 47, 47], () => grey(255), RED, WHITE],
    ['black on yellow', () => [255, 204, 0], () => grey(0), YELLOW, BLACK],
    ['black on red', () => [220, 50, 40], () => grey(0), WHITE, BLACK],
    ['red on white', () => grey(255), () => [220, 40, 40], WHITE, RED],
    ['yellow on white', () => grey(255), () => [240, 200, 0], WHITE, BLACK],
    ['ink on a page that is half in shadow', (x) => grey(80 + x * 0.6), (x) => grey(20 + x * 0.2), WHITE, BLACK],
  ])('%s comes out dot for dot', async (_, groundAt, inkAt, background, ink) => {
    const { isStroke, pixels } = written(groundAt, inkAt);
    const { indices } = await shownAs('text', pixels);
    expect(
      indices.filter((index, at) => index !== (isStroke(at % 240, (at / 240) | 0) ? ink : background)),
    ).toHaveLength(0);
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
    const [stroke, background] = [new Set(), new Set()];
    for (let y = 102; y < 118; y++)
      for (let x = 44; x < 196; x++) (isStroke(x, y) ? stroke : background).add(shown.indices[y * 240 + x]);
    expect([stroke.size, background.size, new Set([...stroke, ...background]).size]).toEqual([1, 1, 2]);
  });

  test.each([0, 1])('bars a dot and a half wide keep their widths, after %i turns', async (turns) => {
    const bars = resample(
      paint(320, 80, (x) => grey(x % 6 < 3 ? 0 : 255)),
      { width: 160, height: 160 },
    );
    const shown = await shownAs('text', turns ? turnClockwise(bars) : bars);
    expect(shares(shown, [70, 160, 166, 256])[BLACK]).toBeCloseTo(0.5, 1);
  });

  const boxes = (page, ...parts) =>
    paint(
      120,
      120,
      (x, y) =>
        parts.findLast(([[left, top, right, bottom]]) => x >= left && x < right && y >= top && y < bottom)?.[1] ?? page,
    );
  const strokes = (color, left, top, count) =>
    Array.from({ length: count }, (_, at) => [[left + at * 5, top, left + at * 5 + 1, top + 8], color]);
  const letters = (color) => strokes(color, 24, 43, 10);
  const CHIP = [20, 40, 76, 54];
  const [black, white, yellow] = CASE.palette;

  test.each([
    [
      'a tight pale label leaves only its words',
      [grey(255), [CHIP, grey(200)], ...letters(grey(40))],
      [white, ...letters(black)],
    ],
    [
      'a pale label with white words is dark',
      [grey(255), [CHIP, grey(170)], ...letters(grey(255))],
      [white, [CHIP, black], ...letters(white)],
    ],
    [
      'a bare pale shape shows against its page',
      [grey(255), [[20, 20, 30, 30], grey(190)]],
      [white, [[20, 20, 30, 30], black]],
    ],
    [
      'a grey stem beside a darker stroke is no surface',
      [grey(255), [[20, 20, 22, 30], grey(150)], [[22, 20, 23, 30], grey(100)]],
      [white, [[20, 20, 23, 30], black]],
    ],
    ['a shadow leaves no mark', [grey(255), [[20, 20, 30, 22], grey(240)]], [white]],
    ['small yellow words on black are yellow', [grey(20), ...letters([255, 210, 20])], [black, ...letters(yellow)]],
    [
      'black and white words on one card both show',
      [grey(128), ...letters(grey(255)), ...strokes(grey(0), 24, 70, 4)],
      [black, ...letters(white), ...strokes(white, 24, 70, 4)],
    ],
    [
      'likewise where most are black',
      [grey(128), ...letters(grey(0)), ...strokes(grey(255), 24, 70, 4)],
      [white, ...letters(black), ...strokes(black, 24, 70, 4)],
    ],
    ['a faint rule shows in dark mode', [grey(20), [[10, 60, 110, 61], grey(36)]], [black, [[10, 60, 110, 61], white]]],
    [
      'the weak part of a thin stroke does not break',
      [grey(255), [[20, 20, 21, 30], grey(100)], [[21, 24, 26, 25], grey(210)]],
      [white, [[20, 20, 21, 30], black], [[22, 24, 26, 25], black]],
    ],
    [
      'a blurred gap between two strokes stays open',
      [grey(255), [[20, 20, 23, 30], grey(90)], [[21, 20, 22, 30], grey(178)]],
      [white, [[20, 20, 23, 30], black], [[21, 20, 22, 30], white]],
    ],
  ])('%s', async (_, source, expected) => {
    const { data } = inked(await shownAs('text', boxes(...source), SMALL));
    expect(boxes(...expected).data.filter((level, at) => level !== data[at])).toHaveLength(0);
  });

  test('a photo on a screen keeps its colours, and the page round it stays clean', async () => {
    const face = coverFit(fixture('photos/astronaut.png'), { width: 60, height: 60 });
    const pixels = paint(120, 120, (x, y) =>
      Math.min(x, y) < 30 || Math.max(x, y) >= 90 ? grey(235) : colorAt(face, x - 30, y - 30),
    );
    const shown = await shownAs('text', pixels, SMALL);
    const [black, white, , red] = shares(shown, [32, 32, 88, 88]);
    expect(Math.min(black, white, red)).toBeGreaterThan(0.1);
    expect([shares(shown, [0, 0, 27, 120])[WHITE], shares(shown, [0, 93, 120, 120])[WHITE]]).toEqual([1, 1]);
  });

  test("pure black in a screen's photo stays black", async () => {
    const face = coverFit(fixture('photos/astronaut.png'), { width: 60, height: 60 });
    const pixels = paint(120, 120, (x, y) => {
      if (Math.min(x, y) < 30 || Math.max(x, y) >= 90) return grey(255);
      return Math.min(x, y) >= 56 && Math.max(x, y) < 64 ? grey(0) : colorAt(face, x - 30, y - 30);
    });
    expect(shares(await shownAs('text', pixels, SMALL), [56, 56, 64, 64])[BLACK]).toBe(1);
  });

  test.each([
    ['a large shaded letter', (x, y) => (x < 30 || y >= 50) && grey(110 + ((x * 7 + y * 13) % 9))],
    ['a button with a gradient', (_, y) => grey(40 + y)],
    ['a banner with a steep gradient', (_, y) => grey(y * 2)],
  ])('%s is no photo', async (_, colorOf) => {
    const pixels = paint(
      120,
      120,
      (x, y) => (Math.min(x, y) >= 20 && Math.max(x, y) < 60 && colorOf(x, y)) || grey(255),
    );
    expect(shares(await shownAs('text', pixels, SMALL), [20, 20, 30, 60])[BLACK]).toBe(1);
  });

  test('a grainy photographed page is read, not dithered', async () => {
    const { isStroke, pixels } = written(
      (x, y) => grey(100 + x / 2 + ((x * 7 + y * 13) % 5)),
      () => grey(30),
    );
    const { indices } = await shownAs('text', pixels);
    expect(indices.filter((ink, at) => (ink === BLACK) !== isStroke(at % 240, (at / 240) | 0))).toHaveLength(0);
  });
});
