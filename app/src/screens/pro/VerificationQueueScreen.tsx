import { PRO_STATUSES, type ProStatus } from '@bulbit/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueueCount } from '../../components/operator/QueueCount';
import { ApplicantCard } from '../../components/pro/ApplicantCard';
import { EmptyState, FilterChips, PagedList, Screen, TabHeader } from '../../components/ui';
import { useNow } from '../../hooks/core/useNow';
import { useVerificationQueue } from '../../hooks/pro/useVerificationQueue';

export function VerificationQueueScreen(): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const [status, setStatus] = useState<ProStatus>('pending');
  const profiles = useVerificationQueue(status);
  const isPending = status === 'pending';

  return (
    <Screen isScrollable={false} header={<TabHeader title={t('pro.queue.title')} />}>
      <PagedList
        resource={profiles}
        renderItem={(profile) => <ApplicantCard profile={profile} now={now} />}
        header={
          <>
            <FilterChips
              values={PRO_STATUSES}
              selected={status}
              getLabel={(value) => t(`pro.status.${value}.label`)}
              onSelect={setStatus}
            />
            {isPending && <QueueCount queue={profiles} />}
          </>
        }
        empty={
          <EmptyState
            illustration="empty_queue"
            title={t(isPending ? 'pro.queue.empty' : 'pro.queue.emptyStatus')}
            body={isPending ? t('pro.queue.emptyBody') : undefined}
          />
        }
      />
    </Screen>
  );
}
