import { collections, DELETION_DELAYS, type OperatorAction, type User } from '@bulbit/domain';

import { combineResources, mapResource, type PagedResource, type Resource } from '../core/resource';
import { useLiveList } from '../core/useLiveData';

/** Only the first page is counted, so `hasMore` means "at least `count`". */
export interface QueueSize {
  count: number;
  hasMore: boolean;
}

export type QueueName = 'Reports' | 'OperatorPayouts' | 'FailedRefunds' | 'DelayedDeletions';

function getQueueSize(list: PagedResource<unknown>): Resource<QueueSize> {
  return mapResource(list, (items) => ({ count: items.length, hasMore: list.hasMore }));
}

export function useDelayedDeletions(): PagedResource<User> {
  return useLiveList({
    collection: collections.users,
    where: [['deletion_delay', 'in', DELETION_DELAYS]],
    orderBy: [['deletion_requested_at', 'asc']],
  });
}

export function useOperatorActions(): PagedResource<OperatorAction> {
  return useLiveList({ collection: collections.operatorActions, orderBy: [['created_at', 'desc']] });
}

export function useQueueSizes(): Resource<Record<QueueName, QueueSize>> {
  const reports = useLiveList({ collection: collections.reports, where: [['status', '==', 'open']] });
  const payouts = useLiveList({ collection: collections.payouts, where: [['status', '==', 'eligible']] });
  const refunds = useLiveList({ collection: collections.refunds, where: [['status', '==', 'failed']] });
  const deletions = useDelayedDeletions();
  return combineResources({
    Reports: getQueueSize(reports),
    OperatorPayouts: getQueueSize(payouts),
    FailedRefunds: getQueueSize(refunds),
    DelayedDeletions: getQueueSize(deletions),
  });
}
