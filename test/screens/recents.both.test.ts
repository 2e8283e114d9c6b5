import { press, records, restartApp } from './owner';
import { openTwoRecents, rows, swipe } from './recents-list';

test('check 9: a swipe deletes one of two casts, and one remains after a restart', async () => {
  await openTwoRecents();
  const [, older] = records();
  await swipe(rows()[0], -250);
  await restartApp();
  await press('See all');
  expect(rows()).toHaveLength(1);
  expect(records()).toEqual([older]);
});
