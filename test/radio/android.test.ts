import { advance, COMPRESSED, RAW, REFRESH, Rig, shows, SMALL, tagOf, UNLOCK } from './rig-android';

import { foreignTag } from '@/features/nfc/stand-in/stand-in-tag';

describe('acceptance', () => {
  test('check 3: a 400×300 four-colour device takes 30,000 bytes, and one record is saved', async () => {
    const rig = new Rig('sign-4.2-color4');
    expect(await rig.cast('noise', 'sign-4.2-color4')).toBe('done');
    expect(rig.states).toEqual(['waiting', 'connected', 'transferring', 'refreshing', 'done']);
    expect(rig.session).toMatchObject({ bytesSent: 30_000, bytesTotal: 30_000, adjusted: null });
    expect(rig.sent(RAW).flatMap((command) => command.slice(5))).toHaveLength(30_000);
    expect(shows(rig.tag, 'noise')).toBe(true);
    expect(rig.records).toHaveLength(1);
    // 120 chunks take 4.3 s, and progress is published on a 250 ms tick.
    expect(rig.updates.filter((session) => session.state === 'transferring').length).toBeLessThan(20);
    await rig.expectCleanClose();
  });

  test('check 4: with no device the countdown reaches 0 at 30 s', async () => {
    const rig = new Rig(null);
    const startedAt = Date.now();
    expect(await rig.cast()).toBe('no-device');
    expect(Date.now() - startedAt).toBe(30_000);
    const countdown = [...new Set(rig.updates.map((session) => session.secondsLeft))];
    expect(countdown).toEqual(Array.from({ length: 31 }, (_, elapsed) => 30 - elapsed));
    rig.nfc.place(rig.tag);
    expect(await rig.retry()).toBe('done');
    await rig.expectCleanClose();
  });

  test('check 5: "Cast again" is waiting in the same tick, and sends within 50 ms', async () => {
    const rig = new Rig();
    expect(await rig.cast()).toBe('done');
    const [tappedAt, sentBefore] = [Date.now(), rig.nfc.commands.length];
    rig.caster.repeat();
    expect(rig.outcome).toBe('waiting');
    expect(await rig.ending()).toBe('done');
    expect(rig.nfc.commands[sentBefore].at - tappedAt).toBeLessThanOrEqual(50);
    expect(rig.records).toHaveLength(2);
  });

  test('check 6: a tag removed in the transfer has moved away, and no record is saved', async () => {
    const rig = new Rig();
    rig.start('noise');
    await advance(5000, () => rig.session.bytesSent > 0);
    expect(rig.outcome).toBe('transferring');
    rig.nfc.place(null);
    expect(await rig.ending()).toBe('moved-away');
    expect(rig.records).toEqual([]);
    expect(rig.tag.screen).toBeNull();
    await rig.expectCleanClose();
  });

  test('check 7: a grey preview is adjusted for a six-colour device, and sent at 4 bits', async () => {
    const rig = new Rig('demo-color6');
    expect(await rig.cast(7, 'demo-gray4')).toBe('done');
    expect(rig.session.adjusted.model.modelId).toBe('demo-color6');
    expect(rig.session.bytesSent).toBe((400 * 600 * 4) / 8);
    expect(shows(rig.tag, 7)).toBe(true);
  });
});

