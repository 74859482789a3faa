import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FailedRefundCard } from '../../components/payment/FailedRefundCard';
import { EmptyState, Footnote, Header, PagedList, Screen } from '../../components/ui';
import { useFailedRefunds } from '../../hooks/payment/useRefunds';

export function FailedRefundsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen isScrollable={false} header={<Header title={t('payment.failedRefunds.title')} />}>
      <PagedList
        resource={useFailedRefunds()}
        header={<Footnote text={t('payment.failedRefunds.intro')} />}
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
