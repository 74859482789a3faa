import {
  orderMachine,
  paths,
  type Actor,
  type MaterialOrder,
  type OrderCancellation,
  type OrderEvent,
} from '@bulbit/domain';

import type { Transaction } from '../core/transaction';
import { releaseStock } from '../material/stock';
import { notifyUser } from '../notification/notifyUser';
import { abandonPendingPayment } from '../payment/targets';

type Cause = OrderCancellation['cause'];

const TRIGGERS: Record<Cause, [OrderEvent, Actor]> = {
  customer: ['cancel', 'customer'],
  operator: ['cancel', 'operator'],
  payment_timeout: ['expire', 'system'],
  job_refund: ['cancel', 'system'],
};

/** Cancels `order`, gives up its pending payment and releases its stock. The caller refunds a paid one. */
export async function closeOrder(
  transaction: Transaction,
  order: MaterialOrder,
  cause: Cause,
  reason: string | null = null,
): Promise<void> {
  transaction.update(paths.order(order.id), {
    status: orderMachine.getNextStatus(order.status, ...TRIGGERS[cause]),
    cancellation: { cause, reason, cancelled_at: transaction.now },
  });
  if (order.status === 'pending_payment') {
    await abandonPendingPayment(transaction, order.customer_id, { kind: 'order', id: order.id });
  }
  await releaseStock(transaction, order.items);
  if (cause !== 'customer') {
    notifyUser(transaction, { userId: order.customer_id, event: 'order_cancelled', refId: order.id });
  }
}
