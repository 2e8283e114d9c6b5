import { advance, cast, layOutPreview, openPreview, photoOf, press, redPhoto, startApp, YELLOW } from './owner';

import { ROWS, withGeometry } from '@/features/devices/geometry';
import { findModel } from '@/features/devices/models';
import { keepSetUp } from '@/features/devices/stores/device-store';
import { dither } from '@/features/imaging/dither';
import { act, screen } from '@testing-library/react-native';
import { encode } from 'jpeg-js';
import { disk, Paths } from '../fakes/file-system';
import { picker } from '../fakes/image-picker';
import { colorAt, cornersOf, paint, readPicture } from '../support/raster';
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
  expect(screen.getByLabelText('Opening the picture')).toHaveStyle({ opacity: 1 });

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
  await press('Close');
  await press('Back');
  const arrive = pickSlowly(redPhoto);
  await press('Album');
  expect(screen.getByText('Opening…')).toBeOnTheScreen();
  await press(/^Cast to/);
  await press('Cast Now');
  await screen.findByText(/Refreshing/);
  await arrive();
  await screen.findByText('Done');
  await press('Close');
  await press('Back');
  await advance(1000);
  expect(disk.urisIn(Paths.cache.uri)).toEqual([]);
});

test('a saved dither opens As is, though its sign has been hung upright since', async () => {
  const model = findModel('sign-2.9-color4');
  await act(() => keepSetUp({ model: withGeometry(model, { ...ROWS, isTall: true }), unitId: '01' }));
  const coffee = readPicture('test/fixtures/photos/coffee.png');
  const dots = await dither(
    paint(296, 128, (x, y) => colorAt(coffee, x, y * 2)),
    model,
  );
  await openPreview(photoOf(296, 128, (x, y) => model.palette[dots[y * 296 + x]]));
  expect(screen.getByLabelText('Drawing')).toBeChecked();
});

const jpeg = encode(paint(80, 60, (x, y) => [x * 3, y * 4, 0])).data;
function pngClaiming(width, height) {
  const bytes = Buffer.from(redPhoto.bytes);
  bytes.writeUInt32BE(width, 16);
  bytes.writeUInt32BE(height, 20);
  return bytes;
}

// A picker gives no size for a file that it cannot decode.
test.each([
  ['a cut-off JPEG', jpeg.subarray(0, -200), /^This picture's file is damaged/],
  ['a JPEG cut off in its header', jpeg.subarray(0, 30), /^This picture's file is damaged/],
  ['a cut-off PNG', redPhoto.bytes.subarray(0, -30), /^This picture's file is damaged/],
  ['a garbled PNG', pngClaiming(81, 60), /^This picture's file is damaged/],
  ['a PNG past the limit', pngClaiming(30_000, 30_000), 'This picture is too large: 900 megapixels. The limit is 250.'],
  ['a PNG that the decoder cannot hold', pngClaiming(15_000, 15_000), /^This picture is too large to open here/],
])('%s is named as such', async (_, bytes, message) => {
  picker.choice = { width: 0, height: 0, bytes };
  await press('Album');
  expect(await screen.findByText(message)).toBeOnTheScreen();
});
