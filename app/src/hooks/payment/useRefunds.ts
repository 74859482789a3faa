import { collections, type Refund } from '@bulbit/domain';

import type { PagedResource } from '../core/resource';
import { useLiveList } from '../core/useLiveData';
import { useUser } from '../core/useUser';

/** Lists the signed-in customer's refunds of one payment. For any other user the list is empty. */
export function usePaymentRefunds(paymentId: string): PagedResource<Refund> {
  const user = useUser();
  return useLiveList({
    collection: collections.refunds,
    where: [
      ['customer_id', '==', user.id],
      ['payment_id', '==', paymentId],
    ],
  });
}

export function useFailedRefunds(): PagedResource<Refund> {
  return useLiveList({
    collection: collections.refunds,
    where: [['status', '==', 'failed']],
    orderBy: [['created_at', 'asc']],
  });
}
