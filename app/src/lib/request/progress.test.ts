import { DAY_MS, MINUTE_MS } from '@bulbit/domain';
import { expect, test } from 'vitest';

import { getRequestProgress } from './progress';

const NOW = 1000;
const OPEN = { status: 'open', quote_count: 0, acceptance: null, expires_at: NOW + 6.5 * DAY_MS };
const ACCEPTED = { quote_count: 1, acceptance: { payment_due_at: NOW + 20 * MINUTE_MS } };
const COMPLETED_JOB = { status: 'completed', has_review: false, chat_closes_at: null };

test.each([
  ['open', null, '6일 남음', {}, null],
  ['open', null, '6일 남음', { status: 'quoted' }, null],
  ['quoted', 'compare', '6일 남음', { status: 'quoted', quote_count: 2 }, null],
  ['expired', 'request_again', null, { expires_at: NOW }, null],
  ['accepted', 'pay', '20분 남음', { ...ACCEPTED, status: 'accepted' }, null],
  ['paid', 'open_job', null, { ...ACCEPTED, status: 'paid' }, null],
  ['finished', 'approve', null, { ...ACCEPTED, status: 'finished' }, null],
  ['disputed', 'open_job', null, { ...ACCEPTED, status: 'finished' }, { status: 'disputed' }],
  ['completed', 'review', null, { ...ACCEPTED, status: 'completed' }, COMPLETED_JOB],
  [
    'completed',
    'request_again',
    null,
    { ...ACCEPTED, status: 'completed' },
    { ...COMPLETED_JOB, has_review: true },
  ],
  ['cancelled', 'request_again', null, { status: 'cancelled' }, null],
  ['refunded', 'request_again', null, { ...ACCEPTED, status: 'cancelled' }, null],
])('the stage %s offers %s, with the time left %s (case %#)', (stage, action, timeLeft, overrides, job) => {
  expect(getRequestProgress({ ...OPEN, ...overrides }, job, NOW)).toEqual({ stage, action, timeLeft });
});
