import { collections, type MaterialOrder } from '@bulbit/domain';

import type { PagedResource } from '../core/resource';
import { useLiveList } from '../core/useLiveData';
import { useUser } from '../core/useUser';

export const QUEUE_STATUSES = ['paid', 'shipped', 'delivered', 'cancelled'] as const;
export type QueueStatus = (typeof QUEUE_STATUSES)[number];

export function useOwnOrders(): PagedResource<MaterialOrder> {
  return useLiveList({
    collection: collections.orders,
    where: [['customer_id', '==', useUser().id]],
    orderBy: [['created_at', 'desc']],
  });
}

/** Orders that need work come oldest first, and closed ones newest first. */
export function useOrderQueue(status: QueueStatus): PagedResource<MaterialOrder> {
  const isOpen = status === 'paid' || status === 'shipped';
  return useLiveList({
    collection: collections.orders,
    where: [['status', '==', status]],
    orderBy: [['created_at', isOpen ? 'asc' : 'desc']],
  });
}
