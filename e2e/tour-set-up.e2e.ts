import { TABLET_WIDTH } from '@/constants/layout';
import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { launch } from './support/app';
import { castQuickly, withClock } from './support/quick-cast';
import { SETUPS, tourAt } from './support/tour';

let app: Awaited<ReturnType<typeof launch>>;
before(async () => void (app = await launch()));
after(() => app.close());

for (const setup of SETUPS.filter(([width]) => width < TABLET_WIDTH)) {
  test(`setting up a panel is accessible, with a clean console, at ${setup.join('-')}`, async () => {
    const { open, look, problems } = tourAt(app, setup, 'set-up');
    const owner = await open('/?case=unlisted-bw', {}, withClock);
    const castCard = async () => {
      await castQuickly(owner, 'Cast test card');
      await owner.tap('Choose what it shows');
    };
    await owner.preview('test/fixtures/screenshots/cream.png');
    await owner.tap('Cast Now');
    await look('unlisted', 'Set it up');
    await owner.tap('Set it up');
    await look('inks', 'Which inks does it have?');
    await owner.tap('Black and white');
    await castCard();
    await look('orientations', 'Stripes or noise');
    await owner.tap('Stripes or noise');
    await castCard();
    await owner.tap('Upright');
    await look('set-up', 'Saved for Panel');
    await owner.tap(/ · /);
    await look('own-panel', 'Set up by you');
    await owner.tap('Forget');
    await look('forget', 'Forget Panel');
    await owner.tap('Cancel');
    await owner.tap('Close');
    await castQuickly(owner);
    await look('layout-question', 'the right way round?');
    assert.deepEqual([...problems, ...owner.consoleProblems], []);
  });
}
