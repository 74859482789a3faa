import {
  collections,
  DURATIONS_MS,
  MINUTE_MS,
  paths,
  paymentMachine,
  type EpochMs,
  type Payment,
  type PaymentTarget,
} from '@bulbit/domain';
import * as logger from 'firebase-functions/logger';

import type { Dependencies } from '../core/dependencies';
import { defineSweep, SWEEP_CONCURRENCY } from '../core/sweep';
import { runTransaction } from '../core/transaction';
import { callGateway, type GatewayCapture, type GatewayPayment } from './gateway';
import { recordCapture } from './recordCapture';
import { findLatestPayment } from './targets';

const ABANDONED_CHECK_INTERVAL_MS = 10 * MINUTE_MS;

/** Confirms an authorization only inside the payment window. A failed call counts as `processing`. */
async function fetchResult(
  { paymentGateway, clock }: Dependencies,
  payment: Payment,
): Promise<GatewayPayment> {
  if (!paymentGateway) return { status: 'processing' };
  try {
    const result = await callGateway(() => paymentGateway.getPayment(payment.id));
    const canCharge = payment.status === 'pending' && clock.getTime() < payment.due_at;
    return result.status === 'authorized' && canCharge
      ? await callGateway(() => paymentGateway.confirm(payment.id))
      : result;
  } catch (error) {
    logger.warn(`The gateway gave no result for reference=${payment.id}`, error);
    return { status: 'processing' };
  }
}

function getUncapturedChanges(
  payment: Payment,
  result: Exclude<GatewayPayment, GatewayCapture>,
  now: EpochMs,
): Partial<Payment> {
  const isUnknown = result.status === 'processing';
  if (payment.status !== 'pending') {
    // The watch outlasts its 24 hours while the result is unknown, because the customer may have been charged.
    const isWatchOver = !isUnknown && now >= payment.due_at + DURATIONS_MS.unknownPaymentWatch;
    const isFinal = result.status === 'declined' || isWatchOver;
    return {
      is_result_unknown: isUnknown,
      next_check_at: isFinal ? null : now + ABANDONED_CHECK_INTERVAL_MS,
    };
  }
  if (result.status !== 'declined') return { is_result_unknown: isUnknown };
  return {
    status: paymentMachine.getNextStatus(payment.status, 'decline', 'system'),
    failure_reason: result.reason,
    is_result_unknown: false,
    next_check_at: null,
  };
}

/** Applies the gateway's result to a payment. Any number of calls, concurrent ones included, apply it once. */
export async function reconcilePayment(dependencies: Dependencies, stored: Payment): Promise<void> {
  if (stored.next_check_at === null) return;
  const result = await fetchResult(dependencies, stored);
  await runTransaction(dependencies, async (transaction) => {
    const path = paths.payment(stored.id);
    const payment = await transaction.get(path);
    if (!paymentMachine.canApply(payment.status, 'capture', 'system')) return;
    if (result.status === 'captured') {
      await recordCapture(transaction, payment, result);
    } else if (payment.next_check_at !== null) {
      transaction.update(path, getUncapturedChanges(payment, result, transaction.now));
    }
  });
}

export async function reconcileLatestPayment(
  dependencies: Dependencies,
  customerId: string,
  target: PaymentTarget,
): Promise<void> {
  const payment = await findLatestPayment(dependencies.database, customerId, target);
  if (payment) await reconcilePayment(dependencies, payment);
}

export const reconcileOpenPayments = defineSweep({
  name: 'reconcileOpenPayments',
  intervalMinutes: 1,
  collection: collections.payments,
  dueField: 'next_check_at',
  concurrency: SWEEP_CONCURRENCY,
  handle: (payment, dependencies) => reconcilePayment(dependencies, payment),
});
