import type { YieldToUi } from '@/utils/yield-to-ui';
import { CHUNK_BYTES } from '../../devices/models';
import { compressedPacket, rawPacket } from './commands';
import { BLOCK_BYTES, compressBlock, literalBlock } from './lzo';

/** The number of a raw packet is one byte, and so is that of a compressed block. */
const NUMBERS = 256;

export type UploadForm = 'compressed' | 'raw' | 'literal';

export interface Upload {
  form: UploadForm;
  commands(): Uint8Array[];
}

interface UploadOptions {
  /** The tag takes compressed packets. */
  compression: boolean;
  /** The frame goes in this many equal parts, each like a frame of its own. */
  slots?: number;
  chunkBytes?: number;
}

export function canUpload(frameBytes: number, options: UploadOptions): boolean {
  const { compression, slots = 1, chunkBytes = CHUNK_BYTES } = options;
  return frameBytes % slots === 0 && frameBytes / slots <= NUMBERS * (compression ? BLOCK_BYTES : chunkBytes);
}

/** Returns each form that the frame can go in, the best first. */
export async function planUpload(frame: Uint8Array, options: UploadOptions, yieldToUi?: YieldToUi): Promise<Upload[]> {
  const { compression, slots = 1, chunkBytes = CHUNK_BYTES } = options;
  if (!canUpload(frame.length, options)) {
    throw new RangeError(`${frame.length} bytes do not fit ${slots} ${compression ? 'compressed' : 'raw'} slots`);
  }
  const parts = cut(frame, frame.length / slots);
  const raw: Upload = {
    form: 'raw',
    commands: () => parts.flatMap((part, slot) => cut(part, chunkBytes).map((data, at) => rawPacket(slot, at, data))),
  };
  if (!compression) return [raw];

  const blocks = parts.flatMap((part, slot) => cut(part, BLOCK_BYTES).map((bytes, block) => ({ slot, block, bytes })));
  const packets: Uint8Array[] = [];
  for (const { bytes, ...place } of blocks) {
    packets.push(...blockPackets(place, compressBlock(bytes), chunkBytes));
    await yieldToUi?.();
  }
  const compressed: Upload = { form: 'compressed', commands: () => packets };
  const literal: Upload = {
    form: 'literal',
    commands: () => blocks.flatMap(({ bytes, ...place }) => blockPackets(place, literalBlock(bytes), chunkBytes)),
  };
  if (!canUpload(frame.length, { ...options, compression: false })) return [compressed, literal];
  // Slots have only been seen compressed.
  if (slots > 1) return [compressed, literal, raw];
  return packets.length < Math.ceil(frame.length / chunkBytes)
    ? [compressed, raw, literal]
    : [raw, compressed, literal];
}

function blockPackets(place: { slot: number; block: number }, stream: Uint8Array, chunkBytes: number): Uint8Array[] {
  return cut(stream, chunkBytes).map((data, fragment, { length }) =>
    compressedPacket({ ...place, fragment, endsBlock: fragment === length - 1 }, data),
  );
}

function cut(bytes: Uint8Array, size: number): Uint8Array[] {
  return Array.from({ length: Math.ceil(bytes.length / size) }, (_, index) =>
    bytes.subarray(index * size, (index + 1) * size),
  );
}
