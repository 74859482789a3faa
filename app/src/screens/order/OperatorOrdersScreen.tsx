import type { MaterialOrder } from '@bulbit/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OrderCard } from '../../components/order/OrderCard';
import {
  Column,
  EmptyState,
  FilterChips,
  Footnote,
  HeroCard,
  PagedList,
  Screen,
  TabHeader,
  Text,
} from '../../components/ui';
import { getData, type PagedResource } from '../../hooks/core/resource';
import { useNow } from '../../hooks/core/useNow';
import { QUEUE_STATUSES, useOrderQueue, type QueueStatus } from '../../hooks/order/useOrders';
import { useVisitLabel } from '../../hooks/order/useVisitLabel';
import { formatDuration, joinParts } from '../../lib/format';

function QueueSummary({ orders }: { orders: PagedResource<MaterialOrder> }): ReactElement | null {
  const { t } = useTranslation();
  const now = useNow();
  const loadedOrders = getData<MaterialOrder[]>(orders) ?? [];
  const [oldest] = loadedOrders;
  if (!oldest) return null;
  const count = loadedOrders.length;
  return (
    <HeroCard>
      <Text variant="secondary" color="textSecondary">
        {t('order.queue.filter.paid')}
      </Text>
      <Text variant="question">
        {orders.hasMore ? t('order.queue.countMore', { shown: count }) : t('order.queue.count', { count })}
      </Text>
      <Text variant="secondaryStrong" color="brand">
        {t('order.queue.oldest', { duration: formatDuration(now - oldest.created_at) })}
      </Text>
    </HeroCard>
  );
}

function QueueCard({ order }: { order: MaterialOrder }): ReactElement {
  const { t } = useTranslation();
  const visitLabel = useVisitLabel(order.job_id);
  return (
    <OrderCard order={order}>
      <Column gap="xs">
        <Footnote
          icon="map-pin"
          text={joinParts([order.recipient_name || t('common.formerUser'), order.ship_address])}
        />
        {visitLabel && <Footnote icon="calendar" text={visitLabel} />}
      </Column>
    </OrderCard>
  );
}

export function OperatorOrdersScreen(): ReactElement {
  const { t } = useTranslation();
  const [status, setStatus] = useState<QueueStatus>('paid');
  const orders = useOrderQueue(status);
  return (
    <Screen isScrollable={false} header={<TabHeader title={t('order.queue.title')} />}>
      <PagedList
        resource={orders}
        renderItem={(order) => <QueueCard order={order} />}
        header={
          <>
            <FilterChips
              values={QUEUE_STATUSES}
              selected={status}
              getLabel={(option) => t(`order.queue.filter.${option}`)}
              onSelect={setStatus}
            />
            {status === 'paid' && <QueueSummary orders={orders} />}
          </>
        }
        empty={
          <EmptyState
            illustration="delivery_truck"
            title={t(`order.queue.empty.${status}`)}
            body={t('order.queue.emptyBody')}
          />
        }
      />
    </Screen>
  );
}
