import {
  paths,
  proMachine,
  type NotificationEvent,
  type OperatorActionKind,
  type ProEvent,
  type ProProfile,
  type User,
} from '@bulbit/domain';

import type { Transaction } from '../core/transaction';
import { deleteMediaAfterCommit } from '../media/deleteMedia';
import { notifyUser } from '../notification/notifyUser';
import { logOperatorAction } from '../operator/logOperatorAction';

type DecisionEvent = Exclude<ProEvent, 'resubmit'>;

const EFFECTS: Record<DecisionEvent, { action: OperatorActionKind; notification: NotificationEvent }> = {
  approve: { action: 'approve_pro', notification: 'pro_verified' },
  reject: { action: 'reject_pro', notification: 'pro_rejected' },
  suspend: { action: 'suspend_pro', notification: 'pro_suspended' },
  restore: { action: 'restore_pro', notification: 'pro_restored' },
  require_resubmission: { action: 'restore_pro', notification: 'pro_rejected' },
};

/** Changes the status, deletes the ID photo, notifies the professional and logs the action. */
export async function applyDecision(
  transaction: Transaction,
  profile: ProProfile,
  { operator, event, reason = null }: { operator: User; event: DecisionEvent; reason?: string | null },
): Promise<void> {
  const status = proMachine.getNextStatus(profile.status, event, 'operator');
  const { id_doc_key, is_license_approved } = await transaction.get(paths.proCredentials(profile.id));

  transaction.update(paths.pro(profile.id), {
    status,
    was_verified: profile.was_verified || status === 'verified',
    decided_at: transaction.now,
  });
  transaction.update(paths.proCredentials(profile.id), {
    id_doc_key: null,
    is_license_approved: is_license_approved || event === 'approve',
    // The reason of a restoration is for the log alone.
    reject_reason: event === 'reject' || event === 'suspend' ? reason : null,
  });
  if (id_doc_key) await deleteMediaAfterCommit(transaction, [id_doc_key]);

  notifyUser(transaction, { userId: profile.id, event: EFFECTS[event].notification, refId: profile.id });
  logOperatorAction(transaction, operator, { kind: EFFECTS[event].action, targetId: profile.id, reason });
}
