// The iPhone's refresh answers when the redraw has ended, or so it should.
import { ASK_BUSY, CASE, REFRESH, REFUSAL, Rig, shows, SIGN, SMALL } from '../rig';

const forms = (rig: Rig) => rig.sent(REFRESH).map((command) => (command[3] === 0 ? 'held' : 'polled'));

describe.each([true, false])('where a pending refresh outlasting 20 s is %s', (pendingRefreshSurvives) => {
  function rigFor(modelId, refreshMs, heldRefresh = {}, acceptMs = 1000) {
    const rig = new Rig(modelId, { pendingRefreshSurvives });
    Object.assign(rig.tag, { refreshMs }).habits.acceptMs = acceptMs;
    Object.assign(rig.tag.habits.heldRefresh, heldRefresh);
    return rig;
  }

  test.each([[[]], [[0]]])('an answer of %j after a third of the redraw time is Done', async (data) => {
    const rig = rigFor(CASE, 6700, { data });
    expect([await rig.cast(), shows(rig.tag, 1), rig.sent(ASK_BUSY).length]).toEqual(['done', true, 0]);
    expect(rig.redrawMs.get(CASE)).toBeCloseTo(6700, -2);
  });

  test.each([1000, 6500])('9000 after %i ms with nothing drawn is not Done, and keeps no record', async (ms) => {
    const rig = rigFor(CASE, 15_000, { isEarly: true, draws: false }, ms);
    expect([await rig.cast(), rig.records, rig.tag.screen]).toEqual(['unconfirmed', [], null]);
    expect(rig.redrawMs.size).toBe(0);
  });

  test('Retry then polls, which such a tag does draw for', async () => {
    const rig = rigFor('badge-3.7-color4', 15_000, { isEarly: true, draws: false });
    expect([await rig.cast(), await rig.retry(), shows(rig.tag, 1)]).toEqual(['unconfirmed', 'done', true]);
    expect(forms(rig)).toEqual(['held', 'polled']);
  });

  test('but not where the polls would be cut off', async () => {
    const rig = rigFor(SIGN, 25_000, { isEarly: true, draws: false });
    expect([await rig.cast(), await rig.retry()]).toEqual(['unconfirmed', 'unconfirmed']);
    expect(forms(rig)).toEqual(['held', 'held']);
  });

  test.each([
    ['01 9000 late in the redraw', CASE, 15_000, [1], 10_000],
    ['9000 at its start', CASE, 15_000, [], 1000],
  ])('%s is polled to its end', async (_, modelId, refreshMs, data, acceptMs) => {
    const rig = rigFor(modelId, refreshMs, { isEarly: true, data }, acceptMs);
    expect([await rig.cast(), shows(rig.tag, 1)]).toEqual(['done', true]);
  });

  test('a short redraw is polled, since a third of it is no longer than an acceptance', async () => {
    const rig = rigFor(SMALL, 5000, { isEarly: true, draws: false }, 2300);
    expect([await rig.cast(), shows(rig.tag, 1), forms(rig)]).toEqual(['done', true, ['polled']]);
  });

  test('01 9000 with no busy after it is unconfirmed', async () => {
    expect(await rigFor(CASE, 15_000, { data: [1] }).cast()).toBe('unconfirmed');
  });

  test('a panel that is quicker than assumed is Done once its owner has said that it looks right', async () => {
    const rig = rigFor(CASE, 4000);
    expect([await rig.cast(1), shows(rig.tag, 1)]).toEqual(['unconfirmed', true]);
    rig.caster.vouch();
    expect(rig.redrawMs.get(CASE)).toBeCloseTo(4000, -2);
    expect([await rig.cast(2), rig.records.length]).toEqual(['done', 2]);
  });

  test('but a mere acceptance teaches nothing, whatever the owner says', async () => {
    const rig = rigFor(SIGN, 25_000, { isEarly: true, draws: false });
    await rig.cast(1);
    rig.caster.vouch();
    expect([await rig.cast(2), rig.redrawMs.size]).toEqual(['unconfirmed', 0]);
  });

  test('a 25 s redraw is Done only if it does', async () => {
    const rig = rigFor(SIGN, 25_000);
    const expected = pendingRefreshSurvives ? ['done', true, 1] : ['unconfirmed', false, 0];
    expect([await rig.cast('noise'), shows(rig.tag, 'noise'), rig.records.length]).toEqual(expected);
    expect(forms(rig)).toEqual(['held']);
  });
});

