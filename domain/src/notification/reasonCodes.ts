export type NotificationReasonCode = never;
