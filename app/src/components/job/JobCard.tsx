import { getSeoulDate, type EpochMs, type Job } from '@bulbit/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { formatDate } from '../../lib/format';
import { formatJobSchedule } from '../../lib/job/stage';
import { JobStageBadge } from './JobStageBadge';
import { WorkCard } from './WorkCard';

export function JobCard({ job, now }: { job: Job; now: EpochMs }): ReactElement {
  const navigation = useNavigation();
  return (
    <WorkCard
      request={job.request}
      amountKrw={job.quote_krw}
      badge={<JobStageBadge job={job} />}
      note={
        job.closed_at === null ? formatJobSchedule(job, now) : formatDate(getSeoulDate(job.closed_at), 'full')
      }
      onPress={() => navigation.navigate('JobDetail', { jobId: job.id })}
    />
  );
}
