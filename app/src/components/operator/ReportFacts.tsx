import type { ContentReport } from '@bulbit/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatDateTime, joinParts } from '../../lib/format';
import { PhotoGallery } from '../media/PhotoGallery';
import { StarRow } from '../review/Stars';
import { Card, Column, Divider, HeroCard, Notice, Text, ValueRow } from '../ui';

function SnapshotCard({
  snapshot: { text, image_key, stars },
}: Pick<ContentReport, 'snapshot'>): ReactElement {
  const { t } = useTranslation();
  return (
    <Card gap="sm">
      <Text role="heading" variant="secondaryStrong" color="textSecondary">
        {t('operator.detail.snapshot')}
      </Text>
      {stars !== null && <StarRow stars={stars} />}
      {text && <Text selectable>{text}</Text>}
      {image_key && <PhotoGallery mediaKeys={[image_key]} label={t('operator.detail.photo')} />}
      {!text && !image_key && stars === null && (
        <Text color="textSecondary">{t('operator.detail.noContent')}</Text>
      )}
    </Card>
  );
}

export function ReportFacts({ report }: { report: ContentReport }): ReactElement {
  const { t } = useTranslation();
  const { resolution, note } = report;
  return (
    <>
      <HeroCard>
        <Text variant="secondary" color="textSecondary">
          {joinParts([t(`operator.queue.kind.${report.target.kind}`), formatDateTime(report.created_at)])}
        </Text>
        <Text variant="heading">{t(`operator.report.category.${report.category}`)}</Text>
      </HeroCard>
      {resolution && (
        <Notice
          tone="success"
          title={joinParts([
            t(`operator.detail.outcome.${resolution.decision}`),
            resolution.operator_name,
            formatDateTime(resolution.resolved_at),
          ])}
          text={resolution.reason}
        />
      )}
      <SnapshotCard snapshot={report.snapshot} />
      <Card>
        <ValueRow
          label={t('operator.detail.reported')}
          value={joinParts([
            report.reported_name ?? t('common.formerUser'),
            t(`operator.queue.role.${report.reported_role}`),
          ])}
        />
        <ValueRow label={t('operator.detail.reporter')} value={report.reporter_name} />
        {note && (
          <>
            <Divider />
            <Column gap="xs">
              <Text variant="secondary" color="textSecondary">
                {t('operator.detail.note')}
              </Text>
              <Text selectable>{note}</Text>
            </Column>
          </>
        )}
      </Card>
    </>
  );
}
