import {
  advance,
  BLACK,
  cast,
  hasRecords,
  layOutPreview,
  openPreview,
  photoOf,
  press,
  previewedPixels,
  records,
  RED,
  redPhoto,
  restartApp,
  startApp,
  WHITE,
  YELLOW,
} from './owner';

import { defaultModel } from '@/features/devices/models';
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { readFileSync } from 'node:fs';
import { PixelRatio } from 'react-native';
import { contentOf, disk, Paths } from '../fakes/file-system';
import { picker } from '../fakes/image-picker';
import { colorAt, colorsIn, cornersOf, decodePicture, fromPng, inked } from '../support/raster';
import { placeDevice } from './phone-nfc';

function fixture(path) {
  const bytes = readFileSync(`test/fixtures/${path}`);
  const { width, height } = decodePicture(bytes);
  return { width, height, bytes };
}

/** A band of each ink, from the top. */
const bands = photoOf(240, 416, (_, y) => [RED, BLACK, WHITE, YELLOW][(y / 104) | 0]);
const wide = photoOf(400, 200, (x) => (x < 30 || x >= 370 ? RED : YELLOW));
const rgbAt = (pixels, x, y) => colorAt(pixels, x, y).slice(0, 3);
const shows = (x, y, color) => waitFor(async () => expect(rgbAt(await previewedPixels(), x, y)).toEqual(color));
const drawnOn = ({ screen: indices, panel }) => inked({ ...panel, indices, palette: defaultModel.palette });

beforeEach(startApp);

test('a screenshot opens as Text, and a look that the owner chooses is cast, recorded and reopened', async () => {
  const asText = await openPreview(fixture('screenshots/cream.jpg'));
  expect(screen.getByLabelText('Text')).toBeChecked();
  expect(cornersOf(asText)).toEqual(Array(4).fill(WHITE));
  await press('Rotate a quarter turn');
  expect(screen.getByLabelText('Text')).toBeChecked();

  await press('Original');
  await press('Drawing');
  const chosen = await previewedPixels();
  const tag = placeDevice('case-3.7-color4');
  await cast();
  expect(Buffer.compare(drawnOn(tag).data, chosen.data)).toBe(0);
  await hasRecords(1);

  await restartApp();
  await press(/^Cast to/);
  expect(Buffer.compare((await layOutPreview()).data, chosen.data)).toBe(0);
  expect(screen.getByLabelText('Drawing')).toBeChecked();
});

test('one tap fills the screen, and one shows the whole picture', async () => {
  await openPreview(wide);
  await press('Fill the screen');
  await shows(5, 5, YELLOW);
  await press('Fit the whole picture');
  await shows(5, 208, RED);
  expect(cornersOf(await previewedPixels())).toEqual(Array(4).fill(WHITE));
});

test('a white logo on transparency is whole, on black, in both views', async () => {
  const previewed = await openPreview(fixture('hard/white-logo.png'));
  expect([rgbAt(previewed, 2, 208), rgbAt(previewed, 120, 2), rgbAt(previewed, 58, 176)]).toEqual([
    BLACK,
    BLACK,
    WHITE,
  ]);
  expect(screen.getByTestId('crop-margin')).toHaveStyle({ backgroundColor: 'rgb(0, 0, 0)' });
});

test('what was on screen for a case arrives whole on a strip, and comes back as it was', async () => {
  const framed = await openPreview(bands);
  const tag = placeDevice('sign-2.9-color4');
  await cast();
  expect([2, 40, 80, 125].map((y) => rgbAt(drawnOn(tag), 148, y))).toEqual([RED, BLACK, WHITE, YELLOW]);
  await hasRecords(1);
  expect(screen.getByLabelText('Fill the screen', { includeHiddenElements: true })).toBeTruthy();
  await press('Close');
  expect(Buffer.compare((await previewedPixels()).data, drawnOn(tag).data)).toBe(0);

  await press(/^Sign 2.9″ · /);
  await press(/^Case 3.7″/);
  expect(Buffer.compare((await previewedPixels()).data, framed.data)).toBe(0);
});

