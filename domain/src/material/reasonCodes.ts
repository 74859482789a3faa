export type MaterialReasonCode = never;
