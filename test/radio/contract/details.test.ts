// What "Copy details" copies, below its lines of versions.
import { COMPRESSED, DEVICE_INFO, isAndroid, MARKER, RAW, REFRESH, REFUSAL, Rig, SIGN, SMALL } from '../rig';

import * as fc from 'fast-check';
import { pictureFor } from '../pictures';
import { reportedTag } from '../reported-tag';

const hex = (bytes) => Buffer.from(bytes).toString('hex').toUpperCase();
const detailsOf = (rig: Rig) => rig.session.failure.details;

function dropsOut(rig: Rig, answer = 'low-power', polls = Infinity) {
  rig.tag.behaviour.heldRefresh = { isEarly: true, draws: true, data: [1] };
  rig.tag.behaviour.glitches = [{ answer, polls, afterMs: 2000, losesPower: polls === 1 }];
  return rig;
}

test("has the panel's fields, and each command's header, status word and time, with runs folded", async () => {
  const rig = dropsOut(new Rig(SIGN));
  expect(await rig.cast('noise')).toBe(isAndroid ? 'redraw-weak-contact' : 'redraw-time-limit');
  const lines = detailsOf(rig).split('\n');
  expect(lines.filter((line) => !line.includes('#')).map((line) => line.replace(/^\d+ \+\d+ /, ''))).toEqual([
    'x1 00D10000 > A007F0072002580190 A10701120030FFFFFF B10108 B20114 B30100 D10701200000000000 9000 (takes the unlock)',
    'x1 F0D80000 > 6985',
    'x1 00200001 > 9000',
    'x1 F0D80000 > 345F636F6C6F722053637265656E 9000',
    'x120 F0D20000..F0D20077 > 9000',
    isAndroid ? 'x1 F0D48580 > 9000' : 'x1 F0D48500 > 01 9000',
    'x13 F0DE0000 > 01 9000',
    expect.stringMatching(/^x\d{3} F0DE0000 > 68CA$/),
    `x1 F0DE0000 > ${isAndroid ? '00 9000' : 'no reply'}`,
  ]);
  expect(lines).toContainEqual(expect.stringMatching(`^\\d+ \\+${120 * rig.phone.commandMs} x120 `));
  expect(detailsOf(rig)).toContain(`# ${SIGN}, redraw allowed 25000 ms`);
});

test('says what the phone did when no tag answered, in a few lines', async () => {
  const rig = new Rig(null);
  await rig.cast();
  expect(detailsOf(rig)).toMatch(isAndroid ? /reader on[^]*no reference available/ : /session asked for/);
  expect(detailsOf(rig).split('\n').length).toBeLessThan(10);
});

test('gives whole milliseconds, although the clock does not', async () => {
  const rig = new Rig(null);
  rig.start();
  jest.advanceTimersByTime(0.3);
  await rig.ending();
  expect(detailsOf(rig)).toMatch(/^(\d+ \+\d+ x.*\n?)+$/);
});

describe("holds nothing of the picture or the tag's identity", () => {
  test('since another picture on another unit gives the very same text', async () => {
    const serial = fc.stringMatching(/^SEA[A-Z0-9]{7}$/);
    const uid = fc.uint8Array({ minLength: 4, maxLength: 4 }).map(hex);
    const bytes = fc.uint8Array({ minLength: 4736, maxLength: 4736 });
    const signature = new Set();
    await fc.assert(
      fc.asyncProperty(serial, uid, fc.noBias(bytes), async (serial, uid, bytes) => {
        const rig = dropsOut(new Rig(SMALL));
        Object.assign(rig.tag, { serial, uid });
        await rig.cast(1, { frameFor: async (model) => ({ ...(await pictureFor(1, model).frame), bytes }) });
        expect(rig.sent(RAW)).toHaveLength(19);
        signature.add(detailsOf(rig));
      }),
      { seed: 1, numRuns: 5 },
    );
    expect(signature.size).toBe(1);
  });

  const SECRET = [0xde, 0xad, 0xbe, 0xef, 0x12, 0x34, 0x56, 0x78];
  const panel = [0xa0, 7, 0xf0, 7, 0x20, 1, 2, 3, 4];

  test.each([
    ["a bank card's answer", DEVICE_INFO, [0xa1, 4, ...SECRET, 0x90, 0]],
    ['a field that we do not know', DEVICE_INFO, [...panel, 0xc2, 8, ...SECRET, 0x90, 0]],
    ['a field that runs on over the serial', DEVICE_INFO, [...panel, 0xa1, 10, 0xc0, 8, ...SECRET, 0x90, 0]],
    ["the marker's place, holding something else", MARKER, [...SECRET, 0x90, 0]],
    ['a packet that is echoed', COMPRESSED, [...SECRET, ...REFUSAL]],
  ])('in %s', async (_, instruction, reply) => {
    const rig = dropsOut(new Rig(SMALL));
    rig.phone.onCommand = (command) => (command[1] === instruction ? reply : undefined);
    await rig.cast();
    expect(detailsOf(rig)).toContain(hex(reply.slice(-2)));
    expect(detailsOf(rig)).not.toMatch(/DEAD|BEEF|1234|5678/);
  });

  test.each([
    ['Tag ( ID: 5A 3C C3 A5 ) is out of date', /5A|C3/],
    ['Tag 5a3cc3a5 of SEAB000001 has gone', /5a3c|SEAB/],
    ['Cannot send [240,210,0,0,250,17,99,203]', /250|99/],
    ['No file:///data/cache/holiday.png or data:image/png;base64,iVBORw0KGgo', /holiday|iVBOR/],
  ])("in an error's message: %s", async (message, secret) => {
    const rig = new Rig();
    await rig.cast(1, { frameFor: () => Promise.reject(new Error(message)) });
    const line = /# no picture: .*/.exec(detailsOf(rig))[0];
    expect(line).toContain(`Error: ${message.split(' ')[0]}`);
    expect(line).not.toMatch(secret);
  });
});

describe('is enough to make a test of: a tag that answers from it fails in the same way', () => {
  test.each([
    ['redraw-weak-contact', (rig) => dropsOut(rig)],
    ['redraw-moved-away', (rig) => dropsOut(rig, 'silence')],
    [isAndroid ? 'redraw-weak-contact' : 'redraw-time-limit', (rig) => dropsOut(rig, 'silence', 1)],
    ['chunk-refused', (rig) => (rig.tag.packetsToRefuse = Infinity)],
    ['locked', (rig) => (rig.tag.serial = 'OTHER')],
    ['refresh-refused', (rig) => (rig.phone.onCommand = (command) => (command[1] === REFRESH ? [0x68, 0xcb] : null))],
  ])('%s', async (code, arrange) => {
    const owners = new Rig(/weak|limit/.test(code) ? 'badge-3.7-color4' : SIGN);
    arrange(owners);
    expect(await owners.cast('noise')).toBe(code);

    const ours = new Rig(null);
    ours.phone.place(reportedTag(detailsOf(owners), ours.phone.commandMs));
    expect(await ours.cast()).toBe(code);
  });
});
