import {
  getEffectiveRequestStatus,
  getJobActions,
  type EpochMs,
  type Job,
  type RequestStatus,
  type WorkRequest,
} from '@bulbit/domain';

import type { Tone } from '../../constants/colors';
import { formatDuration } from '../format';
import { i18n } from '../i18n';

/** The request's status as its customer reads it. The job adds the two that a request does not store. */
export type RequestStage = RequestStatus | 'disputed' | 'refunded';

export type RequestAction = 'compare' | 'pay' | 'open_job' | 'approve' | 'review' | 'request_again';

export const STAGE_TONES: Record<RequestStage, Tone> = {
  open: 'neutral',
  quoted: 'warning',
  accepted: 'warning',
  paid: 'success',
  in_progress: 'success',
  finished: 'warning',
  disputed: 'danger',
  completed: 'success',
  cancelled: 'neutral',
  refunded: 'neutral',
  expired: 'neutral',
};

const STAGE_ACTIONS: Record<RequestStage, RequestAction | null> = {
  open: null,
  quoted: 'compare',
  accepted: 'pay',
  paid: 'open_job',
  in_progress: 'open_job',
  finished: 'approve',
  disputed: 'open_job',
  completed: 'request_again',
  cancelled: 'request_again',
  refunded: 'request_again',
  expired: 'request_again',
};

export interface RequestProgress {
  stage: RequestStage;
  /** What the customer can do next. Null while there is nothing to do but wait. */
  action: RequestAction | null;
  /** The time to the expiry or to the end of the payment window, such as 6일 남음. */
  timeLeft: string | null;
}

/** An acceptance outlasts the payment window only when it was paid. */
export function hasJob({ status, acceptance }: WorkRequest): boolean {
  return acceptance !== null && status !== 'accepted';
}

function getStage(request: WorkRequest, job: Job | null, now: EpochMs): RequestStage {
  const status = getEffectiveRequestStatus(request, now);
  if (status === 'quoted' && request.quote_count === 0) return 'open';
  if (status === 'cancelled' && hasJob(request)) return 'refunded';
  return job?.status === 'disputed' ? 'disputed' : status;
}

function getDeadline(request: WorkRequest, stage: RequestStage): EpochMs | undefined {
  if (stage === 'open' || stage === 'quoted') return request.expires_at;
  return stage === 'accepted' ? request.acceptance?.payment_due_at : undefined;
}

export function getRequestProgress(request: WorkRequest, job: Job | null, now: EpochMs): RequestProgress {
  const stage = getStage(request, job, now);
  const remainingMs = (getDeadline(request, stage) ?? now) - now;
  const canReview = job !== null && getJobActions(job, 'customer', now).includes('review');
  return {
    stage,
    action: canReview ? 'review' : STAGE_ACTIONS[stage],
    timeLeft: remainingMs > 0 ? i18n.t('request.timeLeft', { duration: formatDuration(remainingMs) }) : null,
  };
}
