import { v4 } from 'uuid';

/** Ids only name local files and records, and Hermes has no `crypto`, so plain randomness serves. */
export function newId(): string {
  return v4({ random: Uint8Array.from({ length: 16 }, () => Math.random() * 256) });
}
