import { backend } from './backend';
import { advance, layOutPreview, leaveAndReturn, press, restartApp, startApp } from './owner';

import { MAX_CACHE_BYTES } from '@/constants/limits';
import { artworkFeed } from '@/features/artwork/stores/artwork-store';
import { createImageCache } from '@/services/image-cache';
import { pause } from '@/utils/timing';
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { readFileSync } from 'node:fs';
import { RefreshControl } from 'react-native';
import { connection } from '../fakes/connection';
import { contentOf, disk, Paths } from '../fakes/file-system';

const KOI = /artwork\/koi-pond/;
const KOI_THUMB = /thumbs\/koi-pond/;
const RETRY_ARTWORK = 'Artwork unavailable – retry';

const cachedImages = () => disk.urisIn(`${Paths.cache.uri}artwork-images/`);
const setConnected = (isOn) => act(async () => connection.set(isOn));
const requestsFor = (pattern) => backend.requests.filter((request) => pattern.test(request));
const imageIn = (label) => within(screen.getByLabelText(label)).UNSAFE_queryByType('ExpoImage');
const shows = (label, file) =>
  waitFor(() => expect(readFileSync(`content/${file}`).equals(contentOf(imageIn(label).props.source.uri))).toBe(true));
const showsKoi = () => shows('Koi Pond', 'artwork/thumbs/koi-pond.png');
/** Whole in form, but no decoder can read its pixels. */
const garbled = (png) => Buffer.from(png).fill(0xff, 200, 2000);
const slowly = (ms, count = 1) =>
  async function* (real) {
    const size = Math.ceil(real.length / count);
    for (let at = 0; at < real.length; at += size) yield pause(ms).then(() => real.subarray(at, at + size));
  };

const editFeed = (edit) => backend.answer(/artwork$/, (real) => Buffer.from(JSON.stringify(edit(JSON.parse(real)))));

async function startAndSettle() {
  await startApp();
  await advance(500);
}

async function opensKoi(button = 'Koi Pond') {
  await press(button);
  expect((await layOutPreview()).width).toBe(240);
}

test('artwork opens as Drawing, even if it is a photo', async () => {
  backend.answer(KOI, () => readFileSync('test/fixtures/photos/coffee.png'));
  await startAndSettle();
  await opensKoi();
  expect(screen.getByLabelText('Drawing')).toBeChecked();
});

describe('a bad image', () => {
  test.each([
    ['a JSON error', () => Buffer.from('{"error":"busy"}')],
    ['HTML after a byte order mark', () => Buffer.from('\uFEFF<html>Sign in</html>')],
    ['a body that was cut off', (real) => real.subarray(0, real.length >> 1)],
  ])('%s is not kept, and is fetched again when the connection returns', async (_, reply) => {
    backend.answer(/thumbs/, reply);
    await startAndSettle();
    expect([cachedImages(), imageIn('Koi Pond')]).toEqual([[], null]);
    backend.mend();
    await setConnected(false);
    await setConnected(true);
    await showsKoi();
  });

  test('one that is in the cache already is replaced', async () => {
    await startAndSettle();
    for (const uri of cachedImages()) disk.files.set(uri, contentOf(uri).subarray(0, 1000));
    await restartApp();
    await showsKoi();
  });

  test('a product image that fails to show is fetched again at once, and then only after a refresh', async () => {
    const failToShow = async () => {
      await act(async () => fireEvent(imageIn(/^Sample sign/), 'error'));
      await advance(100);
    };
    backend.answer(/sign\.png/, garbled);
    await startApp();
    await press('Store');
    await advance(500);
    await failToShow();
    await failToShow();
    expect([requestsFor(/sign\.png/).length, imageIn(/^Sample sign/)]).toEqual([2, null]);
    backend.mend();
    await leaveAndReturn();
    await shows(/^Sample sign/, 'products/sign.png');
  });

  test('artwork that failed to decode loads again on Retry, and is then trusted', async () => {
    backend.answer(KOI, garbled);
    await startApp();
    await press('Koi Pond');
    await screen.findByLabelText('Retry');
    backend.answer(KOI, slowly(1000));
    await press('Retry');
    expect(screen.getByLabelText('Loading Koi Pond')).toBeOnTheScreen();
    await layOutPreview();
    await press('Back');
    await opensKoi();
    await press('Back');
    await advance(1000);
    expect([requestsFor(KOI).length, disk.urisIn(`${Paths.cache.uri}temporary`)]).toEqual([2, []]);
  });
});