test('a recent cast that is zoomed in on another model goes to its first device as it is on screen', async () => {
  await openPreview(bands);
  const tag = placeDevice('case-3.7-color4');
  await cast();
  await hasRecords(1);
  await press('Close');
  await press(/^Case 3.7″ · /);
  await press(/^Sign 2.9″, /);
  await press('Back');
  await press(/^Cast to/);
  await layOutPreview();
  const zoom = { nativeEvent: { actionName: 'zoomIn' } };
  for (let step = 0; step < 16; step++)
    await act(async () => fireEvent(screen.getByTestId('crop-viewport'), 'accessibilityAction', zoom));
  await advance(100);
  await cast();
  expect(colorsIn(drawnOn(tag))).not.toContain(String(RED));
});

test('a look tapped on another model leaves the framing alone', async () => {
  await openPreview(bands);
  await press('Fill the screen');
  await press('Rotate a quarter turn');
  await shows(5, 5, WHITE);
  await press(/^Any device/);
  await press(/^Sign 2.9″, /);
  await press('Text');
  await press(/^Sign 2.9″ · /);
  await press(/^Case 3.7″/);
  expect(cornersOf(await previewedPixels())).toEqual([WHITE, BLACK, WHITE, BLACK]);
});

test.each([
  [16, 16],
  [600, 20],
])('Original shows a drawing of %i×%i enlarged, with sharp pixels', async (width, height) => {
  await openPreview(photoOf(width, height, (x) => (x < width / 2 ? RED : YELLOW)));
  await press('Original');
  const { source } = within(screen.getByTestId('crop-stage')).UNSAFE_getByType('ExpoImage').props;
  const original = fromPng(contentOf(source.uri));
  expect(original.width).toBeGreaterThan(width);
  expect([-1, 0].map((step) => rgbAt(original, original.width / 2 + step, 9))).toEqual([RED, YELLOW]);
});

test("the preview's file has exactly the view's pixels, so that the phone does not blend its dots", async () => {
  await openPreview();
  const { source, style } = within(screen.getByTestId('preview-effect')).UNSAFE_getByType('ExpoImage').props;
  const { width, height } = fromPng(contentOf(source.uri));
  expect([width, height]).toEqual([style.width * PixelRatio.get(), style.height * PixelRatio.get()]);
});

test('Choose another opens the album, and the next picture casts in two more taps', async () => {
  const tag = placeDevice('case-3.7-color4');
  await openPreview(redPhoto);
  await cast();
  picker.choice = photoOf(60, 80, () => YELLOW);
  await press('Choose another');
  await advance(500);
  expect(cornersOf(await layOutPreview())).toEqual(Array(4).fill(YELLOW));
  await cast();
  expect(cornersOf(drawnOn(tag))).toEqual(Array(4).fill(YELLOW));
  await hasRecords(2);

  picker.choice = null;
  await press('Choose another');
  expect(cornersOf(await previewedPixels())).toEqual(Array(4).fill(YELLOW));
  await press('Back');
  await waitFor(() => expect(disk.urisIn(Paths.cache.uri)).toEqual([]));
});

test('a picked photo opens even if the owner has changed tab meanwhile', async () => {
  let choose;
  picker.wait = new Promise((resolve) => (choose = resolve));
  picker.choice = redPhoto;
  await press('Album');
  await press('Settings');
  await act(async () => choose());
  expect(cornersOf(await layOutPreview())).toEqual(Array(4).fill(RED));
});

test('a recent cast whose picture is missing says so, and offers no Retry', async () => {
  placeDevice('case-3.7-color4');
  await openPreview();
  await cast();
  await hasRecords(1);
  await press('Close');
  await press('Back');
  disk.files.delete(Paths.document.uri + records()[0].imagePath);
  await press(/^Cast to/);
  await screen.findByText(/no longer in the app's storage/);
  expect(screen.queryByLabelText('Retry')).toBeNull();
});
