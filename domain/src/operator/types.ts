import type { EpochMs } from '../core';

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

/** A message, review or profile that a user reported to the operators. */
export interface ContentReport {
  id: string;
  reporter_id: string;
  reported_user_id: string;
  status: 'open' | 'resolved';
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
