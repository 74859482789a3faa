import type { EpochMs } from '../core';
import type { MediaKey } from '../media/types';
import type { RequestSummary } from '../request/types';

export type JobStatus = 'scheduled' | 'in_progress' | 'finished' | 'completed' | 'disputed' | 'refunded';

export const ACTIVE_JOB_STATUSES: readonly JobStatus[] = ['scheduled', 'in_progress', 'finished', 'disputed'];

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
  /** When chat and the professional's access to the address end. Null while the job is active. */
  chat_closes_at: EpochMs | null;
}
