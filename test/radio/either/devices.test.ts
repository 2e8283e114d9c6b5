// What tags say of themselves, and what the app makes of it.
import { advance, COMPRESSED, DEVICE_INFO, MARKER, RAW, REFRESH, Rig, shows, SIGN, SMALL, UNLOCK } from '../rig';

import { findModel } from '@/features/devices/models';
import { makeFrame } from '@/features/imaging/frame';
import { inflateLzo } from '@/features/nfc/stand-in/lzo-decode';
import { StandInTag } from '@/features/nfc/stand-in/stand-in-tag';
import * as fc from 'fast-check';

const bytesOf = (hex: string) => [...Buffer.from(hex.replaceAll(' ', ''), 'hex')];

// As published in whywaita/ezsign-go, KingArthur10/TapFrame and Menrix/dithr. The last two have other UIDs.
const COLOR_SIGN =
  'A007F0072002580190A10701120030FFFFFFB10108B20114B30100C00A53454142303438363930C1044E80D61DD107012000000000009000';
const MONO_SIGN =
  'A007F0012000800128A10700120030FFFFFFB1012EB20114B30100C00A53454141303030323635C104723C5052D107012000000000009000';
const TAPMORA =
  'A007F0076001900130A10700FFFFFFFFFFFFB10110B20114B30100C004201EA001C10401020304D10701200000000000E00E46E00080018102830382058607859000';
const GOOD_DISPLAY =
  'A007F01220019000C8A10700120030FFFFFFB1010CB20103B30100C004201EA001C10401020304D107011000000000009000';
const [FOUR_COLOR, NO_MARKER, ZEROS] = ['345F636F6C6F722053637265656E', 'FF'.repeat(14), '00'.repeat(14)];
const FRAME = 'frame-color6';

/** The stand-in of a model, which says these things in place of its own. */
function rigSaying(modelId: string, deviceInfo: string, marker?: string) {
  const rig = new Rig(modelId);
  rig.phone.onReply = ([, instruction], reply) => {
    if (instruction === DEVICE_INFO) return bytesOf(deviceInfo);
    if (instruction === MARKER && marker && reply.length > 2) return bytesOf(`${marker}9000`);
  };
  return rig;
}

const instructions = (rig: Rig) => [...new Set(rig.phone.commands.map(({ bytes }) => bytes[1]))];

test.each([
  ['an EZ Sign 4.2″', SIGN, COLOR_SIGN, FOUR_COLOR, 1],
  ['an EZ Sign 2.9″ in mono', SMALL, MONO_SIGN, NO_MARKER, 1],
  ['a Tapmora frame', FRAME, TAPMORA, ZEROS, 0],
  ["Good Display's 1.54″, with no marker", 'keyring-1.54-color4', GOOD_DISPLAY, NO_MARKER, 0],
  ["Good Display's 1.54″, with the marker", 'keyring-1.54-color4', GOOD_DISPLAY, FOUR_COLOR, 0],
])('the published replies of %s end with the picture on it', async (_, modelId, info, marker, unlocks) => {
  const rig = rigSaying(modelId, info, marker);
  expect([await rig.cast('half noise'), rig.session.deviceModelId]).toEqual(['done', modelId]);
  expect([shows(rig.tag, 'half noise'), rig.sent(UNLOCK).length]).toEqual([true, unlocks]);
});

