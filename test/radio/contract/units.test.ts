// Two units that report the same signature.
import { castPicture, expectPreviewOnScreen, freshInstall, restart, rigFor, setUp, unitsOf } from '../setting-up';

import { findModel } from '@/features/devices/models';
import { ownersModels, targetModel } from '@/features/devices/stores/device-store';
import { panels, unlistedPanels } from '@/features/nfc/stand-in/panels';
import { afterMiss, cardJob, firstStep } from '@/features/set-up/set-up-flow';
import * as fc from 'fast-check';
import { CASE, isAndroid, Rig, SMALL, tagOf } from '../rig';

const UNLISTED = unlistedPanels['unlisted-color4'];
const second = (panel) => ({ ...panel, uid: '01020304' });

beforeEach(freshInstall);

async function meetAndSetUp(unit) {
  const { rig } = rigFor(unit);
  await castPicture(rig);
  return setUp(unit, rig.session.failure?.tag.device);
}

/** The preview was for another unit, and follows this one as it connects. */
async function expectPreviewFollows(unit) {
  const { rig, tag } = rigFor(unit);
  const before = targetModel();
  expect(await castPicture(rig)).toBe('done');
  const [{ model, shown }] = rig.records;
  expect([model, shown.width, Buffer.compare(tag.screen, shown.indices)]).toEqual([targetModel(), unit.width, 0]);
  expect(rig.session.adjusted === null).toBe(before.widthPx === unit.width && before.modelId === model.modelId);
}

test('each shows the preview as they alternate, however each is mounted, and after a restart too', async () => {
  const kinds = fc.constantFrom(panels[SMALL], panels[CASE], panels['keyring-1.54-color4'], UNLISTED);
  const pairs = fc.noBias(kinds).chain((panel) => fc.tuple(unitsOf(panel), unitsOf(second(panel))));
  await fc.assert(
    fc.asyncProperty(pairs, async (units) => {
      freshInstall();
      for (const unit of units) await meetAndSetUp(unit);
      for (const unit of units) await expectPreviewFollows(unit);
      await restart();
      await expectPreviewOnScreen(units[1]);
      for (const unit of units) await expectPreviewFollows(unit);
    }),
    { seed: 20_270_112, numRuns: Number(process.env.PROPERTY_RUNS ?? 8) },
  );
});

test('hanging one upright leaves the other as the table has it', async () => {
  const upright = second({ ...panels[SMALL], width: 128, height: 296, order: 'rows', fromRight: true });
  await meetAndSetUp(upright);
  for (const unit of [panels[SMALL], upright]) await expectPreviewFollows(unit);
});

test('a second unit of a set-up panel starts from the latest answer, and keeps it when the first is mended again', async () => {
  await meetAndSetUp(UNLISTED);
  await expectPreviewOnScreen(second(UNLISTED));
  expect(await meetAndSetUp({ ...UNLISTED, fromRight: true })).toEqual(['Mirrored']);
  await expectPreviewOnScreen(second(UNLISTED));
  await restart();
  await expectPreviewOnScreen({ ...UNLISTED, fromRight: true, uid: '05060708' });
});

test('they may even differ in their inks', async () => {
  const mono = second({ ...UNLISTED, bits: 1, width: 304, height: 296, order: 'rows', drawsInMs: 11_000 });
  await meetAndSetUp(UNLISTED);
  expect(await meetAndSetUp(mono)).toContain('Wrong colors');
  for (const unit of [UNLISTED, mono]) await expectPreviewFollows(unit);
  expect(ownersModels().filter(({ unlisted }) => unlisted)).toHaveLength(2);
});

test('a unit whose UID is different at each touch keeps its correction', async () => {
  const mirrored = { ...panels[SMALL], fromRight: true };
  await meetAndSetUp({ ...mirrored, uid: '08112233' });
  await expectPreviewOnScreen({ ...mirrored, uid: '08445566' });
});

describe('another device that answers a test card is named, and sent no card', () => {
  async function expectTurnedAway(rig: Rig, other, cast) {
    rig.phone.place(other);
    rig.phone.commands.length = 0;
    cast();
    expect([await rig.ending(), rig.words]).toEqual([
      'wrong-device',
      expect.stringMatching(/(Case|Sign).*not the one/),
    ]);
    expect([rig.session.failure.tag.device.unitId.endsWith(other.uid), other.screen]).toEqual([true, null]);
    rig.phone.place(rig.tag);
    expect(await rig.retry()).toBe('done');
  }

  test('by its model', async () => {
    const rig = new Rig(null);
    const job = cardJob(firstStep(findModel(SMALL)), () => {});
    await expectTurnedAway(rig, tagOf(CASE), () => rig.caster.start(job));
  });

  test.each([{ uid: '01020304' }, { serial: 'SEAB000002' }])('once one has taken the card, by %o', async (id) => {
    const rig = new Rig(SMALL);
    let answer;
    rig.caster.start(cardJob(firstStep(undefined), (step) => (answer = step)));
    await rig.ending();
    await expectTurnedAway(rig, Object.assign(tagOf(SMALL), id), () => rig.caster.repeat());
    const nextCard = cardJob(afterMiss(answer, 'stripes'), () => {});
    await expectTurnedAway(rig, Object.assign(tagOf(SMALL), id), () => rig.caster.start(nextCard));
  });
});

test('each keeps its own redraw time and form of refresh, after a restart too', async () => {
  const castTo = async (unit, behaviour = {}) => {
    const { rig, tag } = rigFor(unit);
    Object.assign(tag.behaviour, behaviour);
    await castPicture(rig);
    const { redrawSeconds } = rig.updates.findLast(({ session }) => session.hold).session.hold;
    return [rig.outcome, ...rig.refreshForms, redrawSeconds];
  };
  const [quick, stuck] = [panels[CASE], second({ ...panels[CASE], drawsInMs: 17_500 })];
  await castTo(quick);
  await castTo(stuck, { isAlwaysBusy: true });
  await castTo(stuck, { isAlwaysBusy: true });
  await restart();
  expect(await castTo(stuck, { isAlwaysBusy: true })).toEqual(['done', 'held', 18]);
  expect(await castTo(quick)).toEqual(['done', isAndroid ? 'polled' : 'held', 12]);
});
