import { openDocument } from '@/services/document';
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

  test('changes made at once are stored in order: the last twice, and the one before', async () => {
    const disk = new Map();
    const document = open(disk);
    const words = Array.from({ length: 12 }, (_, index) => `猫 ${index} 🐈`);
    const slowly = (word) => (before) => new Promise((resolve) => setImmediate(resolve, [...before, word]));
    await Promise.all(words.map((word, index) => document.update(index % 2 ? append(word) : slowly(word))));
    expect(textsOn(disk)).toEqual({
      'notes/22.json': stored(words.slice(0, -1)),
      'notes/23.json': stored(words),
      'notes/24.json': stored(words),
    });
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
      const later = stored([...value, 'later']);
      expect(Object.values(textsOn(disk))).toEqual([...(value.length > 0 ? [stored(value)] : []), later, later]);
    }
    expect(seen).toEqual([old, [...old, 'new']]);
  });

  test('a full disk fails the change and keeps the old value', async () => {
    const files = { 'notes/1.json': stored(['old']) };
    const disk = diskWith(files);
    const fault = jest.fn(fullDisk);
    const document = open(disk, { fault });
    await expect(document.update(append('lost'))).rejects.toThrow('ENOSPC');
    expect(textsOn(disk)).toEqual(files);

    fault.mockImplementation(() => {});
    expect(await document.update(append('new'))).toEqual(['old', 'new']);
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
    await expect(document.update(append('new'))).rejects.toThrow('ENOSPC');
    expect(textsOn(disk)).toMatchObject(broken);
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
