import { Screen } from '@/components/layout/screen';
import { ProductDetail } from '@/features/shop/components/product-detail';
import type { ReactElement } from 'react';
import type { ScreenProps } from '../routes';

export function ProductScreen({ navigation, route }: ScreenProps<'Product'>): ReactElement {
  return (
    <Screen title="Product detail" hasFooter onBack={navigation.goBack}>
      <ProductDetail id={route.params.id} />
    </Screen>
  );
}
