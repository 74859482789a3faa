import {
  DURATIONS_MS,
  getAutoApprovalTime,
  getSeoulTime,
  type EpochMs,
  type Job,
  type JobStatus,
} from '@bulbit/domain';

import { formatDateTime, formatDuration } from '../format';
import { i18n } from '../i18n';

/** The status as users see it: a scheduled job without a visit time is a stage of its own. */
export type JobStage = JobStatus | 'unscheduled';

export function getJobStage(job: Pick<Job, 'status' | 'visit_at'>): JobStage {
  return job.status === 'scheduled' && job.visit_at === null ? 'unscheduled' : job.status;
}

/** Returns the time that matters at the job's stage: the visit, the start or the auto-approval. */
export function formatJobSchedule(job: Job, now: EpochMs): string | null {
  const deadline = getAutoApprovalTime(job);
  if (deadline !== null) {
    if (now >= deadline) return i18n.t('job.hero.autoApprovalDue');
    // `now` can lag behind a `finished_at` that has just arrived.
    const duration = formatDuration(Math.min(deadline - now, DURATIONS_MS.autoApproval));
    return i18n.t('job.hero.autoApprovalIn', { duration });
  }
  if (job.status === 'in_progress' && job.started_at !== null) {
    return i18n.t('job.hero.startedAt', { time: getSeoulTime(job.started_at) });
  }
  return job.status === 'scheduled' && job.visit_at !== null ? formatDateTime(job.visit_at, 'weekday') : null;
}

/** Returns how long a dispute has waited, or when it was decided. */
export function formatDisputeAge(job: Job, now: EpochMs): string {
  if (job.closed_at !== null) return formatDateTime(job.closed_at);
  return i18n.t('job.dispute.waitingFor', { duration: formatDuration(now - (job.disputed_at ?? now)) });
}
