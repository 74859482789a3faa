import { getErasureTime, getSeoulDate, type DeletionDelay, type User } from '@bulbit/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Avatar,
  Badge,
  Button,
  Card,
  Divider,
  EmptyState,
  Footnote,
  Header,
  ItemRow,
  PagedList,
  Screen,
  ValueRow,
} from '../../components/ui';
import type { ScreenProps } from '../../constants/routes';
import { useDelayedDeletions } from '../../hooks/account/useOperatorQueues';
import { formatUserContact } from '../../lib/account/formatUserContact';
import { POLICY_VALUES } from '../../lib/account/policyValues';
import { formatDate } from '../../lib/format';

function DelayCard({
  user,
  onOpen,
}: {
  user: User;
  onOpen: (delay: DeletionDelay) => void;
}): ReactElement | null {
  const { t } = useTranslation();
  const { deletion_delay: delay, deletion_requested_at: requestedAt } = user;
  if (delay === null || requestedAt === null) return null;
  return (
    <Card>
      <ItemRow
        leading={<Avatar name={user.display_name} />}
        title={user.display_name}
        description={formatUserContact(user)}
        trailing={<Badge tone="warning" label={t(`account.delays.${delay}.label`)} />}
      />
      <Divider />
      <ValueRow label={t('account.delays.requested')} value={formatDate(getSeoulDate(requestedAt))} />
      <ValueRow
        label={t('account.delays.deadline')}
        value={formatDate(getSeoulDate(getErasureTime(requestedAt, delay)))}
      />
      <Button
        size="small"
        variant="soft"
        label={t(`account.delays.${delay}.action`)}
        onPress={() => onOpen(delay)}
      />
    </Card>
  );
}

export function DelayedDeletionsScreen({ navigation }: ScreenProps<'DelayedDeletions'>): ReactElement {
  const { t } = useTranslation();
  const users = useDelayedDeletions();

  function openQueue(delay: DeletionDelay): void {
    if (delay === 'unpaid_payout') navigation.navigate('OperatorPayouts');
    else navigation.popTo('Tabs', { screen: delay === 'active_job' ? 'Disputes' : 'OperatorOrders' });
  }

  return (
    <Screen isScrollable={false} header={<Header title={t('account.queues.DelayedDeletions')} />}>
      <PagedList
        resource={users}
        header={<Footnote text={t('account.delays.explanation', POLICY_VALUES)} />}
        renderItem={(user) => <DelayCard user={user} onOpen={openQueue} />}
        empty={<EmptyState illustration="empty_queue" title={t('account.delays.empty')} />}
      />
    </Screen>
  );
}
