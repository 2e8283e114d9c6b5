import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { CachedImage } from '@/components/ui/cached-image';
import { EmptyState, Loading } from '@/components/ui/empty-state';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { SIDE_MARGIN, TABLET_WIDTH } from '@/constants/layout';
import { useLiveFeed } from '@/hooks/use-live-feed';
import { useMeasuredSize } from '@/hooks/use-measured-size';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { FlatList, View } from 'react-native';
import { artworkFeed } from '../stores/artwork-store';
import type { ArtworkItem } from '../types';

const GAP = 12;

export function ArtworkGrid({ header, onOpen }: { header: ReactNode; onOpen(item: ArtworkItem): void }): ReactElement {
  const { items, status, isOffline, pull } = useLiveFeed(artworkFeed);
  const ordered = useMemo(() => [...(items ?? [])].sort((a, b) => a.order - b.order), [items]);
  const [size, onLayout] = useMeasuredSize();
  const columns = size && size.width >= TABLET_WIDTH ? Math.floor(size.width / 190) : 2;

  return (
    <View className="flex-1" onLayout={onLayout}>
      <FlatList
        testID="artwork-grid"
        key={columns}
        data={ordered}
        numColumns={columns}
        initialNumToRender={4}
        windowSize={5}
        keyExtractor={(item) => item.id}
        contentContainerStyle={{ flexGrow: 1, paddingHorizontal: SIDE_MARGIN, paddingBottom: GAP }}
        columnWrapperStyle={{ marginHorizontal: -GAP / 2, marginBottom: GAP }}
        {...pull}
        ListHeaderComponent={
          <View className="gap-3 pb-3">
            {header}
            <Text kind="heading">Featured artwork</Text>
            {items && status === 'failed' && (
              <Banner
                icon="wifi-off"
                text={`${isOffline ? 'You are offline' : 'Could not refresh'}. Showing saved artwork.`}
              >
                <Button kind="plain" label="Retry" onPress={artworkFeed.refresh} />
              </Banner>
            )}
          </View>
        }
        ListEmptyComponent={<NoArtwork status={items ? 'fresh' : status} />}
        renderItem={({ item }) => (
          <View style={{ width: `${100 / columns}%`, paddingHorizontal: GAP / 2 }}>
            <Pressable
              aria-label={item.title}
              onPress={() => onOpen(item)}
              className="overflow-hidden rounded-xl bg-card"
            >
              <CachedImage cache={artworkFeed.images} url={item.thumbUrl} attempt={items} className="aspect-square" />
              <Text kind="label" numberOfLines={1} className="px-3 py-2.5">
                {item.title}
              </Text>
            </Pressable>
          </View>
        )}
      />
    </View>
  );
}

function NoArtwork({ status }: { status: 'loading' | 'fresh' | 'failed' }): ReactElement {
  if (status === 'loading') return <Loading label="Loading artwork" />;
  if (status === 'fresh')
    return <EmptyState icon="image" message="No artwork yet. Cast a photo of your own from Album or Camera." />;
  return (
    <EmptyState icon="cloud-off" message="Album and Camera still work.">
      <Button icon="refresh-cw" label="Artwork unavailable – retry" onPress={artworkFeed.refresh} />
    </EmptyState>
  );
}
