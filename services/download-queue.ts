import { AbortedError } from '@/utils/timing';
import { onReconnect } from './network';

/** This is fewer than a phone's connections to one host, so that a feed never waits for one. */
const THUMBNAILS_AT_ONCE = 3;

/** A picture that the owner `opened` has the link to itself: thumbnails stop for it, and start again afterwards. */
export type Purpose = 'feed' | 'opened' | 'thumbnail';

interface Job {
  purpose: Purpose;
  start(): void;
  stop(): void;
}

const jobs = new Set<Job>();

function schedule(): void {
  let places = [...jobs].some(({ purpose }) => purpose === 'opened') ? 0 : THUMBNAILS_AT_ONCE;
  for (const job of jobs) {
    if (job.purpose !== 'thumbnail' || places-- > 0) job.start();
    else job.stop();
  }
}

// A request made on the old connection would hang until its time ran out.
onReconnect(() => {
  for (const job of jobs) job.stop();
  schedule();
});

/** Runs `attempt` in its turn, and again whenever the queue had to stop it. `signal` drops it for good. */
export function queueDownload<T>(
  purpose: Purpose,
  attempt: (stopped: AbortSignal) => Promise<T>,
  signal: AbortSignal,
): Promise<T> {
  return new Promise((resolve, reject) => {
    let running: AbortController | null = null;
    const drop = (): void => {
      signal.removeEventListener('abort', drop);
      job.stop();
      jobs.delete(job);
      // It waits a moment, so that a whole screen of tiles can leave before the next in line is started.
      void Promise.resolve().then(schedule);
      reject(new AbortedError());
    };
    const job: Job = {
      purpose,
      start() {
        if (running) return;
        const own = (running = new AbortController());
        const outcome = attempt(own.signal);
        const settle = (): void => {
          if (running !== own) return;
          resolve(outcome);
          drop();
        };
        outcome.then(settle, settle);
      },
      stop() {
        running?.abort();
        running = null;
      },
    };
    if (signal.aborted) return drop();
    signal.addEventListener('abort', drop);
    jobs.add(job);
    schedule();
  });
}
