import type { Job } from '@bulbit/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useUser } from '../../hooks/core/useUser';
import { formatDateTime, joinParts } from '../../lib/format';
import { localizeText } from '../../lib/i18n';
import { formatTasks, getTasksIllustration } from '../../lib/request/summary';
import { Card, Column, Icon, IllustrationTile, ItemRow, Notice, Row } from '../ui';
import { SupportRows } from './SupportRows';

export function BlockingJobList({ jobs }: { jobs: Job[] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // A suspended account cannot open a job, so support closes it.
  const canOpenJob = useUser().suspended_at === null;
  return (
    <>
      <Notice
        tone="warning"
        title={t('account.deletion.blockedTitle')}
        text={t('account.deletion.blockedBody')}
      />
      {jobs.map(({ id, request, visit_at }) => (
        <Card
          key={id}
          onPress={canOpenJob ? () => navigation.navigate('JobDetail', { jobId: id }) : undefined}
        >
          <Row>
            <Column grow>
              <ItemRow
                leading={<IllustrationTile name={getTasksIllustration(request.tasks)} />}
                title={formatTasks(request.tasks)}
                description={joinParts([
                  localizeText(request.district.short_name),
                  visit_at !== null && formatDateTime(visit_at),
                ])}
              />
            </Column>
            {canOpenJob && <Icon name="chevron-right" color="textSecondary" />}
          </Row>
        </Card>
      ))}
      {!canOpenJob && <SupportRows />}
    </>
  );
}
