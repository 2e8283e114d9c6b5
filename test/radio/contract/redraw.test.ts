// What owners report of redraws (docs/radio.md), on a case that takes 15 s, which is within an iPhone's 20 s of contact.
import { advance, ASK_BUSY, CASE, isAndroid, LOW_POWER, OK, REFRESH, REFUSAL, Rig, shows, SIGN, SMALL } from '../rig';

const STILL_DRAWING = { isEarly: true, draws: true, data: [1] };

describe('a redraw', () => {
  /** An iPhone polls only when the refresh answers before its end, so this tag's does. */
  function polledRig(behaviour = {}) {
    const rig = new Rig(CASE);
    rig.tag.refreshMs = 15_000;
    Object.assign(rig.tag.behaviour, { heldRefresh: STILL_DRAWING }, behaviour);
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
    expect([await rig.cast(), rig.records.length, rig.learnedMs]).toEqual([code, 0, null]);
    expect(rig.words).toMatch(code === 'unconfirmed' ? /did not say that it had finished/ : /may be half drawn/);
    expectOnlyPollsAfterRefresh(rig);
  }

  /** The case is listed at 20 s. An iPhone cuts the contact a little before that. */
  async function expectHeldAndUnconfirmed(rig: Rig, code = 'unconfirmed') {
    await expectFailure(rig, isAndroid ? code : 'redraw-time-limit');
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
      expect([shows(rig.tag, 1), rig.words.includes('close enough')]).toEqual([true, false]);
    });
  });

  describe('a clean end before a third of the expected time', () => {
    test('is not Done and teaches nothing, until the owner says that it looks right', async () => {
      const rig = polledRig();
      rig.tag.refreshMs = 2000;
      await expectHeldAndUnconfirmed(rig);
      rig.caster.approveRedraw();
      expect(rig.learnedMs).toBeCloseTo(2280, -2);
      expect([await rig.cast(2), shows(rig.tag, 2)]).toEqual(['done', true]);
    });

    test('does not stand in the way of a later one', () => expectDone(polledRig({ glitches: [glitch('idle', 20)] })));

    test('is not learned once the panel has been busy again', async () => {
      const rig = polledRig({ glitches: [glitch('idle', 5), glitch('low-power', Infinity, { afterMs: 9000 })] });
      await expectHeldAndUnconfirmed(rig, 'redraw-weak-contact');
      rig.caster.approveRedraw();
      expect([rig.outcome, rig.learnedMs]).toEqual(['done', null]);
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
    ['silence', 'redraw-moved-away'],
    ['low-power', isAndroid ? 'redraw-weak-contact' : 'redraw-time-limit'],
  ])('a poll that meets %s', (answer, code) => {
    test('and then busy again means that all is well', () => expectDone(polledRig({ glitches: [glitch(answer, 1)] })));

    test('and then only busy is unconfirmed, if the panel lost power', async () => {
      const rig = polledRig({ glitches: [glitch(answer, 1, { losesPower: true })] });
      await expectFailure(rig, isAndroid ? 'redraw-weak-contact' : 'redraw-time-limit');
      expect(shows(rig.tag, 1)).toBe(false);
    });

    test('and then only idle is unconfirmed, if the panel finished', async () => {
      const rig = polledRig({ glitches: [glitch(answer, 1, { afterMs: 14_901 })] });
      await expectFailure(rig, isAndroid ? 'redraw-weak-contact' : 'redraw-time-limit');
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
    rig.allowRedraw(5000);
    await expectDone(rig);
  });

  test('too little power is borne for as long as it lasts', () =>
    expectDone(polledRig({ glitches: [glitch('low-power', 80)] })));

  test('and to the end, the picture is whole', async () => {
    const rig = polledRig({ glitches: [glitch('low-power', Infinity)] });
    await expectHeldAndUnconfirmed(rig, 'redraw-weak-contact');
    expect(shows(rig.tag, 1)).toBe(true);
  });

  test('a tag that is taken away has moved away after 3 s', async () => {
    const rig = polledRig();
    let removedAt = 0;
    setTimeout(() => (rig.phone.place(null), (removedAt = performance.now())), 5000);
    await expectFailure(rig, 'redraw-moved-away');
    expect(performance.now() - removedAt).toBeGreaterThanOrEqual(3000);
    expect(performance.now() - removedAt).toBeLessThan(3500);
  });

  test.each(['transferring', 'refreshing'])('a sign that is locked again while %s has moved away', async (state) => {
    const rig = new Rig(SIGN);
    rig.tag.behaviour.heldRefresh = STILL_DRAWING;
    rig.start('noise');
    await rig.reach(state);
    await advance(2000);
    rig.tag.losePower();
    await advance(3300);
    expect(rig.outcome).toBe(state === 'refreshing' ? 'redraw-moved-away' : 'moved-away');
  });

  describe('the refresh itself', () => {
    test('is not sent again when its reply is lost, and polls confirm its redraw', async () => {
      const rig = polledRig();
      rig.phone.onReply = (command) => (command[1] === REFRESH ? 'silence' : undefined);
      await expectDone(rig);
    });

    test.each([
      ['silence', 'redraw-weak-contact'],
      [OK, 'unconfirmed'],
    ])('that meets %j and starts nothing is held while the tag says busy', async (fault, code) => {
      const rig = polledRig();
      rig.phone.onCommand = (command) => (command[1] === REFRESH ? fault : undefined);
      await expectFailure(rig, isAndroid ? code : 'redraw-time-limit');
      expect(performance.now() - refreshAt(rig)).toBeCloseTo(isAndroid ? 50_000 : 19_500, -3);
    });

    test.each([[[0x68, 0xcb]], [REFUSAL]])('that is refused with %j in every form has drawn nothing', async (fault) => {
      const rig = polledRig();
      rig.phone.onCommand = (command) => (command[1] === REFRESH ? fault : undefined);
      expect([await rig.cast(), rig.sent(REFRESH).length]).toEqual(['refresh-refused', isAndroid ? 1 : 2]);
      expect(rig.words).not.toContain('half drawn');
      rig.caster.approveRedraw();
      expect([rig.outcome, rig.records]).toEqual(['refresh-refused', []]);
    });
  });

  test('a panel whose polls make no sense is held until it must have finished', async () => {
    const rig = polledRig();
    rig.phone.onCommand = (command) => (command[1] === ASK_BUSY ? [0x6d, 0] : undefined);
    await expectFailure(rig, isAndroid ? 'unconfirmed' : 'redraw-time-limit');
    expect(shows(rig.tag, 1)).toBe(true);
  });

  test('a redraw that never ends is given up at its time limit', async () => {
    const rig = polledRig();
    rig.tag.refreshMs = 600_000;
    await expectFailure(rig, isAndroid ? 'unconfirmed' : 'redraw-time-limit');
    expect(performance.now() - refreshAt(rig)).toBeCloseTo(isAndroid ? 50_000 : 19_500, -3);
  });

  test('a confirmed cast teaches its redraw time', async () => {
    const rig = polledRig();
    await expectDone(rig);
    expect(rig.learnedMs).toBeCloseTo(performance.now() - refreshAt(rig), -1);
  });

  test('"It looks right" keeps one record, and only once a refresh was sent', async () => {
    const rig = polledRig({ glitches: [glitch('silence', 1, { afterMs: 14_901 })] });
    rig.tag.packetsToRefuse = 12;
    expect(await rig.cast()).toBe('chunk-refused');
    rig.caster.approveRedraw();
    expect(await rig.retry()).toBe(isAndroid ? 'redraw-weak-contact' : 'redraw-time-limit');
    expect(rig.records).toEqual([]);
    rig.caster.approveRedraw();
    rig.caster.approveRedraw();
    expect([rig.outcome, rig.records.length, rig.learnedMs]).toEqual(['done', 1, null]);
    expect(await rig.retry()).toBe('done');
  });
});

describe('whatever ends a redraw early', () => {
  test.each([
    ['Cancel', 'redraw-cancelled', ({ caster }) => caster.cancel()],
    ['leaving the app', 'redraw-interrupted', ({ caster }) => caster.onAppState('background')],
    ['taking the tag away', 'redraw-moved-away', ({ phone }) => phone.place(null)],
  ])('%s says that the picture may be half drawn, and casting again works', async (_, code, end) => {
    const rig = new Rig();
    rig.start();
    await rig.reach('refreshing');
    await advance(1000);
    end(rig);
    expect(await rig.ending()).toBe(code);
    expect(rig.words).toContain('The picture may be half drawn');
    expect(rig.records).toEqual([]);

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

describe('turning the phone a quarter', () => {
  const lift = (rig) => setTimeout(() => rig.phone.place(null), 9000);
  const weakenRefresh = (rig) => (rig.phone.onCommand = (command) => (command[1] === REFRESH ? LOW_POWER : null));
  const weakenPolls = (rig) => {
    rig.allowRedraw(5000);
    rig.tag.behaviour.glitches = [{ answer: 'low-power', afterMs: 0, polls: Infinity }];
  };

  test.each([lift, weakenRefresh, weakenPolls])('is advised after %p, unless the device is a case', async (disturb) => {
    for (const modelId of [SIGN, CASE]) {
      const rig = new Rig(modelId);
      disturb(rig);
      expect(await rig.cast()).not.toBe('done');
      expect([modelId, rig.words.includes('Turn the phone a quarter')]).toEqual([modelId, modelId === SIGN]);
    }
  });
});
