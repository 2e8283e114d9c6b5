// What owners report of redraws (docs/radio.md), on a case that takes 15 s, which is within an iPhone's 20 s of contact.
import { advance, ASK_BUSY, CASE, isAndroid, LOW_POWER, OK, REFRESH, REFUSAL, Rig, shows, SIGN, SMALL } from '../rig';

const STILL_DRAWING = { isEarly: true, draws: true, data: [1] };

describe('a redraw', () => {
  /** An iPhone polls only when the refresh answers before its end, so this tag's does. */
  function polledRig(habits = {}) {
    const rig = new Rig(CASE);
    rig.tag.refreshMs = 15_000;
    Object.assign(rig.tag.habits, { heldRefresh: STILL_DRAWING }, habits);
    return rig;
  }
  const glitch = (answer, polls, more = {}) => ({ answer, polls, afterMs: 4000, ...more });
  const refreshAt = (rig) => rig.phone.commands.find(({ bytes }) => bytes[1] === REFRESH).at;

  async function expectDone(rig: Rig) {
    let wasWhole = false;
    rig.onChange = (session) => (wasWhole = session.state === 'done' && shows(rig.tag, 1));
    expect([await rig.cast(), wasWhole, rig.records.length]).toEqual(['done', true, 1]);
    expectOnlyPollsAfterRefresh(rig);
  }

  async function expectFailure(rig: Rig, code: string) {
    expect([await rig.cast(), rig.records.length, rig.redrawMs.size]).toEqual([code, 0, 0]);
    expect(rig.words).toContain('The picture may be half drawn');
    expect(rig.session.failure.doubts).not.toBeNull();
    expectOnlyPollsAfterRefresh(rig);
  }

  /** The case is listed at 20 s. An iPhone cuts the contact a little before that. */
  async function expectHeldAndUnconfirmed(rig: Rig) {
    await expectFailure(rig, 'unconfirmed');
    expect(performance.now() - refreshAt(rig)).toBeGreaterThanOrEqual(isAndroid ? 20_000 : 19_000);
    expect(performance.now() - refreshAt(rig)).toBeLessThan(20_200);
  }

  function expectOnlyPollsAfterRefresh({ phone }: Rig) {
    const instructions = phone.commands.map(({ bytes }) => bytes[1]);
    expect(instructions.slice(instructions.indexOf(REFRESH) + 1).filter((later) => later !== ASK_BUSY)).toEqual([]);
    expect(phone.calls.filter((method) => /^(connect|re(quest|start)Technology)/.test(method))).toHaveLength(1);
  }

  describe('a presence check drops a tag that is redrawing', () => {
    test.each([700, 2300])('so polls come every 100 ms, from an answer after %i ms', async (acceptMs) => {
      const rig = polledRig({ acceptMs });
      await expectDone(rig);
      const polls = rig.phone.commands.filter(({ bytes }) => bytes[1] === ASK_BUSY).map(({ at }) => at);
      expect(polls[0] - refreshAt(rig)).toBeLessThan(acceptMs + 100);
      expect(new Set(polls.slice(1).map((at, last) => at - polls[last]))).toEqual(new Set([100]));
    });
  });

  describe('idle before any busy', () => {
    test('is no failure', () => expectDone(polledRig({ idleAtFirstMs: 9000 })));

    test('for good is held to the expected time, and the picture is whole', async () => {
      const rig = polledRig({ idleAtFirstMs: Infinity });
      await expectHeldAndUnconfirmed(rig);
      expect([shows(rig.tag, 1), rig.words.includes('power')]).toEqual([true, false]);
    });
  });

  describe('a clean end before a third of the expected time', () => {
    test('is not Done and teaches nothing, until the owner says that it looks right', async () => {
      const rig = polledRig();
      rig.tag.refreshMs = 2000;
      await expectHeldAndUnconfirmed(rig);
      expect(rig.words).not.toContain('time limit');
      rig.caster.vouch();
      expect(rig.redrawMs.get(CASE)).toBeCloseTo(2280, -2);
      expect([await rig.cast(2), shows(rig.tag, 2)]).toEqual(['done', true]);
    });

    test('does not stand in the way of a later one', () => expectDone(polledRig({ glitches: [glitch('idle', 20)] })));

    test('is not learned once the panel has been busy again', async () => {
      const rig = polledRig({ glitches: [glitch('idle', 5), glitch('low-power', Infinity, { afterMs: 9000 })] });
      await expectHeldAndUnconfirmed(rig);
      rig.caster.vouch();
      expect([rig.outcome, rig.redrawMs.size]).toEqual(['done', 0]);
    });
  });

  describe('Done is busy, then three idles in a row', () => {
    test.each([1, 2])('so %i stray idle(s) do not end it', (polls) =>
      expectDone(polledRig({ glitches: [glitch('idle', polls)] })),
    );

    test('and strays do not add up', () =>
      expectDone(polledRig({ glitches: [4000, 5000, 6000].map((afterMs) => glitch('idle', 2, { afterMs })) })));
  });

  describe.each([
    ['silence', 'moved-away'],
    ['low-power', 'unconfirmed'],
  ])('a poll that meets %s', (answer, code) => {
    test('and then busy again means that all is well', () => expectDone(polledRig({ glitches: [glitch(answer, 1)] })));

    test('and then only idle is unconfirmed, if the panel lost power', async () => {
      const rig = polledRig({ glitches: [glitch(answer, 1, { losesPower: true })] });
      await expectFailure(rig, 'unconfirmed');
      expect(shows(rig.tag, 1)).toBe(false);
    });

    test('and then only idle is unconfirmed, if the panel finished', async () => {
      const rig = polledRig({ glitches: [glitch(answer, 1, { afterMs: 14_901 })] });
      await expectFailure(rig, 'unconfirmed');
      expect(shows(rig.tag, 1)).toBe(true);
    });

    test(`for good is ${code}`, async () => {
      const rig = polledRig({ glitches: [glitch(answer, Infinity)] });
      rig.tag.refreshMs = 18_000;
      await expectFailure(rig, code);
    });
  });

  test('a slow panel is not let go for a stray idle on each side of an unanswered poll', async () => {
    const rig = polledRig({ glitches: [glitch('idle', 1), glitch('silence', 1), glitch('idle', 1)] });
    rig.redrawMs.set(CASE, 5000);
    await expectDone(rig);
  });

  test('too little power is borne for as long as it lasts', () =>
    expectDone(polledRig({ glitches: [glitch('low-power', 80)] })));

  test('and to the end, the picture is whole, and the owner hears where to hold the phone', async () => {
    const rig = polledRig({ glitches: [glitch('low-power', Infinity)] });
    await expectHeldAndUnconfirmed(rig);
    expect([shows(rig.tag, 1), rig.words]).toEqual([true, expect.stringMatching(/too little power. Hold the phone's/)]);
  });

  test('a tag that is taken away has moved away after 3 s', async () => {
    const rig = polledRig();
    let removedAt = 0;
    setTimeout(() => (rig.phone.place(null), (removedAt = performance.now())), 5000);
    await expectFailure(rig, 'moved-away');
    expect(performance.now() - removedAt).toBeGreaterThanOrEqual(3000);
    expect(performance.now() - removedAt).toBeLessThan(3500);
  });

  test.each(['transferring', 'refreshing'])('a sign that is locked again while %s has moved away', async (state) => {
    const rig = new Rig(SIGN);
    rig.tag.habits.heldRefresh = STILL_DRAWING;
    rig.start('noise');
    await rig.reach(state);
    await advance(2000);
    rig.tag.losePower();
    await advance(3300);
    expect(rig.outcome).toBe('moved-away');
  });

  describe('the refresh itself', () => {
    test.each([
      ['is lost', 'silence'],
      ['says low power', LOW_POWER],
    ])('is not sent again when its reply %s, and polls confirm its redraw', async (_, reply) => {
      const rig = polledRig();
      rig.phone.onReply = (command) => (command[1] === REFRESH ? reply : undefined);
      await expectDone(rig);
    });

    test.each([['silence'], [LOW_POWER], [OK]])('that meets %j and starts nothing is not a refusal', async (fault) => {
      const rig = polledRig();
      rig.phone.onCommand = (command) => (command[1] === REFRESH ? fault : undefined);
      await expectHeldAndUnconfirmed(rig);
    });

    test.each([[[0x68, 0xcb]], [REFUSAL]])('that is refused with %j in every form has drawn nothing', async (fault) => {
      const rig = polledRig();
      rig.phone.onCommand = (command) => (command[1] === REFRESH ? fault : undefined);
      expect([await rig.cast(), rig.sent(REFRESH).length]).toEqual(['refresh-failed', isAndroid ? 1 : 2]);
      expect(rig.words).not.toContain('half drawn');
      rig.caster.vouch();
      expect([rig.outcome, rig.records]).toEqual(['refresh-failed', []]);
    });

    test('that is refused, though the panel draws, is polled to its end', async () => {
      const rig = polledRig({ idleAtFirstMs: 3000 });
      rig.phone.onReply = (command) => (command[1] === REFRESH ? REFUSAL : undefined);
      await expectDone(rig);
    });
  });

  test('a panel whose polls make no sense is held until it must have finished', async () => {
    const rig = polledRig();
    rig.phone.onCommand = (command) => (command[1] === ASK_BUSY ? [0x6d, 0] : undefined);
    await expectFailure(rig, 'unconfirmed');
    expect(shows(rig.tag, 1)).toBe(true);
  });

  test('a redraw that never ends is given up at its time limit', async () => {
    const rig = polledRig();
    rig.tag.refreshMs = 600_000;
    await expectFailure(rig, 'unconfirmed');
    expect(performance.now() - refreshAt(rig)).toBeCloseTo(isAndroid ? 50_000 : 19_500, -3);
  });

  test('a confirmed cast teaches its redraw time', async () => {
    const rig = polledRig();
    await expectDone(rig);
    expect(rig.redrawMs.get(CASE)).toBeCloseTo(performance.now() - refreshAt(rig), -1);
  });

  test('"It looks right" keeps one record, and only once a refresh was sent', async () => {
    const rig = polledRig({ glitches: [glitch('silence', 1, { afterMs: 14_901 })] });
    rig.tag.packetsToRefuse = 12;
    expect(await rig.cast()).toBe('chunk-refused');
    rig.caster.vouch();
    expect(await rig.retry()).toBe('unconfirmed');
    expect(rig.records).toEqual([]);
    rig.caster.vouch();
    rig.caster.vouch();
    expect([rig.outcome, rig.records.length, rig.redrawMs.size]).toEqual(['done', 1, 0]);
    expect(await rig.retry()).toBe('done');
  });
});

describe('whatever ends a redraw early', () => {
  test.each([
    ['Cancel', 'cancelled', ({ caster }) => caster.cancel()],
    ['leaving the app', 'interrupted', ({ caster }) => caster.onAppState('background')],
    ['taking the tag away', 'moved-away', ({ phone }) => phone.place(null)],
  ])('%s says that the picture may be half drawn, and casting again works', async (_, code, end) => {
    const rig = new Rig();
    rig.start();
    await rig.reach('refreshing');
    await advance(1000);
    end(rig);
    expect(await rig.ending()).toBe(code);
    expect(rig.words).toContain('The picture may be half drawn');
    expect([rig.records, rig.session.failure.doubts]).toEqual([[], { lackedPower: false, wasCut: false }]);

    rig.caster.onAppState('active');
    rig.phone.place(rig.tag);
    expect([await rig.retry(), shows(rig.tag, 1)]).toEqual(['done', true]);
    await rig.expectCleanClose();
  });

  test.each(['waiting', 'transferring'])('but Cancel while %s just closes the sheet', async (state) => {
    const rig = new Rig(SMALL);
    rig.start('noise');
    await rig.reach(state);
    rig.caster.cancel();
    expect(rig.states).not.toContain('failed');
    expect(rig.outcome).toBe('closed');
    await rig.expectCleanClose();
  });
});
