import { recordPayoutContract } from '@bulbit/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCallable } from '../../hooks/core/useCallable';
import { getBankName } from '../../lib/payout/bankName';
import { showToast } from '../../lib/toast';
import { Amount, Card, ConfirmSheet, Divider, ValueRow } from '../ui';
import type { Transfer } from './TransferCard';

export function RecordTransferSheet({
  transfer,
  onClose,
}: {
  transfer: Transfer;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { payout, account } = transfer;
  const record = useCallable(recordPayoutContract, {
    onSuccess: () => {
      onClose();
      showToast({ kind: 'success', text: t('payout.transfer.done') });
    },
  });
  return (
    <ConfirmSheet
      title={t('payout.transfer.confirmTitle')}
      description={t('payout.transfer.confirmDescription')}
      confirmLabel={t('payout.transfer.confirm')}
      isLoading={record.isPending}
      onConfirm={() => record.run({ payout_id: payout.id })}
      onClose={onClose}
    >
      <Card>
        {account && (
          <>
            <ValueRow label={t('payout.account.bank')} value={getBankName(account.bank_code)} />
            <ValueRow label={t('payout.account.number')} value={account.account_no} />
            <ValueRow label={t('payout.account.holder')} value={account.holder_name} />
            <Divider />
          </>
        )}
        <ValueRow isStrong label={t('payout.transfer.amount')} value={<Amount krw={payout.net_krw} />} />
      </Card>
    </ConfirmSheet>
  );
}
