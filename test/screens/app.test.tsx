import { openPreview, press, RED, redPhoto, resetPhone } from './owner';

import { App } from '@/app/app';
import { setDemoCase, useDemoCaseStore } from '@/features/demo-case/stores/demo-case-store';
import { defaultModel } from '@/features/devices/models';
import { useRecentsStore } from '@/features/recents/stores/recents-store';
import { act, render, screen, waitFor } from '@testing-library/react-native';
import { openSettings } from 'expo-linking';
import { disk, Paths } from '../fakes/file-system';
import { picker } from '../fakes/image-picker';
import { album } from '../fakes/media-library';

jest.mock('@/features/nfc/radio', () => {
  process.env.EXPO_PUBLIC_DEMO_CASE = '1';
  return jest.requireActual('@/features/nfc/radio');
});
jest.mock('@/features/nfc/links/phone-link', () => ({}));

/** A change of tab ends on a timer. */
async function openTab(label) {
  jest.useFakeTimers();
  await press(label);
  await act(() => jest.advanceTimersByTimeAsync(500));
  jest.useRealTimers();
}

beforeEach(async () => {
  resetPhone();
  setDemoCase({ device: defaultModel.modelId });
  jest.mocked(openSettings).mockClear();
  render(<App />);
  await screen.findByText('Album');
});

test('an album photo is cast to Done, kept as one record, and its temporary file is removed', async () => {
  await openPreview();
  await press('Cast Now');
  await screen.findByText('Done');
  const drawn = useDemoCaseStore.getState().screens[defaultModel.modelId];
  expect([...new Set(drawn)]).toEqual([RED]);
  await waitFor(() => expect(useRecentsStore.getState().records).toMatchObject([{ sourceType: 'album' }]));
  await press('Back to Home');
  await screen.findByText('Recent casts');
  await waitFor(() => expect(disk.urisIn(`${Paths.cache.uri}Image`)).toEqual([]));
});

test('a tag of another kind fails the cast, and Retry on the case finishes it', async () => {
  await act(async () => setDemoCase({ device: 'foreign' }));
  await openPreview();
  await press('Cast Now');
  await screen.findByText('Unsupported device');
  expect(useRecentsStore.getState().records).toEqual([]);
  await act(async () => setDemoCase({ device: defaultModel.modelId }));
  await press('Retry');
  await screen.findByText('Done');
  await waitFor(() => expect(useRecentsStore.getState().records).toHaveLength(1));
});

test('a refused album permission leads to the system settings', async () => {
  album.answer = 'denied';
  await openPreview();
  await press('Save to album');
  await press('Open settings');
  expect(openSettings).toHaveBeenCalledTimes(1);
  expect(album.saved).toEqual([]);
});

test('Save to album adds one picture and says so', async () => {
  await openPreview();
  await press('Save to album');
  await screen.findByText('Saved to album');
  expect(album.saved).toHaveLength(1);
});

test('an unreadable file stays on Home with the reason', async () => {
  picker.choice = { ...redPhoto, bytes: Uint8Array.of(1, 2, 3) };
  await press('Album');
  await screen.findByText(/not a picture that the app can read/);
  expect(screen.queryByText('Cast Now')).toBeNull();
});

test('a denied camera leads to the system settings', async () => {
  await press('Camera');
  await screen.findByText(/Camera permission is denied/);
  await press('Open settings');
  expect(openSettings).toHaveBeenCalledTimes(1);
});

test('the Store says that it is not set up in a build with no backend', async () => {
  await openTab('Store');
  expect(await screen.findByText('The store is not set up in this build of the app.')).toBeOnTheScreen();
});

test('Settings shows the permissions without asking for any', async () => {
  await openTab('Settings');
  expect(await screen.findByText('Denied')).toBeOnTheScreen();
  expect(screen.getByText('Not asked yet')).toBeOnTheScreen();
  expect(album.status).toBe('undetermined');
});
