import { Button } from '@/components/ui/button';
import { CachedImage } from '@/components/ui/cached-image';
import { EmptyState, Loading } from '@/components/ui/empty-state';
import { Icon } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { COLUMN_LIST } from '@/constants/layout';
import { useLiveFeed, type LiveFeed } from '@/hooks/use-live-feed';
import type { ReactElement } from 'react';
import { FlatList, View } from 'react-native';
import { productFeed } from '../stores/shop-store';
import type { Product } from '../types';
import { formatPrice } from '../utils/price';
import { StaleBanner, Stock, stockLabel } from './product-parts';

export function ProductList({ onOpen }: { onOpen(product: Product): void }): ReactElement {
  const { items, status, isOffline, pull, retry } = useLiveFeed(productFeed);
  return (
    <FlatList
      data={items}
      keyExtractor={(product) => product.id}
      contentContainerStyle={{ ...COLUMN_LIST, maxWidth: undefined }}
      {...pull}
      ListHeaderComponent={
        isOffline || (items && status === 'failed') ? <StaleBanner isOffline={isOffline} retry={retry} /> : null
      }
      ListEmptyComponent={<NoProducts status={items ? 'fresh' : status} retry={retry} />}
      renderItem={({ item }) => (
        <Pressable
          aria-label={`${item.name}, ${formatPrice(item)}, ${stockLabel(item)}`}
          onPress={() => onOpen(item)}
          className="flex-row items-center gap-3 rounded-xl bg-card p-2 pr-3"
        >
          <CachedImage feed={productFeed} url={item.imageUrl} className="h-20 w-20 rounded-lg" />
          <View className="flex-1">
            <Text numberOfLines={2} className="font-medium">
              {item.name}
            </Text>
            <Text kind="note">{formatPrice(item)}</Text>
            <Stock product={item} />
          </View>
          <Icon name="chevron-right" size={16} tone="muted" />
        </Pressable>
      )}
    />
  );
}

function NoProducts({ status, retry }: Pick<LiveFeed<Product>, 'status' | 'retry'>): ReactElement {
  if (status === 'loading') return <Loading label="Loading the store" />;
  if (status === 'fresh') return <EmptyState icon="shopping-bag" message="Nothing is on sale just now." />;
  return (
    <EmptyState icon="cloud-off" message="The store could not be loaded.">
      <Button icon="refresh-cw" label="Retry" {...retry} />
    </EmptyState>
  );
}
