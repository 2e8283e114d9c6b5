import { MAX_FEED_BYTES, MAX_IMAGE_BYTES } from '@/constants/limits';
import { within } from '@/utils/timing';
import { isWholeImage } from '@/utils/whole-image';
import { strFromU8 } from 'fflate';
import { Platform } from 'react-native';

const FEED_MS = 10_000;
/** An image may take any time, as long as it keeps arriving. */
const SILENCE_MS = 30_000;

/** The system's cache would hand back a bad copy. Expo's `fetch` ignores `cache`, and in a browser the header breaks CORS. */
const UNCACHED: RequestInit =
  Platform.OS === 'web' ? { cache: 'no-store' } : { headers: { 'Cache-Control': 'no-cache, no-store' } };

export class TooLargeError extends Error {}

/** Null on a phone build that has no backend. A web build is served by its own. */
export function backendUrl(): string | null {
  const configured = process.env.EXPO_PUBLIC_BACKEND_URL?.replace(/\/+$/, '');
  return configured || (Platform.OS === 'web' ? window.location.origin : null);
}

export async function downloadFeed(name: string, signal: AbortSignal): Promise<unknown> {
  return JSON.parse(strFromU8(await within(FEED_MS, download(`${backendUrl()}/${name}`, MAX_FEED_BYTES, { signal }))));
}

export async function downloadImage(url: string, signal: AbortSignal): Promise<Uint8Array> {
  const bytes = await download(url, MAX_IMAGE_BYTES, { ...UNCACHED, signal });
  // A Wi-Fi login page answers any address, and on Android a body that was cut off can end like a whole one.
  if (!isWholeImage(bytes)) throw new Error(`${url} is not a whole image`);
  return bytes;
}

/** The app's only way onto the network: a GET that carries nothing of the owner's. After a failure, the caller aborts it. */
async function download(
  url: string,
  maxBytes: number,
  init: RequestInit & { signal: AbortSignal },
): Promise<Uint8Array> {
  const heard = <T>(step: Promise<T>): Promise<T> => within(SILENCE_MS, step, init.signal);
  const response = await heard(fetch(url, { ...init, credentials: 'omit' }));
  if (!response.ok || !response.body) throw new Error(`${url} answered ${response.status}`);
  if (Number(response.headers.get('Content-Length')) > maxBytes) throw new TooLargeError();

  const reader = response.body.getReader();
  const parts: { at: number; bytes: Uint8Array }[] = [];
  let length = 0;
  for (let part = await heard(reader.read()); !part.done; part = await heard(reader.read())) {
    parts.push({ at: length, bytes: part.value });
    length += part.value.length;
    if (length > maxBytes) throw new TooLargeError();
  }
  const body = new Uint8Array(length);
  for (const { at, bytes } of parts) body.set(bytes, at);
  return body;
}
