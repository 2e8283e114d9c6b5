import { withGeometry } from '@/features/devices/geometry';
import { findModel } from '@/features/devices/models';
import { recognise } from '@/features/devices/recognise';
import { possibleModels } from '@/features/devices/unlisted';
import { afterDone, redrawTimes } from '@/features/nfc/driver/redraw-history';
import { disk, File, Paths } from '../fakes/file-system';
import { restoreFixture } from '../support/stored-fixture';

// Held here, so that the disk outlives the modules of each launch.
const mockFileSystem = jest.requireActual('../fakes/file-system');
const mockToast = { show: jest.fn() };
jest.mock('expo-file-system', () => mockFileSystem);
jest.mock('react-native-toast-message', () => mockToast);
jest.mock('react-native', () => ({ AccessibilityInfo: { announceForAccessibilityWithOptions() {} } }));
jest.mock('uuid', () => ({}));

const CASE = findModel('case-3.7-color4');
const unitOf = (model, unitId = '01020304') => ({ model, unitId });
const redrawOf = (lastMs) => ({ lastMs, allowedMs: null, form: 'polled', isFormProven: true });
const settled = () => new Promise(setImmediate);

beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ['setImmediate'] });
  disk.reset();
  mockToast.show.mockClear();
});

async function launch() {
  await settled();
  jest.resetModules();
  jest.requireActual('@/services/notify').hostMessages();
  const store = jest.requireActual('@/features/devices/stores/device-store');
  await store.restoreDeviceSettings();
  return store;
}

function launchWith(format: number, data) {
  const file = new File(Paths.document, 'settings/1.json');
  file.parentDirectory.create({ idempotent: true });
  file.write(Buffer.from(JSON.stringify({ format, data })));
  return launch();
}

async function storedFiles() {
  await settled();
  return disk.urisIn(Paths.document.uri).sort((a, b) => a.localeCompare(b, 'en', { numeric: true }));
}

const newestStored = async () => JSON.parse(Buffer.from(disk.files.get((await storedFiles()).at(-1))).toString());

test('format 1 is rewritten in the present format by its first change, loses nothing, and opens again', async () => {
  restoreFixture('format-1');
  (await launch()).keepRedrawHistory(unitOf(CASE), redrawOf(17_300));
  const geometry = { isTall: true, transpose: false, flipX: true, flipY: false };
  const units = [null, '01020304'].map((unitId) => ({ modelId: CASE.modelId, unitId, geometry }));
  const data = { lastModelId: 'tile-1.54-color6', chosenModelId: 'sign-2.9-bw', units };
  expect(await newestStored()).toMatchObject({ format: 4, data });
  const { redrawHistoryOf } = await launch();
  expect(['01020304', 'another'].map((id) => redrawHistoryOf(unitOf(CASE, id)).lastMs)).toEqual([17_300, null]);
  expect(mockToast.show).not.toHaveBeenCalled();
});

test('a time that format 3 learned serves the countdown, but does not lower the bar for Done', async () => {
  const redrawMs = { [CASE.modelId]: 1000 };
  const data = { lastModelId: null, chosenModelId: null, lastUnitIds: {}, units: [], corrections: {}, panels: [] };
  const store = await launchWith(3, { ...data, redrawMs });
  expect(redrawTimes(CASE, store.redrawHistoryOf(unitOf(CASE)))).toEqual({ expectedMs: 1000, allowedMs: 20_000 });
  expect(store.ownersModels('01020304')[0]).toEqual(CASE);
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
  const store = await launchWith(1, data);
  for (const [modelId, [widthPx, heightPx, transpose, isMirrored]] of Object.entries(OLD_TABLE)) {
    const model = store.ownersModels('any unit').find((other) => other.modelId === modelId);
    expect(model).toMatchObject({ widthPx, heightPx, layout: { transpose, flipX: isMirrored !== flipX, flipY } });
  }
});

test('with no correction, format 1 takes the new layout of Case 3.7″, and is asked about it', async () => {
  const data = { lastModelId: CASE.modelId, chosenModelId: null, corrections: {} };
  const store = await launchWith(1, data);
  expect(store.targetModel().layout).toEqual({ transpose: false, flipX: true, flipY: true });
  expect(store.isInDoubt(store.useDeviceStore.getState(), unitOf(CASE))).toBe(true);
});

