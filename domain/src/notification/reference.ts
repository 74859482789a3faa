import { z } from 'zod';

import { documentIdSchema } from '../core';
import { NOTIFICATION_EVENTS, type NotificationEvent } from './events';
import type { PushReference } from './types';

const pushReferenceSchema = z.object({
  id: documentIdSchema,
  user_id: documentIdSchema,
  event: z.enum(Object.keys(NOTIFICATION_EVENTS) as NotificationEvent[]),
  ref_id: documentIdSchema,
});

/** One event about one document has one id, so a repeat replaces the earlier entry. */
export function getNotificationId(userId: string, event: NotificationEvent, refId: string): string {
  return `${userId}:${event}:${refId}`;
}

/** Returns null for the data of a push that this version of the app cannot open. */
export function parsePushReference(data: unknown): PushReference | null {
  return pushReferenceSchema.safeParse(data).data ?? null;
}