describe('the order of downloads', () => {
  test('a tapped artwork has the link to itself, and the thumbnails follow', async () => {
    backend.answer(/images/, slowly(5000));
    await startAndSettle();
    expect(backend.open).toEqual(Array(3).fill(expect.stringContaining('thumbs')));
    await press('Koi Pond');
    await advance(100);
    expect(backend.open).toEqual([expect.stringMatching(KOI)]);
    await layOutPreview();
    await press('Back');
    await showsKoi();
  });

  test('thumbnails that leave the screen are dropped', async () => {
    backend.answer(/images/, slowly(5000));
    await startAndSettle();
    editFeed((items) => items.slice(-1));
    await leaveAndReturn();
    await advance(100);
    expect(backend.open).toHaveLength(1);
    await advance(20_000);
    expect(requestsFor(/thumbs/)).toHaveLength(4);
  });

  test('an image that is no longer wanted when its turn is asked for is not fetched', async () => {
    const unwanted = new AbortController();
    const loading = artworkFeed.images.localUri('https://backend.test/images/a.png', 'thumbnail', unwanted.signal);
    unwanted.abort();
    await expect(loading).rejects.toThrow();
    expect(backend.requests).toEqual([]);
  });

  test('a file that two tiles show is not replaced under the first', async () => {
    const removed = [];
    disk.before = (operation) => /^delete .*artwork-images/.test(operation) && removed.push(operation);
    editFeed(([first]) => [first, { ...first, id: 'twin', title: 'Twin' }]);
    await startAndSettle();
    await shows('Twin', 'artwork/thumbs/koi-pond.png');
    expect(removed).toEqual([]);
  });

  test('word of the same connection restarts nothing', async () => {
    backend.answer(KOI_THUMB, slowly(5000));
    await startAndSettle();
    await setConnected(true);
    expect(requestsFor(KOI_THUMB)).toHaveLength(1);
  });

  test('an image may take a minute if it keeps arriving, but not half a minute of silence', async () => {
    backend.answer(KOI, slowly(31_000));
    await startAndSettle();
    await press('Koi Pond');
    await advance(30_100);
    expect(screen.getByText(/it could not be downloaded/)).toBeOnTheScreen();
    backend.answer(KOI, slowly(20_000, 3));
    await press('Retry');
    await advance(59_000);
    expect((await layOutPreview()).width).toBe(240);
  });

  test.each([
    ['the feed', /artwork$/],
    ['an image', KOI_THUMB],
  ])('reconnecting starts a hung request for %s again', async (_, pattern) => {
    backend.answer(pattern, slowly(1e6));
    await startAndSettle();
    await setConnected(false);
    backend.mend();
    await setConnected(true);
    await advance(500);
    expect(imageIn('Koi Pond')).not.toBeNull();
  });
});

