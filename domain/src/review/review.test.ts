import { expect, test } from 'vitest';

import { maskCustomerName } from '../account';
import { reviewFormSchema } from './contracts';
import { addToRating, removeFromRating } from './rating';

const NO_RATING = { rating_avg: 0, rating_count: 0, rating_sum: 0 };

test('the rating is the mean of the stars', () => {
  expect([5, 4, 3, 5].reduce(addToRating, NO_RATING)).toEqual({
    rating_avg: 4.25,
    rating_count: 4,
    rating_sum: 17,
  });
});

test('removing the only review leaves no rating', () => {
  expect(removeFromRating(addToRating(NO_RATING, 4), 4)).toEqual(NO_RATING);
});

test.each([
  ['김서연', '김**'],
  ['김서연'.normalize('NFD'), '김**'],
  [' Jane Doe', 'J**'],
  ['𠮷田', '𠮷**'],
])('the author %j is shown as %j', (name, expected) => {
  expect(maskCustomerName(name)).toBe(expected);
});

test.each([
  [1, 0, true],
  [5, 500, true],
  [0, 0, false],
  [6, 0, false],
  [4.5, 0, false],
  [5, 501, false],
])('a review with %d stars and %d characters has isValid=%s', (stars, length, isValid) => {
  expect(reviewFormSchema.safeParse({ stars, text: '가'.repeat(length) }).success).toBe(isValid);
});
