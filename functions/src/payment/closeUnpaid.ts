import {
  getPartyField,
  isRequestListed,
  paths,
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
import { forEachDocumentInSeries } from '../core/paging';
import { defineSweep } from '../core/sweep';
import { runTransaction } from '../core/transaction';
import { releaseStock } from '../material/stock';
import { notifyUser } from '../notification/notifyUser';
import { closeRequest } from '../request/closeRequest';
import { getPaymentWindowPath, PAYMENT_WINDOWS, type PaymentWindow } from './paymentWindows';
import { reconcileLatestPayment } from './reconcilePayment';
import { abandonPendingPayment } from './targets';

/** Reconciles first, so a capture made in time is honored. A later acceptance of the request is kept. */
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
export function revertUserAcceptances(
  dependencies: Dependencies,
  user: Pick<User, 'id' | 'role'>,
): Promise<void> {
  return forEachDocumentInSeries(
    dependencies.database,
    { collection: PAYMENT_WINDOWS, where: [[getPartyField(user), '==', user.id]] },
    (paymentWindow) => revertAcceptance(dependencies, paymentWindow, 'system'),
  );
}
