import { deviceModels, findModel } from '@/features/devices/models';
import { recognise } from '@/features/devices/recognise';
import { packFrame, unpackFrame } from '@/features/imaging/frame';
import { uploadsFor } from '@/features/nfc/driver/upload-plan';
import { DEVICE_INFO, READ_MARKER, REFRESH_ANSWER_AT_ONCE, UNLOCK } from '@/features/nfc/protocol/commands';
import { parseDeviceInfo } from '@/features/nfc/protocol/device-info';
import { compressBlock } from '@/features/nfc/protocol/lzo';
import { hasFourColorMarker, parseReply } from '@/features/nfc/protocol/replies';
import { uploadCommands } from '@/test/support/upload-commands';
import { inflateLzo } from '@/features/nfc/stand-in/lzo-decode';
import { panels } from '@/features/nfc/stand-in/panels';
import { StandInTag } from '@/features/nfc/stand-in/stand-in-tag';
import { UploadBuffer } from '@/features/nfc/stand-in/upload-buffer';
import * as fc from 'fast-check';
import { createHash } from 'node:crypto';

const bytesOf = (hex) => Uint8Array.from(Buffer.from(hex, 'hex'));
const hexOf = (bytes) => Buffer.from(bytes).toString('hex').toUpperCase();
const sha256 = (bytes) => createHash('sha256').update(bytes).digest('hex');
const replyOf = (hex) => parseReply(bytesOf(hex));
const send = (tag, command) => hexOf(tag.answer(command).reply);

function testPicture({ widthPx, heightPx, palette }) {
  return Uint8Array.from({ length: widthPx * heightPx }, (_, at) => {
    const [x, y] = [at % widthPx, Math.floor(at / widthPx)];
    if (y < 8) return x < 8 ? 0 : 1;
    if (y < 24) return ((x * x + 3 * y * y + x * y + (x >> 2)) % 251) % palette.length;
    return (Math.floor(x / 13) + 2 * Math.floor(y / 17) + (x > 2 * y ? 1 : 0)) % palette.length;
  });
}

function testFrame(modelId) {
  const model = findModel(modelId);
  return packFrame(testPicture(model), model);
}

function noise(length, seed) {
  return new Uint8Array(createHash('shake128', { outputLength: length }).update(String(seed)).digest());
}

// The hashes are of what alt-core/nfc-eink (signs) and CompassSecurity/nfcink (badge) make of the test picture.
describe('agreement with other tools', () => {
  test.each([
    ['sign-4.2-color4', '5a1d301ad36e83568db9fdb10644322fd312b4a155710811fe001e2c22fb7251'],
    ['sign-2.9-bw', '9f3b3d4f49b5df42f1ba518b633e075174b13f3ed99c861a43352bd2a3799fd8'],
    ['badge-3.7-color4', 'ea80a13bc45e6cf71112881157e979f78e3686d83228c721c8f53d1b1c816c94'],
  ])('packs the same frame for %s', (modelId, hash) => {
    expect(sha256(testFrame(modelId))).toBe(hash);
  });

  test('sends the same raw commands', async () => {
    const commands = await uploadCommands(testFrame('badge-3.7-color4'), { compression: false });
    expect(sha256(Buffer.concat(commands))).toBe('8a98d12ea22800c58ff199a6eba7eecb0608910faba5e362c95e27fda11ef24e');
  });
});

