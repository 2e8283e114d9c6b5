import {
  advance,
  ASK_BUSY,
  COMPRESSED,
  DEVICE_INFO,
  MARKER,
  RAW,
  REFRESH,
  Rig,
  shows,
  SMALL,
  tagOf,
  UNLOCK,
} from './rig-android';

import { isActive } from '@/features/cast/cast-run';
import * as fc from 'fast-check';

const SEED = 20_270_106;
const REFUSAL = [0x6a, 0x80];
const TAG_FAILURES = [
  'moved-away',
  'moved-during-refresh',
  'unsupported',
  'low-power',
  'chunk-refused',
  'refresh-failed',
];

async function cleanCast() {
  const rig = new Rig();
  expect(await rig.cast()).toBe('done');
  return rig.nfc;
}

async function expectGoodCast(rig: Rig, step: number) {
  Object.assign(rig.nfc, { onCall() {}, onCommand() {}, onReply() {} });
  const recordCount = rig.records.length;
  const outcome = await rig.cast(2);
  expect({ step, outcome, isShown: shows(rig.tag, 2) }).toEqual({ step, outcome: 'done', isShown: true });
  expect(rig.records).toHaveLength(recordCount + 1);
  await rig.expectCleanClose();
}

describe.each([false, true])('a fault at every step, then a good cast (closing drops power: %s)', (closeDropsPower) => {
  test('a cancel during each native call', async () => {
    // The last call is the release that follows "done".
    const steps = (await cleanCast()).calls.length - 1;
    expect(steps).toBeGreaterThan(30);
    for (let step = 1; step <= steps; step++) {
      const rig = new Rig(SMALL, { closeDropsPower });
      rig.start(1);
      await advance(60_000, () => rig.nfc.calls.length >= step);
      rig.caster.dismiss();
      expect([step, rig.outcome, rig.records.length]).toEqual([step, 'closed', 0]);
      await expectGoodCast(rig, step);
    }
  });

  test('a tag loss at each command', async () => {
    for (const [step, { bytes }] of (await cleanCast()).commands.entries()) {
      const rig = new Rig(SMALL, { closeDropsPower });
      rig.nfc.onCommand = () => void (rig.nfc.commands.length === step + 1 && rig.nfc.place(null));
      const expected = {
        [DEVICE_INFO]: 'no-device',
        [REFRESH]: 'moved-during-refresh',
        [ASK_BUSY]: 'moved-during-refresh',
      };
      expect([step, await rig.cast(1), rig.records.length]).toEqual([step, expected[bytes[1]] ?? 'moved-away', 0]);
      rig.nfc.place(rig.tag);
      await expectGoodCast(rig, step);
    }
  });

  test('a refusal from each command on', async () => {
    for (const [step, { bytes }] of (await cleanCast()).commands.entries()) {
      const rig = new Rig(SMALL, { closeDropsPower });
      rig.nfc.onCommand = () => (rig.nfc.commands.length > step ? REFUSAL : undefined);
      const expected = { [DEVICE_INFO]: 'unsupported', [REFRESH]: 'refresh-failed', [ASK_BUSY]: 'refresh-failed' };
      expect([step, await rig.cast(1), rig.records.length]).toEqual([step, expected[bytes[1]] ?? 'chunk-refused', 0]);
      await expectGoodCast(rig, step);
    }
  });
});

describe('bad replies give a named failure, and the next cast works', () => {
  async function expectNamedFailure(step: number, spoil: (reply: number[]) => number[]) {
    const rig = new Rig();
    rig.nfc.onReply = (_, reply) => (rig.nfc.commands.length > step ? spoil(reply) : reply);
    expect(TAG_FAILURES).toContain(await rig.cast(1));
    expect(rig.records).toEqual([]);
    await expectGoodCast(rig, step);
  }

  test('truncated, from each command on', async () => {
    for (const step of (await cleanCast()).commands.keys()) {
      await expectNamedFailure(step, () => []);
      await expectNamedFailure(step, (reply) => reply.slice(0, -1));
    }
  });

  test('random, from any command on', async () => {
    const steps = (await cleanCast()).commands.length;
    const bytes = fc.array(fc.nat(255), { maxLength: 60, size: 'max' });
    const status = fc.constantFrom([], [0x90, 0], [0x69, 0x85], [0x68, 0xca], [0x69, 0x95]);
    // A well-formed "idle" cannot be told from a true one.
    const reply = fc
      .tuple(bytes, status)
      .map((parts) => parts.flat())
      .filter((all) => all.join() !== '0,144,0');
    await fc.assert(
      fc.asyncProperty(fc.nat(steps - 1), reply, (step, garbage) => expectNamedFailure(step, () => garbage)),
      { seed: SEED, numRuns: 200 },
    );
  });

  test('device info cut short at each length, under a good status', async () => {
    const { reply } = tagOf(SMALL).answer(Uint8Array.of(0, DEVICE_INFO, 0, 0, 0));
    const serialEnd = Buffer.from(reply).indexOf('SEAB000001') + 10;
    for (let length = 0; length < reply.length - 2; length++) {
      const rig = new Rig();
      rig.nfc.onReply = (command, whole) => (command[1] === DEVICE_INFO ? [...whole.slice(0, length), 0x90, 0] : whole);
      // Past the serial only compression is lost, so the frame goes raw.
      expect([length, await rig.cast()]).toEqual([length, length < serialEnd ? 'unsupported' : 'done']);
    }
  });
});

