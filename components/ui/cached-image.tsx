import { useResult } from '@/hooks/use-result';
import { isDiskFull } from '@/services/disk-full';
import type { Purpose } from '@/services/download-queue';
import type { Feed } from '@/services/feed';
import { Image } from 'expo-image';
import { useCallback, useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from './icon';
import { Text } from './text';
import { TrueColors } from './true-colors';

interface CachedImageProps<T> {
  feed: Feed<T>;
  url: string;
  purpose?: Purpose;
  className: string;
}

/** The text beside it names it, so it has no label. A missing image is tried again after each refresh of its feed. */
export function CachedImage<T>({ feed, url, purpose = 'thumbnail', className }: CachedImageProps<T>): ReactElement {
  const load = useCallback((signal: AbortSignal) => feed.images.localUri(url, purpose, signal), [feed, url, purpose]);
  const { value: uri, failure, retry, fail } = useResult(load);
  useEffect(
    () => failure && feed.useFeed.subscribe(({ isRefreshing }) => isRefreshing || retry()),
    [feed, failure, retry],
  );

  const hasFailedToShow = useRef(false);
  function onError(): void {
    feed.images.markSuspect(url);
    if (hasFailedToShow.current) fail();
    else retry();
    hasFailedToShow.current = true;
  }

  return (
    <TrueColors aria-hidden className={`items-center justify-center gap-1 overflow-hidden bg-card ${className}`}>
      {failure && <Icon name="image" size={28} tone="line" />}
      {isDiskFull(failure?.cause) && (
        <Text kind="caption" tone="muted" className="px-1 text-center">
          Storage is full
        </Text>
      )}
      {uri ? (
        <Image
          source={{ uri }}
          cachePolicy="memory"
          accessibilityLabel=""
          style={StyleSheet.absoluteFill}
          onError={onError}
        />
      ) : null}
    </TrueColors>
  );
}
