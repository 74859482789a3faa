import { z } from 'zod';

import { defineContract, documentIdSchema, LIMITS, requiredNoteSchema } from '../core';
import { mediaKeySchema } from '../media/mediaKey';
import { DISPUTE_OUTCOMES, PROBLEM_CATEGORIES } from './types';

const jobInputSchema = z.object({ job_id: documentIdSchema });

const photoKeysSchema = z
  .array(mediaKeySchema)
  .max(LIMITS.photoCount)
  .transform((keys) => [...new Set(keys)]);

export const problemReportSchema = z.object({
  category: z.enum(PROBLEM_CATEGORIES),
  text: requiredNoteSchema,
});

export const setVisitTimeContract = defineContract()({
  name: 'setVisitTime',
  access: ['pro'],
  input: jobInputSchema.extend({ visit_at: z.int().min(0).max(Date.UTC(9999, 0)) }),
});

export const startJobContract = defineContract()({
  name: 'startJob',
  access: ['pro'],
  input: jobInputSchema,
});

export const finishJobContract = defineContract()({
  name: 'finishJob',
  access: ['pro'],
  input: jobInputSchema.extend({ photo_keys: photoKeysSchema }),
});

export const approveJobContract = defineContract()({
  name: 'approveJob',
  access: ['customer'],
  input: jobInputSchema,
});

export const reportProblemContract = defineContract()({
  name: 'reportProblem',
  access: ['customer'],
  input: jobInputSchema.extend({ ...problemReportSchema.shape, photo_keys: photoKeysSchema }),
});

export const cancelJobContract = defineContract()({
  name: 'cancelJob',
  access: ['customer', 'pro'],
  input: jobInputSchema.extend({ reason: requiredNoteSchema }),
});

export const resolveDisputeContract = defineContract()({
  name: 'resolveDispute',
  access: ['operator'],
  input: jobInputSchema.extend({ outcome: z.enum(DISPUTE_OUTCOMES), reason: requiredNoteSchema }),
});
