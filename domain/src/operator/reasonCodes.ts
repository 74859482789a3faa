export type OperatorReasonCode = never;
