import { z } from 'zod';

import { categorySchema, defineContract, documentIdSchema, requiredNoteSchema } from '../core';
import type { QuoteRefusalReason } from './matching';
import { proApplicationSchema, proSettingsSchema } from './schemas';
import type { NearbyRequest } from './types';

/** The first application, a resubmission, and a change of license details. */
export const submitProApplicationContract = defineContract()({
  name: 'submitProApplication',
  access: ['pro'],
  input: proApplicationSchema,
});

export const updateProSettingsContract = defineContract()({
  name: 'updateProSettings',
  access: ['pro'],
  input: proSettingsSchema.partial(),
});

/** `submitted_at` identifies the application that the operator saw. */
const decisionSchema = z.object({ pro_id: documentIdSchema, submitted_at: z.number() });

export const approveProContract = defineContract()({
  name: 'approvePro',
  access: ['operator'],
  input: decisionSchema,
});

export const rejectProContract = defineContract()({
  name: 'rejectPro',
  access: ['operator'],
  input: decisionSchema.extend({ reason: requiredNoteSchema }),
});

export const suspendProContract = defineContract()({
  name: 'suspendPro',
  access: ['operator'],
  input: z.object({ pro_id: documentIdSchema, reason: requiredNoteSchema }),
});

export const restoreProContract = defineContract()({
  name: 'restorePro',
  access: ['operator'],
  input: z.object({ pro_id: documentIdSchema, reason: requiredNoteSchema }),
});

const feedCursorSchema = z.object({ created_at: z.number(), id: documentIdSchema });
export type FeedCursor = z.output<typeof feedCursorSchema>;

export interface FeedPage {
  requests: NearbyRequest[];
  /** Null on the last page. */
  next_cursor: FeedCursor | null;
}

export const listFeedContract = defineContract<FeedPage>()({
  name: 'listFeed',
  access: ['pro'],
  input: z.object({ category: categorySchema.nullish(), cursor: feedCursorSchema.nullish() }),
});

export interface NearbyRequestView {
  request: NearbyRequest;
  /** Set only for a professional who has quoted; anyone else is refused with it. */
  refusal_reason: QuoteRefusalReason | null;
  fee_percent: number;
}

export const getNearbyRequestContract = defineContract<NearbyRequestView>()({
  name: 'getNearbyRequest',
  access: ['pro'],
  input: z.object({ request_id: documentIdSchema }),
});
