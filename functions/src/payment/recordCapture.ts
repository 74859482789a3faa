import {
  getEarningsPath,
  getPaymentTarget,
  getThreadId,
  paths,
  paymentMachine,
  requestMachine,
  type Payment,
  type RejectedCaptureReason,
} from '@bulbit/domain';

import type { Transaction } from '../core/transaction';
import { createJob } from '../job/createJob';
import { createLinkedOrder, markOrderPaid } from '../order/orderPayment';
import { closeSentQuotes } from '../quote/closeQuotes';
import type { GatewayCapture } from './gateway';
import { getPaymentWindowPath } from './paymentWindows';
import { startRefund } from './startRefund';
import { getPayableState } from './targets';

async function getRejectionReason(
  transaction: Transaction,
  payment: Payment,
  capture: GatewayCapture,
): Promise<RejectedCaptureReason | null> {
  if (payment.status !== 'pending' || capture.capturedAt > payment.due_at) return 'late_capture';
  const { status } = await getPayableState(transaction, payment.customer_id, getPaymentTarget(payment));
  if (status !== 'due') return 'late_capture';
  return capture.amountKrw === payment.amount_krw ? null : 'amount_mismatch';
}

async function markRequestPaid(transaction: Transaction, requestId: string, payment: Payment): Promise<void> {
  const request = await transaction.get(paths.request(requestId));
  if (!request.acceptance) throw new Error(`Request id=${requestId} has no acceptance`);
  const { quote_id, pro_id } = request.acceptance;
  await transaction.prefetch([
    paths.requestContact(requestId),
    paths.quote(quote_id),
    paths.user(request.customer_id),
    paths.thread(getThreadId(requestId, pro_id)),
    getEarningsPath(pro_id),
  ]);
  const contact = await transaction.get(paths.requestContact(requestId));
  const quote = await transaction.get(paths.quote(quote_id));
  transaction.update(paths.request(requestId), {
    status: requestMachine.getNextStatus(request.status, 'capture_payment', 'system'),
  });
  transaction.delete(getPaymentWindowPath(requestId));
  // `quote_count` includes the accepted quote.
  if (request.quote_count > 1) await closeSentQuotes(transaction, requestId, 'decline');
  const orderId = await createLinkedOrder(transaction, { request, contact, paymentId: payment.id });
  await createJob(transaction, { request, quote, paymentId: payment.id, orderId });
  transaction.update(paths.payment(payment.id), { job_id: requestId, order_id: orderId });
}

/** Assigns the captured amount in the same transaction: to the job, to the order, or to a refund. */
export async function recordCapture(
  transaction: Transaction,
  payment: Payment,
  capture: GatewayCapture,
): Promise<void> {
  const rejectionReason = await getRejectionReason(transaction, payment, capture);
  transaction.update(paths.payment(payment.id), {
    status: paymentMachine.getNextStatus(payment.status, 'capture', 'system'),
    captured_krw: capture.amountKrw,
    provider_ref: capture.providerRef,
    failure_reason: rejectionReason,
    is_result_unknown: false,
    next_check_at: null,
  });

  const target = getPaymentTarget(payment);
  if (rejectionReason) {
    const key = `capture-${payment.id}`;
    await startRefund(transaction, { paymentId: payment.id, amountKrw: capture.amountKrw, key });
  } else if (target.kind === 'request') {
    await markRequestPaid(transaction, target.id, payment);
  } else {
    await markOrderPaid(transaction, target.id, payment.id);
  }
}
