export type QuoteReasonCode = never;
