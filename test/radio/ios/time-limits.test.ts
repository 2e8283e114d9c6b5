import { CASE, COMPRESSED, RAW, REFRESH, Rig, shows, SIGN, SMALL } from '../rig';

import { pictureFor } from '../pictures';

const LARGE = 'case-4.0-color4';

/** A job whose first frame takes so long to dither. */
function dithersFor(ms, picture) {
  const ready = new Promise((resolve) => setTimeout(resolve, ms));
  return { frameFor: (model) => ready.then(() => pictureFor(picture, model).frame) };
}

test.each([
  [LARGE, 0, 1],
  [LARGE, 29_000, 2],
  ['demo-color6', 0, 1],
  ['demo-color6', 29_000, 2],
])('%s touched after %i ms is cast in %i session(s)', async (modelId, touchMs, sessions) => {
  const rig = new Rig(modelId);
  rig.phone.place(null);
  setTimeout(() => rig.phone.place(rig.tag), touchMs);
  expect([await rig.cast('noise'), shows(rig.tag, 'noise')]).toEqual(['done', true]);
  expect([rig.phone.sheets.length, rig.sent(REFRESH).length]).toEqual([sessions, 1]);
});

describe.each([true, false])('where polling again restarting the 20 s of contact is %s', (pollingResetsContact) => {
  test.each([
    [LARGE, 2000, 1],
    [LARGE, 6000, 2],
    [CASE, 18_000, 2],
    [CASE, 25_000, 2],
  ])('%s with a dither of %i ms is uploaded once, in %i session(s)', async (modelId, ditherMs, sessions) => {
    const rig = new Rig(modelId, { pollingResetsContact });
    expect([await rig.cast('noise', dithersFor(ditherMs, 'noise')), shows(rig.tag, 'noise')]).toEqual(['done', true]);
    const firstPackets = [
      ...rig.sent(RAW).filter((c) => c[3] === 0),
      ...rig.sent(COMPRESSED).filter((c) => !c[5] && !c[6]),
    ];
    expect([rig.phone.sheets.length, firstPackets.length]).toEqual([sessions, 1]);
  });

  test('an upload that must start again late gets a new session', async () => {
    const rig = new Rig(LARGE, { pollingResetsContact });
    setTimeout(() => rig.phone.place(rig.tag), 10_000);
    expect([await rig.cast('noise'), shows(rig.tag, 'noise'), rig.phone.sheets.length]).toEqual(['done', true, 2]);
  });

  test('a tag that only brushes past leaves the owner their 30 s', async () => {
    const rig = new Rig(SMALL, { pollingResetsContact });
    rig.phone.onCommand = () => rig.phone.place(null);
    const startedAt = performance.now();
    expect([await rig.cast(), performance.now() - startedAt]).toEqual(['no-device', 30_000]);
  });
});

test('a polled redraw that would outlast the contact gets a new one', async () => {
  const rig = new Rig(SMALL);
  expect([await rig.cast(1, dithersFor(16_000, 1)), rig.phone.sheets.length]).toEqual(['done', 2]);
});

test("Cancel on the system's sheet during a long dither opens no new session", async () => {
  const rig = new Rig(CASE);
  setTimeout(() => rig.phone.tapCancel(), 5000);
  expect([await rig.cast(1, dithersFor(19_500, 1)), rig.phone.sheets.length]).toEqual(['closed', 1]);
});

test('an upload that no session can hold says so, and a plainer picture still casts', async () => {
  const rig = new Rig(LARGE, { commandMs: 60 });
  expect([await rig.cast('noise'), rig.tag.screen]).toEqual(['too-long', null]);
  expect(rig.words).toContain('Choose a plainer picture');
  expect(await rig.cast('half noise')).toBe('done');
});

test('a redraw that no session can hold is refused before anything is sent', async () => {
  const rig = new Rig(SMALL);
  const slow = (model) =>
    pictureFor(1, model).frame.then((frame) => ({ ...frame, model: { ...model, refreshSeconds: 58 } }));
  expect([await rig.cast(1, { frameFor: slow }), rig.sent(COMPRESSED), rig.phone.sheets.length]).toEqual([
    'too-long',
    [],
    1,
  ]);
});

test('one very slow redraw does not bar the device for good', async () => {
  const rig = new Rig(SIGN);
  rig.allowRedraw(58_000);
  expect([await rig.cast(), rig.phone.sheets.length]).toEqual(['done', 1]);
});

test('an upload that was slower than expected, and has left no time for the redraw, gets a new session', async () => {
  const rig = new Rig(SIGN, { commandMs: 100 });
  rig.phone.place(null);
  setTimeout(() => rig.phone.place(rig.tag), 26_000);
  expect([await rig.cast('noise'), rig.phone.sheets.length, rig.sent(REFRESH).length]).toEqual(['done', 2, 1]);
});

test('a cast that is as late in every session goes ahead in the third', async () => {
  const rig = new Rig(SMALL);
  const frameFor = (model) => dithersFor(16_000, 1).frameFor(model);
  expect([await rig.cast(1, { frameFor }), rig.phone.sheets.length]).toEqual(['done', 3]);
});
