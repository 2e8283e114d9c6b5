// What owners have published of real tags, each played as far as the owner would go on.
import { advance, ASK_BUSY, CASE, isAndroid, REFRESH, Rig, shows, SIGN, tagOf, UNLOCK } from '../rig';

test('a tag says busy from power-up until a polled refresh has ended, and after a held one', async () => {
  const rig = new Rig(CASE);
  const busyByte = (tag) => tag.answer(Uint8Array.of(0xf0, ASK_BUSY, 0, 0, 1)).reply[0];
  expect(busyByte(tagOf(CASE))).toBe(1);
  rig.onChange = ({ state }) => state === 'done' && expect(busyByte(rig.tag)).toBe(isAndroid ? 0 : 1);
  expect(await rig.cast()).toBe('done');
});

test.each([CASE, SIGN])('Retry sends at once to a %s that was lifted in its redraw and put back', async (modelId) => {
  const rig = new Rig(modelId);
  rig.start();
  await rig.reach('refreshing');
  await advance(4000);
  rig.phone.place(null);
  await rig.ending();
  expect(rig.words).toMatch(/moved away.*half drawn/);
  rig.phone.place(rig.tag);
  rig.caster.repeat();
  // An iPhone takes 2.5 s to close its last session.
  await advance(isAndroid ? 1000 : 3500, () => rig.outcome === 'transferring');
  expect([rig.outcome, await rig.ending(), shows(rig.tag, 1)]).toEqual(['transferring', 'done', true]);
});

test('68CA to the refresh fails at once as too little power, and the next touch casts', async () => {
  const rig = new Rig(CASE);
  rig.tag.behaviour.weakRefreshes = 1;
  expect([await rig.cast(), rig.sent(REFRESH).length, rig.sent(ASK_BUSY)]).toEqual(['low-power', 1, []]);
  expect(performance.now() - rig.phone.commands.at(-1).at).toBeLessThan(1000);
  expect(rig.words).not.toContain('half drawn');
  expect([await rig.retry(), shows(rig.tag, 1)]).toEqual(['done', true]);
});

test('6502 to one unlock is followed by another', async () => {
  const rig = new Rig(SIGN);
  rig.phone.onCommand = (command) => (command[1] === UNLOCK && rig.sent(UNLOCK).length === 1 ? [0x65, 0x02] : null);
  expect([await rig.cast(), rig.sent(UNLOCK).length]).toEqual(['done', 2]);
});

test.each([{ isAlwaysBusy: true }, { isAlwaysBusy: true, isSpoiledByPolls: true }])(
  'a panel with %o is confirmed in its own time from its second cast on',
  async (behaviour) => {
    const rig = new Rig(CASE);
    Object.assign(rig.tag, { refreshMs: 18_000 }).behaviour = { ...rig.tag.behaviour, ...behaviour };
    expect(await rig.cast(1)).toBe(isAndroid ? 'unconfirmed' : 'done');
    for (const picture of [2, 3]) {
      const startedAt = performance.now();
      expect([await rig.cast(picture), shows(rig.tag, picture)]).toEqual(['done', true]);
      expect(performance.now() - startedAt).toBeLessThan(22_000);
    }
  },
);

test('one early end that passes for Done does not make a still earlier one pass', async () => {
  const rig = new Rig(CASE);
  const outcomes = [];
  for (const endsAfterMs of [7000, 3200, 1200]) {
    rig.tag.refreshMs = endsAfterMs;
    await rig.cast();
    outcomes.push(rig.words.split('.')[0]);
  }
  expect(outcomes).toEqual(['Done', 'Sent but not confirmed', 'Sent but not confirmed']);
});
