import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { eventually, launch } from './support/app';

let app: Awaited<ReturnType<typeof launch>>;
before(async () => void (app = await launch()));
after(() => app.close());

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
  await owner.tap('Back to Home');
  await owner.tap('See all');
  await eventually(async () => assert.equal(await owner.button(/^Cast to/).count(), 2));
  const row = (await owner
    .button(/^Cast to/)
    .first()
    .boundingBox())!;
  await owner.drag({ x: row.x + row.width - 10, y: row.y + row.height / 2 }, -250, 0);
  // The list, the shared picture and one thumbnail.
  await eventually(async () =>
    assert.equal(Object.keys(await owner.keptFiles()).filter((path) => path.startsWith('recents/')).length, 3),
  );
  await owner.page.reload();
  await owner.button(/^Cast to/).waitFor();
  assert.equal((await owner.records()).length, 1);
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

test('a bad feed item is skipped, and feed text stays text', async () => {
  const title = '<b>bold</b>';
  const owner = await app.open('/', {}, (page) =>
    page.route('**/artwork', async (route) => {
      const [first, second] = await (await route.fetch()).json();
      await route.fulfill({ json: [{ ...first, fullUrl: 'file:///secret' }, null, { ...second, title }] });
    }),
  );
  await owner.sees(title);
  assert.equal(await owner.button('Koi Pond').count(), 0);
});

test('the whole journey sends only body-less GETs for our own content', async () => {
  const requests: string[] = [];
  const owner = await app.open('/?case=sign-2.9-bw', { permissions: ['camera'] }, async (page) =>
    page.on('request', (request) => requests.push(`${request.method()} ${request.url()}${request.postData() ?? ''}`)),
  );
  await owner.preview();
  await owner.cast();
  await owner.tap('Back to Home');
  await owner.tap('Camera');
  await owner.page.waitForFunction(() => document.querySelector('video')?.readyState === 4);
  await owner.tap('Take photo');
  await owner.cast();
  await owner.tap('Back to Home');
  await owner.tap('Koi Pond');
  await owner.cast();
  await owner.tap('Back to Home');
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

test('every artwork shows its thumbnail', async () => {
  const owner = await app.open('/', { viewport: { width: 820, height: 1600 } });
  const thumbnails = owner.page.getByTestId('artwork-grid').locator('img');
  const countLoaded = () =>
    thumbnails.evaluateAll((images: HTMLImageElement[]) => images.filter((image) => image.naturalWidth > 0).length);
  const feed = await (await fetch(`${app.server.url}/artwork`)).json();
  await eventually(async () => assert.equal(await countLoaded(), feed.length));
});

test('the web bundle comes compressed and cacheable, and a bad range is ignored', async () => {
  const page = await fetch(app.server.url, { headers: { Range: 'bytes=999999-' } });
  assert.equal(page.status, 200);
  const bundle = await fetch(new URL(/src="([^"]+\.js)"/.exec(await page.text())![1], app.server.url));
  assert.equal(bundle.headers.get('Content-Encoding'), 'gzip');
  assert.match(bundle.headers.get('Cache-Control')!, /immutable/);
  assert.ok(Number(bundle.headers.get('Content-Length')) < (await bundle.text()).length / 3);
});

test('thumbnails that scroll away give way to those in view', async () => {
  let asked = 0;
  const owner = await app.open('/', {}, async (page) => {
    await page.route('**/artwork', async (route) => {
      const [first] = await (await route.fetch()).json();
      const json = Array.from({ length: 200 }, (_, order) => ({
        ...first,
        id: `${order}`,
        title: `No. ${order}`,
        thumbUrl: `${first.thumbUrl}&n=${order}`,
        order,
      }));
      await route.fulfill({ json });
    });
    // The first ones never arrive, and would hold up the last for 30 s each if they were still wanted.
    await page.route(/&n=\d+$/, (route) => {
      const order = Number(route.request().url().split('=').pop());
      if (order < 8 || order >= 150) return route.continue();
      asked++;
    });
  });
  await owner.button('No. 0').hover();
  while (!(await owner.button('No. 199').count())) await owner.page.mouse.wheel(0, 2000);
  await owner.button('No. 199').scrollIntoViewIfNeeded();
  await owner.button('No. 199').locator('img').waitFor({ state: 'attached' });
  assert.ok(asked > 0);
});

test('a feed slower than 10 seconds gives way to "Artwork unavailable – retry"', async () => {
  const owner = await app.open('/', {}, (page) => page.route('**/artwork', () => {}, { times: 1 }));
  await owner.sees('Artwork unavailable – retry');
  await owner.tap('Artwork unavailable – retry');
  await owner.sees('Koi Pond');
});

test('a real double click on See all deletes nothing, and on a bin one cast, which Undo brings back', async () => {
  const owner = await app.open('/?case=sign-2.9-bw');
  const hasRows = (count: number) =>
    eventually(async () => assert.equal(await owner.button(/^Delete the cast/).count(), count));
  await owner.preview();
  await owner.cast();
  await owner.cast('Cast again');
  await owner.tap('Back to Home');
  await owner.button('See all').dblclick({ delay: 60 });
  await hasRows(2);
  await owner.touch(owner.page.getByRole('heading', { name: 'Recent casts' }));
  await eventually(async () => {
    await owner
      .button(/^Delete the cast/)
      .first()
      .dblclick({ delay: 60 });
    await owner.sees('Cast deleted', 1000);
  });
  await hasRows(1);
  await owner.tap('Undo');
  await hasRows(2);
});

test('a message on Preview covers none of its controls', async () => {
  const owner = await app.open('/', { viewport: { width: 320, height: 568 } });
  await owner.preview();
  await owner.tap('Save to album');
  await owner.sees('Saved to album');
  await owner.settled();
  const { y, height } = (await owner.page.getByRole('alert').boundingBox())!;
  for (const control of await owner.page.getByRole('button').all()) {
    const box = await control.boundingBox();
    assert.ok(!box || box.y >= y + height || box.y + box.height <= y, await control.ariaSnapshot());
  }
});
