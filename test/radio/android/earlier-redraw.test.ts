// Android keeps the field on while the Cast sheet shows, so a cancelled redraw can still be running at the next cast.
import { advance, CASE, COMPRESSED, RAW, Rig, shows } from '../rig';

async function cancelledInRedraw(switches = {}, form = null) {
  const rig = new Rig(CASE, switches);
  rig.allowRedraw(20_000, form);
  rig.start(1);
  await rig.reach('refreshing');
  await advance(2000);
  rig.caster.cancel();
  expect([rig.outcome, rig.tag.isDrawing]).toEqual(['redraw-cancelled', true]);
  await advance(500);
  rig.phone.onCommand = ([, instruction]) =>
    void ([RAW, COMPRESSED].includes(instruction) && expect(rig.tag.isDrawing).toBe(false));
  return rig;
}

async function msToTransfer(rig: Rig) {
  const tappedAt = performance.now();
  rig.start(2);
  await rig.reach('transferring');
  const ms = performance.now() - tappedAt;
  expect([await rig.ending(), shows(rig.tag, 2)]).toEqual(['done', true]);
  return ms;
}

test.each([{}, { closeDropsPower: true }, { takesOldHandles: true }])(
  'casting again stops it, and sends at once, on a phone with %o',
  async (switches) => expect(await msToTransfer(await cancelledInRedraw(switches))).toBeLessThan(500),
);

test.each([true, false])(
  'a phone that cannot stop it sends nothing until it is over, where presence checks dropping the tag is %s',
  async (missesPresenceChecks) => {
    const rig = await cancelledInRedraw({ dropsTagWithReader: false, discoveryMs: 20 });
    rig.tag.behaviour.missesPresenceChecks = missesPresenceChecks;
    expect(await msToTransfer(rig)).toBeLessThan(missesPresenceChecks ? 5000 : 18_500);
  },
);

test('a held refresh cannot be stopped, so the next cast starts as it ends', async () => {
  const rig = await cancelledInRedraw({}, 'held');
  expect(await msToTransfer(rig)).toBeLessThan(18_000);
  await rig.expectCleanClose();
});

test('unless the phone is lifted and put back', async () => {
  const rig = await cancelledInRedraw({}, 'held');
  rig.phone.place(rig.tag);
  expect(await msToTransfer(rig)).toBeLessThan(500);
});

test('left alone, it is dropped by the presence check that the warning is for', async () => {
  const rig = await cancelledInRedraw();
  await advance(30_000);
  expect([rig.tag.screen === null, shows(rig.tag, 1)]).toEqual([false, false]);
});
