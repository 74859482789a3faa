import type { ReasonCode } from '@bulbit/domain';
import { z } from 'zod';

export const queuedMessageSchema = z.object({
  /** Becomes the stored message's id, so a repeated send creates no second message. */
  id: z.string(),
  threadId: z.string(),
  body: z.string(),
  /** A photo in the upload queue. */
  photoId: z.string().nullable(),
  createdAt: z.number(),
  /** A `failed` message is sent again, and a `refused` one is not. */
  status: z.enum(['pending', 'failed', 'refused']),
  refusal: z
    .object({
      reason: z.custom<ReasonCode>((value) => typeof value === 'string'),
      details: z.record(z.string(), z.union([z.string(), z.number()])),
    })
    .nullable(),
});

export type QueuedMessage = z.infer<typeof queuedMessageSchema>;
