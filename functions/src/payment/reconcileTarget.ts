import { reconcilePaymentContract } from '@bulbit/domain';

import { defineCallable } from '../core/callable';
import { closeUnpaidOrder } from '../order/closeUnpaidOrder';
import { revertAcceptance } from './closeUnpaid';
import { getPaymentWindowPath } from './paymentWindows';
import { reconcilePayment } from './reconcilePayment';
import { findLatestPayment, getPayableState } from './targets';

/** Also closes an overdue target, so that the customer need not wait for the sweep. */
export const reconcileTarget = defineCallable(reconcilePaymentContract, async ({ target }, context) => {
  const { database, clock, user } = context;
  const now = clock.getTime();
  const [state, payment] = await Promise.all([
    getPayableState(database, user.id, target),
    findLatestPayment(database, user.id, target),
  ]);

  if (state.status !== 'due' || now < state.payable.dueAt) {
    if (payment) await reconcilePayment(context, payment);
  } else if (target.kind === 'order') {
    await closeUnpaidOrder(context, { id: target.id, customer_id: user.id }, 'payment_timeout');
  } else {
    const paymentWindow = await database.find(getPaymentWindowPath(target.id));
    if (paymentWindow?.due_at === state.payable.dueAt)
      await revertAcceptance(context, paymentWindow, 'system');
  }
  return null;
});