// Published by owners of real tags, among them whywaita/ezsign-go.
describe('captured traffic', () => {
  const monoSign =
    'A007F0012000800128A10700120030FFFFFFB1012EB20114B30100C00A53454141303030323635C104723C5052D107012000000000009000';

  test.each([
    [
      'a white mono frame',
      4736,
      'a3671594682c80e5f08721602dd0136dd1b6c099160ac98ffa6d5b2fca4ba9af',
      [
        'F0D3000116000002FFFFFFFFFF2000000000000000B10000110000',
        'F0D3000116010002FFFFFFFFFF2000000000000000B10000110000',
        'F0D3000111020002FFFFFFFFFF200000BC0000110000',
      ],
    ],
    [
      'a white four-colour block',
      2000,
      '16b343119c53219497d6ef66eb59b5fe822228562120934426e827bc6e45e1d4',
      ['F0D300011600000255555555552000000000000000B10000110000'],
    ],
  ])('the stand-in decodes %s', (_, size, hash, commands) => {
    const buffer = new UploadBuffer(size);
    for (const command of commands.map(bytesOf))
      expect(buffer.takeCompressed(command[3] === 1, command.subarray(5))).toBe(0x9000);
    expect(buffer.isComplete).toBe(true);
    expect(sha256(buffer.frame)).toBe(hash);
  });

  test('reads the four-colour marker', () => {
    expect(hasFourColorMarker(replyOf('345F636F6C6F722053637265656E9000'))).toBe(true);
    expect(hasFourColorMarker(replyOf('FFFFFFFFFFFFFFFFFFFFFFFFFFFF9000'))).toBe(false);
  });

  test('a tag with another kind of serial is not offered the unlock', () => {
    expect(parseDeviceInfo(replyOf(monoSign)).takesUnlock).toBe(true);
    expect(parseDeviceInfo(replyOf(monoSign.replace('534541', '414243'))).takesUnlock).toBe(false);
  });

  test.each(['', '90', '9000', '6D00', 'A007F001209000', 'A007F00120008001286A80'])(
    'the reply "%s" is not of the series',
    (reply) => {
      expect(parseDeviceInfo(replyOf(reply))).toBeNull();
    },
  );
});

describe('from indices to the screen', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  function show(modelId, commands) {
    const tag = new StandInTag(panels[modelId]);
    const replies = [UNLOCK, ...commands, REFRESH_ANSWER_AT_ONCE].map((command) => send(tag, command));
    expect(new Set(replies)).toEqual(new Set(['9000']));
    expect(Math.max(...commands.map((command) => command.length))).toBeLessThanOrEqual(257);
    jest.runAllTimers();
    return sha256(tag.screen);
  }

  test('the app and the stand-in know the same twelve models', () => {
    expect(deviceModels).toHaveLength(12);
    expect(deviceModels.map((model) => model.modelId)).toEqual(Object.keys(panels));
  });

  describe.each(deviceModels)('$modelId', (model) => {
    const { modelId, widthPx, heightPx, palette } = model;

    test.each([
      ['the test picture', () => testPicture(model)],
      ['noise', () => noise(widthPx * heightPx, 1).map((byte) => byte % palette.length)],
    ])('shows %s, as the preview does', async (_, makeIndices) => {
      const indices = makeIndices();
      const info = parseDeviceInfo(parseReply(new StandInTag(panels[modelId]).answer(DEVICE_INFO).reply));
      expect(recognise({ ...info.panel, hasMarker: Boolean(panels[modelId].marker) }, deviceModels)).toEqual(model);
      const frame = packFrame(indices, model);
      expect(show(modelId, await uploadCommands(frame, { ...info, slots: model.slots }))).toBe(sha256(indices));
      expect(sha256(unpackFrame(frame, model).indices)).toBe(sha256(indices));
    });
  });
});

describe('choice of upload', () => {
  const instructions = async (frame, compression) => [
    ...new Set((await uploadCommands(frame, { compression })).map((command) => hexOf([command[1]]))),
  ];

  test('compresses only where that saves commands', async () => {
    expect(await instructions(testFrame('sign-4.2-color4'), true)).toEqual(['D3']);
    expect(await instructions(noise(30_000, 2), true)).toEqual(['D2']);
  });

  test('a frame too long for raw packet numbers is compressed or refused', async () => {
    expect(await instructions(noise(64_000, 3), true)).toEqual(['D2']);
    expect(await instructions(noise(64_001, 3), true)).toEqual(['D3']);
    await expect(instructions(noise(64_001, 3), false)).rejects.toThrow(RangeError);
  });

  test('slots go compressed even where raw is shorter, and raw only to a tag that takes nothing else', async () => {
    const headers = async (compression) => {
      const commands = await uploadCommands(noise(1000, 4), { compression, slots: 2 });
      return commands.map((command) => hexOf(command.subarray(1, 4)));
    };
    expect(await headers(true)).toEqual(['D30000', 'D30000', 'D30001', 'D30100', 'D30100', 'D30101']);
    expect(await headers(false)).toEqual(['D20000', 'D20001', 'D20100', 'D20101']);
  });

  test('a frame that its slots or block numbers cannot hold is refused', async () => {
    await expect(uploadCommands(noise(1000, 5), { compression: true, slots: 3 })).rejects.toThrow(RangeError);
    expect(await uploadCommands(new Uint8Array(512_000), { compression: true })).toHaveLength(256);
    await expect(uploadCommands(new Uint8Array(512_001), { compression: true })).rejects.toThrow(RangeError);
  });

  test.each([
    [false, 200],
    [true, 202],
  ])("a command carries the model's chunkBytes (compression: %s)", async (compression, payload) => {
    const model = { ...findModel('sign-4.2-color4'), chunkBytes: 200 };
    const [upload] = await uploadsFor({ model, bytes: testFrame(model.modelId) }, compression);
    expect(Math.max(...upload.commands().map((command) => command[4]))).toBe(payload);
  });
});

