import { getAcceptanceObstacle, type EpochMs, type Quote, type WorkRequest } from '@bulbit/domain';

/** What a quote means to its customer, from its own status, its request's and the time. */
export type QuoteStanding =
  | 'acceptable'
  | 'awaiting_payment'
  | 'booked'
  | 'other_accepted'
  | 'other_booked'
  | 'withdrawn'
  | 'expired'
  | 'request_closed';

export function getQuoteStanding(request: WorkRequest, quote: Quote, now: EpochMs): QuoteStanding {
  const isUnpaid = request.status === 'accepted';
  if (request.acceptance?.quote_id === quote.id) return isUnpaid ? 'awaiting_payment' : 'booked';
  if (quote.status === 'withdrawn') return 'withdrawn';
  if (request.acceptance) return isUnpaid ? 'other_accepted' : 'other_booked';

  const obstacle = getAcceptanceObstacle(request, quote, now);
  if (obstacle === null) return 'acceptable';
  return obstacle === 'acceptance_quote_expired' ? 'expired' : 'request_closed';
}
