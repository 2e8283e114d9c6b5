// How long to hold, and every way that a cast can end short of Done.
import {
  advance,
  cast,
  hasRecords,
  leaveAndReturn,
  openPreview,
  press,
  restartApp,
  seesLater,
  startAppForSign,
} from './owner';

import { PreviewScreen } from '@/app/screens/preview-screen';
import { Screen } from '@/components/layout/screen';
import { foreignTag } from '@/features/nfc/stand-in/stand-in-tag';
import BottomSheet from '@gorhom/bottom-sheet';
import { act, screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { impactAsync, notificationAsync } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AccessibilityInfo, DeviceEventEmitter, Platform } from 'react-native';
import { disk } from '../fakes/file-system';
import { nfc, placeDevice, removeDevice } from './phone-nfc';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));
jest.mock('expo-constants', () => ({ expoConfig: { name: 'The app', version: '9.8.7', sdkVersion: '57.0.0' } }));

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
  placeDevice(SIGN).refreshMs = 9500;
  await press('Cast Now');
  await screen.findByText('Transferring');
  expect(screen.getByText(/Your device will flicker/)).toBeOnTheScreen();
  await screen.findByLabelText(/^2[56] seconds left to hold$/);
  await seesLater('Done');
  await hasRecords(1);

  await restartApp();
  await openPreview();
  await press('Cast Now');
  await screen.findByLabelText(/^1[01] seconds left to hold$/);
  expect(screen.getByText('Transferring')).toBeOnTheScreen();
  expect(screen.getByText('Step 1 of 2 · 1 s to send')).toBeOnTheScreen();
  expect(screen.getByLabelText('Picture sent')).toBeOnTheScreen();
  await press('Cancel');
});

test('an unconfirmed cast offers "It looks right" beside Retry, which keeps its record', async () => {
  placeDevice(SIGN).behaviour.idleAtFirstMs = Infinity;
  await press('Cast Now');
  await seesLater('Sent but not confirmed');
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
  ['the back button', () => act(async () => DeviceEventEmitter.emit('hardwareBackPress'))],
])('%s in the redraw says that the picture may be half drawn, and offers to cast again', async (_, end) => {
  placeDevice(SIGN);
  await castUntilRefreshing();
  await end();
  await screen.findByText(HALF_DRAWN);
  expect(screen.getByLabelText('It looks right')).toBeEnabled();
  await hasRecords(0);
  await cast('Cast again');
  await hasRecords(1);
});

describe('navigation that nothing can prevent', () => {
  const navigate = (go) => act(async () => go(screen.UNSAFE_getByType(PreviewScreen).props.navigation));

  test.each([
    ['Refreshing', 'another screen', (navigation) => navigation.navigate('Recents'), HALF_DRAWN],
    [
      'Refreshing',
      'another picture',
      (navigation) => navigation.replaceParams({ record: { imagePath: 'gone' } }),
      HALF_DRAWN,
    ],
    ['Transferring', 'going back', (navigation) => navigation.goBack(), /Nothing new was drawn/],
  ])('while %s, to %s, says that it stopped the cast', async (state, _, go, outcome) => {
    placeDevice(SIGN);
    await press('Cast Now');
    await screen.findByText(state);
    await navigate(go);
    await advance(1000);
    expect(screen.getByText(/The cast was stopped/)).toHaveTextContent(outcome);
    expect(nfc.held).toEqual([]);
  });

  test('says nothing of a cast that had ended', async () => {
    placeDevice(SIGN);
    await cast();
    await navigate((navigation) => navigation.goBack());
    await advance(500);
    expect(screen.queryByText(/The cast was stopped/)).toBeNull();
  });
});

