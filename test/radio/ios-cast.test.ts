import { adjustmentNote, describeSession, PROMPT } from '@/features/cast/utils/wording';
import { foreignTag } from '@/features/nfc/stand-in/stand-in-tag';
import { BRIDGE_MS } from './fake-ios-nfc';
import { advance, NOTHING, Rig, shows, SMALL, tagOf, withFakeClock } from './ios-rig';

const SIGN = 'sign-4.2-color4';
const isRefresh = (command: number[]) => command[1] === 0xd4;

withFakeClock();

describe('acceptance', () => {
  test('check 3: a cast passes through each state, sends 30,000 bytes and is recorded once', async () => {
    const rig = new Rig(SIGN);
    await rig.cast('noise');
    expect(rig.states).toEqual(['waiting', 'connected', 'transferring', 'refreshing', 'done']);
    expect(rig.session).toMatchObject({ bytesSent: 30_000, bytesTotal: 30_000 });
    expect(shows(rig.tag, SIGN, 'noise')).toBe(true);
    expect(await rig.leftovers()).toEqual(NOTHING);
    expect(rig.records).toHaveLength(1);
  });

  test('check 4: with no device the countdown reaches 0 at 30 s', async () => {
    const rig = new Rig();
    rig.phone.remove();
    rig.start();
    expect(rig.session).toMatchObject({ state: 'waiting', secondsLeft: 30 });
    await advance(29_999);
    expect(rig.session).toMatchObject({ state: 'waiting', secondsLeft: 1 });
    await advance(1);
    expect(rig.session).toMatchObject({ state: 'failed', secondsLeft: 0 });
    expect(describeSession(rig.session!).title).toContain('no device');
    expect(await rig.leftovers()).toEqual(NOTHING);
  });

  test.each([0, 2500])('check 5: Cast again waits at once, and asks as a %i ms close ends', async (closeMs) => {
    const rig = new Rig();
    rig.phone.closeMs = closeMs;
    await rig.cast();
    rig.caster.repeat();
    expect(rig.outcome).toBe('waiting');
    expect(await rig.finish()).toBe('done');
    expect(rig.phone.requests.slice(1)).toEqual([{ at: rig.phone.sheets[0].closedAt! + 2 * BRIDGE_MS }]);
    expect(rig.records).toHaveLength(2);
  });

  test('check 6: a tag removed in the transfer is "moved away", with no record', async () => {
    const rig = new Rig(SIGN);
    rig.start('noise');
    await rig.until(() => rig.session!.bytesSent > 10_000);
    rig.phone.remove();
    expect(await rig.finish()).toBe('moved-away');
    expect(describeSession(rig.session!).title).toContain('moved away');
    expect(await rig.leftovers()).toEqual(NOTHING);
    expect(rig.records).toEqual([]);
  });

  test('check 7: a six-color device gets a 4-bit frame though grayscale was previewed', async () => {
    const rig = new Rig('demo-color6');
    expect(await rig.cast(3, 'demo-gray4')).toBe('done');
    expect(adjustmentNote(rig.session!)).toBe('Adjusted for Demo Color');
    expect(rig.phone.sheets[0].texts).toContainEqual(expect.stringMatching(/^Adjusted for Demo Color/));
    expect(rig.session!.bytesSent).toBe((400 * 600) / 2);
    expect(shows(rig.tag, 'demo-color6', 3)).toBe(true);
  });
});

