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
} from './owner';

import { act, screen, waitFor, within } from '@testing-library/react-native';
import { disk, Paths } from '../fakes/file-system';
import { seedRecords } from '../support/seed-records';
import { placeDevice } from './phone-nfc';
import { openTwoRecents, rows, swipe } from './recents-list';

const keptPictures = () => disk.urisIn(Paths.document.uri).filter((uri) => !uri.endsWith('.json'));

async function whileChangesFail(work) {
  disk.before = (operation) => {
    if (!/^(read|list)/.test(operation)) throw new Error('EIO');
  };
  await work();
  disk.before = () => {};
}

beforeEach(openTwoRecents);

test('a short swipe deletes nothing, and the row still opens', async () => {
  await swipe(rows()[0], -30);
  expect(rows()).toHaveLength(2);
  await press(/^Cast to Sign 2.9″ Mono/);
  expect(await screen.findByLabelText('Cast Now')).toBeOnTheScreen();
});

test('each row gives its model and date, and has a button to delete it', async () => {
  expect(rows()[0]).toHaveTextContent(/Sign 2.9″ Mono4 Mar 2027, 09:31/);
  await press(/^Delete the cast/);
  await hasRecords(1);
});

test('Clear all asks first, and then leaves "Nothing cast yet" and no picture', async () => {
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
  for (const uri of disk.urisIn(Paths.document.uri)) if (uri.endsWith('.json')) disk.files.set(uri, Uint8Array.of(0));
  await restartApp();
  await screen.findByText(/set aside, not deleted/);
  expect(keptPictures()).toHaveLength(3);

  await act(() => seedRecords(2));
  await press('See all');
  await press('Clear all');
  await press('Delete all');
  await screen.findByText('Nothing cast yet');
  await advance(100);
  expect(keptPictures()).toEqual([]);
});

test('a swipe holds even if Back follows at once, and can still be undone from Home', async () => {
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

test('Undo puts a cast back in its place, though the clock was set back', async () => {
  jest.setSystemTime(new Date(2020, 0, 1));
  await act(() => seedRecords(2));
  const before = records().map(({ id }) => id);
  await press(/^Delete the cast/);
  await press('Undo');
  await waitFor(() => expect(records().map(({ id }) => id)).toEqual(before));
});

test('the files go once the offer to undo has passed', async () => {
  await press(/^Delete the cast/);
  await screen.findByLabelText('Undo');
  await advance(6100);
  expect(screen.queryByLabelText('Undo')).toBeNull();
  expect(keptPictures()).toHaveLength(2);
});

test('Undo never brings back a deletion whose offer has ended', async () => {
  const [, older] = records();
  await press(/^Delete the cast/);
  await advance(6400);
  await press(/^Delete the cast/);
  await screen.findByText('Cast deleted');
  await press('Undo');
  expect(records()).toEqual([older]);
});

test('Undo needs no room', async () => {
  const [both, kept] = [records(), keptPictures()];
  await press(/^Delete the cast/);
  disk.room = 0;
  await press('Undo');
  await restartApp();
  expect([records(), keptPictures()]).toEqual([both, kept]);
});

test('an Undo that fails says so, and stays on offer', async () => {
  const kept = keptPictures();
  await press(/^Delete the cast/);
  await whileChangesFail(() => press('Undo'));
  await screen.findByText('Undo did not work. Try again.');
  await advance(7000);
  await press('Undo');
  await hasRecords(2);
  expect(keptPictures()).toEqual(kept);
});

test('nothing around Undo takes over a touch that slips', async () => {
  await press(/^Delete the cast/);
  const rivals = [];
  for (let view = await screen.findByLabelText('Undo'); view; view = view.parent) {
    if (view.props.onMoveShouldSetResponder || view.props.onMoveShouldSetResponderCapture) rivals.push(view.type);
  }
  expect(rivals).toEqual([]);
});

test('on a full disk a deletion holds through a restart, and frees the picture with its last cast', async () => {
  const [, older] = records();
  disk.room = 0;
  await press(/^Delete the cast/);
  await screen.findByText(/^Cast deleted for good/);
  expect(screen.queryByLabelText('Undo')).toBeNull();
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
  disk.room = 0;
  await press('Clear all');
  await press('Delete all');
  await screen.findByText('Nothing cast yet');
  await restartApp();
  expect([records(), keptPictures()]).toEqual([[], []]);
});

test('a deletion that fails says so and keeps the cast, and the one before can still be undone', async () => {
  await press(/^Delete the cast/);
  await whileChangesFail(() => press(/^Delete the cast/));
  await screen.findByText('The cast was not deleted. Try again.');
  expect(rows()).toHaveLength(1);
  await press('Undo');
  await hasRecords(2);
});

test('a Clear all that fails says so, and ends no offer', async () => {
  await press(/^Delete the cast/);
  await press('Clear all');
  await whileChangesFail(() => press('Delete all'));
  await screen.findByText('The casts were not cleared. Try again.');
  await press('Undo');
  await hasRecords(2);
});

test("Home's strip shows a repeated picture once, in its panel's shape", async () => {
  await press('Back');
  const { width, height } = within(screen.getByLabelText(/^Cast to/)).UNSAFE_getByType('ExpoImage').props.style;
  expect(width / height).toBeCloseTo(296 / 128);
});

test("after a restart, Home's strip opens a cast with its crop, to the same dots", async () => {
  placeDevice('case-3.7-color4');
  await press('Back');
  await openPreview(cardPhoto);
  await press('Rotate a quarter turn');
  const previewed = await previewedPixels();
  await cast();
  await hasRecords(3);
  await restartApp();
  await press(/^Cast to Case 3.7″/);
  expect(Buffer.compare((await layOutPreview()).data, previewed.data)).toBe(0);
});
