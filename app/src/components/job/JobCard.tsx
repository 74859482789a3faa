import { getSeoulDate, type EpochMs, type Job } from '@bulbit/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatDate, joinParts } from '../../lib/format';
import { getLanguage } from '../../lib/i18n';
import { formatJobSchedule } from '../../lib/job/stage';
import { formatTasks, getTasksIllustration } from '../../lib/request/summary';
import { Amount, Card, IllustrationTile, ItemRow, Row, Text } from '../ui';
import { JobStageBadge } from './JobStageBadge';

export function JobCard({ job, now }: { job: Job; now: EpochMs }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { tasks, space_type, district } = job.request;
  return (
    <Card onPress={() => navigation.navigate('JobDetail', { jobId: job.id })}>
      <ItemRow
        leading={<IllustrationTile name={getTasksIllustration(tasks)} />}
        title={formatTasks(tasks)}
        description={joinParts([t(`common.space.${space_type}`), district.short_name[getLanguage()]])}
        trailing={<Amount krw={job.quote_krw} size="small" />}
      />
      <Row wrap justify="space-between">
        <JobStageBadge job={job} />
        <Text variant="secondary" color="textSecondary">
          {job.closed_at === null
            ? formatJobSchedule(job, now)
            : formatDate(getSeoulDate(job.closed_at), 'full')}
        </Text>
      </Row>
    </Card>
  );
}
