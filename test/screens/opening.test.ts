import { advance, cast, layOutPreview, openPreview, photoOf, press, redPhoto, startApp, YELLOW } from './owner';

import { act, screen } from '@testing-library/react-native';
import { disk, Paths } from '../fakes/file-system';
import { picker } from '../fakes/image-picker';
import { cornersOf } from '../support/raster';
import { placeDevice } from './phone-nfc';

/** As with a large photo, or one that has to come from the cloud. Gives the way to let it arrive. */
function pickSlowly(photo) {
  let arrive;
  picker.wait = new Promise((resolve) => (arrive = resolve));
  picker.choice = photo;
  return () => act(async () => arrive());
}

beforeEach(async () => {
  await startApp();
  placeDevice('sign-2.9-color4');
});

test('while another picture opens, Preview says so and offers no cast', async () => {
  await openPreview();
  await cast();
  const arrive = pickSlowly(photoOf(60, 80, () => YELLOW));
  await press('Choose another');
  await advance(500);
  expect(screen.queryByLabelText('Cast Now')).toBeNull();
  expect(screen.getByText('Opening the picture')).toBeOnTheScreen();

  await arrive();
  await advance(500);
  expect(cornersOf(await layOutPreview())).toEqual(Array(4).fill(YELLOW));
  await cast();
});

test.each([
  ['cancelled', null],
  ['unreadable', { ...redPhoto, bytes: Uint8Array.of(1) }],
])('a choice that is %s gives Cast Now back', async (_, choice) => {
  await openPreview();
  await cast();
  picker.choice = choice;
  await press('Choose another');
  await cast();
});

test('a photo that arrives after the owner has opened another picture leaves its cast alone, and no file', async () => {
  await openPreview();
  await cast();
  await press('Back to Home');
  const arrive = pickSlowly(redPhoto);
  await press('Album');
  expect(screen.getByText('Opening…')).toBeOnTheScreen();
  await press(/^Cast to/);
  await press('Cast Now');
  await screen.findByText(/Refreshing/);
  await arrive();
  await screen.findByText('Done');
  await press('Back to Home');
  await advance(1000);
  expect(disk.urisIn(Paths.cache.uri)).toEqual([]);
});
