import type { review as korean } from '../ko/review';

export const review: typeof korean = {
  errors: {
    already_reviewed: 'Already reviewed',
    job_not_completed: 'You can write a review once the job is completed.',
  },
};
