import { findModel } from '@/features/devices/models';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

const FORMAT_1 = readFileSync(join(__dirname, '../fixtures/format-1/settings/1.json'));
const CASE = findModel('case-3.7-color4');
const settled = () => new Promise(setImmediate);

async function launch(disk: Map<string, Uint8Array>, write = async (path, content) => void disk.set(path, content)) {
  const problem = jest.fn();
  const keptFiles = {
    list: async (folder) => [...disk.keys()].map((path) => path.slice(folder.length + 1)),
    read: async (path) => disk.get(path),
    write,
    rename: async (path, newPath) => void (disk.set(newPath, disk.get(path)), disk.delete(path)),
    remove: async (path) => void disk.delete(path),
  };
  jest.resetModules();
  jest.doMock('@/services/files', () => ({ keptFiles }));
  jest.doMock('@/services/notify', () => ({ notify: { problem } }));
  const store = jest.requireActual('@/features/devices/stores/device-store');
  await store.restoreDeviceSettings();
  return { ...store, problem };
}

test('format 1 gains a redraw time as format 2, loses nothing, and opens again', async () => {
  const disk = new Map([['settings/1.json', FORMAT_1]]);
  (await launch(disk)).learnRedrawTime(CASE, 17_300);
  await settled();
  expect([...disk.values()].map((bytes) => JSON.parse(Buffer.from(bytes).toString()))).toEqual([
    { format: 2, data: { ...JSON.parse(FORMAT_1.toString()).data, redrawMs: { [CASE.modelId]: 17_300 } } },
  ]);
  const { measuredRedrawMs, problem } = await launch(disk);
  expect([measuredRedrawMs(CASE), measuredRedrawMs(findModel('sign-2.9-bw'))]).toEqual([17_300, undefined]);
  expect(problem).not.toHaveBeenCalled();
});

test('a time that has hardly changed, or that a change of the clock has spoiled, writes nothing', async () => {
  const disk = new Map();
  const { learnRedrawTime } = await launch(disk);
  for (const ms of [17_300, 17_400, 0, -3_600_000]) learnRedrawTime(CASE, ms);
  await settled();
  expect([...disk.keys()]).toEqual(['settings/1.json']);
});

test('on a full disk the time still serves, and the owner is not troubled with it', async () => {
  const { learnRedrawTime, measuredRedrawMs, problem } = await launch(new Map(), () =>
    Promise.reject(new Error('Full')),
  );
  learnRedrawTime(CASE, 17_300);
  await settled();
  expect([measuredRedrawMs(CASE), problem.mock.calls]).toEqual([17_300, []]);
});