describe('time limits', () => {
  test.each([100, 103, 202])('a long redraw cut with error %i is unconfirmed, with no record', async (cutCode) => {
    const rig = new Rig(SIGN);
    Object.assign(rig.phone, { pendingRefreshSurvives: false, cutCode });
    expect(await rig.cast('noise')).toBe('unconfirmed');
    expect(rig.records).toEqual([]);
    expect(rig.phone.commands.filter(isRefresh)).toHaveLength(1);

    rig.phone.pendingRefreshSurvives = true;
    rig.caster.repeat();
    expect(await rig.finish()).toBe('done');
    expect(shows(rig.tag, SIGN, 'noise')).toBe(true);
  });

  test.each([
    [true, 'no-device'],
    [false, 'time-limit'],
  ])('a tag that only brushes past, where polling resets the 20 s is %s, ends as %s', async (resets, outcome) => {
    const rig = new Rig();
    rig.phone.pollingResetsContact = resets;
    rig.phone.onCommand = () => rig.phone.remove();
    expect(await rig.cast()).toBe(outcome);
  });

  test('a redraw that overruns the 60 s is unconfirmed', async () => {
    const rig = new Rig(SIGN);
    rig.tag.refreshMs = 61_000;
    expect(await rig.cast()).toBe('unconfirmed');
    expect(rig.records).toEqual([]);
  });

  test.each([
    ['case-4.0-color4', 0, 1],
    ['case-4.0-color4', 29_000, 2],
    ['demo-color6', 0, 1],
    ['demo-color6', 29_000, 2],
  ])('%s touched after %i ms is cast in %i session(s)', async (modelId, touchMs, sessions) => {
    const rig = new Rig(modelId);
    rig.phone.remove();
    rig.start('noise');
    await advance(touchMs);
    rig.phone.place(rig.tag);
    expect(await rig.finish()).toBe('done');
    expect(rig.phone.sheets).toHaveLength(sessions);
    expect(rig.phone.commands.filter(isRefresh)).toHaveLength(1);
    expect(shows(rig.tag, modelId, 'noise')).toBe(true);
  });
});

describe('casting again', () => {
  test('200 casts in a row succeed with the tag never leaving', async () => {
    const rig = new Rig();
    for (let picture = 0; picture < 200; picture++) {
      expect([await rig.cast(picture), shows(rig.tag, SMALL, picture)]).toEqual(['done', true]);
    }
    expect(rig.records).toHaveLength(200);
    expect(rig.phone.requests).toHaveLength(200);
    expect(await rig.leftovers()).toEqual(NOTHING);
  });

  test('ten pictures are cast with the sheet closed between them', async () => {
    const rig = new Rig();
    for (let picture = 0; picture < 10; picture++) {
      expect([await rig.cast(picture), shows(rig.tag, SMALL, picture)]).toEqual(['done', true]);
      rig.caster.dismiss();
    }
  });

  test('device A, then B, then A each get their own picture', async () => {
    const rig = new Rig();
    const other = tagOf('badge-3.7-color4');
    for (const [picture, tag] of [rig.tag, other, rig.tag].entries()) {
      rig.phone.place(tag);
      expect(await rig.cast(picture)).toBe('done');
    }
    expect(shows(other, 'badge-3.7-color4', 1)).toBe(true);
    expect(shows(rig.tag, SMALL, 2)).toBe(true);
  });

  test('no session opens before the tap, and a double tap opens one', async () => {
    const rig = new Rig();
    await advance(5000);
    expect(rig.phone.requests).toEqual([]);
    rig.start();
    expect(await rig.cast()).toBe('done');
    expect(rig.phone.requests).toHaveLength(1);
  });

  test('a close that is never confirmed ends in advice, and Retry works once the system lets go', async () => {
    const rig = new Rig();
    rig.phone.closeMs = Infinity;
    expect(await rig.cast(1)).toBe('done');
    expect(await rig.cast(2)).toBe('nfc-stuck');
    expect(await rig.leftovers()).toEqual({ session: true, timers: 0 });
    rig.phone.confirmClose();
    rig.caster.repeat();
    expect(await rig.finish()).toBe('done');
    expect(shows(rig.tag, SMALL, 2)).toBe(true);
  });

  test('a close slower than its limit is waited out', async () => {
    const rig = new Rig();
    rig.phone.closeMs = 7000;
    await rig.cast(1);
    expect(await rig.cast(2)).toBe('done');
    expect(rig.phone.requests[1].refusal).toBe('Duplicated registration');
  });

  test('error 203 after a cut is retried with growing pauses', async () => {
    const rig = new Rig();
    rig.start();
    await rig.until(() => rig.outcome === 'transferring');
    rig.phone.cut();
    expect(await rig.finish()).toBe('interrupted');
    expect(await rig.cast()).toBe('done');
    const [, first, second, third] = rig.phone.requests;
    expect([first.refusal, second.refusal]).toEqual(['NFCError:203', 'NFCError:203']);
    expect(third.at - second.at).toBeGreaterThan(second.at - first.at);
  });

  test('a system that stays busy is reported, and Retry works afterwards', async () => {
    const rig = new Rig();
    rig.phone.busyUntil = Infinity;
    expect(await rig.cast()).toBe('nfc-busy');
    rig.phone.busyUntil = 0;
    expect(await rig.cast()).toBe('done');
  });
});

