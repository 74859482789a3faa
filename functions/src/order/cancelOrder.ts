import {
  cancelOrderAsOperatorContract,
  cancelOrderContract,
  paths,
  Refusal,
  type MaterialOrder,
} from '@bulbit/domain';

import { defineCallable } from '../core/callable';
import { getOwnedDocument } from '../core/ownership';
import { runTransaction, type Transaction } from '../core/transaction';
import { logOperatorAction } from '../operator/logOperatorAction';
import { reconcileLatestPayment } from '../payment/reconcilePayment';
import { startRefund } from '../payment/startRefund';
import { closeOrder } from './closeOrder';

export async function cancelAndRefund(
  transaction: Transaction,
  order: MaterialOrder,
  cause: 'customer' | 'operator',
  reason: string | null = null,
): Promise<void> {
  if (order.shipment) throw new Refusal('order_already_shipped');
  await closeOrder(transaction, order, cause, reason);
  if (order.payment_id === null) return;
  await startRefund(transaction, {
    paymentId: order.payment_id,
    amountKrw: order.total_krw,
    key: `order:${order.id}`,
  });
}

export const cancelOrder = defineCallable(cancelOrderContract, async ({ order_id }, context) => {
  const path = paths.order(order_id);
  const { status } = await getOwnedDocument(context.database, path, 'customer_id', context.user);
  if (status === 'pending_payment') {
    await reconcileLatestPayment(context, context.user.id, { kind: 'order', id: order_id });
  }
  return runTransaction(context, async (transaction) => {
    const order = await transaction.get(path);
    if (order.status !== 'cancelled') await cancelAndRefund(transaction, order, 'customer');
    return null;
  });
});

export const cancelOrderAsOperator = defineCallable(
  cancelOrderAsOperatorContract,
  ({ order_id, reason }, context) =>
    runTransaction(context, async (transaction) => {
      const order = await transaction.get(paths.order(order_id));
      if (order.status === 'cancelled') return null;
      await cancelAndRefund(transaction, order, 'operator', reason);
      logOperatorAction(transaction, context.user, { kind: 'cancel_order', targetId: order.id, reason });
      return null;
    }),
);
