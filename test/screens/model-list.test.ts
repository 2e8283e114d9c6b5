import { cast, hasRecords, openPreview, press, restartApp, startAppForSign } from './owner';

import { targetModel } from '@/features/devices/stores/device-store';
import { screen } from '@testing-library/react-native';
import { placeDevice } from './phone-nfc';

const ANY_DEVICE = 'Any device – detect on cast';

beforeEach(async () => {
  await startAppForSign();
  await openPreview();
  await press('Sign 4.2″ · 4-color');
});

test('cases head the models', () => {
  const names = screen.getAllByRole('radio').map(({ props }) => props['aria-label'] ?? props.accessibilityLabel);
  expect(names.slice(0, 3).map((name) => name.split(',')[0])).toEqual(['Any device', 'Case 3.7″', 'Case 4.0″']);
});

test('"Any device" previews for the last connected model, and holds until a device connects', async () => {
  await press(/^Tile 1.54″,/);
  await press('Tile 1.54″ · 6-color');
  await press(/^Any device,/);
  expect(screen.getByLabelText(ANY_DEVICE)).toBeOnTheScreen();
  expect(targetModel().modelId).toBe('sign-4.2-color4');

  await restartApp();
  await openPreview();
  expect(screen.getByLabelText(ANY_DEVICE)).toBeOnTheScreen();
  placeDevice('sign-4.2-color4');
  await cast();
  await hasRecords(1);
  await press('Close');
  expect(screen.getByLabelText('Sign 4.2″ · 4-color')).toBeOnTheScreen();
});
