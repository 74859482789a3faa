import { getSeoulDate, type Payout } from '@bulbit/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatDate, formatKrw } from '../../lib/format';
import { formatMaskedAccount } from '../../lib/payout/bankName';
import { getPayableNet } from '../../lib/payout/netAmount';
import { Amount, Column, Divider, Row, Text, ValueRow } from '../ui';
import { PayoutStatusBadge } from './PayoutStatusBadge';

export function PayoutBreakdown({ payout }: { payout: Payout }): ReactElement {
  const { t } = useTranslation();
  const date = payout.paid_at === null ? '' : formatDate(getSeoulDate(payout.paid_at), 'full');
  return (
    <Column gap="md">
      <ValueRow label={t('payout.total')} value={formatKrw(payout.total_krw)} />
      <ValueRow label={t('payout.fee')} value={`−${formatKrw(payout.fee_krw)}`} />
      <Divider />
      <ValueRow isStrong label={t('payout.net')} value={<Amount krw={getPayableNet(payout)} />} />
      {payout.account && (
        <ValueRow label={t('payout.account.title')} value={formatMaskedAccount(payout.account)} />
      )}
      <Row wrap>
        <PayoutStatusBadge status={payout.status} />
        <Text variant="secondary" color="textSecondary">
          {t(`payout.statusNote.${payout.status}`, { date })}
        </Text>
      </Row>
    </Column>
  );
}
