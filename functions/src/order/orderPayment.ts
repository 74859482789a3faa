import type { RequestContact, WorkRequest } from '@bulbit/domain';
import type { Transaction } from '../core/transaction';

// PENDING: its owner replaces this body.
/** Creates the paid order of `request.acceptance.materials`, and returns its id, or null without materials. */
export function createLinkedOrder(
  transaction: Transaction,
  source: { request: WorkRequest; contact: RequestContact; paymentId: string },
): string | null {
  return null;
}

export async function markOrderPaid(
  transaction: Transaction,
  orderId: string,
  paymentId: string,
): Promise<void> {}

/** Cancels a job's order unless it has shipped, releases its stock, and returns the amount that the caller refunds. */
export async function cancelLinkedOrder(transaction: Transaction, orderId: string): Promise<number> {
  return 0;
}
