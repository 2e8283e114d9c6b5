import type { ImageCache } from '@/services/image-cache';
import { Image } from 'expo-image';
import { useEffect, useState, type ReactElement } from 'react';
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
  const [found, setFound] = useState<{ url: string; uri: string | null } | null>(null);

  useEffect(() => {
    let isWanted = true;
    void cache
      .localUri(url)
      .catch(() => null)
      .then((uri) => isWanted && setFound({ url, uri }));
    return () => {
      isWanted = false;
    };
  }, [cache, url, attempt]);

  const uri = found?.url === url ? found.uri : undefined;
  return (
    <View aria-hidden className={`items-center justify-center overflow-hidden bg-card ${className}`}>
      {uri === null && <Icon name="image" size={28} tone="line" />}
      {uri ? (
        <Image source={{ uri }} cachePolicy="memory" accessibilityLabel="" style={StyleSheet.absoluteFill} />
      ) : null}
    </View>
  );
}
