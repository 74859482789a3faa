export type ReviewReasonCode = never;
