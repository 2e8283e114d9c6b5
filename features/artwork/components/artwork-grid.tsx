import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { EmptyState, Loading } from '@/components/ui/empty-state';
import { Text } from '@/components/ui/text';
import { SIDE_MARGIN, TABLET_WIDTH } from '@/constants/layout';
import { useLiveFeed, type LiveFeed } from '@/hooks/use-live-feed';
import { useMeasuredSize } from '@/hooks/use-measured-size';
import { useIsFocused } from '@react-navigation/native';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { FlatList, View } from 'react-native';
import { artworkFeed } from '../stores/artwork-store';
import type { ArtworkItem } from '../types';
import { ArtworkTile } from './artwork-tile';

const GAP = 12;

export function ArtworkGrid({ header, onOpen }: { header: ReactNode; onOpen(item: ArtworkItem): void }): ReactElement {
  const { items, status, isOffline, pull, retry } = useLiveFeed(artworkFeed);
  const ordered = useMemo(() => [...(items ?? [])].sort((a, b) => a.order - b.order), [items]);
  // Opening an artwork saves it, so the tiles look again on each return to this screen.
  const isUnreachable = useIsFocused() && (isOffline || status === 'failed');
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
                <Button kind="plain" icon="refresh-cw" label="Retry" {...retry} />
              </Banner>
            )}
          </View>
        }
        ListEmptyComponent={<NoArtwork status={items ? 'fresh' : status} retry={retry} />}
        renderItem={({ item }) => (
          <View style={{ width: `${100 / columns}%`, paddingHorizontal: GAP / 2 }}>
            <ArtworkTile item={item} isUnreachable={isUnreachable} onPress={() => onOpen(item)} />
          </View>
        )}
      />
    </View>
  );
}

function NoArtwork({ status, retry }: Pick<LiveFeed<ArtworkItem>, 'status' | 'retry'>): ReactElement {
  if (status === 'loading') return <Loading label="Loading artwork" />;
  if (status === 'fresh')
    return <EmptyState icon="image" message="No artwork yet. Cast a photo of your own from Album or Camera." />;
  return (
    <EmptyState icon="cloud-off" message="Album and Camera still work.">
      <Button icon="refresh-cw" label="Artwork unavailable – retry" {...retry} />
    </EmptyState>
  );
}