test.each([100, 103, 202])('a redraw cut with error %i is unconfirmed, which its owner can settle', async (cutCode) => {
  const rig = new Rig(SIGN, { pendingRefreshSurvives: false, cutCode });
  expect(await rig.cast('noise')).toBe('unconfirmed');
  expect(rig.words).toMatch(/^Sent but not confirmed. The picture may be half drawn. iPhone's time limit/);
  rig.caster.vouch();
  expect([rig.outcome, rig.records.length, rig.redrawMs.size]).toEqual(['done', 1, 0]);
});

test('a redraw that overruns the 60 s is unconfirmed', async () => {
  const rig = new Rig(SIGN);
  rig.tag.refreshMs = 61_000;
  expect([await rig.cast(), rig.records]).toEqual(['unconfirmed', []]);
});

test('one unanswered poll near the cut does not end a redraw that goes on', async () => {
  const rig = new Rig(CASE);
  rig.tag.refreshMs = 18_600;
  Object.assign(rig.tag.habits, { glitches: [{ answer: 'silence', polls: 1, afterMs: 17_500 }] });
  rig.tag.habits.heldRefresh = { isEarly: true, draws: true, data: [1] };
  expect([await rig.cast(), shows(rig.tag, 1)]).toEqual(['done', true]);
});

test.each([17_500, 24_000])('a tag taken away after %i ms has moved away, though the cut follows', async (ms) => {
  const rig = new Rig(SIGN);
  setTimeout(() => rig.phone.place(null), ms);
  expect(await rig.cast()).toBe('moved-away');
});

test('a time that was learned too short has one redraw polled into the cut, and no more', async () => {
  const rig = new Rig(SIGN);
  rig.redrawMs.set(SIGN, 4000);
  expect([await rig.cast(1), await rig.cast(2), ...forms(rig)]).toEqual(['unconfirmed', 'done', 'polled', 'held']);
});

describe('a refused one', () => {
  function refusedOnce(expectedMs: number, refreshMs = expectedMs) {
    const rig = new Rig(SMALL);
    rig.redrawMs.set(SMALL, expectedMs);
    rig.tag.refreshMs = refreshMs;
    rig.phone.onCommand = (command) => (command[1] === REFRESH && forms(rig).length === 1 ? REFUSAL : undefined);
    return rig;
  }

  test.each([
    [10_000, 1],
    [18_000, 2],
  ])('is followed by a polled redraw of %i ms in session %i, with a true count', async (ms, sessions) => {
    const rig = refusedOnce(ms);
    expect([await rig.cast(), rig.phone.sheets.length, ...forms(rig)]).toEqual(['done', sessions, 'held', 'polled']);
    const counts = rig.updates.filter(({ at, session }) => session.hold && at > performance.now() - ms);
    const errors = counts.map(({ at, session }) => session.hold.secondsLeft - (performance.now() - at) / 1000);
    expect(Math.max(...errors.map(Math.abs))).toBeLessThanOrEqual(1);
  });

  test('is tried again at the next cast if the polls were cut off', async () => {
    const rig = refusedOnce(15_000, 22_000);
    expect([await rig.cast(), await rig.retry(), ...forms(rig)]).toEqual([
      'unconfirmed',
      'done',
      'held',
      'polled',
      'held',
    ]);
  });
});
