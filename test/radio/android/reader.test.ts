import { advance, COMPRESSED, RAW, Rig, shows, SMALL, tagOf } from '../rig';

/** From the tap to the first command, for a cast that must succeed. */
async function msToFirstCommand(rig: Rig, picture: number) {
  const [tappedAt, sentBefore] = [performance.now(), rig.phone.commands.length];
  expect([await rig.cast(picture), shows(rig.tag, picture)]).toEqual(['done', true]);
  return rig.phone.commands[sentBefore].at - tappedAt;
}

/** A case that the system has long since found. */
async function fittedRig(switches = {}) {
  const rig = new Rig(SMALL, switches);
  await advance(5000);
  return rig;
}

const cycles = ({ phone }: Rig) => phone.calls.filter((method) => method === 'unregisterTagEvent').length;

describe('a fitted case', () => {
  test.each([
    ["Android's own behaviour", {}, 400],
    ['old handles that still reach it', { takesOldHandles: true }, 400],
    ['quick discovery', { discoveryMs: 20 }, 400],
    ['an announcement whenever the reader comes on', { announces: 'when-on' }, 400],
    ['a busy JavaScript thread', { resultDelayMs: 60, discoveryMs: 40 }, 1000],
    ['slow discovery', { discoveryMs: 2000 }, 2200],
  ])('gets its first command in time with %s, ten pictures in a row', async (_, switches, limitMs) => {
    const rig = await fittedRig(switches);
    for (const [picture, closedMs] of [0, 1, 50, 140, 150, 160, 300, 1000, 5000, 60_000].entries()) {
      expect(await msToFirstCommand(rig, picture)).toBeLessThanOrEqual(limitMs);
      rig.caster.dismiss();
      await advance(closedMs);
    }
    await rig.expectCleanClose();
  });

  test('gets it within 50 ms of "Cast again", 20 times, with one announcement and no system screen', async () => {
    const rig = await fittedRig();
    rig.phone.systemTagScreens = 0;
    await rig.cast();
    for (let picture = 2; picture <= 20; picture++) {
      expect(await msToFirstCommand(rig, picture)).toBeLessThanOrEqual(50);
    }
    expect(rig.phone).toMatchObject({ announcements: 1, systemTagScreens: 0 });
  });

  test('gets it within 400 ms of a Retry after the app was left', async () => {
    const rig = await fittedRig();
    await rig.cast();
    rig.phone.pause();
    await advance(2000);
    rig.phone.resume();
    expect(await msToFirstCommand(rig, 2)).toBeLessThanOrEqual(400);
  });

  test('is redrawn through an old handle, although the system then checks for it every 125 ms', async () => {
    const rig = await fittedRig({ takesOldHandles: true });
    await rig.cast();
    rig.phone.pause();
    await advance(2000);
    rig.phone.resume();
    expect(await msToFirstCommand(rig, 2)).toBeLessThanOrEqual(50);
    expect(rig.phone.announcements).toBe(1);
  });

  test('that is announced only once is reached by its old handle', async () => {
    const rig = new Rig(SMALL, { announces: 'once', dropsTagWithReader: false, discoveryMs: 20 });
    for (let picture = 1; picture <= 3; picture++) {
      expect(await msToFirstCommand(rig, picture)).toBeLessThanOrEqual(700);
      rig.caster.dismiss();
    }
  });

  test('that is neither announced again nor reached is found by following the hint', async () => {
    const rig = new Rig(SMALL, { announces: 'once', discoveryMs: 20 });
    expect(await rig.cast(1)).toBe('done');
    rig.caster.dismiss();
    rig.start(2);
    await advance(15_000);
    expect(rig.outcome).toBe('waiting');
    expect(rig.link.searchHint).toMatch(/lift it from the case and put it back/);
    rig.phone.place(rig.tag);
    expect([await rig.ending(), shows(rig.tag, 2)]).toEqual(['done', true]);
  });
});

