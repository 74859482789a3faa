import { DISPUTE_OUTCOMES, type DisputeOutcome, type Job } from '@bulbit/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DisputeParties } from '../../components/job/DisputeParties';
import { JobLoader } from '../../components/job/JobLoader';
import { JobOutcome } from '../../components/job/JobOutcome';
import { JobRecordSections } from '../../components/job/JobRecordSections';
import { JobTimeline } from '../../components/job/JobTimeline';
import { ResolveDisputeSheet } from '../../components/job/ResolveDisputeSheet';
import { ProSummaryCard } from '../../components/review/ProSummaryCard';
import {
  Amount,
  Button,
  Footer,
  Header,
  HeroCard,
  HeroCardFooter,
  Screen,
  SectionTitle,
  Text,
} from '../../components/ui';
import type { ScreenProps } from '../../constants/routes';
import { useIsOnline } from '../../hooks/core/useIsOnline';
import { useNow } from '../../hooks/core/useNow';
import { useJobActions } from '../../hooks/job/useJob';
import { formatDisputeAge, getJobStage } from '../../lib/job/stage';
import { formatTasks } from '../../lib/request/summary';

function DisputeDetail({ job }: { job: Job }): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const isOnline = useIsOnline();
  const actions = useJobActions(job);
  const [chosenOutcome, setChosenOutcome] = useState<DisputeOutcome | null>(null);
  const outcomes = DISPUTE_OUTCOMES.filter((outcome) => actions.includes(`resolve_${outcome}`));

  const footer = outcomes.length > 0 && (
    <Footer hint={isOnline ? null : t('common.offline.action')}>
      {outcomes.map((outcome) => (
        <Button
          key={outcome}
          variant="outline"
          label={t(`job.dispute.${outcome}.action`)}
          isDisabled={!isOnline}
          onPress={() => setChosenOutcome(outcome)}
        />
      ))}
    </Footer>
  );

  return (
    <Screen header={<Header title={t('job.dispute.title')} />} footer={footer}>
      <HeroCard>
        <Text variant="secondary" color="textSecondary">
          {formatTasks(job.request.tasks)}
        </Text>
        <Amount krw={job.quote_krw} size="large" />
        <HeroCardFooter note={t(`job.stage.${getJobStage(job)}`)} highlight={formatDisputeAge(job, now)} />
      </HeroCard>
      <JobOutcome job={job} />
      <DisputeParties job={job} />
      <JobTimeline job={job} />
      <JobRecordSections job={job} />
      <SectionTitle title={t('job.dispute.party.pro')} />
      <ProSummaryCard proId={job.pro_id} />
      {chosenOutcome && (
        <ResolveDisputeSheet job={job} outcome={chosenOutcome} onClose={() => setChosenOutcome(null)} />
      )}
    </Screen>
  );
}

export function DisputeDetailScreen({ route }: ScreenProps<'DisputeDetail'>): ReactElement {
  const { t } = useTranslation();
  return (
    <JobLoader jobId={route.params.jobId} title={t('job.dispute.title')}>
      {(job) => <DisputeDetail job={job} />}
    </JobLoader>
  );
}
