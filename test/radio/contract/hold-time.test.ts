import { advance, CASE, RAW, Rig, SIGN, SMALL } from '../rig';

/** One undisturbed cast: the most that its time to hold ever rose, and was ever out by, in seconds. */
async function watchHold(rig: Rig, picture) {
  rig.updates.length = 0;
  expect(await rig.cast(picture)).toBe('done');
  const shown = rig.updates.filter(({ session }) => session.hold);
  const left = shown.map(({ session }) => session.hold.secondsLeft);
  const transferAt = rig.updates.find(({ session }) => session.state === 'transferring').at;
  return {
    shownAfterMs: shown[0].at - transferAt,
    rise: Math.max(...left.map((seconds, at) => seconds - Math.min(...left.slice(0, at + 1)))),
    error: Math.max(...shown.map(({ at }, index) => Math.abs(left[index] - (performance.now() - at) / 1000))),
  };
}

describe.each([
  ['as published', {}, 1],
  ['a quicker panel', {}, 0.6],
  ['a slower panel', {}, 1.25],
  ['a slower phone', { commandMs: 60 }, 1],
  ['a quicker phone', { commandMs: 20 }, 1],
])('the time left to hold, with %s', (_, switches, redrawShare) => {
  test.each([
    [SMALL, 1],
    [CASE, 'noise'],
    [SIGN, 'half noise'],
    ['case-4.0-color4', 'half noise'],
  ])('never rises by 2 s on %s, and is within 2 s from the second cast on', async (modelId, picture) => {
    const rig = new Rig(modelId, switches);
    rig.tag.refreshMs *= redrawShare;
    const casts = [await watchHold(rig, picture), await watchHold(rig, picture), await watchHold(rig, 'half noise')];
    expect(Math.max(...casts.map(({ rise }) => rise))).toBeLessThanOrEqual(2);
    expect(Math.max(...casts.map(({ shownAfterMs }) => shownAfterMs))).toBeLessThanOrEqual(750);
    expect(Math.max(casts[1].error, casts[2].error)).toBeLessThanOrEqual(2);
  });
});

test('the transfer countdown is the bytes left over the measured rate, however they compress', async () => {
  const rig = new Rig('case-4.0-color4');
  await rig.cast('half noise');
  const endedAt = rig.updates.find(({ session }) => session.state === 'refreshing').at;
  const transfer = rig.updates.filter(({ session }) => session.state === 'transferring');
  for (const { at, session } of transfer.slice(2)) {
    const bytesPerMs = session.bytesSent / (at - transfer[0].at);
    const byTheSpec = (session.bytesTotal - session.bytesSent) / bytesPerMs;
    // A tick falls within a command, which this rate counts as time with nothing sent.
    expect(Math.abs(session.deadlineAt - at - byTheSpec)).toBeLessThan(50 + byTheSpec / 10);
    expect(Math.abs(session.deadlineAt - endedAt)).toBeLessThan(100);
    expect(session.secondsLeft).toBeGreaterThanOrEqual(1);
  }
});

test('a command that times out does not blow up the counts', async () => {
  const rig = new Rig(SIGN);
  rig.phone.onCommand = (command) => (command[1] === RAW && rig.sent(RAW).length === 3 ? 'silence' : undefined);
  expect(await rig.cast('noise')).toBe('done');
  expect(Math.max(...rig.updates.map(({ session }) => session.hold?.secondsLeft ?? 0))).toBeLessThan(40);
});

test('the sheet says that the device will flicker, and when the redraw is overdue', async () => {
  const rig = new Rig();
  rig.tag.refreshMs = 9000;
  rig.start('noise');
  await rig.reach('transferring');
  expect(rig.words).toContain('Your device will flicker');
  await rig.reach('refreshing');
  await advance(5000);
  expect(rig.words).toContain('Your device will flicker');
  await advance(2000);
  expect(rig.words).toContain('longer than usual. Keep still');
});

test('the count follows a phone that has become slower since earlier casts', async () => {
  const rig = new Rig(SIGN);
  await rig.cast('noise');
  await rig.cast('noise');
  rig.phone.commandMs = 100;
  rig.start('noise');
  await advance(60_000, () => rig.session.bytesSent >= 15_000);
  expect(rig.session.secondsLeft).toBe(6);
});
