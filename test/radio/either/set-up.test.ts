// Made-up panels, set up by an owner who sees only their screens. `PROPERTY_RUNS=1500` runs it at length.
import { advance, ASK_BUSY, COMPRESSED, DEVICE_INFO, MARKER, RAW, REFRESH, Rig, UNLOCK } from '../rig';

import { deviceModels } from '@/features/devices/models';
import { emptySettings } from '@/features/devices/settings';
import {
  ownersModels,
  restoreDeviceSettings,
  targetModel,
  useDeviceStore,
} from '@/features/devices/stores/device-store';
import { makeFrame } from '@/features/imaging/frame';
import { panels } from '@/features/nfc/stand-in/panels';
import { StandInTag } from '@/features/nfc/stand-in/stand-in-tag';
import { afterStripes, afterWrongInks, cardJob, firstStep, keepSighting } from '@/features/set-up/set-up-flow';
import * as fc from 'fast-check';
import { disk } from '../../fakes/file-system';
import { matchOn } from '../looking';

jest.mock('expo-file-system', () => jest.requireActual('../../fakes/file-system'));
jest.mock('uuid', () => ({}));
jest.mock('react-native-toast-message', () => ({}));

const RUNS = Number(process.env.PROPERTY_RUNS ?? 40);
const ALLOWED = [DEVICE_INFO, MARKER, UNLOCK, RAW, COMPRESSED, REFRESH, ASK_BUSY];
const INKS = { 1: 2, 2: 4, 4: 6 };
const hex4 = (value: number) => value.toString(16).padStart(4, '0').toUpperCase();

/** A line's length, and how many lines: first those that others have driven, then any. */
const sizes = fc.oneof(
  fc.constantFrom([428, 428], [200, 200], [296, 128], [400, 300], [240, 416], [400, 600], [128, 250]),
  { weight: 3, arbitrary: fc.tuple(fc.integer({ min: 16, max: 200 }), fc.integer({ min: 16, max: 200 })) },
);
const kinds = fc.constantFrom(
  { bits: 1 },
  { bits: 2 },
  { bits: 2, marker: true },
  { bits: 4, codes: [0, 1, 2, 3, 5, 6] },
  { bits: 4, codes: [0, 1, 2, 3, 5, 6], hasSides: true, marker: true },
  { bits: 4, codes: [0, 1, 2, 3, 5, 6], hasSides: true },
  { bits: 4, codes: [0, 1, 2, 3, 5, 6], hasSides: true, slots: 4 },
  { bits: 4, codes: [1, 0, 6, 4, 3, 2], hasSides: true, slots: 2 },
);
const flags = ['byColumns', 'fromRight', 'fromBottom', 'isAlongX', 'saysTrue', 'rawOnly', 'locked'];
const madeUpPanels = fc
  .tuple(sizes, kinds, fc.record(Object.fromEntries(flags.map((flag) => [flag, fc.boolean()]))))
  .map(([[length, lines], kind, { byColumns, isAlongX, saysTrue, ...rest }]) => {
    const step = (8 / kind.bits) * (kind.slots ?? 1);
    const line = Math.ceil(length / step) * step;
    const [xSide, ySide] = isAlongX ? [line, lines] : [lines, line];
    return {
      ...kind,
      ...rest,
      width: byColumns ? lines : line,
      height: byColumns ? line : lines,
      order: byColumns ? 'columns' : 'rows',
      record: `F007${kind.hasSides ? `60${hex4(xSide)}` : `20${hex4(xSide * kind.bits)}`}${hex4(ySide)}`,
      says: isAlongX === saysTrue ? 'along X' : 'along Y',
      rawOnly: rest.rawOnly && (line * lines * kind.bits) / 8 <= 64_000,
    };
  })
  .filter(({ record }) => !Object.values(panels).some((listed) => listed.record.slice(4) === record.slice(4)));

function rigFor(panel) {
  const tag = new StandInTag({ ...panel, refreshMs: panel.bits === 1 ? 2000 : 11_000 });
  const rig = new Rig(null);
  rig.phone.place(tag);
  return { rig, tag };
}

function freshInstall() {
  disk.reset();
  useDeviceStore.setState(emptySettings);
}

async function restart() {
  useDeviceStore.setState(emptySettings);
  await restoreDeviceSettings();
}

/** A picture with no symmetry, and every ink. */
function frameFor(model) {
  const { widthPx, heightPx, palette } = model;
  const indices = new Uint8Array(widthPx * heightPx);
  for (let y = 0; y < heightPx; y++) {
    for (let x = 0; x < widthPx; x++) indices[y * widthPx + x] = ((y >> 2) + ((x * x) >> 7)) % palette.length;
  }
  return makeFrame(indices, model);
}

