import { advance, leaveAndReturn, press, startApp } from './owner';

import { screen } from '@testing-library/react-native';
import { openSettings } from 'expo-linking';
import { Platform } from 'react-native';
import { camera } from '../fakes/camera';
import { album } from '../fakes/media-library';
import { nfc } from './phone-nfc';

jest.mock('expo-constants', () => ({ expoConfig: jest.requireActual('@/app.json').expo }));

beforeEach(async () => {
  await startApp();
  await press('Settings');
});

test('Settings shows the permissions without asking for any, the privacy statement and the version', async () => {
  expect(screen.getByLabelText('Camera, Not asked yet')).toBeOnTheScreen();
  expect(screen.getByLabelText('Photos, Not asked yet')).toBeOnTheScreen();
  expect(await screen.findByText('Available')).toBeOnTheScreen();
  expect([camera.status, album.status]).toEqual(['undetermined', 'undetermined']);
  expect(screen.getByText(/never uploads or shares them/)).toBeOnTheScreen();
  expect(screen.getByText(jest.requireActual('@/package.json').version)).toBeOnTheScreen();
});

test('a permission leads to the system settings, and shows what was changed there', async () => {
  await press('Camera, Not asked yet');
  expect(openSettings).toHaveBeenCalledTimes(1);
  camera.status = 'granted';
  album.status = 'denied';
  await leaveAndReturn();
  expect(screen.getByLabelText('Camera, Allowed')).toBeOnTheScreen();
  expect(screen.getByLabelText('Photos, Denied')).toBeOnTheScreen();
});

test('a phone without NFC is shown as such', async () => {
  nfc.hasNfc = false;
  await leaveAndReturn();
  expect(await screen.findByText('Not available')).toBeOnTheScreen();
});

test('with no backend, the Store says that it is not set up', async () => {
  await press('Store');
  expect(await screen.findByText('The store is not set up in this build of the app.')).toBeOnTheScreen();
});

if (Platform.OS === 'android') {
  test('NFC that is off leads to its setting', async () => {
    nfc.setEnabled(false);
    await leaveAndReturn();
    await press('NFC, Off');
    await advance(10);
    expect(nfc.calls).toContain('goToNfcSetting');
  });
}
