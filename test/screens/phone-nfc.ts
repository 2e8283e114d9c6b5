import { panels, unlistedPanels } from '@/features/nfc/stand-in/panels';
import { StandInTag } from '@/features/nfc/stand-in/stand-in-tag';
import { installPhone } from '../radio/install-phone';

/** One phone serves a whole file, as the app has one radio. */
export const nfc = installPhone();

/**
 * A quick panel, which differs from its model as `unit` says. It says that it is busy, since an iPhone would not
 * believe so early a word that it had finished.
 */
export function placeDevice(modelId, unit = {}) {
  const tag = new StandInTag({ ...(panels[modelId] ?? unlistedPanels[modelId]), ...unit });
  tag.refreshMs = 1500;
  tag.habits.heldRefresh = { isEarly: true, draws: true, data: [1] };
  nfc.place(tag);
  return tag;
}

export function removeDevice() {
  nfc.place(null);
}

export function resetNfc() {
  removeDevice();
  nfc.clearFaults();
  nfc.hasNfc = true;
  nfc.setEnabled?.(true);
}
