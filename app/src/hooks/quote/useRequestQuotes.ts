import { collections, LIMITS, type Quote } from '@bulbit/domain';

import type { Resource } from '../core/resource';
import { useLiveList } from '../core/useLiveData';
import { useUser } from '../core/useUser';

/** Listens to the quotes that the customer can choose from, or has chosen. The quote cap fits one page. */
export function useRequestQuotes(requestId: string): Resource<Quote[]> {
  const user = useUser();
  return useLiveList({
    collection: collections.quotes,
    where: [
      ['customer_id', '==', user.id],
      ['request_id', '==', requestId],
      ['status', 'in', ['sent', 'accepted']],
    ],
    limit: LIMITS.quoteCount,
  });
}
