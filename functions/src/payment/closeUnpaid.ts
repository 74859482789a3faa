import {
  isRequestListed,
  LIMITS,
  paths,
  paymentMachine,
  quoteMachine,
  Refusal,
  requestMachine,
  undoAcceptanceContract,
  type PaymentTarget,
  type User,
} from '@bulbit/domain';

import { defineCallable } from '../core/callable';
import type { Dependencies } from '../core/dependencies';
import { getOwnedDocument } from '../core/ownership';
import { defineSweep } from '../core/sweep';
import { runTransaction, type Transaction } from '../core/transaction';
import { releaseStock } from '../material/stock';
import { notifyUser } from '../notification/notifyUser';
import { closeRequest } from '../request/closeRequest';
import { getPaymentWindowPath, PAYMENT_WINDOWS, type PaymentWindow } from './paymentWindows';
import { reconcileLatestPayment } from './reconcilePayment';
import { findLatestPayment } from './targets';

/** The payment keeps its `next_check_at`, so the sweep still finds a late capture and refunds it. */
async function abandonPendingPayment(
  transaction: Transaction,
  customerId: string,
  target: PaymentTarget,
): Promise<void> {
  const payment = await findLatestPayment(transaction, customerId, target);
  if (payment?.status !== 'pending') return;
  transaction.update(paths.payment(payment.id), {
    status: paymentMachine.getNextStatus(payment.status, 'abandon', 'system'),
    failure_reason: 'abandoned',
  });
}

/** Reconciles first, so a capture made in time is honoured. A later acceptance of the request is kept. */
export async function revertAcceptance(
  dependencies: Dependencies,
  paymentWindow: PaymentWindow,
  actor: 'customer' | 'system',
): Promise<void> {
  const target: PaymentTarget = { kind: 'request', id: paymentWindow.id };
  await reconcileLatestPayment(dependencies, paymentWindow.customer_id, target);

  await runTransaction(dependencies, async (transaction) => {
    const path = paths.request(target.id);
    const request = await transaction.get(path);
    const { acceptance } = request;
    if (request.status !== 'accepted' || acceptance?.payment_due_at !== paymentWindow.due_at) return;

    const quote = await transaction.get(paths.quote(acceptance.quote_id));
    const status = requestMachine.getNextStatus(request.status, 'revert_acceptance', actor);
    transaction.update(path, {
      status,
      acceptance: null,
      is_listed: isRequestListed({ ...request, status }),
    });
    transaction.update(paths.quote(quote.id), {
      status: quoteMachine.getNextStatus(quote.status, 'revert_acceptance', actor),
    });
    transaction.delete(getPaymentWindowPath(request.id));
    await abandonPendingPayment(transaction, request.customer_id, target);
    await releaseStock(transaction, acceptance.materials);

    for (const userId of actor === 'customer' ? [quote.pro_id] : [quote.pro_id, request.customer_id]) {
      notifyUser(transaction, { userId, event: 'acceptance_reverted', refId: quote.id, subject: request });
    }
    if (request.expires_at <= transaction.now) {
      await closeRequest(transaction, await transaction.get(path), 'expire');
    }
  });
}

export const undoAcceptance = defineCallable(undoAcceptanceContract, async (input, context) => {
  const { database, user } = context;
  const quote = await getOwnedDocument(database, paths.quote(input.quote_id), 'customer_id', user);
  const paymentWindow = await database.find(getPaymentWindowPath(quote.request_id));
  if (quote.status === 'accepted' && paymentWindow?.pro_id === quote.pro_id) {
    await revertAcceptance(context, paymentWindow, 'customer');
  }
  const job = await database.find(paths.job(quote.request_id));
  if (job?.quote_id === quote.id) throw new Refusal('payment_already_made');
  return null;
});

export const revertOverdueAcceptances = defineSweep({
  name: 'revertOverdueAcceptances',
  intervalMinutes: 1,
  collection: PAYMENT_WINDOWS,
  dueField: 'due_at',
  handle: (paymentWindow, dependencies) => revertAcceptance(dependencies, paymentWindow, 'system'),
});

/** Reconciles, then reverts, each unpaid acceptance in which the user is the customer or the professional. */
export async function revertUserAcceptances(
  dependencies: Dependencies,
  user: Pick<User, 'id' | 'role'>,
): Promise<void> {
  let page: PaymentWindow[];
  // A handled window is deleted, so each query returns the next page.
  do {
    page = await dependencies.database.list({
      collection: PAYMENT_WINDOWS,
      where: [[user.role === 'pro' ? 'pro_id' : 'customer_id', '==', user.id]],
      limit: LIMITS.pageSize,
    });
    for (const paymentWindow of page) await revertAcceptance(dependencies, paymentWindow, 'system');
  } while (page.length === LIMITS.pageSize);
}

/** Reconciles the order's pending payment, and gives it up as failed if it is still unknown. */
export async function settleOrderPayment(dependencies: Dependencies, orderId: string): Promise<void> {
  const target: PaymentTarget = { kind: 'order', id: orderId };
  const { customer_id } = await dependencies.database.get(paths.order(orderId));
  await reconcileLatestPayment(dependencies, customer_id, target);
  await runTransaction(dependencies, (transaction) =>
    abandonPendingPayment(transaction, customer_id, target),
  );
}
