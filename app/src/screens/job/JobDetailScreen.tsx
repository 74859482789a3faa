import type { Job } from '@bulbit/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { JobFooter } from '../../components/job/JobFooter';
import { JobLoader } from '../../components/job/JobLoader';
import { JobHero } from '../../components/job/JobHero';
import { JobOutcome } from '../../components/job/JobOutcome';
import { JobCustomerCard, JobProCard } from '../../components/job/JobParty';
import { JobRecordSections } from '../../components/job/JobRecordSections';
import { JobSheets } from '../../components/job/JobSheets';
import { JobTimeline } from '../../components/job/JobTimeline';
import { RefundStatus } from '../../components/payment/RefundStatus';
import { ReviewCard } from '../../components/review/ReviewCard';
import { Header, IconButton, Screen } from '../../components/ui';
import type { ScreenProps } from '../../constants/routes';
import { getData } from '../../hooks/core/resource';
import { useUser } from '../../hooks/core/useUser';
import { useJobActions } from '../../hooks/job/useJob';
import { useJobCommands } from '../../hooks/job/useJobCommands';
import { useJobContact } from '../../hooks/job/useJobContact';
import { useJobReview } from '../../hooks/review/useReviews';

function JobDetail({ job }: { job: Job }): ReactElement {
  const { t } = useTranslation();
  const { role } = useUser();
  const actions = useJobActions(job);
  const commands = useJobCommands(job);
  const contact = useJobContact(job);
  const review = getData(useJobReview(job));
  const menuButton = (
    <IconButton icon="more-horizontal" label={t('common.more')} onPress={() => commands.openSheet('menu')} />
  );

  return (
    <Screen
      header={<Header title={t('job.title')} action={menuButton} />}
      footer={actions.length > 0 && <JobFooter job={job} actions={actions} commands={commands} />}
    >
      <JobHero job={job} />
      {role === 'customer' && <RefundStatus paymentId={job.payment_id} />}
      <JobOutcome job={job} />
      {review && <ReviewCard review={review} />}
      {role === 'pro' && <JobCustomerCard job={job} contact={contact} onChat={commands.openChat} />}
      <JobTimeline job={job} />
      {role === 'customer' && <JobProCard job={job} onChat={commands.openChat} />}
      <JobRecordSections job={job} contact={getData(contact)} />
      <JobSheets job={job} actions={actions} commands={commands} />
    </Screen>
  );
}

export function JobDetailScreen({ route }: ScreenProps<'JobDetail'>): ReactElement {
  const { t } = useTranslation();
  return (
    <JobLoader jobId={route.params.jobId} title={t('job.title')}>
      {(job) => <JobDetail key={job.id} job={job} />}
    </JobLoader>
  );
}
