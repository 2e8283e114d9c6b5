import { notify } from '@/services/notify';
import { create } from 'zustand';
import { radio } from '../radio';
import type { NfcAvailability } from '../types';

/** Until the phone says otherwise, Cast Now is offered: a cast names its own failure. */
export const useNfcStatus = create<NfcAvailability>(() => 'ready');

export function useCanCast(): boolean {
  return useNfcStatus() !== 'missing';
}

export async function refreshNfcStatus(): Promise<void> {
  useNfcStatus.setState(await radio.availability().catch(() => useNfcStatus.getState()), true);
}

export function openNfcSettings(): void {
  radio.openSettings?.().catch(() => notify.problem("Open the phone's settings and search for NFC."));
}