describe('the reader', () => {
  test('is in reader mode, and is not cycled for a tag that comes at once', async () => {
    const rig = new Rig(SMALL, { discoveryMs: 20 });
    await rig.cast();
    expect(rig.phone.registration).toMatchObject({ isReaderModeEnabled: true, readerModeFlags: 0x181 });
    expect(cycles(rig)).toBe(0);
  });

  test('is cycled after a moment and again after 3 s, and then no more', async () => {
    const rig = new Rig(SMALL, { announces: 'never' });
    rig.start();
    await advance(3000);
    expect(cycles(rig)).toBe(1);
    await advance(500);
    expect(cycles(rig)).toBe(2);
    expect([await rig.ending(), cycles(rig)]).toEqual(['no-device', 2]);
  });

  test('is cycled for a tag that connects and stays silent', async () => {
    const rig = new Rig(SMALL, { discoveryMs: 20 });
    rig.phone.onCommand = () => (cycles(rig) === 0 ? 'silence' : undefined);
    expect(await rig.cast()).toBe('done');
  });

  describe.each([false, true])(
    'after a tag has brushed past, where its stale handle connecting is %s',
    (holdsGoneTag) => {
      async function brushedAt(ms: number) {
        const rig = new Rig(null, { holdsGoneTag });
        rig.start();
        await advance(ms);
        rig.phone.place(rig.tag);
        await advance(1000, () => rig.phone.commands.length > 0);
        rig.phone.place(null);
        rig.phone.calls.length = 0;
        return rig;
      }

      test('is cycled twice, and then the handle is left alone', async () => {
        const rig = await brushedAt(5000);
        expect([await rig.ending(), cycles(rig)]).toEqual(['no-device', 2]);
        expect(rig.phone.calls.filter((method) => method === 'connect').length).toBeLessThan(10);
      });

      test.each([500, 5000])('%i ms into the search, finds it within 1.5 s of its return', async (ms) => {
        const rig = await brushedAt(ms);
        rig.phone.place(rig.tag);
        await advance(1500, () => rig.outcome !== 'waiting');
        expect([rig.outcome === 'waiting', await rig.ending()]).toEqual([false, 'done']);
      });
    },
  );

  test('reports NFC as off', async () => {
    const rig = new Rig(null);
    rig.phone.setEnabled(false);
    const answer = rig.link.availability();
    await advance(10);
    expect(await answer).toBe('off');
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
      rig.phone.setEnabled(false);
      expect(await rig.cast(2)).toBe('nfc-off');
      rig.phone.setEnabled(true);
      rig.phone.place(rig.tag);
      expect([await rig.retry(), shows(rig.tag, 2)]).toEqual(['done', true]);
    },
  );

  test('is armed again at once after NFC went off and on between casts', async () => {
    const rig = new Rig();
    await rig.cast();
    rig.phone.setEnabled(false);
    rig.phone.setEnabled(true);
    await advance(1000);
    expect(await msToFirstCommand(rig, 2)).toBeLessThanOrEqual(400);
  });

  test.each([
    [300, false, 'done'],
    [300, true, 'redraw-moved-away'],
    [1500, true, 'redraw-interrupted'],
  ])('%i ms in the background, where that dropping the tag is %s, ends as %s', async (awayMs, drops, outcome) => {
    const rig = new Rig(SMALL, { dropsTagWithReader: drops, discoveryMs: 20 });
    rig.start();
    await rig.reach('refreshing');
    rig.phone.pause();
    rig.caster.onAppState('background');
    await advance(awayMs);
    rig.phone.resume();
    rig.caster.onAppState('active');
    expect(await rig.ending()).toBe(outcome);
    expect(await rig.retry()).toBe('done');
  });
});

describe('a packet that is never answered', () => {
  test('by a tag that is still there is a refusal, and the picture goes in another form', async () => {
    const rig = new Rig();
    rig.phone.onCommand = (command) => (command[1] === COMPRESSED ? 'silence' : undefined);
    expect([await rig.cast(), shows(rig.tag, 1)]).toEqual(['done', true]);
  });

  test('is not sent to another tag that has taken its place', async () => {
    const rig = new Rig(SMALL, { discoveryMs: 20 });
    const other = tagOf('case-3.7-color4');
    rig.phone.onCommand = (command) => {
      if (command[1] === COMPRESSED && rig.sent(COMPRESSED).length === 1) rig.phone.place(other);
    };
    expect([await rig.cast(), rig.sent(RAW)]).toEqual(['moved-away', []]);
  });
});
