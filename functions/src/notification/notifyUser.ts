import {
  getNotificationId,
  isPushEnabled,
  NOTIFICATION_EVENTS,
  paths,
  SECOND_MS,
  type NotificationEvent,
  type UserNotification,
} from '@bulbit/domain';
import { withTimeout } from 'es-toolkit';

import type { Dependencies } from '../core/dependencies';
import type { Transaction } from '../core/transaction';
import { clearPushToken } from './pushTokens';

/** The action's reply waits for its pushes, and must come well before the app's own timeout. */
const PUSH_TIMEOUT_MS = 3 * SECOND_MS;

interface NotificationInput {
  userId: string;
  event: NotificationEvent;
  refId: string;
  subject?: UserNotification['subject'];
}

async function sendPush(dependencies: Dependencies, notification: UserNotification): Promise<void> {
  const { database, pushSender } = dependencies;
  if (!pushSender) return;
  const { id, user_id, kind, event, ref_id } = notification;
  const user = await database.find(paths.user(user_id));
  if (!user?.push_token || !isPushEnabled(user.notification_preferences, kind)) return;
  const title = NOTIFICATION_EVENTS[event].title[user.language];
  const token = user.push_token;
  const result = await withTimeout(
    () => pushSender.send(token, title, { id, user_id, event, ref_id }),
    PUSH_TIMEOUT_MS,
  );
  if (result === 'invalid_token') await clearPushToken(dependencies, user_id, token);
}

/** Writes a notification and pushes it after the commit. A repeated event replaces its earlier entry. */
export function notifyUser(
  transaction: Transaction,
  { userId, event, refId, subject }: NotificationInput,
): void {
  const notification: UserNotification = {
    id: getNotificationId(userId, event, refId),
    user_id: userId,
    kind: NOTIFICATION_EVENTS[event].kind,
    event,
    ref_id: refId,
    subject: subject
      ? { tasks: subject.tasks.map(({ category, quantity }) => ({ category, quantity })) }
      : null,
    read: false,
    created_at: transaction.now,
  };
  transaction.set(paths.notification(notification.id), notification);
  transaction.afterCommit((dependencies) => sendPush(dependencies, notification));
}