describe('casting again', () => {
  test('200 casts in a row, with the tag announced once and no system tag screen', async () => {
    const rig = new Rig();
    expect(await rig.cast()).toBe('done');
    for (let picture = 2; picture <= 200; picture++) {
      const [tappedAt, sentBefore] = [Date.now(), rig.nfc.commands.length];
      rig.start(picture);
      expect(rig.outcome).toBe('waiting');
      expect(await rig.ending()).toBe('done');
      expect(rig.nfc.commands[sentBefore].at - tappedAt).toBeLessThanOrEqual(50);
      expect(shows(rig.tag, picture)).toBe(true);
    }
    expect(rig.records).toHaveLength(200);
    expect(rig.nfc).toMatchObject({ announcements: 1, systemTagScreens: 0 });
    await rig.expectCleanClose();
  });

  test.each([
    ['its handle is still good', { announces: 'once' }],
    ['it is announced again', { announces: 'at-once', goesStaleOnUnregister: true }],
    ['it is announced again late', { announces: 'late', goesStaleOnUnregister: true }],
  ])('ten pictures cast, with the sheet closed between them, when %s', async (_, switches) => {
    const rig = new Rig(SMALL, switches);
    for (let picture = 1; picture <= 10; picture++) {
      expect(await rig.cast(picture)).toBe('done');
      expect(shows(rig.tag, picture)).toBe(true);
      rig.caster.dismiss();
      await advance(picture % 2 ? 0 : 2000);
    }
    expect(rig.records).toHaveLength(10);
    await rig.expectCleanClose();
  });

  test('a stale tag that is not announced again keeps it waiting, and following the hint finds it', async () => {
    const rig = new Rig(SMALL, { goesStaleOnUnregister: true });
    expect(await rig.cast(1)).toBe('done');
    rig.caster.dismiss();
    rig.start(2);
    await advance(15_000);
    expect(rig.outcome).toBe('waiting');
    expect(rig.link.searchHint).toMatch(/lift it from the case and put it back/);
    rig.nfc.place(rig.tag);
    expect(await rig.ending()).toBe('done');
    expect(shows(rig.tag, 2)).toBe(true);
  });

  test('a tag that is never announced has the reader cycled once, after 3 s', async () => {
    const rig = new Rig(SMALL, { announces: 'never' });
    const cycles = () => rig.nfc.calls.filter((method) => method === 'unregisterTagEvent').length;
    rig.start();
    await advance(2999);
    expect(cycles()).toBe(0);
    expect(await rig.ending()).toBe('no-device');
    expect(cycles()).toBe(1);
  });

  test('device A, then B, then A', async () => {
    const rig = new Rig(null);
    const [a, b] = [tagOf(SMALL), tagOf('case-3.7-color4')];
    for (const [at, tag] of [a, b, a].entries()) {
      rig.nfc.place(tag);
      expect(await rig.cast(at + 1)).toBe('done');
    }
    expect([shows(a, 3), shows(b, 2)]).toEqual([true, true]);
    expect(rig.records.map(({ model }) => model.modelId)).toEqual([SMALL, 'case-3.7-color4', SMALL]);
  });
});

describe('the reader', () => {
  test('is off until a cast starts, and then in reader mode', async () => {
    const rig = new Rig();
    await advance(1000);
    expect(rig.nfc.calls).toEqual([]);
    await rig.cast();
    expect(rig.nfc.registration).toMatchObject({ isReaderModeEnabled: true, readerModeFlags: 0x181 });
  });

  test('serves one session for a double tap', async () => {
    const rig = new Rig();
    rig.start(1);
    expect(await rig.cast(2)).toBe('done');
    expect(rig.sent(REFRESH)).toHaveLength(1);
    expect(shows(rig.tag, 1)).toBe(true);
  });

  test.each([
    ['ready', { isEnabled: true }],
    ['off', { isEnabled: false }],
    ['missing', { hasNfc: false }],
  ])('reports NFC as %s', async (availability, switches) => {
    const answer = new Rig(null, switches).link.availability();
    await advance(10);
    expect(await answer).toBe(availability);
  });

  test.each(['before the first cast', 'between casts', 'while waiting'])(
    'NFC switched off %s is named, and Retry works once it is on',
    async (when) => {
      const rig = new Rig(when === 'while waiting' ? null : SMALL);
      if (when === 'between casts') await rig.cast(1);
      if (when === 'while waiting') {
        rig.start(2);
        await advance(1000);
      }
      rig.nfc.setEnabled(false);
      expect(await rig.cast(2)).toBe('nfc-off');
      rig.nfc.setEnabled(true);
      rig.nfc.place(rig.tag);
      expect(await rig.retry()).toBe('done');
      expect(shows(rig.tag, 2)).toBe(true);
    },
  );

  test('is armed again at once after NFC went off and on between casts', async () => {
    const rig = new Rig();
    await rig.cast();
    rig.nfc.setEnabled(false);
    rig.nfc.setEnabled(true);
    rig.start();
    await advance(1000);
    expect(rig.outcome).toBe('refreshing');
  });

  test.each([
    [300, 'done'],
    [1500, 'interrupted'],
  ])('%i ms in the background ends as %s', async (awayMs, outcome) => {
    const rig = new Rig();
    rig.start();
    await rig.reach('refreshing');
    rig.nfc.pause();
    rig.caster.onAppState('background');
    await advance(awayMs);
    rig.nfc.resume();
    rig.caster.onAppState('active');
    expect(await rig.ending()).toBe(outcome);
    expect(await rig.retry()).toBe('done');
  });
});

