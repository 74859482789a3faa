import { paths, recordPayoutContract, type BankAccount, type Payout } from '@bulbit/domain';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { combineResources } from '../../hooks/core/resource';
import { useCallable } from '../../hooks/core/useCallable';
import { useIsOnline } from '../../hooks/core/useIsOnline';
import { useLiveDocument } from '../../hooks/core/useLiveData';
import { useBankAccount } from '../../hooks/payout/usePayouts';
import { showToast } from '../../lib/toast';
import {
  Amount,
  Button,
  ButtonHint,
  Card,
  CardsSkeleton,
  Divider,
  Footnote,
  Notice,
  ResourceView,
  Sheet,
  ValueRow,
} from '../ui';
import { AccountNumber } from './AccountNumber';

interface RecordTransferSheetProps {
  payout: Payout;
  onClose: () => void;
}

interface TransferFormProps extends RecordTransferSheetProps {
  /** Null for a professional whose account is erased. */
  currentAccount: BankAccount | null;
}

function TransferForm({ payout, currentAccount, onClose }: TransferFormProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  // The operator pays the account that was shown first, so a later change must not replace it.
  const [account] = useState(currentAccount);
  const record = useCallable(recordPayoutContract, {
    onSuccess: () => {
      onClose();
      showToast({ kind: 'success', text: t('payout.transfer.done') });
    },
  });

  return (
    <>
      <Card>
        {account ? (
          <AccountNumber account={account} />
        ) : (
          <Footnote icon="user-x" text={t('payout.transfer.proDeleted')} />
        )}
        <Divider />
        <ValueRow isStrong label={t('payout.transfer.amount')} value={<Amount krw={payout.net_krw} />} />
      </Card>
      {!isEqual(account, currentAccount) && (
        <Notice tone="warning" text={t('payout.transfer.accountChanged')} />
      )}
      {account && <Footnote text={t('payout.transfer.confirmNote')} />}
      {!isOnline && <ButtonHint text={t('common.offline.action')} />}
      <Button
        label={t('payout.transfer.confirm')}
        endIcon="check"
        isDisabled={!isOnline}
        isLoading={record.isPending}
        onPress={() => record.run({ payout_id: payout.id, account })}
      />
    </>
  );
}

/** Shows where to send a payout, and records that it was sent. */
export function RecordTransferSheet(props: RecordTransferSheetProps): ReactElement {
  const { t } = useTranslation();
  const { payout, onClose } = props;
  const resource = combineResources({
    account: useBankAccount(payout.pro_id),
    pro: useLiveDocument(paths.user(payout.pro_id)),
  });
  return (
    <Sheet title={t('payout.transfer.confirmTitle')} onClose={onClose}>
      <ResourceView resource={resource} skeleton={<CardsSkeleton cardCount={2} />}>
        {({ account, pro }) =>
          pro && !account ? (
            <Notice tone="warning" text={t('errors.bank_account_missing')} />
          ) : (
            <TransferForm {...props} currentAccount={account} />
          )
        }
      </ResourceView>
    </Sheet>
  );
}
