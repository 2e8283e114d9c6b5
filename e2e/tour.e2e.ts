// Visits every screen and state at each size and theme. Set SCREENSHOTS to a folder to look at them.
import axe from 'axe-core';
import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { launch, type Owner } from './support/app';
import { enlargeType, findLostText } from './support/large-type';

let app: Awaited<ReturnType<typeof launch>>;
before(async () => void (app = await launch()));
after(() => app.close());

async function problemsOnScreen({ page }: Owner): Promise<string[]> {
  await page.evaluate(axe.source);
  return page.evaluate(async () => {
    const { violations } = await (window as unknown as { axe: typeof axe }).axe.run();
    // A message that began to fade during the check has lost its contrast on purpose.
    const hasLeft = ({ target: [selector] }: axe.NodeResult) =>
      document.querySelector(String(selector))?.closest('[role=alert][aria-hidden=true]');
    const serious = violations.filter(
      ({ impact, nodes }) => (impact === 'serious' || impact === 'critical') && !nodes.every(hasLeft),
    );
    const controls = [...document.querySelectorAll<HTMLElement>('[role=button],[role=tab],[role=radio],[role=switch]')];
    const small = controls.filter(
      (control) => control.offsetParent && Math.min(control.offsetWidth, control.offsetHeight) < 44,
    );
    return [
      ...serious.map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`),
      ...small.map((control) => `under 44 pt: ${control.ariaLabel}`),
      ...(document.documentElement.scrollWidth > innerWidth ? ['wider than the window'] : []),
    ];
  });
}

const SETUPS = [
  [320, 568, 'light'],
  [320, 568, 'dark'],
  [390, 844, 'light'],
  [390, 844, 'dark'],
  [820, 1180, 'light'],
  [820, 1180, 'dark'],
  [320, 568, 'light', 'large-type'],
] as const;

type Setup = (typeof SETUPS)[number];

/** `look` checks what is on the screen, and `open` starts the app afresh. */
function tourAt(setup: Setup, part: string) {
  const [width, height, colorScheme, largeType] = setup;
  const options = { viewport: { width, height }, colorScheme, deviceScaleFactor: process.env.SCREENSHOTS ? 2 : 1 };
  const problems: string[] = [];
  let owner: Owner;
  let count = 0;
  return {
    problems,
    async open(...[path, more, prepare]: Parameters<typeof app.open>) {
      return (owner = await app.open(path, { ...options, ...more }, prepare));
    },
    async look(name: string, text?: string | RegExp) {
      if (text) await owner.sees(text);
      if (largeType) await enlargeType(owner.page);
      await owner.settled();
      const path = `${process.env.SCREENSHOTS}/${[...setup, part, String(++count).padStart(2, '0'), name].join('-')}.png`;
      if (process.env.SCREENSHOTS) await owner.page.screenshot({ path });
      const found = [...(await problemsOnScreen(owner)), ...(await owner.page.evaluate(findLostText))];
      problems.push(...found.map((problem) => `${name}: ${problem}`));
    },
  };
}

for (const setup of SETUPS) {
  test(`every screen is accessible, with a clean console, at ${setup.join('-')}`, async () => {
    const { open, look, problems } = tourAt(setup, 'main');
    let owner = await open('/?case=sign-2.9-color4');
    await look('home', 'Koi Pond');
    await owner.tap('See all');
    await look('recents-empty', 'Nothing cast yet');
    await owner.tap('Back');
    await owner.tap('Camera');
    await look('camera-denied', 'Camera permission is denied');
    await owner.tap('Back');
    await owner.preview();
    await look('preview');
    await owner.tap('Cast Now');
    await look('transferring', 'Adjusted for');
    await look('refreshing', /Refreshing|Done/);
    await look('done', 'Done');
    await owner.demo('switch', 'Remove the tag');
    await owner.tap('Cast again');
    await look('waiting', "Hold the phone's back");
    await owner.demo('radio', 'A foreign tag');
    await owner.demo('switch', 'Remove the tag');
    await owner.tap('Hide demo controls');
    await look('failed', 'Unsupported device');
    await owner.demo('radio', 'Case 3.7″');
    await owner.demo('switch', 'Fail a chunk');
    await owner.tap('Hide demo controls');
    await owner.tap('Retry');
    await look('chunk-refused', 'refused part of the picture');
    await owner.tap('Close');
    await owner.tab('Original');
    await owner.tap('Show the whole picture');
    await owner.tap('Save to album');
    await look('original-saved', 'Saved to album');
    await owner.tap(/ · /);
    await look('models', 'Preview for');
    await owner.tap('Mirrored or upside down?');
    await look('test-card', 'Cast test card');
    await owner.tap('Back');
    await owner.chooseModel('Demo Color');
    await owner.tab('Preview effect');
    await owner.demo('switch', 'No NFC');
    await owner.tap('Hide demo controls');
    await look('no-nfc', 'has no NFC');
    await owner.tap('Back');
    await look('home-recents');
    await owner.tap('See all');
    await look('recents', 'Sign 2.9″');
    await owner.tap(/^Delete the cast/);
    await look('undo', 'Cast deleted');
    await owner.tap('Undo');
    await owner.tap('Clear all');
    await look('clear-all', 'Clear all recent casts?');
    await owner.tap('Cancel');
    await owner.tap('Back');
    await owner.pick({ name: 'empty.png', mimeType: 'image/png', buffer: Buffer.alloc(0) });
    await look('unreadable', 'not a picture');
    await owner.tab('Store');
    await look('store', 'Sample sign');
    await owner.tap(/Sample case/);
    await look('product', 'battery-free');
    await owner.tap('Back');
    await owner.tab('Settings');
    await look('settings', 'Privacy');
    assert.deepEqual(owner.consoleProblems, []);

    await owner.page.context().setOffline(true);
    await owner.tab('Store');
    await look('store-offline', 'You are offline');
    await owner.tab('Home');
    await look('home-offline', 'Showing saved artwork');
    await owner.tap('Koi Pond');
    await look('artwork-offline', 'could not be downloaded');

    let refuse = () => {};
    const refusal = new Promise<void>((resolve) => (refuse = resolve));
    owner = await open('/', { permissions: ['camera'] }, (page) =>
      page.route(/\/(artwork|products)$/, (route) => refusal.then(() => route.fulfill({ status: 503 }))),
    );
    await look('home-loading', 'Loading artwork');
    refuse();
    await look('home-failed', 'Artwork unavailable – retry');
    await owner.tab('Store');
    await look('store-failed', 'could not be loaded');
    await owner.tab('Home');
    await owner.tap('Camera');
    await owner.button('Take photo').click({ trial: true });
    await look('camera');
    assert.deepEqual(problems, []);
  });
}

for (const setup of [SETUPS[0], SETUPS[3], SETUPS[6]]) {
  test(`setting up a panel is accessible, with a clean console, at ${setup.join('-')}`, async () => {
    const { open, look, problems } = tourAt(setup, 'set-up');
    const owner = await open('/?case=unlisted-bw');
    const castCard = async () => {
      await owner.cast('Cast test card');
      await owner.tap('Choose what it shows');
    };
    await owner.preview('test/fixtures/screenshots/cream.png');
    await owner.tap('Cast Now');
    await look('unlisted', 'Set it up');
    await owner.tap('Set it up');
    await look('inks', 'Which inks does it have?');
    await owner.tap('Black and white');
    await castCard();
    await look('sightings', 'Stripes or noise');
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
    await owner.demo('radio', 'Keyring 1.54″');
    await owner.tap('Hide demo controls');
    await owner.cast();
    await look('layout-question', 'Does it look right?');
    assert.deepEqual([...problems, ...owner.consoleProblems], []);
  });
}
