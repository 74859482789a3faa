import type { EpochMs } from '../core';

/** Its id is its job's id, so a job cannot have two reviews. */
export interface Review {
  id: string;
  job_id: string;
  /** The client's id of the submission, which tells a repeated call from a second review. */
  submission_id: string;
  customer_id: string;
  pro_id: string;
  /** Partly hidden. Null after the author's account is deleted. */
  author_name: string | null;
  stars: number;
  text: string | null;
  is_hidden: boolean;
  created_at: EpochMs;
}
