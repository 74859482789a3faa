export type OperatorReasonCode = 'report_own_content' | 'report_limit_reached';
