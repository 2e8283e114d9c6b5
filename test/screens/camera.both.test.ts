import {
  advance,
  cast,
  hasRecords,
  layOutPreview,
  leaveAndReturn,
  photoOf,
  press,
  records,
  RED,
  redPhoto,
  startApp,
  YELLOW,
} from './owner';

import { screen } from '@testing-library/react-native';
import { openSettings } from 'expo-linking';
import { camera } from '../fakes/camera';
import { disk, Paths } from '../fakes/file-system';
import { cornersOf } from '../support/raster';
import { placeDevice } from './phone-nfc';

beforeEach(async () => {
  camera.views = { back: redPhoto, front: photoOf(60, 80, () => YELLOW) };
  await startApp();
});

test('check 1: a denied camera explains and offers settings, and opens once it is allowed there', async () => {
  camera.answer = 'denied';
  await press('Camera');
  await screen.findByText(/Camera permission is denied/);
  await press('Open settings');
  expect(openSettings).toHaveBeenCalledTimes(1);

  camera.status = 'granted';
  await leaveAndReturn();
  expect(await screen.findByTestId('viewfinder')).toBeOnTheScreen();
});

test('the permission is asked for only when Camera is tapped, and holds for that visit even if it is not remembered', async () => {
  expect(camera.prompts).toBe(0);
  await press('Camera');
  await screen.findByTestId('viewfinder');
  expect(camera.prompts).toBe(1);

  camera.status = 'undetermined';
  await leaveAndReturn();
  expect([camera.prompts, screen.queryAllByTestId('viewfinder').length]).toEqual([1, 1]);
});

test('a shot goes to Preview with the camera off, is recorded as a camera cast, and leads back to the viewfinder', async () => {
  await press('Camera');
  await press('Take photo');
  expect(cornersOf(await layOutPreview())).toEqual(Array(4).fill(RED));
  expect(screen.queryByTestId('viewfinder', { includeHiddenElements: true })).toBeNull();
  expect(disk.urisIn(`${Paths.cache.uri}Camera`)).toEqual([]);

  placeDevice('sign-4.2-color4');
  await cast();
  await hasRecords(1);
  expect(records()[0].sourceType).toBe('camera');

  await press('Close');
  await press('Back');
  expect(await screen.findByTestId('viewfinder')).toBeOnTheScreen();
});

test('the toggle shoots with the front camera, and so does a retake', async () => {
  await press('Camera');
  await press('Use the front camera');
  for (let take = 0; take < 2; take++) {
    await advance(6000);
    await press('Take photo');
    expect(cornersOf(await layOutPreview())).toEqual(Array(4).fill(YELLOW));
    await press('Back');
  }
});

test.each(['back', 'front'])('a shot with the %s camera is what the viewfinder showed', async (lens) => {
  camera.views[lens] = photoOf(240, 416, (x) => (x < 120 ? RED : YELLOW));
  await press('Camera');
  if (lens === 'front') await press('Use the front camera');
  await press('Take photo');
  expect(cornersOf(await layOutPreview())).toEqual([RED, YELLOW, RED, YELLOW]);
});

test('a failed shot says so, and the next one works', async () => {
  camera.views.back = undefined;
  await press('Camera');
  await press('Take photo');
  await screen.findByText('The photo was not taken. Try again.');
  camera.views.back = redPhoto;
  await press('Take photo');
  expect(cornersOf(await layOutPreview())).toEqual(Array(4).fill(RED));
});

test('a camera that does not start offers Retry', async () => {
  camera.isTaken = true;
  await press('Camera');
  await screen.findByText(/The camera did not start/);
  camera.isTaken = false;
  await press('Retry');
  await press('Take photo');
  expect(cornersOf(await layOutPreview())).toEqual(Array(4).fill(RED));
});
