// How long to hold, and every way that a redraw can end short of Done.
import { advance, cast, hasRecords, openPreview, press, restartApp, startAppForSign } from './owner';

import { Screen } from '@/components/layout/screen';
import { usualHabits } from '@/features/nfc/stand-in/redraw-habits';
import BottomSheet from '@gorhom/bottom-sheet';
import { act, screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { DeviceEventEmitter, Platform } from 'react-native';
import { nfc, placeDevice, removeDevice } from './phone-nfc';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));
jest.mock('expo-constants', () => ({ expoConfig: { name: 'The app', version: '9.8.7', sdkVersion: '57.0.0' } }));

const SIGN = 'sign-4.2-color4';
const HALF_DRAWN = /The picture may be half drawn/;

async function castUntilRefreshing() {
  await press('Cast Now');
  await screen.findByText('Refreshing');
}

beforeEach(async () => {
  await startAppForSign();
  await openPreview();
});

test("the time to hold stands beside the transfer's, and is the device's own after a restart", async () => {
  Object.assign(placeDevice(SIGN), { habits: usualHabits(), refreshMs: 9500 });
  await press('Cast Now');
  await screen.findByText('Transferring');
  expect(screen.getByText(/The screen will flash/)).toBeOnTheScreen();
  await screen.findByLabelText(/^2[56] seconds left to hold$/);
  await screen.findByText('Done');
  await hasRecords(1);

  await restartApp();
  await openPreview();
  await press('Cast Now');
  await screen.findByLabelText(/^1[01] seconds left to hold$/);
  expect(screen.getByText('Transferring')).toBeOnTheScreen();
  expect(screen.getByText('1 s')).toBeOnTheScreen();
  expect(screen.getByLabelText('Picture sent')).toBeOnTheScreen();
  await press('Cancel');
});

test('an unconfirmed cast offers "It looks right" beside Retry, which keeps its record', async () => {
  placeDevice(SIGN).habits.glitches = [{ answer: 'low-power', afterMs: 1300, polls: 5 }];
  await press('Cast Now');
  await screen.findByText('Sent but not confirmed');
  expect(screen.getByLabelText('Retry')).toBeEnabled();
  await advance(1000);
  await hasRecords(0);
  await press('It looks right');
  await hasRecords(1);
  expect(screen.getByText('Done')).toBeOnTheScreen();
  expect(screen.queryByLabelText('It looks right')).toBeNull();
});

test.each([
  ['Cancel', () => press('Cancel')],
  ['a swipe down', () => act(async () => screen.UNSAFE_getByType(BottomSheet).props.onClose())],
  ['going back', () => act(async () => screen.UNSAFE_getAllByType(Screen).at(-1).props.onBack())],
  Platform.OS === 'android'
    ? ['the back button', () => act(async () => DeviceEventEmitter.emit('hardwareBackPress'))]
    : ["Cancel on the system's sheet", () => nfc.tapCancel()],
])('%s in the redraw says that the picture may be half drawn, and offers to cast again', async (_, end) => {
  placeDevice(SIGN);
  await castUntilRefreshing();
  await end();
  await screen.findByText(HALF_DRAWN);
  expect(screen.queryByLabelText('It looks right')).toBeNull();
  await hasRecords(0);
  await cast('Cast again');
  await hasRecords(1);
});

test('so does too little power, and the next Cast Now after Close works at once', async () => {
  const tag = placeDevice(SIGN);
  await castUntilRefreshing();
  tag.hasWeakField = true;
  await screen.findByText('Too little power');
  expect(screen.getByText(HALF_DRAWN)).toBeOnTheScreen();
  tag.hasWeakField = false;
  await press('Close');
  await cast();
  await hasRecords(1);
});

describe('"Copy details"', () => {
  async function fail() {
    const tag = placeDevice(SIGN);
    await castUntilRefreshing();
    removeDevice();
    await screen.findByText('Cast failed: moved away');
    return tag;
  }

  test('copies the versions, the platform and the log on a tap, and nothing before', async () => {
    const { serial, uid } = await fail();
    expect(setStringAsync).not.toHaveBeenCalled();
    await press('Copy details');
    await screen.findByText('Details copied');
    const [[report]] = jest.mocked(setStringAsync).mock.calls;
    expect(report).toMatch(/^The app 9.8.7, Expo 57.0.0, react-native-nfc-manager \d+\.\d+\.\d+\n/);
    expect(report.toLowerCase()).toContain(`\n${Platform.OS} `);
    expect(report).toMatch(/Outcome: moved-away, during a redraw[^]*A007F0072002580190[^]*F0DE0000 > no reply/);
    for (const secret of [serial, Buffer.from(serial).toString('hex').toUpperCase(), uid]) {
      expect(report).not.toContain(secret);
    }
  });

  test('says so if the clipboard refuses', async () => {
    await fail();
    jest.mocked(setStringAsync).mockRejectedValueOnce(new Error('Refused'));
    await press('Copy details');
    await screen.findByText(/could not be copied/);
    expect(screen.queryByText('Details copied')).toBeNull();
  });
});
