// Android keeps the field on while the Cast sheet shows, so a cancelled redraw can still be running at the next cast.
import { advance, COMPRESSED, DEVICE_INFO, LOW_POWER, MARKER, REFUSAL, Rig, shows, SIGN } from '../rig';

async function cancelledInRedraw(switches = {}, refreshMs = 25_000) {
  const rig = new Rig(SIGN, switches);
  rig.tag.refreshMs = refreshMs;
  rig.start('noise');
  await rig.reach('refreshing');
  await advance(2000);
  rig.caster.cancel();
  await advance(500);
  rig.updates.length = 0;
  return rig;
}

test('casting again waits it out, in its own words and with a true count', async () => {
  const rig = await cancelledInRedraw();
  rig.caster.repeat();
  await advance(1000);
  expect(rig.session).toMatchObject({ state: 'connected', isOutwaiting: true });
  expect(rig.words).toContain('Finishing the last redraw');
  await rig.reach('transferring');
  expect(shows(rig.tag, 'noise')).toBe(true);
  expect(await rig.ending()).toBe('done');

  const counts = rig.updates.filter(({ session }) => session.hold);
  const errors = counts.map(({ at, session }) => Math.abs(session.hold.secondsLeft - (performance.now() - at) / 1000));
  expect(counts[0].session.hold.secondsLeft).toBeGreaterThan(50);
  expect(Math.max(...errors)).toBeLessThanOrEqual(2);
  const transfer = rig.updates.filter(({ session }) => session.state === 'transferring');
  expect(Math.max(...transfer.map(({ session }) => session.secondsLeft))).toBe(5);
});

test('a slow one is waited out past its expected time, and through stray idles', async () => {
  const rig = await cancelledInRedraw({}, 40_000);
  rig.tag.habits.glitches = [{ answer: 'idle', polls: 2, afterMs: 0 }];
  rig.phone.onCommand = (command) => void (command[1] === COMPRESSED && expect(rig.tag.isDrawing).toBe(false));
  expect([await rig.cast(2), shows(rig.tag, 2)]).toEqual(['done', true]);
});

test('so is one that still says idle, in its first 3 s', async () => {
  const rig = await cancelledInRedraw();
  rig.tag.habits.idleAtFirstMs = 2900;
  expect([await rig.cast(2), shows(rig.tag, 2)]).toEqual(['done', true]);
});

test.each([
  [DEVICE_INFO, LOW_POWER],
  [DEVICE_INFO, REFUSAL],
  [MARKER, LOW_POWER],
])('a second in which instruction %i gets %j does not end the wait', async (instruction, reply) => {
  const rig = await cancelledInRedraw();
  const until = performance.now() + 1000;
  rig.phone.onCommand = (command) => (command[1] === instruction && performance.now() < until ? reply : undefined);
  expect(await rig.cast(2)).toBe('done');
});

test('Cancel in that wait says again that the picture may be half drawn', async () => {
  const rig = await cancelledInRedraw();
  rig.caster.repeat();
  await advance(1000);
  rig.caster.cancel();
  expect(rig.words).toContain('Cancelled. The picture may be half drawn');
});

test('there is nothing to wait for where the cancel cut its power', async () => {
  const rig = await cancelledInRedraw({ closeDropsPower: true });
  rig.caster.repeat();
  await advance(2000);
  expect(rig.outcome).toBe('transferring');
  expect(rig.updates.some(({ session }) => session.isOutwaiting)).toBe(false);
  expect([await rig.ending(), shows(rig.tag, 'noise')]).toEqual(['done', true]);
});

test('left alone, it is dropped by the presence check that the warning is for', async () => {
  const rig = await cancelledInRedraw();
  await advance(30_000);
  expect([rig.tag.screen === null, shows(rig.tag, 'noise')]).toEqual([false, false]);
});

test('a tag that is taken away in that wait may be half drawn too', async () => {
  const rig = await cancelledInRedraw();
  setTimeout(() => rig.phone.place(null), 1000);
  expect([await rig.retry(), rig.words]).toEqual(['moved-away', expect.stringContaining('may be half drawn')]);
});

test('its power is not cut for one unanswered command', async () => {
  const rig = await cancelledInRedraw();
  rig.phone.onCommand = () => (rig.phone.clearFaults(), 'silence');
  rig.caster.repeat();
  await rig.reach('transferring');
  expect(shows(rig.tag, 'noise')).toBe(true);
});
