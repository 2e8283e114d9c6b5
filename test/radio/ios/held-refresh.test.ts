// The iPhone's refresh answers when the redraw has ended, or so it should.
import { ASK_BUSY, CASE, REFRESH, REFUSAL, Rig, shows, SIGN, SMALL } from '../rig';

function rigFor(modelId, refreshMs, heldRefresh = {}, acceptMs = 1000) {
  const rig = new Rig(modelId);
  Object.assign(rig.tag, { refreshMs }).behaviour.acceptMs = acceptMs;
  Object.assign(rig.tag.behaviour.heldRefresh, heldRefresh);
  return rig;
}

test('a 25 s redraw outlasts the 20 s of contact', async () => {
  const rig = new Rig(SIGN);
  expect([await rig.cast('noise'), shows(rig.tag, 'noise'), rig.refreshForms]).toEqual(['done', true, ['held']]);
});

test.each([[[]], [[0]]])('an answer of %j after a third of the redraw time is Done', async (data) => {
  const rig = rigFor(CASE, 6700, { data });
  expect([await rig.cast(), shows(rig.tag, 1), rig.sent(ASK_BUSY).length]).toEqual(['done', true, 0]);
  expect(rig.learnedMs).toBeCloseTo(6700, -2);
});

test.each([
  ['9000 after 1 s', { isEarly: true }, 1000],
  ['9000 after 6.5 s', { isEarly: true }, 6500],
  ['68CB after 30 s', { status: 0x68cb }, 1000],
])('%s with nothing drawn is not Done, and keeps no record', async (_, behaviour, acceptMs) => {
  const rig = rigFor(CASE, 30_000, { ...behaviour, draws: false }, acceptMs);
  expect([await rig.cast(), rig.records, rig.tag.screen]).toEqual(['redraw-time-limit', [], null]);
  expect(rig.learnedMs).toBeNull();
});

test('Retry then polls, which such a tag does draw for', async () => {
  const rig = rigFor('badge-3.7-color4', 15_000, { isEarly: true, draws: false });
  expect([await rig.cast(), await rig.retry(), shows(rig.tag, 1)]).toEqual(['redraw-time-limit', 'done', true]);
  expect(rig.refreshForms).toEqual(['held', 'polled']);
});

test('but not where the polls would be cut off', async () => {
  const rig = rigFor(SIGN, 25_000, { isEarly: true, draws: false });
  await rig.cast();
  await rig.retry();
  expect(rig.refreshForms).toEqual(['held', 'held']);
});

test('a form that has given a Done is kept through an unconfirmed cast', async () => {
  const rig = rigFor(CASE, 10_000);
  await rig.cast();
  rig.tag.behaviour.heldRefresh.data = [1];
  expect([await rig.retry(), await rig.retry()]).not.toContain('done');
  expect(rig.refreshForms).toEqual(['held', 'held', 'held']);
});

test.each([
  ['01 9000 late in the redraw', [1], 10_000],
  ['9000 at its start', [], 1000],
])('%s is polled to its end', async (_, data, acceptMs) => {
  const rig = rigFor(CASE, 15_000, { isEarly: true, data }, acceptMs);
  expect([await rig.cast(), shows(rig.tag, 1)]).toEqual(['done', true]);
});

test('a short redraw is polled, since a third of it is no longer than an acceptance', async () => {
  const rig = rigFor(SMALL, 5000, { isEarly: true, draws: false }, 2300);
  expect([await rig.cast(), shows(rig.tag, 1), rig.refreshForms]).toEqual(['done', true, ['polled']]);
});

test('a panel that is quicker than listed is Done once its owner has said that it looks right', async () => {
  const rig = rigFor(CASE, 4000);
  expect([await rig.cast(1), shows(rig.tag, 1)]).toEqual(['redraw-time-limit', true]);
  rig.caster.approveRedraw();
  expect(rig.learnedMs).toBeCloseTo(4000, -2);
  expect([await rig.cast(2), rig.records.length]).toEqual(['done', 2]);
});

test('but a mere acceptance teaches nothing, whatever the owner says', async () => {
  const rig = rigFor(SIGN, 25_000, { isEarly: true, draws: false });
  await rig.cast(1);
  rig.caster.approveRedraw();
  expect([await rig.cast(2), rig.learnedMs]).toEqual(['redraw-time-limit', null]);
});

test.each([100, 103, 202])('a phone that cuts it with error %i leaves the owner to settle it', async (cutCode) => {
  const rig = new Rig(SIGN, { pendingRefreshSurvives: false, cutCode });
  expect(await rig.cast('noise')).toBe('redraw-time-limit');
  expect(rig.words).toMatch(/^Sent but not confirmed. The iPhone ran out of time. The picture may be half drawn/);
  rig.caster.approveRedraw();
  expect([rig.outcome, rig.records.length, rig.learnedMs]).toEqual(['done', 1, null]);
});

test('a redraw that overruns the 60 s is unconfirmed', async () => {
  const rig = rigFor(SIGN, 61_000);
  expect([await rig.cast(), rig.records]).toEqual(['redraw-time-limit', []]);
});

test('one unanswered poll near the cut does not end a redraw that goes on', async () => {
  const rig = rigFor(CASE, 18_600, { isEarly: true, data: [1] });
  rig.tag.behaviour.glitches = [{ answer: 'silence', polls: 1, afterMs: 17_500 }];
  expect([await rig.cast(), shows(rig.tag, 1)]).toEqual(['done', true]);
});

test.each([17_500, 24_000])('a tag taken away after %i ms has moved away, though the cut follows', async (ms) => {
  const rig = new Rig(SIGN);
  setTimeout(() => rig.phone.place(null), ms);
  expect(await rig.cast()).toBe('redraw-moved-away');
});

test('a panel that is far slower than listed has one redraw polled into the cut, and no more', async () => {
  const rig = rigFor(SMALL, 25_000);
  expect([await rig.cast(1), await rig.cast(2)]).toEqual(['redraw-time-limit', 'done']);
  expect(rig.refreshForms).toEqual(['polled', 'held']);
});

describe('a refused one', () => {
  function refusedOnce(allowedMs: number, refreshMs = allowedMs) {
    const rig = rigFor(SMALL, refreshMs);
    rig.allowRedraw(allowedMs);
    rig.phone.onCommand = (command) => (command[1] === REFRESH && rig.refreshForms.length === 1 ? REFUSAL : undefined);
    return rig;
  }

  test('is followed at once by a polled one, with a true count', async () => {
    const rig = refusedOnce(18_000);
    expect([await rig.cast(), rig.phone.sheets.length, ...rig.refreshForms]).toEqual(['done', 1, 'held', 'polled']);
    const counts = rig.updates.filter(({ at, session }) => session.hold && at > performance.now() - 18_000);
    const errors = counts.map(({ at, session }) => session.hold.secondsLeft - (performance.now() - at) / 1000);
    expect(Math.max(...errors.map(Math.abs))).toBeLessThanOrEqual(1);
  });

  test('is tried again at the next cast if the polls were cut off', async () => {
    const rig = refusedOnce(15_000, 22_000);
    expect([await rig.cast(), await rig.retry()]).toEqual(['redraw-time-limit', 'done']);
    expect(rig.refreshForms).toEqual(['held', 'polled', 'held']);
  });
});
