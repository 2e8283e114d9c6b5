import { openDocument } from '@/services/document';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import * as v from 'valibot';

/** `fault` is asked before each change to the disk. A write is two changes, so that one can be cut short. */
function storeOn(disk: Map<string, Buffer>, fault = (_operation: string) => {}) {
  const contentAt = (path) => {
    if (!disk.has(path)) throw new Error(`No file at ${path}`);
    return disk.get(path);
  };
  const assertFree = (path) => {
    if (disk.has(path)) throw new Error(`${path} exists`);
  };
  const write = async (path, content) => {
    fault('create');
    disk.set(path, Buffer.from(content.subarray(0, content.length >> 1)));
    fault('fill');
    disk.set(path, Buffer.from(content));
  };
  return {
    list: async (folder) =>
      [...disk.keys()].filter((path) => path.startsWith(`${folder}/`)).map((path) => path.slice(folder.length + 1)),
    exists: async (path) => disk.has(path),
    read: async (path) => contentAt(path),
    write,
    async copyIn(uri, path) {
      assertFree(path);
      await write(path, contentAt(uri.replace('memory:', '')));
    },
    async rename(path, newPath) {
      assertFree(newPath);
      fault('rename');
      disk.set(newPath, contentAt(path));
      disk.delete(path);
    },
    async remove(path) {
      fault('remove');
      disk.delete(path);
    },
    uriOf: (path) => `memory:${path}`,
  };
}

const diskWith = (files) => new Map(Object.entries(files).map(([path, text]) => [path, Buffer.from(text)]));
const stored = (data, format = 1) => JSON.stringify({ format, data });
const textsOn = (disk) => Object.fromEntries([...disk].map(([path, bytes]) => [path, bytes.toString()]));
const append = (word) => (words) => [...words, word];

function open(disk, { fault = undefined, onSetAside = jest.fn() } = {}) {
  const files = storeOn(disk, fault);
  return {
    ...openDocument({ files, folder: 'notes', schema: v.array(v.string()), empty: [], onSetAside }),
    onSetAside,
  };
}

