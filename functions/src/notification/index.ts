import type { Area } from '../core/area';
import { markAllNotificationsRead } from './markAllNotificationsRead';
import { registerPushToken, revokePushToken } from './pushTokens';

export const notificationArea: Area = {
  callables: [registerPushToken, revokePushToken, markAllNotificationsRead],
};
