import type { Payout } from '@bulbit/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueueCount } from '../../components/operator/QueueCount';
import { RecordTransferSheet } from '../../components/payout/RecordTransferSheet';
import { TransferCard } from '../../components/payout/TransferCard';
import { EmptyState, FilterChips, Header, PagedList, Screen } from '../../components/ui';
import { useNow } from '../../hooks/core/useNow';
import { useTransfers, type TransferStatus } from '../../hooks/payout/usePayouts';

const STATUSES: readonly TransferStatus[] = ['eligible', 'paid'];

export function OperatorPayoutsScreen(): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const [status, setStatus] = useState<TransferStatus>('eligible');
  const [openPayout, setOpenPayout] = useState<Payout | null>(null);
  const payouts = useTransfers(status);
  return (
    <Screen isScrollable={false} header={<Header title={t('payout.transfer.title')} />}>
      <PagedList
        resource={payouts}
        header={
          <>
            <FilterChips
              values={STATUSES}
              selected={status}
              getLabel={(value) => t(`payout.transfer.${value}`)}
              onSelect={setStatus}
            />
            {status === 'eligible' && <QueueCount queue={payouts} />}
          </>
        }
        renderItem={(payout) => (
          <TransferCard payout={payout} now={now} onRecord={() => setOpenPayout(payout)} />
        )}
        empty={
          <EmptyState
            illustration="empty_queue"
            title={t(`payout.transfer.empty.${status}.title`)}
            body={t(`payout.transfer.empty.${status}.body`)}
          />
        }
      />
      {openPayout && <RecordTransferSheet payout={openPayout} onClose={() => setOpenPayout(null)} />}
    </Screen>
  );
}
