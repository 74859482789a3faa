import {
  addDays,
  collections,
  getSeoulDate,
  paths,
  quoteMachine,
  withdrawQuoteContract,
  type Actor,
  type Quote,
} from '@bulbit/domain';

import { defineCallable } from '../core/callable';
import type { Dependencies } from '../core/dependencies';
import { getOwnedDocument } from '../core/ownership';
import { forEachDocumentInSeries } from '../core/paging';
import { defineSweep } from '../core/sweep';
import { runTransaction, type Transaction } from '../core/transaction';
import { notifyUser } from '../notification/notifyUser';
import { listActiveQuotes, refreshQuoteSummary } from './refreshQuoteSummary';

type ClosingEvent = 'withdraw' | 'decline' | 'expire';

export function closeQuote(transaction: Transaction, quote: Quote, event: ClosingEvent, actor: Actor): void {
  transaction.update(paths.quote(quote.id), {
    status: quoteMachine.getNextStatus(quote.status, event, actor),
  });
}

function closeIfSent(dependencies: Dependencies, quoteId: string, event: ClosingEvent): Promise<void> {
  return runTransaction(dependencies, async (transaction) => {
    const quote = await transaction.get(paths.quote(quoteId));
    if (quote.status !== 'sent') return;
    closeQuote(transaction, quote, event, 'system');
    await refreshQuoteSummary(transaction, quote.request_id);
  });
}

/** Applies `event` to the request's sent quotes, notifies their professionals, and refreshes the summary. */
export async function closeSentQuotes(
  transaction: Transaction,
  requestId: string,
  event: 'decline' | 'expire',
): Promise<void> {
  const quotes = await listActiveQuotes(transaction, requestId);
  for (const quote of quotes.filter(({ status }) => status === 'sent')) {
    closeQuote(transaction, quote, event, 'system');
    notifyUser(transaction, {
      userId: quote.pro_id,
      event: 'quote_declined',
      refId: quote.id,
      subject: quote.request,
    });
  }
  await refreshQuoteSummary(transaction, requestId);
}

/** Withdraws every sent quote of the professional. */
export function withdrawProQuotes(dependencies: Dependencies, proId: string): Promise<void> {
  return forEachDocumentInSeries(
    dependencies.database,
    {
      collection: collections.quotes,
      where: [
        ['pro_id', '==', proId],
        ['status', '==', 'sent'],
      ],
    },
    ({ id }) => closeIfSent(dependencies, id, 'withdraw'),
  );
}

export const withdrawQuote = defineCallable(withdrawQuoteContract, (input, context) =>
  runTransaction(context, async (transaction) => {
    const quote = await getOwnedDocument(transaction, paths.quote(input.quote_id), 'pro_id', context.user);
    if (quote.status === 'withdrawn') return null;
    closeQuote(transaction, quote, 'withdraw', 'pro');
    await refreshQuoteSummary(transaction, quote.request_id);
    return null;
  }),
);

export const expireQuotes = defineSweep({
  name: 'expireQuotes',
  intervalMinutes: 15,
  collection: collections.quotes,
  where: [['status', '==', 'sent']],
  dueField: 'valid_until',
  getCutoff: (now) => addDays(getSeoulDate(now), -1),
  handle: ({ id }, dependencies) => closeIfSent(dependencies, id, 'expire'),
});
