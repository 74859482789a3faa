import type { Transaction } from '../core/transaction';

// PENDING: its owner replaces this body.
/** Hides a review and recomputes its professional's rating. */
export async function hideReview(transaction: Transaction, reviewId: string): Promise<void> {}
