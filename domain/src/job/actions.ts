import type { Role } from '../account/types';
import { DURATIONS_MS, type EpochMs } from '../core';
import { JOB_EVENTS, jobMachine, type JobEvent } from './transitions';
import type { Job } from './types';

export type JobAction = JobEvent | 'review';

type ApprovalState = Pick<Job, 'status' | 'finished_at'>;

/** Returns null unless `job` awaits the customer's approval. */
export function getAutoApprovalTime(job: ApprovalState): EpochMs | null {
  if (job.status !== 'finished' || job.finished_at === null) return null;
  return job.finished_at + DURATIONS_MS.autoApproval;
}

export function isAutoApprovalDue(job: ApprovalState, now: EpochMs): boolean {
  const deadline = getAutoApprovalTime(job);
  return deadline !== null && now >= deadline;
}

/** Lists what `role` can do to `job` at `now`. Every screen derives its buttons from this list. */
export function getJobActions(
  job: ApprovalState & Pick<Job, 'has_review'>,
  role: Role,
  now: EpochMs,
): JobAction[] {
  if (role === 'customer' && job.status === 'completed' && !job.has_review) return ['review'];
  return JOB_EVENTS.filter(
    (event) =>
      jobMachine.canApply(job.status, event, role) && !(event === 'report' && isAutoApprovalDue(job, now)),
  );
}

/** Tells whether the professional may still see the customer's address and phone number. */
export function isJobContactOpen(job: Pick<Job, 'chat_closes_at'>, now: EpochMs): boolean {
  return job.chat_closes_at === null || now < job.chat_closes_at;
}

/** Returns the idempotency key of a job's refund, which is also the refund document's id. */
export function getJobRefundKey(jobId: string): string {
  return `job:${jobId}`;
}
