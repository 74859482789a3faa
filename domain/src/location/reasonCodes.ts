export type LocationReasonCode = never;
