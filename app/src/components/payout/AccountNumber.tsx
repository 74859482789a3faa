import type { BankAccount } from '@bulbit/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { joinParts } from '../../lib/format';
import { getBankName } from '../../lib/payout/bankName';
import { CopyableValue } from '../operator/CopyableValue';

export function AccountNumber({ account }: { account: BankAccount }): ReactElement {
  const { t } = useTranslation();
  return (
    <CopyableValue
      label={joinParts([getBankName(account.bank_code), account.holder_name])}
      value={account.account_no}
      variant="numeralSmall"
      copyLabel={t('payout.transfer.copy')}
      copiedText={t('payout.transfer.copied')}
    />
  );
}
