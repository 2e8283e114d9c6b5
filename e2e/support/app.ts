import { DOUBLE_TAP } from '@/constants/layout';
import { fromPng } from '@/test/support/raster';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { cpSync, existsSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';
import { chromium, type BrowserContextOptions, type Locator, type Page } from 'playwright-core';

const PHOTO = 'test/fixtures/photos/coffee.png';

function findChromium(): string {
  const folders = (process.env.PATH ?? '').split(delimiter);
  const candidates = ['chromium', 'chromium-browser', 'google-chrome'].flatMap((name) =>
    folders.map((folder) => join(folder, name)),
  );
  const found = process.env.CHROMIUM ?? candidates.find(existsSync);
  if (!found) throw new Error('Install Chromium, or set CHROMIUM to its path');
  return found;
}

/** A copy of dist/, run from another folder. */
async function startServer() {
  const folder = mkdtempSync(join(tmpdir(), 'e-ink-dist-'));
  cpSync('dist', folder, { recursive: true });
  const child = spawn(process.execPath, [join(folder, 'server.js')], {
    cwd: tmpdir(),
    env: { ...process.env, PORT: '0' },
  });
  const [line] = await once(child.stdout, 'data');
  return {
    url: /http:\S+/.exec(String(line))![0],
    content: join(folder, 'content'),
    stop() {
      child.kill();
      rmSync(folder, { recursive: true });
    },
  };
}

export async function launch(args: string[] = []) {
  const server = await startServer();
  const browser = await chromium.launch({
    executablePath: findChromium(),
    args: ['--disable-background-networking', '--use-fake-device-for-media-stream', ...args],
  });
  return {
    server,
    async open(path = '/', options: BrowserContextOptions = {}, prepare?: (page: Page) => Promise<unknown>) {
      for (const earlier of browser.contexts()) await earlier.close();
      const context = await browser.newContext({ viewport: { width: 390, height: 844 }, locale: 'en-US', ...options });
      const page = await context.newPage();
      page.setDefaultTimeout(20_000);
      const owner = new Owner(page);
      // tsx names functions with a helper that pages lack.
      await page.addInitScript('globalThis.__name = (value) => value');
      await prepare?.(page);
      await page.goto(new URL(path, server.url).href);
      await owner.button('Album').waitFor();
      return owner;
    },
    async close() {
      await browser.close();
      server.stop();
    },
  };
}

type Upload = string | { name: string; mimeType: string; buffer: Buffer };

/** The app as its owner uses it. */
export class Owner {
  readonly consoleProblems: string[] = [];
  private lastTap = { x: 0, y: 0, at: 0 };

  constructor(readonly page: Page) {
    page.on('pageerror', (error) => this.consoleProblems.push(String(error)));
    page.on('console', (message) => {
      if (['error', 'warning'].includes(message.type())) this.consoleProblems.push(message.text());
    });
  }

  button(name: string | RegExp) {
    return this.page.getByRole('button', { name, exact: true });
  }

  /** As a person taps, who sees the screen change first: sooner than that on one spot is a double tap. */
  async touch(control: Locator) {
    await control.click({ trial: true });
    const { x, y, width, height } = (await control.boundingBox())!;
    const spot = { x: x + width / 2, y: y + height / 2 };
    const isNear = Math.hypot(spot.x - this.lastTap.x, spot.y - this.lastTap.y) < DOUBLE_TAP.points * 2;
    await control.click({ delay: isNear ? Math.max(0, this.lastTap.at + DOUBLE_TAP.ms - Date.now()) : 0 });
    this.lastTap = { ...spot, at: Date.now() };
  }

  tap(name: string | RegExp) {
    return this.touch(this.button(name).first());
  }

  tab(name: string) {
    return this.touch(this.page.getByRole('tab', { name, exact: true }));
  }

  choose(name: string) {
    return this.touch(this.page.getByRole('radio', { name, exact: true }));
  }

  /** Resolves once every image has loaded, and nothing has moved or faded for some frames. */
  settled() {
    const hasRested = (seen: { pose: string; frames: number }) => {
      const styles = [...document.querySelectorAll<HTMLElement>('[style]')].map(({ style }) => style);
      const pose = styles.map(({ transform, opacity }) => transform + opacity).join();
      for (const image of document.images) image.loading = 'eager';
      const isLoading = [...document.images].some((image) => !image.complete);
      Object.assign(seen, { pose, frames: pose === seen.pose && !isLoading ? seen.frames + 1 : 0 });
      return seen.frames >= 6;
    };
    return this.page.waitForFunction(hasRested, { pose: '', frames: 0 });
  }

  sees(text: string | RegExp, timeout?: number) {
    return this.page.getByText(text).filter({ visible: true }).first().waitFor({ timeout });
  }

  async pick(file: Upload = PHOTO) {
    const chooser = this.page.waitForEvent('filechooser');
    await this.tap('Album');
    await (await chooser).setFiles(file);
  }

  async preview(file: Upload = PHOTO) {
    await this.pick(file);
    return this.pixels('preview-effect');
  }

  async chooseModel(name: string) {
    await this.tap(/Any device| · /);
    await this.touch(this.page.getByRole('dialog').getByRole('radio', { name: `${name},` }));
  }

  async cast(button = 'Cast Now') {
    await this.tap(button);
    await this.button('Cancel').waitFor();
    await this.button('Cast again').waitFor({ timeout: 60_000 });
  }

  async demo(role: 'switch' | 'radio', name: string) {
    if (await this.button('Show demo controls').isVisible()) await this.tap('Show demo controls');
    await this.touch(this.page.getByRole('complementary').getByRole(role, { name, exact: true }));
  }

  async pixels(testId: 'preview-effect' | 'case-screen' | 'adjusted-thumbnail') {
    const base64 = await this.page
      .getByTestId(testId)
      .locator('img')
      .evaluate(async (image: HTMLImageElement) => {
        const reader = new FileReader();
        reader.readAsDataURL(await (await fetch(image.src)).blob());
        await new Promise((resolve) => (reader.onload = resolve));
        return String(reader.result).split(',')[1];
      });
    return fromPng(Buffer.from(base64, 'base64'));
  }

  /** The records in the newest stored list. */
  async records(): Promise<Record<string, unknown>[]> {
    const files = await this.keptFiles();
    const newest = Object.keys(files)
      .filter((path) => /^recents\/\d+\.json$/.test(path))
      .sort((a, b) => b.localeCompare(a, 'en', { numeric: true }))[0];
    return newest ? JSON.parse(files[newest].text).data : [];
  }

  keptFiles(): Promise<Record<string, { size: number; text: string }>> {
    return this.page.evaluate(async () => {
      const result = <T>(request: IDBRequest<T>) =>
        new Promise<T>((resolve) => (request.onsuccess = () => resolve(request.result)));
      const database = await result(indexedDB.open('e-ink-case-kept'));
      const store = database.transaction('files').objectStore('files');
      const [paths, blobs] = await Promise.all([result(store.getAllKeys()), result<Blob[]>(store.getAll())]);
      database.close();
      const entries = blobs.map(async (blob, index) => {
        const path = String(paths[index]);
        return [path, { size: blob.size, text: path.endsWith('.json') ? await blob.text() : '' }];
      });
      return Object.fromEntries(await Promise.all(entries));
    });
  }

  async drag(from: { x: number; y: number }, dx: number, dy: number) {
    await this.page.mouse.move(from.x, from.y);
    await this.page.mouse.down();
    await this.page.mouse.move(from.x + dx, from.y + dy, { steps: 12 });
    await this.page.mouse.up();
  }

  async frameCentre() {
    const { x, y, width, height } = (await this.page.getByTestId('crop-viewport').boundingBox())!;
    return { x: x + width / 2, y: y + height / 2 };
  }
}

/** Retries `check` until it stops throwing. */
export async function eventually(check: () => Promise<void>): Promise<void> {
  for (const deadline = Date.now() + 10_000; ;) {
    try {
      return await check();
    } catch (error) {
      if (Date.now() > deadline) throw error;
      await new Promise((resolve) => setTimeout(resolve, 100));
    }
  }
}
