import { getErasureTime, getSeoulDate, type EpochMs } from '@bulbit/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AccountRows } from '../../components/account/AccountRows';
import { LegalLinks } from '../../components/account/LegalLinks';
import { SupportRows } from '../../components/account/SupportRows';
import {
  Button,
  Footer,
  HeroCard,
  IllustrationTile,
  Notice,
  Screen,
  TabHeader,
  Text,
} from '../../components/ui';
import { useCancelDeletion } from '../../hooks/account/useDeletion';
import { useIsOnline } from '../../hooks/core/useIsOnline';
import { useUser } from '../../hooks/core/useUser';
import { formatUserContact } from '../../lib/account/formatUserContact';
import { formatDate } from '../../lib/format';

function DeletionStatus({ requestedAt }: { requestedAt: EpochMs }): ReactElement {
  const { t } = useTranslation();
  const { deletion_delay: delay, erasure_started_at } = useUser();
  const date = formatDate(getSeoulDate(getErasureTime(requestedAt, delay)), 'short');
  return (
    <>
      <HeroCard>
        <IllustrationTile name="calendar" size={64} />
        <Text variant="heading">
          {t(delay ? 'account.restricted.erasedBy' : 'account.restricted.erasedOn', { date })}
        </Text>
        <Text color="textSecondary">
          {t(erasure_started_at ? 'errors.deletion_started' : 'account.restricted.deletionBody')}
        </Text>
      </HeroCard>
      {delay && <Notice tone="warning" text={t(`account.delays.${delay}.notice`)} />}
    </>
  );
}

function SuspensionStatus(): ReactElement {
  const { t } = useTranslation();
  return (
    <HeroCard>
      <IllustrationTile name="state_locked" size={64} />
      <Text variant="heading">{t('account.restricted.suspendedHeadline')}</Text>
      <Text color="textSecondary">{t('account.restricted.suspendedBody')}</Text>
    </HeroCard>
  );
}

export function RestrictedAccountScreen(): ReactElement {
  const { t } = useTranslation();
  const user = useUser();
  const isOnline = useIsOnline();
  const cancellation = useCancelDeletion();
  const requestedAt = user.deletion_requested_at;

  const footer = requestedAt !== null && !user.erasure_started_at && (
    <Footer hint={isOnline ? null : t('common.offline.action')}>
      <Button
        label={t('account.restricted.cancel')}
        isDisabled={!isOnline}
        isLoading={cancellation.isPending}
        onPress={() => cancellation.run()}
      />
    </Footer>
  );
  const title = t(
    requestedAt === null ? 'account.restricted.suspendedTitle' : 'account.restricted.deletionTitle',
  );

  return (
    <Screen header={<TabHeader title={title} caption={formatUserContact(user)} />} footer={footer}>
      {requestedAt === null ? <SuspensionStatus /> : <DeletionStatus requestedAt={requestedAt} />}
      <SupportRows />
      <AccountRows />
      <LegalLinks />
    </Screen>
  );
}
