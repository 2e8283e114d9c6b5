// No series of replies lowers the bar for Done. `PROPERTY_RUNS=2000` runs it at length.
import { CASE, REFRESH, Rig, SMALL } from '../rig';

import * as fc from 'fast-check';

const RUNS = Number(process.env.PROPERTY_RUNS ?? 25);

const casts = fc.record({
  /** When the tag claims to have finished, as a share of the listed time. */
  endShare: fc.noBias(fc.integer({ min: 3, max: 70 })).map((percent) => percent / 100),
  behaviour: fc.constantFrom({}, {}, {}, { isAlwaysBusy: true }, { weakRefreshes: 1 }, { idleAtFirstMs: 2000 }),
  isApproved: fc.constantFrom(false, false, false, true),
});

test(
  `over ${RUNS} series of casts, none is Done before a third of the listed time, unless its owner approved so early an end`,
  async () => {
    const seen = new Set();
    await fc.assert(
      fc.asyncProperty(fc.constantFrom(SMALL, CASE), fc.array(casts, { minLength: 6 }), async (modelId, series) => {
        const rig = new Rig(modelId);
        const { refreshMs: listedMs, behaviour: usual } = rig.tag;
        let barMs = listedMs / 3;
        for (const { endShare, behaviour, isApproved } of series) {
          Object.assign(rig.tag, { refreshMs: listedMs * endShare, behaviour: { ...usual, ...behaviour } });
          const isDone = (await rig.cast()) === 'done';
          const tookMs = performance.now() - rig.phone.commands.findLast(({ bytes }) => bytes[1] === REFRESH).at;
          if (isDone) expect(tookMs).toBeGreaterThanOrEqual(barMs - 5);
          seen.add(`${isDone ? 'done' : 'not done'} ${rig.tag.refreshMs < listedMs / 4 ? 'early' : 'late'}`);
          if (isDone || !isApproved) continue;
          rig.caster.approveRedraw();
          // Redraws vary, so an end that is a fifth earlier counts as the same.
          if (rig.outcome === 'done') barMs = Math.min(barMs, rig.tag.refreshMs * 0.8);
        }
      }),
      { seed: 20_270_123, numRuns: RUNS },
    );
    expect([...seen]).toEqual(expect.arrayContaining(['done early', 'done late', 'not done early']));
  },
  Math.max(120_000, RUNS * 2000),
);

test('a slower Done lengthens the allowed time, and a quicker one then only changes the countdown', async () => {
  const rig = new Rig(CASE);
  const outcomes = [];
  for (const refreshMs of [30_000, 11_000, 8000]) {
    rig.tag.refreshMs = refreshMs;
    outcomes.push((await rig.cast()) === 'done');
  }
  expect([outcomes, Math.round(rig.learnedMs / 1000)]).toEqual([[true, true, false], 11]);
});
