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
  seesLater,
  startApp,
} from './owner';

import { SetUpScreen } from '@/app/screens/set-up-screen';
import { targetModel, useDeviceStore } from '@/features/devices/stores/device-store';
import { act, screen, waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { disk } from '../fakes/file-system';
import { album } from '../fakes/media-library';
import { matchOn } from '../radio/looking';
import { fromPng, inked } from '../support/raster';
import { nfc, placeDevice, removeDevice } from './phone-nfc';

const [SIGN, KEYRING] = ['sign-2.9-color4', 'keyring-1.54-color4'];
const PANEL = 'Panel 296×152';
const STRIPES = 'Stripes or noise';
const QUESTION = 'Is the picture the right way round?';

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
  await screen.findByText(`Saved for ${PANEL}. Now cast your picture again.`);
  return tag;
}

/** After a set-up, which the owner is then asked about. */
async function expectPreviewCast(tag) {
  const previewed = await previewedPixels();
  const count = records().length;
  await cast();
  const drawn = inked({ ...tag.panel, indices: tag.screen, palette: targetModel().palette });
  expect([drawn.width, Buffer.compare(drawn.data, previewed.data)]).toEqual([previewed.width, 0]);
  expect(screen.queryByText(/Adjusted for/)).toBeNull();
  await hasRecords(count + 1);
  await press('Yes');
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
    await advance(5000);
    expect(
      screen.getByText(`Your ${PANEL} still shows the test card. Tap Cast Now to send this picture.`),
    ).toBeOnTheScreen();
    tag.behaviour.weakRefreshes = 1;
    await press('Cast Now');
    await screen.findByText('Move the phone closer');
    await restartApp();
    await openPreview(cardPhoto);
    expect(screen.getByText(/still shows the test card/)).toBeOnTheScreen();
    await expectPreviewCast(tag);
    expect(screen.queryByText(/test card/)).toBeNull();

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
    await press('Leave');
    expect(screen.getByLabelText('Any device – detect on cast')).toBeOnTheScreen();
    expect(useDeviceStore.getState()).toMatchObject({ units: [], lastModelId: null });
  });

  test('costs two more cards after a mistaken "Stripes or noise"', async () => {
    const tag = placeDevice('unlisted-color4', { width: 32, height: 16, signature: 'EE072000400010', order: 'rows' });
    await startSetUp();
    await press('4-color');
    for (let card = 0; card < 2; card++) {
      await castCard();
      await press(STRIPES);
    }
    expect(screen.getByText('Check its inks')).toBeOnTheScreen();
    await press('4-color');
    await castCard();
    await answerFrom(tag);
    await screen.findByText(/^Saved for Panel 32×16/);
  });

  test('goes back a step at a time, but never to answer for a card that has been replaced', async () => {
    const heading = () =>
      screen.getByText(/^Which inks|^Cast this card|^Cast it to|^What does|^Cast Now/).props.children;
    placeDevice('unlisted-bw');
    await startSetUp();
    await press('Black and white');
    await castCard();
    await press(STRIPES);
    await press('Back');
    await press(STRIPES);
    await castCard();
    const headings = [];
    while (headings.length < 4) {
      await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
      headings.push(heading());
    }
    expect(headings).toEqual([
      'Cast it to your Panel 264×176 once more',
      'Cast this card to your Panel 264×176',
      'Which inks does it have?',
      'Cast Now',
    ]);
  });

  test('stays at its card when a swipe back cuts the redraw', async () => {
    placeDevice('unlisted-bw');
    await startSetUp();
    await press('Black and white');
    await press('Cast test card');
    await screen.findByText('Refreshing');
    await act(async () => screen.UNSAFE_getByType(SetUpScreen).props.navigation.pop());
    expect(screen.getByText(/may be half drawn/)).toBeOnTheScreen();
    await press('Close');
    expect(screen.getByText(/^Cast this card/)).toBeOnTheScreen();
  });

  test('is not given up for a fitted case that answers in its place', async () => {
    const tag = placeDevice('unlisted-color4', { marker: true });
    await startSetUp();
    const fitted = placeDevice('case-3.7-color4');
    await press('Cast test card');
    await screen.findByText('That is another device');
    nfc.place(tag);
    await cast('Retry');
    await press('Choose what it shows');
    expect([screen.getByText(`What does your ${PANEL} show?`), fitted.screen]).toEqual([expect.anything(), null]);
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

    turned.uid = '01020304';
    await cast();
    await hasRecords(3);
    await press('Close');
    await press(`${PANEL} · 4-color`);
    await press('Forget');
    await screen.findByText(`Forget ${PANEL}?`);
    expect(screen.getByText(/all 2 of your devices/)).toBeOnTheScreen();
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
    expect(screen.queryByText(/test card/)).toBeNull();
    await press('Back');
    await openPreview({ ...fromPng(album.saved[0]), bytes: album.saved[0] });
    expect(screen.getByLabelText('Drawing')).toBeChecked();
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
    for (const orientation of ['Mirrored', 'Upright']) {
      await openTestCard();
      await castCard();
      expect(screen.getByText('What does your Sign 2.9″ show?')).toBeOnTheScreen();
      expect(await answerFrom(tag)).toBe(orientation);
      await expectPreviewCast(tag);
    }
    expect(useDeviceStore.getState().units).toMatchObject([{ modelId: SIGN }]);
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

    placeDevice(SIGN).behaviour.idleAtFirstMs = Infinity;
    await press('Cast test card');
    await seesLater('Sent but not confirmed');
    await press('It has finished');
    await press('Choose what it shows');
    expect(offersAnswers()).toBe(true);
    expect(screen.queryByLabelText('Wrong colors')).toBeNull();
    await press('Leave');
    expect(screen.getByLabelText('Sign 2.9″ · 4-color')).toBeOnTheScreen();
  });

  test('names the device that it is for, and offers to set up another that answers', async () => {
    await press(/^Any device/);
    await press(/^Sign 2.9″,/);
    placeDevice(KEYRING);
    await openTestCard();
    expect(screen.getByText('Cast this card to your Sign 2.9″')).toBeOnTheScreen();
    await press('Cast test card');
    await screen.findByText(/^The Keyring 1.54″ that answered/);
    await press('Set it up');
    expect(screen.getByText('Cast this card to your Keyring 1.54″')).toBeOnTheScreen();
    await castCard();
    expect(screen.getByText('What does your Keyring 1.54″ show?')).toBeOnTheScreen();
    await press('Leave');
    expect(screen.getByText(/Your Keyring 1.54″ still shows the test card/)).toBeOnTheScreen();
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
  test('is asked about until the owner answers, and each unit on its own', async () => {
    const isAsked = () => screen.queryByText(QUESTION) !== null;
    const tag = placeDevice(KEYRING);
    await cast();
    await press('It is flipped or scrambled');
    await press('Back');
    await cast();
    await press('Yes');
    expect([isAsked(), screen.getByText('Done')]).toEqual([false, expect.anything()]);
    await hasRecords(2);
    await restartApp();
    await openPreview();
    await cast();
    expect(isAsked()).toBe(false);
    tag.uid = '01020304';
    await cast('Cast again');
    expect(isAsked()).toBe(true);
    await hasRecords(4);
  });

  test('is not asked about again by an owner who has just said that it looks right', async () => {
    placeDevice(KEYRING).behaviour.idleAtFirstMs = Infinity;
    await press('Cast Now');
    await seesLater('Sent but not confirmed');
    await cast('It looks right');
    expect(screen.queryByText(QUESTION)).toBeNull();
    await hasRecords(1);
  });

  test('leads from "It is flipped or scrambled" through the card for that unit, and back to the picture', async () => {
    const tag = placeDevice('case-3.7-color4', { fromRight: false, fromBottom: false });
    await cast();
    await hasRecords(1);
    await press('It is flipped or scrambled');
    placeDevice('case-3.7-color4').uid = '01020304';
    await press('Cast test card');
    await screen.findByText('That is another device');
    await press('Close');
    nfc.place(tag);
    await castCard();
    expect(await answerFrom(tag)).toBe('Upside down');
    await waitFor(() => expect(screen.getByLabelText('Cast Now')).toBeEnabled());
    await expectPreviewCast(tag);
  });
});
