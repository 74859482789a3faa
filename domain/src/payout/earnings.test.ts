import { expect, test } from 'vitest';

import { applyPayoutToEarnings, EMPTY_EARNINGS, listEarningsMonths } from './earnings';

const FEBRUARY_START_IN_SEOUL = Date.parse('2027-01-31T15:00:00Z');

function completePayout(earnings, eligibleAt) {
  const held = applyPayoutToEarnings(earnings, { status: 'held', net_krw: 100, eligible_at: null }, null);
  return applyPayoutToEarnings(held, { status: 'eligible', net_krw: 100, eligible_at: eligibleAt }, 'held');
}

test('a completed job counts in the Seoul month of its completion', () => {
  const earnings = [-1, 0, 1]
    .map((offsetMs) => FEBRUARY_START_IN_SEOUL + offsetMs)
    .reduce(completePayout, EMPTY_EARNINGS);
  expect(earnings.months).toEqual({
    '2027-01': { net_krw: 100, job_count: 1 },
    '2027-02': { net_krw: 200, job_count: 2 },
  });
});

test('a transfer moves the amount between statuses and leaves its month unchanged', () => {
  const earnings = completePayout(EMPTY_EARNINGS, FEBRUARY_START_IN_SEOUL);
  const payout = { status: 'paid', net_krw: 100, eligible_at: FEBRUARY_START_IN_SEOUL };
  expect(applyPayoutToEarnings(earnings, payout, 'eligible')).toEqual({
    net_krw_by_status: { held: 0, eligible: 0, paid: 100, cancelled: 0 },
    months: earnings.months,
  });
});

test('the listed months cross a year and include months without earnings', () => {
  const earnings = completePayout(EMPTY_EARNINGS, FEBRUARY_START_IN_SEOUL - 1);
  expect(
    listEarningsMonths(earnings, { now: FEBRUARY_START_IN_SEOUL, monthCount: 2, monthOffset: 1 }),
  ).toEqual([
    { month: '2026-12', net_krw: 0, job_count: 0 },
    { month: '2027-01', net_krw: 100, job_count: 1 },
  ]);
});
