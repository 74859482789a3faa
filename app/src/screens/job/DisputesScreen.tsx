import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DisputeCard } from '../../components/job/DisputeCard';
import { QueueCount } from '../../components/operator/QueueCount';
import { EmptyState, FilterChips, PagedList, Screen, TabHeader } from '../../components/ui';
import { useNow } from '../../hooks/core/useNow';
import { useDisputes, type DisputeFilter } from '../../hooks/job/useJobLists';

const FILTERS: readonly DisputeFilter[] = ['open', 'resolved'];

export function DisputesScreen(): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const [filter, setFilter] = useState<DisputeFilter>('open');
  const disputes = useDisputes(filter);
  const emptyKey = filter === 'open' ? 'job.dispute.emptyOpen' : 'job.dispute.emptyResolved';
  return (
    <Screen isScrollable={false} header={<TabHeader title={t('common.tabs.Disputes')} />}>
      <PagedList
        resource={disputes}
        header={
          <>
            <FilterChips
              values={FILTERS}
              selected={filter}
              getLabel={(value) => t(`job.dispute.${value}`)}
              onSelect={setFilter}
            />
            {filter === 'open' && <QueueCount queue={disputes} />}
          </>
        }
        renderItem={(job) => <DisputeCard job={job} now={now} />}
        empty={
          <EmptyState
            illustration="empty_queue"
            title={t(`${emptyKey}.title`)}
            body={t(`${emptyKey}.body`)}
          />
        }
      />
    </Screen>
  );
}
