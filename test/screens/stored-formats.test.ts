// Phones hold data like these fixtures. If a change breaks these tests, write a migration and leave the fixtures alone.
import { findModel } from '@/features/devices/models';
import { unitOf } from '@/features/devices/settings';
import {
  isInDoubt,
  ownersModels,
  redrawHistoryOf,
  restoreDeviceSettings,
  targetModel,
  useDeviceStore,
} from '@/features/devices/stores/device-store';
import { panelSize, shownRect } from '@/features/imaging/crop';
import { framingOfRecord, recipeFor } from '@/features/imaging/framing';
import { deleteRecord, openRecord, restoreRecents, useRecentsStore } from '@/features/recents/stores/recents-store';
import { hostMessages } from '@/services/notify';
import { AccessibilityInfo } from 'react-native';
import { contentOf, disk, Paths } from '../fakes/file-system';
import { forgetMemory } from '../fakes/zustand';
import { recordOf } from '../support/seed-records';
import { restoreFixture } from '../support/stored-fixture';

const ROOT = Paths.document.uri;
const dataIn = (path) => JSON.parse(Buffer.from(contentOf(ROOT + path))).data;
const store = (path, format, data) => disk.files.set(ROOT + path, Buffer.from(JSON.stringify({ format, data })));
const has = (path) => disk.files.has(ROOT + path);
const pathsIn = (folder) => disk.urisIn(`${ROOT}${folder}/`).map((uri) => uri.slice(ROOT.length));
const setAside = () => pathsIn('set-aside').map((path) => path.replace(/^set-aside\/(\w+)-\d+/, '$1'));

/** Gives the records, what the owner was told, and the files that were changed or removed. */
async function launch() {
  const announce = jest.mocked(AccessibilityInfo.announceForAccessibilityWithOptions).mockClear();
  const before = [...disk.files];
  forgetMemory();
  await Promise.all([restoreRecents(), restoreDeviceSettings()]);
  return {
    records: useRecentsStore.getState().records,
    told: announce.mock.calls.map(([text]) => text),
    changed: before.filter(([uri, bytes]) => disk.files.get(uri) !== bytes).map(([uri]) => uri),
  };
}

jest.useFakeTimers();
hostMessages();
beforeEach(disk.reset);

describe('format 1', () => {
  beforeEach(() => restoreFixture('format-1'));

  test('opens whole, and no file changes', async () => {
    const { records, told, changed } = await launch();
    expect(records).toHaveLength(4);
    expect(records).toMatchObject(dataIn('recents/1.json'));
    expect(useDeviceStore.getState().lastModelId).toBe('tile-1.54-color6');
    expect(ownersModels()[0].layout).toEqual({ transpose: false, flipX: true, flipY: false });
    expect(targetModel().modelId).toBe('sign-2.9-bw');
    const pictures = await Promise.all(records.map(openRecord));
    expect(pictures.map(({ format }) => format)).toEqual(['png', 'jpeg', 'png', 'png']);
    expect([told, changed]).toEqual([[], []]);
  });

  test('a picture that is cast again is not kept twice', async () => {
    const [old] = (await launch()).records;
    await recordOf(await openRecord(old));
    expect((await launch()).records.slice(0, 2).map(({ imagePath }) => imagePath)).toEqual(
      Array(2).fill(old.imagePath),
    );
  });

  test('a shared picture goes with the last record that names it', async () => {
    const [, , again, first] = (await launch()).records;
    await deleteRecord(again);
    await launch();
    expect([has(again.thumbPath), has(again.imagePath)]).toEqual([false, true]);
    await deleteRecord(first);
    await launch();
    expect(has(again.imagePath)).toBe(false);
  });

  test.each([
    ['has no date', (record) => ({ ...record, createdAt: 'soon' })],
    ['is no record', () => null],
  ])('one that %s is set aside with its own files, once, and the rest open', async (_, damage) => {
    const [good, bad, ...rest] = dataIn('recents/1.json');
    store('recents/1.json', 1, [good, damage(bad), ...rest]);
    const { records, told } = await launch();
    expect(records).toMatchObject([good, ...rest]);
    expect(setAside()).toEqual(['recents/1.json', bad.thumbPath, bad.imagePath].sort());
    expect(told).toHaveLength(1);
    expect(await launch()).toEqual({ records, told: [], changed: [] });
  });

  test('recents from a newer version are set aside with every picture, and the owner is told', async () => {
    store('recents/1.json', 99, dataIn('recents/1.json'));
    const before = pathsIn('recents');
    expect(await launch()).toMatchObject({ records: [], told: [expect.stringContaining('set aside')] });
    expect([setAside(), pathsIn('recents')]).toEqual([before, []]);
  });
});

