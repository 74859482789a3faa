import {
  applyPayoutToEarnings,
  EMPTY_EARNINGS,
  getEarningsPath,
  paths,
  payoutMachine,
  type Actor,
  type Job,
  type Payout,
  type PayoutEvent,
  type PayoutStatus,
} from '@bulbit/domain';

import type { Transaction } from '../core/transaction';

/** The only writer of a payout's status, which keeps the professional's totals equal to their sum. */
async function savePayout(
  transaction: Transaction,
  payout: Payout,
  previousStatus: PayoutStatus | null,
): Promise<void> {
  transaction.set(paths.payout(payout.id), payout);
  const earningsPath = getEarningsPath(payout.pro_id);
  const earnings = await transaction.find(earningsPath);
  // The totals of an erased professional stay deleted.
  if (!earnings && previousStatus !== null) return;
  transaction.set(earningsPath, applyPayoutToEarnings(earnings ?? EMPTY_EARNINGS, payout, previousStatus));
}

export async function createHeldPayout(transaction: Transaction, job: Job, feeKrw: number): Promise<void> {
  const payout: Payout = {
    id: job.id,
    pro_id: job.pro_id,
    request: job.request,
    status: 'held',
    total_krw: job.quote_krw,
    fee_krw: feeKrw,
    net_krw: job.quote_krw - feeKrw,
    created_at: transaction.now,
    eligible_at: null,
    paid_at: null,
    account: null,
  };
  await savePayout(transaction, payout, null);
}

export async function applyPayoutEvent(
  transaction: Transaction,
  payoutId: string,
  event: PayoutEvent,
  actor: Actor,
): Promise<void> {
  const payout = await transaction.get(paths.payout(payoutId));
  const status = payoutMachine.getNextStatus(payout.status, event, actor);
  const updated: Payout = {
    ...payout,
    status,
    eligible_at: status === 'eligible' ? transaction.now : payout.eligible_at,
    paid_at: status === 'paid' ? transaction.now : null,
  };
  await savePayout(transaction, updated, payout.status);
}
