import { getAutoApprovalTime, type EpochMs, type Job, type Role } from '@bulbit/domain';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useUser } from '../../hooks/core/useUser';
import { formatDateTime } from '../../lib/format';
import { Card, Timeline, type TimelineStep } from '../ui';

function createStep(
  title: string,
  instant: EpochMs | null,
  state: TimelineStep['state'] = 'done',
): TimelineStep {
  return instant === null ? { title, state: 'upcoming' } : { title, state, detail: formatDateTime(instant) };
}

function listWorkSteps(job: Job, t: TFunction): TimelineStep[] {
  const visit = createStep(
    t(job.visit_at === null ? 'job.timeline.visit' : 'job.timeline.visitSet'),
    job.visit_at,
  );
  const isVisitSkipped = job.visit_at === null && job.started_at !== null;
  return [
    createStep(t('job.timeline.paid'), job.created_at),
    ...(isVisitSkipped ? [] : [{ detail: t('job.timeline.toBeConfirmed'), ...visit }]),
    createStep(t('job.timeline.started'), job.started_at),
    createStep(t('job.timeline.finished'), job.finished_at),
  ];
}

function createApprovalStep(job: Job, role: Role, t: TFunction): TimelineStep {
  const title = t(job.closed_by === 'system' ? 'job.timeline.autoApproved' : 'job.timeline.approved');
  const deadline = getAutoApprovalTime(job);
  if (deadline === null) return createStep(title, job.approved_at);
  return {
    title,
    state: 'upcoming',
    detail: role === 'customer' ? t('job.timeline.yourTurn') : undefined,
    description: t('job.timeline.autoApprovalAt', { time: formatDateTime(deadline) }),
  };
}

function listSteps(job: Job, role: Role, t: TFunction): TimelineStep[] {
  const workSteps = listWorkSteps(job, t);
  const doneSteps = workSteps.filter(({ state }) => state === 'done');
  if (job.disputed_at !== null) {
    return [
      ...doneSteps,
      createStep(t('job.timeline.disputed'), job.disputed_at, 'failed'),
      { detail: t('job.timeline.inReview'), ...createStep(t('job.timeline.decision'), job.closed_at) },
    ];
  }
  if (job.status === 'refunded') {
    return [...doneSteps, createStep(t('job.timeline.cancelled'), job.closed_at, 'failed')];
  }
  return [...workSteps, createApprovalStep(job, role, t)];
}

export function JobTimeline({ job }: { job: Job }): ReactElement {
  const { t } = useTranslation();
  const steps = listSteps(job, useUser().role, t);
  const currentStep = steps.find(({ state }) => state === 'upcoming');
  return (
    <Card>
      <Timeline steps={steps.map((step) => (step === currentStep ? { ...step, state: 'current' } : step))} />
    </Card>
  );
}
