import { paths, removeFromRating } from '@bulbit/domain';

import type { Transaction } from '../core/transaction';

/** Hides a review and recomputes its professional's rating. */
export async function hideReview(transaction: Transaction, reviewId: string): Promise<void> {
  const review = await transaction.get(paths.review(reviewId));
  if (review.is_hidden) return;
  transaction.update(paths.review(reviewId), { is_hidden: true });

  const profile = await transaction.find(paths.pro(review.pro_id));
  if (profile) transaction.update(paths.pro(profile.id), removeFromRating(profile, review.stars));
}
