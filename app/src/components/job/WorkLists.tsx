import type { QuoteStatus } from '@bulbit/domain';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { IllustrationName } from '../../constants/illustrations';
import { useNow } from '../../hooks/core/useNow';
import { useActiveJobs, useOwnQuotes, usePastJobs } from '../../hooks/job/useJobLists';
import { ProQuoteCard } from '../pro/ProQuoteCard';
import { EmptyState, FilterChips, PagedList } from '../ui';
import { JobCard } from './JobCard';
import { NextVisitCard } from './NextVisitCard';

const QUOTE_STATUSES: readonly QuoteStatus[] = ['sent', 'accepted', 'declined', 'expired', 'withdrawn'];

function EmptyWork({
  kind,
  illustration,
}: {
  kind: 'emptyActive' | 'emptyPast' | 'emptyQuotes';
  illustration: IllustrationName;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      illustration={illustration}
      title={t(`job.work.${kind}.title`)}
      body={t(`job.work.${kind}.body`)}
      action={{
        label: t('job.work.findRequests'),
        onPress: () => navigation.navigate('Tabs', { screen: 'Feed' }),
      }}
    />
  );
}

export function ActiveJobList(): ReactElement {
  const now = useNow();
  return (
    <PagedList
      resource={useActiveJobs()}
      header={<NextVisitCard />}
      renderItem={(job) => <JobCard job={job} now={now} />}
      empty={<EmptyWork kind="emptyActive" illustration="empty_work" />}
    />
  );
}

export function PastJobList(): ReactElement {
  const now = useNow();
  return (
    <PagedList
      resource={usePastJobs()}
      renderItem={(job) => <JobCard job={job} now={now} />}
      empty={<EmptyWork kind="emptyPast" illustration="empty_work" />}
    />
  );
}

export function OwnQuoteList(): ReactElement {
  const { t } = useTranslation();
  const [status, setStatus] = useState<QuoteStatus>('sent');
  return (
    <PagedList
      resource={useOwnQuotes(status)}
      header={
        <FilterChips
          values={QUOTE_STATUSES}
          selected={status}
          getLabel={(value) => t(`pro.quote.status.${value}.label`)}
          onSelect={setStatus}
        />
      }
      renderItem={(quote) => <ProQuoteCard quote={quote} />}
      empty={<EmptyWork kind="emptyQuotes" illustration="empty_quotes" />}
    />
  );
}