const castPicture = (rig: Rig) => rig.cast(1, { previewedModel: targetModel, models: ownersModels, frameFor });

async function expectPreviewOnScreen(panel) {
  const { rig, tag } = rigFor(panel);
  const { shown } = await frameFor(targetModel());
  expect([await castPicture(rig), rig.session.adjusted]).toEqual(['done', null]);
  expect([shown.width, shown.height, shown.palette.length]).toEqual([panel.width, panel.height, INKS[panel.bits]]);
  expect(Buffer.compare(tag.screen, shown.indices)).toBe(0);
}

/** Goes through the flow, and gives what each card looked like. */
async function setUp(panel, report?) {
  const { rig, tag } = rigFor(panel);
  const sightings = [];
  const isRightInks = ({ palette }) => palette.length === INKS[panel.bits];
  let step = firstStep(report);
  while (sightings.length < 5) {
    if (step.name === 'inks') step = { name: 'card', model: step.choices.find(isRightInks) };
    expect(step.name).toBe('card');
    rig.caster.start(cardJob(step, (next) => (step = next)));
    expect([await rig.ending(), step.name]).toEqual(['done', 'answer']);
    rig.caster.dismiss();
    const match = matchOn(tag, step.model.palette);
    if (match && isRightInks(step.model)) {
      expect(new Set(tag.screen).size).toBe(INKS[panel.bits]);
      expect(await keepSighting(step, match.seen)).toBe(true);
      sightings.push(match.label);
      break;
    }
    sightings.push(isRightInks(step.model) ? 'Stripes' : 'Wrong colors');
    step = isRightInks(step.model) ? afterStripes(step) : afterWrongInks(step);
  }
  await advance(0);
  expect(rig.phone.commands.filter(({ bytes }) => !ALLOWED.includes(bytes[1]))).toEqual([]);
  return sightings;
}

test('an owner ends with the screen equal to the preview, in at most two cards, and again after a restart', async () => {
  const seen = new Set();
  await fc.assert(
    fc.asyncProperty(madeUpPanels, async (panel) => {
      freshInstall();
      const { rig, tag } = rigFor(panel);
      expect([await castPicture(rig), tag.screen]).toEqual(['unsupported', null]);
      const { report } = rig.session.failure.refused;

      const sightings = await setUp(panel, report);
      for (const sighting of sightings) seen.add(sighting);
      expect(sightings.length).toBeLessThanOrEqual(2);
      await expectPreviewOnScreen(panel);
      await restart();
      await expectPreviewOnScreen(panel);
      expect(await setUp(panel, report)).toEqual(['Upright']);
    }),
    { seed: 20_270_112, numRuns: RUNS },
  );
  expect(seen.size).toBe(9);
});

test('six inks behind a four-colour marker are mended with "Wrong colors"', async () => {
  freshInstall();
  const panel = { ...panels['tile-1.54-color6'], width: 200, height: 120, record: 'F0072003200078' };
  const { rig } = rigFor(panel);
  await castPicture(rig);
  expect(await setUp(panel, rig.session.failure.refused.report)).toEqual(['Wrong colors', 'Upright']);
  await expectPreviewOnScreen(panel);
});

const LISTED = deviceModels.filter(({ modelId }) => !modelId.startsWith('demo')).map(({ modelId }) => panels[modelId]);

test('a listed model is mended however it is mounted, and with its lines along the other side', async () => {
  const mountings = fc.record({
    isSideways: fc.boolean(),
    byColumns: fc.boolean(),
    fromRight: fc.boolean(),
    fromBottom: fc.boolean(),
  });
  const units = fc
    .tuple(fc.constantFrom(...LISTED), mountings)
    .map(([panel, { isSideways, byColumns, ...flips }]) => ({
      ...panel,
      ...flips,
      ...(isSideways && { width: panel.height, height: panel.width }),
      order: byColumns ? 'columns' : 'rows',
    }))
    .filter(({ order, width, height, bits }) => ((order === 'rows' ? width : height) * bits) % 8 === 0);
  const counts = new Set();
  await fc.assert(
    fc.asyncProperty(units, async (panel) => {
      freshInstall();
      counts.add((await setUp(panel)).length);
      await restart();
      await expectPreviewOnScreen(panel);
      expect(await setUp(panel)).toEqual(['Upright']);
      await expectPreviewOnScreen(panel);
    }),
    { seed: 20_270_112, numRuns: Math.ceil(RUNS / 6) },
  );
  expect([...counts].sort()).toEqual([1, 2]);
});