describe('random taps, cancels, faults and app states', () => {
  const RUNS = Number(process.env.PROPERTY_RUNS ?? 500);
  const ALLOWED = [DEVICE_INFO, UNLOCK, MARKER, RAW, COMPRESSED, REFRESH, ASK_BUSY];
  const FAILURES = [...TAG_FAILURES, 'no-device', 'nfc-off', 'interrupted'];

  const phones = fc.record({
    announces: fc.constantFrom('once', 'at-once', 'late'),
    goesStaleOnUnregister: fc.boolean(),
    goesStaleOnPause: fc.boolean(),
    closeDropsPower: fc.boolean(),
  });
  const action = fc.oneof(
    { weight: 4, arbitrary: fc.constantFrom('cast', 'cast', 'again') },
    { weight: 2, arbitrary: fc.constant('cancel') },
    { weight: 2, arbitrary: fc.constantFrom('touch', 'foreground', 'nfc on') },
    {
      weight: 3,
      arbitrary: fc.constantFrom(
        'remove',
        'refuse',
        'silence',
        'weak',
        'lose reply',
        'skip redraw',
        'background',
        'nfc off',
      ),
    },
  );
  // `confirmed` acts the moment that the tag's last reply has arrived.
  const wait = fc.oneof(fc.nat(10), fc.nat(500), fc.nat(3000), fc.constant('confirmed'));
  const scripts = fc.array(fc.tuple(action, wait), { maxLength: 14, size: 'max' });

  async function play(switches, script, outcomes: Set<string>) {
    const rig = new Rig(SMALL, switches);
    const { nfc, caster, tag } = rig;
    tag.refreshMs = 1200;
    const broken: string[] = [];
    let faults = [];
    let losesReply = false;
    let skipsRedraw = false;
    let picture = 0;
    let sawBusy = false;
    let isConfirmed = false;
    let doneCount = 0;
    let last = null;

    nfc.onCommand = (command) => (skipsRedraw && command[1] === REFRESH ? [0x90, 0] : faults.shift());
    nfc.onReply = (command, reply) => {
      if (losesReply) {
        losesReply = false;
        return [];
      }
      if (rig.outcome !== 'refreshing' || command[1] !== ASK_BUSY) return;
      if (reply.join() === '1,144,0') sawBusy = true;
      if (reply.join() === '0,144,0' && sawBusy) isConfirmed = true;
    };
    rig.onChange = (session) => {
      if (session && !isActive(last)) {
        if (session.state !== 'waiting') broken.push('an ended session spoke again');
        sawBusy = isConfirmed = false;
      } else if (session && session.startedAt !== last.startedAt) {
        broken.push('two sessions');
      }
      if (session?.state === 'done') {
        doneCount++;
        if (!isConfirmed || !shows(tag, picture)) broken.push('done without the picture confirmed');
      } else if (isConfirmed && isActive(last) && !isActive(session)) {
        broken.push('confirmed but not done');
      }
      if (session?.failure && !FAILURES.includes(session.failure.code)) broken.push(session.failure.code);
      outcomes.add(rig.outcome);
      last = session;
    };

    const actions = {
      cast() {
        // A tap during a session must not change what is cast.
        if (isActive(rig.session)) return rig.start(99);
        rig.start((picture = (picture % 5) + 1));
      },
      again: () => caster.repeat(),
      cancel: () => caster.dismiss(),
      touch: () => nfc.place(tag),
      remove: () => nfc.place(null),
      refuse: () => (faults = Array(4).fill(REFUSAL)),
      silence: () => (faults = ['silence']),
      weak: () => (faults = Array(4).fill([0x68, 0xca])),
      'lose reply': () => (losesReply = true),
      'skip redraw': () => (skipsRedraw = !skipsRedraw),
      'nfc off': () => nfc.setEnabled(false),
      'nfc on': () => nfc.setEnabled(true),
      background() {
        nfc.pause();
        caster.onAppState('background');
      },
      foreground() {
        nfc.resume();
        caster.onAppState('active');
      },
    };
    for (const [name, waitMs] of script) {
      actions[name]();
      await (waitMs === 'confirmed' ? advance(3000, () => isConfirmed) : advance(waitMs));
    }
    await rig.ending();
    expect(isActive(rig.session)).toBe(false);

    // Whatever happened, a fresh touch casts.
    faults = [];
    losesReply = skipsRedraw = false;
    for (const name of ['nfc on', 'foreground', 'touch', 'cast']) actions[name]();
    if (switches.announces === 'once' && switches.goesStaleOnUnregister) {
      // Such a phone forgets a tag that came just before the reader went off, so the owner follows the hint.
      await advance(15_000, () => rig.outcome !== 'waiting');
      if (rig.outcome === 'waiting') actions.touch();
    }
    expect(await rig.ending()).toBe('done');

    await rig.expectCleanClose();
    expect(broken).toEqual([]);
    expect(rig.records).toHaveLength(doneCount);
    expect(nfc.commands.filter(({ bytes }) => !ALLOWED.includes(bytes[1]))).toEqual([]);
  }

  test(
    `hold every invariant over ${RUNS} runs`,
    async () => {
      const outcomes = new Set<string>();
      await fc.assert(
        fc.asyncProperty(phones, scripts, (switches, script) => play(switches, script, outcomes)),
        { seed: SEED, numRuns: RUNS },
      );
      // The scripts must be rough enough to reach every failure.
      expect(FAILURES.filter((code) => !outcomes.has(code))).toEqual([]);
    },
    Math.max(120_000, RUNS * 240),
  );
});
