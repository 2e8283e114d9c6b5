import { Platform } from 'react-native';

// The library looks for its native module as it loads, so import this first.
const { installFake } = jest.requireActual(`./fake-${Platform.OS}-nfc`);

/** Puts a phone of this platform, just started, behind the library. */
export const installPhone = () => installFake();