describe('the six-colour frame', () => {
  /** Each slot's bytes, read from the commands alone. */
  function slotsSent(rig: Rig) {
    const streams: number[][][] = [];
    for (const [, , slot, , , block, , ...data] of rig.sent(COMPRESSED)) {
      ((streams[slot] ??= [])[block] ??= []).push(...data);
    }
    return streams.map((blocks) => blocks.flatMap((stream) => [...inflateLzo(Uint8Array.from(stream), 2000)]));
  }

  const inkAt = (x: number, y: number) => (x * x + 3 * y + (y >> 4)) % 6;
  const indices = Uint8Array.from({ length: 300 * 400 }, (_, at) => inkAt(at % 300, Math.floor(at / 300)));
  const castPattern = (rig: Rig) => rig.cast(1, { frameFor: (model) => makeFrame(indices, model) });
  /** As captured: lines of 400 pixels run down the picture, from its left, two pixels to a byte. The last 4 are white. */
  const streamOf = (codes: number[]) =>
    Array.from({ length: 60_800 }, (_, at) => {
      const [x, y] = [Math.floor(at / 200), (at % 200) * 2];
      return x >= 300 ? 0x11 : (codes[inkAt(x, y)] << 4) | codes[inkAt(x, y + 1)];
    });

  test('gets the layout of its capture, blue as 5 and green as 6, in four slots of 15,200 and one refresh', async () => {
    const rig = rigSaying(FRAME, TAPMORA, ZEROS);
    expect(await castPattern(rig)).toBe('done');
    const slots = slotsSent(rig);
    expect(slots.map(({ length }) => length)).toEqual([15_200, 15_200, 15_200, 15_200]);
    expect(slots.flat().join()).toBe(streamOf([0, 1, 2, 3, 5, 6]).join());
    expect(rig.sent(REFRESH).map((command) => command[3] & 0x7f)).toEqual([0]);
    expect(rig.session).toMatchObject({ bytesSent: 60_800, bytesTotal: 60_800 });
  });

  test('is never sent raw, which nobody has seen it take', async () => {
    const rig = new Rig(FRAME);
    expect([await rig.cast('noise'), shows(rig.tag, 'noise'), rig.sent(RAW)]).toEqual(['done', true, []]);
  });

  test('starts again from its first slot when it loses its place in a later one', async () => {
    const rig = new Rig(FRAME);
    rig.phone.onReply = (command) =>
      command[1] === COMPRESSED && rig.sent(COMPRESSED).length === 20 ? 'silence' : null;
    expect([await rig.cast(), shows(rig.tag, 1)]).toEqual(['done', true]);
    expect(
      rig
        .sent(COMPRESSED)
        .slice(19, 22)
        .map((command) => command[2]),
    ).toEqual([2, 2, 0]);
  });

  test("takes the tag's own word on its slots and codes", async () => {
    const rig = rigSaying(FRAME, TAPMORA.replace('E00E46', 'E00E26').replace('0785', '0784'));
    rig.phone.onCommand = (command) => ([COMPRESSED, REFRESH].includes(command[1]) ? [0x90, 0] : null);
    await castPattern(rig);
    const slots = slotsSent(rig);
    expect(slots.map(({ length }) => length)).toEqual([30_400, 30_400]);
    expect(slots.flat().join()).toBe(streamOf([0, 1, 2, 3, 4, 6]).join());
  });
});

describe("a tag's word on its lines", () => {
  test.each([
    ['case-4.0-color4', 'along Y', 'rows'],
    ['case-3.7-color4', 'along Y', 'columns'],
    ['badge-3.7-color4', 'along X', 'columns'],
  ])('outranks the unsure layout of %s', async (modelId, says, order) => {
    const rig = new Rig(modelId);
    const tag = new StandInTag({ ...rig.tag.panel, says, order, fromRight: false, fromBottom: false });
    rig.phone.place(tag);
    expect([await rig.cast(), shows(tag, 1)]).toEqual(['done', true]);
  });

  test.each([
    ['a layout that is sure', SIGN, COLOR_SIGN.replace('A10701', 'A10700')],
    ['a tag that gives none', 'badge-3.7-color4', 'A007F00720034000F0 9000'],
    ['one that we cannot read', 'badge-3.7-color4', 'A007F00720034000F0 A101FF 9000'],
    ['a square panel', 'keyring-1.54-color4', GOOD_DISPLAY.replace('A10700', 'A10701')],
  ])('changes nothing for %s', async (_, modelId, info) => {
    const rig = rigSaying(modelId, info);
    expect([await rig.cast(), shows(rig.tag, 1)]).toEqual(['done', true]);
  });
});

describe('the marker', () => {
  test('does not rule out a tile that kept it', async () => {
    const rig = new Rig('tile-1.54-color6');
    expect([await rig.cast(), shows(rig.tag, 1), rig.tag.panel.marker]).toEqual(['done', true, true]);
  });

  test('rules out a mono model, which leaves a panel to set up', async () => {
    const rig = rigSaying(SMALL, MONO_SIGN, FOUR_COLOR);
    expect(await rig.cast()).toBe('unlisted');
  });

  test('leaves none to set up if the panel could only have been mono', async () => {
    const rig = rigSaying(SMALL, MONO_SIGN.replace('00800128', '00180011'), FOUR_COLOR);
    expect(await rig.cast()).toBe('undrawable');
  });
});

