import { z } from 'zod';

import { ROLES } from '../account/types';
import { defineContract, documentIdSchema, SECOND_MS } from '../core';

const pushTokenSchema = z.string().min(1).max(4096);

export const registerPushTokenContract = defineContract()({
  name: 'registerPushToken',
  access: ROLES,
  input: z.object({ token: pushTokenSchema }),
});

/** Public, so that a device that signed out while offline can finish later. The token is the credential. */
export const revokePushTokenContract = defineContract()({
  name: 'revokePushToken',
  access: 'public',
  input: z.object({ user_id: documentIdSchema, token: pushTokenSchema }),
  timeoutMs: 3 * SECOND_MS,
});

export const markAllNotificationsReadContract = defineContract()({
  name: 'markAllNotificationsRead',
  access: ['customer', 'pro'],
  input: z.object({}),
});
