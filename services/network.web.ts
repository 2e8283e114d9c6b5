import { useSyncExternalStore } from 'react';

// NetInfo listens for a change of connection type, which Chromium does not always raise on coming back online.
function subscribe(onChange: () => void): () => void {
  const listening = new AbortController();
  for (const name of ['online', 'offline']) window.addEventListener(name, onChange, { signal: listening.signal });
  return () => listening.abort();
}

export function useIsOffline(): boolean {
  return useSyncExternalStore(subscribe, () => !navigator.onLine);
}

export function onReconnect(listener: () => void): void {
  window.addEventListener('online', listener);
}
