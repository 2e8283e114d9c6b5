import { Button } from '@/components/ui/button';
import { CachedImage } from '@/components/ui/cached-image';
import { EmptyScreen } from '@/components/ui/empty-state';
import { Text } from '@/components/ui/text';
import { COLUMN_LIST } from '@/constants/layout';
import { useLiveFeed } from '@/hooks/use-live-feed';
import { notify } from '@/services/notify';
import type { ReactElement } from 'react';
import { Linking, RefreshControl, ScrollView, View } from 'react-native';
import { productFeed } from '../stores/shop-store';
import { formatPrice } from '../utils/price';
import { StaleBanner, Stock } from './product-parts';

export function ProductDetail({ id }: { id: string }): ReactElement {
  const { items, status, isRefreshing, isOffline, pull, retry } = useLiveFeed(productFeed);
  const product = items?.find((item) => item.id === id);
  const isStale = isOffline || status === 'failed';
  if (!product) return <EmptyScreen icon="shopping-bag" message="This product is no longer on sale." />;

  // This is React Native's `Linking`, since Expo's would replace the app's own page in a browser.
  const buy = () =>
    Linking.openURL(product.checkoutUrl).catch(() => notify.problem('No browser could open the checkout.'));
  return (
    <>
      <ScrollView tabIndex={0} contentContainerStyle={COLUMN_LIST} refreshControl={<RefreshControl {...pull} />}>
        {isStale && <StaleBanner isOffline={isOffline} retry={retry} />}
        <CachedImage feed={productFeed} url={product.imageUrl} purpose="opened" className="aspect-square rounded-xl" />
        <Text kind="title">{product.name}</Text>
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <Text className="text-lg font-semibold">{formatPrice(product)}</Text>
          <Stock product={product} />
        </View>
        <Text tone="muted">{product.description}</Text>
      </ScrollView>
      <View className="w-full max-w-column self-center px-5 py-3">
        <Button
          kind="primary"
          icon="external-link"
          label="Buy"
          disabled={isStale || !product.inStock}
          busy={isRefreshing}
          onPress={buy}
        />
      </View>
    </>
  );
}
