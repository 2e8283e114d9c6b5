// The real backend's replies, behind the app's `fetch`. Import this before the app, which reads the address as it loads.
import { createBackend } from '@/server/backend';
import { act } from '@testing-library/react-native';
import { connection } from '../fakes/connection';

const ADDRESS = 'https://backend.test';
process.env.EXPO_PUBLIC_BACKEND_URL = `${ADDRESS}/`;

/** A body, or its parts as they arrive. As with Expo's `fetch` on Android, one that is cut off just ends. */
type Reply = Uint8Array | AsyncGenerator<Uint8Array>;

export const backend = {
  mood: 'well' as 'well' | 'failing' | 'silent' | 'emptied',
  requests: [] as string[],
  /** The addresses that are being fetched now. */
  open: [] as string[],
  /** Answers in the backend's place for the addresses that match. */
  answer: (pattern: RegExp, reply: (real: Buffer) => Reply) => void answers.unshift({ pattern, reply }),
  mend: () => void answers.splice(0),
};

const answers = [];
/** Gathered first, since the tests' clock would outrun a read from the disk. */
const replies = new Map<string, Buffer>();

beforeAll(async () => {
  const app = await createBackend({ contentFolder: 'content' });
  const gather = async (url) => replies.set(url, Buffer.from(await (await app.request(url)).arrayBuffer())).get(url);
  for (const feed of ['artwork', 'products']) {
    const list = (await gather(`${ADDRESS}/${feed}`)).toString();
    for (const [url] of list.matchAll(/https:\/\/backend\.test[^"]+/g)) await gather(url);
  }
});

beforeEach(() => {
  Object.assign(backend, { mood: 'well', requests: [], open: [] });
  backend.mend();
});

// Ends what a test left hanging.
afterEach(async () => {
  backend.mood = 'failing';
  await act(() => jest.advanceTimersByTimeAsync(30_000));
});

async function* partsOf(reply: Reply) {
  if (Symbol.asyncIterator in reply) yield* reply;
  else yield reply;
}

globalThis.fetch = async (url, { method = 'GET', body, signal, credentials } = {}) => {
  backend.requests.push(`${method} ${url}${body ?? ''}${credentials === 'omit' ? '' : ' with cookies'}`);
  if (!connection.isOn) throw new TypeError('Network request failed');
  const { open } = backend;
  open.push(url);
  signal.addEventListener('abort', () => open.splice(open.indexOf(url), 1));
  if (backend.mood === 'silent') return new Promise(() => {});
  const real = replies.get(url);
  const reply = answers.find(({ pattern }) => pattern.test(url))?.reply(real) ?? real;
  const status = { failing: 503, emptied: 404, well: real ? 200 : 404 }[backend.mood];
  const parts = partsOf(status === 200 ? reply : Buffer.alloc(0));
  return {
    ok: status === 200,
    status,
    headers: new Headers(),
    body: { getReader: () => ({ read: () => parts.next() }) },
  };
};
