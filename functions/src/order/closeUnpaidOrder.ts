import { abandonOrderContract, collections, paths, type MaterialOrder } from '@bulbit/domain';

import { defineCallable } from '../core/callable';
import type { Dependencies } from '../core/dependencies';
import { getOwnedDocument } from '../core/ownership';
import { defineSweep } from '../core/sweep';
import { runTransaction } from '../core/transaction';
import { reconcileLatestPayment } from '../payment/reconcilePayment';
import { closeOrder } from './closeOrder';

/** Reconciles the payment first, so that a capture that was made in time keeps the order. */
export async function closeUnpaidOrder(
  dependencies: Dependencies,
  { id, customer_id }: Pick<MaterialOrder, 'id' | 'customer_id'>,
  cause: 'customer' | 'payment_timeout',
): Promise<void> {
  await reconcileLatestPayment(dependencies, customer_id, { kind: 'order', id });
  await runTransaction(dependencies, async (transaction) => {
    const order = await transaction.get(paths.order(id));
    if (order.status === 'pending_payment') await closeOrder(transaction, order, cause);
  });
}

export const abandonOrder = defineCallable(abandonOrderContract, async ({ order_id }, context) => {
  const order = await getOwnedDocument(context.database, paths.order(order_id), 'customer_id', context.user);
  await closeUnpaidOrder(context, order, 'customer');
  return null;
});

export const expireUnpaidOrders = defineSweep({
  name: 'expireUnpaidOrders',
  intervalMinutes: 1,
  collection: collections.orders,
  where: [['status', '==', 'pending_payment']],
  dueField: 'payment_due_at',
  handle: (order, dependencies) => closeUnpaidOrder(dependencies, order, 'payment_timeout'),
});
