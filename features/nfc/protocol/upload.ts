import type { Pace } from '@/utils/pace';
import { CHUNK_BYTES } from '../../devices/models';
import { compressedPacket, rawPacket } from './commands';
import { BLOCK_BYTES, compressBlock } from './lzo';

/** A raw packet's number is one byte. */
export const MAX_RAW_BYTES = 256 * CHUNK_BYTES;

export interface Packet {
  command: Uint8Array;
  /** The frame's bytes are counted evenly over its packets, so that they go at one pace however they compress. */
  frameBytesSent: number;
}

interface UploadOptions {
  /** Whether the tag takes compressed packets. */
  compression: boolean;
}

export async function planUpload(frame: Uint8Array, options: UploadOptions, pace?: Pace): Promise<Packet[]> {
  const commands = await uploadCommands(frame, options, pace);
  return commands.map((command, index) => ({
    command,
    frameBytesSent: Math.round((frame.length * (index + 1)) / commands.length),
  }));
}

/** The upload in the fewest commands: all raw or all compressed. */
export async function uploadCommands(
  frame: Uint8Array,
  { compression }: UploadOptions,
  pace?: Pace,
): Promise<Uint8Array[]> {
  const fitsRaw = frame.length <= MAX_RAW_BYTES;
  if (compression) {
    const commands = await compressedCommands(frame, pace);
    if (!fitsRaw || commands.length < Math.ceil(frame.length / CHUNK_BYTES)) return commands;
  }
  if (!fitsRaw) throw new RangeError(`A frame of over ${MAX_RAW_BYTES} bytes needs a tag that takes compression`);
  return cut(frame, CHUNK_BYTES).map((data, sequence) => rawPacket(sequence, data));
}

async function compressedCommands(frame: Uint8Array, pace?: Pace): Promise<Uint8Array[]> {
  const commands: Uint8Array[] = [];
  for (const [blockNumber, block] of cut(frame, BLOCK_BYTES).entries()) {
    const fragments = cut(compressBlock(block), CHUNK_BYTES);
    fragments.forEach((data, index) =>
      commands.push(compressedPacket(blockNumber, index, index === fragments.length - 1, data)),
    );
    await pace?.();
  }
  return commands;
}

function cut(bytes: Uint8Array, size: number): Uint8Array[] {
  return Array.from({ length: Math.ceil(bytes.length / size) }, (_, index) =>
    bytes.subarray(index * size, (index + 1) * size),
  );
}
