import { getSeoulDate, type DocumentPath, type EpochMs } from '../core';
import type { Earnings, MonthlyEarnings, Payout, PayoutStatus } from './types';

export const EMPTY_EARNINGS: Earnings = {
  net_krw_by_status: { held: 0, eligible: 0, paid: 0, cancelled: 0 },
  months: {},
};

const EMPTY_MONTH: MonthlyEarnings = { net_krw: 0, job_count: 0 };

/** Readable by its owner and by operators. */
export function getEarningsPath(proId: string): DocumentPath<Earnings> {
  return `pros/${proId}/private/earnings`;
}

function getSeoulMonth(epochMs: EpochMs): string {
  return getSeoulDate(epochMs).slice(0, 7);
}

/** Moves `payout` from `previousStatus`, which is null for a new payout, to its current status. */
export function applyPayoutToEarnings(
  earnings: Earnings,
  payout: Pick<Payout, 'status' | 'net_krw' | 'eligible_at'>,
  previousStatus: PayoutStatus | null,
): Earnings {
  const totals = { ...earnings.net_krw_by_status };
  if (previousStatus) totals[previousStatus] -= payout.net_krw;
  totals[payout.status] += payout.net_krw;

  const months = { ...earnings.months };
  if (payout.status === 'eligible' && payout.eligible_at !== null) {
    const month = getSeoulMonth(payout.eligible_at);
    const { net_krw, job_count } = months[month] ?? EMPTY_MONTH;
    months[month] = { net_krw: net_krw + payout.net_krw, job_count: job_count + 1 };
  }
  return { net_krw_by_status: totals, months };
}

export interface EarningsMonth extends MonthlyEarnings {
  /** `YYYY-MM`. */
  month: string;
}

/** Lists `monthCount` consecutive months, oldest first. The last is `monthOffset` months before that of `now`. */
export function listEarningsMonths(
  earnings: Earnings,
  range: { now: EpochMs; monthCount: number; monthOffset: number },
): EarningsMonth[] {
  return Array.from({ length: range.monthCount }, (_, index) => {
    const date = new Date(`${getSeoulMonth(range.now)}-01T00:00:00Z`);
    date.setUTCMonth(date.getUTCMonth() - range.monthOffset - (range.monthCount - 1 - index));
    const month = date.toISOString().slice(0, 7);
    return { month, ...(earnings.months[month] ?? EMPTY_MONTH) };
  });
}
