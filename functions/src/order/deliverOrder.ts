import { deliverOrderContract, orderMachine, paths } from '@bulbit/domain';

import { defineCallable } from '../core/callable';
import { getOwnedDocument } from '../core/ownership';
import { runTransaction } from '../core/transaction';
import { notifyUser } from '../notification/notifyUser';
import { logOperatorAction } from '../operator/logOperatorAction';

export const deliverOrder = defineCallable(deliverOrderContract, ({ order_id }, context) =>
  runTransaction(context, async (transaction) => {
    const { user } = context;
    const path = paths.order(order_id);
    const isOperator = user.role === 'operator';
    const order = isOperator
      ? await transaction.get(path)
      : await getOwnedDocument(transaction, path, 'customer_id', user);
    if (order.status === 'delivered') return null;

    const status = orderMachine.getNextStatus(order.status, 'deliver', user.role);
    transaction.update(path, { status, delivered_at: transaction.now });
    if (isOperator) {
      notifyUser(transaction, { userId: order.customer_id, event: 'order_delivered', refId: order.id });
      logOperatorAction(transaction, user, { kind: 'deliver_order', targetId: order.id });
    }
    return null;
  }),
);
