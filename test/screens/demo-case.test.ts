import { cast, hasRecords, openPreview, press, RED, startApp } from './owner';

import { screen, waitFor, within } from '@testing-library/react-native';
import { contentOf } from '../fakes/file-system';
import { cornersOf, fromPng } from '../support/raster';
import { nfc } from './phone-nfc';

jest.mock('@/features/nfc/radio', () => {
  process.env.EXPO_PUBLIC_DEMO_CASE = '1';
  return jest.requireActual('@/features/nfc/radio');
});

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
  await press('Fail a chunk');
  await press('Cast again');
  expect(await screen.findByText('The device refused part of the picture')).toBeOnTheScreen();
});
