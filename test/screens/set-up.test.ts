// Setting up an unlisted panel, and mending a listed one, as their owners do.
import {
  advance,
  cardPhoto,
  cast,
  hasRecords,
  layOutPreview,
  openPreview,
  photoOf,
  press,
  previewedPixels,
  records,
  restartApp,
  startApp,
} from './owner';

import { targetModel, useDeviceStore } from '@/features/devices/stores/device-store';
import { screen, waitFor } from '@testing-library/react-native';
import { disk } from '../fakes/file-system';
import { album } from '../fakes/media-library';
import { matchOn } from '../radio/looking';
import { fromPng, inked } from '../support/raster';
import { placeDevice, removeDevice } from './phone-nfc';

const [SIGN, KEYRING] = ['sign-2.9-color4', 'keyring-1.54-color4'];
const PANEL = 'Panel 296×152';
const QUESTION = 'Does it look right?';

async function castCard() {
  await cast('Cast test card');
  await press('Choose what it shows');
}

async function answerFrom(tag) {
  const { label } = matchOn(tag, targetModel().palette);
  await press(label);
  return label;
}

async function openTestCard() {
  await press(/ · |^Any device/);
  await press('Mirrored or upside down?');
}

async function startSetUp() {
  await press('Cast Now');
  await screen.findByText('Unsupported device');
  await press('Set it up');
}

async function setUpPanel(unit = {}) {
  const tag = placeDevice('unlisted-color4', unit);
  await startSetUp();
  await press('4-color');
  await castCard();
  await answerFrom(tag);
  await screen.findByText(`Saved for ${PANEL}`);
  return tag;
}

async function expectPreviewCast(tag) {
  const previewed = await previewedPixels();
  const count = records().length;
  await cast();
  const drawn = inked({ ...tag.panel, indices: tag.screen, palette: targetModel().palette });
  expect([drawn.width, Buffer.compare(drawn.data, previewed.data)]).toEqual([previewed.width, 0]);
  expect(screen.queryByText(/Adjusted for/)).toBeNull();
  await hasRecords(count + 1);
  await press('Close');
}

beforeEach(async () => {
  await startApp();
  await openPreview(cardPhoto);
});

describe('an unlisted panel', () => {
  test('is set up from "Unsupported device", and is then detected, listed and recorded', async () => {
    const tag = await setUpPanel();
    expect([screen.getByLabelText(`${PANEL} · 4-color`), records()]).toEqual([expect.anything(), []]);
    await expectPreviewCast(tag);

    await restartApp();
    await press(/^Cast to Panel 296×152,/);
    await layOutPreview();
    await press(`${PANEL} · 4-color`);
    expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName(`${PANEL}, 4-color · Set up by you`);
    await press(/^Tile 1.54″,/);
    await cast();
    expect(screen.getByText(`Adjusted for ${PANEL}`)).toBeOnTheScreen();
    await hasRecords(2);
  });

  test('is not asked its inks if it has the marker, and nothing is kept if its owner leaves', async () => {
    placeDevice('unlisted-color4', { marker: true });
    await startSetUp();
    await castCard();
    await press('Back');
    expect(screen.getByLabelText('Any device – detect on cast')).toBeOnTheScreen();
    expect(useDeviceStore.getState()).toMatchObject({ panels: [], lastModelId: null });
  });

  test('gets past wrong inks and stripes, and is told when there is no other way', async () => {
    const tag = placeDevice('unlisted-color4', { says: 'along Y' });
    await startSetUp();
    await press('Black and white');
    await castCard();
    await press('Wrong colors');
    await press('4-color');
    for (const looksRight of [false, true]) {
      await castCard();
      expect(matchOn(tag, targetModel().palette) !== undefined).toBe(looksRight);
      await press('Stripes or noise');
    }
    expect(screen.getByText('The app has no other way to draw on it')).toBeOnTheScreen();
    await press('Start again');
    expect(screen.getByText('Which inks does it have?')).toBeOnTheScreen();
  });

  test('can be set up again and forgotten, and its recent casts keep their name and open', async () => {
    await expectPreviewCast(await setUpPanel());
    const turned = placeDevice('unlisted-color4', { width: 152, height: 296, order: 'rows' });
    await press(`${PANEL} · 4-color`);
    await press('Set up again');
    await press('4-color');
    await castCard();
    expect(await answerFrom(turned)).toMatch(/turned/i);
    await expectPreviewCast(turned);
    expect(records().map(({ cropJson }) => cropJson.shape)).toEqual([152 / 296, 296 / 152]);

    await press(`${PANEL} · 4-color`);
    await press('Forget');
    await screen.findByText(`Forget ${PANEL}?`);
    await press('Forget');
    expect(screen.queryByText(PANEL)).toBeNull();
    await advance(100);
    await restartApp();
    await press(/^Cast to Panel 296×152,/);
    expect(await layOutPreview()).toMatchObject({ width: 240, height: 416 });
    await press('Cast Now');
    await screen.findByLabelText('Set it up');
  });

  test('has its saved dither known again, whichever model is previewed', async () => {
    await setUpPanel();
    await press('Back');
    await openPreview(photoOf(120, 60, (x, y) => [80 + x, 60 + 2 * y, 40 + x + y]));
    await press('Save to album');
    await screen.findByText('Saved to album');
    await press(`${PANEL} · 4-color`);
    await press(/^Tile 1.54″,/);
    await press('Back');
    await openPreview({ ...fromPng(album.saved[0]), bytes: album.saved[0] });
    expect(screen.getByLabelText('As is')).toBeChecked();
  });

  test('serves on a full disk, and its owner hears that it was not kept', async () => {
    const tag = placeDevice('unlisted-color4', { marker: true });
    await startSetUp();
    await castCard();
    disk.room = 0;
    await answerFrom(tag);
    await screen.findByText(/was not kept for next time/);
    expect(screen.queryByText(/Saved for/)).toBeNull();
    expect(screen.getByLabelText(`${PANEL} · 4-color`)).toBeOnTheScreen();
  });
});