describe('limits', () => {
  let megabytes;
  const megabyte = Buffer.alloc(1e6, ' ');
  async function* endless() {
    for (megabytes = 1; megabytes < 300; megabytes++) yield megabyte;
  }

  test('a feed is given up past 10 MB', async () => {
    backend.answer(/artwork$/, endless);
    await startApp();
    await screen.findByText(RETRY_ARTWORK);
    expect([megabytes, backend.open]).toEqual([11, []]);
  });

  test('an image is given up past 30 MB, and the message says so', async () => {
    backend.answer(KOI, endless);
    await startAndSettle();
    await press('Koi Pond');
    await screen.findByText('This artwork is too large. The limit is 30 MB.');
    expect([megabytes, backend.open]).toEqual([31, []]);
  });

  test('a cache at its limit drops its largest images', async () => {
    await startAndSettle();
    const thumbnails = cachedImages();
    const large = new Uint8Array(MAX_CACHE_BYTES / 20);
    for (let count = 0; count < 20; count++) disk.files.set(`${Paths.cache.uri}artwork-images/${count}`, large);
    disk.files.delete(thumbnails[0]);
    const cache = createImageCache('artwork-images');
    for (const request of requestsFor(/thumbs/))
      await cache.localUri(request.slice(4), 'thumbnail', new AbortController().signal);
    expect(cachedImages()).toEqual(expect.arrayContaining(thumbnails));
    expect(cachedImages().reduce((sum, uri) => sum + contentOf(uri).length, 0)).toBeLessThan(MAX_CACHE_BYTES);
  });
});

describe('a full disk', () => {
  test('is named when artwork cannot be saved', async () => {
    await startAndSettle();
    disk.room = 0;
    await press('Koi Pond');
    await screen.findByText(/^Storage is full/);
    disk.room = Infinity;
    await opensKoi('Retry');
  });

  test.each([0, 1])('with room for %i files, it costs no saved artwork', async (room) => {
    await startAndSettle();
    await opensKoi();
    await press('Back');
    await setConnected(false);
    disk.room = room;
    await press('Koi Pond');
    await screen.findByText(/^Storage is full/);
    disk.room = Infinity;
    await opensKoi('Retry');
  });

  test('does not stop Clear artwork cache', async () => {
    await startAndSettle();
    await press('Settings');
    disk.room = 0;
    await press('Clear artwork cache');
    await screen.findByText('Artwork cache cleared');
    expect(disk.urisIn(`${Paths.cache.uri}artwork`)).toEqual([]);
    disk.room = Infinity;
    await press('Home');
    await showsKoi();
  });

  test('is named on the tiles that it leaves blank, until there is room', async () => {
    const notices = () => screen.queryAllByText('Storage is full', { includeHiddenElements: true });
    disk.room = 0;
    await startAndSettle();
    expect(notices().length).toBeGreaterThan(3);
    disk.room = Infinity;
    await leaveAndReturn();
    await showsKoi();
    await advance(500);
    expect(notices()).toEqual([]);
  });
});

