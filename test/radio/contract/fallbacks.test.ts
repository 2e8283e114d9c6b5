// A tag that refuses one form of upload or refresh gets another, with no Retry.
import { CASE, COMPRESSED, isAndroid, RAW, REFRESH, Rig, shows, SIGN, SMALL, tagOf } from '../rig';

import { PickyTag } from '../picky-tag';

const LARGE = 'case-4.0-color4';

function pickyRig(modelId: string, takesOnly, status?: number[]) {
  const rig = new Rig(modelId);
  const tag = new PickyTag(modelId, takesOnly, status);
  rig.phone.place(tag);
  return { rig, tag };
}

test.each([
  ['raw', CASE, 1, '6A80'],
  ['raw', SIGN, 'half noise', '6D00'],
  ['raw', SMALL, 1, '6992'],
  ['raw', 'frame-color6', 1, '6700'],
  ['compressed', CASE, 'noise', '6D00'],
  ['compressed', SMALL, 'noise', '6995'],
  ['literal', CASE, 'half noise', '6992'],
  ['literal', SMALL, 1, '6991'],
  ['literal', LARGE, 'half noise', '6992'],
  ['literal', 'frame-color6', 1, '6A80'],
])('a tag that takes only %s shows the picture after one tap: %s, %s, refused with %s', async (...row) => {
  const [takesOnly, modelId, picture, status] = row;
  const { rig, tag } = pickyRig(modelId, takesOnly, [...Buffer.from(status, 'hex')]);
  let refusedUntil;
  rig.phone.onReply = (_, reply) => void (reply.at(-2) !== 0x90 && (refusedUntil = performance.now()));
  expect([await rig.cast(picture), shows(tag, picture), rig.records.length]).toEqual(['done', true, 1]);
  expect(rig.states).toEqual(['waiting', 'connected', 'transferring', 'refreshing', 'done']);

  const counts = rig.updates.filter(({ at, session }) => session.hold && at > refusedUntil + 1);
  const errors = counts.map(({ at, session }) => Math.abs(session.hold.secondsLeft - (performance.now() - at) / 1000));
  expect(Math.max(...errors)).toBeLessThanOrEqual(2);
});

test.each([
  [CASE, 1],
  [CASE, 'noise'],
  ['badge-3.7-color4', 1],
])('%s that takes only the polled refresh, and 15 s, shows picture %s after one tap', async (modelId, picture) => {
  const { rig, tag } = pickyRig(modelId, 'polled');
  tag.refreshMs = 15_000;
  expect([await rig.cast(picture), shows(tag, picture), rig.records.length]).toEqual(['done', true, 1]);
  expect([await rig.cast(2), shows(tag, 2)]).toEqual(['done', true]);
  expect(rig.sent(REFRESH).map((command) => command[3])).toEqual(isAndroid ? [0x80, 0x80] : [0, 0x80, 0x80]);
});

test('what worked is used from then on, for that unit alone, and until it fails in its turn', async () => {
  const { rig, tag } = pickyRig(SMALL, 'raw');
  async function formsSentTo(unit, picture) {
    rig.phone.commands.length = 0;
    rig.phone.place(unit);
    expect([await rig.cast(picture), shows(unit, picture)]).toEqual(['done', true]);
    return [...new Set(rig.phone.commands.map(({ bytes }) => ({ [RAW]: 'raw', [COMPRESSED]: 'LZO' })[bytes[1]]))].slice(
      1,
    );
  }
  expect(await formsSentTo(tag, 1)).toEqual(['LZO', 'raw']);
  expect(await formsSentTo(Object.assign(tagOf(SMALL), { uid: '01020304' }), 2)).toEqual(['LZO']);
  expect(await formsSentTo(tag, 3)).toEqual(['raw']);
  tag.takesOnly = 'compressed';
  expect(await formsSentTo(tag, 4)).toEqual(['raw', 'LZO']);
});

test('a tag that refuses every form gets each four times, and Retry starts from the best again', async () => {
  const rig = new Rig();
  rig.tag.packetsToRefuse = 12;
  expect(await rig.cast()).toBe('chunk-refused');
  expect(rig.session.failure.details).toMatch(/compressed upload refused[^]*raw upload[^]*literal upload/);
  expect([await rig.cast('noise'), rig.sent(COMPRESSED).length, rig.sent(RAW).length]).toEqual(['done', 8, 4 + 19]);
});

test('a tag that says that it takes no compression is sent none', async () => {
  const { rig } = pickyRig('badge-3.7-color4', 'compressed');
  expect([await rig.cast(), rig.sent(COMPRESSED)]).toEqual(['chunk-refused', []]);
});

test.each([
  [CASE, 'noise', isAndroid ? 299 : 103],
  [SIGN, 'half noise', isAndroid ? 326 : 80],
  [SMALL, 1, 54],
])('an ordinary cast to %s of picture %s takes %i commands', async (modelId, picture, count) => {
  const rig = new Rig(modelId);
  expect([await rig.cast(picture), rig.phone.commands.length]).toEqual(['done', count]);
});

test('a tag that loses its place at a different packet each time gets three restarts, and then the other form', async () => {
  const rig = new Rig(CASE);
  const blocks = [1, 2, 3, 4];
  rig.phone.onCommand = (command) =>
    command[1] === COMPRESSED && command[5] === blocks[0] && blocks.shift() ? [0x69, 0x95] : null;
  expect([await rig.cast(), blocks, rig.sent(RAW).length]).toEqual(['done', [], 100]);
});

test("a long upload whose last block will not inflate is still cast, within an iPhone's limits", async () => {
  const rig = new Rig(LARGE);
  const isBadStream = ([, instruction, , , , block, fragment]) =>
    instruction === COMPRESSED && block === 50 && fragment === 0 && rig.sent(COMPRESSED).length < 1000;
  rig.phone.onCommand = (command) => (isBadStream(command) ? [0x69, 0x92] : null);
  expect([await rig.cast('noise'), shows(rig.tag, 'noise')]).toEqual(['done', true]);
});

test('the other form gets restarts of its own', async () => {
  const { rig, tag } = pickyRig(SMALL, 'raw', [0x69, 0x92]);
  rig.phone.onCommand = (command) => (command[1] === RAW && rig.sent(RAW).length === 1 ? [0x69, 0x95] : null);
  expect([await rig.cast(), shows(tag, 1)]).toEqual(['done', true]);
});
