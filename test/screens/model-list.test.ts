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

test('the model in use comes first, with the way to mend it, and cases head the others', () => {
  const labels = screen
    .getAllByLabelText(/, |^Mirrored/)
    .map(({ props }) => props['aria-label'] ?? props.accessibilityLabel);
  expect(labels.slice(0, 5).map((label) => label.split(',')[0])).toEqual([
    'Sign 4.2″',
    'Mirrored or upside down?',
    'Any device',
    'Case 3.7″',
    'Case 4.0″',
  ]);
  expect(screen.getAllByRole('radio')).toHaveLength(11);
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
