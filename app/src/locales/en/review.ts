import type { review as korean } from '../ko/review';

export const review: typeof korean = {
  title: 'Review',
  listTitle: 'Reviews',
  latestTitle: 'Latest reviews',
  seeAll: 'See all',
  question: 'How did {{name}} do?',
  stars: 'Rating',
  starCount_one: '{{count}} star',
  starCount_other: '{{count}} stars',
  score: { veryPoor: 'Very poor', poor: 'Poor', okay: 'Okay', good: 'Good', excellent: 'Excellent' },
  starsMissing: 'Tap a star to rate the work',
  text: 'Your review',
  textPlaceholder: "Tell your neighbors what went well, or what didn't",
  privacy: 'Only the first letter of your name is shown, and contact details are hidden.',
  policy:
    'Only a customer who paid for and completed a job on Bulbit can review it, once. When a review is reported for abuse, advertising or personal details, our team hides it and removes it from the rating.',
  submit: 'Post the review',
  done: 'Thanks for your review',
  hidden: "Hidden by Bulbit's team",
  report: 'Report this review',
  rating: { new: 'New electrician', count_one: '{{count}} review', count_other: '{{count}} reviews' },
  profile: {
    title: 'Electrician',
    report: 'Report this profile',
    identityChecked: 'ID checked',
    notVerified: 'Not active at the moment',
    registrationNo: 'Registration number',
    categories: 'Work offered',
    introduction: 'About',
    empty: { title: 'No reviews yet', body: 'Reviews of completed jobs will appear here.' },
  },
  errors: {
    already_reviewed: 'Already reviewed',
    job_not_completed: 'You can write a review once the job is completed.',
  },
};
