import { z } from 'zod';

import {
  calendarDateSchema,
  CATEGORIES,
  clientIdSchema,
  defineContract,
  documentIdSchema,
  LIMITS,
  noteSchema,
} from '../core';
import { getQuoteTotal } from './totals';
import type { Quote } from './types';

const amountSchema = z.int().min(0).max(LIMITS.amountKrw);

const lineSchema = z.object({
  task_id: documentIdSchema,
  travel_krw: amountSchema,
  material_krw: amountSchema,
  labor_krw: amountSchema,
});

export const sendQuoteContract = defineContract<Quote>()({
  name: 'sendQuote',
  access: ['pro'],
  input: z.object({
    id: clientIdSchema,
    request_id: documentIdSchema,
    /** The caller's sent quote on this request, which the same transaction withdraws. */
    replaces_quote_id: documentIdSchema.nullish(),
    lines: z
      .array(lineSchema)
      .max(CATEGORIES.length)
      .refine((lines) => getQuoteTotal(lines) > 0, 'The total of lines must be above 0'),
    note: noteSchema.nullish(),
    earliest_visit: calendarDateSchema,
    valid_until: calendarDateSchema,
  }),
});

export const withdrawQuoteContract = defineContract()({
  name: 'withdrawQuote',
  access: ['pro'],
  input: z.object({ quote_id: documentIdSchema }),
});