function setAsideOn(disk) {
  const entries = Object.entries(textsOn(disk)).filter(([path]) => /^set-aside\/notes-\d+\//.test(path));
  return Object.fromEntries(entries.map(([path, text]) => [path.split('/')[2], text]));
}

function fullDisk(operation) {
  if (operation === 'fill') throw new Error('ENOSPC');
}

/** The disk as a crash would leave it before each step of `work`, and after the last. */
async function crashesDuring(disk, work) {
  const crashes = [];
  await work(open(disk, { fault: () => crashes.push(new Map(disk)) }));
  return [...crashes, new Map(disk)];
}

afterEach(() => jest.restoreAllMocks());

describe('writing', () => {
  test('opening an empty folder writes nothing', async () => {
    const disk = new Map();
    expect(await open(disk).load()).toEqual([]);
    expect(disk.size).toBe(0);
  });

  test('changes made at once are stored in order, in one format-1 file', async () => {
    const disk = new Map();
    const document = open(disk);
    const words = Array.from({ length: 12 }, (_, index) => `猫 ${index} 🐈`);
    const slowly = (word) => (before) => new Promise((resolve) => setImmediate(resolve, [...before, word]));
    await Promise.all(words.map((word, index) => document.update(index % 2 ? append(word) : slowly(word))));
    expect(textsOn(disk)).toEqual({ 'notes/12.json': stored(words) });
    expect(await open(disk).load()).toEqual(words);
  });

  test('a change that throws stores nothing and holds up no other', async () => {
    const document = open(diskWith({ 'notes/1.json': stored(['old']) }));
    const failed = document.update(() => Promise.reject(new Error('no')));
    const next = document.update(append('next'));
    await expect(failed).rejects.toThrow('no');
    expect(await next).toEqual(['old', 'next']);
  });

  test.each([
    ['the first write', {}, []],
    ['a later write', { 'notes/9.json': stored(['old']) }, ['old']],
    [
      'a write after a crash',
      { 'notes/8.json': stored([]), 'notes/9.json': stored(['old']), 'notes/10.json.draft': '{"for' },
      ['old'],
    ],
  ])('a crash at any step of %s leaves the old value or the new one', async (_, files, old) => {
    const seen = [];
    for (const disk of await crashesDuring(diskWith(files), (document) => document.update(append('new')))) {
      const restarted = open(disk);
      const value = await restarted.load();
      if (value.length !== seen.at(-1)?.length) seen.push(value);
      expect(value).toEqual(seen.at(-1));
      expect(restarted.onSetAside).not.toHaveBeenCalled();

      await restarted.update(append('later'));
      expect(Object.values(textsOn(disk))).toEqual([stored([...value, 'later'])]);
    }
    expect(seen).toEqual([old, [...old, 'new']]);
  });

  test('a full disk fails the change, keeps the old value and tidies by it', async () => {
    const files = { 'notes/1.json': stored(['old']) };
    const disk = diskWith(files);
    const fault = jest.fn(fullDisk);
    const document = open(disk, { fault });
    const tidy = jest.fn(async () => {});
    await expect(document.update(append('lost'), tidy)).rejects.toThrow('ENOSPC');
    expect(textsOn(disk)).toEqual(files);
    expect(tidy.mock.calls).toEqual([[['old']]]);

    fault.mockImplementation(() => {});
    expect(await document.update(append('new'))).toEqual(['old', 'new']);
  });

  test('a failed tidy does not fail the change', async () => {
    const disk = new Map();
    await open(disk).update(append('new'), () => Promise.reject(new Error('busy')));
    expect(await open(disk).load()).toEqual(['new']);
  });
});

describe('migrations', () => {
  const migrations = [(text) => text.split(' '), (words) => words.map((word) => word.toUpperCase())];
  const openThird = (disk) =>
    openDocument({ files: storeOn(disk), folder: 'notes', schema: v.array(v.string()), empty: [], migrations });

  test.each([
    [1, 'a b'],
    [2, ['a', 'b']],
    [3, ['A', 'B']],
  ])('format %i takes the steps that it lacks, and is rewritten only by a change', async (format, data) => {
    const files = { 'notes/1.json': stored(data, format) };
    const disk = diskWith(files);
    expect(await openThird(disk).load()).toEqual(['A', 'B']);
    expect(textsOn(disk)).toEqual(files);
    await openThird(disk).update(append('c'));
    expect(textsOn(disk)).toEqual({ 'notes/2.json': stored(['A', 'B', 'c'], 3) });
  });
});

describe('a file that cannot be opened', () => {
  const broken = { 'notes/1.json': '{"format":1,"da', 'notes/photo.png': 'pixels' };

  test.each([
    ['cut short', '{"format":1,"data":["a'],
    ['empty', ''],
    ['of the wrong shape', stored([7])],
    ['from a newer version', stored(['future'], 2)],
  ])('one that is %s is set aside with its images, once', async (_, text) => {
    const disk = diskWith({ 'notes/3.json': text, 'notes/photo.png': 'pixels' });
    const document = open(disk);
    expect(await document.load()).toEqual([]);
    await document.update(append('new'));
    expect(await document.load()).toEqual(['new']);
    expect(setAsideOn(disk)).toEqual({ '3.json': text, 'photo.png': 'pixels' });
    expect(document.onSetAside).toHaveBeenCalledTimes(1);
  });

  test('an older version that is whole takes its place', async () => {
    const disk = diskWith({ 'notes/1.json': stored(['old']), 'notes/2.json': '{' });
    expect(await open(disk).load()).toEqual(['old']);
    expect(setAsideOn(disk)['2.json']).toBe('{');
  });

  test('it stays in place if there is no room to set it aside', async () => {
    const disk = diskWith(broken);
    const document = open(disk, { fault: fullDisk });
    const tidy = jest.fn();
    await expect(document.update(append('new'), tidy)).rejects.toThrow('ENOSPC');
    expect(textsOn(disk)).toMatchObject(broken);
    expect(tidy).not.toHaveBeenCalled();
    expect(document.onSetAside).not.toHaveBeenCalled();
  });

  test('a crash at any step of setting it aside loses nothing', async () => {
    let now = 0;
    jest.spyOn(Date, 'now').mockImplementation(() => ++now);
    const crashes = await crashesDuring(diskWith(broken), (document) => document.load());
    expect(crashes.length).toBeGreaterThan(4);
    for (const disk of crashes) {
      await open(disk).load();
      expect(setAsideOn(disk)).toEqual({ '1.json': broken['notes/1.json'], 'photo.png': 'pixels' });
    }
  });

  test('a passing read error is not taken for damage', async () => {
    const files = { 'notes/1.json': stored(['old']) };
    const disk = diskWith(files);
    const store = storeOn(disk);
    jest.spyOn(store, 'read').mockRejectedValueOnce(new Error('EIO'));
    const document = openDocument({ files: store, folder: 'notes', schema: v.array(v.string()), empty: [] });
    await expect(document.update(append('new'))).rejects.toThrow('EIO');
    expect(textsOn(disk)).toEqual(files);
  });

  test('a cache drops it', async () => {
    const disk = diskWith({ 'notes/1.json': '{' });
    expect(await open(disk, { onSetAside: null }).load()).toEqual([]);
    expect(disk.size).toBe(0);
  });
});

function fixtureOf(name) {
  const root = join(__dirname, '../fixtures', name);
  const paths = ['recents', 'settings'].flatMap((folder) =>
    readdirSync(join(root, folder)).map((name) => `${folder}/${name}`),
  );
  const fixture = () => new Map(paths.map((path) => [path, readFileSync(join(root, path))]));
  const dataIn = (path) => JSON.parse(readFileSync(join(root, path), 'utf8')).data;
  return { paths, fixture, dataIn };
}

async function launch(disk) {
  const problem = jest.fn();
  jest.resetModules();
  jest.doMock('@/services/files', () => ({ keptFiles: storeOn(disk) }));
  jest.doMock('@/services/notify', () => ({ notify: { problem } }));
  jest.doMock('@/features/imaging/source/apply-edits', () => ({}));
  jest.doMock('@/features/imaging/source/reduce', () => ({}));
  const recents = jest.requireActual('@/features/recents/stores/recents-store');
  const devices = jest.requireActual('@/features/devices/stores/device-store');
  await Promise.all([recents.restoreRecents(), devices.restoreDeviceSettings()]);
  return { recents, devices, problem };
}

// Phones hold data like these fixtures. If a change breaks these tests, write a migration and leave the fixtures alone.
describe('format 1', () => {
  const { paths, fixture, dataIn } = fixtureOf('format-1');

  test('opens whole, and no file changes', async () => {
    const disk = fixture();
    const { recents, devices, problem } = await launch(disk);
    const { records } = recents.useRecentsStore.getState();
    expect(records).toHaveLength(4);
    expect(records).toMatchObject(dataIn('recents/1.json'));
    expect(devices.useDeviceStore.getState()).toMatchObject(dataIn('settings/1.json'));
    expect(devices.targetModel().modelId).toBe('sign-2.9-bw');
    expect((await Promise.all(records.map(recents.openRecord))).map(({ format }) => format)).toEqual([
      'png',
      'jpeg',
      'png',
      'png',
    ]);
    expect(paths).toEqual(expect.arrayContaining(records.flatMap((record) => [record.imagePath, record.thumbPath])));
    expect(disk).toEqual(fixture());
    expect(problem).not.toHaveBeenCalled();
  });

  test('a shared picture goes with the last record that names it', async () => {
    jest.useFakeTimers();
    const disk = fixture();
    const [, , again, first] = dataIn('recents/1.json');
    await (await launch(disk)).recents.deleteRecord(again);
    await launch(disk);
    expect([disk.has(again.thumbPath), disk.has(again.imagePath)]).toEqual([false, true]);
    await (await launch(disk)).recents.deleteRecord(first);
    await launch(disk);
    expect(disk.has(again.imagePath)).toBe(false);
  });

  test.each([
    ['has no date', (record) => ({ ...record, createdAt: 'soon' })],
    ['is no record', () => null],
  ])('one that %s is set aside with its own files, once, and the rest open', async (_, damage) => {
    const [good, bad, ...rest] = dataIn('recents/1.json');
    const disk = fixture().set('recents/1.json', Buffer.from(stored([good, damage(bad), ...rest])));
    const { recents, problem } = await launch(disk);
    expect(recents.useRecentsStore.getState().records).toMatchObject([good, ...rest]);
    const setAside = [...disk.keys()].filter((path) => path.startsWith('set-aside/'));
    expect(setAside.map((path) => path.replace(/^set-aside\/(recents)-\d+/, '$1')).sort()).toEqual(
      ['recents/1.json', bad.thumbPath, bad.imagePath].sort(),
    );
    expect(problem).toHaveBeenCalledTimes(1);
    expect((await launch(disk)).problem).not.toHaveBeenCalled();
  });

  test('recents from a newer version are set aside with every picture, and the owner is told', async () => {
    const disk = fixture().set('recents/1.json', Buffer.from(stored(dataIn('recents/1.json'), 3)));
    const before = [...disk].filter(([path]) => path.startsWith('recents/'));
    jest.spyOn(Date, 'now').mockReturnValue(5);
    const { recents, problem } = await launch(disk);
    expect(recents.useRecentsStore.getState().records).toEqual([]);
    expect([...disk].filter(([path]) => !path.startsWith('settings/'))).toEqual(
      before.map(([path, bytes]) => [path.replace('recents/', 'set-aside/recents-5/'), bytes]),
    );
    expect(problem.mock.calls).toEqual([[expect.stringContaining('set aside')]]);
  });
});

test('format 2 opens whole, with its panel, its correction and its times, and no file changes', async () => {
  const { paths, fixture, dataIn } = fixtureOf('format-2');
  const disk = fixture();
  const { recents, devices, problem } = await launch(disk);
  const { records } = recents.useRecentsStore.getState();
  expect(records).toMatchObject(dataIn('recents/3.json'));
  expect(records.map(({ cropJson: { look, margin } }) => `${look} on ${margin}`)).toEqual([
    'brighter on white',
    'text on black',
    'photo on white',
  ]);
  expect(await Promise.all(records.map(recents.openRecord))).toHaveLength(3);
  expect(paths).toEqual(expect.arrayContaining(records.map(({ thumbPath }) => thumbPath)));

  expect(devices.useDeviceStore.getState()).toMatchObject(dataIn('settings/8.json'));
  const models = records.map((record) => devices.ownersModels().find(({ modelId }) => modelId === record.modelId));
  expect(models).toMatchObject([
    { name: 'Panel 296×152', widthPx: 296, heightPx: 152, layout: { transpose: true, flipX: false, flipY: true } },
    { name: 'Sign 2.9″ Mono', widthPx: 128, heightPx: 296, layout: { transpose: false, flipX: true, flipY: false } },
    { name: 'Keyring 1.54″' },
  ]);
  expect(devices.targetModel()).toBe(models[0]);
  expect(models.map(devices.measuredRedrawMs)).toEqual([18_300, 3700, 1800]);
  expect(devices.takeLayoutQuestion(models[2])).toBe(false);
  expect(disk).toEqual(fixture());
  expect(problem).not.toHaveBeenCalled();
});
