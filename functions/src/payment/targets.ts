import {
  getOrderPayableState,
  getRequestPayableState,
  paths,
  paymentMachine,
  type PayableState,
  type Payment,
  type PaymentTarget,
} from '@bulbit/domain';

import type { Reader } from '../core/database';
import { findOwnedDocument } from '../core/ownership';
import type { Transaction } from '../core/transaction';

/** Returns `closed` for a missing target, and refuses another customer's. */
export async function getPayableState(
  reader: Reader,
  customerId: string,
  target: PaymentTarget,
): Promise<PayableState> {
  if (target.kind === 'request') {
    const request = await findOwnedDocument(reader, paths.request(target.id), 'customer_id', {
      id: customerId,
    });
    return request ? getRequestPayableState(request) : { status: 'closed' };
  }
  const order = await findOwnedDocument(reader, paths.order(target.id), 'customer_id', { id: customerId });
  return order ? getOrderPayableState(order) : { status: 'closed' };
}

export function getPaymentId(target: PaymentTarget, attemptNumber: number): string {
  return `${target.kind}-${target.id}-${attemptNumber}`;
}

/** Attempts are numbered without gaps, and a pending one is the last. Refuses another customer's. */
export async function findLatestPayment(
  reader: Reader,
  customerId: string,
  target: PaymentTarget,
): Promise<Payment | null> {
  let latest: Payment | null = null;
  for (let attemptNumber = 1; latest?.status !== 'pending'; attemptNumber += 1) {
    const path = paths.payment(getPaymentId(target, attemptNumber));
    const payment = await findOwnedDocument(reader, path, 'customer_id', { id: customerId });
    if (!payment) break;
    latest = payment;
  }
  return latest;
}

/** The payment keeps its `next_check_at`, so the sweep still finds a late capture and refunds it. */
export async function abandonPendingPayment(
  transaction: Transaction,
  customerId: string,
  target: PaymentTarget,
): Promise<void> {
  const payment = await findLatestPayment(transaction, customerId, target);
  if (payment?.status !== 'pending') return;
  transaction.update(paths.payment(payment.id), {
    status: paymentMachine.getNextStatus(payment.status, 'abandon', 'system'),
    failure_reason: 'abandoned',
  });
}
