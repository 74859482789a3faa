import {
  addToRating,
  maskCustomerName,
  maskOptionalText,
  paths,
  Refusal,
  submitReviewContract,
} from '@bulbit/domain';

import { defineCallable } from '../core/callable';
import { changeOwnJob } from '../job/changeOwnJob';
import { notifyParties } from '../job/notifyParties';

export const submitReview = defineCallable(submitReviewContract, (input, context) =>
  changeOwnJob(context, input.job_id, async (transaction, job) => {
    const existing = await transaction.find(paths.review(job.id));
    if (existing?.submission_id === input.submission_id) return;
    if (existing) throw new Refusal('already_reviewed');
    if (job.status !== 'completed') throw new Refusal('job_not_completed');

    transaction.set(paths.review(job.id), {
      id: job.id,
      job_id: job.id,
      submission_id: input.submission_id,
      customer_id: job.customer_id,
      pro_id: job.pro_id,
      author_name: maskCustomerName(context.user.display_name),
      stars: input.stars,
      text: maskOptionalText(input.text),
      is_hidden: false,
      created_at: transaction.now,
    });
    transaction.update(paths.job(job.id), { has_review: true });

    // The profile is missing after the professional's account is deleted.
    const profile = await transaction.find(paths.pro(job.pro_id));
    if (!profile) return;
    transaction.update(paths.pro(profile.id), addToRating(profile, input.stars));
    notifyParties(transaction, job, 'review_received', 'customer');
  }),
);
