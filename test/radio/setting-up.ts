// An owner who sets devices up, and sees only their screens.
import { advance, ASK_BUSY, COMPRESSED, DEVICE_INFO, MARKER, RAW, REFRESH, Rig, UNLOCK } from './rig';

import { emptySettings } from '@/features/devices/settings';
import {
  keepRedrawHistory,
  noteConnected,
  recogniseUnit,
  redrawHistoryOf,
  restoreDeviceSettings,
  targetModel,
  useDeviceStore,
} from '@/features/devices/stores/device-store';
import { makeFrame } from '@/features/imaging/frame';
import { StandInTag } from '@/features/nfc/stand-in/stand-in-tag';
import { afterInks, afterMiss, cardJob, firstStep, keepOrientation } from '@/features/set-up/set-up-flow';
import * as fc from 'fast-check';
import { disk } from '../fakes/file-system';
import { matchOn } from './looking';

jest.mock('expo-file-system', () => jest.requireActual('../fakes/file-system'));
jest.mock('uuid', () => ({}));
jest.mock('react-native-toast-message', () => ({}));

const ALLOWED = [DEVICE_INFO, MARKER, UNLOCK, RAW, COMPRESSED, REFRESH, ASK_BUSY];
export const INKS = { 1: 2, 2: 4, 4: 6 };

export function rigFor(panel) {
  const tag = new StandInTag({ ...panel, refreshMs: panel.drawsInMs ?? (panel.bits === 1 ? 2000 : 11_000) });
  tag.uid = panel.uid ?? tag.uid;
  const rig = new Rig(null);
  rig.redraws = { read: redrawHistoryOf, write: keepRedrawHistory };
  rig.phone.place(tag);
  return { rig, tag };
}

export function freshInstall() {
  disk.reset();
  useDeviceStore.setState(emptySettings);
}

export async function restart() {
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

export const castPicture = (rig: Rig) =>
  rig.cast(1, { previewedModel: targetModel, recognise: recogniseUnit, onIdentified: noteConnected, frameFor });

export async function expectPreviewOnScreen(panel) {
  const { rig, tag } = rigFor(panel);
  const { shown } = await frameFor(targetModel());
  expect([await castPicture(rig), rig.session.adjusted]).toEqual(['done', null]);
  expect([shown.width, shown.height, shown.palette.length]).toEqual([panel.width, panel.height, INKS[panel.bits]]);
  expect(Buffer.compare(tag.screen, shown.indices)).toBe(0);
}

/** Goes through the flow, and gives what each card looked like. */
export async function setUp(panel, device?) {
  const { rig, tag } = rigFor(panel);
  const answers = [];
  const isRightInks = ({ palette }) => palette.length === INKS[panel.bits];
  let step = firstStep(device);
  while (answers.length < 5) {
    if (step.name === 'inks') step = afterInks(step, step.choices.find(isRightInks));
    expect(step.name).toBe('card');
    rig.caster.start(cardJob(step, (next) => (step = next)));
    expect([await rig.ending(), step.name]).toEqual(['done', 'answer']);
    rig.caster.dismiss();
    const match = matchOn(tag, step.device.model.palette);
    if (match && isRightInks(step.device.model)) {
      expect(new Set(tag.screen).size).toBe(INKS[panel.bits]);
      expect(await keepOrientation(step, match.seen)).toBe(true);
      answers.push(match.label);
      break;
    }
    answers.push(isRightInks(step.device.model) ? 'Stripes' : 'Wrong colors');
    step = afterMiss(step, isRightInks(step.device.model) ? 'stripes' : 'inks');
  }
  await advance(0);
  expect(rig.phone.commands.filter(({ bytes }) => !ALLOWED.includes(bytes[1]))).toEqual([]);
  return answers;
}

const mountings = fc.record({
  isSideways: fc.boolean(),
  byColumns: fc.boolean(),
  fromRight: fc.boolean(),
  fromBottom: fc.boolean(),
});
/** However it may be mounted, and with its lines along either side. */
export const unitsOf = (panel) =>
  mountings
    .map(({ isSideways, byColumns, ...flips }) => ({
      ...panel,
      ...flips,
      ...(isSideways && { width: panel.height, height: panel.width }),
      order: byColumns ? 'columns' : 'rows',
    }))
    .filter(({ order, width, height, bits }) => ((order === 'rows' ? width : height) * bits) % 8 === 0);
