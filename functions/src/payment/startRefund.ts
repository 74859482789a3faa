import type { Transaction } from '../core/transaction';

// PENDING: its owner replaces this body.
/** Records a refund under the idempotency key `key`, and sends it to the gateway after the commit. */
export async function startRefund(
  transaction: Transaction,
  refund: { paymentId: string; amountKrw: number; key: string },
): Promise<void> {}
