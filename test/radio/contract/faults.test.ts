import { advance, ASK_BUSY, DEVICE_INFO, REFRESH, REFUSAL, Rig, shows, SMALL, tagOf } from '../rig';

import * as fc from 'fast-check';

const SEED = 20_270_106;
const TAG_FAILURES =
  /^(no-device|(redraw-)?moved-away|unsupported|undrawable|locked|low-power|(chunk|refresh)-refused|unconfirmed|redraw-weak-contact)$/;

/** A short redraw, so that there are few polls to try a fault at. */
function quickRig() {
  const rig = new Rig();
  rig.tag.refreshMs = 1200;
  rig.histories.set(SMALL, { lastMs: 1200, allowedMs: 1200, form: 'polled', isFormProven: true });
  return rig;
}

async function cleanCast() {
  const rig = quickRig();
  expect(await rig.cast()).toBe('done');
  return rig.phone;
}

async function expectGoodCast(rig: Rig, step: number) {
  rig.phone.clearFaults();
  const recordCount = rig.records.length;
  const outcome = await rig.cast(2);
  expect({ step, outcome, isShown: shows(rig.tag, 2) }).toEqual({ step, outcome: 'done', isShown: true });
  expect(rig.records).toHaveLength(recordCount + 1);
  await rig.expectCleanClose();
}

describe('a fault at every step, then a good cast', () => {
  test.each(['cancel', 'dismiss'])('a %s during each native call', async (ending) => {
    const { calls } = await cleanCast();
    const steps = calls.findLastIndex((method) => /transceive|APDU/.test(method)) + 1;
    expect(steps).toBeGreaterThan(10);
    for (let step = 1; step <= steps; step++) {
      const rig = quickRig();
      rig.start(1);
      await advance(60_000, () => rig.phone.calls.length >= step);
      const expected = ending === 'cancel' && rig.outcome === 'refreshing' ? 'redraw-cancelled' : 'closed';
      rig.caster[ending]();
      expect([step, rig.outcome, rig.records.length]).toEqual([step, expected, 0]);
      await expectGoodCast(rig, step);
    }
  });

  test('a tag loss at each command', async () => {
    const { commands } = await cleanCast();
    for (const [step, { bytes }] of commands.entries()) {
      const rig = quickRig();
      rig.phone.onCommand = () => void (rig.phone.commands.length === step + 1 && rig.phone.place(null));
      const expected =
        { [DEVICE_INFO]: 'no-device', [REFRESH]: 'redraw-moved-away', [ASK_BUSY]: 'redraw-moved-away' }[bytes[1]] ??
        'moved-away';
      expect([step, await rig.cast(1), rig.records.length]).toEqual([step, expected, 0]);
      rig.phone.place(rig.tag);
      await expectGoodCast(rig, step);
    }
  });

  test('a brief tag loss at each command is Done only with the whole picture', async () => {
    for (const step of (await cleanCast()).commands.keys()) {
      const rig = quickRig();
      rig.phone.onCommand = () => void (rig.phone.commands.length === step + 1 && rig.phone.place(rig.tag));
      const outcome = await rig.cast(1);
      if (outcome === 'done') expect(shows(rig.tag, 1)).toBe(true);
      else expect([outcome, rig.records]).toEqual([expect.stringMatching(TAG_FAILURES), []]);
      await expectGoodCast(rig, step);
    }
  });

  test('a refusal from each command on', async () => {
    const outcomes = new Set();
    for (const step of (await cleanCast()).commands.keys()) {
      const rig = quickRig();
      rig.phone.onCommand = () => (rig.phone.commands.length > step ? REFUSAL : undefined);
      outcomes.add(await rig.cast(1));
      expect(rig.records).toEqual([]);
      await expectGoodCast(rig, step);
    }
    expect([...outcomes].slice(0, 2)).toEqual(['unsupported', 'chunk-refused']);
    for (const outcome of outcomes) expect(outcome).toMatch(TAG_FAILURES);
  });
});

describe('bad replies give a named failure, and the next cast works', () => {
  async function expectNamedFailure(step: number, spoil: (reply: number[]) => number[]) {
    const rig = quickRig();
    rig.phone.onReply = (_, reply) => (rig.phone.commands.length > step ? spoil(reply) : reply);
    expect([step, await rig.cast(1), rig.records]).toEqual([step, expect.stringMatching(TAG_FAILURES), []]);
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
      { seed: SEED, numRuns: 30 },
    );
  });

  test('device info cut short at each length, under a good status', async () => {
    const { reply } = tagOf(SMALL).answer(Uint8Array.of(0, DEVICE_INFO, 0, 0, 0));
    const serialEnd = Buffer.from(reply).indexOf('SEAB000001') + 10;
    const uidEnd = serialEnd + 6;
    for (let length = 0; length < reply.length - 2; length++) {
      const rig = quickRig();
      rig.phone.onReply = (command, whole) =>
        command[1] === DEVICE_INFO ? [...whole.slice(0, length), 0x90, 0] : whole;
      // A cut between fields cannot be seen. Past the serial it loses only compression, so the frame goes raw.
      const isHarmless = length === serialEnd || length === uidEnd;
      await rig.cast();
      expect([length, rig.words.split('.')[0]]).toEqual([length, isHarmless ? 'Done' : 'Unsupported device']);
    }
  });
});
