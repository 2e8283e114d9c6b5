import { Screen } from '@/components/layout/screen';
import { EmptyScreen } from '@/components/ui/empty-state';
import { ProductList } from '@/features/shop/components/product-list';
import { backendUrl } from '@/services/backend';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { Navigation } from '../routes';

export function StoreScreen(): ReactElement {
  const navigation = useNavigation<Navigation>();
  return (
    <Screen title="Store">
      {backendUrl() ? (
        <ProductList onOpen={({ id }) => navigation.navigate('Product', { id })} />
      ) : (
        <EmptyScreen icon="shopping-bag" message="The store is not set up in this build of the app." />
      )}
    </Screen>
  );
}
