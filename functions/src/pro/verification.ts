import {
  approveProContract,
  paths,
  Refusal,
  rejectProContract,
  restoreProContract,
  suspendProContract,
  type ProProfile,
} from '@bulbit/domain';

import { closeOpenActivity } from '../account/closeOpenActivity';
import { defineCallable } from '../core/callable';
import { runTransaction, type Transaction } from '../core/transaction';
import { applyDecision } from './applyDecision';
import { suspendPro } from './suspendPro';

async function getReviewedProfile(
  transaction: Transaction,
  input: { pro_id: string; submitted_at: number },
): Promise<ProProfile> {
  const profile = await transaction.get(paths.pro(input.pro_id));
  if (profile.submitted_at !== input.submitted_at) throw new Refusal('application_changed');
  return profile;
}

export const approvePro = defineCallable(approveProContract, (input, context) =>
  runTransaction(context, async (transaction) => {
    const profile = await getReviewedProfile(transaction, input);
    if (profile.status === 'verified') return null;
    await applyDecision(transaction, profile, { operator: context.user, event: 'approve' });
    return null;
  }),
);

export const rejectPro = defineCallable(rejectProContract, async (input, context) => {
  await runTransaction(context, async (transaction) => {
    const profile = await getReviewedProfile(transaction, input);
    if (profile.status === 'rejected') return;
    await applyDecision(transaction, profile, {
      operator: context.user,
      event: 'reject',
      reason: input.reason,
    });
  });
  // A professional whose changed license is rejected can still have quotes from before the change.
  await closeOpenActivity(context, { id: input.pro_id, role: 'pro' });
  return null;
});

export const suspendProCallable = defineCallable(suspendProContract, async (input, context) => {
  await suspendPro(context, { operator: context.user, proId: input.pro_id, reason: input.reason });
  return null;
});

export const restorePro = defineCallable(restoreProContract, (input, context) =>
  runTransaction(context, async (transaction) => {
    const profile = await transaction.get(paths.pro(input.pro_id));
    if (profile.status === 'verified') return null;
    const credentials = await transaction.get(paths.proCredentials(profile.id));
    const event = credentials.is_license_approved ? 'restore' : 'require_resubmission';
    await applyDecision(transaction, profile, { operator: context.user, event, reason: input.reason });
    return null;
  }),
);
