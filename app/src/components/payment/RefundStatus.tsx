import type { Refund } from '@bulbit/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Tone } from '../../constants/colors';
import { getData } from '../../hooks/core/resource';
import { usePaymentRefunds } from '../../hooks/payment/useRefunds';
import { formatKrw } from '../../lib/format';
import { Notice } from '../ui';

const STATUS_TONES: Record<Refund['status'], Tone> = {
  pending: 'neutral',
  failed: 'warning',
  done: 'success',
};

/** Tells the customer how far each refund of a payment has come. Without a refund it renders nothing. */
export function RefundStatus({ paymentId }: { paymentId: string }): ReactNode {
  const { t } = useTranslation();
  return getData(usePaymentRefunds(paymentId))?.map(({ id, status, amount_krw }) => (
    <Notice
      key={id}
      tone={STATUS_TONES[status]}
      title={t(`payment.refund.${status}.title`, { amount: formatKrw(amount_krw) })}
      text={t(`payment.refund.${status}.body`)}
    />
  ));
}
