export type JobReasonCode = never;
