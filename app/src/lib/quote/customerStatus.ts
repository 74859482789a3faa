import { findAcceptanceRefusalReason, type EpochMs, type Quote, type WorkRequest } from '@bulbit/domain';

/** What a quote means to its customer, from its own status, its request's and the time. */
export type CustomerQuoteStatus =
  | 'acceptable'
  | 'awaiting_payment'
  | 'booked'
  | 'other_accepted'
  | 'other_booked'
  | 'withdrawn'
  | 'expired'
  | 'request_closed';

export function getCustomerQuoteStatus(
  request: WorkRequest,
  quote: Quote,
  now: EpochMs,
): CustomerQuoteStatus {
  const isUnpaid = request.status === 'accepted';
  if (request.acceptance?.quote_id === quote.id) return isUnpaid ? 'awaiting_payment' : 'booked';
  if (quote.status === 'withdrawn') return 'withdrawn';
  if (request.acceptance) return isUnpaid ? 'other_accepted' : 'other_booked';

  const refusalReason = findAcceptanceRefusalReason(request, quote, now);
  if (refusalReason === null) return 'acceptable';
  return refusalReason === 'acceptance_quote_expired' ? 'expired' : 'request_closed';
}
