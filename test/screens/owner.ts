// Import this before the app, so that its mocks are in place.
import { defaultModel } from '@/features/devices/models';
import { act, configure, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';
import { disk } from '../fakes/file-system';
import { picker } from '../fakes/image-picker';
import { album } from '../fakes/media-library';
import { paint, toPng } from '../support/raster';

// Only Metro has `require.context`.
jest.mock('@/features/artwork/utils/bundled-images', () => ({ bundledImageUri: (path) => `asset:///${path}` }));
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
// The test renderer has no native views to find.
jest.mock('@gorhom/bottom-sheet/src/utilities/findNodeHandle', () => ({ findNodeHandle: () => 1 }));
jest.mock('expo-linking', () => ({ openSettings: jest.fn() }));
jest.mock('expo-camera', () => {
  const deny = async () => ({ status: 'denied' });
  return { Camera: { getCameraPermissionsAsync: deny, requestCameraPermissionsAsync: deny } };
});

setUpTests();
configure({ asyncUtilTimeout: 30_000 });

export const RED = 3;
export const redPhoto = { width: 80, height: 60, bytes: toPng(paint(80, 60, () => defaultModel.palette[RED])) };

export async function press(label) {
  const target = await screen.findByText(label);
  await act(async () => void fireEvent.press(target));
}

export async function openPreview() {
  picker.choice = redPhoto;
  await press('Album');
  const layout = { x: 0, y: 0, width: 350, height: 400 };
  fireEvent(await screen.findByTestId('crop-stage'), 'layout', { nativeEvent: { layout } });
  await waitFor(() => expect(screen.queryByLabelText('Preparing the preview')).toBeNull());
}

export function resetPhone() {
  disk.reset();
  album.reset();
}
