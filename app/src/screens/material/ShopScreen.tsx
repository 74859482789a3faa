import type { Category } from '@bulbit/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CatalogFilters, NoSearchMatches } from '../../components/material/CatalogFilters';
import { ShopGrid } from '../../components/material/ShopGrid';
import { CartFooter, CartIconButton } from '../../components/order/CartButton';
import { EmptyState, IconButton, Screen, TabHeader } from '../../components/ui';
import { useCatalogList } from '../../hooks/material/useCatalogList';
import { useCatalogView } from '../../hooks/material/useCatalogView';
import { useCartOrder } from '../../hooks/order/useCart';

export function ShopScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { searchText, setSearchText, filter: category, setFilter } = useCatalogView<Category>();
  const materials = useCatalogList({ isAvailable: true, category: category ?? undefined }, searchText);
  useCartOrder();
  const showAll = (): void => setFilter(null);

  return (
    <Screen
      isScrollable={false}
      header={
        <TabHeader title={t('material.shop.title')} caption={t('material.shop.caption')}>
          <IconButton
            icon="package"
            label={t('order.history.title')}
            onPress={() => navigation.navigate('Orders')}
          />
          <CartIconButton />
        </TabHeader>
      }
      footer={<CartFooter />}
    >
      <ShopGrid
        resource={materials}
        header={
          <CatalogFilters
            searchText={searchText}
            onChangeSearchText={setSearchText}
            category={category}
            onSelectCategory={setFilter}
          />
        }
        empty={
          searchText ? (
            <NoSearchMatches onClear={showAll} />
          ) : (
            <EmptyState
              illustration="materials_box"
              title={t('material.shop.emptyTitle')}
              body={t('material.shop.emptyBody')}
              action={category ? { label: t('material.shop.showAll'), onPress: showAll } : undefined}
            />
          )
        }
      />
    </Screen>
  );
}
