import {
  getJobActions,
  paths,
  type Job,
  type JobAction,
  type MaterialOrder,
  type Payout,
  type Quote,
  type WorkRequest,
} from '@bulbit/domain';

import { combineResources, type Resource } from '../core/resource';
import { useLiveDocument } from '../core/useLiveData';
import { useNow } from '../core/useNow';
import { useUser } from '../core/useUser';

export function useJob(jobId: string): Resource<Job | null> {
  return useLiveDocument(paths.job(jobId));
}

export function useJobActions(job: Job): JobAction[] {
  return getJobActions(job, useUser().role, useNow());
}

export interface JobRecords {
  request: WorkRequest | null;
  quote: Quote | null;
  order: MaterialOrder | null;
  payout: Payout | null;
}

/** Reads the documents behind a job. One that the user's role may not read is null. */
export function useJobRecords(job: Job): Resource<JobRecords> {
  const { role } = useUser();
  return combineResources({
    request: useLiveDocument(paths.request(job.request_id)),
    quote: useLiveDocument(paths.quote(job.quote_id)),
    order: useLiveDocument(job.order_id !== null && role !== 'pro' ? paths.order(job.order_id) : null),
    payout: useLiveDocument(role === 'pro' ? paths.payout(job.id) : null),
  });
}
