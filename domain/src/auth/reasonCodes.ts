export type AuthReasonCode =
  | 'code_resend_too_soon'
  | 'code_limit_reached'
  | 'code_delivery_failed'
  | 'code_wrong'
  | 'code_expired'
  | 'code_attempts_exhausted'
  | 'policy_outdated';
