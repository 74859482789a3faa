import type { Dependencies } from '../core/dependencies';
import { closeUnpaidOrder } from './closeUnpaidOrder';
import { listUnpaidOrders } from './listUnpaidOrders';

/** Cancels the customer's unpaid orders, for account deletion. */
export async function closeCustomerOrders(dependencies: Dependencies, customerId: string): Promise<void> {
  for (const order of await listUnpaidOrders(dependencies.database, customerId)) {
    await closeUnpaidOrder(dependencies, order.id, 'customer');
  }
}