describe('the test card', () => {
  test('corrects the device that took it on a fresh install, and a repeat shows the result', async () => {
    const tag = placeDevice(SIGN, { fromRight: true });
    for (const sighting of ['Mirrored', 'Upright']) {
      await openTestCard();
      await castCard();
      expect(screen.getByText('What does your Sign 2.9″ show?')).toBeOnTheScreen();
      expect(await answerFrom(tag)).toBe(sighting);
      await expectPreviewCast(tag);
    }
    expect(Object.keys(useDeviceStore.getState().corrections)).toEqual([SIGN]);
  });

  test('takes no answer until a card is drawn, nor after a later one was cut short', async () => {
    const offersAnswers = () => screen.queryByLabelText('Upright') !== null;
    await openTestCard();
    expect(offersAnswers()).toBe(false);
    placeDevice(SIGN);
    await cast('Cast test card');
    await press('Cast again');
    await screen.findByText('Refreshing');
    removeDevice();
    await screen.findByText('Cast failed: moved away');
    await press('Close');
    expect(offersAnswers()).toBe(false);

    placeDevice(SIGN).habits.idleAtFirstMs = Infinity;
    await press('Cast test card');
    await press('It has redrawn');
    await press('Choose what it shows');
    expect(offersAnswers()).toBe(true);
    expect(screen.queryByLabelText('Wrong colors')).toBeNull();
  });

  test('leads into a set-up when an unlisted panel answers it', async () => {
    placeDevice('unlisted-bw');
    await openTestCard();
    await press('Cast test card');
    await press('Set it up');
    expect(screen.getByText('Which inks does it have?')).toBeOnTheScreen();
  });
});

describe('a model of unsure layout', () => {
  test('is asked about once, and "Cast again" does not wait for the answer', async () => {
    placeDevice(KEYRING);
    await cast();
    expect(screen.getByText(QUESTION)).toBeOnTheScreen();
    await cast('Cast again');
    expect(screen.queryByText(QUESTION)).toBeNull();
    await hasRecords(2);
    await restartApp();
    await openPreview();
    await cast();
    expect(screen.queryByText(QUESTION)).toBeNull();
    await hasRecords(3);
  });

  test('is asked about on its own: not after a sure model, and "Yes" just closes the question', async () => {
    placeDevice(SIGN);
    await cast();
    expect(screen.queryByText(QUESTION)).toBeNull();
    placeDevice(KEYRING);
    await cast('Cast again');
    await press('Yes');
    expect([screen.queryByText(QUESTION), screen.getByText('Done')]).toEqual([null, expect.anything()]);
    await hasRecords(2);
  });

  test('is not asked about again by an owner who has just said that it looks right', async () => {
    placeDevice(KEYRING).habits.idleAtFirstMs = Infinity;
    await press('Cast Now');
    await cast('It looks right');
    expect(screen.queryByText(QUESTION)).toBeNull();
    await hasRecords(1);
  });

  test('leads from "No" through the card, and back to the picture', async () => {
    const tag = placeDevice('case-3.7-color4', { fromRight: false, fromBottom: false });
    await cast();
    await hasRecords(1);
    await press('No');
    await castCard();
    expect(await answerFrom(tag)).toBe('Upside down');
    await waitFor(() => expect(screen.getByLabelText('Cast Now')).toBeEnabled());
    await expectPreviewCast(tag);
  });
});
