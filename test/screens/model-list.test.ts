import { cast, hasRecords, leaveAndReturn, openPreview, press, restartApp, startAppForSign } from './owner';

import { targetModel } from '@/features/devices/stores/device-store';
import { screen } from '@testing-library/react-native';
import { nfc, placeDevice } from './phone-nfc';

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

test('a case that would answer first is "fitted", and a sign is not', async () => {
  await press(/^Tile 1.54″,/);
  expect(screen.queryByText(/is fitted/)).toBeNull();
  placeDevice('case-3.7-color4');
  await cast();
  await hasRecords(1);
  await press('Close');
  await press('Case 3.7″ · 4-color');
  await press(/^Tile 1.54″,/);
  expect(screen.getByText(/If your Case 3.7″ is fitted/)).toBeOnTheScreen();
});

test('a phone without NFC names the previewed model, and offers no detection and no test card', async () => {
  await press(/^Any device,/);
  nfc.hasNfc = false;
  await leaveAndReturn();
  await press('Sign 4.2″ · 4-color');
  expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName(/^Sign 4.2″,/);
  expect(screen.queryByText(/Any device|detect on cast|Mirrored/i, { includeHiddenElements: true })).toBeNull();
});
