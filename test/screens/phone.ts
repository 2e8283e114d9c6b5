// The phone around the app. Import this before the app, so that its fakes are in place.
import { AppState } from 'react-native';
import { setUpTests } from 'react-native-reanimated';
import { camera } from '../fakes/camera';
import { connection } from '../fakes/connection';
import { disk } from '../fakes/file-system';
import { picker } from '../fakes/image-picker';
import { album } from '../fakes/media-library';
import { forgetMemory } from '../fakes/zustand';
import { resetNfc } from './phone-nfc';

// The library's own mock hides that a provider shows nothing until its insets have arrived.
jest.mock('react-native-safe-area-context', () => {
  const { createElement, useEffect, useState } = jest.requireActual('react');
  const mock = jest.requireActual('react-native-safe-area-context/jest/mock').default;
  function SafeAreaProvider(props) {
    const [hasInsets, setHasInsets] = useState(false);
    useEffect(() => void setTimeout(() => setHasInsets(true), 16), []);
    return hasInsets ? createElement(mock.SafeAreaProvider, props) : null;
  }
  return { ...mock, SafeAreaProvider };
});
// The test renderer has no native views to find or measure.
jest.mock('@gorhom/bottom-sheet/src/utilities/findNodeHandle', () => ({ findNodeHandle: () => 1 }));
jest.mock('react-native-reanimated/lib/module/platformFunctions/measure', () => ({ measure: () => ({ pageX: 0 }) }));
jest.mock('expo-linking', () => ({ openSettings: jest.fn() }));

setUpTests();

const appStateListeners = new Set<(state: string) => void>();
jest.mocked(AppState.addEventListener).mockImplementation((_event, listener) => {
  appStateListeners.add(listener);
  return { remove: () => appStateListeners.delete(listener) };
});

export function setAppState(state: 'active' | 'background'): void {
  [...appStateListeners].forEach((listener) => listener(state));
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  forgetMemory();
  disk.reset();
  album.reset();
  picker.reset();
  camera.reset();
  connection.set(true);
  resetNfc();
});

const complaints = [];
for (const level of ['warn', 'error'] as const) console[level] = (...parts) => void complaints.push(parts.join(' '));

/** For a test that provokes some on purpose. */
export const takeComplaints = () => complaints.splice(0);

afterEach(() => expect(takeComplaints()).toEqual([]));
