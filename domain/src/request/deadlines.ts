import { addDays, getSeoulDate, LIMITS, type CalendarDate, type EpochMs } from '../core';
import { OPEN_REQUEST_STATUSES } from './transitions';
import type { RequestStatus, WorkRequest } from './types';

/** Returns `expired` from the deadline on, also before the sweep has stored that status. */
export function getEffectiveRequestStatus(
  { status, expires_at }: Pick<WorkRequest, 'status' | 'expires_at'>,
  now: EpochMs,
): RequestStatus {
  return OPEN_REQUEST_STATUSES.includes(status) && expires_at <= now ? 'expired' : status;
}

/** Both bounds are inclusive. */
export function getPreferredDateRange(now: EpochMs): { minDate: CalendarDate; maxDate: CalendarDate } {
  const today = getSeoulDate(now);
  return { minDate: today, maxDate: addDays(today, LIMITS.preferredDateDays) };
}

export function isPreferredDateAllowed(date: CalendarDate, now: EpochMs): boolean {
  const { minDate, maxDate } = getPreferredDateRange(now);
  return minDate <= date && date <= maxDate;
}
