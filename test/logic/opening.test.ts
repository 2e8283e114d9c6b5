import { codesIn } from '@/bench/reading';
import { defaultModel } from '@/features/devices/models';
import { BORDERED, FILLING_CROP, WHOLE } from '@/features/imaging/crop';
import { readCrop } from '@/features/imaging/source/read-crop';
import { createHash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { opened, sourceOf } from '../support/opened';
import { colorAt, colorsIn, cut, inked, paint, readPicture, shares, turnClockwise } from '../support/raster';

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
  ['photos/astronaut.png', 'photo', 1, 'white'],
  ['photos/coffee.png', 'photo', 1, 'black'],
  ['hard/dim-portrait.jpg', 'photo', 1, 'black'],
  ['hard/blue-sky.png', 'photo', 1, 'white'],
  ['hard/red-caption.jpg', 'photo', WHOLE, 'white'],
  ['hard/wide-banner.png', 'text', WHOLE, 'white'],
  ['screenshots/navy.jpg', 'text', WHOLE, 'black'],
  ['hard/white-logo.png', 'as-is', WHOLE, 'black'],
  ['hard/two-tone-sticker.png', 'as-is', WHOLE, 'grey'],
  ['awkward/fine-stripes.png', 'as-is', 1, 'white'],
  ['awkward/card-transparent.png', 'as-is', WHOLE, 'white'],
])('%s opens as %s at scale %d on %s', async (path, look, scale, margin) => {
  expect((await open(path)).recipe).toMatchObject({ look, scale, margin });
});

const screenshots = ['screenshots', 'notes'].flatMap((folder) =>
  JSON.parse(readFileSync(`test/fixtures/${folder}/expected.json`, 'utf8')).map(({ file, code }) => [
    `${folder}/${file}`,
    code,
  ]),
);

test.each(screenshots.filter(([path]) => /dark.jpg|green.png|pass-0|chat-1\.|card-|note-2/.test(path)))(
  '%s opens whole as Text, and its code scans',
  async (path, code) => {
    const { recipe, shown } = await open(path);
    expect(recipe).toMatchObject({ look: 'text', scale: WHOLE });
    expect(await codesIn(inked(shown))).toEqual(code ? [code] : []);
  },
);

test.each(['bare-qr', 'bare-barcode', 'tiny-qr'])('%s scans, with white all round it', async (name) => {
  const { recipe, shown } = await open(`hard/${name}.png`);
  expect(recipe.scale).toBe(name === 'tiny-qr' ? WHOLE : BORDERED);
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

test('on a ticket, the photo is a photo, the page is clean and the code scans', async () => {
  const { recipe, shown } = await open('hard/ticket-with-photo.jpg');
  expect(recipe.look).toBe('text');
  const [black, , yellow, red] = shares(shown, [185, 40, 205, 100]);
  expect(Math.min(black, yellow, red)).toBeGreaterThan(0.1);
  expect(shares(shown, [0, 0, 240, 24])[BLACK]).toBe(1);
  for (const middle of [128, 149, 169, 190, 213, 395])
    expect(shares(shown, [32, middle - 5, 130, middle + 5])[WHITE]).toBeGreaterThan(0.15);
  expect(await codesIn(inked(shown))).toHaveLength(1);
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

test("a two-tone sticker's ground is unlike both its tones", async () => {
  expect(shares((await open('hard/two-tone-sticker.png')).shown, [0, 0, 240, 60])[WHITE]).toBeCloseTo(0.4, 1);
});

test('a dark figure with a white middle is on white, though most of it is pale', async () => {
  const sticker = paint(300, 300, (x, y) => {
    const radius = Math.hypot(x - 150, y - 150);
    return radius < 130 ? grey(255) : [0, 0, 0, radius < 140 ? 255 : 0];
  });
  expect((await open(sticker)).recipe).toMatchObject({ scale: WHOLE, margin: 'white' });
});

test('a drawing on a plain ground is whole', async () => {
  const disc = paint(400, 300, (x, y) => (Math.hypot(x - 200, y - 150) < 130 ? [220, 60, 40] : [200, 230, 250]));
  expect((await open(disc)).recipe).toMatchObject({ look: 'as-is', scale: WHOLE });
});

test('a dim drawn scene is lifted, and fills', async () => {
  const skyline = paint(400, 300, (x, y) => (y > 100 + ((x >> 6) % 3) * 50 ? [110, 60, 120] : [30, 20, 60]));
  expect((await open(skyline)).recipe).toMatchObject({ look: 'photo', scale: 1 });
});

test('a photo of grass or gravel, which is all edges and hardly any shading, is still a photo', async () => {
  const grain = createHash('shake128', { outputLength: 240 * 200 }).digest();
  const lawn = paint(240, 200, (x, y) => [0.7, 1, 0.4].map((share) => share * (55 + grain[y * 240 + x] * 0.78)));
  expect((await open(lawn)).recipe).toMatchObject({ look: 'photo', scale: 1 });
});

test('our artwork is As is, even from the album', async () => {
  const paths = readdirSync('content/artwork/thumbs').map((name) => `content/artwork/thumbs/${name}`);
  const found = await Promise.all(paths.map(async (path) => (await open(readPicture(path))).recipe.look));
  expect(found).toEqual(new Array(13).fill('as-is'));
});

const writing = (x, y) => grey(x > 20 && x < 200 && x % 6 < 2 && y % 40 >= 28 ? 30 : 255);

test('a scrolling screenshot opens at its top, full width', async () => {
  expect((await open(paint(240, 2080, writing))).recipe).toMatchObject({ look: 'text', scale: 1, y: 0.1 });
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
    const large = await readCrop(sourceOf(sprite), { x: 0.75, y: 0.25, scale: 2, rotation }, { width: 80, height: 80 });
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
