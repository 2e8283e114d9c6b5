import { findModel } from '@/features/devices/models';
import { recognise } from '@/features/devices/recognise';
import { possibleModels } from '@/features/devices/unlisted';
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

const jsonOn = (disk) => [...disk.values()].map((bytes) => JSON.parse(Buffer.from(bytes).toString()));

test('format 1 is rewritten as format 2 by its first change, loses nothing, and opens again', async () => {
  const disk = new Map([['settings/1.json', FORMAT_1]]);
  (await launch(disk)).learnRedrawTime(CASE, 17_300);
  await settled();
  const data = {
    lastModelId: 'tile-1.54-color6',
    chosenModelId: 'sign-2.9-bw',
    corrections: { [CASE.modelId]: { isTall: true, transpose: false, flipX: true, flipY: false } },
    panels: [],
    askedModelIds: [],
    redrawMs: { [CASE.modelId]: 17_300 },
  };
  expect(jsonOn(disk)).toEqual([{ format: 2, data }]);
  const { measuredRedrawMs, problem } = await launch(disk);
  expect([measuredRedrawMs(CASE), measuredRedrawMs(findModel('sign-2.9-bw'))]).toEqual([17_300, undefined]);
  expect(problem).not.toHaveBeenCalled();
});

// The table that format 1 corrected: each model's size, whether it went by columns, and whether it was mirrored.
const OLD_TABLE = {
  'case-3.7-color4': [240, 416, false, false],
  'case-4.0-color4': [528, 768, true, true],
  'sign-4.2-color4': [400, 300, false, true],
  'sign-2.9-color4': [296, 128, true, false],
  'sign-4.2-bw': [400, 300, false, false],
  'sign-2.9-bw': [296, 128, true, false],
  'badge-3.7-color4': [240, 416, false, true],
  'tile-1.54-color6': [240, 240, false, false],
  'demo-color6': [400, 600, false, false],
  'demo-gray4': [240, 416, false, false],
};

test.each([
  [false, false],
  [true, false],
  [false, true],
  [true, true],
])('a correction of format 1 (%s, %s) keeps the same picture on every panel', async (flipX, flipY) => {
  const corrections = Object.fromEntries(Object.keys(OLD_TABLE).map((modelId) => [modelId, { flipX, flipY }]));
  const data = { lastModelId: null, chosenModelId: null, corrections };
  const store = await launch(new Map([['settings/1.json', Buffer.from(JSON.stringify({ format: 1, data }))]]));
  for (const [modelId, [widthPx, heightPx, transpose, isMirrored]] of Object.entries(OLD_TABLE)) {
    const model = store.ownersModels().find((other) => other.modelId === modelId);
    expect(model).toMatchObject({ widthPx, heightPx, layout: { transpose, flipX: isMirrored !== flipX, flipY } });
    expect(store.takeLayoutQuestion(model)).toBe(false);
  }
});

test('with no correction, format 1 takes the new layout of Case 3.7″, and is asked about it', async () => {
  const data = { lastModelId: CASE.modelId, chosenModelId: null, corrections: {} };
  const store = await launch(new Map([['settings/1.json', Buffer.from(JSON.stringify({ format: 1, data }))]]));
  expect(store.targetModel().layout).toEqual({ transpose: false, flipX: true, flipY: true });
  expect(store.takeLayoutQuestion(CASE)).toBe(true);
});

describe('panels that report the same record', () => {
  const record = { maker: 0xf0, colorCode: 0x20, x: 480, y: 176, hasLinesAlongY: false, inkTable: null };
  const [plain, marked] = [false, true].map((hasMarker) => ({ ...record, hasMarker }));
  const modeOf = (store, report) => recognise(report, store.ownersModels())?.colorMode;

  test('are told apart by the marker', async () => {
    const store = await launch(new Map());
    await store.keepModel(possibleModels(marked)[0]);
    expect([modeOf(store, plain), modeOf(store, marked)]).toEqual([undefined, 'color4']);
    await store.keepModel(possibleModels(plain)[0]);
    expect([modeOf(store, plain), modeOf(store, marked)]).toEqual(['bw_gray', 'color4']);
  });

  test('are one panel otherwise, whose last set-up holds, and forgetting it leaves nothing behind', async () => {
    const disk = new Map();
    const store = await launch(disk);
    const [mono, color] = possibleModels(plain);
    await store.keepModel(mono);
    await store.keepModel(color);
    expect(store.ownersModels().filter(({ unlisted }) => unlisted)).toEqual([color]);
    store.learnRedrawTime(color, 9000);
    store.chooseModel(color);
    store.forgetPanel(color);
    await settled();
    expect(JSON.stringify(jsonOn(disk))).not.toMatch(/panel-|report/);
  });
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