describe('each failure is named, and Retry works after it', () => {
  const isChunk = (command) => command[1] === COMPRESSED;

  test.each([
    ['a bank card', 'unsupported', ({ nfc }) => nfc.place(foreignTag)],
    ['a tag without ISO-DEP', 'unsupported', ({ nfc }) => nfc.place(foreignTag, { isIsoDep: false })],
    ['a weak field', 'low-power', ({ tag }) => (tag.hasWeakField = true)],
    ['a chunk refused four times', 'chunk-refused', ({ tag }) => (tag.packetsToRefuse = 4)],
    [
      'a chunk never answered',
      'chunk-refused',
      ({ nfc }) => (nfc.onCommand = (command) => (isChunk(command) ? 'silence' : undefined)),
    ],
    [
      'a redraw accepted but never begun',
      'refresh-failed',
      ({ nfc }) => (nfc.onCommand = (command) => (command[1] === REFRESH ? [0x90, 0] : undefined)),
    ],
    ['a redraw that never ends', 'refresh-failed', ({ tag }) => (tag.refreshMs = 600_000)],
    [
      'a tag removed in the redraw',
      'moved-during-refresh',
      ({ nfc }) => (nfc.onReply = (command) => void (command[1] === REFRESH && nfc.place(null))),
    ],
  ])('%s: %s', async (_, code, arrange) => {
    const rig = new Rig();
    arrange(rig);
    expect(await rig.cast()).toBe(code);
    expect(rig.records).toEqual([]);

    const goodTag = tagOf(SMALL);
    Object.assign(rig.nfc, { onCommand() {}, onReply() {} }).place(goodTag);
    expect(await rig.retry()).toBe('done');
    expect(shows(goodTag, 1)).toBe(true);
    await rig.expectCleanClose();
  });

  test('a chunk refused three times still casts', async () => {
    const rig = new Rig();
    rig.tag.packetsToRefuse = 3;
    expect(await rig.cast()).toBe('done');
    expect(shows(rig.tag, 1)).toBe(true);
  });

  test('a tag briefly lost in the upload still casts', async () => {
    const rig = new Rig();
    rig.nfc.onCommand = (command) => (isChunk(command) && rig.sent(COMPRESSED).length === 2 ? 'silence' : undefined);
    expect(await rig.cast()).toBe('done');
    expect(rig.sent(COMPRESSED)[2]).toEqual(rig.sent(COMPRESSED)[1]);
    expect(shows(rig.tag, 1)).toBe(true);
  });

  test('an unlock that goes unanswered is not repeated', async () => {
    const rig = new Rig();
    rig.nfc.onCommand = (command) => (command[1] === UNLOCK ? 'silence' : undefined);
    expect(await rig.cast()).not.toBe('done');
    expect(rig.sent(UNLOCK)).toHaveLength(1);
  });
});
