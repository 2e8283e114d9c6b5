import { useResult } from '@/hooks/use-result';
import type { ImageCache } from '@/services/image-cache';
import { Image } from 'expo-image';
import { useCallback, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './icon';

interface CachedImageProps {
  cache: Pick<ImageCache, 'localUri'>;
  url: string;
  /** An image that is missing is asked for again whenever this changes. */
  attempt?: unknown;
  className: string;
}

/** Decorative: the text beside it names it. */
export function CachedImage({ cache, url, attempt, className }: CachedImageProps): ReactElement {
  // eslint-disable-next-line react-hooks/exhaustive-deps
  const { value: uri, failure } = useResult(useCallback(() => cache.localUri(url), [cache, url, attempt]));
  return (
    <View aria-hidden className={`items-center justify-center overflow-hidden bg-card ${className}`}>
      {failure && <Icon name="image" size={28} tone="line" />}
      {uri ? (
        <Image source={{ uri }} cachePolicy="memory" accessibilityLabel="" style={StyleSheet.absoluteFill} />
      ) : null}
    </View>
  );
}
