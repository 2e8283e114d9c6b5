import { isActive } from '@/features/cast/cast-run';
import * as fc from 'fast-check';
import { advance, NOTHING, Rig, shows, SMALL, withFakeClock } from './ios-rig';

const RUNS = Number(process.env.PROPERTY_RUNS ?? 500);
const SEED = 20_270_106;
const REFUSAL = [0x6a, 0x80];
const FORBIDDEN = [0xdb, 0xda, 0xd7];

withFakeClock();

describe('a fault at each command in turn is followed by a good cast', () => {
  test.each<[string, string[], (rig: Rig) => number[] | void]>([
    ["the app's Cancel", ['closed'], (rig) => rig.caster.dismiss()],
    ["the system's Cancel", ['closed'], (rig) => rig.phone.tapCancel()],
    ['a cut session', ['interrupted'], (rig) => rig.phone.cut()],
    // The 20 s of contact run on from the first touch, so they end before the 30 s search does.
    ['a tag loss', ['time-limit', 'moved-away', 'moved-during-refresh'], (rig) => rig.phone.remove()],
    ['a brief tag loss', ['done', 'moved-during-refresh'], (rig) => rig.phone.place(rig.tag)],
    ['a lasting refusal', ['unsupported', 'chunk-refused', 'refresh-failed'], () => REFUSAL],
  ])('%s', async (_, expected, fault) => {
    const clean = new Rig();
    await clean.cast('noise');
    await clean.leftovers();

    const outcomes = new Set<string>();
    for (let step = 0; step < clean.phone.commands.length; step++) {
      const rig = new Rig();
      rig.phone.onCommand = (_command, index) => {
        if (index < step) return;
        const reply = fault(rig);
        if (!reply) rig.phone.onCommand = null;
        return reply;
      };
      const outcome = await rig.cast('noise');
      outcomes.add(outcome);
      expect(rig.records).toHaveLength(outcome === 'done' ? 1 : 0);
      expect(shows(rig.tag, SMALL, 'noise')).toBe(outcome === 'done');

      rig.phone.onCommand = null;
      rig.phone.place(rig.tag);
      expect([step, await rig.cast(1), shows(rig.tag, SMALL, 1)]).toEqual([step, 'done', true]);
      expect(await rig.leftovers()).toEqual(NOTHING);
    }
    expect([...outcomes]).toEqual(expected);
  });
});

test('random and truncated replies end in a named failure', async () => {
  const noise = fc.array(fc.nat(255), { maxLength: 40 }).filter((reply) => reply.at(-2) !== 0x90);
  const truncatedInfo = fc
    .nat(8)
    .map((length) => (rig: Rig) => [
      ...rig.tag.answer(Uint8Array.of(0, 0xd1, 0, 0, 0)).reply.subarray(0, length),
      0x90,
      0,
    ]);
  const fault = fc.oneof(
    fc.tuple(
      fc.nat(6),
      noise.map((reply) => () => reply),
    ),
    fc.tuple(fc.constant(0), truncatedInfo),
  );
  await fc.assert(
    fc.asyncProperty(fault, async ([step, reply]) => {
      const rig = new Rig();
      rig.phone.onCommand = (_, index) => (index < step ? undefined : reply(rig));
      // Not `nfc-busy`, which is also what an unexpected exception becomes.
      expect(await rig.cast()).toMatch(/^(unsupported|no-device|moved-.*|.*-refused|refresh-failed|time-limit)$/);
      expect(await rig.leftovers()).toEqual(NOTHING);
    }),
    { seed: SEED, numRuns: 100 },
  );
});

const ACTIONS: Record<string, (rig: Rig, step: number) => unknown> = {
  cast: (rig, step) => rig.start(step),
  again: (rig) => rig.caster.repeat(),
  dismiss: (rig) => rig.caster.dismiss(),
  systemCancel: (rig) => rig.phone.tapCancel(),
  systemCancelAsTagLoss: (rig) => rig.phone.tapCancel(100),
  cut: (rig) => rig.phone.cut(),
  remove: (rig) => rig.phone.remove(),
  place: (rig) => rig.phone.place(rig.tag),
  refuseOnce: (rig) => (rig.tag.packetsToRefuse = 1),
  refuseOften: (rig) => (rig.tag.packetsToRefuse = 4),
  togglePower: (rig) => (rig.tag.hasWeakField = !rig.tag.hasWeakField),
  background: (rig) => rig.caster.onAppState('background'),
  inactive: (rig) => rig.caster.onAppState('inactive'),
  active: (rig) => rig.caster.onAppState('active'),
};

test(
  'random taps, cancels, faults and app states never leave the radio stuck or a wrong record',
  async () => {
    const action = fc.oneof(fc.constantFrom('cast', 'again'), fc.constantFrom(...Object.keys(ACTIONS)));
    // Short waits land in the handshake and the upload; the last range lands around the tag's confirmation.
    const waitMs = fc.oneof(fc.nat(4), fc.nat(500), fc.nat(8000), fc.integer({ min: 5340, max: 5400 }));
    const steps = fc.array(fc.tuple(action, waitMs), { minLength: 1, maxLength: 12 });
    let recordsInAll = 0;

    await fc.assert(
      fc.asyncProperty(fc.constantFrom(0, 2500), steps, async (closeMs, script) => {
        jest.clearAllTimers();
        const rig = new Rig();
        const { phone, tag } = rig;
        phone.closeMs = closeMs;
        let confirmedInTime = 0;
        const shownAtRecord: boolean[] = [];
        phone.onConfirmed = () => void (rig.outcome === 'refreshing' && confirmedInTime++);
        rig.onRecord = (picture) => shownAtRecord.push(shows(tag, SMALL, picture));

        for (const [step, [name, ms]] of script.entries()) {
          ACTIONS[name](rig, step);
          await advance(ms);
        }
        await rig.finish();
        rig.caster.onAppState('active');
        expect(await rig.leftovers()).toEqual(NOTHING);

        Object.assign(tag, { hasWeakField: false, packetsToRefuse: 0 });
        phone.place(tag);
        recordsInAll += rig.records.length;
        expect(await rig.cast(99)).toBe('done');

        const overlaps = rig.history.filter((session, at) => {
          const before = rig.history[at - 1] ?? null;
          return session && isActive(before) && session.startedAt !== before!.startedAt;
        });
        expect(overlaps).toEqual([]);
        expect(phone.requests.filter(({ refusal }) => refusal === 'Duplicated registration')).toEqual([]);
        expect(rig.history.filter((session) => session?.state === 'done')).toHaveLength(confirmedInTime);
        expect(shownAtRecord).toEqual(new Array(confirmedInTime).fill(true));
        expect(phone.commands.filter((command) => FORBIDDEN.includes(command[1]))).toEqual([]);
      }),
      { seed: SEED, numRuns: RUNS },
    );
    // Scripts that never got as far as a redraw would prove little.
    expect(recordsInAll).toBeGreaterThan(RUNS / 4);
  },
  RUNS * 240,
);
