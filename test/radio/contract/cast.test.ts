import {
  advance,
  CASE,
  COMPRESSED,
  LOW_POWER,
  MARKER,
  RAW,
  REFRESH,
  REFUSAL,
  Rig,
  shows,
  SIGN,
  SMALL,
  tagOf,
  UNLOCK,
} from '../rig';

import { adjustmentNote } from '@/features/cast/utils/wording';
import { foreignTag } from '@/features/nfc/stand-in/stand-in-tag';

const isChunk = (command) => command[1] === COMPRESSED || command[1] === RAW;

describe('acceptance', () => {
  test('check 3: a 400×300 four-colour device takes 30,000 bytes, and one record is saved', async () => {
    const rig = new Rig(SIGN);
    expect(await rig.cast('noise')).toBe('done');
    expect(rig.states).toEqual(['waiting', 'connected', 'transferring', 'refreshing', 'done']);
    expect(rig.session).toMatchObject({ bytesSent: 30_000, bytesTotal: 30_000, adjusted: null });
    expect(rig.sent(RAW).flatMap((command) => command.slice(5))).toHaveLength(30_000);
    expect(shows(rig.tag, 'noise')).toBe(true);
    expect(rig.records).toHaveLength(1);
    // 120 chunks take under 5 s, and progress is published on a 250 ms tick.
    expect(rig.updates.filter(({ session }) => session.state === 'transferring').length).toBeLessThan(22);
    await rig.expectCleanClose();
  });

  test('check 4: with no device the countdown reaches 0 at 30 s', async () => {
    const rig = new Rig(null);
    const startedAt = performance.now();
    expect(await rig.cast()).toBe('no-device');
    expect(performance.now() - startedAt).toBe(30_000);
    expect(rig.words).toContain('no device');
    const countdown = [...new Set(rig.updates.map(({ session }) => session.secondsLeft))];
    expect(countdown).toEqual(Array.from({ length: 31 }, (_, elapsed) => 30 - elapsed));
    rig.phone.place(rig.tag);
    expect(await rig.retry()).toBe('done');
    await rig.expectCleanClose();
  });

  test('check 5: "Cast again" is waiting in the same tick, and finishes', async () => {
    const rig = new Rig();
    expect(await rig.cast()).toBe('done');
    rig.caster.repeat();
    expect(rig.outcome).toBe('waiting');
    expect(await rig.ending()).toBe('done');
    expect(rig.records).toHaveLength(2);
  });

  test('check 6: a tag removed in the transfer has moved away, and no record is saved', async () => {
    const rig = new Rig();
    rig.start('noise');
    await advance(5000, () => rig.session.bytesSent > 0);
    expect(rig.outcome).toBe('transferring');
    rig.phone.place(null);
    expect(await rig.ending()).toBe('moved-away');
    expect(rig.words).toContain('moved away');
    expect(rig.words).not.toContain('half drawn');
    expect([rig.records, rig.tag.screen]).toEqual([[], null]);
    await rig.expectCleanClose();
  });

  test('check 7: a grey preview is adjusted for a six-colour device, and sent at 4 bits', async () => {
    const rig = new Rig('demo-color6');
    rig.previewedId = 'demo-gray4';
    expect(await rig.cast(7)).toBe('done');
    expect(adjustmentNote(rig.session)).toBe('Adjusted for Demo Color');
    expect(rig.session.bytesSent).toBe((400 * 600 * 4) / 8);
    expect(shows(rig.tag, 7)).toBe(true);
  });
});

