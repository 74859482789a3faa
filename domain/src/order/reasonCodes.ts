export type OrderReasonCode = never;
