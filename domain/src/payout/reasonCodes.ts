export type PayoutReasonCode = never;
