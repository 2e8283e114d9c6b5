import type { Page } from 'playwright-core';
import type { Owner } from './app';

/** For `open`. The page's clock runs as usual, but can be wound on. */
export const withClock = (page: Page) => page.clock.install();

/** As `owner.cast`, without sitting through the radio's and the panel's time. The page needs `withClock`. */
export async function castQuickly(owner: Owner, button = 'Cast Now') {
  await owner.tap(button);
  await owner.button('Cancel').waitFor();
  for (let seconds = 0; seconds < 120 && (await owner.button('Cancel').isVisible()); seconds++) {
    await owner.page.clock.runFor(1000);
  }
  await owner.button('Cast again').waitFor();
}
