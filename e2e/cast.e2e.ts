import { deviceModels } from '@/features/devices/models';
import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { eventually, launch, type Owner } from './support/app';
import { enlargeType } from './support/large-type';
import { castQuickly, withClock } from './support/quick-cast';

let app: Awaited<ReturnType<typeof launch>>;
before(async () => void (app = await launch()));
after(() => app.close());

type Pixels = Awaited<ReturnType<Owner['pixels']>>;
const isSame = (a: Pixels, b: Pixels) => a.width === b.width && Buffer.compare(a.data, b.data) === 0;
const caseShowsPreview = (owner: Owner) =>
  eventually(async () => assert.ok(isSame(await owner.pixels('case-screen'), await owner.pixels('preview-effect'))));
const hasRecords = (owner: Owner, count: number) =>
  eventually(async () => assert.equal((await owner.records()).length, count));

test('check 3 and check 5: a cast keeps one record, and Cast again is waiting at once', async () => {
  const owner = await app.open();
  await owner.preview();
  await owner.tap('Cast Now');
  for (const state of ["Hold the phone's back to the device", 'Transferring', 'Done']) await owner.sees(state);
  await hasRecords(owner, 1);
  await caseShowsPreview(owner);
  await owner.tap('Cast again');
  assert.ok(await owner.button('Cancel').isVisible());
  await owner.button('Cast again').waitFor();
  await hasRecords(owner, 2);

  const shown = await owner.pixels('case-screen');
  await owner.page.reload();
  await eventually(async () => assert.ok(isSame(await owner.pixels('case-screen'), shown)));
  await owner.tap(/^Cast to/);
  assert.ok(isSame(await owner.pixels('preview-effect'), shown));
});

test('check 4: with no device the countdown ends in "no device"', async () => {
  const owner = await app.open('/?case=none', {}, withClock);
  await owner.preview();
  await owner.tap('Cast Now');
  await owner.page.getByRole('timer', { name: /^(30|2\d) seconds left$/ }).waitFor();
  await owner.page.clock.fastForward(30_000);
  await owner.sees('no device', 5000);
  await owner.page.getByRole('timer', { name: '0 seconds left', exact: true }).waitFor();
});

test('check 6: removing the tag gives "moved away" and no record, and Retry works', async () => {
  const owner = await app.open('/?case=demo-color6', { viewport: { width: 1280, height: 800 } });
  await owner.preview();
  await owner.tap('Cast Now');
  await owner.sees('Transferring');
  await owner.demo('switch', 'Remove the tag');
  await owner.sees('Cast failed: moved away');
  assert.deepEqual(await owner.records(), []);
  await owner.demo('radio', 'Sign 2.9″ Mono');
  await owner.demo('switch', 'Remove the tag');
  await owner.cast('Retry');
  await hasRecords(owner, 1);
});

test('check 7: a grayscale preview is adjusted for a six-color device', async () => {
  const owner = await app.open('/?case=tile-1.54-color6', {}, withClock);
  await owner.preview();
  await owner.chooseModel('Demo Gray');
  await castQuickly(owner);
  await owner.sees('Adjusted for Tile 1.54″');
  await caseShowsPreview(owner);
});

test('every model shows its preview, pixel for pixel', async () => {
  const owner = await app.open('/', { viewport: { width: 1280, height: 900 }, reducedMotion: 'reduce' }, withClock);
  await owner.preview('test/fixtures/photos/flat-art.png');
  for (const { name, widthPx } of deviceModels) {
    await owner.demo('radio', name);
    await castQuickly(owner);
    await caseShowsPreview(owner);
    assert.equal((await owner.pixels('case-screen')).width, widthPx);
    await owner.tap('Close');
  }
});

test('the demo case starts as Case 3.7″ and remembers its model, unless ?case= names another', async () => {
  const owner = await app.open('/', { viewport: { width: 1280, height: 900 } });
  const holds = (name: string) =>
    owner.page.getByRole('complementary').getByRole('radio', { name, exact: true, checked: true }).waitFor();
  await holds('Case 3.7″');
  await owner.demo('radio', 'Sign 2.9″ Mono');
  await owner.preview();
  await owner.page.reload();
  await holds('Sign 2.9″ Mono');
  await owner.page.goto(`${app.server.url}?case=tile-1.54-color6`);
  await holds('Tile 1.54″');
});

test('a swipe down in the redraw brings the sheet back with its warning, and the details can be copied', async () => {
  const owner = await app.open('/', { permissions: ['clipboard-read', 'clipboard-write'] });
  await owner.demo('switch', 'Real refresh time');
  await owner.tap('Hide demo controls');
  await owner.preview();
  await owner.tap('Cast Now');
  await owner.sees('Refreshing');
  const { x, y, width } = (await owner.button('Cancel').boundingBox())!;
  await owner.drag({ x: (x + width) / 2, y: y - 14 }, 0, 300);
  await owner.sees('The picture may be half drawn');
  await owner.tap('Copy details');
  await owner.sees('Details copied');
  assert.match(
    await owner.page.evaluate(() => navigator.clipboard.readText()),
    /Companion \d[^]*Outcome: redraw-cancelled[^]*F0D48580/,
  );
  assert.deepEqual([await owner.records(), owner.consoleProblems], [[], []]);
});

test('with the largest type, each state of the sheet starts at its top', async () => {
  const owner = await app.open('/?case=tile-1.54-color6', { viewport: { width: 320, height: 568 } });
  const sheet = owner.page.getByRole('dialog');
  const scrolled = () =>
    sheet.evaluate((dialog) => [...dialog.querySelectorAll('div')].some(({ scrollTop }) => scrollTop > 0));
  await enlargeType(owner.page);
  await owner.preview();
  await owner.tap('Cast Now');
  await owner.sees('Transferring');
  await sheet.getByText('Adjusted for').scrollIntoViewIfNeeded();
  assert.equal(await scrolled(), true);
  await owner.button('Cast again').waitFor();
  await eventually(async () => assert.equal(await scrolled(), false));
});
