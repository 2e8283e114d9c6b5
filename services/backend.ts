import { MAX_FEED_BYTES, MAX_IMAGE_BYTES } from '@/constants/limits';
import { joined } from '@/utils/joined';
import { withTimeout } from '@/utils/timing';
import { isWholeImage } from '@/utils/whole-image';
import { Platform } from 'react-native';

/** An image may take any time, as long as it keeps arriving. */
const SILENCE_MS = 30_000;

/** The system's cache would hand back a bad copy. Expo's `fetch` ignores `cache`, and in a browser the header breaks CORS. */
const UNCACHED: RequestInit =
  Platform.OS === 'web' ? { cache: 'no-store' } : { headers: { 'Cache-Control': 'no-cache, no-store' } };

export class TooLargeError extends Error {}

export class RefusedError extends Error {
  constructor(readonly status: number) {
    super(`The server answered ${status}`);
  }
}

/** Returns null on a phone build that has no backend. A web build is served by its own. */
export function backendUrl(): string | null {
  const configured = process.env.EXPO_PUBLIC_BACKEND_URL?.replace(/\/+$/, '');
  return configured || (Platform.OS === 'web' ? window.location.origin : null);
}

export async function downloadFeed(name: string, signal: AbortSignal): Promise<Uint8Array> {
  return bodyOf(await get(`${backendUrl()}/${name}`, {}, signal), MAX_FEED_BYTES, signal);
}

export async function downloadImage(url: string, signal: AbortSignal): Promise<Uint8Array> {
  const bytes = await bodyOf(await get(url, UNCACHED, signal), MAX_IMAGE_BYTES, signal);
  // A Wi-Fi login page answers any address, and on Android a body that was cut off can end like a whole one.
  if (!isWholeImage(bytes)) throw new Error(`${url} is not a whole image`);
  return bytes;
}

/** This GET is the app's only use of the network, and carries nothing of the owner's. The caller aborts it when done. */
function get(url: string, init: RequestInit, signal: AbortSignal): Promise<Response> {
  return withTimeout(SILENCE_MS, fetch(url, { ...init, signal, credentials: 'omit' }), signal);
}

async function bodyOf(response: Response, maxBytes: number, signal: AbortSignal): Promise<Uint8Array> {
  const heard = <T>(step: Promise<T>): Promise<T> => withTimeout(SILENCE_MS, step, signal);
  if (!response.ok || !response.body) throw new RefusedError(response.status);
  if (Number(response.headers.get('Content-Length')) > maxBytes) throw new TooLargeError();

  const reader = response.body.getReader();
  const parts: Uint8Array[] = [];
  let length = 0;
  for (let part = await heard(reader.read()); !part.done; part = await heard(reader.read())) {
    parts.push(part.value);
    length += part.value.length;
    if (length > maxBytes) throw new TooLargeError();
  }
  return joined(parts);
}
