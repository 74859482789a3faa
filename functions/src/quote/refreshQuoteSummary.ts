import { collections, LIMITS, paths, type Quote, type QuoteStatus } from '@bulbit/domain';

import type { Transaction } from '../core/transaction';

/** An accepted quote stays active, because a reversion returns it to `sent`. */
const ACTIVE_STATUSES: readonly QuoteStatus[] = ['sent', 'accepted'];

/** Lists the request's sent and accepted quotes, without those that `transaction` has closed. */
export async function listActiveQuotes(transaction: Transaction, requestId: string): Promise<Quote[]> {
  const quotes = await transaction.list({
    collection: collections.quotes,
    where: [
      ['request_id', '==', requestId],
      ['status', 'in', ACTIVE_STATUSES],
    ],
    limit: LIMITS.quoteCount,
  });
  return quotes.filter((quote) => ACTIVE_STATUSES.includes(quote.status));
}

/**
 * Recomputes the request's `quote_count` and `lowest_quote_krw`. Call it after the status writes. A query
 * does not return a quote that the same transaction creates, so that one is passed as `createdQuote`.
 */
export async function refreshQuoteSummary(
  transaction: Transaction,
  requestId: string,
  createdQuote?: Quote,
): Promise<void> {
  const quotes = await listActiveQuotes(transaction, requestId);
  if (createdQuote) quotes.push(createdQuote);
  transaction.update(paths.request(requestId), {
    quote_count: quotes.length,
    lowest_quote_krw: quotes.length > 0 ? Math.min(...quotes.map((quote) => quote.total_krw)) : null,
  });
}
