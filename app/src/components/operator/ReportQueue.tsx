import type { ContentReport, EpochMs, ReportStatus, ReportTarget } from '@bulbit/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useNow } from '../../hooks/core/useNow';
import { useReports } from '../../hooks/operator/useReports';
import { formatAge, joinParts } from '../../lib/format';
import { Badge, Card, EmptyState, IconTile, ItemRow, PagedList, Text, type IconName } from '../ui';
import { QueueCount } from './QueueCount';

const TARGET_ICONS: Record<ReportTarget['kind'], IconName> = {
  message: 'message-circle',
  review: 'star',
  profile: 'user',
};

function ReportCard({ report, now }: { report: ContentReport; now: EpochMs }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { target, snapshot, resolution } = report;
  const excerpt = snapshot.text ?? (snapshot.image_key ? t('operator.detail.photo') : report.note);
  return (
    <Card onPress={() => navigation.navigate('ReportDetail', { reportId: report.id })}>
      <ItemRow
        leading={<IconTile name={TARGET_ICONS[target.kind]} size={44} />}
        title={t(`operator.report.category.${report.category}`)}
        description={joinParts([
          t(`operator.queue.kind.${target.kind}`),
          report.reported_name ?? t('common.formerUser'),
        ])}
        trailing={
          resolution ? (
            <Badge label={t(`operator.detail.outcome.${resolution.decision}`)} />
          ) : (
            <Badge tone="warning" icon="clock" label={formatAge(report.created_at, now)} />
          )
        }
      />
      {excerpt && (
        <Text variant="secondary" numberOfLines={2}>
          {excerpt}
        </Text>
      )}
    </Card>
  );
}

export function ReportQueue({ status, header }: { status: ReportStatus; header: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const reports = useReports(status);

  return (
    <PagedList
      resource={reports}
      header={
        <>
          {header}
          {status === 'open' && <QueueCount queue={reports} />}
        </>
      }
      renderItem={(report) => <ReportCard report={report} now={now} />}
      empty={
        <EmptyState
          illustration="empty_queue"
          title={t(`operator.queue.empty.${status}`)}
          body={t(`operator.queue.emptyBody.${status}`)}
        />
      }
    />
  );
}
