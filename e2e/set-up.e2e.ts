import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { eventually, launch } from './support/app';
import { castQuickly, withClock } from './support/quick-cast';

let app: Awaited<ReturnType<typeof launch>>;
before(async () => void (app = await launch()));
after(() => app.close());

test('a new owner sets up a mirrored, unlisted panel, which shows the preview after a reload', async () => {
  const owner = await app.open('/?case=unlisted-color4', {}, withClock);
  await owner.demo('switch', 'Mirrored unit');
  await owner.preview();
  await owner.tap('Cast Now');
  await owner.tap('Set it up');
  await owner.tap('6-color');
  await owner.tap('Back');
  await owner.tap('4-color');
  await castQuickly(owner, 'Cast test card');
  await owner.tap('Choose what it shows');
  await owner.tap('Mirrored and turned right');
  await owner.sees('Saved for Panel 296×152');

  await owner.page.reload();
  const previewed = await owner.preview();
  await castQuickly(owner);
  await eventually(async () => {
    const shown = await owner.pixels('case-screen');
    assert.deepEqual([shown.width, Buffer.compare(shown.data, previewed.data)], [296, 0]);
  });
  assert.deepEqual(owner.consoleProblems, []);
});
