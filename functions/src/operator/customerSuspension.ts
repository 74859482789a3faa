import { paths, restoreCustomerContract, type User } from '@bulbit/domain';

import { closeOpenActivity } from '../account/closeOpenActivity';
import { defineCallable } from '../core/callable';
import type { Dependencies } from '../core/dependencies';
import { runTransaction } from '../core/transaction';
import { logOperatorAction } from './logOperatorAction';

/** Closes what is unpaid, so that nobody quotes for a customer who cannot accept. Jobs and paid orders stay. */
export async function suspendCustomer(
  dependencies: Dependencies,
  { operator, customerId, reason }: { operator: User; customerId: string; reason: string },
): Promise<void> {
  await runTransaction(dependencies, async (transaction) => {
    const customer = await transaction.get(paths.user(customerId));
    if (customer.suspended_at !== null) return;
    transaction.update(paths.user(customerId), { suspended_at: transaction.now });
    logOperatorAction(transaction, operator, { kind: 'suspend_user', targetId: customerId, reason });
  });
  await closeOpenActivity(dependencies, { id: customerId, role: 'customer' });
}

export const restoreCustomer = defineCallable(restoreCustomerContract, ({ user_id, reason }, context) =>
  runTransaction(context, async (transaction) => {
    const customer = await transaction.get(paths.user(user_id));
    if (customer.suspended_at === null) return null;
    transaction.update(paths.user(user_id), { suspended_at: null });
    logOperatorAction(transaction, context.user, { kind: 'restore_user', targetId: user_id, reason });
    return null;
  }),
);
