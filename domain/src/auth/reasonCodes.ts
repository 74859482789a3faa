export type AuthReasonCode = never;
