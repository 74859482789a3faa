import type { Job, JobDispute } from '@bulbit/domain';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PhotoGallery } from '../media/PhotoGallery';
import { Badge, Card, Column, Text } from '../ui';

function ProblemCard({ dispute }: { dispute: JobDispute }): ReactElement {
  const { t } = useTranslation();
  const text = dispute.category === 'pro_suspended' ? t('job.problem.suspension') : dispute.text;
  return (
    <Card>
      <Column align="flex-start" gap="sm">
        <Badge tone="danger" icon="alert-triangle" label={t('job.problem.reported')} />
        <Text variant="title">{t(`job.problem.category.${dispute.category}`)}</Text>
      </Column>
      {text ? <Text>{text}</Text> : null}
      {dispute.photo_keys.length > 0 && (
        <PhotoGallery mediaKeys={dispute.photo_keys} label={t('job.problem.reported')} />
      )}
    </Card>
  );
}

function getClosureKind({ status, closed_by }: Job): 'completed' | 'refunded' | 'customer' | 'pro' | null {
  if (closed_by === 'operator') return status === 'completed' ? 'completed' : 'refunded';
  if (status !== 'refunded') return null;
  return closed_by === 'pro' ? 'pro' : 'customer';
}

function ClosureCard({ job }: { job: Job }): ReactNode {
  const { t } = useTranslation();
  const kind = getClosureKind(job);
  if (!kind) return null;
  return (
    <Card gap="xs">
      <Text variant="title">{t(`job.closure.${kind}`)}</Text>
      {job.close_reason ? <Text>{job.close_reason}</Text> : null}
    </Card>
  );
}

/** The operator's decision or the cancellation, and the reported problem. An ordinary job has none. */
export function JobOutcome({ job }: { job: Job }): ReactElement {
  return (
    <>
      <ClosureCard job={job} />
      {job.dispute && <ProblemCard dispute={job.dispute} />}
    </>
  );
}
