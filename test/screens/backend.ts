// The real backend's replies, behind the app's `fetch`. Import this before the app, which reads the address as it loads.
import { createBackend } from '@/server/backend';
import { connection } from '../fakes/connection';

const ADDRESS = 'https://backend.test';
process.env.EXPO_PUBLIC_BACKEND_URL = ADDRESS;

export const backend = { mood: 'well' as 'well' | 'failing' | 'silent', requests: [] as string[] };

/** Gathered first, since the tests' clock would outrun a read from the disk. */
const replies = new Map<string, ArrayBuffer>();

beforeAll(async () => {
  const app = createBackend({ contentFolder: 'content' });
  const gather = async (url) => replies.set(url, await (await app.request(url)).arrayBuffer()).get(url);
  for (const feed of ['artwork', 'products']) {
    const list = Buffer.from(await gather(`${ADDRESS}/${feed}`)).toString();
    for (const [url] of list.matchAll(/https:\/\/backend\.test[^"]+/g)) await gather(url);
  }
});

beforeEach(() => void Object.assign(backend, { mood: 'well', requests: [] }));

globalThis.fetch = async (url, { method = 'GET', body } = {}) => {
  backend.requests.push(`${method} ${url}${body ?? ''}`);
  if (!connection.isOn) throw new TypeError('Network request failed');
  if (backend.mood === 'silent') return new Promise(() => {});
  const status = backend.mood === 'failing' ? 503 : replies.has(url) ? 200 : 404;
  return { ok: status === 200, status, arrayBuffer: async () => replies.get(url) };
};
