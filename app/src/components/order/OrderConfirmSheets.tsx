import { cancelOrderAsOperatorContract, cancelOrderContract, deliverOrderContract } from '@bulbit/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCallable } from '../../hooks/core/useCallable';
import { useUser } from '../../hooks/core/useUser';
import { formatKrw } from '../../lib/format';
import { showToast } from '../../lib/toast';
import { ConfirmSheet, Notice, ReasonSheet } from '../ui';
import type { OrderSheetProps } from './ShipmentSheet';

export function CancelOrderSheet({ order, onClose }: OrderSheetProps): ReactElement {
  const { t } = useTranslation();
  const isOperator = useUser().role === 'operator';
  function onSuccess(): void {
    showToast({ kind: 'success', text: t('order.cancel.done') });
    onClose();
  }
  const cancelOwn = useCallable(cancelOrderContract, { onSuccess });
  const cancelAsOperator = useCallable(cancelOrderAsOperatorContract, { onSuccess });

  const sheetProps = {
    title: t('order.cancel.title'),
    description:
      order.paid_at === null
        ? t('order.cancel.unpaidBody')
        : t('order.cancel.paidBody', { amount: formatKrw(order.total_krw) }),
    confirmLabel: t('order.cancel.confirm'),
    isDestructive: true,
    isLoading: cancelOwn.isPending || cancelAsOperator.isPending,
    onClose,
    children: order.job_id !== null && <Notice tone="warning" text={t('order.cancel.linkedNotice')} />,
  };
  return isOperator ? (
    <ReasonSheet
      {...sheetProps}
      reasonLabel={t('order.cancel.reason')}
      onConfirm={(reason) => cancelAsOperator.run({ order_id: order.id, reason })}
    />
  ) : (
    <ConfirmSheet {...sheetProps} onConfirm={() => cancelOwn.run({ order_id: order.id })} />
  );
}

export function DeliverOrderSheet({ order, onClose }: OrderSheetProps): ReactElement {
  const { t } = useTranslation();
  const deliverOrder = useCallable(deliverOrderContract, { onSuccess: onClose });
  return (
    <ConfirmSheet
      title={t('order.deliver.title')}
      description={t('order.deliver.body')}
      confirmLabel={t('order.deliver.confirm')}
      isLoading={deliverOrder.isPending}
      onConfirm={() => deliverOrder.run({ order_id: order.id })}
      onClose={onClose}
    />
  );
}
