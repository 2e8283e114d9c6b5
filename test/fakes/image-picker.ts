import type { Size } from '@/features/imaging/types';
import { putInCache } from './file-system';

/** What the owner chooses next. Null cancels. */
export const picker = {
  choice: null as (Size & { bytes: Uint8Array }) | null,
  /** Chosen after Android destroyed the activity that asked. It is held in the process's memory. */
  orphaned: null as (Size & { bytes: Uint8Array }) | null,
  /** The picker answers once this has resolved. */
  wait: Promise.resolve() as Promise<unknown>,
  reset: () => void Object.assign(picker, { choice: null, orphaned: null, wait: Promise.resolve() }),
};

export const UIImagePickerPreferredAssetRepresentationMode = { Current: 'current' };

let picked = 0;

function handOver({ bytes, width, height }: Size & { bytes: Uint8Array }) {
  return { canceled: false, assets: [{ uri: putInCache(`ImagePicker/${++picked}`, bytes), width, height }] };
}

export async function launchImageLibraryAsync() {
  await picker.wait;
  return picker.choice ? handOver(picker.choice) : { canceled: true, assets: null };
}

export async function getPendingResultAsync() {
  const { orphaned } = picker;
  picker.orphaned = null;
  return orphaned && handOver(orphaned);
}
