import type { Feed, FeedState } from '@/services/feed';
import { useIsOffline } from '@/services/network';
import { pause } from '@/utils/timing';
import { useEffect, useState } from 'react';
import { useOnReturn } from './use-on-return';

/** Offline, a try fails too soon for its spinner to be seen. */
const SHORTEST_TRY_MS = 600;

export interface LiveFeed<T> extends FeedState<T> {
  isOffline: boolean;
  /** A list's pull to refresh takes these. Its spinner shows only when the owner asked. */
  pull: { refreshing: boolean; onRefresh(): void };
  /** A Retry button takes these. */
  retry: { busy: boolean; onPress(): void };
}

/** Refreshes the feed when its screen is shown, and when the connection goes or comes back. */
export function useLiveFeed<T>({ useFeed, refresh }: Feed<T>): LiveFeed<T> {
  const state = useFeed();
  const isOffline = useIsOffline();
  const [isPulled, setIsPulled] = useState(false);
  const [isJustTapped, setIsJustTapped] = useState(false);
  useOnReturn(refresh);
  useEffect(() => void refresh(), [isOffline, refresh]);

  function onRefresh(): void {
    setIsPulled(true);
    void refresh().then(() => setIsPulled(false));
  }
  function onPress(): void {
    setIsJustTapped(true);
    void pause(SHORTEST_TRY_MS).then(() => setIsJustTapped(false));
    void refresh();
  }
  return {
    ...state,
    isOffline,
    pull: { refreshing: isPulled, onRefresh },
    retry: { busy: isJustTapped || state.isRefreshing, onPress },
  };
}