describe('format 2', () => {
  beforeEach(() => restoreFixture('format-2'));

  test('opens whole, with its panel, its correction and its times, and no file changes', async () => {
    const { records, told, changed } = await launch();
    expect(records).toMatchObject(dataIn('recents/3.json'));
    expect(records.map(({ cropJson: { look, margin } }) => `${look} on ${margin}`)).toEqual([
      'brighter on white',
      'text on black',
      'photo on white',
    ]);
    expect(await Promise.all(records.map(openRecord))).toHaveLength(3);

    const { askedModelIds } = dataIn('settings/8.json');
    const models = records.map((record) => ownersModels().find(({ modelId }) => modelId === record.modelId));
    expect(models).toMatchObject([
      { name: 'Panel 296×152', widthPx: 296, heightPx: 152, layout: { transpose: true, flipX: false, flipY: true } },
      { name: 'Sign 2.9″ Mono', widthPx: 128, heightPx: 296, layout: { transpose: false, flipX: true, flipY: false } },
      { name: 'Keyring 1.54″' },
    ]);
    expect(targetModel()).toBe(models[0]);
    expect(models.map((model) => redrawHistoryOf({ model, unitId: '01020304' }).lastMs)).toEqual([18_300, 3700, 1800]);
    // That version did not note whether its question was answered.
    expect(askedModelIds).toEqual([models[2].modelId]);
    expect(isInDoubt(useDeviceStore.getState(), { model: models[2], unitId: '01020304' })).toBe(true);
    expect([told, changed]).toEqual([[], []]);
  });

  test('a cast that version 1.1 deleted on a full disk stays deleted', async () => {
    const [deleted, ...rest] = dataIn('recents/3.json');
    disk.files.set(`${ROOT}recents/${deleted.id}.deleted`, contentOf(ROOT + deleted.thumbPath));
    for (const path of [deleted.thumbPath, deleted.imagePath]) disk.files.delete(ROOT + path);
    expect((await launch()).records).toMatchObject(rest);
    expect((await launch()).records).toMatchObject(rest);
    expect(pathsIn('recents').join()).not.toContain(deleted.id);
  });
});

test('format 3 opens whole, with each of its units, and no file changes', async () => {
  restoreFixture('format-3');
  const { records, told, changed } = await launch();
  expect(records).toMatchObject(dataIn('recents/4.json'));
  expect(await Promise.all(records.map(openRecord))).toHaveLength(2);

  const settings = useDeviceStore.getState();
  expect(targetModel()).toMatchObject({ name: 'Keyring 1.54″', layout: { flipX: false } });
  expect(ownersModels().filter(({ widthPx }) => widthPx === 296 || widthPx === 128)).toMatchObject([
    { name: 'Panel 296×152', layout: { transpose: true, flipX: false, flipY: true } },
    { name: 'Sign 2.9″' },
    { name: 'Sign 2.9″ Mono', widthPx: 128, layout: { transpose: false, flipX: true, flipY: false } },
  ]);
  const units = ['01020304', '05060708'].map((unitId) => {
    const model = ownersModels(unitId).find(({ name }) => name === 'Keyring 1.54″');
    return { isMirrored: model.layout.flipX, isAsked: isInDoubt(settings, { model, unitId }) };
  });
  expect(units).toEqual([
    { isMirrored: true, isAsked: true },
    { isMirrored: false, isAsked: false },
  ]);
  expect([told, changed]).toEqual([[], []]);
});

test('the scales that meant "whole" and "bordered" in format 3 open as those fits', async () => {
  restoreFixture('format-3');
  const [first, second] = dataIn('recents/4.json');
  const withScale = (record, scale) => ({ ...record, cropJson: { ...record.cropJson, scale } });
  store('recents/4.json', 2, [withScale(first, 0), withScale(second, -1)]);
  expect((await launch()).records.map(({ cropJson }) => cropJson.fit)).toEqual(['whole', 'bordered']);
});

test('format 4 opens whole, with each fit and all that is known of each unit, and no file changes', async () => {
  restoreFixture('format-4');
  const { records, told, changed } = await launch();
  expect(records).toMatchObject(dataIn('recents/8.json'));
  expect(records.map(({ cropJson }) => cropJson.fit)).toEqual(['cropped', 'bordered', 'whole', 'whole']);
  expect(await Promise.all(records.map(openRecord))).toHaveLength(4);

  const settings = useDeviceStore.getState();
  expect(targetModel()).toMatchObject({ name: 'Panel 296×152', widthPx: 296, layout: { transpose: true } });
  const units = ['A5', 'A6'].map((ending) => {
    const unitId = `534541423030303030315A3CC3${ending}`;
    const device = { unitId, model: ownersModels(unitId).find(({ name }) => name === 'Keyring 1.54″') };
    return [device.model.layout.flipX, isInDoubt(settings, device), redrawHistoryOf(device)];
  });
  expect(units).toMatchObject([
    [false, false, { lastMs: 26_400, allowedMs: 26_400, form: 'held', isFormProven: true }],
    [true, true, { form: null }],
  ]);
  expect(unitOf(settings, 'keyring-1.54-color4').showsTestCard).toBe(true);
  expect([told, changed]).toEqual([[], []]);
});

test('a cast to the photo frame from when it had 304 columns opens with all that it showed', async () => {
  restoreFixture('format-3');
  const [first] = dataIn('recents/4.json');
  const cropJson = { ...first.cropJson, x: 0.4, scale: 2, shape: 304 / 400 };
  store('recents/4.json', 2, [{ ...first, modelId: 'frame-color6', cropJson }]);
  const [record] = (await launch()).records;
  const [picture, panel] = [await openRecord(record), panelSize(findModel(record.modelId))];
  const then = shownRect(record.cropJson, picture, { width: 304, height: 400 });
  const now = shownRect(recipeFor(framingOfRecord(record.cropJson), picture, panel), picture, panel);
  expect([panel.width, now.left, now.width]).toEqual([300, expect.closeTo(then.left), expect.closeTo(then.width)]);
});
