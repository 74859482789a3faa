export type PayoutReasonCode = 'bank_account_missing';
