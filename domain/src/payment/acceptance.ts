import type { EpochMs } from '../core';
import { getMaterialsTotal } from '../material/lines';
import type { MaterialLine } from '../material/types';
import type { Quote } from '../quote/types';
import { isQuoteValid } from '../quote/validity';
import { getEffectiveRequestStatus } from '../request/deadlines';
import { OPEN_REQUEST_STATUSES } from '../request/transitions';
import type { RequestContact, SpaceType, WorkRequest } from '../request/types';
import type { PaymentReasonCode } from './reasonCodes';

export type AcceptanceRefusalReason = Extract<
  PaymentReasonCode,
  'acceptance_exists' | 'acceptance_request_closed' | 'acceptance_quote_closed' | 'acceptance_quote_expired'
>;

/** Returns the reason why `quote` cannot be accepted at `now`, or null when it can. */
export function findAcceptanceRefusalReason(
  request: Pick<WorkRequest, 'status' | 'expires_at'>,
  quote: Pick<Quote, 'status' | 'valid_until'>,
  now: EpochMs,
): AcceptanceRefusalReason | null {
  if (request.status === 'accepted') return 'acceptance_exists';
  if (!OPEN_REQUEST_STATUSES.includes(getEffectiveRequestStatus(request, now))) {
    return 'acceptance_request_closed';
  }
  if (quote.status !== 'sent' && quote.status !== 'expired') return 'acceptance_quote_closed';
  if (quote.status === 'expired' || !isQuoteValid(quote, now)) return 'acceptance_quote_expired';
  return null;
}

/** Picked materials are charged on top of the quote. */
export function getAcceptanceTotal(quoteKrw: number, materials: readonly MaterialLine[]): number {
  return quoteKrw + getMaterialsTotal(materials);
}

export type ContactField = 'street' | 'unit' | 'phone';

export function getMissingContactFields({ address, phone }: RequestContact): ContactField[] {
  const values = { street: address.street, unit: address.unit, phone };
  return (['street', 'unit', 'phone'] as const).filter((field) => !values[field]);
}

/** A detached house or a street-level shop can have no unit number. */
export function isContactFieldRequired(field: ContactField, spaceType: SpaceType): boolean {
  return field !== 'unit' || spaceType === 'apartment' || spaceType === 'office';
}
