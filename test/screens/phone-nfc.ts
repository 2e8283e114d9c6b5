import { panels, unlistedPanels } from '@/features/nfc/stand-in/panels';
import { StandInTag } from '@/features/nfc/stand-in/stand-in-tag';
import { installPhone } from '../radio/install-phone';

/** One phone serves a whole file, as the app has one radio. */
export const nfc = installPhone();

/** Its serial and its UID. */
export const STAND_IN_ID = '534541423030303030315A3CC3A5';

/** A panel about as quick as is believed of its model, from which it differs as `unit` says. */
export function placeDevice(modelId, unit = {}) {
  const tag = new StandInTag({ ...(panels[modelId] ?? unlistedPanels[modelId]), ...unit });
  tag.refreshMs = (panels[modelId]?.refreshMs ?? 30_000) / 3 + 100;
  nfc.place(tag);
  return tag;
}

export function removeDevice() {
  nfc.place(null);
}

export function resetNfc() {
  removeDevice();
  nfc.clearFaults();
  Object.assign(nfc, { hasNfc: true, busyUntil: 0 });
  nfc.setEnabled?.(true);
}
