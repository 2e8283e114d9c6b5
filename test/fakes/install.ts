jest.mock('zustand', () => jest.requireActual('./zustand'));
jest.unmock('@react-native/assets-registry/registry');
jest.mock('../../node_modules/expo-asset/build/ExpoAsset', () => jest.requireActual('./bundle'));
// The preset poses as Expo Go, which finds its assets another way.
jest.mock('../../node_modules/expo-asset/build/PlatformUtils', () => ({ getLocalAssets: () => ({}) }));
jest.mock('expo-camera', () => jest.requireActual('./camera'));
jest.mock('expo-file-system', () => jest.requireActual('./file-system'));
jest.mock('expo-image', () => jest.requireActual('./image'));
jest.mock('expo-image-manipulator', () => jest.requireActual('./image-manipulator'));
jest.mock('expo-image-picker', () => jest.requireActual('./image-picker'));
jest.mock('expo-media-library', () => jest.requireActual('./media-library'));

// React's development build takes a stack for each element, and Jest asks for 100 frames of it.
Error.stackTraceLimit = 6;
