import { CachedImage } from '@/components/ui/cached-image';
import { Icon } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { useResult } from '@/hooks/use-result';
import { useCallback, type ReactElement } from 'react';
import { View } from 'react-native';
import { artworkFeed } from '../stores/artwork-store';
import type { ArtworkItem } from '../types';

const NOT_SAVED = 'Not saved';

interface ArtworkTileProps {
  item: ArtworkItem;
  /** The backend cannot be reached, so only saved artwork opens. */
  isUnreachable: boolean;
  onPress(): void;
}

export function ArtworkTile({ item, isUnreachable, onPress }: ArtworkTileProps): ReactElement {
  const { value: cannotOpen } = useResult(
    useCallback(
      async () => isUnreachable && !(await artworkFeed.images.has(item.fullUrl)),
      [isUnreachable, item.fullUrl],
    ),
  );
  return (
    <View>
      <Pressable
        aria-label={item.title}
        accessibilityHint={cannotOpen ? `${NOT_SAVED}. It needs a connection.` : undefined}
        onPress={onPress}
        className="overflow-hidden rounded-xl bg-card"
      >
        <CachedImage
          feed={artworkFeed}
          url={item.thumbUrl}
          className={`aspect-square ${cannotOpen ? 'opacity-40' : 'opacity-100'}`}
        />
        <Text kind="label" numberOfLines={1} className="px-3 py-2.5">
          {item.title}
        </Text>
      </Pressable>
      {cannotOpen && (
        <View
          aria-hidden
          style={{ pointerEvents: 'none' }}
          className="absolute left-0 top-0 m-2 flex-row items-center gap-1 rounded-lg bg-card px-2 py-1"
        >
          <Icon name="cloud-off" size={12} />
          <Text kind="caption" className="shrink">
            {NOT_SAVED}
          </Text>
        </View>
      )}
    </View>
  );
}