test("a migration gives the same, whatever today's table of models holds", () => {
  function migrated(editTable) {
    jest.resetModules();
    editTable(jest.requireActual('@/features/devices/models').deviceModels);
    const { settingsMigrations } = jest.requireActual('@/features/devices/migrations');
    const { recentsMigrations } = jest.requireActual('@/features/recents/migrations');
    return Object.entries({ settings: settingsMigrations, recents: recentsMigrations }).map(([folder, migrations]) => {
      const { data } = jest.requireActual(`../fixtures/format-1/${folder}/1.json`);
      return migrations.reduce((older, migrate) => migrate(older), data);
    });
  }
  const change = { widthPx: 70, heightPx: 30, layout: { transpose: true, flipX: true, flipY: true } };
  expect(migrated((models) => models.forEach((model) => Object.assign(model, change)))).toEqual(migrated(() => {}));
});

test('what format 2 corrected serves every unit but one that is mended since, and a panel follows the latest answer', async () => {
  restoreFixture('format-2');
  const store = await launch();
  const before = store.ownersModels('first');
  const geometry = { isTall: true, transpose: true, flipX: true, flipY: true };
  const mended = before.map((model) => withGeometry(model, geometry));
  for (const model of mended) await store.keepSetUp(unitOf(model, 'second'));
  const { ownersModels } = await launch();
  expect([ownersModels('first'), ownersModels('second'), ownersModels()]).toEqual([
    [mended[0], ...before.slice(1)],
    mended,
    mended,
  ]);
});

test('a unit is asked about if its layout was made for what may be another unit', async () => {
  restoreFixture('format-2');
  const { isInDoubt, ownersModels, useDeviceStore } = await launch();
  const asked = ownersModels().filter(
    (model) => !model.isLayoutUnsure && isInDoubt(useDeviceStore.getState(), unitOf(model)),
  );
  expect(asked.map(({ name }) => name)).toEqual(['Panel 296×152', 'Sign 2.9″ Mono']);
});

test("an older correction outranks the tag's word on its lines", async () => {
  restoreFixture('format-1');
  const report = { ...CASE.signature, hasLinesAlongY: true, hasMarker: false, inkTable: null };
  const { layout } = recognise(report, (await launch()).ownersModels('any unit'));
  expect(layout).toEqual({ transpose: false, flipX: true, flipY: false });
});

describe('panels that report the same record', () => {
  const record = { maker: 0xf0, colorCode: 0x20, x: 480, y: 176, hasLinesAlongY: false, inkTable: null };
  const [plain, marked] = [false, true].map((hasMarker) => ({ ...record, hasMarker }));
  const modeOf = (store, report) => recognise(report, store.ownersModels())?.colorMode;

  test('are told apart by the marker', async () => {
    const store = await launch();
    await store.keepSetUp(unitOf(possibleModels(marked)[0]));
    expect([modeOf(store, plain), modeOf(store, marked)]).toEqual([undefined, 'color4']);
    await store.keepSetUp(unitOf(possibleModels(plain)[0]));
    expect([modeOf(store, plain), modeOf(store, marked)]).toEqual(['bw_gray', 'color4']);
  });

  test('are one panel otherwise, whose last set-up holds, and forgetting it leaves nothing behind', async () => {
    const store = await launch();
    const [mono, color] = possibleModels(plain);
    await store.keepSetUp(unitOf(mono));
    await store.keepSetUp(unitOf(color));
    expect(store.ownersModels().filter(({ unlisted }) => unlisted)).toMatchObject([color]);
    store.keepRedrawHistory(unitOf(color), redrawOf(9000));
    store.chooseModel(color);
    store.forgetPanel(color);
    expect(JSON.stringify(await newestStored())).not.toMatch(/panel-|report|01020304/);
  });
});

test('an ordinary cast writes nothing: the same unit, in much the same time', async () => {
  const { keepRedrawHistory, redrawHistoryOf, noteConnected, noteShown } = await launch();
  function castIn(cleanEndMs) {
    noteConnected(unitOf(CASE));
    keepRedrawHistory(unitOf(CASE), afterDone(CASE, redrawHistoryOf(unitOf(CASE)), { form: 'held', cleanEndMs }));
    noteShown(unitOf(CASE), 'picture');
    return storedFiles();
  }
  expect(await castIn(17_300)).toEqual(await castIn(17_400));
});

test('on a full disk the time still serves, and the owner is not troubled with it', async () => {
  const { keepRedrawHistory, redrawHistoryOf } = await launch();
  disk.room = 0;
  keepRedrawHistory(unitOf(CASE), redrawOf(17_300));
  await settled();
  expect([redrawHistoryOf(unitOf(CASE)).lastMs, mockToast.show.mock.calls]).toEqual([17_300, []]);
});