test('too little power in the redraw says so, and the next Cast Now after Close works at once', async () => {
  const tag = placeDevice(SIGN);
  await castUntilRefreshing();
  await advance(1000);
  tag.hasWeakField = true;
  await seesLater(/was not close enough. Turn the phone a quarter/);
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
    await seesLater('Cast failed: moved away');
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
    expect(report).toMatch(
      /Outcome: redraw-moved-away\nShown: Cast failed: moved away. The picture may[^]*A007F0072002580190[^]*F0DE0000 > no reply/,
    );
    for (const secret of [serial, Buffer.from(serial).toString('hex').toUpperCase(), uid]) {
      expect(report).not.toContain(secret);
    }
  });

  test.each([
    ['unsupported', () => nfc.place(foreignTag), 'not a device that this app knows'],
    ['unlisted', () => placeDevice('unlisted-bw'), 'not know this model'],
  ])('tells a tag that is %s, and leaves out its id', async (kind, place, sentence) => {
    place();
    await press('Cast Now');
    await press('Copy details');
    const [[report]] = jest.mocked(setStringAsync).mock.calls;
    expect(report).toMatch(new RegExp(`Outcome: ${kind}\nShown: Unsupported device.*${sentence}`));
    expect(report).not.toMatch(/5A3CC3A5|53454142/);
  });

  test('says so if the clipboard refuses', async () => {
    await fail();
    jest.mocked(setStringAsync).mockRejectedValueOnce(new Error('Refused'));
    await press('Copy details');
    await screen.findByText(/could not be copied/);
    expect(screen.queryByText('Details copied')).toBeNull();
  });
});

test('a tag of another kind is unsupported, and Retry on the case finishes the cast', async () => {
  await press('Cast Now');
  nfc.place(foreignTag);
  await screen.findByText('Unsupported device');
  placeDevice('sign-4.2-color4');
  await cast('Retry');
  await hasRecords(1);
});

test('"Adjusted for…" stays through a Retry', async () => {
  placeDevice('case-3.7-color4').packetsToRefuse = 12;
  await press('Cast Now');
  await screen.findByText('The picture did not get through');
  await press('Retry');
  expect(screen.getByText('Adjusted for Case 3.7″')).toBeOnTheScreen();
  await seesLater('Done');
  expect(screen.getByText('Adjusted for Case 3.7″')).toBeOnTheScreen();
});

test('Cast Now is disabled during a session, and works at once after Cancel', async () => {
  await press('Cast Now');
  expect(screen.getByLabelText('Cast Now', { includeHiddenElements: true })).toBeDisabled();
  await press('Cancel');
  expect(screen.queryByText(PROMPT)).toBeNull();
  placeDevice('sign-4.2-color4');
  await cast();
  await hasRecords(1);
});

test('each state is felt and heard, and the screen stays on for just the session', async () => {
  await press('Cast Now');
  await advance(1000);
  expect(activateKeepAwakeAsync).toHaveBeenCalledTimes(1);
  expect(deactivateKeepAwake).not.toHaveBeenCalled();
  placeDevice('sign-4.2-color4');
  await seesLater('Done');
  await hasRecords(1);

  const heard = jest
    .mocked(AccessibilityInfo.announceForAccessibilityWithOptions)
    .mock.calls.map(([text]) => text.split('. ')[0]);
  expect(heard.filter((text) => !text.startsWith('Keep still for'))).toEqual([
    PROMPT,
    'Connected',
    'Transferring',
    'Refreshing',
    'Done',
  ]);
  expect(heard.filter((text) => /^Keep still for \d+ seconds$/.test(text))).toHaveLength(1);
  expect(impactAsync).toHaveBeenCalledTimes(1);
  expect(jest.mocked(notificationAsync).mock.calls).toEqual([['success']]);
  expect(deactivateKeepAwake).toHaveBeenCalledTimes(1);
});

test('leaving the app interrupts the cast, and Retry works on return', async () => {
  await press('Cast Now');
  await leaveAndReturn(2000);
  expect(screen.getByText('The cast was interrupted')).toBeOnTheScreen();
  placeDevice('sign-4.2-color4');
  await cast('Retry');
  await hasRecords(1);
});

test('a full disk does not fail the cast, and the owner hears that no record was kept', async () => {
  placeDevice('sign-4.2-color4');
  disk.room = 0;
  await cast();
  await screen.findByText(/its record was not kept/);
  await hasRecords(0);
});

test('a phone without NFC hides Cast Now, and explains', async () => {
  nfc.hasNfc = false;
  await leaveAndReturn();
  await screen.findByText(/This phone has no NFC/);
  expect(screen.queryByLabelText('Cast Now')).toBeNull();
  expect(screen.getByLabelText('Save to album')).toBeEnabled();
});
