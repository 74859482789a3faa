export type PaymentReasonCode = never;
