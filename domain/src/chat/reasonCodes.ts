export type ChatReasonCode = never;
