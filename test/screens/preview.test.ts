import {
  advance,
  BLACK,
  cardPhoto,
  cast,
  hasRecords,
  layOutPreview,
  openPreview,
  photoOf,
  press,
  previewedPixels,
  RED,
  redPhoto,
  restartApp,
  seesLater,
  startAppForSign,
  WHITE,
  YELLOW,
} from './owner';

import { defaultModel } from '@/features/devices/models';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { openSettings } from 'expo-linking';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/src/jestUtils';
import { disk } from '../fakes/file-system';
import { picker } from '../fakes/image-picker';
import { album } from '../fakes/media-library';
import { colorsIn, cornersOf, inked } from '../support/raster';
import { placeDevice } from './phone-nfc';

const showsCorners = (expected) => waitFor(async () => expect(cornersOf(await previewedPixels())).toEqual(expected));
const drawnOn = (tag) => inked({ width: 400, height: 300, indices: tag.screen, palette: defaultModel.palette });

async function gesture(testId, from, to) {
  const events = [{ state: State.BEGAN, ...from }, { state: State.ACTIVE, ...from }, to, { state: State.END, ...to }];
  await act(async () => fireGestureHandler(getByGestureTestId(testId), events));
  await advance(50);
}

beforeEach(startAppForSign);

test('a refused album permission leads to the system settings', async () => {
  album.answer = 'denied';
  await openPreview();
  await press('Save to album');
  await press('Open settings');
  expect(openSettings).toHaveBeenCalledTimes(1);
  expect(album.saved).toEqual([]);
});

test('a pinch zooms on the point between the fingers, a drag moves the picture, and the cast follows', async () => {
  await openPreview(cardPhoto);
  const topRight = { focalX: 280, focalY: 150 };
  await gesture('crop-pinch', { ...topRight, scale: 1 }, { ...topRight, scale: 4 });
  await showsCorners([RED, RED, RED, RED]);
  await gesture('crop-drag', { translationX: 0, translationY: 0 }, { translationX: 900, translationY: -675 });
  await showsCorners([YELLOW, YELLOW, YELLOW, YELLOW]);

  const tag = placeDevice('sign-4.2-color4');
  await cast();
  expect(colorsIn(drawnOn(tag))).toEqual([String(YELLOW)]);
  await hasRecords(1);
});

test('Cast Now sends what is on screen, though the end of a pinch has not arrived', async () => {
  await openPreview(cardPhoto);
  await act(async () =>
    getByGestureTestId('crop-pinch').handlers.onChange({ focalX: 280, focalY: 150, scaleChange: 4 }),
  );
  const tag = placeDevice('sign-4.2-color4');
  await cast();
  expect(colorsIn(drawnOn(tag))).toEqual([String(RED)]);
});

test('a double tap zooms to that spot, and another goes back', async () => {
  await openPreview(cardPhoto);
  const doubleTap = () => gesture('crop-double-tap', {}, { x: 60, y: 310 });
  await doubleTap();
  await showsCorners([YELLOW, YELLOW, YELLOW, YELLOW]);
  await doubleTap();
  await showsCorners([BLACK, RED, YELLOW, WHITE]);
});

test.each([
  ['Text', 'Cast Now'],
  ['Cast Now', 'Text'],
])('after %s and %s in one instant, the device shows what Preview does', async (...labels) => {
  await openPreview(photoOf(400, 300, (x, y) => [x / 2, y / 2, 100]));
  const tag = placeDevice('sign-4.2-color4');
  const buttons = labels.map((label) => screen.getByLabelText(label));
  await act(async () => buttons.forEach((button) => fireEvent.press(button)));
  await seesLater('Done');
  await press('Close');
  expect(Buffer.compare(drawnOn(tag).data, (await previewedPixels()).data)).toBe(0);
});

test('Save and then Back at once still saves', async () => {
  await openPreview(photoOf(1000, 600, (x, y) => [x / 4, y / 3, 100]));
  await press('Original');
  const buttons = ['Save to album', 'Back'].map((label) => screen.getByLabelText(label));
  album.promptMs = 3000;
  await act(async () => buttons.forEach((button) => fireEvent.press(button)));
  await seesLater('Saved to album');
  expect(album.saved).toHaveLength(1);
});

test('Text hints at zooming in', async () => {
  await openPreview(cardPhoto);
  await press('Text');
  expect(screen.getByText(/^Small print\?/)).toBeOnTheScreen();
});

test('a screen reader can zoom and move the picture', async () => {
  await openPreview(cardPhoto);
  for (const [actionName, times] of Object.entries({ zoomIn: 5, moveRight: 8, moveDown: 6 })) {
    for (let step = 0; step < times; step++) {
      const event = { nativeEvent: { actionName } };
      await act(async () => fireEvent(screen.getByTestId('crop-viewport'), 'accessibilityAction', event));
    }
  }
  await showsCorners([BLACK, BLACK, BLACK, BLACK]);
});

test('a quarter turn goes clockwise', async () => {
  await openPreview(cardPhoto);
  await press('Fill the screen');
  await press('Rotate a quarter turn');
  await showsCorners([YELLOW, BLACK, WHITE, RED]);
});

test('the list offers no demo model, and the choice holds after a restart', async () => {
  await openPreview();
  await press('Sign 4.2″ · 4-color');
  expect(screen.queryByText(/Demo/)).toBeNull();
  await press(/^Sign 2.9″ Mono/);
  await advance(100);
  await restartApp();
  await openPreview();
  expect(screen.getByLabelText('Sign 2.9″ Mono · Black and white')).toBeOnTheScreen();
});

test('a preview that fails on a full disk says so, and Retry makes it', async () => {
  await openPreview(cardPhoto);
  await press('Fill the screen');
  disk.room = 0;
  await press('Rotate a quarter turn');
  await screen.findByText(/The preview could not be made/);
  expect(screen.queryByTestId('preview-effect')).toBeNull();
  disk.room = Infinity;
  await press('Retry');
  await showsCorners([YELLOW, BLACK, WHITE, RED]);
});

test('an unreadable file stays on Home with the reason, which goes when the next one opens', async () => {
  picker.choice = { ...redPhoto, bytes: Uint8Array.of(1, 2, 3) };
  await press('Album');
  await screen.findByText(/not a picture that the app can read/);
  expect(screen.queryByLabelText('Cast Now')).toBeNull();
  await openPreview();
  expect(screen.queryByText(/not a picture/)).toBeNull();
});

test('with no backend, the bundled artwork opens', async () => {
  await press('Koi Pond');
  expect(colorsIn(await layOutPreview())).toEqual(defaultModel.palette.map(String).sort());
});
