import {
  ACTIVE_JOB_STATUSES,
  CLOSED_JOB_STATUSES,
  collections,
  sortJobsByNextVisit,
  type Job,
  type Quote,
  type QuoteStatus,
} from '@bulbit/domain';

import type { PagedResource } from '../core/resource';
import { useLiveList } from '../core/useLiveData';
import { useUser } from '../core/useUser';

/** Active jobs are ordered on the device, so one page is large enough to hold all of them in practice. */
const ACTIVE_JOB_PAGE_SIZE = 100;

export function useActiveJobs(): PagedResource<Job> {
  const jobs = useLiveList({
    collection: collections.jobs,
    where: [
      ['pro_id', '==', useUser().id],
      ['status', 'in', ACTIVE_JOB_STATUSES],
    ],
    limit: ACTIVE_JOB_PAGE_SIZE,
  });
  return jobs.status === 'ready' ? { ...jobs, data: sortJobsByNextVisit(jobs.data) } : jobs;
}

export function usePastJobs(): PagedResource<Job> {
  return useLiveList({
    collection: collections.jobs,
    where: [
      ['pro_id', '==', useUser().id],
      ['status', 'in', CLOSED_JOB_STATUSES],
    ],
    orderBy: [['closed_at', 'desc']],
  });
}

export function useOwnQuotes(status: QuoteStatus): PagedResource<Quote> {
  return useLiveList({
    collection: collections.quotes,
    where: [
      ['pro_id', '==', useUser().id],
      ['status', '==', status],
    ],
    orderBy: [['created_at', 'desc']],
  });
}

export type DisputeFilter = 'open' | 'resolved';

export function useDisputes(filter: DisputeFilter): PagedResource<Job> {
  return useLiveList<Job>(
    filter === 'open'
      ? {
          collection: collections.jobs,
          where: [['status', '==', 'disputed']],
          orderBy: [['disputed_at', 'asc']],
        }
      : {
          collection: collections.jobs,
          where: [['closed_by', '==', 'operator']],
          orderBy: [['closed_at', 'desc']],
        },
  );
}
