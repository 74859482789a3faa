import type { review as korean } from '../ko/review';

export const review: typeof korean = {
  errors: {},
};