describe('LZO', () => {
  // The lengths at which the encoding changes form.
  const edges = [1, 2, 3, 4, 8, 9, 18, 19, 33, 34, 238, 239, 273, 274, 288, 289, 543, 544];
  const length = fc.oneof(fc.constantFrom(...edges), fc.integer({ min: 1, max: 2000 }));
  const piece = fc.record({
    literals: length,
    copies: length,
    distance: length,
    seed: fc.nat(),
    levels: fc.constantFrom(2, 4, 256),
  });
  const blocks = fc.array(piece, { minLength: 1, maxLength: 12 }).map((pieces) => {
    const bytes = [];
    for (const { literals, copies, distance, seed, levels } of pieces) {
      bytes.push(...noise(literals, seed).map((byte) => byte % levels));
      const back = Math.min(distance, bytes.length);
      for (let copy = 0; copy < copies; copy++) bytes.push(bytes[bytes.length - back]);
    }
    return Uint8Array.from(bytes.slice(0, 2000));
  });
  const roundTrip = (block) => expect(hexOf(inflateLzo(compressBlock(block), 2000))).toBe(hexOf(block));

  test('any mix of literals and repeats survives a round trip', () => {
    fc.assert(fc.property(blocks, roundTrip), { seed: 1, numRuns: 2000 });
  });

  test('flat and random blocks of every length survive a round trip', () => {
    for (let size = 1; size <= 2000; size++) {
      roundTrip(new Uint8Array(size));
      roundTrip(noise(size, size));
    }
  });

  test.each([
    ['is cut short', '12FF1100'],
    ['reaches before the block', '12FF4401110000'],
    ['is too long', '12FF200000000000000000FF0000110000'],
    ['follow the end', '12FF11000000'],
  ])('the stand-in refuses a stream with the fault "%s"', (fault, stream) => {
    expect(() => inflateLzo(bytesOf(stream), 2000)).toThrow(fault);
  });
});

describe('the stand-in', () => {
  test('is locked until the unlock, and again once it loses the field', () => {
    const tag = new StandInTag(panels['sign-2.9-bw']);
    expect(send(tag, READ_MARKER)).toBe('6985');
    send(tag, UNLOCK);
    expect(send(tag, READ_MARKER)).toMatch(/9000$/);
    tag.losePower();
    expect(send(tag, READ_MARKER)).toBe('6985');
  });

  test.each([true, false])('refuses a skipped packet and a partial frame (compression: %s)', async (compression) => {
    const tag = new StandInTag(panels['case-3.7-color4']);
    const [first, , third] = await uploadCommands(testFrame('case-3.7-color4'), { compression });
    expect([first, third, REFRESH_ANSWER_AT_ONCE].map((command) => send(tag, command))).toEqual([
      '9000',
      '6995',
      '6986',
    ]);
  });

  test.each(['DB', 'DA', 'D7'])('throws on the destructive instruction %s', (instruction) => {
    expect(() => send(new StandInTag(panels['sign-2.9-bw']), bytesOf(`F0${instruction}000000`))).toThrow('destroys');
  });
});
