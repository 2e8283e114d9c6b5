import type { Pace } from '@/utils/pace';
import { CHUNK_BYTES } from '../../devices/models';
import { compressedPacket, rawPacket } from './commands';
import { BLOCK_BYTES, compressBlock } from './lzo';

/** A raw packet's number is one byte. */
export const MAX_RAW_BYTES = 256 * CHUNK_BYTES;

export interface Packet {
  command: Uint8Array;
  /** How much of the frame has gone once the tag takes this packet. */
  frameBytesSent: number;
}

interface UploadOptions {
  /** Whether the tag takes compressed packets. */
  compression: boolean;
}

/** The upload in the fewest commands: all raw or all compressed. */
export async function planUpload(frame: Uint8Array, { compression }: UploadOptions, pace?: Pace): Promise<Packet[]> {
  const fitsRaw = frame.length <= MAX_RAW_BYTES;
  if (compression) {
    const packets = await compressedPackets(frame, pace);
    if (!fitsRaw || packets.length < Math.ceil(frame.length / CHUNK_BYTES)) return packets;
  }
  if (!fitsRaw) throw new RangeError(`A frame of over ${MAX_RAW_BYTES} bytes needs a tag that takes compression`);
  return cut(frame, CHUNK_BYTES).map((data, sequence) => ({
    command: rawPacket(sequence, data),
    frameBytesSent: sequence * CHUNK_BYTES + data.length,
  }));
}

export async function uploadCommands(frame: Uint8Array, options: UploadOptions): Promise<Uint8Array[]> {
  return (await planUpload(frame, options)).map((packet) => packet.command);
}

async function compressedPackets(frame: Uint8Array, pace?: Pace): Promise<Packet[]> {
  const packets: Packet[] = [];
  for (const [blockNumber, block] of cut(frame, BLOCK_BYTES).entries()) {
    const fragments = cut(compressBlock(block), CHUNK_BYTES);
    fragments.forEach((data, index) =>
      packets.push({
        command: compressedPacket(blockNumber, index, index === fragments.length - 1, data),
        frameBytesSent: blockNumber * BLOCK_BYTES + Math.round((block.length * (index + 1)) / fragments.length),
      }),
    );
    await pace?.();
  }
  return packets;
}

function cut(bytes: Uint8Array, size: number): Uint8Array[] {
  return Array.from({ length: Math.ceil(bytes.length / size) }, (_, index) =>
    bytes.subarray(index * size, (index + 1) * size),
  );
}
