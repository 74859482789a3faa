import { expect, test } from 'vitest';

import { findDestination } from './destination';

const withQuote = (status) => ({ 'quotes/ref': { status, request_id: 'request' } });
const PAID = { ...withQuote('accepted'), 'jobs/request': { id: 'request' } };

test.each([
  ['quote_received', 'customer', withQuote('sent'), 'QuoteDetail', { quoteId: 'ref' }],
  ['quote_received', 'customer', withQuote('withdrawn'), 'RequestDetail', { requestId: 'request' }],
  ['quote_received', 'customer', PAID, 'JobDetail', { jobId: 'request' }],
  ['quote_received', 'customer', {}, 'QuoteDetail', { quoteId: 'ref' }],
  ['quote_accepted', 'pro', withQuote('accepted'), 'ProQuote', { quoteId: 'ref' }],
  ['quote_accepted', 'pro', PAID, 'JobDetail', { jobId: 'request' }],
  ['quote_declined', 'pro', withQuote('declined'), 'ProQuote', { quoteId: 'ref' }],
  ['request_nearby', 'pro', {}, 'ProRequest', { requestId: 'ref' }],
  ['request_expired', 'customer', {}, 'RequestDetail', { requestId: 'ref' }],
  ['payment_refunded', 'customer', { 'jobs/ref': { id: 'ref' } }, 'JobDetail', { jobId: 'ref' }],
  ['order_shipped', 'customer', {}, 'OrderDetail', { orderId: 'ref' }],
  ['message_received', 'pro', {}, 'Chat', { threadId: 'ref' }],
  ['pro_rejected', 'pro', {}, 'VerificationStatus', undefined],
])('%s for a %s with %j opens %s', async (event, role, documents, name, params) => {
  const destination = await findDestination(
    { event, ref_id: 'ref' },
    role,
    async (path) => documents[path] ?? null,
  );
  expect(destination).toEqual({ name, params });
});
