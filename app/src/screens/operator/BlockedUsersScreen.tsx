import { getSeoulDate } from '@bulbit/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { UnblockButton } from '../../components/operator/UnblockButton';
import { Avatar, Card, EmptyState, Footnote, Header, ItemRow, PagedList, Screen } from '../../components/ui';
import { getData } from '../../hooks/core/resource';
import { useIsOnline } from '../../hooks/core/useIsOnline';
import { useBlockedUsers } from '../../hooks/operator/useBlocks';
import { formatDate } from '../../lib/format';

export function BlockedUsersScreen(): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const blocks = useBlockedUsers();
  const hasBlocks = Boolean(getData(blocks)?.length);
  return (
    <Screen isScrollable={false} header={<Header title={t('operator.block.listTitle')} />}>
      <PagedList
        resource={blocks}
        footer={
          hasBlocks && <Footnote text={t(isOnline ? 'operator.block.effect' : 'common.offline.action')} />
        }
        renderItem={({ id, name, created_at }) => (
          <Card>
            <ItemRow
              leading={<Avatar name={name} />}
              title={name}
              description={t('operator.block.since', { date: formatDate(getSeoulDate(created_at), 'short') })}
              trailing={<UnblockButton key={id} userId={id} name={name} variant="soft" />}
            />
          </Card>
        )}
        empty={
          <EmptyState
            illustration="state_locked"
            title={t('operator.block.emptyTitle')}
            body={t('operator.block.emptyBody')}
          />
        }
      />
    </Screen>
  );
}
