import { getMaterialsQuantity, getSeoulDate, type MaterialOrder } from '@bulbit/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { formatDate, joinParts } from '../../lib/format';
import { formatOrderTitle, ORDER_STATUS_TONES } from '../../lib/order/presentation';
import { MaterialPicture } from '../material/MaterialPicture';
import { Amount, Badge, Card, ItemRow, Row } from '../ui';

/** An order in a list, with `children` under its title. It opens the order. */
export function OrderCard({ order, children }: { order: MaterialOrder; children?: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [firstItem] = order.items;
  return (
    <Card onPress={() => navigation.navigate('OrderDetail', { orderId: order.id })}>
      <ItemRow
        leading={firstItem && <MaterialPicture material={firstItem} height={52} />}
        title={formatOrderTitle(order)}
        description={joinParts([
          formatDate(getSeoulDate(order.created_at)),
          t('material.quantity', { count: getMaterialsQuantity(order.items) }),
        ])}
      />
      {children}
      <Row wrap justify="space-between">
        <Row wrap gap="xs" style={{ flexShrink: 1 }}>
          <Badge tone={ORDER_STATUS_TONES[order.status]} label={t(`order.status.${order.status}`)} />
          {order.job_id !== null && <Badge icon="tool" label={t('order.history.linked')} />}
        </Row>
        <Amount size="small" krw={order.total_krw} />
      </Row>
    </Card>
  );
}
