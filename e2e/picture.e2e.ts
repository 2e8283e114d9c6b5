import { findModel } from '@/features/devices/models';
import { colorAt, cornersOf, fromPng } from '@/test/support/raster';
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { after, before, test } from 'node:test';
import { eventually, launch, type Owner } from './support/app';

let app: Awaited<ReturnType<typeof launch>>;
before(async () => void (app = await launch()));
after(() => app.close());

type Pixels = Awaited<ReturnType<Owner['pixels']>>;
const isSame = (a: Pixels, b: Pixels) => a.width === b.width && Buffer.compare(a.data, b.data) === 0;

test('check 2: the preview effect shows only the six inks', async () => {
  const owner = await app.open();
  await owner.preview('test/fixtures/photos/flat-art.png');
  await owner.chooseModel('Demo Color');
  await owner.tab('Original');
  await owner.tab('Preview effect');
  const { data } = await owner.pixels('preview-effect');
  const colors = new Set<string>();
  for (let at = 0; at < data.length; at += 4) colors.add(data.subarray(at, at + 3).join());
  assert.deepEqual([...colors].sort(), findModel('demo-color6')!.palette.map(String).sort());
});

test('check 8: a saved dither is the preview, and casts back unchanged', async () => {
  const owner = await app.open();
  const previewed = await owner.preview();
  const download = owner.page.waitForEvent('download');
  await owner.tap('Save to album');
  const buffer = readFileSync(await (await download).path());
  assert.ok(isSame(fromPng(buffer), previewed));
  await owner.tap('Back');
  assert.ok(isSame(await owner.preview({ name: 'saved.png', mimeType: 'image/png', buffer }), previewed));
});

const CARD = [
  [0, 0, 0],
  [204, 22, 0],
  [254, 195, 0],
  [255, 255, 255],
];

test('the wheel, a drag and a quarter turn change the dither as they change the picture', async () => {
  const owner = await app.open();
  await owner.preview('test/fixtures/awkward/card.png');
  await owner.chooseModel('Sign 4.2″');
  const centre = await owner.frameCentre();
  const showsCorners = (expected: number[][]) =>
    eventually(async () => assert.deepEqual(cornersOf(await owner.pixels('preview-effect')), expected));
  await owner.tap('Rotate a quarter turn');
  await showsCorners([CARD[2], CARD[0], CARD[3], CARD[1]]);
  await owner.page.mouse.move(centre.x, centre.y);
  await owner.page.mouse.wheel(0, -1000);
  await showsCorners([CARD[2], CARD[0], CARD[3], CARD[1]]);
  await owner.drag({ x: centre.x + 150, y: centre.y - 110 }, -300, 220);
  await showsCorners([CARD[0], CARD[0], CARD[0], CARD[0]]);
});

test('awkward files give the right picture, or a clear message', async () => {
  const owner = await app.open();
  await owner.preview();
  await owner.chooseModel('Sign 4.2″');
  await owner.tap('Back');
  const open = async (name: string) => {
    const pixels = await owner.preview(`test/fixtures/awkward/${name}`);
    await owner.tap('Back');
    return pixels;
  };
  for (const name of ['empty.png', 'text-named.jpg']) {
    await owner.pick(`test/fixtures/awkward/${name}`);
    await owner.sees('not a picture that the app can read');
    await owner.page.getByRole('alert').waitFor({ state: 'hidden' });
  }
  for (const name of [
    '.png',
    '.webp',
    '-48mp.png',
    '-exif-2.jpg',
    '-exif-6.jpg',
    '-jpeg-named.png',
    '-transparent.png',
  ]) {
    assert.deepEqual(cornersOf(await open(`card${name}`)), CARD, name);
  }
  assert.ok((await open('one-black-pixel.png')).data.every((level, at) => at % 4 === 3 || level === 0));

  const stripes = await open('fine-stripes.png');
  const bands = new Array(40).fill(0);
  for (let at = 0; at < 400 * 300; at++) bands[Math.floor((at % 400) / 10)] += stripes.data[at * 4 + 1] / 3000;
  assert.ok(Math.min(...bands) > 30 && Math.max(...bands) - Math.min(...bands) < 12, String(bands));
});

test('a pinch zooms in on the point between the fingers', async () => {
  const owner = await app.open('/', { hasTouch: true });
  await owner.preview('test/fixtures/awkward/card.png');
  await owner.chooseModel('Sign 4.2″');
  const { x, y } = await owner.frameCentre();
  const devtools = await owner.page.context().newCDPSession(owner.page);
  const fingers = (gap: number) => [-1, 1].map((side, id) => ({ id, x: x + 85 + side * gap, y: y - 65 }));
  // One pinch of this size zooms less than the three times that hide the other quarters.
  for (let pinch = 0; pinch < 2; pinch++) {
    await devtools.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: fingers(8) });
    for (let gap = 10; gap <= 84; gap += 2)
      await devtools.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: fingers(gap) });
    await devtools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  }
  await eventually(async () =>
    assert.deepEqual(cornersOf(await owner.pixels('preview-effect')), Array(4).fill(CARD[1])),
  );
});

test('a transparent picture keeps its transparency until it has a ground, and the saved original shows that ground', async () => {
  const owner = await app.open();
  const previewed = await owner.preview('test/fixtures/hard/white-logo.png');
  await owner.tab('Original');
  const download = owner.page.waitForEvent('download');
  await owner.tap('Save to album');
  const saved = fromPng(readFileSync(await (await download).path()));
  for (const pixels of [previewed, saved]) {
    const scale = pixels.width / 240;
    assert.deepEqual(cornersOf(pixels), Array(4).fill(CARD[0]));
    assert.deepEqual(colorAt(pixels, Math.round(58 * scale), Math.round(176 * scale)), [255, 255, 255, 255]);
  }
});

test('the wheel goes on out to the whole picture, and the picture stays the largest thing on a small phone', async () => {
  const owner = await app.open('/', { viewport: { width: 320, height: 568 } });
  await owner.preview();
  const { x, y } = await owner.frameCentre();
  await owner.page.mouse.move(x, y);
  await owner.page.mouse.wheel(0, 2000);
  await owner.button('Fill the screen').waitFor();
  assert.deepEqual(cornersOf(await owner.pixels('preview-effect')), Array(4).fill(CARD[0]));
  const areas = await owner.page
    .locator('[role=img],[role=button],[role=tablist],[role=radiogroup]')
    .evaluateAll((all: HTMLElement[]) =>
      all.map((part) => ({ id: part.dataset.testid, area: part.offsetWidth * part.offsetHeight })),
    );
  assert.equal(areas.sort((a, b) => b.area - a.area)[0].id, 'crop-viewport');
});
