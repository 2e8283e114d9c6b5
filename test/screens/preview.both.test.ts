import { cast, hasRecords, openPreview, photoOf, press, previewedPixels, startAppForSign } from './owner';

import { defaultModel, findModel } from '@/features/devices/models';
import { screen, waitFor } from '@testing-library/react-native';
import { album } from '../fakes/media-library';
import { colorsIn, fromPng, inked } from '../support/raster';
import { placeDevice } from './phone-nfc';

const rainbow = photoOf(120, 90, (x, y) => [(x * 255) / 119, (y * 255) / 89, ((x * y) % 64) * 4]);

beforeEach(startAppForSign);

test('check 2: the preview effect shows only the six inks', async () => {
  await openPreview(rainbow);
  await press('Sign 4.2″ · 4-color');
  await press(/^Tile 1.54″, 6-color/);
  await press('Original');
  expect(screen.queryByTestId('preview-effect')).toBeNull();
  await press('Preview effect');
  expect(colorsIn(await previewedPixels())).toEqual(findModel('tile-1.54-color6').palette.map(String).sort());
});

test('check 8: Save in the preview effect adds the dither, and in Original the crop', async () => {
  const previewed = await openPreview(rainbow);
  await press('Save to album');
  await screen.findByText('Saved to album');
  expect(album.saved.map((file) => Buffer.compare(fromPng(file).data, previewed.data))).toEqual([0]);

  await press('Original');
  await press('Save to album');
  await waitFor(() => expect(album.saved).toHaveLength(2));
  expect(colorsIn(fromPng(album.saved[1])).length).toBeGreaterThan(1000);
});

test('the device shows the preview, dot for dot', async () => {
  const previewed = await openPreview(rainbow);
  const tag = placeDevice('sign-4.2-color4');
  await cast();
  const drawn = inked({ ...previewed, indices: tag.screen, palette: defaultModel.palette });
  expect(Buffer.compare(drawn.data, previewed.data)).toBe(0);
  await hasRecords(1);
});
