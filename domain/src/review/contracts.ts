import { z } from 'zod';

import { clientIdSchema, createTextSchema, defineContract, documentIdSchema, LIMITS } from '../core';
import { MAX_STAR_COUNT } from './rating';

export const reviewFormSchema = z.object({
  stars: z.int().min(1).max(MAX_STAR_COUNT),
  text: createTextSchema(LIMITS.reviewLength),
});

export const submitReviewContract = defineContract()({
  name: 'submitReview',
  access: ['customer'],
  input: reviewFormSchema.extend({ submission_id: clientIdSchema, job_id: documentIdSchema }),
});
