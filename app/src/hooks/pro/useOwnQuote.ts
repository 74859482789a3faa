import { paths, type Job, type Quote } from '@bulbit/domain';

import { getData, mapResource, type Resource } from '../core/resource';
import { useLiveDocument } from '../core/useLiveData';
import { useQuotableRequest } from './useQuotableRequest';

export interface OwnQuote {
  quote: Quote;
  /** Set once the accepted quote is paid. */
  job: Job | null;
  /** True while this is the latest quote and the request takes another from its professional. */
  canRequote: boolean;
  newerQuoteId: string | null;
}

/** The data is null for a missing quote. The job and the request do not hold up the quote. */
export function useOwnQuote(quoteId: string): Resource<OwnQuote | null> {
  const resource = useLiveDocument(paths.quote(quoteId));
  const quote = getData(resource);
  const job =
    getData(useLiveDocument(quote?.status === 'accepted' ? paths.job(quote.request_id) : null)) ?? null;
  const view = getData(useQuotableRequest(quote?.request_id ?? null));
  const latestQuoteId = view?.latestQuote?.id ?? quoteId;
  const newerQuoteId = latestQuoteId === quoteId ? null : latestQuoteId;
  const canRequote = view?.refusal_reason === null && newerQuoteId === null;
  return mapResource(resource, (data) => data && { quote: data, job, canRequote, newerQuoteId });
}
