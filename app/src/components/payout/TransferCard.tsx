import { paths, type BankAccount, type EpochMs, type Payout } from '@bulbit/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { combineResources } from '../../hooks/core/resource';
import { useIsOnline } from '../../hooks/core/useIsOnline';
import { useLiveDocument } from '../../hooks/core/useLiveData';
import { useBankAccount } from '../../hooks/payout/usePayouts';
import { formatAge, formatDateTime, joinParts } from '../../lib/format';
import { copyText } from '../../lib/deviceActions';
import { getBankName } from '../../lib/payout/bankName';
import { formatTasks } from '../../lib/request/summary';
import {
  Amount,
  Button,
  Card,
  Column,
  Divider,
  Footnote,
  IconButton,
  ItemRow,
  ResourceView,
  Row,
  Skeleton,
  SkeletonBlock,
  Text,
} from '../ui';

export interface Transfer {
  payout: Payout;
  /** Null for a professional whose account is erased. */
  account: BankAccount | null;
}

interface TransferCardProps {
  payout: Payout;
  now: EpochMs;
  onRecord: (transfer: Transfer) => void;
}

function AccountRow({ account }: { account: BankAccount }): ReactElement {
  const { t } = useTranslation();
  return (
    <Row>
      <Column grow gap="xxs">
        <Text variant="secondary" color="textSecondary">
          {joinParts([getBankName(account.bank_code), account.holder_name])}
        </Text>
        <Text selectable variant="numeralSmall">
          {account.account_no}
        </Text>
      </Column>
      <IconButton
        icon="copy"
        label={t('payout.transfer.copy')}
        onPress={() => copyText(account.account_no, t('payout.transfer.copied'))}
      />
    </Row>
  );
}

function TransferControls({
  transfer,
  onRecord,
}: Pick<TransferCardProps, 'onRecord'> & { transfer: Transfer }): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  return (
    <>
      {transfer.account ? (
        <AccountRow account={transfer.account} />
      ) : (
        <Footnote icon="user-x" text={t('payout.transfer.proDeleted')} />
      )}
      <Button
        size="small"
        label={t('payout.transfer.record')}
        isDisabled={!isOnline}
        onPress={() => onRecord(transfer)}
      />
      {!isOnline && <Footnote icon="wifi-off" text={t('common.offline.action')} />}
    </>
  );
}

function PendingTransfer({ payout, onRecord }: Omit<TransferCardProps, 'now'>): ReactElement {
  const { t } = useTranslation();
  const resource = combineResources({
    account: useBankAccount(payout.pro_id),
    pro: useLiveDocument(paths.user(payout.pro_id)),
  });
  const skeleton = (
    <Skeleton>
      <SkeletonBlock height={104} radius="tile" />
    </Skeleton>
  );
  return (
    <ResourceView resource={resource} skeleton={skeleton}>
      {({ account, pro }) =>
        pro && !account ? (
          <Footnote icon="alert-triangle" text={t('errors.bank_account_missing')} />
        ) : (
          <TransferControls transfer={{ payout, account }} onRecord={onRecord} />
        )
      }
    </ResourceView>
  );
}

export function TransferCard({ payout, now, onRecord }: TransferCardProps): ReactElement {
  const { t } = useTranslation();
  const profile = useLiveDocument(paths.pro(payout.pro_id));
  const name =
    profile.status === 'ready'
      ? profile.data?.business_name || t('common.formerUser')
      : t('job.dispute.party.pro');
  const time =
    payout.paid_at === null ? formatAge(payout.eligible_at ?? now, now) : formatDateTime(payout.paid_at);
  return (
    <Card>
      <ItemRow
        title={name}
        description={joinParts([formatTasks(payout.request.tasks), time])}
        trailing={<Amount krw={payout.net_krw} />}
      />
      {payout.status === 'eligible' && (
        <>
          <Divider />
          <PendingTransfer payout={payout} onRecord={onRecord} />
        </>
      )}
      {payout.account && (
        <>
          <Divider />
          <AccountRow account={payout.account} />
        </>
      )}
    </Card>
  );
}
