import { backend } from './backend';
import {
  advance,
  cast,
  hasRecords,
  layOutPreview,
  leaveAndReturn,
  openPreview,
  press,
  records,
  restartApp,
  startApp,
} from './owner';

import { act, screen, waitFor, within } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { connection } from '../fakes/connection';
import { contentOf, disk, Paths } from '../fakes/file-system';
import { placeDevice } from './phone-nfc';

const RETRY_ARTWORK = 'Artwork unavailable – retry';
const cached = (folder) => disk.urisIn(`${Paths.cache.uri}${folder}/`);
const setConnected = (isOn) => act(async () => connection.set(isOn));

async function restartOffline() {
  await advance(100);
  await setConnected(false);
  await restartApp();
}

async function thumbnailOf(title) {
  const card = await screen.findByLabelText(title);
  return waitFor(() => contentOf(within(card).UNSAFE_getByType('ExpoImage').props.source.uri));
}

beforeEach(() => {
  jest.mocked(Linking.openURL).mockResolvedValue(true);
});

test('check 10: offline, Home shows the cached artwork and Album works', async () => {
  await startApp();
  const thumbnail = await thumbnailOf('Koi Pond');
  await restartOffline();
  await screen.findByText('You are offline. Showing saved artwork.');
  expect(await thumbnailOf('Koi Pond')).toBe(thumbnail);
  expect((await openPreview()).width).toBe(240);
});

test('check 11: Buy opens the checkout of its product, unless that is out of stock', async () => {
  await startApp();
  await press('Store');
  await press(/^Sample badge 3.7″, \$29.50, Out of stock/);
  expect(screen.getByLabelText('Buy')).toBeDisabled();
  await press('Back');
  await press(/^Sample sign 4.2″, \$39.00, In stock/);
  await press('Buy');
  expect(jest.mocked(Linking.openURL).mock.calls).toEqual([['https://example.com/checkout/sample-sign']]);
});

test('offline, the Store shows a banner and the cached list, and Buy waits for a connection', async () => {
  await startApp();
  await press('Store');
  await screen.findByText('Sample sign 4.2″');
  await restartOffline();
  await press('Store');
  await screen.findByText(/You are offline. Connect to buy/);
  await press(/^Sample sign/);
  expect(screen.getByLabelText('Buy')).toBeDisabled();
  await setConnected(true);
  await waitFor(() => expect(screen.getByLabelText('Buy')).toBeEnabled());
});

test('Product detail follows a return to the app, and says when it could not', async () => {
  const changeAll = (fields) =>
    backend.answer(/products$/, (real) =>
      Buffer.from(JSON.stringify(JSON.parse(real).map((item) => ({ ...item, ...fields })))),
    );
  await startApp();
  await press('Store');
  await press(/^Sample sign/);
  changeAll({ priceMinor: 1234, inStock: false });
  await leaveAndReturn();
  await screen.findByText('$12.34');
  expect(screen.getByLabelText('Buy')).toBeDisabled();

  changeAll({ priceMinor: 5678 });
  await leaveAndReturn();
  await screen.findByText('$56.78');
  backend.mood = 'silent';
  await leaveAndReturn();
  expect(screen.getByLabelText('Buy')).toBeDisabled();
  await screen.findByText('Could not refresh. Prices and stock may have changed.');
  expect(screen.getByLabelText('Buy')).toBeDisabled();
  backend.mood = 'well';
  await press('Retry');
  await press('Buy');
  expect(Linking.openURL).toHaveBeenCalledTimes(1);
});

test('from another backend, a product whose checkout is not https is left out, and the rest are shown', async () => {
  backend.answer(/products$/, (real) =>
    Buffer.from(String(real).replace(/https(?=[^"]+checkout\/sample-sign)/, 'http')),
  );
  await startApp();
  await press('Store');
  await screen.findByText('Sample case 3.7″');
  expect(screen.queryByText('Sample sign 4.2″')).toBeNull();
});

test('feeds that are refused offer Retry, and Album still works', async () => {
  backend.mood = 'failing';
  await startApp();
  await screen.findByText(RETRY_ARTWORK);
  await openPreview();
  await press('Back');
  await press('Store');
  await screen.findByText('The store could not be loaded.');
  backend.mood = 'well';
  await press('Retry');
  expect(await screen.findByText('Sample sign 4.2″')).toBeOnTheScreen();
});

test('a slow feed is given 10 s', async () => {
  backend.mood = 'silent';
  await startApp();
  await advance(9500);
  expect(screen.getByLabelText('Loading artwork')).toBeOnTheScreen();
  await advance(600);
  expect(screen.getByText(RETRY_ARTWORK)).toBeOnTheScreen();
  backend.mood = 'well';
  await press(RETRY_ARTWORK);
  expect(await screen.findByText('Koi Pond')).toBeOnTheScreen();
});

test('artwork that cannot be downloaded says so, and opens on Retry', async () => {
  await startApp();
  await screen.findByText('Koi Pond');
  await setConnected(false);
  await press('Koi Pond');
  await screen.findByText(/it could not be downloaded/);
  await setConnected(true);
  await press('Retry');
  expect((await layOutPreview()).width).toBe(240);
});

test('casting artwork records its id, and the app asks only for its own content', async () => {
  await startApp();
  await press('Koi Pond');
  await layOutPreview();
  placeDevice('sign-4.2-color4');
  await cast();
  await hasRecords(1);
  expect(records()[0]).toMatchObject({ sourceType: 'artwork', sourceRef: 'koi-pond' });

  const ours = /^GET https:\/\/backend\.test\/(artwork|images\/[\w/.-]+\?v=[\da-f]+)$/;
  expect(backend.requests).toContain('GET https://backend.test/artwork');
  expect(backend.requests.filter((request) => !ours.test(request))).toEqual([]);
});

test('after Clear artwork cache, Home shows the artwork again, and it opens', async () => {
  await startApp();
  await thumbnailOf('Koi Pond');
  await press('Settings');
  await press('Clear artwork cache');
  await screen.findByText('Artwork cache cleared');
  await press('Home');
  await advance(500);
  expect(screen.queryByText(/^No artwork yet/)).toBeNull();
  await thumbnailOf('Koi Pond');
  await press('Koi Pond');
  expect((await layOutPreview()).width).toBe(240);
});

test('Settings clears the artwork cache', async () => {
  await startApp();
  await thumbnailOf('Koi Pond');
  await waitFor(() => expect(cached('artwork-images').length).toBeGreaterThanOrEqual(8));
  await press('Settings');
  await press('Clear artwork cache');
  await screen.findByText('Artwork cache cleared');
  expect(cached('artwork-images')).toEqual([]);
  await restartOffline();
  expect(await screen.findByText(RETRY_ARTWORK)).toBeOnTheScreen();
});
