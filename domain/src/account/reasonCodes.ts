export type AccountReasonCode = never;