describe('"Unsupported device"', () => {
  const withPanel = (signature: string) => GOOD_DISPLAY.replace('F01220019000C8', signature.replaceAll(' ', ''));

  test('for an unlisted panel gives its code and offers to set it up, with nothing drawn', async () => {
    const rig = rigSaying(SMALL, MONO_SIGN.replace('00800128', '00980128'));
    expect(await rig.cast()).toBe('unlisted');
    expect(rig.words).toMatch(/^Unsupported device. .*not know this model yet.*set it up.*F0012000980128/);
    expect(rig.session.failure.tag.device.unlisted).toMatchObject({ x: 152, y: 296, hasMarker: false });
    expect(instructions(rig)).toEqual([DEVICE_INFO, MARKER, UNLOCK]);
  });

  test.each([
    ['a known model', MONO_SIGN],
    ['an unlisted one', MONO_SIGN.replace('00800128', '00980128')],
  ])('for %s that stays locked says so, and offers nothing', async (_, info) => {
    const rig = rigSaying(SMALL, info.replace('534541', '414243'));
    expect(await rig.cast()).toBe('locked');
    expect(rig.words).toMatch(/^Unsupported device. Its maker has locked it/);
    expect([rig.session.failure.tag.device, instructions(rig)]).toEqual([undefined, [DEVICE_INFO, MARKER]]);
  });

  test.each([
    ['no pixels', withPanel('F01220 0000 0000')],
    ['the largest sides', withPanel('F01220 FFFF FFFF')],
    ['the largest sides in six inks', withPanel('F01260 FFFE FFFE')],
    ['one long line', withPanel('F01220 FFF8 0001')],
    ['no line of whole bytes', withPanel('F01220 00FB 007B')],
    ['three inks in two planes', withPanel('F01230 0080 0128')],
    ['an unknown colour code', withPanel('F012FF 0190 00C8')],
    ['more blocks than can be numbered', withPanel('F01260 0640 04B0')],
    ['too large a frame for raw, and no compression', withPanel('F01220 0640 01E0').replace('D10701', 'D10700')],
    ['no slots', TAPMORA.replace('E00E46', 'E00E06')],
    ['slots that do not divide the frame', TAPMORA.replace('E00E46', 'E00E76')],
    ['more inks than its table lists', TAPMORA.replace('E00E46', 'E00E4F')],
    ['an ink that is not a packed pixel', TAPMORA.replace('0785', '0705')],
    ['a code too large for a pixel', TAPMORA.replace('0785', '07FF')],
    ['one code for two inks', TAPMORA.replace('0785', '0786')],
    ['an empty ink table', TAPMORA.replace(/E00E.*9000/, 'E0009000')],
    ['an ink table cut short', TAPMORA.replace('07859000', '9000')],
  ])('for %s comes from the first reply, before any picture is made for it', async (_, info) => {
    const rig = rigSaying(SMALL, info);
    const frameFor = jest.fn(() => new Promise(() => {}));
    expect(await rig.cast(1, { frameFor })).toBe('undrawable');
    expect(rig.session.failure.tag).toEqual({ panelCode: info.slice(4, 18) });
    expect(rig.phone.commands).toHaveLength(1);
    expect(frameFor.mock.calls).toEqual([[findModel(SMALL), expect.anything()]]);
  });

  test('for any panel signature offers only a panel of a believable size', async () => {
    const side = fc.oneof(
      fc.nat(0xffff),
      fc.nat(800).map((eighth) => eighth * 8),
    );
    const reasons = new Set();
    await fc.assert(
      fc.asyncProperty(fc.constantFrom(0x20, 0x60, 0x30), side, side, async (code, x, y) => {
        const signature = Buffer.of(0x11, 0, code, x >> 8, x, y >> 8, y).toString('hex');
        const rig = rigSaying('keyring-1.54-color4', withPanel(signature));
        reasons.add(await rig.cast());
        const { device } = rig.session.failure.tag;
        if (device) expect((x * y) / (code === 0x60 ? 2 : 8)).toBeLessThanOrEqual(512_000);
        expect(instructions(rig)).toEqual(device ? [DEVICE_INFO, MARKER] : [DEVICE_INFO]);
      }),
      { seed: 12, numRuns: 60 },
    );
    expect([...reasons].sort()).toEqual(['undrawable', 'unlisted']);
  });
});

test('a frame is compressed ahead of the touch, and only then', async () => {
  const rig = new Rig(null);
  const frame = await makeFrame(new Uint8Array(296 * 128), findModel(SMALL));
  const reads = jest.spyOn(frame.bytes, 'subarray');
  rig.start(1, { frameFor: async () => frame });
  await advance(1000);
  expect(reads).toHaveBeenCalledTimes(1);
  rig.phone.place(rig.tag);
  expect([await rig.ending(), reads.mock.calls.length]).toEqual(['done', 1]);
});
