import { paths } from '@bulbit/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OrderActions } from '../../components/order/OrderActions';
import { OrderDestination } from '../../components/order/OrderDestination';
import { OrderHero } from '../../components/order/OrderHero';
import { OrderReceipt } from '../../components/order/OrderReceipt';
import { OrderTimeline } from '../../components/order/OrderTimeline';
import { RefundStatus } from '../../components/payment/RefundStatus';
import { Header, ResourceView, Screen, SectionTitle } from '../../components/ui';
import type { ScreenProps } from '../../constants/routes';
import { getData } from '../../hooks/core/resource';
import { useLiveDocument } from '../../hooks/core/useLiveData';
import { useUser } from '../../hooks/core/useUser';

export function OrderDetailScreen({ route }: ScreenProps<'OrderDetail'>): ReactElement {
  const { t } = useTranslation();
  const isCustomer = useUser().role === 'customer';
  const resource = useLiveDocument(paths.order(route.params.orderId));
  const loadedOrder = getData(resource);
  return (
    <Screen
      header={<Header title={t('order.detail.title')} />}
      footer={loadedOrder && <OrderActions order={loadedOrder} />}
    >
      <ResourceView resource={resource}>
        {(order) => (
          <>
            <OrderHero order={order} />
            {isCustomer && order.status === 'cancelled' && order.payment_id !== null && (
              <RefundStatus paymentId={order.payment_id} />
            )}
            <OrderTimeline order={order} />
            <SectionTitle title={t('order.items')} />
            <OrderReceipt lines={order.items} />
            <SectionTitle title={t('order.detail.destination')} />
            <OrderDestination order={order} />
          </>
        )}
      </ResourceView>
    </Screen>
  );
}
