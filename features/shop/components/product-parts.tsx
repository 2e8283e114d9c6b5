import { Banner } from '@/components/ui/banner';
import { Text } from '@/components/ui/text';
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

export function OfflineBanner(): ReactElement {
  return <Banner icon="wifi-off" text="You are offline. Connect to buy or to see current prices." />;
}
