import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import type { Page } from 'playwright-core';
import { eventually, launch } from './support/app';

let app: Awaited<ReturnType<typeof launch>>;
before(async () => void (app = await launch()));
after(() => app.close());

function lengthenFeed(page: Page, length: number) {
  return page.route('**/artwork', async (route) => {
    const [first] = await (await route.fetch()).json();
    const json = Array.from({ length }, (_, order) => ({
      ...first,
      id: `${order}`,
      title: `No. ${order}`,
      thumbUrl: `${first.thumbUrl}&n=${order}`,
      order,
    }));
    await route.fulfill({ json });
  });
}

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
    await lengthenFeed(page, 200);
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

test('Home comes back as it was left, after a fast scroll, a tap and Back', async () => {
  const owner = await app.open('/', {}, (page) => lengthenFeed(page, 60));
  const tileInView = () =>
    owner.page.evaluate(() => document.elementFromPoint(100, 500)?.closest('[role=button]')?.ariaLabel);
  await owner.button('No. 0').hover();
  while (!(await owner.button('No. 50').count())) await owner.page.mouse.wheel(0, 2000);
  await owner.button('No. 50').evaluate((tile) => tile.scrollIntoView({ block: 'center' }));
  const left = await tileInView();
  assert.match(left!, /^No/);
  await owner.page.mouse.click(100, 500);
  await owner.pixels('preview-effect');
  await owner.tap('Back');
  await owner.settled();
  assert.equal(await tileInView(), left);
});
