import { collections } from '@bulbit/domain';
import { expect, test } from 'vitest';

import { setUpBackend } from '../../tests/support/functions';
import { seedMarketplace } from '.';

const { controls } = setUpBackend();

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
  payouts: ['cancelled', 'eligible', 'held', 'paid'],
  pros: ['pending', 'rejected', 'suspended', 'verified'],
  refunds: ['done', 'failed'],
  reports: ['open'],
};

test('the seed data holds every status', { timeout: 240_000 }, async () => {
  await seedMarketplace(controls);

  const statuses = {};
  for (const name of Object.keys(EXPECTED_STATUSES)) {
    const documents = await controls.list({ collection: collections[name] });
    statuses[name] = [...new Set(documents.map(({ status }) => status))].sort();
  }
  expect(statuses).toEqual(EXPECTED_STATUSES);
});
