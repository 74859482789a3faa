import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OrderCard } from '../../components/order/OrderCard';
import { ShopInvitation } from '../../components/order/ShopInvitation';
import { Header, PagedList, Screen } from '../../components/ui';
import { useOwnOrders } from '../../hooks/order/useOrders';

export function OrdersScreen(): ReactElement {
  const { t } = useTranslation();
  const orders = useOwnOrders();
  return (
    <Screen isScrollable={false} header={<Header title={t('order.history.title')} />}>
      <PagedList
        resource={orders}
        renderItem={(order) => <OrderCard order={order} />}
        empty={
          <ShopInvitation
            illustration="empty_orders"
            title={t('order.history.emptyTitle')}
            body={t('order.history.emptyBody')}
          />
        }
      />
    </Screen>
  );
}
