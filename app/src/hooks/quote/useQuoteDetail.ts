import { paths, type Quote, type RequestContact, type WorkRequest } from '@bulbit/domain';

import { combineResources, getData, mapResource, type Resource } from '../core/resource';
import { useLiveDocument } from '../core/useLiveData';

export interface QuoteDetail {
  quote: Quote;
  request: WorkRequest;
  contact: RequestContact;
}

export function useQuoteDetail(quoteId: string): Resource<QuoteDetail | null> {
  const quoteResource = useLiveDocument(paths.quote(quoteId));
  const requestId = getData(quoteResource)?.request_id;
  const resources = combineResources({
    quote: quoteResource,
    request: useLiveDocument(requestId ? paths.request(requestId) : null),
    contact: useLiveDocument(requestId ? paths.requestContact(requestId) : null),
  });
  return mapResource(resources, ({ quote, request, contact }) =>
    quote && request && contact ? { quote, request, contact } : null,
  );
}
