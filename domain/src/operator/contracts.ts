import { z } from 'zod';

import { clientIdSchema, defineContract, documentIdSchema, noteSchema, requiredNoteSchema } from '../core';
import { REPORT_CATEGORIES, REPORT_DECISIONS } from './types';

const reportTargetSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('message'), thread_id: documentIdSchema, message_id: documentIdSchema }),
  z.object({ kind: z.literal('review'), review_id: documentIdSchema }),
  z.object({ kind: z.literal('profile'), user_id: documentIdSchema }),
]);

export const reportFormSchema = z.object({
  category: z.enum(REPORT_CATEGORIES),
  note: noteSchema,
  should_block: z.boolean(),
});

export const reportContentContract = defineContract()({
  name: 'reportContent',
  access: ['customer', 'pro'],
  input: reportFormSchema.extend({ report_id: clientIdSchema, target: reportTargetSchema }),
});

export const setUserBlockContract = defineContract()({
  name: 'setUserBlock',
  access: ['customer', 'pro'],
  input: z.object({ user_id: documentIdSchema, is_blocked: z.boolean() }),
});

export const resolveReportContract = defineContract()({
  name: 'resolveReport',
  access: ['operator'],
  input: z.object({
    report_id: documentIdSchema,
    decision: z.enum(REPORT_DECISIONS),
    reason: requiredNoteSchema,
  }),
});

export const restoreCustomerContract = defineContract()({
  name: 'restoreCustomer',
  access: ['operator'],
  input: z.object({ user_id: documentIdSchema, reason: requiredNoteSchema }),
});
