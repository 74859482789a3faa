import type { Dependencies } from '../core/dependencies';

// PENDING: its owner replaces this body.
/** Cancels the customer's unpaid orders, for account deletion. */
export async function closeCustomerOrders(dependencies: Dependencies, customerId: string): Promise<void> {}
