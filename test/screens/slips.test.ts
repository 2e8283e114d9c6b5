import './backend';
import {
  advance,
  cast,
  hasRecords,
  layOutPreview,
  openPreview,
  press,
  records,
  redPhoto,
  restartApp,
  seesLater,
  startApp,
  startAppForSign,
} from './owner';

import { useCastStore } from '@/features/cast/stores/cast-store';
import { pause } from '@/utils/timing';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import { disk, File, Paths, putInCache } from '../fakes/file-system';
import { picker } from '../fakes/image-picker';
import { album } from '../fakes/media-library';
import { seedRecords } from '../support/seed-records';
import { takeComplaints } from './phone';
import { placeDevice } from './phone-nfc';

/** The phone's uptime when the test began, as the tests' own clock starts again. */
let uptime = 0;
beforeEach(() => void (uptime += 1e6));

async function touch(label, pageX = 300, pageY = 200, msAgo = 0) {
  const [target] = await screen.findAllByLabelText(label);
  const timestamp = uptime + performance.now() - msAgo;
  await act(async () => fireEvent.press(target, { nativeEvent: { pageX, pageY, timestamp } }));
}

/** Two taps on one spot, where the second finds `second`. */
async function doubleTap(first, second = first) {
  await advance(1000);
  await touch(first);
  await advance(180);
  await touch(second, 305, 196);
  await advance(100);
}

async function castOnce() {
  placeDevice('sign-2.9-bw');
  await openPreview();
  await cast();
  await hasRecords(1);
}

describe('a double tap', () => {
  beforeEach(startApp);

  test('deletes nothing on See all and one cast on a bin, while a later tap there deletes another', async () => {
    await act(() => seedRecords(1, 2));
    await doubleTap('See all', /^Delete the cast/);
    expect(records()).toHaveLength(2);
    await doubleTap(/^Delete the cast/);
    expect(records()).toHaveLength(1);
    await advance(200);
    await touch(/^Delete the cast/);
    await hasRecords(0);
  });

  test('deletes nothing though its first tap kept the app busy for a second', async () => {
    await act(() => seedRecords(1));
    await touch('See all');
    await advance(1000);
    await touch(/^Delete the cast/, 300, 200, 820);
    expect(records()).toHaveLength(1);
  });

  test("on a model's row starts no cast, though a tap elsewhere just as soon does", async () => {
    await openPreview();
    await press(/^Any device/);
    await doubleTap(/^Sign 2.9″ Mono/, 'Cast Now');
    expect(useCastStore.getState().session).toBeNull();
    await touch('Cast Now', 200, 600);
    expect(useCastStore.getState().session.state).toBe('waiting');
  });

  test('saves once and buys once', async () => {
    await openPreview();
    await doubleTap('Save to album');
    await advance(1000);
    expect(album.saved).toHaveLength(1);
    await press('Back');
    await press('Store');
    await press(/^Sample sign/);
    jest.mocked(Linking.openURL).mockResolvedValue(true);
    await doubleTap('Buy');
    expect(Linking.openURL).toHaveBeenCalledTimes(1);
  });

  test('on Rotate turns twice, but not one that only ends there', async () => {
    placeDevice('case-3.7-color4');
    await openPreview();
    await doubleTap('Original', 'Rotate a quarter turn');
    await doubleTap('Rotate a quarter turn');
    await cast();
    await hasRecords(1);
    expect(records()[0].cropJson.rotation).toBe(2);
  });
});

