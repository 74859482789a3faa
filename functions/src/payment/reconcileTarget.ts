import { reconcilePaymentContract } from '@bulbit/domain';

import { defineCallable } from '../core/callable';
import { closeUnpaidOrder } from '../order/closeUnpaidOrder';
import { revertAcceptance } from './closeUnpaid';
import { getPaymentWindowPath } from './paymentWindows';
import { reconcileLatestPayment } from './reconcilePayment';
import { getPayableState } from './targets';

/** Also closes an overdue target, so that the customer need not wait for the sweep. */
export const reconcileTarget = defineCallable(reconcilePaymentContract, async ({ target }, context) => {
  const { database, clock, user } = context;
  const now = clock.getTime();
  const state = await getPayableState(database, user.id, target);

  if (state.status !== 'due' || now < state.payable.dueAt) {
    await reconcileLatestPayment(context, user.id, target);
  } else if (target.kind === 'order') {
    await closeUnpaidOrder(context, target.id, 'payment_timeout');
  } else {
    const paymentWindow = await database.find(getPaymentWindowPath(target.id));
    if (paymentWindow?.due_at === state.payable.dueAt)
      await revertAcceptance(context, paymentWindow, 'system');
  }
  return null;
});
