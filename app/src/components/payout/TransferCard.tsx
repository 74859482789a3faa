import { paths, type EpochMs, type Payout } from '@bulbit/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useLiveDocument } from '../../hooks/core/useLiveData';
import { formatAge, formatDateTime } from '../../lib/format';
import { formatTasks } from '../../lib/request/summary';
import { Amount, Badge, Button, Card, Divider, ItemRow, Row } from '../ui';
import { AccountNumber } from './AccountNumber';

interface TransferCardProps {
  payout: Payout;
  now: EpochMs;
  onRecord: () => void;
}

export function TransferCard({ payout, now, onRecord }: TransferCardProps): ReactElement {
  const { t } = useTranslation();
  const profile = useLiveDocument(paths.pro(payout.pro_id));
  const name =
    profile.status === 'ready'
      ? profile.data?.business_name || t('common.formerUser')
      : t('job.dispute.party.pro');
  return (
    <Card>
      <ItemRow
        title={name}
        description={formatTasks(payout.request.tasks)}
        trailing={<Amount krw={payout.net_krw} />}
      />
      {payout.account && (
        <>
          <Divider />
          <AccountNumber account={payout.account} />
        </>
      )}
      <Row wrap justify="space-between">
        {payout.paid_at === null ? (
          <Badge icon="clock" label={formatAge(payout.eligible_at ?? now, now)} />
        ) : (
          <Badge tone="success" icon="check" label={formatDateTime(payout.paid_at)} />
        )}
        {payout.status === 'eligible' && (
          <Button size="small" variant="soft" label={t('payout.transfer.record')} onPress={onRecord} />
        )}
      </Row>
    </Card>
  );
}
