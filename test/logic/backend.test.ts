import { createBackend } from '@/server/backend';
import { optionsFromEnvironment } from '@/server/options';
import { createWebApp } from '@/server/web-app';
import { cpSync, mkdirSync, mkdtempSync, readFileSync, rmSync, utimesSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gunzipSync, gzipSync } from 'node:zlib';

let root, contentFolder, app, log;

beforeEach(async () => {
  jest.useFakeTimers();
  root = mkdtempSync(join(tmpdir(), 'backend-'));
  contentFolder = join(root, 'content');
  cpSync(join(__dirname, '../../content'), contentFolder, { recursive: true });
  app = await createBackend({ contentFolder });
  log = jest.spyOn(console, 'error').mockImplementation(() => {});
});

afterEach(() => {
  log.mockRestore();
  rmSync(root, { recursive: true });
});

const read = (path) => readFileSync(join(contentFolder, path));
const write = (path, content) => writeFileSync(join(contentFolder, path), content);
const entries = (feed) => JSON.parse(read(`${feed}.json`).toString());
const list = async (feed) => (await app.request(`/${feed}`)).json();
const ids = (items) => items.map((item) => item.id);
const bytesAt = async (url) => Buffer.from(await (await app.request(url)).arrayBuffer());
const otherImage = () => read('artwork/thumbs/citrus.png');
const withSecond = (fields) => (items) => JSON.stringify(items.with(1, { ...items[1], ...fields }));

const letImagesBeChecked = () => jest.advanceTimersByTime(1000);

