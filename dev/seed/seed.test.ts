import { collections, getChatClosure, paths } from '@bulbit/domain';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { createLocalBackend } from '../emulators/createLocalBackend';
import { seedMarketplace } from '.';
import { TEST_LOGINS } from './testLogins';

const { controls, close } = createLocalBackend();

const EXPECTED_STATUSES = {
  requests: [
    'accepted',
    'cancelled',
    'completed',
    'expired',
    'finished',
    'in_progress',
    'open',
    'paid',
    'quoted',
  ],
  quotes: ['accepted', 'declined', 'expired', 'sent', 'withdrawn'],
  jobs: ['completed', 'disputed', 'finished', 'in_progress', 'refunded', 'scheduled'],
  orders: ['cancelled', 'delivered', 'paid', 'pending_payment', 'shipped'],
  payments: ['captured', 'failed', 'pending', 'refunded'],
  payouts: ['cancelled', 'eligible', 'held', 'paid'],
  pros: ['pending', 'rejected', 'suspended', 'verified'],
  refunds: ['done', 'failed'],
  reports: ['open', 'resolved'],
};

beforeAll(() => seedMarketplace(controls), 240_000);
afterAll(close);

const listDocuments = (name, where) => controls.list({ collection: collections[name], where });
const listDistinct = (values) => [...new Set(values)].sort();

test.each(Object.entries(EXPECTED_STATUSES))('the %s are in every status', async (name, expectedStatuses) => {
  expect(listDistinct((await listDocuments(name)).map(({ status }) => status))).toEqual(expectedStatuses);
});

test.each([
  ['a visible review', 'reviews', ['is_hidden', '==', false]],
  ['a hidden review', 'reviews', ['is_hidden', '==', true]],
  ['a resolved dispute', 'jobs', ['closed_by', '==', 'operator']],
  ['a suspended customer', 'users', ['suspended_at', '>', 0]],
  ['a delayed deletion', 'users', ['deletion_delay', '==', 'undelivered_order']],
  ['an unread chat', 'threads', ['customer_unread_count', '>', 0]],
])('there is %s', async (_description, name, filter) => {
  expect(await listDocuments(name, [filter])).not.toEqual([]);
});

test('there are open chats, and chats that each end of a request or job has closed', async () => {
  const now = await controls.getTime();
  const closures = (await listDocuments('threads')).map(async (thread) => {
    const job = await controls.find(paths.job(thread.request_id));
    const facts = {
      thread,
      request: await controls.get(paths.request(thread.request_id)),
      quote: await controls.get(paths.quote(thread.quote_id)),
      job: job?.pro_id === thread.pro_id ? job : null,
      pro: null,
    };
    return getChatClosure(facts, now) ?? 'open';
  });
  expect(listDistinct(await Promise.all(closures))).toEqual([
    'chat_period_ended',
    'chat_quote_declined',
    'chat_request_cancelled',
    'chat_request_expired',
    'open',
  ]);
});

test('one customer has an empty account', async () => {
  const [{ id }] = await listDocuments('users', [['phone', '==', TEST_LOGINS.newCustomer.phone]]);
  const filters = [['customer_id', '==', id]];
  expect([await listDocuments('requests', filters), await listDocuments('orders', filters)]).toEqual([
    [],
    [],
  ]);
});
