// Made-up panels, set up by an owner who sees only their screens. `PROPERTY_RUNS=1500` runs it at length.
import { castPicture, expectPreviewOnScreen, freshInstall, INKS, restart, rigFor, setUp, unitsOf } from '../setting-up';

import { deviceModels } from '@/features/devices/models';
import { targetModel } from '@/features/devices/stores/device-store';
import { panels } from '@/features/nfc/stand-in/panels';
import { afterInks, afterMiss, cardJob, firstStep } from '@/features/set-up/set-up-flow';
import * as fc from 'fast-check';
import { matchOn } from '../looking';

const RUNS = Number(process.env.PROPERTY_RUNS ?? 40);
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
      signature: `F007${kind.hasSides ? `60${hex4(xSide)}` : `20${hex4(xSide * kind.bits)}`}${hex4(ySide)}`,
      says: isAlongX === saysTrue ? 'along X' : 'along Y',
      rawOnly: rest.rawOnly && (line * lines * kind.bits) / 8 <= 64_000,
    };
  })
  .filter(({ signature }) => !Object.values(panels).some((listed) => listed.signature.slice(4) === signature.slice(4)));

test('an owner ends with the screen equal to the preview, in at most two cards, and again after a restart', async () => {
  const seen = new Set();
  await fc.assert(
    fc.asyncProperty(madeUpPanels, async (panel) => {
      freshInstall();
      const { rig, tag } = rigFor(panel);
      expect([await castPicture(rig), tag.screen]).toEqual(['unlisted', null]);
      const { device } = rig.session.failure.tag;

      const answers = await setUp(panel, device);
      for (const orientation of answers) seen.add(orientation);
      expect(answers.length).toBeLessThanOrEqual(2);
      await expectPreviewOnScreen(panel);
      await restart();
      await expectPreviewOnScreen(panel);
      expect(await setUp(panel, device)).toEqual(['Upright']);
    }),
    { seed: 20_270_112, numRuns: RUNS },
  );
  expect(seen.size).toBe(9);
});

test('wrong inks or one mistaken answer cost at most two more cards', async () => {
  const slips = fc.constantFrom('other inks', 'stripes', 'inks');
  await fc.assert(
    fc.asyncProperty(madeUpPanels, slips, async (panel, slip) => {
      freshInstall();
      const { rig, tag } = rigFor(panel);
      await castPicture(rig);
      const isRight = ({ palette }) => palette.length === INKS[panel.bits];
      let [step, hasSlipped] = [firstStep(rig.session.failure.tag.device), false];
      for (let cards = 1; ; cards++) {
        if (step.name === 'nothing-left') step = firstStep(step.wanted);
        if (step.name === 'inks') {
          const wrong = slip === 'other inks' && !hasSlipped && step.choices.find((inks) => !isRight(inks));
          hasSlipped ||= Boolean(wrong);
          step = afterInks(step, wrong || step.choices.find(isRight));
        }
        // With no slip, it takes two at most.
        expect(cards).toBeLessThanOrEqual(4);
        rig.caster.start(cardJob(step, (next) => (step = next)));
        // Inks that were taken for colour make a mono panel's end too early to believe.
        if ((await rig.ending()) !== 'done') rig.caster.approveRedraw();
        const isMatch = isRight(step.device.model) && matchOn(tag, step.device.model.palette);
        if (isMatch && (hasSlipped || slip === 'other inks')) return;
        hasSlipped ||= Boolean(isMatch);
        step = afterMiss(step, isMatch ? slip : 'stripes');
      }
    }),
    { seed: 20_270_112, numRuns: RUNS },
  );
});

test('six inks behind a four-colour marker are mended with "Wrong colors"', async () => {
  freshInstall();
  const panel = { ...panels['tile-1.54-color6'], width: 200, height: 120, signature: 'F0072003200078' };
  const { rig } = rigFor(panel);
  await castPicture(rig);
  expect(await setUp(panel, rig.session.failure.tag.device)).toEqual(['Wrong colors', 'Upright']);
  await expectPreviewOnScreen(panel);
  expect(await setUp(panel, targetModel())).toEqual(['Upright']);
});

// The frame's hidden columns leave its lines only one way to run.
const LISTED = deviceModels
  .filter(({ modelId }) => !/^(demo|frame)/.test(modelId))
  .map(({ modelId }) => panels[modelId]);

test('a listed model is mended however it is mounted, and with its lines along the other side', async () => {
  const units = fc.constantFrom(...LISTED).chain(unitsOf);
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