test.each([
  ['artwork', ['thumbUrl', 'fullUrl']],
  ['products', ['imageUrl']],
])('/%s lists every item, and serves each image', async (feed, fields) => {
  const items = await list(feed);
  expect(items.length).toBeGreaterThan(1);
  expect(items).toHaveLength(entries(feed).length);
  for (const entry of entries(feed)) {
    const item = items.find(({ id }) => id === entry.id);
    expect(item).toEqual({ ...entry, ...Object.fromEntries(fields.map((field) => [field, expect.any(String)])) });
    for (const field of fields) {
      const image = await app.request(item[field]);
      expect(image.headers.get('Content-Type')).toMatch(/^image\//);
      expect(image.headers.get('Cache-Control')).toContain('immutable');
      expect(Buffer.from(await image.arrayBuffer()).equals(read(entry[field]))).toBe(true);
    }
  }
});

test('artwork comes in its `order`, and products in the order of the file', async () => {
  const artwork = entries('artwork').slice(0, 3);
  write('artwork.json', JSON.stringify(artwork.map((item, index) => ({ ...item, order: [10, -1, 9][index] }))));
  expect(ids(await list('artwork'))).toEqual(ids([artwork[1], artwork[2], artwork[0]]));

  const products = entries('products').reverse();
  write('products.json', JSON.stringify(products));
  expect(ids(await list('products'))).toEqual(ids(products));
});

test.each([
  ['artwork', 'title'],
  ['products', 'name'],
])('/%s answers 304 until an edit, which shows at once', async (feed, field) => {
  const headers = { 'If-None-Match': (await app.request(`/${feed}`)).headers.get('ETag') };
  const unchanged = await app.request(`/${feed}`, { headers });
  expect([unchanged.status, await unchanged.text()]).toEqual([304, '']);

  write(`${feed}.json`, withSecond({ [field]: 'Été 夏' })(entries(feed)));
  const edited = await app.request(`/${feed}`, { headers });
  expect(edited.status).toBe(200);
  expect(await edited.json()).toContainEqual(expect.objectContaining({ [field]: 'Été 夏' }));
});

test('a replaced image gets a new address, and its old one is no longer cached for good', async () => {
  const [before] = await list('products');
  write(entries('products')[0].imageUrl, otherImage());
  letImagesBeChecked();
  const [after] = await list('products');
  expect(after.imageUrl).not.toBe(before.imageUrl);
  expect((await bytesAt(after.imageUrl)).equals(otherImage())).toBe(true);
  expect((await app.request(before.imageUrl)).headers.get('Cache-Control')).toBe('no-cache');
});

test('a redeploy, which changes only file times, keeps every address', async () => {
  const before = await list('products');
  for (const { imageUrl } of entries('products')) utimesSync(join(contentFolder, imageUrl), 1000, 1000);
  app = await createBackend({ contentFolder });
  expect(await list('products')).toEqual(before);
});

test.each([
  ['empty', () => '', /is empty, cut short/],
  ['half copied', (whole) => whole.subarray(0, whole.length >> 1), /is empty, cut short/],
  ['too large', (whole) => Buffer.concat([whole], 30e6 + 1), /is over the limit of 30 MB/],
])('an image that is %s is neither listed nor served, until it is mended', async (_, spoil, cause) => {
  const before = await list('products');
  const whole = read('products/case.png');
  write('products/case.png', spoil(whole));
  letImagesBeChecked();
  expect((await app.request('/products')).status).toBe(500);
  expect(log.mock.calls[0][0]).toMatch(new RegExp(`item 1: "products/case.png" ${cause.source}`));
  expect((await app.request(before[0].imageUrl)).status).toBe(500);
  write('products/case.png', whole);
  letImagesBeChecked();
  expect(await list('products')).toEqual(before);
});

test('the first caller waits for no image to be read, whatever address it asks at', async () => {
  const readFile = jest.spyOn(jest.requireActual('node:fs/promises'), 'readFile');
  await app.request('http://backend.test/artwork');
  expect(readFile.mock.calls).toEqual([[join(contentFolder, 'artwork.json')]]);
  readFile.mockRestore();
});

test('requests within a second share one reading of the feed, and no unchanged image is read again', async () => {
  const before = await list('artwork');
  const readFile = jest.spyOn(jest.requireActual('node:fs/promises'), 'readFile');
  letImagesBeChecked();
  for (let request = 0; request < 3; request++) expect(await list('artwork')).toEqual(before);
  expect(readFile.mock.calls).toEqual([[join(contentFolder, 'artwork.json')]]);
  readFile.mockRestore();
});

test('a feed is compressed for a caller that accepts it, and still answers 304', async () => {
  const headers = { 'Accept-Encoding': 'gzip' };
  const response = await app.request('/artwork', { headers });
  expect(JSON.parse(gunzipSync(await response.arrayBuffer()))).toEqual(await list('artwork'));
  const again = await app.request('/artwork', {
    headers: { ...headers, 'If-None-Match': response.headers.get('ETag') },
  });
  expect([again.status, again.headers.get('Content-Encoding')]).toEqual([304, null]);
});

test('each origin gets its own image addresses', async () => {
  for (const origin of ['http://localhost:1', 'http://localhost:2']) {
    expect((await (await app.request(`${origin}/products`)).json())[0].imageUrl).toContain(origin);
  }
});

test('a currency may be in small letters, and it or a checkout may have spaces around it', async () => {
  write('products.json', withSecond({ currency: ' jpy ', checkoutUrl: ' https://example.com/ ' })(entries('products')));
  expect((await list('products'))[1]).toMatchObject({ currency: 'JPY', checkoutUrl: 'https://example.com/' });
});

test('the web app is served as the build compressed it, for good if its name is hashed, whatever the range', async () => {
  mkdirSync(join(contentFolder, '_expo'));
  write('_expo/index-1a.js', 'code');
  write('_expo/index-1a.js.gz', gzipSync('code'));
  write('index.html', 'page');
  app = createWebApp(contentFolder);
  const bundle = await app.request('/_expo/index-1a.js', { headers: { 'Accept-Encoding': 'gzip' } });
  expect(bundle.headers.get('Cache-Control')).toContain('immutable');
  expect(String(gunzipSync(await bundle.arrayBuffer()))).toBe('code');
  expect((await app.request('/_expo/gone.js')).headers.get('Cache-Control')).toBe('no-cache');
  for (const Range of ['bytes=999-', 'bytes=3-1', 'nonsense']) {
    const page = await app.request('/', { headers: { Range } });
    expect([page.status, page.headers.get('Cache-Control'), await page.text()]).toEqual([200, 'no-cache', 'page']);
  }
});

test.each(['été 夏.png', 'no #1?.PNG', '100%.png'])('an image may be named %s', async (name) => {
  write(name, otherImage());
  write('products.json', withSecond({ imageUrl: name })(entries('products')));
  expect((await bytesAt((await list('products'))[1].imageUrl)).equals(otherImage())).toBe(true);
});

test('the public address goes before local images, and a full address is kept', async () => {
  app = await createBackend({ contentFolder, publicUrl: 'https://cdn.example.com/ink/' });
  write('products.json', withSecond({ imageUrl: 'https://example.com/a.png' })(entries('products')));
  const [local, remote] = await list('products');
  expect(local.imageUrl).toMatch(/^https:\/\/cdn\.example\.com\/ink\/images\/products\//);
  expect(remote.imageUrl).toBe('https://example.com/a.png');
});

test('a file saved with a byte order mark and CRLF reads the same', async () => {
  const before = await list('artwork');
  write('artwork.json', `\uFEFF${read('artwork.json').toString().replaceAll('\n', '\r\n')}`);
  expect(await list('artwork')).toEqual(before);
});

test.each([
  ['a stray comma', 'artwork', () => '[{},]', /artwork\.json: .*JSON/],
  ['no list', 'artwork', () => '{}', /artwork\.json: Expected a list/],
  [
    'Latin-1 text',
    'artwork',
    (items) => Buffer.from(withSecond({ title: 'Été' })(items), 'latin1'),
    /artwork\.json: .*utf-8/,
  ],
  ['no title', 'artwork', withSecond({ title: undefined }), /artwork\.json, item 2: title is missing/],
  ['a missing image', 'artwork', withSecond({ fullUrl: 'gone.png' }), /item 2: .*"gone\.png"/],
  ['a date in words', 'artwork', withSecond({ publishedAt: '6 Jan 2027' }), /item 2: publishedAt: .*such as 2027/],
  ['a repeated id', 'artwork', (items) => JSON.stringify([items[0], items[0]]), /item 2: the id ".+" is used twice/],
  ['a price in major units', 'products', withSecond({ priceMinor: 49.5 }), /products\.json, item 2: .*priceMinor/],
  ['a currency sign', 'products', withSecond({ currency: '$' }), /item 2: .*ISO 4217/],
  ['an http checkout', 'products', withSecond({ checkoutUrl: 'http://example.com/' }), /item 2: checkoutUrl: .*https/],
  ['too many items', 'products', () => JSON.stringify(Array(20_001).fill(0)), /json: over the limit of 20000 items/],
  ['too much text', 'products', withSecond({ description: 'a'.repeat(10e6) }), /json: over the limit of 10 MB/],
])('an edit with %s gives 500 and one log line, until it is mended', async (_, feed, edit, cause) => {
  const original = read(`${feed}.json`);
  write(`${feed}.json`, edit(entries(feed)));
  const response = await app.request(`/${feed}`);
  expect([response.status, response.headers.get('Cache-Control')]).toEqual([500, 'no-store']);
  expect(await response.text()).not.toContain('.json');
  expect(log.mock.calls).toEqual([[expect.stringMatching(cause)]]);
  expect(log.mock.calls[0][0]).not.toContain('\n');
  expect((await app.request(feed === 'artwork' ? '/products' : '/artwork')).status).toBe(200);

  write(`${feed}.json`, original);
  expect((await app.request(`/${feed}`)).status).toBe(200);
});

test.each(['POST', 'PUT', 'PATCH', 'DELETE'])('%s is not served', async (method) => {
  for (const path of ['/artwork', '/products', `/images/${entries('products')[0].imageUrl}`]) {
    expect((await app.request(path, { method })).status).toBe(404);
    expect((await app.request(path)).status).toBe(200);
  }
});

test.each(['gone.png', 'artwork.json', '..%2Foutside.png'])('/images/%s is not found', async (path) => {
  writeFileSync(join(root, 'outside.png'), otherImage());
  expect((await app.request(`/images/${path}`)).status).toBe(404);
});

test('a web app on another origin may read the feeds', async () => {
  const response = await app.request('/artwork', { headers: { Origin: 'http://localhost:8081' } });
  expect(response.headers.get('Access-Control-Allow-Origin')).toBe('*');
});

describe('the environment', () => {
  const requestWith = (variables) => {
    const environment = jest.replaceProperty(process, 'env', { CONTENT_DIR: contentFolder, ...variables });
    const options = optionsFromEnvironment();
    environment.restore();
    return createBackend(options).then((backend) => backend.request('/artwork'));
  };

  test('can set the feeds to fail', async () => {
    expect((await requestWith({ FEED_FAIL: '1' })).status).toBe(503);
  });

  test('can delay them', async () => {
    jest.useRealTimers();
    const start = performance.now();
    expect((await requestWith({ FEED_DELAY_MS: '400' })).status).toBe(200);
    expect(performance.now() - start).toBeGreaterThan(390);
  });
});