describe('what Home says', () => {
  test.each([
    ['a refresh', /artwork$/],
    ['a thumbnail', KOI_THUMB],
  ])('%s under way does not undo a clear, and offline Home claims no saved artwork', async (_, pattern) => {
    backend.answer(pattern, slowly(3000));
    await startAndSettle();
    await press('Settings');
    await press('Clear artwork cache');
    await advance(4000);
    expect(disk.urisIn(`${Paths.cache.uri}artwork`)).toEqual([]);
    await setConnected(false);
    await press('Home');
    await screen.findByText(RETRY_ARTWORK);
    expect(screen.queryByText(/saved artwork/)).toBeNull();
  });

  test.each([
    ['You are offline', setConnected],
    ['Could not refresh', (isOn) => ((backend.mood = isOn ? 'well' : 'failing'), leaveAndReturn())],
  ])('under "%s", the tiles that cannot open are marked', async (reason, setReachable) => {
    const isMarked = (title) => screen.queryAllByHintText(/^Not saved/).includes(screen.getByLabelText(title));
    const badges = () => screen.queryAllByText('Not saved', { includeHiddenElements: true });
    await startAndSettle();
    await opensKoi();
    await press('Back');
    await setReachable(false);
    await screen.findByText(`${reason}. Showing saved artwork.`);
    expect(['Koi Pond', 'Desert Road'].map(isMarked)).toEqual([false, true]);
    expect(badges()).toHaveLength(screen.getAllByHintText(/^Not saved/).length);
    await setReachable(true);
    expect(badges()).toEqual([]);
  });

  test('a tile that has been saved since the refresh failed is no longer marked', async () => {
    await startAndSettle();
    backend.answer(/artwork$/, () => Buffer.from('not JSON'));
    await leaveAndReturn();
    await waitFor(() => expect(screen.getAllByHintText(/^Not saved/)).toContain(screen.getByLabelText('Koi Pond')));
    await opensKoi();
    await press('Back');
    await advance(500);
    expect(screen.getAllByHintText(/^Not saved/)).not.toContain(screen.getByLabelText('Koi Pond'));
  });

  test('after a clear that stopped a refresh, Home is loading and not unavailable', async () => {
    backend.answer(/artwork$/, slowly(3000));
    await startAndSettle();
    await press('Settings');
    await press('Clear artwork cache');
    await press('Home');
    expect(screen.getByLabelText('Loading artwork')).toBeOnTheScreen();
    await showsKoi();
  });

  test('a pull spins until its refresh ends', async () => {
    const control = () => screen.UNSAFE_getByType(RefreshControl).props;
    await startAndSettle();
    backend.answer(/artwork$/, slowly(3000));
    await act(async () => control().onRefresh());
    expect(control().refreshing).toBe(true);
    await advance(3100);
    expect(control().refreshing).toBe(false);
  });

  test('a return to the app refreshes only the screen on show', async () => {
    await startAndSettle();
    await press('Settings');
    await leaveAndReturn();
    expect(requestsFor(/artwork$/)).toHaveLength(1);
  });

  test("another server's artwork is put in order, and a repeated id shows once", async () => {
    const listed = [
      { id: 'b', title: 'Tile two', order: 2 },
      { id: 'a', title: 'Tile one', order: 1 },
      { id: 'a', title: 'Tile again', order: 3 },
    ];
    editFeed(([first]) => listed.map((item) => ({ ...first, ...item })));
    await startAndSettle();
    expect(screen.getAllByText(/^Tile/).map(({ props }) => props.children)).toEqual(['Tile one', 'Tile two']);
  });

  test('Retry shows that it is trying, even when it fails at once', async () => {
    await startAndSettle();
    await setConnected(false);
    await press('Retry');
    await advance(300);
    expect(screen.getByLabelText('Retry')).toBeBusy();
    await advance(400);
    expect(screen.getByLabelText('Retry')).toBeEnabled();
  });
});

test.each([
  ['emptied', /^This artwork has been withdrawn/, false],
  ['failing', /^The server could not send this artwork/, true],
])('artwork from a backend that is %s does not blame the connection', async (mood, message, offersRetry) => {
  await startAndSettle();
  backend.mood = mood;
  await press('Koi Pond');
  await screen.findByText(message);
  expect(screen.queryByLabelText('Retry') !== null).toBe(offersRetry);
});

describe('a feed that is refreshed', () => {
  beforeEach(startAndSettle);

  test('unchanged, it touches no file and renders no new list, after a restart too', async () => {
    const saved = disk.urisIn(Paths.cache.uri);
    await restartApp();
    await advance(500);
    const [{ items }, operations] = [artworkFeed.useFeed.getState(), []];
    disk.before = (operation) => operations.push(operation);
    await leaveAndReturn();
    expect(requestsFor(/artwork$/)).toHaveLength(3);
    expect([operations, disk.urisIn(Paths.cache.uri)]).toEqual([[], saved]);
    expect(artworkFeed.useFeed.getState().items).toBe(items);
  });

  test('one that a full disk did not take is saved on the next return', async () => {
    backend.answer(/artwork$/, (real) => Buffer.from(String(real).replace('Koi Pond', 'Carp')));
    for (disk.room of [0, Infinity]) await leaveAndReturn();
    await setConnected(false);
    await restartApp();
    expect(screen.getByLabelText('Carp')).toBeOnTheScreen();
  });
});
