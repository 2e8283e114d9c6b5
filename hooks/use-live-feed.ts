import type { Feed, FeedState } from '@/services/feed';
import { useIsOffline } from '@/services/network';
import { useCallback, useEffect, useState } from 'react';
import { useOnReturn } from './use-on-return';

interface LiveFeed<T> extends FeedState<T> {
  isOffline: boolean;
  /** For a list's pull to refresh, whose spinner shows only when the owner asked. */
  pull: { refreshing: boolean; onRefresh(): void };
}

/** The feed, refreshed when its screen is shown and when the connection comes back. */
export function useLiveFeed<T>({ useFeed, refresh }: Feed<T>): LiveFeed<T> {
  const isOffline = useIsOffline();
  const [refreshing, setRefreshing] = useState(false);
  useOnReturn(refresh);
  useEffect(() => {
    if (!isOffline) void refresh();
  }, [isOffline, refresh]);

  const onRefresh = useCallback(() => {
    setRefreshing(true);
    void refresh().then(() => setRefreshing(false));
  }, [refresh]);
  return { ...useFeed(), isOffline, pull: { refreshing, onRefresh } };
}
