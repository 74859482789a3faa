import { formatPhoneNumber, type MaterialOrder } from '@bulbit/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useUser } from '../../hooks/core/useUser';
import { useVisitLabel } from '../../hooks/order/useVisitLabel';
import { joinParts } from '../../lib/format';
import { copyText } from '../../lib/deviceActions';
import { IconButton, ListGroup, ListRow } from '../ui';

/** The recipient, the address and the job that the order is for. */
export function OrderDestination({ order }: { order: MaterialOrder }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOperator = useUser().role === 'operator';
  const { job_id: jobId } = order;
  const visitLabel = useVisitLabel(jobId);
  const phone = formatPhoneNumber(order.recipient_phone);
  const recipient = joinParts([order.recipient_name, phone]);
  return (
    <ListGroup>
      <ListRow
        icon="map-pin"
        title={order.recipient_name || t('common.formerUser')}
        description={[phone, order.ship_address].filter(Boolean).join('\n')}
        trailing={
          isOperator &&
          order.ship_address !== '' && (
            <IconButton
              icon="copy"
              variant="plain"
              label={t('order.detail.copyAddress')}
              onPress={() => copyText(`${recipient}\n${order.ship_address}`, t('order.detail.copied'))}
            />
          )
        }
      />
      {jobId !== null && (
        <ListRow
          icon="tool"
          title={t('order.detail.openJob')}
          description={visitLabel ?? undefined}
          onPress={isOperator ? undefined : () => navigation.navigate('JobDetail', { jobId })}
        />
      )}
    </ListGroup>
  );
}