describe('at start-up', () => {
  beforeEach(async () => {
    await seedRecords(1);
    await startAppForSign();
  });

  test('the pictures that a crash left in the cache are removed', async () => {
    const left = ['temporary/a.png', 'ImagePicker/b.jpg'].map((path) => putInCache(path, redPhoto.bytes));
    await restartApp();
    expect(left.filter((uri) => disk.files.has(uri))).toEqual([]);
  });

  test('one failed read loses nothing', async () => {
    disk.failingReads = { settings: 1, recents: 1 };
    await restartApp();
    expect(records()).toHaveLength(1);
    await openPreview();
    expect(screen.getByLabelText(/^Sign 4.2″/)).toBeOnTheScreen();
  });

  test('reads that go on failing are named, and tried again until they work', async () => {
    disk.failingReads = { settings: Infinity, recents: Infinity };
    await restartApp();
    expect(
      screen.getByText(/(?=.*recent casts could not be opened).*device settings could not be opened/),
    ).toBeOnTheScreen();
    await advance(2500);
    disk.failingReads = {};
    await advance(2000);
    expect(records()).toHaveLength(1);
    await openPreview();
    expect(screen.getByLabelText(/^Sign 4.2″/)).toBeOnTheScreen();
  });

  test('a message that waited for the first screen does not come again on the next', async () => {
    disk.failingReads = { settings: Infinity };
    await restartApp();
    expect(screen.getByText(/could not be opened/)).toBeOnTheScreen();
    disk.failingReads = {};
    await advance(7000);
    await press('Settings');
    expect(screen.queryByText(/could not be opened/)).toBeNull();
  });

  test('a photo that was picked while Android had destroyed the activity opens, once', async () => {
    screen.unmount();
    picker.orphaned = redPhoto;
    await startApp();
    expect((await layOutPreview()).width).toBe(400);
    screen.unmount();
    await startApp();
    await advance(1000);
    expect(screen.queryByTestId('crop-stage')).toBeNull();
  });
});

test('a touch beside the Cast sheet closes it only once the cast is over', async () => {
  const touchBackdrop = () => act(async () => fireEvent.press(screen.UNSAFE_getAllByProps({ tabIndex: -1 })[0]));
  await startApp();
  placeDevice('sign-2.9-bw');
  await openPreview();
  await press('Cast Now');
  await touchBackdrop();
  await seesLater('Done');
  await touchBackdrop();
  expect(screen.queryByText('Done')).toBeNull();
});

test('a cast is recorded though the owner leaves before a slow disk has copied its picture', async () => {
  await seedRecords(1);
  await startApp();
  placeDevice('sign-2.9-bw');
  await openPreview();
  const { bytes } = File.prototype;
  const slowDisk = jest.spyOn(File.prototype, 'bytes').mockImplementation(function () {
    return pause(this.uri.includes('recents') ? 3000 : 0).then(() => bytes.call(this));
  });
  await cast();
  await press('Close');
  await press('Back');
  slowDisk.mockRestore();
  await advance(4000);
  expect(records()).toHaveLength(2);
});

test('a screen that throws says so, ends the cast, and leads back to Home with nothing lost', async () => {
  await startApp();
  await castOnce();
  const kept = disk.urisIn(Paths.document.uri);
  const fault = jest.spyOn(jest.requireMock('expo-image'), 'Image').mockImplementation(() => {
    throw new TypeError('a slip');
  });
  await press('Cast again');
  await screen.findByText('TypeError: a slip');
  expect(useCastStore.getState().session).toBeNull();
  expect(takeComplaints().join()).toContain('a slip');

  fault.mockRestore();
  await press('Back to Home');
  await screen.findByLabelText(/^Cast to/);
  expect(disk.urisIn(Paths.document.uri).filter((uri) => kept.includes(uri) && !uri.endsWith('.json'))).toHaveLength(2);
  await openPreview();
  await cast();
  await hasRecords(2);
});

if (Platform.OS === 'android') {
  test.each([
    [29, 'granted'],
    [30, 'undetermined'],
    [32, 'undetermined'],
  ])('Android API %i saves, and leaves the permission %s', async (level, status) => {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(level);
    await startApp();
    await openPreview();
    await press('Save to album');
    await screen.findByText('Saved to album');
    expect([album.saved.length, album.status]).toEqual([1, status]);
  });
}
