import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { eventually, launch, type Owner } from './support/app';

let app: Awaited<ReturnType<typeof launch>>;
before(async () => void (app = await launch()));
after(() => app.close());

async function coversNoControl(owner: Owner, inside = '') {
  await owner.settled();
  const covered = await owner.page.getByRole('alert').evaluate((message, scope) => {
    const { top, bottom } = message.getBoundingClientRect();
    return [...document.querySelectorAll(`${scope}[role=button]`)].flatMap((control) => {
      const box = control.getBoundingClientRect();
      const isOther = control.checkVisibility({ visibilityProperty: true }) && !message.contains(control);
      return isOther && box.top < bottom && box.bottom > top ? control.ariaLabel : [];
    });
  }, inside);
  assert.deepEqual(covered, []);
}

test('check 1: a denied camera explains, and offers settings', async () => {
  const owner = await app.open();
  await owner.tap('Camera');
  await owner.sees('Camera permission is denied');
  await owner.tap('Open settings');
  assert.deepEqual(owner.consoleProblems, []);
});

test('check 9: a swiped cast stays deleted after a restart, and takes its files', async () => {
  const owner = await app.open('/?case=sign-2.9-bw');
  await owner.preview();
  await owner.cast();
  await owner.cast('Cast again');
  await owner.tap('Close');
  await owner.tap('Back');
  await owner.tap('See all');
  await eventually(async () => assert.equal(await owner.button(/^Cast to/).count(), 2));
  const row = (await owner
    .button(/^Cast to/)
    .first()
    .boundingBox())!;
  await owner.drag({ x: row.x + row.width - 10, y: row.y + row.height / 2 }, -250, 0);
  await owner.sees('Cast deleted');
  assert.ok(await owner.button('Clear all').isVisible(), 'the drag also opened the cast');
  await owner.page.reload();
  await owner.button(/^Cast to/).waitFor();
  assert.equal((await owner.records()).length, 1);
  // The shared picture and one thumbnail.
  assert.equal(Object.keys(await owner.keptFiles()).filter((path) => !path.endsWith('.json')).length, 2);
});

test('check 10: offline, Home shows the cached artwork and Album works', async () => {
  const owner = await app.open();
  await owner.tap('Koi Pond');
  await owner.pixels('preview-effect');
  await owner.page.route(/\/(artwork|products|images\/.*)$/, (route) => route.abort());
  await owner.page.reload();
  await owner.sees('Showing saved artwork');
  await owner.page.context().setOffline(true);
  await owner.button('Koi Pond').locator('img').waitFor({ state: 'attached' });
  await owner.tap('Koi Pond');
  await owner.pixels('preview-effect');
  await owner.tap('Back');
  assert.equal((await owner.preview()).width, 240);
});

test('check 11: Buy opens the checkout, but not offline or out of stock', async () => {
  const owner = await app.open();
  const context = owner.page.context();
  await context.route('https://example.com/**', (route) => route.fulfill({ body: 'checkout' }));
  await owner.tab('Store');
  await owner.tap(/Sample badge/);
  assert.ok(await owner.button('Buy').isDisabled());
  await owner.tap('Back');
  await owner.tap(/Sample case/);
  const opened = context.waitForEvent('page');
  await owner.tap('Buy');
  await (await opened).waitForURL('https://example.com/checkout/sample-case');
  await context.setOffline(true);
  await eventually(async () => assert.ok(await owner.button('Buy').isDisabled()));
});

test('the whole journey sends only body-less GETs for our own content', async () => {
  const requests: string[] = [];
  const owner = await app.open('/?case=sign-2.9-bw', { permissions: ['camera'] }, async (page) =>
    page.on('request', (request) => requests.push(`${request.method()} ${request.url()}${request.postData() ?? ''}`)),
  );
  await owner.preview();
  await owner.cast();
  await owner.tap('Close');
  await owner.tap('Back');
  await owner.tap('Camera');
  await owner.page.waitForFunction(() => document.querySelector('video')?.readyState === 4);
  await owner.tap('Take photo');
  await owner.cast();
  await owner.tap('Close');
  await owner.tap('Back');
  await owner.button('Take photo').waitFor();
  await owner.tap('Back');
  await owner.tap('Koi Pond');
  await owner.cast();
  await owner.tap('Close');
  await owner.tap('Back');
  await owner.tab('Store');
  await owner.sees('Sample sign');
  await owner.tab('Settings');
  await owner.tap('Clear artwork cache');
  await owner.sees('Artwork cache cleared');
  assert.deepEqual(
    (await owner.records()).map((record) => record.sourceType),
    ['artwork', 'camera', 'album'],
  );

  const ours = new RegExp(
    `^GET ${app.server.url}/(\\?case=[\\w.-]+|artwork|products|favicon.ico|(_expo|assets)/[^?]+|images/[\\w/.-]+\\?v=[\\da-f]+)$`,
  );
  assert.ok(requests.includes(`GET ${app.server.url}/products`));
  assert.deepEqual(
    requests.filter((request) => !/^GET (blob|data):/.test(request) && !ours.test(request)),
    [],
  );
});

test('a real double click on See all deletes nothing, and on a bin one cast, which a slipping tap on Undo brings back', async () => {
  const owner = await app.open('/?case=sign-2.9-bw');
  const hasRows = (count: number) =>
    eventually(async () => assert.equal(await owner.button(/^Delete the cast/).count(), count));
  await owner.preview();
  await owner.cast();
  await owner.cast('Cast again');
  await owner.tap('Close');
  await owner.tap('Back');
  await owner.button('See all').dblclick({ delay: 60 });
  await hasRows(2);
  await owner.touch(owner.page.getByRole('heading', { name: 'Recent casts' }));
  // So that the offer outlasts these steps on a busy machine.
  await owner.page.evaluate(
    '{ const set = setTimeout; setTimeout = (run, ms) => set(run, ms > 5000 ? ms * 10 : ms); null }',
  );
  await eventually(async () => {
    await owner
      .button(/^Delete the cast/)
      .first()
      .dblclick({ delay: 60 });
    await owner.sees('Cast deleted', 1000);
  });
  await hasRows(1);
  await owner.tap('Clear all');
  await owner.button('Delete all').waitFor();
  await coversNoControl(owner, '[role=dialog] ');
  await owner.tap('Cancel');
  await owner.tap(/^Cast to/);
  await owner.button('Save to album').waitFor();
  await coversNoControl(owner);
  const undo = (await owner.button('Undo').boundingBox())!;
  await owner.drag({ x: undo.x + 20, y: undo.y + 20 }, 5, 4);
  await owner.tap('Back');
  await hasRows(2);
});

test('a message on Preview covers none of its controls', async () => {
  const owner = await app.open('/', { viewport: { width: 320, height: 568 } });
  await owner.preview();
  await owner.tap('Save to album');
  await owner.sees('Saved to album');
  await coversNoControl(owner);
});
