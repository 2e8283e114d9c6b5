import { findModel } from '@/features/devices/models';
import { colorAt, colorsIn, cornersOf, fromPng } from '@/test/support/raster';
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { after, afterEach, before, describe, test } from 'node:test';
import { eventually, launch, type Owner } from './support/app';

let app: Awaited<ReturnType<typeof launch>>;
before(async () => void (app = await launch()));
after(() => app.close());

type Pixels = Awaited<ReturnType<Owner['pixels']>>;
const isSame = (a: Pixels, b: Pixels) => a.width === b.width && Buffer.compare(a.data, b.data) === 0;

const CARD = [
  [0, 0, 0],
  [204, 22, 0],
  [254, 195, 0],
  [255, 255, 255],
];

describe('on one page', () => {
  let owner: Owner;
  before(async () => {
    owner = await app.open('/', { hasTouch: true, reducedMotion: 'reduce' });
  });
  afterEach(() => owner.tap('Back'));

  async function previewOn(model: string, path: string) {
    await owner.preview(`test/fixtures/${path}`);
    if (!(await owner.button(new RegExp(`^${model} · `)).isVisible())) await owner.chooseModel(model);
  }

  test('check 8: a saved dither is the preview, and casts back unchanged', async () => {
    const previewed = await owner.preview();
    const download = owner.page.waitForEvent('download');
    await owner.tap('Save to album');
    const buffer = readFileSync(await (await download).path());
    assert.ok(isSame(fromPng(buffer), previewed));
    await owner.tap('Back');
    assert.ok(isSame(await owner.preview({ name: 'saved.png', mimeType: 'image/png', buffer }), previewed));
  });

  test('a transparent picture keeps its transparency until it has a background, and the saved original shows that background', async () => {
    await previewOn('Case 3.7″', 'hard/white-logo.png');
    const previewed = await owner.pixels('preview-effect');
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

  test('the wheel, a drag and a quarter turn change the dither as they change the picture', async () => {
    await previewOn('Sign 4.2″', 'awkward/card.png');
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

  test('a pinch zooms in on the point between the fingers', async () => {
    await previewOn('Sign 4.2″', 'awkward/card.png');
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

  test('a double click zooms to that spot and back, and the picture can be dragged from outside its frame', async () => {
    await previewOn('Sign 4.2″', 'awkward/card.png');
    const { x, y } = await owner.frameCentre();
    const showsOnly = (ink: number[]) =>
      eventually(async () => assert.deepEqual(cornersOf(await owner.pixels('preview-effect')), Array(4).fill(ink)));
    await owner.page.mouse.dblclick(x + 120, y - 90, { delay: 40 });
    await showsOnly(CARD[1]);
    await owner.drag({ x: x - 170, y: y - 160 }, 340, 0);
    await owner.drag({ x: x - 170, y: y - 160 }, 340, 0);
    await showsOnly(CARD[0]);
    await owner.page.mouse.dblclick(x, y, { delay: 40 });
    await eventually(async () => assert.deepEqual(cornersOf(await owner.pixels('preview-effect')), CARD));
  });

  test('a JPEG with no extension opens, and a PDF is named as no picture', async () => {
    await owner.pick({ name: 'ticket.pdf', mimeType: 'application/pdf', buffer: Buffer.from('%PDF-1.7\n') });
    await owner.sees('not a picture that the app can read');
    const buffer = readFileSync('test/fixtures/awkward/card-exif-2.jpg');
    const previewed = await owner.preview({ name: 'photo', mimeType: '', buffer });
    assert.equal(colorsIn(previewed).length, 4);
  });

  test('awkward files give the right picture, or a clear message', async () => {
    await previewOn('Sign 4.2″', 'awkward/card.png');
    await owner.tap('Back');
    const open = async (name: string) => {
      if (await owner.button('Back').isVisible()) await owner.tap('Back');
      return owner.preview(`test/fixtures/awkward/${name}`);
    };
    for (const [unreadable, next] of [
      ['empty.png', 'card.png'],
      ['text-named.jpg', 'card.webp'],
    ]) {
      await owner.pick(`test/fixtures/awkward/${unreadable}`);
      await owner.sees('not a picture that the app can read');
      assert.deepEqual(cornersOf(await open(next)), CARD, next);
      await owner.page.getByRole('alert').waitFor({ state: 'hidden' });
      await owner.tap('Back');
    }
    for (const name of ['48mp.png', 'exif-2.jpg', 'exif-6.jpg', 'jpeg-named.png', 'transparent.png'])
      assert.deepEqual(cornersOf(await open(`card-${name}`)), CARD, name);
    assert.ok((await open('one-black-pixel.png')).data.every((level, at) => at % 4 === 3 || level === 0));

    const stripes = await open('fine-stripes.png');
    const bands = new Array(40).fill(0);
    for (let at = 0; at < 400 * 300; at++) bands[Math.floor((at % 400) / 10)] += stripes.data[at * 4 + 1] / 3000;
    assert.ok(Math.min(...bands) > 30 && Math.max(...bands) - Math.min(...bands) < 12, String(bands));
  });

  test('check 2: the preview effect shows only the six inks', async () => {
    await previewOn('Demo Color', 'photos/astronaut.png');
    await owner.tab('Original');
    await owner.tab('Preview effect');
    assert.deepEqual(
      colorsIn(await owner.pixels('preview-effect')),
      findModel('demo-color6')!.palette.map(String).sort(),
    );
  });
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

test('the thumbnail of an adjusted cast has its dots mixed, and none dropped', async () => {
  const owner = await app.open('/?case=sign-2.9-color4');
  await owner.preview();
  await owner.cast();
  assert.ok(colorsIn(await owner.pixels('adjusted-thumbnail')).length > 20);
});
