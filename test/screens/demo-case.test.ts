import './demo-build';

import { advance, cast, hasRecords, openPreview, press, RED, restartApp, startApp } from './owner';

import { useDeviceStore } from '@/features/devices/stores/device-store';
import { screen, waitFor, within } from '@testing-library/react-native';
import { contentOf } from '../fakes/file-system';
import { cornersOf, fromPng } from '../support/raster';
import { nfc } from './phone-nfc';

test('a build that asks for the demo case casts to it, says so, and leaves the radio alone', async () => {
  await startApp();
  await openPreview();
  await cast();
  expect(screen.getByText('Casting to the Demo case')).toBeOnTheScreen();
  await hasRecords(1);
  await waitFor(() => {
    const { source } = within(screen.getByTestId('case-screen')).UNSAFE_getByType('ExpoImage').props;
    expect(cornersOf(fromPng(contentOf(source.uri)))).toEqual(Array(4).fill(RED));
  });
  expect(nfc.commands).toEqual([]);

  await press('Show demo controls');
  await press('Never confirm');
  await press('Cast again');
  await screen.findByText('Sent but not confirmed');
  await press('It looks right');
  await hasRecords(2);

  await press('Fail a chunk');
  await press('Cast again');
  expect(await screen.findByText('The picture did not get through')).toBeOnTheScreen();
});

test("its count is true from the first cast, and teaches nothing of a real device's time", async () => {
  await startApp();
  await openPreview();
  await press('Cast Now');
  await screen.findByText('Refreshing');
  expect(screen.getByLabelText('2 seconds left to hold')).toBeOnTheScreen();
  await screen.findByText('Done');
  await hasRecords(1);
  expect(useDeviceStore.getState().units).toMatchObject([{ redraw: { lastMs: null } }]);

  await press('Show demo controls');
  await press('Real refresh time');
  await press('Cast again');
  await screen.findByText('Refreshing');
  expect(screen.getByLabelText('20 seconds left to hold')).toBeOnTheScreen();
});

test('it starts as Case 3.7″, and remembers the last model but not an empty field', async () => {
  const panel = () => within(screen.getByLabelText('Demo case'));
  await startApp();
  expect(panel().getByText('Case 3.7″')).toBeOnTheScreen();
  for (const label of ['Show demo controls', 'Sign 2.9″', 'No tag']) await press(label);
  await advance(100);
  await restartApp();
  expect(panel().getByText('Sign 2.9″')).toBeOnTheScreen();
});

test('its name opens the list of devices, and a unit stays turned after a restart', async () => {
  const shown = () => within(screen.getByTestId('case-screen')).UNSAFE_getByType('ExpoImage').props.style;
  const isWide = (expected) => waitFor(() => expect(shown().width > shown().height).toBe(expected));
  await startApp();
  await press('Demo case: Case 3.7″');
  await press('Unlisted mono');
  await isWide(true);
  await press('Sideways unit');
  await isWide(false);
  await restartApp();
  await isWide(false);
  await press('Demo case: Unlisted mono');
  await press('Sign 2.9″');
  await isWide(true);
});

test('it can lack power for the refresh, and be swapped for a second unit with its own picture', async () => {
  const showsRed = (expected) =>
    waitFor(() => {
      const { source } = within(screen.getByTestId('case-screen')).UNSAFE_getByType('ExpoImage').props;
      expect(cornersOf(fromPng(contentOf(source.uri)))[0].join() === RED.join()).toBe(expected);
    });
  await startApp();
  await openPreview();
  await press('Show demo controls');
  await press('Too little power');
  await press('Cast Now');
  await screen.findByText('Move the phone closer');
  await press('Too little power');
  await cast('Retry');
  await press('Yes');
  await showsRed(true);

  await press('A second unit');
  await showsRed(false);
  await cast('Cast again');
  await showsRed(true);
  expect(screen.getByText('Is the picture the right way round?')).toBeOnTheScreen();
  await hasRecords(2);
});
