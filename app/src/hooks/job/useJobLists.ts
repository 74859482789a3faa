import {
  ACTIVE_JOB_STATUSES,
  CLOSED_JOB_STATUSES,
  collections,
  getSeoulInstant,
  type CalendarDate,
  type Job,
  type Quote,
  type QuoteStatus,
} from '@bulbit/domain';

import { getData, type PagedResource } from '../core/resource';
import { useLiveList } from '../core/useLiveData';
import { useUser } from '../core/useUser';

/**
 * Lists the jobs in progress, those without a visit time, the visits by time, the finished jobs and the
 * disputed ones. The order relies on Firestore sorting null before any instant.
 */
export function useActiveJobs(): PagedResource<Job> {
  return useLiveList({
    collection: collections.jobs,
    where: [
      ['pro_id', '==', useUser().id],
      ['status', 'in', ACTIVE_JOB_STATUSES],
    ],
    orderBy: [
      ['disputed_at', 'asc'],
      ['finished_at', 'asc'],
      ['started_at', 'desc'],
      ['visit_at', 'asc'],
    ],
  });
}

/** Returns the scheduled job with the first visit from `today` on. */
export function useNextVisit(today: CalendarDate): Job | undefined {
  const jobs = useLiveList({
    collection: collections.jobs,
    where: [
      ['pro_id', '==', useUser().id],
      ['status', '==', 'scheduled'],
      ['visit_at', '>=', getSeoulInstant(today)],
    ],
    orderBy: [['visit_at', 'asc']],
    limit: 1,
  });
  return getData(jobs)?.[0];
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
