import { cast, hasRecords, openPreview, press, restartApp, startApp } from './owner';

import { deviceModels, isDemoModel } from '@/features/devices/models';
import { screen, within } from '@testing-library/react-native';
import { placeDevice } from './phone-nfc';

const PAGE = 'Will my device work?';
const card = () => screen.queryByText(/still for about 25 seconds/);

beforeEach(startApp);

test('until the first cast, Home says what the app does, and has no "See all"', async () => {
  expect(card()).toBeOnTheScreen();
  expect(screen.queryByLabelText('See all')).toBeNull();

  placeDevice('sign-2.9-bw');
  await openPreview();
  await cast();
  await hasRecords(1);
  await press('Close');
  await press('Back');
  expect(card()).toBeNull();

  await press('See all');
  await press('Clear all');
  await press('Delete all');
  await hasRecords(0);
  await restartApp();
  expect([card(), screen.queryByLabelText('See all')]).toEqual([null, null]);
  expect(screen.getByText('Nothing cast yet')).toBeOnTheScreen();
});

test.each([[[]], [['Settings']]])('after %j, the page names every real model as it is sold', async (steps) => {
  for (const label of [...steps, PAGE]) await press(label);
  const page = within(screen.getByTestId('device-guide'));
  for (const model of deviceModels) {
    const rows = page.queryAllByText(new RegExp(`^In the app: ${model.name} · `));
    expect([model.name, rows.length]).toEqual([model.name, isDemoModel(model) ? 0 : 1]);
  }
  const likeliest = within(page.getByTestId('evidence-several-reports'));
  expect(likeliest.getAllByText(/^Santek EZ Sign/)).toHaveLength(4);
  expect(within(page.getByTestId('evidence-inferred')).getByText(/Reinkstone C1/)).toBeOnTheScreen();
  expect(page.getByText(/Set it up/)).toBeOnTheScreen();
  expect(page.getByText(/^Huawei Nova/)).toBeOnTheScreen();
  await press('Back');
  expect(screen.queryByTestId('device-guide')).toBeNull();
});
