import { StackActions, useNavigation } from '@react-navigation/native';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../ui';

/** An empty state whose action opens the shop. */
export function ShopInvitation(props: Omit<ComponentProps<typeof EmptyState>, 'action'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openShop = (): void => navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Shop' }));
  return <EmptyState {...props} action={{ label: t('order.browse'), onPress: openShop }} />;
}

export function EmptyCart(): ReactElement {
  const { t } = useTranslation();
  return (
    <ShopInvitation
      illustration="empty_cart"
      title={t('order.cart.emptyTitle')}
      body={t('order.cart.emptyBody')}
    />
  );
}
