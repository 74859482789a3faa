import { getSeoulDate, type User } from '@bulbit/domain';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getData } from '../../hooks/core/resource';
import { useIsOnline } from '../../hooks/core/useIsOnline';
import { useRestoreCustomer, useSuspendedCustomers } from '../../hooks/operator/useReports';
import { formatDate } from '../../lib/format';
import { Avatar, Button, Card, EmptyState, Footnote, ItemRow, PagedList, ReasonSheet } from '../ui';

export function SuspendedCustomers({ header }: { header: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const customers = useSuspendedCustomers();
  const [selected, setSelected] = useState<User | null>(null);
  const restore = useRestoreCustomer(() => setSelected(null));

  function renderCustomer(customer: User): ReactElement {
    const { display_name: name, suspended_at } = customer;
    return (
      <Card>
        <ItemRow
          leading={<Avatar name={name} />}
          title={name}
          description={
            suspended_at === null
              ? undefined
              : t('operator.queue.suspendedSince', { date: formatDate(getSeoulDate(suspended_at), 'short') })
          }
          trailing={
            <Button
              size="small"
              variant="soft"
              label={t('operator.queue.restore')}
              accessibilityLabel={t('operator.queue.restoreLabel', { name })}
              isDisabled={!isOnline}
              onPress={() => setSelected(customer)}
            />
          }
        />
      </Card>
    );
  }

  return (
    <>
      <PagedList
        resource={customers}
        header={header}
        footer={
          !isOnline &&
          Boolean(getData(customers)?.length) && (
            <Footnote icon="wifi-off" text={t('common.offline.action')} />
          )
        }
        renderItem={renderCustomer}
        empty={
          <EmptyState
            illustration="empty_queue"
            title={t('operator.queue.empty.suspended')}
            body={t('operator.queue.emptyBody.suspended')}
          />
        }
      />
      {selected && (
        <ReasonSheet
          title={t('operator.queue.restoreTitle')}
          description={t('operator.queue.restoreBody', { name: selected.display_name })}
          reasonLabel={t('operator.detail.reason')}
          confirmLabel={t('operator.queue.restore')}
          isLoading={restore.isPending}
          onConfirm={(reason) => restore.run({ user_id: selected.id, reason })}
          onClose={() => setSelected(null)}
        />
      )}
    </>
  );
}
