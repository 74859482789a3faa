import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueueCount } from '../../components/operator/QueueCount';
import { FailedRefundCard } from '../../components/payment/FailedRefundCard';
import { EmptyState, Footnote, Header, PagedList, Screen } from '../../components/ui';
import { getData } from '../../hooks/core/resource';
import { useFailedRefunds } from '../../hooks/payment/useRefunds';

export function FailedRefundsScreen(): ReactElement {
  const { t } = useTranslation();
  const refunds = useFailedRefunds();
  return (
    <Screen isScrollable={false} header={<Header title={t('payment.failedRefunds.title')} />}>
      <PagedList
        resource={refunds}
        header={<QueueCount queue={refunds} />}
        footer={Boolean(getData(refunds)?.length) && <Footnote text={t('payment.failedRefunds.retryNote')} />}
        // The list recycles its rows, and the key keeps a pending retry with its own refund.
        renderItem={(refund) => <FailedRefundCard key={refund.id} refund={refund} />}
        empty={
          <EmptyState
            illustration="empty_queue"
            title={t('payment.failedRefunds.empty.title')}
            body={t('payment.failedRefunds.empty.body')}
          />
        }
      />
    </Screen>
  );
}
