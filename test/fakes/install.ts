jest.mock('zustand', () => jest.requireActual('./zustand'));
jest.mock('expo-camera', () => jest.requireActual('./camera'));
jest.mock('expo-file-system', () => jest.requireActual('./file-system'));
jest.mock('expo-image', () => jest.requireActual('./image'));
jest.mock('expo-image-manipulator', () => jest.requireActual('./image-manipulator'));
jest.mock('expo-image-picker', () => jest.requireActual('./image-picker'));
jest.mock('expo-media-library', () => jest.requireActual('./media-library'));
