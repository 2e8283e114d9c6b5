import type { Pace } from '@/utils/pace';
import { CHUNK_BYTES } from '../../devices/models';
import { compressedPacket, rawPacket } from './commands';
import { BLOCK_BYTES, compressBlock } from './lzo';

/** The number of a raw packet is one byte, and so is that of a compressed block. */
const NUMBERS = 256;
export const MAX_RAW_BYTES = NUMBERS * CHUNK_BYTES;

export interface Packet {
  command: Uint8Array;
  /** The frame's bytes are counted evenly over its packets, so that they go at one pace however they compress. */
  frameBytesSent: number;
}

interface UploadOptions {
  /** Whether the tag takes compressed packets. */
  compression: boolean;
  /** The frame goes in this many equal parts, each like a frame of its own. */
  slots?: number;
  chunkBytes?: number;
}

export function canUpload(frameBytes: number, options: UploadOptions): boolean {
  const { compression, slots = 1, chunkBytes = CHUNK_BYTES } = options;
  return frameBytes % slots === 0 && frameBytes / slots <= NUMBERS * (compression ? BLOCK_BYTES : chunkBytes);
}

export async function planUpload(frame: Uint8Array, options: UploadOptions, pace?: Pace): Promise<Packet[]> {
  const commands = await uploadCommands(frame, options, pace);
  return commands.map((command, index) => ({
    command,
    frameBytesSent: Math.round((frame.length * (index + 1)) / commands.length),
  }));
}

/** The upload in the fewest commands: all raw or all compressed. */
export async function uploadCommands(frame: Uint8Array, options: UploadOptions, pace?: Pace): Promise<Uint8Array[]> {
  const { compression, slots = 1, chunkBytes = CHUNK_BYTES } = options;
  if (!canUpload(frame.length, options)) {
    throw new RangeError(`${frame.length} bytes do not fit ${slots} ${compression ? 'compressed' : 'raw'} slots`);
  }
  const parts = cut(frame, frame.length / slots);
  if (compression) {
    const commands = await compressedCommands(parts, chunkBytes, pace);
    // Slots have only been seen compressed.
    const mayGoRaw = slots === 1 && canUpload(frame.length, { chunkBytes, compression: false });
    if (!mayGoRaw || commands.length < Math.ceil(frame.length / chunkBytes)) return commands;
  }
  return parts.flatMap((part, slot) => cut(part, chunkBytes).map((data, sequence) => rawPacket(slot, sequence, data)));
}

async function compressedCommands(parts: Uint8Array[], chunkBytes: number, pace?: Pace): Promise<Uint8Array[]> {
  const commands: Uint8Array[] = [];
  for (const [slot, part] of parts.entries()) {
    for (const [block, bytes] of cut(part, BLOCK_BYTES).entries()) {
      const fragments = cut(compressBlock(bytes), chunkBytes);
      fragments.forEach((data, fragment) =>
        commands.push(compressedPacket({ slot, block, fragment, endsBlock: fragment === fragments.length - 1 }, data)),
      );
      await pace?.();
    }
  }
  return commands;
}

function cut(bytes: Uint8Array, size: number): Uint8Array[] {
  return Array.from({ length: Math.ceil(bytes.length / size) }, (_, index) =>
    bytes.subarray(index * size, (index + 1) * size),
  );
}