describe('casting again', () => {
  test('20 casts in a row, with the tag never leaving', async () => {
    const rig = new Rig();
    for (let picture = 1; picture <= 20; picture++) {
      expect([await rig.cast(picture), shows(rig.tag, picture)]).toEqual(['done', true]);
    }
    expect(rig.records).toHaveLength(20);
    await rig.expectCleanClose();
  });

  test('ten pictures, with the sheet closed between them', async () => {
    const rig = new Rig();
    for (let picture = 1; picture <= 10; picture++) {
      expect([await rig.cast(picture), shows(rig.tag, picture)]).toEqual(['done', true]);
      rig.caster.dismiss();
      await advance(picture % 2 ? 0 : 2000);
    }
    await rig.expectCleanClose();
  });

  test('device A, then B, then A', async () => {
    const rig = new Rig(null);
    const [a, b] = [tagOf(SMALL), tagOf(CASE)];
    for (const [at, tag] of [a, b, a].entries()) {
      rig.phone.place(tag);
      expect(await rig.cast(at + 1)).toBe('done');
    }
    expect([shows(a, 3), shows(b, 2)]).toEqual([true, true]);
    expect(rig.records.map(({ model }) => model.modelId)).toEqual([SMALL, CASE, SMALL]);
  });

  test('the radio is left alone until the tap, and a double tap casts once', async () => {
    const rig = new Rig();
    await advance(5000);
    expect(rig.phone.calls).toEqual([]);
    rig.start(1);
    expect(await rig.cast(2)).toBe('done');
    expect(rig.sent(REFRESH)).toHaveLength(1);
    expect(shows(rig.tag, 1)).toBe(true);
  });

  test('"Adjusted for…" stays through a Retry, but not for a stranger or the model that was previewed', async () => {
    const rig = new Rig(CASE);
    rig.previewedId = SMALL;
    rig.tag.packetsToRefuse = Infinity;
    expect(await rig.cast()).toBe('chunk-refused');
    const seen = new Set();
    rig.onChange = (session) => seen.add(adjustmentNote(session));
    expect([await rig.retry(), ...seen]).toEqual(['chunk-refused', 'Adjusted for Case 3.7″']);
    rig.phone.place(foreignTag);
    expect([await rig.retry(), adjustmentNote(rig.session)]).toEqual(['unsupported', null]);
    rig.phone.place(tagOf(SMALL));
    expect([await rig.retry(), adjustmentNote(rig.session)]).toEqual(['done', null]);
  });
});

describe('each failure is named, and Retry works after it', () => {
  test.each([
    ['a bank card', 'unsupported', ({ phone }) => phone.place(foreignTag)],
    ['a tag without ISO-DEP', 'unsupported', ({ phone }) => phone.place(foreignTag, { isIsoDep: false })],
    ['a weak field', 'low-power', ({ tag }) => (tag.hasWeakField = true)],
    ['chunks that are always refused', 'chunk-refused', ({ tag }) => (tag.packetsToRefuse = Infinity)],
    [
      'a chunk never answered',
      /chunk-refused|moved-away/,
      ({ phone }) => (phone.onCommand = (command) => (isChunk(command) ? 'silence' : undefined)),
    ],
  ])('%s: %s', async (_, code, arrange) => {
    const rig = new Rig();
    arrange(rig);
    expect(await rig.cast()).toMatch(code);
    expect([rig.records, rig.words.includes('half drawn')]).toEqual([[], false]);

    const goodTag = tagOf(SMALL);
    rig.phone.clearFaults();
    rig.phone.place(goodTag);
    expect(await rig.retry()).toBe('done');
    expect(shows(goodTag, 1)).toBe(true);
    await rig.expectCleanClose();
  });

  test('Cancel stops the pictures that are still being made', async () => {
    const rig = new Rig();
    const signals = [];
    rig.start(1, { frameFor: (_, signal) => new Promise(() => signals.push(signal)) });
    await rig.reach('connected');
    expect(signals.map(({ aborted }) => aborted)).toEqual([false, false]);
    rig.caster.cancel();
    expect(signals.map(({ aborted }) => aborted)).toEqual([true, true]);
  });

  test('a picture that cannot be made sends nothing', async () => {
    const rig = new Rig();
    expect(await rig.cast(1, { frameFor: () => Promise.reject(new Error('No room')) })).toBe('picture-failed');
    expect(rig.sent(COMPRESSED)).toEqual([]);
  });

  test.each([
    ['the app', (rig) => rig.cast(1, { onIdentified: () => undefined.name })],
    [
      'a native call',
      (rig) => {
        rig.phone.onCall = (method) => /transceive|APDU/.test(method) && undefined.name;
        return rig.cast();
      },
    ],
  ])('a programming error in %s is called one, and is in the details', async (_, castBadly) => {
    const rig = new Rig();
    expect(await castBadly(rig)).toBe('unexpected');
    expect(rig.words).toContain('Something went wrong in the app');
    expect(rig.session.failure.details).toMatch(/unexpected error: TypeError: Cannot read properties of undefined/);
    rig.phone.clearFaults();
    expect(await rig.cast()).toBe('done');
  });
});

