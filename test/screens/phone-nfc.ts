import { panels } from '@/features/nfc/stand-in/panels';
import { StandInTag } from '@/features/nfc/stand-in/stand-in-tag';
import { Platform } from 'react-native';

/** The library looks for its native module as it loads. One phone serves a whole file, as the app has one radio. */
export const nfc =
  Platform.OS === 'ios'
    ? jest.requireActual('../radio/fake-ios-nfc').resetIosNfc()
    : jest.requireActual('../radio/fake-android-nfc').installFakeAndroidNfc();

export function placeDevice(modelId) {
  const tag = new StandInTag(panels[modelId]);
  tag.refreshMs = 1500;
  nfc.place(tag);
  return tag;
}

export function removeDevice() {
  if (Platform.OS === 'ios') nfc.remove();
  else nfc.place(null);
}

export function resetNfc() {
  removeDevice();
  nfc.hasNfc = true;
  nfc.setEnabled?.(true);
}
