import type { ProProfile } from '../pro/types';

export const MAX_STAR_COUNT = 5;

type Rating = Pick<ProProfile, 'rating_avg' | 'rating_count' | 'rating_sum'>;

function createRating(sum: number, count: number): Rating {
  return { rating_sum: sum, rating_count: count, rating_avg: count === 0 ? 0 : sum / count };
}

export function addToRating(rating: Rating, stars: number): Rating {
  return createRating(rating.rating_sum + stars, rating.rating_count + 1);
}

export function removeFromRating(rating: Rating, stars: number): Rating {
  return createRating(rating.rating_sum - stars, rating.rating_count - 1);
}
