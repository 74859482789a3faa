import { SECOND_MS, type EpochMs, type MaterialOrder } from '@bulbit/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useNow } from '../../hooks/core/useNow';
import { useIsStacked } from '../../hooks/ui/typography';
import { formatCountdown } from '../../lib/format';
import { copyText } from '../../lib/deviceActions';
import { formatOrderNumber } from '../../lib/order/presentation';
import { Amount, Column, Divider, HeroCard, IconButton, Row, Text } from '../ui';

function PaymentCountdown({ dueAt }: { dueAt: EpochMs }): ReactElement {
  const { t } = useTranslation();
  const remainingMs = dueAt - useNow(SECOND_MS);
  return (
    <Text variant="secondaryStrong" color="brand">
      {remainingMs > 0
        ? t('order.detail.dueIn', { time: formatCountdown(remainingMs) })
        : t('order.detail.overdue')}
    </Text>
  );
}

export function OrderHero({ order }: { order: MaterialOrder }): ReactElement {
  const { t } = useTranslation();
  const isStacked = useIsStacked();
  const { shipment, status } = order;
  return (
    <HeroCard>
      <Text variant="secondary" color="textSecondary">
        {formatOrderNumber(order)}
      </Text>
      <Text role="heading" aria-live="polite" variant="heading">
        {t(`order.detail.headline.${status}`)}
      </Text>
      <Divider />
      {shipment?.tracking_number ? (
        <Row>
          <Column grow>
            <Text variant="secondary" color="textSecondary">
              {t(`order.carrier.${shipment.carrier}`)}
            </Text>
            <Text selectable variant={isStacked ? 'numeralSmall' : 'numeral'} color="brand">
              {shipment.tracking_number}
            </Text>
          </Column>
          <IconButton
            icon="copy"
            label={t('order.detail.copyTracking')}
            onPress={() => copyText(shipment.tracking_number, t('order.detail.copied'))}
          />
        </Row>
      ) : (
        <Row wrap justify="space-between">
          <Amount krw={order.total_krw} />
          {status === 'pending_payment' && <PaymentCountdown dueAt={order.payment_due_at} />}
        </Row>
      )}
    </HeroCard>
  );
}
