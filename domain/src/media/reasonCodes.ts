export type MediaReasonCode = never;
