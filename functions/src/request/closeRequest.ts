import type { WorkRequest } from '@bulbit/domain';
import type { Transaction } from '../core/transaction';

// PENDING: its owner replaces this body.
/** Cancels or expires an open or quoted request, with its sent quotes. */
export async function closeRequest(
  transaction: Transaction,
  request: WorkRequest,
  event: 'cancel' | 'expire',
): Promise<void> {}
