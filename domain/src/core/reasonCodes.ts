export type CoreReasonCode =
  | 'unreachable'
  | 'internal'
  | 'unauthenticated'
  | 'forbidden'
  | 'account_suspended'
  | 'account_deleting'
  | 'invalid_input'
  | 'not_found'
  | 'invalid_status'
  | 'rate_limited';
