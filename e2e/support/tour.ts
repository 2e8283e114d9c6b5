import axe from 'axe-core';
import type { launch, Owner } from './app';
import { enlargeType, findLostText } from './large-type';

async function problemsOnScreen({ page }: Owner): Promise<string[]> {
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source);
  return page.evaluate(async () => {
    const { violations } = await (window as unknown as { axe: typeof axe }).axe.run({ resultTypes: ['violations'] });
    // A message that began to fade during the check has lost its contrast on purpose.
    const hasLeft = ({ target: [selector] }: axe.NodeResult) =>
      document.querySelector(String(selector))?.closest('[role=alert][aria-hidden=true]');
    const serious = violations.filter(
      ({ impact, nodes }) => (impact === 'serious' || impact === 'critical') && !nodes.every(hasLeft),
    );
    const controls = [...document.querySelectorAll<HTMLElement>('[role=button],[role=tab],[role=radio],[role=switch]')];
    const small = controls.filter(
      (control) =>
        control.checkVisibility({ visibilityProperty: true }) &&
        Math.min(control.offsetWidth, control.offsetHeight) < 44,
    );
    return [
      ...serious.map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`),
      ...small.map((control) => `under 44 pt: ${control.ariaLabel}`),
      ...(document.documentElement.scrollWidth > innerWidth ? ['wider than the window'] : []),
    ];
  });
}

type Setup = [width: number, height: number, colorScheme: 'light' | 'dark', largeType?: 'large-type'];

/** Contrast follows only the theme, and fit only the size and the type, so three passes check them all. */
export const SETUPS: Setup[] = process.env.SCREENSHOTS
  ? [
      [320, 568, 'light'],
      [320, 568, 'dark'],
      [390, 844, 'light'],
      [390, 844, 'dark'],
      [320, 568, 'light', 'large-type'],
    ]
  : [
      [320, 568, 'dark'],
      [820, 1180, 'light'],
      [320, 568, 'light', 'large-type'],
    ];

/** `look` checks what is on the screen, and `open` starts a new app. */
export function tourAt(app: Awaited<ReturnType<typeof launch>>, setup: Setup, part: string) {
  const [width, height, colorScheme, largeType] = setup;
  const options = { viewport: { width, height }, colorScheme, deviceScaleFactor: process.env.SCREENSHOTS ? 2 : 1 };
  const problems: string[] = [];
  let owner: Owner;
  let count = 0;
  return {
    problems,
    async open(...[path, more, prepare]: Parameters<typeof app.open>) {
      return (owner = await app.open(path, { ...options, ...more }, prepare));
    },
    async look(name: string, text?: string | RegExp) {
      if (text) await owner.sees(text);
      if (largeType) await enlargeType(owner.page);
      await owner.settled();
      const path = `${process.env.SCREENSHOTS}/${[...setup, part, String(++count).padStart(2, '0'), name].join('-')}.png`;
      if (process.env.SCREENSHOTS) await owner.page.screenshot({ path });
      const found = [...(await problemsOnScreen(owner)), ...(await owner.page.evaluate(findLostText))];
      problems.push(...found.map((problem) => `${name}: ${problem}`));
    },
  };
}
