import type { Job, MaterialOrder } from '@bulbit/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatDateTime, formatKrw } from '../../lib/format';
import { Amount, Card, Divider, ListGroup, ListRow, ValueRow } from '../ui';

/** What the customer paid and got back, and the linked order. */
export function JobReceipt({ job, order }: { job: Job; order: MaterialOrder | null }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <Card>
        <ValueRow label={t('job.receipt.paidAt')} value={formatDateTime(job.created_at, 'full')} />
        <ValueRow label={t('job.receipt.quote')} value={formatKrw(job.quote_krw)} />
        {job.order_id !== null && (
          <ValueRow label={t('job.receipt.materials')} value={formatKrw(job.materials_krw)} />
        )}
        <Divider />
        <ValueRow
          isStrong
          label={t('job.receipt.total')}
          value={<Amount krw={job.quote_krw + job.materials_krw} />}
        />
        {job.status === 'refunded' && (
          <ValueRow
            isStrong
            label={t('job.receipt.refund')}
            value={<Amount krw={job.refund_krw} color="success" />}
          />
        )}
      </Card>
      {order && (
        <ListGroup>
          <ListRow
            icon="package"
            title={t('job.receipt.order')}
            value={t(`order.status.${order.status}`)}
            onPress={() => navigation.navigate('OrderDetail', { orderId: order.id })}
          />
        </ListGroup>
      )}
    </>
  );
}
