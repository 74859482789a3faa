import { MINUTE_MS, paths, type Refund } from '@bulbit/domain';

import type { Transaction } from '../core/transaction';
import { sendRefund } from './sendRefund';

/** Records a refund under the idempotency key `key`, and sends it to the gateway after the commit. */
export async function startRefund(
  transaction: Transaction,
  { paymentId, amountKrw, key }: { paymentId: string; amountKrw: number; key: string },
): Promise<void> {
  if (amountKrw === 0 || (await transaction.find(paths.refund(key)))) return;
  const payment = await transaction.get(paths.payment(paymentId));
  const refundableKrw = payment.captured_krw - payment.refunded_krw;
  if (amountKrw > refundableKrw) {
    throw new Error(
      `amountKrw=${amountKrw} exceeds refundableKrw=${refundableKrw} of paymentId=${paymentId}`,
    );
  }

  const refund: Refund = {
    id: key,
    payment_id: paymentId,
    customer_id: payment.customer_id,
    amount_krw: amountKrw,
    status: 'pending',
    failure_count: 0,
    created_at: transaction.now,
    // The sweep takes over if this process ends before the result is recorded.
    next_attempt_at: transaction.now + MINUTE_MS,
    refunded_at: null,
  };
  transaction.set(paths.refund(key), refund);
  transaction.afterCommit(async (dependencies) => {
    await sendRefund(dependencies, refund);
  });
}
