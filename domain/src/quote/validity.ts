import { addDays, getSeoulDate, LIMITS, type CalendarDate, type EpochMs } from '../core';
import type { Quote } from './types';

/** `valid_until` includes that whole day in Seoul. */
export function isQuoteValid(quote: Pick<Quote, 'valid_until'>, now: EpochMs): boolean {
  return quote.valid_until >= getSeoulDate(now);
}

/** The dates that a quote sent at `now` may give as `earliest_visit` and `valid_until`. */
export function getQuoteDateRange(now: EpochMs): { first: CalendarDate; last: CalendarDate } {
  const first = getSeoulDate(now);
  return { first, last: addDays(first, LIMITS.preferredDateDays) };
}

export function isQuoteDateAllowed(date: CalendarDate, now: EpochMs): boolean {
  const { first, last } = getQuoteDateRange(now);
  return date >= first && date <= last;
}
