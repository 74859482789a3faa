import { paths, recordPayoutContract, Refusal } from '@bulbit/domain';

import { defineCallable } from '../core/callable';
import { runTransaction } from '../core/transaction';
import { notifyUser } from '../notification/notifyUser';
import { logOperatorAction } from '../operator/logOperatorAction';
import { applyPayoutEvent } from './payoutLedger';

export const recordPayout = defineCallable(recordPayoutContract, (input, context) =>
  runTransaction(context, async (transaction) => {
    const payout = await transaction.get(paths.payout(input.payout_id));
    if (payout.status === 'paid') return null;

    await applyPayoutEvent(transaction, payout.id, 'record_transfer', 'operator');
    logOperatorAction(transaction, context.user, { kind: 'record_payout', targetId: payout.id });
    // The debt to an erased professional remains, and the operator settles it without a stored account.
    if (!(await transaction.find(paths.user(payout.pro_id)))) return null;

    const account = input.account ?? (await transaction.find(paths.bankAccount(payout.pro_id)));
    if (!account) throw new Refusal('bank_account_missing');
    transaction.update(paths.payout(payout.id), { account });
    notifyUser(transaction, {
      userId: payout.pro_id,
      event: 'payout_paid',
      refId: payout.id,
      subject: payout.request,
    });
    return null;
  }),
);
