import { within } from '@/utils/timing';
import { Platform } from 'react-native';

/** Null on a phone build that has no backend. A web build is served by its own. */
export function backendUrl(): string | null {
  const configured = process.env.EXPO_PUBLIC_BACKEND_URL?.replace(/\/+$/, '');
  return configured || (Platform.OS === 'web' ? window.location.origin : null);
}

/** The app's only way onto the network: a GET that carries nothing of the owner's. */
export async function download(url: string, limitMs: number): Promise<Uint8Array> {
  const request = new AbortController();
  const read = async (): Promise<Uint8Array> => {
    const response = await fetch(url, { signal: request.signal, credentials: 'omit' });
    if (!response.ok) throw new Error(`${url} answered ${response.status}`);
    return new Uint8Array(await response.arrayBuffer());
  };
  try {
    return await within(limitMs, read());
  } catch (error) {
    request.abort();
    throw error;
  }
}
