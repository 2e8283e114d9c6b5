// The real screens, the phone's own link and the NFC library's JavaScript, on a fake of its native module.
import { phone } from './phone-nfc';
import { openPreview, press, RED, resetPhone } from './owner';

import { App } from '@/app/app';
import { useCastStore } from '@/features/cast/stores/cast-store';
import { findModel } from '@/features/devices/models';
import { chooseModel } from '@/features/devices/stores/device-store';
import { panels } from '@/features/nfc/stand-in/panels';
import { StandInTag } from '@/features/nfc/stand-in/stand-in-tag';
import { useRecentsStore } from '@/features/recents/stores/recents-store';
import { act, render, screen, waitFor } from '@testing-library/react-native';

const advance = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));
const session = () => useCastStore.getState().session;
const hasRecords = (count) => waitFor(() => expect(useRecentsStore.getState().records).toHaveLength(count));

function place(modelId) {
  const tag = new StandInTag(panels[modelId]);
  tag.refreshMs = 1500;
  phone.place(tag);
  return tag;
}

beforeEach(async () => {
  jest.useFakeTimers();
  resetPhone();
  phone.remove();
  render(<App />);
  await screen.findByText('Album');
  await openPreview();
});

// Lets iOS finish closing its session.
afterEach(() => advance(6000));

test('check 3: a cast goes through its states, sends 30,000 bytes and keeps one record', async () => {
  const tag = place('sign-4.2-color4');
  const states = new Set();
  const unsubscribe = useCastStore.subscribe((store) => states.add(store.session?.state));
  await press('Cast Now');
  await screen.findByText('Done');
  unsubscribe();
  expect([...states]).toEqual(['waiting', 'connected', 'transferring', 'refreshing', 'done']);
  expect(session().bytesSent).toBe(30_000);
  expect([...new Set(tag.screen)]).toEqual([RED]);
  await hasRecords(1);
});

test('check 4: with no device the countdown reaches 0 at 30 s', async () => {
  await press('Cast Now');
  await advance(29_500);
  expect(screen.getByLabelText('1 seconds left')).toBeOnTheScreen();
  await advance(500);
  expect(screen.getByLabelText('0 seconds left')).toBeOnTheScreen();
  expect(screen.getByText(/no device/)).toBeOnTheScreen();
});

test('check 5: Cast again is waiting at once, and finishes', async () => {
  place('sign-4.2-color4');
  await press('Cast Now');
  await press('Cast again');
  expect(screen.getByText("Hold the phone's back to the device")).toBeOnTheScreen();
  await screen.findByText('Done');
  await hasRecords(2);
});

test('check 6: a tag removed during the transfer gives "moved away" and no record', async () => {
  place('badge-3.7-color4');
  await press('Cast Now');
  await screen.findByText('Transferring');
  phone.remove();
  await screen.findByText('Cast failed: moved away');
  await hasRecords(0);
});

test('check 7: a grayscale preview is adjusted for a six-color device', async () => {
  await act(async () => chooseModel(findModel('demo-gray4')));
  const tag = place('tile-1.54-color6');
  await press('Cast Now');
  await screen.findByText('Done');
  expect(screen.getByText('Adjusted for Tile 1.54″')).toBeOnTheScreen();
  expect(session().bytesSent).toBe((240 * 240 * 4) / 8);
  expect(Buffer.compare(tag.screen, session().adjusted.shown.indices)).toBe(0);
});
