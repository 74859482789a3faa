import type { EpochMs, Job } from '@bulbit/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { joinParts } from '../../lib/format';
import { formatDisputeAge } from '../../lib/job/stage';
import { formatTasks, getTasksIllustration } from '../../lib/request/summary';
import { Amount, Card, IllustrationTile, ItemRow, Row, Text } from '../ui';
import { JobStageBadge } from './JobStageBadge';

export function DisputeCard({ job, now }: { job: Job; now: EpochMs }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card onPress={() => navigation.navigate('DisputeDetail', { jobId: job.id })}>
      <ItemRow
        leading={<IllustrationTile name={getTasksIllustration(job.request.tasks)} />}
        title={t(`job.problem.category.${job.dispute?.category ?? 'other'}`)}
        description={joinParts([job.pro_name || t('common.formerUser'), formatTasks(job.request.tasks)])}
      />
      {job.dispute?.text ? (
        <Text variant="secondary" numberOfLines={2}>
          {job.dispute.text}
        </Text>
      ) : null}
      <Row wrap justify="space-between">
        <Row wrap style={{ flexShrink: 1 }}>
          <JobStageBadge job={job} />
          <Text variant="secondary" color="textSecondary">
            {formatDisputeAge(job, now)}
          </Text>
        </Row>
        <Amount krw={job.quote_krw} size="small" />
      </Row>
    </Card>
  );
}
