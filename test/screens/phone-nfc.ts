import { Platform } from 'react-native';

// Import this before the app: the NFC library looks for its native module as it loads.
const fake =
  Platform.OS === 'ios'
    ? jest.requireActual('../radio/fake-ios-nfc').resetIosNfc()
    : jest.requireActual('../radio/fake-android-nfc').installFakeAndroidNfc();

export const phone = {
  place: (tag) => fake.place(tag),
  remove: () => (Platform.OS === 'ios' ? fake.remove() : fake.place(null)),
};
