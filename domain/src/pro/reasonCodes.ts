export type ProReasonCode = 'pro_not_verified' | 'request_not_matching' | 'application_changed';
