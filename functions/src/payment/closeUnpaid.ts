import type { User } from '@bulbit/domain';
import type { Dependencies } from '../core/dependencies';

// PENDING: its owner replaces this body.
/** Reconciles, then reverts, each unpaid acceptance in which the user is the customer or the professional. */
export async function revertUserAcceptances(
  dependencies: Dependencies,
  user: Pick<User, 'id' | 'role'>,
): Promise<void> {}

/** Reconciles the order's pending payment, and gives it up as failed if it is still unknown. */
export async function settleOrderPayment(dependencies: Dependencies, orderId: string): Promise<void> {}
