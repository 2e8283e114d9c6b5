// The app sends only these commands. F0 DB, F0 DA and F0 D7 must never join them: they overwrite the factory's
// panel program, and the device would never redraw again.

export const DEVICE_INFO = Uint8Array.of(0x00, 0xd1, 0x00, 0x00, 0x00);
export const READ_MARKER = Uint8Array.of(0xf0, 0xd8, 0x00, 0x00, 0x05, 0x00, 0x00, 0x00, 0x00, 0x0e);
export const UNLOCK = Uint8Array.of(0x00, 0x20, 0x00, 0x01, 0x04, 0x20, 0x09, 0x12, 0x10);
export const REFRESH_ANSWER_AT_ONCE = Uint8Array.of(0xf0, 0xd4, 0x85, 0x80, 0x00);
export const REFRESH_ANSWER_AT_END = Uint8Array.of(0xf0, 0xd4, 0x85, 0x00, 0x00);
export const ASK_BUSY = Uint8Array.of(0xf0, 0xde, 0x00, 0x00, 0x01);

export function rawPacket(slot: number, sequence: number, data: Uint8Array): Uint8Array {
  return withPayload([0xf0, 0xd2, slot, sequence, data.length], data);
}

interface FragmentPlace {
  slot: number;
  block: number;
  fragment: number;
  endsBlock: boolean;
}

export function compressedPacket({ slot, block, fragment, endsBlock }: FragmentPlace, data: Uint8Array): Uint8Array {
  return withPayload([0xf0, 0xd3, slot, endsBlock ? 1 : 0, data.length + 2, block, fragment], data);
}

function withPayload(header: number[], data: Uint8Array): Uint8Array {
  const command = new Uint8Array(header.length + data.length);
  command.set(header);
  command.set(data, header.length);
  return command;
}
