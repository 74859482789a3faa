import type { Role } from '../account/types';
import type { EpochMs } from '../core';
import type { MediaKey } from '../media/types';

export type OperatorActionKind =
  | 'approve_pro'
  | 'reject_pro'
  | 'suspend_pro'
  | 'restore_pro'
  | 'suspend_user'
  | 'restore_user'
  | 'complete_dispute'
  | 'refund_dispute'
  | 'record_payout'
  | 'retry_refund'
  | 'save_material'
  | 'adjust_stock'
  | 'ship_order'
  | 'deliver_order'
  | 'cancel_order'
  | 'hide_content'
  | 'dismiss_report';

export interface OperatorAction {
  id: string;
  actor_id: string;
  actor_name: string;
  kind: OperatorActionKind;
  target_id: string;
  reason: string | null;
  created_at: EpochMs;
}

export const REPORT_CATEGORIES = ['abuse', 'spam', 'outside_payment', 'false_information', 'other'] as const;
export type ReportCategory = (typeof REPORT_CATEGORIES)[number];

/** `suspend` also hides the reported message or review. */
export const REPORT_DECISIONS = ['hide', 'suspend', 'dismiss'] as const;
export type ReportDecision = (typeof REPORT_DECISIONS)[number];

export type ReportStatus = 'open' | 'resolved';

/** The reported content as it was at the time of the report. */
export interface ReportSnapshot {
  text: string | null;
  image_key: MediaKey | null;
  stars: number | null;
}

/** A message, review or profile that a user reported to the operators. */
export interface ContentReport {
  id: string;
  reporter_id: string;
  reporter_name: string;
  reported_user_id: string;
  /** Null for a review whose author's account is deleted. */
  reported_name: string | null;
  reported_role: Role;
  target: ReportTarget;
  snapshot: ReportSnapshot;
  category: ReportCategory;
  note: string | null;
  status: ReportStatus;
  resolution: {
    decision: ReportDecision;
    reason: string;
    operator_name: string;
    resolved_at: EpochMs;
  } | null;
  created_at: EpochMs;
}

export type ReportTarget =
  | { kind: 'message'; thread_id: string; message_id: string }
  | { kind: 'review'; review_id: string }
  | { kind: 'profile'; user_id: string };

/** Its id is the blocked user's id. */
export interface UserBlock {
  id: string;
  name: string;
  created_at: EpochMs;
}
