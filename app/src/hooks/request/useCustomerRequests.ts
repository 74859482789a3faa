import { collections, type WorkRequest } from '@bulbit/domain';

import type { PagedResource } from '../core/resource';
import { useLiveList } from '../core/useLiveData';
import { useUser } from '../core/useUser';

/** Lists the signed-in customer's requests, newest first. */
export function useCustomerRequests(): PagedResource<WorkRequest> {
  return useLiveList({
    collection: collections.requests,
    where: [['customer_id', '==', useUser().id]],
    orderBy: [['created_at', 'desc']],
  });
}
