import type { Dependencies } from '../core/dependencies';
import type { Transaction } from '../core/transaction';

// PENDING: its owner replaces this body.
/** Applies `event` to the request's sent quotes, and notifies their professionals. */
export async function closeSentQuotes(
  transaction: Transaction,
  requestId: string,
  event: 'decline' | 'expire',
): Promise<void> {}

export async function withdrawProQuotes(dependencies: Dependencies, proId: string): Promise<void> {}
