import type { Actor, EpochMs } from '../core';
import type { MediaKey } from '../media/types';
import type { RequestSummary } from '../request/types';

export const JOB_STATUSES = [
  'scheduled',
  'in_progress',
  'finished',
  'completed',
  'disputed',
  'refunded',
] as const;
export type JobStatus = (typeof JOB_STATUSES)[number];

export const ACTIVE_JOB_STATUSES: readonly JobStatus[] = ['scheduled', 'in_progress', 'finished', 'disputed'];

export const CLOSED_JOB_STATUSES: readonly JobStatus[] = ['completed', 'refunded'];

export const PROBLEM_CATEGORIES = ['no_show', 'unfinished', 'defect', 'extra_charge', 'other'] as const;
export type ProblemCategory = (typeof PROBLEM_CATEGORIES)[number];

export interface JobDispute {
  /** `pro_suspended` marks a dispute that the professional's suspension opened. */
  category: ProblemCategory | 'pro_suspended';
  text: string | null;
  photo_keys: MediaKey[];
}

export const DISPUTE_OUTCOMES = ['completed', 'refunded'] as const;
export type DisputeOutcome = (typeof DISPUTE_OUTCOMES)[number];

/** Its id is its request's id, so a request cannot have two jobs. */
export interface Job {
  id: string;
  request_id: string;
  quote_id: string;
  payment_id: string;
  /** The linked order of the picked materials. */
  order_id: string | null;
  customer_id: string;
  pro_id: string;
  pro_name: string;
  request: RequestSummary;
  status: JobStatus;
  quote_krw: number;
  materials_krw: number;
  visit_at: EpochMs | null;
  after_photo_keys: MediaKey[];
  created_at: EpochMs;
  started_at: EpochMs | null;
  finished_at: EpochMs | null;
  approved_at: EpochMs | null;
  /** When the customer is reminded of the auto-approval. Null when no reminder is pending. */
  reminder_due_at: EpochMs | null;
  disputed_at: EpochMs | null;
  dispute: JobDispute | null;
  /** When, and by whom, the job was completed or refunded. `system` is the auto-approval. */
  closed_at: EpochMs | null;
  closed_by: Actor | null;
  /** The reason of a cancellation or of an operator's decision. Both parties see it. */
  close_reason: string | null;
  /** The quote total plus the unshipped materials, once the job is refunded. */
  refund_krw: number;
  has_review: boolean;
  /** When chat and the professional's access to the address end. Null while the job is active. */
  chat_closes_at: EpochMs | null;
}
