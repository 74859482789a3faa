export type ProReasonCode = never;
