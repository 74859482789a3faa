import { z } from 'zod';

import { koreanMobileSchema } from '../auth/phone';
import { createTextSchema, defineContract, documentIdSchema, LIMITS } from '../core';
import type { PaymentTarget } from './types';

const targetSchema = z.object({
  kind: z.enum(['request', 'order']),
  id: documentIdSchema,
}) satisfies z.ZodType<PaymentTarget>;

/** The total that the customer saw. The server computes its own, and refuses when they differ. */
const seenAmountSchema = z.int().positive();

export const addressDetailSchema = createTextSchema(LIMITS.addressLength);

export const acceptQuoteContract = defineContract()({
  name: 'acceptQuote',
  access: ['customer'],
  input: z.object({
    quote_id: documentIdSchema,
    amount_krw: seenAmountSchema,
    dropped_material_ids: z.array(documentIdSchema).max(LIMITS.materialLineCount),
    // These three fill in what the request lacks, and replace nothing.
    street: addressDetailSchema.nullish(),
    unit: addressDetailSchema.nullish(),
    phone: koreanMobileSchema.nullish(),
  }),
});

export const undoAcceptanceContract = defineContract()({
  name: 'undoAcceptance',
  access: ['customer'],
  input: z.object({ quote_id: documentIdSchema }),
});

/** Resumes the target's pending attempt when there is one, so a repeated call creates nothing. */
export const startPaymentContract = defineContract<{ payment_id: string; checkout_url: string }>()({
  name: 'startPayment',
  access: ['customer'],
  input: z.object({ target: targetSchema, amount_krw: seenAmountSchema }),
});

export const reconcilePaymentContract = defineContract()({
  name: 'reconcilePayment',
  access: ['customer'],
  input: z.object({ target: targetSchema }),
});

export const retryRefundContract = defineContract()({
  name: 'retryRefund',
  access: ['operator'],
  input: z.object({ refund_id: documentIdSchema }),
});
