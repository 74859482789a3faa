export type RequestReasonCode = never;
