import {
  maskCustomerName,
  getRequestSummary,
  getThreadId,
  paths,
  type Quote,
  type WorkRequest,
} from '@bulbit/domain';

import type { Transaction } from '../core/transaction';

/** Creates the thread of a first quote, or points it at a replacement. */
export async function openThread(
  transaction: Transaction,
  request: WorkRequest,
  quote: Quote,
): Promise<void> {
  const id = getThreadId(request.id, quote.pro_id);
  const quoteFields = { quote_id: quote.id, pro_name: quote.pro.business_name, updated_at: transaction.now };
  if (await transaction.find(paths.thread(id))) {
    transaction.update(paths.thread(id), quoteFields);
    return;
  }

  const [customer, customerBlock, proBlock] = await Promise.all([
    transaction.get(paths.user(request.customer_id)),
    transaction.find(paths.block(request.customer_id, quote.pro_id)),
    transaction.find(paths.block(quote.pro_id, request.customer_id)),
  ]);
  transaction.set(paths.thread(id), {
    ...quoteFields,
    id,
    request_id: request.id,
    customer_id: customer.id,
    pro_id: quote.pro_id,
    request: getRequestSummary(request),
    customer_name: maskCustomerName(customer.display_name),
    last_sequence: 0,
    last_message: null,
    customer_unread_count: 0,
    pro_unread_count: 0,
    blocker_ids: [...(customerBlock ? [customer.id] : []), ...(proBlock ? [quote.pro_id] : [])],
  });
}