describe("the system's sheet", () => {
  test('carries the prompt, progress and countdown, and closes with a tick', async () => {
    const rig = new Rig(SIGN);
    await rig.cast('noise');
    await advance(10);
    const [{ texts, closedBy }] = rig.phone.sheets;
    expect(texts[0]).toBe(PROMPT);
    expect(texts).toContainEqual(expect.stringMatching(/^Sending · [1-9]\d% · \d s$/));
    expect(texts.filter((text) => text.startsWith('Refreshing'))).toHaveLength(25);
    expect(texts).toContain('Refreshing, keep holding · 25 s');
    expect([texts.at(-1), closedBy]).toEqual(['Done', 'tick']);
  });

  test.each<[string, (rig: Rig) => unknown]>([
    ['no-device', (rig) => rig.phone.remove()],
    ['unsupported', (rig) => rig.phone.place(foreignTag)],
    ['unsupported', (rig) => rig.phone.place(foreignTag, 'mifare')],
    ['low-power', (rig) => (rig.tag.hasWeakField = true)],
    ['chunk-refused', (rig) => (rig.tag.packetsToRefuse = 4)],
    ['refresh-failed', (rig) => (rig.phone.onCommand = (command) => (isRefresh(command) ? [0x69, 0x86] : undefined))],
    ['moved-during-refresh', (rig) => setTimeout(() => rig.phone.remove(), 3000)],
  ])('closes with the error for %s, and Retry works (%#)', async (code, breakIt) => {
    const rig = new Rig();
    breakIt(rig);
    expect(await rig.cast()).toBe(code);
    const { title, advice } = describeSession(rig.session!);
    await advance(10);
    expect(rig.phone.sheets).toMatchObject([{ closedBy: 'error', errorText: `${title}. ${advice}` }]);
    expect(rig.records).toEqual([]);

    rig.phone.onCommand = null;
    rig.phone.place(tagOf(SMALL));
    rig.caster.repeat();
    expect(await rig.finish()).toBe('done');
  });

  describe.each(['waiting', 'transferring', 'refreshing'])('its Cancel while %s', (state) => {
    test.each([
      [200, 2500],
      [103, 0],
      [103, 2500],
      [100, 50],
    ])('is no failure when commands get %i and the event takes %i ms', async (code, eventAfterMs) => {
      const rig = new Rig();
      rig.start('noise');
      await rig.until(() => rig.outcome === state && rig.phone.hasSession);
      rig.phone.tapCancel(code, eventAfterMs);
      expect(await rig.finish()).toBe('closed');
      expect(rig.states).not.toContain('failed');
      expect(rig.records).toEqual([]);
      expect(await rig.cast()).toBe('done');
    });
  });

  test.each([
    ['inactive', 'done'],
    ['background', 'interrupted'],
  ])('an app that turns %s under it ends as %s', async (appState, outcome) => {
    const rig = new Rig();
    rig.start();
    rig.caster.onAppState(appState);
    expect(await rig.finish()).toBe(outcome);
    expect(await rig.leftovers()).toEqual(NOTHING);
  });
});

test.each([
  [true, 'ready'],
  [false, 'missing'],
])('a phone whose NFC support is %s reports %s', async (hasNfc, expected) => {
  const rig = new Rig();
  rig.phone.hasNfc = hasNfc;
  const availability = rig.link.availability();
  await advance(10);
  expect(await availability).toBe(expected);
});
