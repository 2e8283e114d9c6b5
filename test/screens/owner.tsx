// The app as its owner uses it, on the phone's own files and fakes of their native modules.
import { setAppState } from './phone';

import { App } from '@/app/app';
import { defaultModel, findModel } from '@/features/devices/models';
import { noteConnected, targetModel } from '@/features/devices/stores/device-store';
import { useRecentsStore } from '@/features/recents/stores/recents-store';
import { act, configure, fireEvent, render, screen, waitFor, within } from '@testing-library/react-native';
import { contentOf } from '../fakes/file-system';
import { picker } from '../fakes/image-picker';
import { forgetMemory } from '../fakes/zustand';
import { colorAt, fromPng, paint, toPng } from '../support/raster';
import { STAND_IN_ID } from './phone-nfc';

configure({ asyncUtilTimeout: 40_000 });

export const [BLACK, WHITE, YELLOW, RED] = defaultModel.palette;

export const photoOf = (width, height, colorOf) => ({ width, height, bytes: toPng(paint(width, height, colorOf)) });
export const redPhoto = photoOf(80, 60, () => RED);
export const CARD = [BLACK, RED, YELLOW, WHITE];
export const cardPhoto = photoOf(400, 300, (x, y) => CARD[(x < 200 ? 0 : 1) + (y < 150 ? 0 : 2)]);

export const advance = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));

// Lets iOS finish closing its session, and toasts leave.
afterEach(() => advance(7000));

export async function startApp() {
  render(<App />);
  await screen.findByText('Album', { includeHiddenElements: true });
}

/** As the owner of a 400×300 sign, who has cast to it before. */
export async function startAppForSign() {
  await startApp();
  await act(async () => noteConnected({ model: findModel('sign-4.2-color4'), unitId: STAND_IN_ID }));
}

export async function restartApp() {
  screen.unmount();
  forgetMemory();
  await startApp();
}

export async function leaveAndReturn(awayMs = 0) {
  await act(async () => setAppState('background'));
  await advance(awayMs);
  await act(async () => setAppState('active'));
}

/** By its spoken label, as a screen reader finds it. */
export async function press(label) {
  const target = await waitFor(() => {
    const [first] = screen.getAllByLabelText(label);
    expect(first).toBeEnabled();
    return first;
  });
  await act(async () => void fireEvent.press(target));
}

export async function layOutPreview() {
  const layout = { x: 0, y: 0, width: 312, height: 480 };
  fireEvent(await screen.findByTestId('crop-stage'), 'layout', { nativeEvent: { layout } });
  return previewedPixels();
}

export async function openPreview(photo = redPhoto) {
  picker.choice = photo;
  await press('Album');
  return layOutPreview();
}

/** The dots of the file that the preview effect shows, which has the screen's size and not the panel's. */
export async function previewedPixels() {
  const image = within(await screen.findByTestId('preview-effect')).UNSAFE_getByType('ExpoImage');
  const shown = fromPng(contentOf(image.props.source.uri));
  const { widthPx, heightPx } = targetModel();
  return paint(widthPx, heightPx, (x, y) =>
    colorAt(shown, Math.floor(((x + 0.5) * shown.width) / widthPx), Math.floor(((y + 0.5) * shown.height) / heightPx)),
  );
}

/** For what is seconds away, since `findByText` searches the screen every 50 ms. */
export async function seesLater(text) {
  for (let steps = 0; steps < 120 && !screen.queryByText(text); steps++) await advance(500);
  expect(screen.getByText(text)).toBeOnTheScreen();
}

export async function cast(button = 'Cast Now') {
  await press(button);
  await seesLater('Done');
}

export const records = () => useRecentsStore.getState().records;
export const hasRecords = (count) => waitFor(() => expect(records()).toHaveLength(count));
