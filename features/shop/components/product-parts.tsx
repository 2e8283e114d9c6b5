import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import type { LiveFeed } from '@/hooks/use-live-feed';
import type { ReactElement } from 'react';
import type { Product } from '../types';

export function stockLabel({ inStock }: Product): string {
  return inStock ? 'In stock' : 'Out of stock';
}

export function Stock({ product }: { product: Product }): ReactElement {
  return (
    <Text kind="note" tone={product.inStock ? 'success' : 'danger'}>
      {stockLabel(product)}
    </Text>
  );
}

export function StaleBanner({ isOffline, retry }: Pick<LiveFeed<Product>, 'isOffline' | 'retry'>): ReactElement {
  if (isOffline) return <Banner icon="wifi-off" text="You are offline. Connect to buy or to see current prices." />;
  return (
    <Banner icon="cloud-off" text="Could not refresh. Prices and stock may have changed.">
      <Button kind="plain" icon="refresh-cw" label="Retry" {...retry} />
    </Banner>
  );
}
