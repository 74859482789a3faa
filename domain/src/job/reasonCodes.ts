export type JobReasonCode = 'invalid_visit_time' | 'report_window_closed';
