import {
  getPaymentTarget,
  HOUR_MS,
  MINUTE_MS,
  paths,
  paymentMachine,
  refundMachine,
  type Refund,
} from '@bulbit/domain';
import * as logger from 'firebase-functions/logger';

import type { Dependencies } from '../core/dependencies';
import { runTransaction, type Transaction } from '../core/transaction';
import { notifyUser } from '../notification/notifyUser';
import { callGateway } from './gateway';

const FIRST_RETRY_DELAY_MS = 5 * MINUTE_MS;
const MAX_RETRY_DELAY_MS = 6 * HOUR_MS;

async function requestRefund({ paymentGateway }: Dependencies, refund: Refund): Promise<boolean> {
  if (!paymentGateway) return false;
  try {
    await callGateway(() => paymentGateway.refundPayment(refund.payment_id, refund.amount_krw, refund.id));
    return true;
  } catch (error) {
    logger.error(`refundPayment failed for idempotencyKey=${refund.id}`, error);
    return false;
  }
}

function recordFailure(transaction: Transaction, refund: Refund): void {
  const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** refund.failure_count, MAX_RETRY_DELAY_MS);
  transaction.update(paths.refund(refund.id), {
    status: refundMachine.getNextStatus(refund.status, 'fail', 'system'),
    failure_count: refund.failure_count + 1,
    next_attempt_at: transaction.now + delayMs,
  });
}

async function recordSuccess(transaction: Transaction, refund: Refund): Promise<void> {
  transaction.update(paths.refund(refund.id), {
    status: refundMachine.getNextStatus(refund.status, 'succeed', 'system'),
    next_attempt_at: null,
    refunded_at: transaction.now,
  });

  const payment = await transaction.get(paths.payment(refund.payment_id));
  const refundedKrw = payment.refunded_krw + refund.amount_krw;
  const status =
    refundedKrw === payment.captured_krw
      ? paymentMachine.getNextStatus(payment.status, 'refund_in_full', 'system')
      : payment.status;
  transaction.update(paths.payment(payment.id), { status, refunded_krw: refundedKrw });

  // A refund can outlast its customer's account.
  if (!(await transaction.find(paths.user(payment.customer_id)))) return;
  const target = getPaymentTarget(payment);
  const event = target.kind === 'request' ? 'payment_refunded' : 'order_refunded';
  notifyUser(transaction, { userId: payment.customer_id, event, refId: target.id });
}

/** Sends a recorded refund, and tells whether it is done. The idempotency key makes a repeat harmless. */
export async function sendRefund(dependencies: Dependencies, stored: Refund): Promise<boolean> {
  const isRefunded = await requestRefund(dependencies, stored);
  return runTransaction(dependencies, async (transaction) => {
    const refund = await transaction.get(paths.refund(stored.id));
    if (refund.status === 'done') return true;
    if (isRefunded) await recordSuccess(transaction, refund);
    else recordFailure(transaction, refund);
    return isRefunded;
  });
}
