export type ReviewReasonCode = 'already_reviewed' | 'job_not_completed';
