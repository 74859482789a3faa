import { randomUUID } from 'node:crypto';

import {
  orderMachine,
  paths,
  type MaterialOrder,
  type RequestContact,
  type WorkRequest,
} from '@bulbit/domain';

import type { Transaction } from '../core/transaction';
import { notifyUser } from '../notification/notifyUser';
import { closeOrder } from './closeOrder';
import { createOrder } from './createOrder';

function applyCapture(transaction: Transaction, order: MaterialOrder, paymentId: string): void {
  transaction.set(paths.order(order.id), {
    ...order,
    status: orderMachine.getNextStatus(order.status, 'capture_payment', 'system'),
    payment_id: paymentId,
    paid_at: transaction.now,
  });
}

/** Creates the paid order of `request.acceptance.materials`, and returns its id, or null without materials. */
export async function createLinkedOrder(
  transaction: Transaction,
  { request, contact, paymentId }: { request: WorkRequest; contact: RequestContact; paymentId: string },
): Promise<string | null> {
  const items = request.acceptance?.materials ?? [];
  if (items.length === 0) return null;
  const source = {
    id: randomUUID(),
    customer_id: request.customer_id,
    items,
    recipient_name: contact.customer_name,
    recipient_phone: contact.phone ?? '',
    address: contact.address,
  };
  const order = await createOrder(source, transaction.now);
  applyCapture(transaction, { ...order, job_id: request.id }, paymentId);
  return source.id;
}

/** Refuses with `invalid_status` unless the order awaits payment. */
export async function markOrderPaid(
  transaction: Transaction,
  orderId: string,
  paymentId: string,
): Promise<void> {
  const order = await transaction.get(paths.order(orderId));
  applyCapture(transaction, order, paymentId);
  notifyUser(transaction, { userId: order.customer_id, event: 'order_paid', refId: order.id });
}

/** Cancels a job's order unless it has shipped, releases its stock, and returns the amount that the caller refunds. */
export async function cancelLinkedOrder(transaction: Transaction, orderId: string): Promise<number> {
  const order = await transaction.get(paths.order(orderId));
  if (!orderMachine.canApply(order.status, 'cancel', 'system')) return 0;
  await closeOrder(transaction, order, 'job_refund');
  return order.total_krw;
}
