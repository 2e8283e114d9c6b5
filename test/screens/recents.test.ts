import {
  advance,
  cardPhoto,
  cast,
  hasRecords,
  layOutPreview,
  openPreview,
  press,
  previewedPixels,
  records,
  restartApp,
  startAppForSign,
} from './owner';

import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { GestureDetector, State } from 'react-native-gesture-handler';
import { fireGestureHandler } from 'react-native-gesture-handler/src/jestUtils';
import { disk, Paths } from '../fakes/file-system';
import { placeDevice } from './phone-nfc';

const rows = () => screen.queryAllByTestId('record-row');
const keptPictures = () => disk.urisIn(Paths.document.uri).filter((uri) => !uri.endsWith('.json'));

async function castTwice() {
  placeDevice('sign-2.9-bw');
  await openPreview(cardPhoto);
  await cast();
  await cast('Cast again');
  await hasRecords(2);
  await press('Back to Home');
  await press('See all');
}

async function swipe(row, translationX, restMs = 5000) {
  const [detector] = within(row).UNSAFE_getAllByType(GestureDetector);
  fireEvent(detector.children[0].children[0], 'layout', { nativeEvent: { layout: { width: 350 } } });
  const events = [
    { state: State.BEGAN },
    { state: State.ACTIVE },
    { translationX },
    { state: State.END, translationX },
  ];
  await act(async () =>
    fireGestureHandler(
      detector.props.gesture,
      events.map((event) => ({ velocityX: 0, ...event })),
    ),
  );
  await advance(restMs);
}

beforeEach(startAppForSign);

test('check 9: a swipe deletes one of two casts, and one remains after a restart', async () => {
  await castTwice();
  const [, older] = records();
  await swipe(rows()[0], -250);
  await restartApp();
  await press('See all');
  expect(rows()).toHaveLength(1);
  expect(records()).toEqual([older]);
});

test('a short swipe deletes nothing, and the row still opens', async () => {
  await castTwice();
  await swipe(rows()[0], -30);
  expect(rows()).toHaveLength(2);
  await press(/^Cast to Sign 2.9″ Mono/);
  expect(await screen.findByLabelText('Cast Now')).toBeOnTheScreen();
});

test('each row gives its model and date, and has a button to delete it', async () => {
  jest.setSystemTime(new Date(2027, 2, 4, 9, 30));
  await castTwice();
  expect(rows()[0]).toHaveTextContent(/Sign 2.9″ Mono4 Mar 2027, 09:3\d/);
  await press(/^Delete the cast/);
  await hasRecords(1);
});

test('Clear all asks first, and then leaves "Nothing cast yet" and no picture', async () => {
  await castTwice();
  await press('Clear all');
  await press('Cancel');
  await advance(100);
  expect(rows()).toHaveLength(2);

  await press('Clear all');
  await press('Delete all');
  await screen.findByText('Nothing cast yet');
  expect(keptPictures()).toEqual([]);
});

test('Clear all also removes the pictures of casts that had to be set aside', async () => {
  await castTwice();
  const list = disk.urisIn(`${Paths.document.uri}recents/`).find((uri) => uri.endsWith('.json'));
  disk.files.set(list, Uint8Array.of(0));
  await restartApp();
  await screen.findByText(/set aside, not deleted/);
  expect(keptPictures()).toHaveLength(3);

  await castTwice();
  await press('Clear all');
  await press('Delete all');
  await screen.findByText('Nothing cast yet');
  await advance(100);
  expect(keptPictures()).toEqual([]);
});

test('a swipe holds even if Back follows at once, and can still be undone from Home', async () => {
  await castTwice();
  const both = records();
  await swipe(rows()[0], -250, 20);
  await press('Back');
  await hasRecords(1);
  await advance(3000);
  await press('Undo');
  await hasRecords(2);
  await restartApp();
  expect(records()).toEqual(both);
  expect(keptPictures()).toHaveLength(3);
});

test('one Undo brings back all that was just deleted, picture and all', async () => {
  await castTwice();
  const kept = keptPictures();
  await press(/^Delete the cast/);
  await screen.findByText('Cast deleted');
  await advance(5000);
  await press(/^Delete the cast/);
  await screen.findByText('2 casts deleted');
  await advance(5000);
  await press('Undo');
  await hasRecords(2);
  expect(keptPictures()).toEqual(kept);
});

test('the files go once the offer to undo has passed', async () => {
  await castTwice();
  await press(/^Delete the cast/);
  await screen.findByLabelText('Undo');
  await advance(7500);
  expect(screen.queryByLabelText('Undo')).toBeNull();
  expect(keptPictures()).toHaveLength(2);
});

test('on a full disk a deletion holds through a restart, and frees the picture with its last cast', async () => {
  await castTwice();
  const [, older] = records();
  disk.room = 0;
  await press(/^Delete the cast/);
  await screen.findByText('Cast deleted');
  await restartApp();
  expect(records()).toEqual([older]);
  await press('See all');
  await press(/^Delete the cast/);
  await hasRecords(0);
  expect(disk.files.has(Paths.document.uri + older.imagePath)).toBe(false);

  disk.room = Infinity;
  await restartApp();
  expect([records(), keptPictures()]).toEqual([[], []]);
});

test('Clear all works on a full disk', async () => {
  await castTwice();
  disk.room = 0;
  await press('Clear all');
  await press('Delete all');
  await screen.findByText('Nothing cast yet');
  await restartApp();
  expect([records(), keptPictures()]).toEqual([[], []]);
});

test('a deletion that cannot be stored says so, and keeps the cast', async () => {
  await castTwice();
  disk.failingReads = { recents: 1 };
  await press(/^Delete the cast/);
  await screen.findByText('The cast was not deleted. Try again.');
  expect(rows()).toHaveLength(2);
});

test("Home's strip shows a repeated picture once, in its panel's shape", async () => {
  await castTwice();
  await press('Back');
  const { width, height } = within(screen.getByLabelText(/^Cast to/)).UNSAFE_getByType('ExpoImage').props.style;
  expect(width / height).toBeCloseTo(296 / 128);
});

test("after a restart, Home's strip opens a cast with its crop, to the same dots", async () => {
  placeDevice('sign-4.2-color4');
  await openPreview(cardPhoto);
  await press('Rotate a quarter turn');
  const previewed = await previewedPixels();
  await cast();
  await hasRecords(1);
  await restartApp();
  await press(/^Cast to Sign 4.2″/);
  expect(Buffer.compare((await layOutPreview()).data, previewed.data)).toBe(0);
});