describe('a chunk', () => {
  test('that is refused three times still casts', async () => {
    const rig = new Rig();
    rig.tag.packetsToRefuse = 3;
    expect([await rig.cast(), shows(rig.tag, 1)]).toEqual(['done', true]);
  });

  test('that never reached the tag is sent again', async () => {
    const rig = new Rig();
    rig.phone.onCommand = (command) => (isChunk(command) && rig.sent(COMPRESSED).length === 2 ? 'silence' : undefined);
    expect([await rig.cast(), shows(rig.tag, 1)]).toEqual(['done', true]);
    expect(rig.sent(COMPRESSED).map((command) => command[5])).toEqual([0, 1, 1, 2]);
  });

  test.each([
    [true, [0, 1, 1, 2]],
    [false, [0, 1, 1, 0, 1, 2]],
  ])('whose reply was lost still casts, where the tag taking a repeat is %s', async (acceptsRepeats, blocks) => {
    const rig = new Rig();
    rig.tag.acceptsRepeats = acceptsRepeats;
    rig.phone.onReply = (command) => (isChunk(command) && rig.sent(COMPRESSED).length === 2 ? 'silence' : undefined);
    expect([await rig.cast(), shows(rig.tag, 1)]).toEqual(['done', true]);
    expect(rig.sent(COMPRESSED).map((command) => command[5])).toEqual(blocks);
  });
});

describe('the unlock is not repeated', () => {
  test.each([
    ['unanswered', 'silence', 'moved-away'],
    ['refused', REFUSAL, 'locked'],
  ])('when it is %s', async (_, fault, outcome) => {
    const rig = new Rig();
    rig.phone.onCommand = (command) => (command[1] === UNLOCK ? fault : undefined);
    expect(await rig.cast()).toBe(outcome);
    expect(rig.sent(UNLOCK)).toHaveLength(1);
  });

  test('more than any command, when it is short of power', async () => {
    const rig = new Rig();
    rig.phone.onCommand = (command) => (command[1] === UNLOCK ? LOW_POWER : undefined);
    expect([await rig.cast(), rig.sent(UNLOCK).length]).toEqual(['low-power', 4]);
  });

  test('on a new connection, when the tag left as it went out', async () => {
    const rig = new Rig();
    rig.phone.onCommand = (command) => void (command[1] === UNLOCK && rig.phone.place(rig.tag));
    expect(await rig.cast()).not.toBe('done');
    expect(rig.sent(UNLOCK)).toHaveLength(1);
  });

  test('when only its reply was lost, and the cast goes on', async () => {
    const rig = new Rig();
    rig.phone.onReply = (command) => (command[1] === UNLOCK ? 'silence' : undefined);
    expect(await rig.cast()).toBe('done');
    expect([rig.sent(UNLOCK).length, rig.sent(MARKER).length]).toEqual([1, 2]);
  });
});

test.each([
  ['inactive', 'done'],
  ['background', 'redraw-interrupted'],
])('an app that turns %s ends as %s', async (appState, outcome) => {
  const rig = new Rig();
  rig.start();
  rig.caster.onAppState(appState);
  expect(await rig.ending()).toBe(outcome);
  await rig.expectCleanClose();
});

test.each([
  [true, 'ready'],
  [false, 'missing'],
])('a phone whose NFC support is %s reports %s', async (hasNfc, expected) => {
  const availability = new Rig(null, { hasNfc }).link.availability();
  await advance(10);
  expect(await availability).toBe(expected);
});

test.each([-3_600_000, 3_600_000])(
  "setting the phone's clock by %i ms changes nothing, at any step",
  async (jumpMs) => {
    const undisturbed = new Rig();
    await undisturbed.cast();
    const rig = new Rig();
    rig.phone.onCall = () => jest.setSystemTime(Date.now() + jumpMs);
    expect([await rig.cast(), rig.histories]).toEqual(['done', undisturbed.histories]);
    const counts = ({ updates }: Rig) => updates.map(({ session }) => [session.secondsLeft, session.hold]);
    expect(counts(rig)).toEqual(counts(undisturbed));
  },
);
