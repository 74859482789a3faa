export type AccountReasonCode = 'deletion_blocked' | 'deletion_started';
