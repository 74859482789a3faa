import type { EpochMs } from '../core';
import { isJobContactOpen } from '../job/actions';
import type { Job } from '../job/types';
import type { ProProfile } from '../pro/types';
import type { Quote } from '../quote/types';
import { getEffectiveRequestStatus } from '../request/deadlines';
import { OPEN_REQUEST_STATUSES } from '../request/transitions';
import type { WorkRequest } from '../request/types';
import type { ChatClosure } from './reasonCodes';
import type { Thread } from './types';

export type ChatRequestState = Pick<WorkRequest, 'status' | 'expires_at'>;

/** The documents around a thread. One that is missing or not yet loaded is null, and closes nothing. */
export interface ChatState {
  thread: Pick<Thread, 'customer_name' | 'pro_name' | 'blocker_ids'>;
  request: ChatRequestState | null;
  quote: Pick<Quote, 'status'> | null;
  /** The job of the thread's own professional. */
  job: Pick<Job, 'chat_closes_at'> | null;
  pro: Pick<ProProfile, 'status'> | null;
}

function getRequestClosure(request: ChatRequestState, now: EpochMs): ChatClosure | null {
  const status = getEffectiveRequestStatus(request, now);
  // An acceptance can still be reverted, so only its payment closes the other threads.
  if (OPEN_REQUEST_STATUSES.includes(status) || status === 'accepted') return null;
  if (status === 'cancelled') return 'chat_request_cancelled';
  return status === 'expired' ? 'chat_request_expired' : 'chat_quote_declined';
}

function getUnpaidClosure({ request, quote, pro }: ChatState, now: EpochMs): ChatClosure | null {
  if (!quote || quote.status === 'accepted') return null;
  const requestClosure = request && getRequestClosure(request, now);
  if (requestClosure) return requestClosure;
  if (quote.status === 'declined') return 'chat_quote_declined';
  return pro?.status === 'suspended' ? 'chat_pro_suspended' : null;
}

function getJobClosure(job: Pick<Job, 'chat_closes_at'>, now: EpochMs): ChatClosure | null {
  return isJobContactOpen(job, now) ? null : 'chat_period_ended';
}

/** Returns why a thread is read-only at `now`, or null when both parties can write. */
export function getChatClosure(state: ChatState, now: EpochMs): ChatClosure | null {
  const { thread, job } = state;
  if (thread.customer_name === null || thread.pro_name === null) return 'chat_party_deleted';
  const closure = job ? getJobClosure(job, now) : getUnpaidClosure(state, now);
  return closure ?? (thread.blocker_ids.length > 0 ? 'chat_blocked' : null);
}
