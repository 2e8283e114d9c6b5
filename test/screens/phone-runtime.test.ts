import { startApp } from './owner';

import colors from '@/constants/colors.json';
import { createPace } from '@/utils/pace';
import { screen } from '@testing-library/react-native';
import { makeTimersWaitForFrames } from '../fakes/idle-callback';

test("classes become styles, with the theme's colours", async () => {
  await startApp();
  expect(screen.getByLabelText('Album')).toHaveStyle({ minHeight: 44, backgroundColor: colors.light.card });
});

test('long work yields, and loses no time waiting for the display', async () => {
  const restore = makeTimersWaitForFrames(16);
  const pace = createPace();
  let idleMs = 0;
  for (let slice = 0; slice < 10; slice++) {
    jest.advanceTimersByTime(27);
    const [before, paused] = [Date.now(), pace()];
    expect(jest.getTimerCount()).toBe(1);
    await jest.advanceTimersToNextTimerAsync();
    await paused;
    idleMs += Date.now() - before;
  }
  restore();
  expect(idleMs).toBe(0);
});
