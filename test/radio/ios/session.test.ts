import { advance, REFRESH, Rig, shows, SIGN, SMALL, tagOf } from '../rig';

import { PROMPT } from '@/features/cast/utils/wording';
import { foreignTag } from '@/features/nfc/stand-in/stand-in-tag';
import { BRIDGE_MS } from '../fake-ios-nfc';

describe('the one session', () => {
  test.each([0, 2500])('check 5: Cast again asks for it as a %i ms close ends', async (closeMs) => {
    const rig = new Rig(SMALL, { closeMs });
    await rig.cast();
    expect(await rig.retry()).toBe('done');
    expect(rig.phone.requests.slice(1)).toEqual([{ at: rig.phone.sheets[0].closedAt + 2 * BRIDGE_MS }]);
  });

  test('a close that is never confirmed ends in advice, and Retry works once the system lets go', async () => {
    const rig = new Rig(SMALL, { closeMs: Infinity });
    expect([await rig.cast(1), await rig.cast(2)]).toEqual(['done', 'nfc-stuck']);
    await advance(2600);
    expect([rig.phone.held, jest.getTimerCount()]).toEqual([['session'], 0]);
    rig.phone.confirmClose();
    expect([await rig.retry(), shows(rig.tag, 2)]).toEqual(['done', true]);
  });

  test('a close slower than its limit is waited out', async () => {
    const rig = new Rig(SMALL, { closeMs: 7000 });
    expect([await rig.cast(1), await rig.cast(2)]).toEqual(['done', 'done']);
    expect(rig.phone.requests[1].refusal).toBe('Duplicated registration');
  });

  test('error 203 after a cut is retried with growing pauses', async () => {
    const rig = new Rig();
    rig.start();
    await rig.reach('transferring');
    rig.phone.cut();
    expect([await rig.ending(), await rig.retry()]).toEqual(['interrupted', 'done']);
    const [, first, second, third] = rig.phone.requests;
    expect([first.refusal, second.refusal]).toEqual(['NFCError:203', 'NFCError:203']);
    expect(third.at - second.at).toBeGreaterThan(second.at - first.at);
  });

  test('a system that stays busy is reported, and on a Retry a restart is advised', async () => {
    const rig = new Rig(SMALL, { busyUntil: Infinity });
    expect(await rig.cast()).toBe('nfc-busy');
    expect(rig.words).not.toMatch(/restart/i);
    expect([await rig.retry(), rig.words]).toEqual(['nfc-stuck', expect.stringContaining('Restart the phone')]);
    rig.phone.busyUntil = 0;
    expect(await rig.retry()).toBe('done');
    rig.phone.busyUntil = Infinity;
    expect(await rig.retry()).toBe('nfc-busy');
  });

  test('a build without the entitlement is told so at once', async () => {
    const rig = new Rig(SMALL, { hasEntitlement: false });
    expect([await rig.cast(), rig.phone.requests.length]).toEqual(['nfc-forbidden', 1]);
    expect(rig.words).toContain('may not use NFC');
    expect(rig.session.failure.details).toContain('SecurityViolation');
  });

  test.each([
    ['requestTechnology', 'Failed to create NFC session', 'Failed to create NFC session'],
    ['sendCommandAPDUBytes', 'NFCError:105', 'PacketTooLong'],
  ])('an error of %s that no tag explains is unexpected, and named in the details', async (method, error, name) => {
    const rig = new Rig();
    rig.phone.methods[method] = (...args) => args.at(-1)(error);
    expect(await rig.cast()).toBe('unexpected');
    expect(rig.session.failure.details).toContain(name);
    await rig.expectCleanClose();
  });

  test('a tag that is back within 2 s takes the upload again, with no Retry', async () => {
    const rig = new Rig();
    rig.start('noise');
    await rig.reach('transferring');
    rig.phone.place(rig.tag);
    expect([await rig.ending(), shows(rig.tag, 'noise')]).toEqual(['done', true]);
  });
});

describe("the system's sheet", () => {
  test('carries the prompt, one count of the time to hold, and the progress, and closes with a tick', async () => {
    const rig = new Rig(SIGN);
    rig.previewedId = SMALL;
    await rig.cast('noise');
    await advance(10);
    const [{ texts, closedBy }] = rig.phone.sheets;
    expect(texts[0]).toMatch(new RegExp(`^${PROMPT}\n.*top edge.*Case already on`));
    expect(texts).toContainEqual(expect.stringMatching(/is normal\nAdjusted for Sign 4.2″ · [1-9]\d% · \d s$/));
    expect(texts).toContain('Keep still for 25 s. Flickering is normal\nRefreshing');
    const counts = texts.flatMap((text) => /^Keep still for (\d+) s/.exec(text)?.[1] ?? []).map(Number);
    expect([...new Set(counts)]).toEqual(Array.from({ length: counts[0] }, (_, at) => counts[0] - at));
    expect(counts[0]).toBeGreaterThanOrEqual(29);
    expect(texts.length).toBeLessThan(40);
    // It takes its size from its first text.
    expect(new Set(texts.slice(0, -1).map((text) => text.split('\n').length))).toEqual(new Set([2]));
    expect([texts.at(-1), closedBy]).toEqual(['Done', 'tick']);
  });

  test.each([
    ['no-device', (rig) => rig.phone.place(null)],
    ['unsupported', (rig) => rig.phone.place(foreignTag)],
    ['low-power', (rig) => (rig.tag.hasWeakField = true)],
    ['refresh-refused', (rig) => (rig.phone.onCommand = (command) => (command[1] === REFRESH ? [0x69, 0x86] : null))],
    ['redraw-weak-contact', (rig) => (rig.tag.behaviour.glitches = [{ answer: 'silence', polls: 1, afterMs: 4901 }])],
    ['redraw-moved-away', (rig) => setTimeout(() => rig.phone.place(null), 3000)],
  ])('closes with the error for %s, and Retry works', async (code, breakIt) => {
    const rig = new Rig();
    breakIt(rig);
    expect(await rig.cast()).toBe(code);
    await advance(10);
    expect(rig.phone.sheets).toMatchObject([{ closedBy: 'error', errorText: rig.words }]);

    rig.phone.clearFaults();
    rig.phone.place(tagOf(SMALL));
    expect(await rig.retry()).toBe('done');
  });

  describe.each([
    ['waiting', 'closed'],
    ['transferring', 'closed'],
    ['refreshing', 'redraw-cancelled'],
  ])('its Cancel while %s ends as %s', (state, outcome) => {
    test.each([
      [200, 2500],
      [103, 0],
      [103, 2500],
      [100, 50],
      [100, 2500],
    ])('when commands get %i and the event takes %i ms', async (code, eventAfterMs) => {
      const rig = new Rig();
      rig.start('noise');
      await advance(60_000, () => rig.outcome === state && rig.phone.hasSession);
      rig.phone.tapCancel(code, eventAfterMs);
      expect([await rig.ending(), rig.records]).toEqual([outcome, []]);
      expect(rig.states.includes('failed')).toBe(outcome === 'redraw-cancelled');
      expect(await rig.cast()).toBe('done');
    });
  });
});
