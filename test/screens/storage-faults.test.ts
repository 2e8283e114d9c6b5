// The stores on the phone's own files, with a fault at each file operation in turn.
import { findModel } from '@/features/devices/models';
import {
  forgetPanel,
  keepSetUp,
  noteConnected,
  ownersModels,
  restoreDeviceSettings,
  useDeviceStore,
} from '@/features/devices/stores/device-store';
import {
  clearRecords,
  deleteRecord,
  restoreRecents,
  undoDeletions,
  useRecentsStore,
} from '@/features/recents/stores/recents-store';
import { isWholeImage } from '@/utils/whole-image';
import { contentOf, disk, noRoom, Paths } from '../fakes/file-system';
import { forgetMemory } from '../fakes/zustand';
import { greyPicture, recordOf, seedRecords } from '../support/seed-records';
import { restoreFixture } from '../support/stored-fixture';

const records = () => useRecentsStore.getState().records;
const ownPanel = () => ownersModels().find((model) => model.unlisted);
const unitOf = (model) => ({ model, unitId: '01020304' });
const keptUris = (folder) => disk.urisIn(`${Paths.document.uri}${folder}/`);
const listsNewestFirst = (folder) =>
  keptUris(folder)
    .filter((uri) => uri.endsWith('.json'))
    .sort((a, b) => b.localeCompare(a, 'en', { numeric: true }));

/** All that the owner has. It throws if a record lacks a file. */
function holdings() {
  const files = records().flatMap((record) => [record.imagePath, record.thumbPath]);
  expect(files.filter((path) => !isWholeImage(contentOf(Paths.document.uri + path)))).toEqual([]);
  return { pictures: records().map((record) => record.imagePath), settings: useDeviceStore.getState() };
}

async function restart() {
  jest.clearAllTimers();
  forgetMemory();
  await Promise.all([restoreRecents(), restoreDeviceSettings()]);
  return holdings();
}

async function upgrade() {
  disk.reset();
  restoreFixture('format-2');
  await restart();
}

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(2030, 0) });
  return upgrade();
});

/** Each gets ready, and gives the change to make. */
const CHANGES = {
  'a cast':
    async (picture = greyPicture(7)) =>
    () =>
      recordOf(picture),
  'a delete': async () => () => deleteRecord(records()[1]),
  'an Undo': () => deleteRecord(records()[1]).then(() => undoDeletions),
  async 'a set-up'(panel = ownPanel()) {
    forgetPanel(panel);
    await jest.advanceTimersByTimeAsync(0);
    return async () => expect(await keepSetUp(unitOf(panel))).toBe(true);
  },
};

describe.each(Object.keys(CHANGES))('%s', (name) => {
  /** `fault` gets each operation, and its number. */
  async function attempt(fault) {
    await upgrade();
    const change = await CHANGES[name]();
    const before = holdings();
    let count = 0;
    disk.before = (operation) => fault(count++, operation);
    const isToldKept = await change().then(
      () => true,
      () => false,
    );
    disk.before = () => {};
    return { before, isToldKept, count };
  }

  test('that is killed leaves all as it was or all as it should be, in that order', async () => {
    const disks = [];
    const { before } = await attempt(() => disks.push(new Map(disk.files)));
    const after = holdings();
    const seen = [];
    for (const files of [...disks, disk.files]) {
      disk.files = files;
      const found = await restart();
      if (JSON.stringify(found) !== JSON.stringify(seen.at(-1))) seen.push(found);
    }
    expect(seen).toEqual([before, after]);
  });

  test.each([
    ['one failure', (count, at) => count === at && new Error('EIO')],
    ['lasting failure', (count, at) => count >= at && new Error('EIO')],
    [
      'a disk that fills',
      (count, at, operation) => count >= at && /^(make|create|fill|move)/.test(operation) && noRoom(),
    ],
  ])('that meets %s is kept just if the owner is told so', async (_, errorFor) => {
    const { count: operations } = await attempt(() => {});
    const after = holdings();
    expect(operations).toBeGreaterThan(3);
    for (let at = 0; at < operations; at++) {
      const { before, isToldKept } = await attempt((count, operation) => {
        const error = errorFor(count, at, operation);
        if (error) throw error;
      });
      const expected = isToldKept ? after : before;
      expect([at, holdings().pictures]).toEqual([at, expected.pictures]);
      expect([at, await restart()]).toEqual([at, expected]);
    }
  });
});

