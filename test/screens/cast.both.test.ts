import { advance, cast, hasRecords, openPreview, press, RED, startAppForSign } from './owner';

import { useCastStore } from '@/features/cast/stores/cast-store';
import { defaultModel, findModel } from '@/features/devices/models';
import { chooseModel } from '@/features/devices/stores/device-store';
import { act, screen, waitFor } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';
import { DeviceEventEmitter, Platform } from 'react-native';
import { disk, Paths } from '../fakes/file-system';
import { nfc, placeDevice, removeDevice } from './phone-nfc';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => {}),
  notificationAsync: jest.fn(async () => {}),
}));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));

const PROMPT = "Hold the phone's back to the device";
const session = () => useCastStore.getState().session;

beforeEach(async () => {
  await startAppForSign();
  await openPreview();
});

test('check 3: a cast goes through its states, sends 30,000 bytes and keeps one record', async () => {
  const tag = placeDevice('sign-4.2-color4');
  const states = new Set();
  const unsubscribe = useCastStore.subscribe((store) => states.add(store.session?.state));
  await cast();
  unsubscribe();
  expect([...states]).toEqual(['waiting', 'connected', 'transferring', 'refreshing', 'done']);
  expect(session().bytesSent).toBe(30_000);
  expect([...new Set(tag.screen)]).toEqual([defaultModel.palette.indexOf(RED)]);
  await hasRecords(1);
  expect(screen.queryByText('Is the picture the right way round?')).toBeNull();

  await press('Close');
  await press('Back');
  await waitFor(() => expect(disk.urisIn(Paths.cache.uri).filter((uri) => !uri.includes('/bundle/'))).toEqual([]));
});

test('check 4: with no device the countdown reaches 0 at 30 s', async () => {
  await press('Cast Now');
  expect(screen.getByTestId('antenna-drawing')).toBeOnTheScreen();
  expect(screen.getByText(Platform.OS === 'ios' ? /top edge\sSearching: 30 s left/ : /upper back/)).toBeOnTheScreen();
  expect(screen.getByText('Case already on? Leave it on and wait.')).toBeOnTheScreen();
  await advance(29_500);
  expect(screen.getByLabelText('1 second left')).toBeOnTheScreen();
  await advance(500);
  expect(screen.getByLabelText('0 seconds left')).toBeOnTheScreen();
  expect(screen.getByText(/no device/)).toBeOnTheScreen();
});

test('check 5: Cast again is waiting at once, and finishes', async () => {
  placeDevice('sign-4.2-color4');
  await cast();
  await press('Cast again');
  expect(screen.getByText(PROMPT)).toBeOnTheScreen();
  await advance(12_000);
  await screen.findByText('Done');
  await hasRecords(2);
});

test('check 6: a tag removed during the transfer gives "moved away" and no record', async () => {
  placeDevice('badge-3.7-color4');
  await press('Cast Now');
  await screen.findByText('Transferring');
  removeDevice();
  await screen.findByText('Cast failed: moved away');
  await advance(1000);
  await hasRecords(0);
  expect(jest.mocked(notificationAsync).mock.calls).toEqual([['error']]);
});

test('check 7: a grayscale preview is adjusted for a six-color device', async () => {
  // A phone's list offers no four-grey model, since only the demo case is one.
  await act(async () => chooseModel(findModel('demo-gray4')));
  const tag = placeDevice('tile-1.54-color6');
  await cast();
  expect(screen.getByText('Adjusted for Tile 1.54″')).toBeOnTheScreen();
  expect(session().bytesSent).toBe((240 * 240 * 4) / 8);
  expect(Buffer.compare(tag.screen, session().adjusted.shown.indices)).toBe(0);
});

if (Platform.OS === 'android') {
  test('the back button cancels the session first, and leaves Preview next', async () => {
    const goBack = () => act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
    await press('Cast Now');
    await advance(100);
    await goBack();
    await advance(100);
    expect([session(), nfc.registration]).toEqual([null, null]);
    expect(screen.getByLabelText('Cast Now')).toBeEnabled();
    await goBack();
    expect(screen.queryByLabelText('Cast Now')).toBeNull();
  });

  test('with NFC off, the sheet leads to its setting, and Retry works once it is on', async () => {
    nfc.setEnabled(false);
    await press('Cast Now');
    await screen.findByText('NFC is off');
    await press('Open NFC settings');
    expect(nfc.calls).toContain('goToNfcSetting');
    nfc.setEnabled(true);
    placeDevice('sign-4.2-color4');
    await cast('Retry');
    await hasRecords(1);
  });

  test('after 8 s of waiting, the sheet says what to try with a fitted case', async () => {
    await press('Cast Now');
    await advance(7500);
    expect(screen.queryByText(/Case on, but not found/)).toBeNull();
    await advance(1000);
    expect(screen.getByText(/Case on, but not found/)).toBeOnTheScreen();
  });
} else {
  test("Cancel on the system's sheet in the redraw says that the picture may be half drawn", async () => {
    placeDevice('sign-4.2-color4');
    await press('Cast Now');
    await screen.findByText('Refreshing');
    nfc.tapCancel();
    await screen.findByText(/may be half drawn/);
    await cast('Cast again');
    await hasRecords(1);
  });

  test("Cancel on the system's sheet closes ours, with no failure", async () => {
    await press('Cast Now');
    await advance(100);
    nfc.tapCancel();
    await waitFor(() => expect(session()).toBeNull());
    expect(notificationAsync).not.toHaveBeenCalled();
    expect(screen.getByLabelText('Cast Now')).toBeEnabled();
  });
}
