import { orderMachine, paths, shipOrderContract } from '@bulbit/domain';
import { isEqual } from 'es-toolkit';

import { defineCallable } from '../core/callable';
import { runTransaction } from '../core/transaction';
import { notifyUser } from '../notification/notifyUser';
import { logOperatorAction } from '../operator/logOperatorAction';

export const shipOrder = defineCallable(shipOrderContract, ({ order_id, ...tracking }, context) =>
  runTransaction(context, async (transaction) => {
    const order = await transaction.get(paths.order(order_id));
    const shipment = { ...tracking, shipped_at: order.shipment?.shipped_at ?? transaction.now };
    if (isEqual(shipment, order.shipment)) return null;

    const event = order.shipment ? 'correct_shipment' : 'ship';
    const status = orderMachine.getNextStatus(order.status, event, context.user.role);
    transaction.update(paths.order(order.id), { status, shipment });
    notifyUser(transaction, { userId: order.customer_id, event: 'order_shipped', refId: order.id });
    logOperatorAction(transaction, context.user, { kind: 'ship_order', targetId: order.id });
    return null;
  }),
);
