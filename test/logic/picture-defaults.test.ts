import { codesIn } from '@/bench/reading';
import { defaultModel, findModel } from '@/features/devices/models';
import { FILLING_CROP, panelSize, shownRect } from '@/features/imaging/crop';
import { readCrop } from '@/features/imaging/source/read-crop';
import * as fc from 'fast-check';
import { createHash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { opened, sourceOf } from '../support/opened';
import { colorAt, colorsIn, cut, inked, paint, readPicture, resample, shares, turnClockwise } from '../support/raster';

const [BLACK, WHITE, YELLOW, RED] = [0, 1, 2, 3];
const fixture = (path) => readPicture(`test/fixtures/${path}`);
const grey = (level) => [level, level, level];

async function open(picture) {
  const { recipe, frame } = await opened(typeof picture === 'string' ? fixture(picture) : picture, defaultModel);
  return { recipe, shown: frame.shown };
}

/** The lengths of the black and other runs along a line, in turn. */
const runsIn = (inks) =>
  inks
    .map((ink) => Number(ink !== BLACK))
    .join('')
    .match(/0+|1+/g)
    .map((run) => run.length);
const rowOf = ({ indices }, y) => [...indices.subarray(y * 240, (y + 1) * 240)];

test.each([
  ['photos/astronaut.png', 'photo', 'cropped', 'white'],
  ['photos/coffee.png', 'photo', 'cropped', 'black'],
  ['hard/dim-portrait.jpg', 'photo', 'cropped', 'black'],
  ['hard/blue-sky.png', 'photo', 'cropped', 'white'],
  ['hard/red-caption.jpg', 'photo', 'whole', 'white'],
  ['hard/wide-banner.png', 'text', 'whole', 'white'],
  ['hard/white-logo.png', 'text', 'whole', 'black'],
  ['hard/two-tone-sticker.png', 'as-is', 'whole', 'grey'],
  ['awkward/fine-stripes.png', 'as-is', 'cropped', 'white'],
  ['awkward/card-transparent.png', 'as-is', 'whole', 'white'],
])('%s opens as %s, %s, on %s', async (path, look, fit, margin) => {
  expect((await open(path)).recipe).toMatchObject({ look, fit, margin });
});

const screenshots = ['screenshots', 'notes'].flatMap((folder) =>
  JSON.parse(readFileSync(`test/fixtures/${folder}/expected.json`, 'utf8')).map(({ file, code }) => [
    `${folder}/${file}`,
    code,
  ]),
);

test.each(screenshots.filter(([path]) => /dark.jpg|green.png|pass-0|chat-1\.|card-|note-2/.test(path)))(
  '%s opens as Text, and its code scans',
  async (path, code) => {
    const { recipe, shown } = await open(path);
    expect(recipe.look).toBe('text');
    expect(await codesIn(inked(shown))).toEqual(code ? [code] : []);
  },
);

test.each(['bare-qr', 'bare-barcode', 'tiny-qr'])('%s scans, with white all round it', async (name) => {
  const { recipe, shown } = await open(`hard/${name}.png`);
  expect(recipe.fit).toBe(name === 'tiny-qr' ? 'whole' : 'bordered');
  expect(await codesIn(inked(shown))).toHaveLength(1);
  const sides = [
    [0, 0, 20, 416],
    [220, 0, 240, 416],
    [0, 0, 240, 100],
    [0, 316, 240, 416],
  ];
  expect(sides.map((side) => shares(shown, side)[WHITE])).toEqual([1, 1, 1, 1]);
  if (name.endsWith('qr')) expect(Math.min(...runsIn(rowOf(shown, 208)))).toBeGreaterThan(3);
});

test('a table keeps every rule, and a word in every cell', async () => {
  const { shown } = await open('hard/ruled-table.png');
  expect(runsIn(rowOf(shown, 50))).toHaveLength(3 * 2 + 1);
  expect(runsIn([...shown.indices.filter((_, at) => at % 240 === 220)])).toHaveLength(8 * 2 + 1);
  for (let top = 55; top < 340; top += 44)
    for (const left of [15, 130]) expect(shares(shown, [left, top, left + 40, top + 26])[BLACK]).toBeGreaterThan(0.04);
});

test('on a ticket, the photo is a photo, every line shows and the code scans', async () => {
  const { recipe, shown } = await open('hard/ticket-with-photo.jpg');
  expect(recipe.look).toBe('text');
  const [black, , yellow, red] = shares(shown, [160, 25, 200, 85]);
  expect(Math.min(black, yellow, red)).toBeGreaterThan(0.1);
  expect(shares(shown, [0, 0, 26, 416])[BLACK]).toBe(1);
  for (const middle of [120, 142, 163, 184, 208, 397])
    expect(shares(shown, [38, middle - 5, 130, middle + 5])[WHITE]).toBeGreaterThan(0.15);
  expect(await codesIn(inked(shown))).toHaveLength(1);
});

test.each(['pink-qr', 'soft-small-qr', 'soft-bare-qr', 'panel-sized-qr'])('%s opens whole, and scans', async (name) => {
  const { recipe, shown } = await open(`hard/${name}.png`);
  expect(recipe.fit).not.toBe('cropped');
  expect(await codesIn(inked(shown))).toHaveLength(1);
  const rows = Array.from({ length: 40 }, (_, at) => runsIn(rowOf(shown, 130 + at * 4)));
  expect(rows.flat().filter((run) => run < 2).length).toBeLessThan(15);
});

/** The share of the steps between two dots that the source has and that the inks show, and how many the source has. */
function stepsShown(source, { indices, width }) {
  const [left, top] = [(width - source.width) >> 1, (indices.length / width - source.height) >> 1];
  const level = (x, y) => colorAt(source, x, y).slice(0, 3);
  const step = (x, from, to, y) =>
    Math.max(...level(x + from, y).map((each, at) => Math.abs(each - level(x + to, y)[at])));
  let [steps, kept] = [0, 0];
  for (let y = 1; y < source.height - 1; y += 2) {
    for (let x = 5; x < source.width - 5; x++) {
      // A row that only grazes a letter is no step.
      if ([-1, 0, 1].some((down) => step(x, -2, 2, y + down) < 50) || step(x, -3, -2, y) > 4 || step(x, 2, 3, y) > 4)
        continue;
      const at = (top + y) * width + left + x;
      steps += 1;
      if (new Set(indices.subarray(at - 3, at + 4)).size > 1) kept += 1;
    }
  }
  return { steps, share: kept / steps };
}

describe.each(['case-3.7-color4', 'case-4.0-color4'])('in Text on %s', (modelId) => {
  const lettered = ['pastel-greeting', 'bold-dark-ticket', 'words-on-orange-card'];
  test.each([
    ...lettered.flatMap((name) => [1, 2, 4].map((zoom) => [name, zoom])),
    ...['white-logo', 'wide-banner', 'two-tone-sticker'].map((name) => [name, 1]),
  ])('every letter of %s shows at %i×', async (name, zoom) => {
    const { crop, frame } = await opened(fixture(`hard/${name}.png`), findModel(modelId), { look: 'text', zoom });
    const { steps, share } = stepsShown(crop, frame.shown);
    expect(steps).toBeGreaterThan(20);
    expect(share).toBeGreaterThan(0.98);
  });
});

test.each(['photo', 'brighter'])('in %s, a lamp does not cancel the lift of a dim photo', async (look) => {
  const lit = fixture('hard/dim-with-lamp.png');
  const unlit = paint(lit.width, lit.height, (x, y) => (colorAt(lit, x, y)[0] > 150 ? grey(20) : colorAt(lit, x, y)));
  const [withLamp, without] = await Promise.all(
    [lit, unlit].map(async (picture) => {
      const { frame } = await opened(picture, defaultModel, { look });
      return 1 - shares(frame.shown, [70, 60, 140, 140])[BLACK];
    }),
  );
  expect(withLamp / without).toBeGreaterThan(0.9);
});

test('a screenshot opens on its content, without the bars of the system, and no line is cut', async () => {
  const between = (min, max) => fc.integer({ min, max });
  const screens = fc.record({
    isDark: fc.boolean(),
    height: between(780, 860),
    top: between(70, 200),
    lines: between(5, 14),
    left: between(12, 60),
    right: between(250, 378),
  });
  const check = async ({ isDark, height, top, lines, left, right }) => {
    const bottom = top + lines * 40 - 26;
    const isMark = (x, y) =>
      (y >= 14 && y < 28 && x % 8 < 3 && ((x > 24 && x < 70) || (x > 310 && x < 366))) ||
      (y >= height - 14 && y < height - 9 && Math.abs(x - 195) < 66) ||
      (x >= left && x < right && y >= top && y < bottom && (y - top) % 40 < 14 && (x - left) % 10 < 4);
    const screen = paint(390, height, (x, y) => grey(isMark(x, y) === isDark ? 235 : 20));
    const { recipe } = await open(screen);
    const shown = shownRect(recipe, screen, panelSize(defaultModel));
    expect(shown.top).toBeGreaterThan(28);
    expect(shown.top + shown.height).toBeLessThan(height - 14);
    const spare = [
      left - shown.left,
      top - shown.top,
      shown.left + shown.width - right + 6,
      shown.top + shown.height - bottom,
    ];
    expect(Math.min(...spare)).toBeGreaterThan(0);
  };
  await fc.assert(fc.asyncProperty(screens, check), { seed: 20_270_124, numRuns: 20 });
});

test('enlarged pixel art keeps its tints', async () => {
  const tints = [
    [250, 180, 190],
    [120, 190, 240],
    [90, 60, 40],
    [250, 240, 200],
    [140, 200, 120],
  ];
  const cells = createHash('shake128', { outputLength: 24 * 24 }).digest();
  const art = paint(480, 480, (x, y) => tints[cells[((y / 20) | 0) * 24 + ((x / 20) | 0)] % tints.length]);
  for (const picture of [art, resample(art, { width: 450, height: 450 })])
    expect((await open(picture)).recipe.look).toBe('as-is');
});

test('red lettering is red, yellow is yellow, and a grey ramp has no coloured dot', async () => {
  const { shown } = await open('hard/red-caption.jpg');
  for (const [top, ink] of [
    [302, RED],
    [340, RED],
    [378, YELLOW],
  ]) {
    const inks = shares(shown, [0, top, 240, top + 28]);
    expect(inks[ink] / (1 - inks[WHITE])).toBeGreaterThan(0.85);
  }
  expect(new Set((await open('hard/grey-ramp.png')).shown.indices)).toEqual(new Set([BLACK, WHITE]));
});

test("a two-tone sticker's background is unlike both its tones", async () => {
  expect(shares((await open('hard/two-tone-sticker.png')).shown, [0, 0, 240, 60])[WHITE]).toBeCloseTo(0.4, 1);
});

test('a dark figure with a white middle is on white, though most of it is pale', async () => {
  const sticker = paint(300, 300, (x, y) => {
    const radius = Math.hypot(x - 150, y - 150);
    return radius < 130 ? grey(255) : [0, 0, 0, radius < 140 ? 255 : 0];
  });
  expect((await open(sticker)).recipe).toMatchObject({ fit: 'whole', margin: 'white' });
});

test('a drawing on a plain background is whole', async () => {
  const disc = paint(400, 300, (x, y) => (Math.hypot(x - 200, y - 150) < 130 ? [220, 60, 40] : [200, 230, 250]));
  expect((await open(disc)).recipe).toMatchObject({ look: 'as-is', fit: 'whole' });
});

test('a dim drawn scene is lifted, and fills', async () => {
  const skyline = paint(400, 300, (x, y) =>
    y > 100 + ((x >> 6) % 3) * 50 ? [50 + (x >> 6) * 12, 30 + (x >> 6) * 9, 120] : [30, 20, 60],
  );
  expect((await open(skyline)).recipe).toMatchObject({ look: 'photo', fit: 'cropped' });
});

test('a photo of grass or gravel, which is all edges and hardly any shading, is still a photo', async () => {
  const grain = createHash('shake128', { outputLength: 240 * 200 }).digest();
  const lawn = paint(240, 200, (x, y) => [0.7, 1, 0.4].map((share) => share * (55 + grain[y * 240 + x] * 0.78)));
  expect((await open(lawn)).recipe).toMatchObject({ look: 'photo', fit: 'cropped' });
});

test('our artwork opens as Drawing, even from the album', async () => {
  const paths = readdirSync('content/artwork/thumbs').map((name) => `content/artwork/thumbs/${name}`);
  const found = await Promise.all(paths.map(async (path) => (await open(readPicture(path))).recipe.look));
  expect(found).toEqual(new Array(13).fill('as-is'));
});

const writing = (x, y) => grey(x > 20 && x < 200 && x % 6 < 2 && y % 40 >= 28 ? 30 : 255);

test('a scrolling screenshot opens at its top, full width', async () => {
  expect((await open(paint(240, 2080, writing))).recipe).toMatchObject({
    look: 'text',
    fit: 'cropped',
    scale: 1,
    y: 0.1,
  });
});

test('a screen with a large photo and a few lines is Text', async () => {
  const photo = fixture('photos/coffee.png');
  const post = paint(240, 416, (x, y) =>
    y >= 210 ? colorAt(photo, x + 200, y - 150) : y < 170 ? writing(x, y) : grey(255),
  );
  expect((await open(post)).recipe.look).toBe('text');
});

test("a dark screen's margin is white if the white beside its code reaches the side", async () => {
  const isBar = (x, y) => x > 10 && x < 180 && y > 170 && y < 230 && (x * x) % 7 < 2 !== x % 8 < 4;
  const card = paint(380, 832, (x, y) => grey(y < 320 || y > 480 || isBar((x >> 2) * 2, y >> 1) ? 0 : 255));
  expect((await open(card)).recipe).toMatchObject({ look: 'text', margin: 'white' });
});

describe('a small picture', () => {
  const sprite = paint(32, 32, (x, y) => [(x >> 2) * 30, (y >> 2) * 30, 0]);

  test.each([0, 1, 2, 3])('that is drawn is enlarged without smoothing, after %i turns', async (rotation) => {
    const large = await readCrop(
      sourceOf(sprite),
      { fit: 'cropped', x: 0.75, y: 0.25, scale: 2, rotation },
      { width: 80, height: 80 },
    );
    const part = Array.from({ length: rotation }).reduce(
      turnClockwise,
      cut(sprite, { left: 16, top: 0, width: 16, height: 16 }),
    );
    expect(Buffer.compare(large.data, paint(80, 80, (x, y) => colorAt(part, (x / 5) | 0, (y / 5) | 0)).data)).toBe(0);
  });

  test('that is photographed is enlarged smoothly', async () => {
    const photo = cut(fixture('photos/coffee.png'), { left: 200, top: 100, width: 32, height: 32 });
    const large = await readCrop(sourceOf(photo), FILLING_CROP, { width: 160, height: 160 });
    expect(colorsIn(large).length).toBeGreaterThan(colorsIn(photo).length * 2);
  });
});
