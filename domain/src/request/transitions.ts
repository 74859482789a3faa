import { defineStateMachine, LIMITS } from '../core';
import type { RequestStatus, WorkRequest } from './types';

export type RequestEvent =
  | 'receive_quote'
  | 'cancel'
  | 'expire'
  | 'accept_quote'
  | 'revert_acceptance'
  | 'capture_payment'
  | 'start_job'
  | 'finish_job'
  | 'complete_job'
  | 'refund_job';

/** The statuses in which a request takes quotes, can be cancelled and can expire. */
export const OPEN_REQUEST_STATUSES: readonly RequestStatus[] = ['open', 'quoted'];

const ACTIVE_JOB_REQUEST_STATUSES: readonly RequestStatus[] = ['paid', 'in_progress', 'finished'];

export const requestMachine = defineStateMachine<RequestStatus, RequestEvent>([
  { from: OPEN_REQUEST_STATUSES, event: 'receive_quote', actors: ['pro'], to: 'quoted' },
  { from: OPEN_REQUEST_STATUSES, event: 'cancel', actors: ['customer'], to: 'cancelled' },
  { from: OPEN_REQUEST_STATUSES, event: 'expire', actors: ['system'], to: 'expired' },
  { from: ['quoted'], event: 'accept_quote', actors: ['customer'], to: 'accepted' },
  { from: ['accepted'], event: 'revert_acceptance', actors: ['customer', 'system'], to: 'quoted' },
  { from: ['accepted'], event: 'capture_payment', actors: ['system'], to: 'paid' },
  { from: ['paid'], event: 'start_job', actors: ['system'], to: 'in_progress' },
  { from: ['in_progress'], event: 'finish_job', actors: ['system'], to: 'finished' },
  { from: ACTIVE_JOB_REQUEST_STATUSES, event: 'complete_job', actors: ['system'], to: 'completed' },
  { from: ACTIVE_JOB_REQUEST_STATUSES, event: 'refund_job', actors: ['system'], to: 'cancelled' },
]);

/** Computes the stored `is_listed` flag. Every write of `status` or `quoted_pro_ids` updates it. */
export function isRequestListed(request: Pick<WorkRequest, 'status' | 'quoted_pro_ids'>): boolean {
  return OPEN_REQUEST_STATUSES.includes(request.status) && request.quoted_pro_ids.length < LIMITS.quoteCount;
}
