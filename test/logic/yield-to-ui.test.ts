import { createYieldToUi } from '@/utils/yield-to-ui';

const FRAME_MS = 16;
let now, timers;

// An iPhone's JavaScript thread: timers fire on display frames, and only when nothing else is queued.
beforeEach(() => {
  [now, timers] = [0, []];
  jest.spyOn(performance, 'now').mockImplementation(() => now);
  jest.spyOn(globalThis, 'setTimeout').mockImplementation((run, ms) => {
    timers.push({ run, at: (Math.floor((now + ms) / FRAME_MS) + 1) * FRAME_MS });
  });
});
afterEach(() => jest.restoreAllMocks());

async function runThread(work) {
  let isDone = false;
  void work().then(() => (isDone = true));
  for (await new Promise(setImmediate); !isDone; await new Promise(setImmediate)) {
    const { run, at } = timers.sort((a, b) => a.at - b.at).shift();
    now = Math.max(now, at);
    run();
  }
}

async function workFor(ms, yieldToUi = createYieldToUi()) {
  for (let done = 0; done < ms; done += 5) {
    now += 5;
    await yieldToUi();
  }
}

test('a timer that falls due during long work fires within two slices', async () => {
  let firedAt;
  setTimeout(() => (firedAt = now), 250);
  await runThread(() => workFor(1000));
  expect(firedAt).toBeLessThan(310);
});

test('long work loses no time waiting for the display', async () => {
  await runThread(() => workFor(1000));
  expect(now).toBe(1000);
});

test('work that has waited for something else still yields after one slice', async () => {
  let heldMs;
  await runThread(async () => {
    const yieldToUi = createYieldToUi();
    await new Promise((resume) => setTimeout(resume, 0));
    const resumedAt = now;
    setTimeout(() => (heldMs = now - resumedAt), 0);
    await workFor(200, yieldToUi);
  });
  expect(heldMs).toBeLessThanOrEqual(30);
});