test('a deleted cast stays deleted if the app is killed while its files go', async () => {
  await deleteRecord(records()[0]);
  const [after, disks] = [holdings().pictures, []];
  disk.before = () => disks.push(new Map(disk.files));
  await jest.advanceTimersByTimeAsync(7000);
  disk.before = () => {};
  expect(disks.length).toBeGreaterThan(3);
  for (disk.files of disks) expect((await restart()).pictures).toEqual(after);
});

test('Undo brings back what was counted when it was tapped, and a cast deleted twice comes back once', async () => {
  const [first, second, third] = records();
  await Promise.all([deleteRecord(first), deleteRecord(first)]);
  await Promise.all([deleteRecord(second), undoDeletions()]);
  expect(records()).toEqual([first, third]);
});

test('a Clear all that is killed leaves every cast or none', async () => {
  await seedRecords(1);
  const [before, disks] = [holdings().pictures, []];
  disk.before = () => disks.push(new Map(disk.files));
  await clearRecords();
  disk.before = () => {};
  for (disk.files of disks) expect([before, []]).toContainEqual((await restart()).pictures);
  expect(keptUris('recents')).toEqual([]);
});

describe.each([
  ['emptied', ''],
  ['overwritten', '{"format":2,"data":[7]}'],
])('with the newest file of each document %s', (_, text) => {
  function damage(count = 1) {
    for (const folder of ['recents', 'settings'])
      for (const uri of listsNewestFirst(folder).slice(0, count)) disk.files.set(uri, Buffer.from(text));
  }

  test('nothing is lost, straight after an upgrade or a second time', async () => {
    const before = holdings();
    damage();
    expect(await restart()).toEqual(before);
    damage();
    expect(await restart()).toEqual(before);
  });

  test.each([0, 7000])('nothing that was deleted %i ms before comes back', async (ms) => {
    forgetPanel(ownPanel());
    await deleteRecord(records()[0]);
    await jest.advanceTimersByTimeAsync(ms);
    const before = holdings();
    damage();
    expect(await restart()).toEqual(before);
  });

  test('and its copy too, as a power cut leaves them, the owner is one change behind', async () => {
    const before = holdings();
    noteConnected(unitOf(findModel('sign-4.2-bw')));
    await seedRecords(1);
    damage(2);
    expect(await restart()).toEqual(before);
  });
});

test('a panel set up and a model met on a full disk are stored once there is room', async () => {
  const panel = ownPanel();
  forgetPanel(panel);
  await jest.advanceTimersByTimeAsync(0);
  disk.room = 0;
  expect(await keepSetUp(unitOf(panel))).toBe(false);
  noteConnected(unitOf(findModel('sign-4.2-bw')));
  await jest.advanceTimersByTimeAsync(5000);
  const inUse = holdings();
  disk.room = Infinity;
  await jest.advanceTimersByTimeAsync(2000);
  expect(jest.getTimerCount()).toBe(0);
  expect(await restart()).toEqual(inUse);
});

test('a setting changed before the stored ones could be read joins them', async () => {
  const units = expect.arrayContaining(holdings().settings.units);
  expect(ownPanel()).toBeDefined();
  forgetMemory();
  disk.failingReads = { settings: 1 };
  noteConnected(unitOf(findModel('sign-4.2-bw')));
  await restoreDeviceSettings();
  expect(holdings().settings).toMatchObject({ units, lastModelId: 'sign-4.2-bw' });
  await jest.advanceTimersByTimeAsync(2000);
  expect((await restart()).settings).toMatchObject({ units, lastModelId: 'sign-4.2-bw' });
});

test('a cast ends the offer to undo, so that the list never passes its limit', async () => {
  const [deleted] = records();
  await deleteRecord(deleted);
  await seedRecords(1);
  await undoDeletions();
  expect(holdings().pictures).not.toContain(deleted.imagePath);
  expect(keptUris('recents')).not.toContain(Paths.document.uri + deleted.imagePath);
});
