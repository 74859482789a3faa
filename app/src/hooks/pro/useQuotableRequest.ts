import { collections, getNearbyRequestContract, type NearbyRequestView, type Quote } from '@bulbit/domain';

import { combineResources, mapResource, type Resource } from '../core/resource';
import { useCallableQuery } from '../core/useCallable';
import { useLiveList } from '../core/useLiveData';
import { useUser } from '../core/useUser';

export interface QuotableRequest extends NearbyRequestView {
  /** The professional's own latest quote on the request, in any status. */
  latestQuote: Quote | null;
}

/** A null `requestId` stays loading. */
export function useQuotableRequest(requestId: string | null): Resource<QuotableRequest> {
  const user = useUser();
  const view = useCallableQuery(getNearbyRequestContract, requestId ? { request_id: requestId } : null);
  const quotes = useLiveList<Quote>(
    requestId
      ? {
          collection: collections.quotes,
          where: [
            ['pro_id', '==', user.id],
            ['request_id', '==', requestId],
          ],
          orderBy: [['created_at', 'desc']],
          limit: 1,
        }
      : null,
  );
  return mapResource(
    combineResources<{ view: NearbyRequestView; quotes: Quote[] }>({ view, quotes }),
    (data) => ({
      ...data.view,
      latestQuote: data.quotes[0] ?? null,
    }),
  );
}
