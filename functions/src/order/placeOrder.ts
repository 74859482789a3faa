import { MAX_UNPAID_ORDER_COUNT, paths, placeOrderContract, Refusal } from '@bulbit/domain';

import { defineCallable } from '../core/callable';
import { findOwnedDocument } from '../core/ownership';
import { runTransaction } from '../core/transaction';
import { priceMaterials } from '../material/priceMaterials';
import { getMaterialPaths, reserveStock } from '../material/stock';
import { createOrder } from './createOrder';
import { listUnpaidOrders } from './listUnpaidOrders';

export const placeOrder = defineCallable(placeOrderContract, (input, context) =>
  runTransaction(context, async (transaction) => {
    const { user, paymentGateway } = context;
    await transaction.prefetch([paths.order(input.id), ...getMaterialPaths(input.items)]);
    const existing = await findOwnedDocument(transaction, paths.order(input.id), 'customer_id', user);
    if (existing) return existing;

    if (!paymentGateway) throw new Refusal('payment_unavailable');
    if ((await listUnpaidOrders(transaction, user.id)).length >= MAX_UNPAID_ORDER_COUNT) {
      throw new Refusal('too_many_unpaid_orders');
    }

    const items = await priceMaterials(transaction, input.items);
    await reserveStock(transaction, items);
    const order = await createOrder({ ...input, items, customer_id: user.id }, transaction.now);
    transaction.set(paths.order(order.id), order);
    return order;
  }),
);
