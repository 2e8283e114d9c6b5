import type { Size } from '@/features/imaging/types';
import { putInCache } from './file-system';

/** What the owner chooses next. Null cancels. */
export const picker = {
  choice: null as (Size & { bytes: Uint8Array }) | null,
  /** The picker answers once this has resolved. */
  wait: Promise.resolve() as Promise<unknown>,
};

export const UIImagePickerPreferredAssetRepresentationMode = { Current: 'current' };

let picked = 0;

export async function launchImageLibraryAsync() {
  await picker.wait;
  if (!picker.choice) return { canceled: true, assets: null };
  const { bytes, width, height } = picker.choice;
  return { canceled: false, assets: [{ uri: putInCache(`ImagePicker/${++picked}`, bytes), width, height }] };
}
